import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { listExpiryFindings } from '../../core/audit/auditReport';
import { Card } from '../../ui/Card';
import { ItemRow } from '../../ui/ItemRow';
import { useCurrentMinute } from '../tasks/useCurrentMinute';
import { getProgressText } from './auditText';
import { HealthRing } from './HealthRing';
import { useAuditState } from './useAuditState';

/** Sums up the audit at the top of the Passwords list. */
export function HealthCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { report, hasFailed } = useAuditState();
  const currentTimeMs = useCurrentMinute();

  function getSummaryText(): string {
    if (hasFailed) return t('audit.failedTitle');
    if (!report || report.pendingCount > 0) return getProgressText(report);
    const unhealthyCount = report.passwordCount - report.healthyCount;
    if (unhealthyCount > 0) return t('audit.needAttention', { count: unhealthyCount });
    const expiryCount = listExpiryFindings(report, currentTimeMs).length;
    return expiryCount > 0 ? t('audit.needRenewal', { count: expiryCount }) : t('audit.nothingToFix');
  }

  return (
    <Card style={style}>
      <ItemRow
        tile={<HealthRing report={report} />}
        title={t('audit.title')}
        subtitle={getSummaryText()}
        wrapsSubtitle
        hasChevron
        onPress={() => router.push('/health')}
      />
    </Card>
  );
}
