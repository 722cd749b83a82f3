import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import type { AuditReport } from '../../core/audit/auditReport';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { TILE_SIZE } from '../../ui/Tile';
import type { ColorName } from '../../ui/tokens';

const LARGE_SIZE = 132;

function getScoreColor(healthScore: number): ColorName {
  if (healthScore >= 70) return 'accent';
  return healthScore >= 40 ? 'warning' : 'danger';
}

/** Shows the health score once every entry is audited, and the progress until then. */
export function HealthRing({ report, isLarge }: { report: AuditReport | null; isLarge?: boolean }) {
  const size = isLarge ? LARGE_SIZE : TILE_SIZE;
  const ringProps = { size, strokeWidth: isLarge ? 12 : 3.5 };

  if (!report || report.pendingCount > 0 || report.healthScore === null) {
    const fraction = report?.pendingCount
      ? report.auditedCount / (report.auditedCount + report.pendingCount)
      : 0;
    return (
      <ProgressRing {...ringProps} fraction={fraction} color="textMuted">
        <Icon icon={ShieldCheck} size={size * 0.4} color="textMuted" />
      </ProgressRing>
    );
  }
  return (
    <ProgressRing
      {...ringProps}
      fraction={report.healthScore / 100}
      color={getScoreColor(report.healthScore)}
    >
      <Text
        variant={isLarge ? 'largeTitle' : 'secondary'}
        weight="bold"
        allowFontScaling={false}
        style={isLarge && styles.largeScore}
      >
        {report.healthScore}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({ largeScore: { fontSize: 36, lineHeight: 44 } });
