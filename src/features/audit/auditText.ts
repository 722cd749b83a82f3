import { t } from 'i18next';

import type { AuditReport, Reuse } from '../../core/audit/auditReport';

export function getReuseText({ otherEntry, additionalCount }: Reuse): string {
  const title = otherEntry.title || t('common.untitled');
  return additionalCount === 0
    ? t('audit.sameAs', { title })
    : t('audit.sameAsSeveral', { title, additionalCount });
}

export function getProgressText(report: AuditReport | null): string {
  if (!report) return t('audit.checking');
  const { auditedCount, pendingCount } = report;
  return t('audit.progress', { auditedCount, totalCount: auditedCount + pendingCount });
}
