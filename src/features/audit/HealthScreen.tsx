import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type AuditReport,
  FINDING_KINDS,
  listExpiryFindings,
  listPasswordFindings,
} from '../../core/audit/auditReport';
import { PasswordAuditService } from '../../core/audit/passwordAuditService';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { SectionedList } from '../../ui/SectionedList';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { NavigationHeader } from '../shell/headers';
import { useService } from '../shell/vaultHooks';
import { useCurrentMinute } from '../tasks/useCurrentMinute';
import { getProgressText } from './auditText';
import { FindingRow } from './FindingRow';
import { HealthRing } from './HealthRing';
import { useAuditState } from './useAuditState';

function ScoreCard({ report }: { report: AuditReport | null }) {
  const { t } = useTranslation();

  function getHeadline(): string {
    if (!report || report.pendingCount > 0) return getProgressText(report);
    if (report.passwordCount === 0) return t('audit.noPasswords');
    return t('audit.healthy', { healthyCount: report.healthyCount, count: report.passwordCount });
  }

  return (
    <Card style={styles.scoreCard}>
      <HealthRing report={report} isLarge />
      <Text variant="headline" isCentered style={styles.headline}>
        {getHeadline()}
      </Text>
      <Text variant="secondary" color="textMuted" isCentered>
        {t('audit.offline')}
      </Text>
    </Card>
  );
}

export function HealthScreen() {
  const { t } = useTranslation();
  const passwordAudit = useService(PasswordAuditService);
  const { report, hasFailed } = useAuditState();
  const currentTimeMs = useCurrentMinute();

  const passwordFindings = useMemo(() => (report ? listPasswordFindings(report) : []), [report]);
  const sections = useMemo(() => {
    const findings = report ? [...passwordFindings, ...listExpiryFindings(report, currentTimeMs)] : [];
    return FINDING_KINDS.map((key) => ({
      key,
      title: t(`audit.sections.${key}`),
      items: findings.filter(({ kind }) => kind === key),
    }));
  }, [report, passwordFindings, currentTimeMs, t]);
  const isAllClear =
    report?.pendingCount === 0 &&
    report.passwordCount > 0 &&
    sections.every(({ items }) => items.length === 0);

  const header = (
    <View style={styles.header}>
      <ScoreCard report={report} />
      {hasFailed && (
        <Banner
          color="red"
          icon={TriangleAlert}
          title={t('audit.failedTitle')}
          message={t('common.actionFailed')}
          actions={[{ label: t('common.tryAgain'), onPress: () => void passwordAudit.auditEntries() }]}
        />
      )}
      {isAllClear && (
        <Banner
          color="accent"
          icon={ShieldCheck}
          title={t('audit.nothingToFix')}
          message={t('audit.allClear')}
        />
      )}
    </View>
  );
  return (
    <Screen header={<NavigationHeader title={t('audit.title')} />} isScrollable={false}>
      <SectionedList
        sections={sections}
        header={header}
        renderItem={(finding) => <FindingRow finding={finding} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  scoreCard: { alignItems: 'center', gap: 2, padding: spacing.lg, paddingTop: spacing.xl },
  headline: { marginTop: spacing.md },
});
