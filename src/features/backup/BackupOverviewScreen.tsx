import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';
import { BackupFileCard, ItemCountsSection } from './BackupSummary';
import { ReportScreen } from './ReportScreen';
import type { OpenedBackup } from './useBackupOpener';

interface BackupOverviewScreenProps {
  header: ReactNode;
  footer: ReactNode;
  backup: OpenedBackup;
}

/** What a backup holds and lacks, shown before it is imported. */
export function BackupOverviewScreen({ header, footer, backup }: BackupOverviewScreenProps) {
  const { t } = useTranslation();
  const { records, omittedItems } = backup.contents;
  return (
    <ReportScreen header={header} footer={footer} omittedItems={omittedItems}>
      <BackupFileCard file={backup.details} />
      {omittedItems.length > 0 && (
        <Banner color="orange" icon={TriangleAlert} message={t('backup.export.incompleteMessage')} />
      )}
      <ItemCountsSection title={t('backup.contents')} records={records} />
    </ReportScreen>
  );
}
