import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupExporter, type ExportedBackup, type ExportProgress } from '../../core/backup/backupExporter';
import { Button } from '../../ui/Button';
import { NavigationHeader } from '../shell/headers';
import { goBack } from '../shell/navigation';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { BackupPasswordFlow } from './BackupPasswordFlow';
import { BackupFileCard } from './BackupSummary';
import { ExportProgressScreen } from './ExportProgressScreen';
import { ReportScreen } from './ReportScreen';
import { StatusHeading } from './StatusHeading';
import { useCancellableTask } from './useCancellableTask';

const INITIAL_PROGRESS: ExportProgress = { step: 'records', processedCount: 0, totalCount: 0, fraction: 0 };

function ExportResult({ header, backup }: { header: ReactNode; backup: ExportedBackup }) {
  const { t } = useTranslation();
  const exporter = useService(BackupExporter);
  const isComplete = backup.omittedItems.length === 0;
  const [wasOffered, setWasOffered] = useState(false);
  const [shareBackup, isSharing] = useAction(async () => {
    await exporter.shareBackup(backup);
    setWasOffered(true);
  });

  // The share sheet would hide the list of damaged items, so an incomplete backup waits for the button.
  const shareIfComplete = useEffectEvent(() => isComplete && shareBackup());
  useEffect(() => void shareIfComplete(), []);

  return (
    <ReportScreen
      header={header}
      omittedItems={backup.omittedItems}
      footer={
        <>
          <Button label={t('backup.export.share')} onPress={shareBackup} isBusy={isSharing} />
          {wasOffered && <Button variant="secondary" label={t('common.done')} onPress={goBack} />}
        </>
      }
    >
      <StatusHeading
        icon={isComplete ? Check : TriangleAlert}
        color={isComplete ? 'accent' : 'orange'}
        title={t(isComplete ? 'backup.export.doneTitle' : 'backup.export.incompleteTitle')}
        message={t(isComplete ? 'backup.export.doneMessage' : 'backup.export.incompleteMessage')}
      />
      <BackupFileCard file={{ ...backup, name: backup.uri.slice(backup.uri.lastIndexOf('/') + 1) }} />
    </ReportScreen>
  );
}

export function ExportBackupScreen() {
  const { t } = useTranslation();
  const exporter = useService(BackupExporter);
  const { progress, runTask, cancelTask } = useCancellableTask(INITIAL_PROGRESS);
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  const header = <NavigationHeader kind="close" title={t('backup.export.title')} />;

  if (backup) return <ExportResult header={header} backup={backup} />;
  return (
    <BackupPasswordFlow
      header={header}
      submitLabel={t('backup.export.submit')}
      onSubmit={(password) =>
        runTask(async (options) => setBackup(await exporter.exportBackup(password, options)))
      }
      busyScreen={
        progress && <ExportProgressScreen header={header} progress={progress} onCancel={cancelTask} />
      }
    />
  );
}
