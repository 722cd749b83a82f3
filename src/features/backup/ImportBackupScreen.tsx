import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupImporter, type MergePreview, NO_IMPORT_PROGRESS } from '../../core/backup/backupImporter';
import type { RecordSet } from '../../core/backup/recordSet';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/dialogs';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { NavigationHeader } from '../shell/headers';
import { goBack } from '../shell/navigation';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { requestMasterPassword } from '../unlock/requestAuthentication';
import { BackupOverviewScreen } from './BackupOverviewScreen';
import { ItemCountsSection } from './BackupSummary';
import { OpenBackupFlow } from './OpenBackupFlow';
import { ProgressScreen } from './ProgressScreen';
import { ReportScreen } from './ReportScreen';
import { StatusHeading } from './StatusHeading';
import type { OpenedBackup } from './useBackupOpener';
import { useCancellableTask } from './useCancellableTask';

const IMPORT_MODES = ['merge', 'replace'] as const;

interface ImportResult {
  outcome: 'merged' | 'replaced' | 'unchanged';
  importedRecords: RecordSet;
}

function ImportResultScreen({ header, result }: { header: ReactNode; result: ImportResult }) {
  const { t } = useTranslation();
  const { outcome, importedRecords } = result;
  return (
    <ReportScreen header={header} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <StatusHeading
        icon={Check}
        title={t(`backup.import.${outcome}Title`)}
        message={t(`backup.import.${outcome}Message`)}
      />
      {outcome !== 'unchanged' && (
        <ItemCountsSection title={t('backup.import.imported')} records={importedRecords} />
      )}
    </ReportScreen>
  );
}

function ImportSteps({ header, backup }: { header: ReactNode; backup: OpenedBackup }) {
  const { t } = useTranslation();
  const importer = useService(BackupImporter);
  const { progress, runTask, cancelTask } = useCancellableTask(NO_IMPORT_PROGRESS);
  const [mode, setMode] = useState<(typeof IMPORT_MODES)[number]>('merge');
  const [isComparing, setIsComparing] = useState(false);
  const [preview, setPreview] = useState<MergePreview | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  function mergeBackup(mergePreview: MergePreview) {
    return runTask(async (options) => {
      const { writtenRecords } = await importer.mergeBackup(mergePreview, options);
      const outcome = writtenRecords.countRecords() === 0 ? 'unchanged' : 'merged';
      setResult({ outcome, importedRecords: writtenRecords });
    });
  }

  const [confirmMerge] = useAction(mergeBackup);
  const [startMerge] = useAction(async () => {
    setIsComparing(true);
    const newPreview = await runTask((options) => importer.previewMerge(backup.contents, options)).finally(
      () => setIsComparing(false),
    );
    if (newPreview.overwrittenItems.length + newPreview.repairedItems.length > 0) setPreview(newPreview);
    else await mergeBackup(newPreview);
  });

  const [startReplace] = useAction(async () => {
    if (!(await requestMasterPassword({ message: t('backup.import.replaceGateMessage') }))) return;
    const isConfirmed = await confirmAction({
      title: t('backup.import.replaceConfirmTitle'),
      message: t('backup.import.replaceConfirmMessage'),
      confirmLabel: t('backup.import.replace'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runTask(async (options) => {
      await importer.replaceVault(backup.contents, options);
      setResult({ outcome: 'replaced', importedRecords: backup.contents.records });
    });
  });

  if (result) return <ImportResultScreen header={header} result={result} />;
  if (progress) {
    const title = t(isComparing ? 'backup.import.comparing' : 'backup.import.progress');
    return (
      <ProgressScreen
        header={header}
        title={title}
        bytes={progress}
        fraction={progress.fraction}
        onCancel={cancelTask}
      />
    );
  }
  if (preview) {
    return (
      <ReportScreen
        header={header}
        overwrittenItems={preview.overwrittenItems}
        repairedItems={preview.repairedItems}
        footer={
          <>
            <Button label={t('backup.import.mergeSubmit')} onPress={() => confirmMerge(preview)} />
            <Button variant="plain" label={t('common.cancel')} onPress={() => setPreview(null)} />
          </>
        }
      >
        <StatusHeading
          icon={Merge}
          color="blue"
          title={t('backup.import.reviewTitle')}
          message={t('backup.import.reviewMessage')}
        />
      </ReportScreen>
    );
  }
  return (
    <BackupOverviewScreen
      header={header}
      backup={backup}
      footer={
        <>
          <SegmentedControl
            options={IMPORT_MODES.map((value) => ({ value, label: t(`backup.import.${value}`) }))}
            selectedValue={mode}
            onChange={setMode}
          />
          <Text variant="secondary" color="textMuted" isCentered>
            {t(`backup.import.${mode}Hint`)}
          </Text>
          <Button
            variant={mode === 'merge' ? 'primary' : 'destructive'}
            label={t(`backup.import.${mode}Submit`)}
            onPress={mode === 'merge' ? startMerge : startReplace}
          />
        </>
      }
    />
  );
}

export function ImportBackupScreen() {
  const { t } = useTranslation();
  const header = <NavigationHeader kind="close" title={t('backup.import.title')} />;
  return (
    <OpenBackupFlow
      header={header}
      intro={{
        icon: ArchiveRestore,
        title: t('backup.import.introTitle'),
        message: t('backup.import.introMessage'),
      }}
    >
      {(backup) => <ImportSteps header={header} backup={backup} />}
    </OpenBackupFlow>
  );
}
