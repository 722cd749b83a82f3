import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupImporter, NO_IMPORT_PROGRESS } from '../../core/backup/backupImporter';
import { countStoredItems } from '../../core/backup/itemCounts';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useSession } from '../shell/appContext';
import { NavigationHeader } from '../shell/headers';
import { CreateVaultScreen } from '../unlock/CreateVaultScreen';
import { BackupOverviewScreen } from './BackupOverviewScreen';
import { OpenBackupFlow } from './OpenBackupFlow';
import { ProgressScreen } from './ProgressScreen';
import type { OpenedBackup } from './useBackupOpener';
import { useCancellableTask } from './useCancellableTask';

function RestoreSteps({ header, backup }: { header: ReactNode; backup: OpenedBackup }) {
  const { t } = useTranslation();
  const session = useSession();
  const { progress, runTask, cancelTask } = useCancellableTask(NO_IMPORT_PROGRESS);
  const [isAccepted, setIsAccepted] = useState(false);

  async function restoreVault(password: string) {
    const vault = await runTask((options) =>
      session.createVault(password, (newVault) =>
        newVault.getService(BackupImporter).replaceVault(backup.contents, options),
      ),
    );
    showToast(t('backup.restore.done', { count: countStoredItems(vault.store) }));
    return vault;
  }

  // The form's busy button covers the key derivation, which reports no progress.
  if (progress?.fraction) {
    return (
      <ProgressScreen
        header={header}
        title={t('backup.import.progress')}
        bytes={progress}
        fraction={progress.fraction}
        onCancel={cancelTask}
      />
    );
  }
  if (isAccepted) {
    return (
      <CreateVaultScreen
        header={header}
        title={t('backup.restore.passwordTitle')}
        message={t('backup.restore.passwordMessage')}
        submitLabel={t('backup.restore.submit')}
        createVault={restoreVault}
      />
    );
  }
  return (
    <BackupOverviewScreen
      header={header}
      backup={backup}
      footer={<Button label={t('common.continue')} onPress={() => setIsAccepted(true)} />}
    />
  );
}

export function RestoreScreen() {
  const { t } = useTranslation();
  const header = <NavigationHeader title={t('vault.setup.restore')} />;
  return (
    <OpenBackupFlow
      header={header}
      intro={{
        icon: ArchiveRestore,
        title: t('backup.restore.introTitle'),
        message: t('backup.restore.introMessage'),
      }}
    >
      {(backup) => <RestoreSteps header={header} backup={backup} />}
    </OpenBackupFlow>
  );
}
