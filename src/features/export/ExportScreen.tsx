import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ExportedFile, type ExportKind, ExportService } from '../../core/export/exportService';
import { Button } from '../../ui/Button';
import { ProgressPanel } from '../../ui/ProgressPanel';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useCancellableTask } from '../backup/useCancellableTask';
import { useCategoryName } from '../passwords/useCategoryName';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';
import { requestMasterPassword } from '../unlock/requestAuthentication';
import { ExportChoice } from './ExportChoice';
import { ExportResult } from './ExportResult';

export function ExportScreen() {
  const { t } = useTranslation();
  const service = useService(ExportService);
  const getCategoryName = useCategoryName();
  const [chosenKind, setChosenKind] = useState<ExportKind | null>(null);
  const { progress: percent, runTask, cancelTask } = useCancellableTask(0);
  const [file, setFile] = useState<ExportedFile | null>(null);

  useEffect(() => {
    // The next lock deletes the file if this fails.
    return () => void (file && service.deleteUnsharedFile(file).catch(() => undefined));
  }, [service, file]);

  const [startExport] = useAction(async (kind: ExportKind) => {
    const password = await requestMasterPassword({
      message: t('export.confirm'),
      submitLabel: t('export.submit'),
    });
    if (password === undefined) return;
    await runTask(async ({ signal, onProgress }) => {
      // Whole percentages keep a large export from rendering once per item.
      const reportFraction = (fraction: number) => onProgress(Math.floor(fraction * 100));
      setFile(await service.exportItems(kind, { getCategoryName, signal, onProgress: reportFraction }));
    });
  });

  const header = <NavigationHeader kind="close" title={t('export.title')} />;
  if (file) return <ExportResult header={header} file={file} onExportMore={() => setFile(null)} />;
  if (percent === null) {
    return (
      <ExportChoice header={header} chosenKind={chosenKind} onChoose={setChosenKind} onExport={startExport} />
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelTask} />}
    >
      <View style={styles.progress}>
        <ProgressPanel
          fraction={percent / 100}
          title={t('export.progressTitle')}
          detail={t('export.progressDetail')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xxl } });
