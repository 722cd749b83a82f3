import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ExportedFile, type ExportKind, ExportService } from '../../core/export/exportService';
import { Button } from '../../ui/Button';
import { ProgressPanel } from '../../ui/ProgressPanel';
import { Screen } from '../../ui/Screen';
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
  const [percent, setPercent] = useState<number | null>(null);
  const [file, setFile] = useState<ExportedFile | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => {
    // The next lock deletes the file if this fails.
    return () => void (file && service.deleteUnsharedFile(file).catch(() => undefined));
  }, [service, file]);

  const [startExport] = useAction(async (kind: ExportKind) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const password = await requestMasterPassword({
      message: t('export.confirm'),
      submitLabel: t('export.submit'),
    });
    if (password === undefined) return;
    setPercent(0);
    try {
      const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
      setFile(await service.exportItems(kind, { getCategoryName, onProgress, signal: controller.signal }));
    } finally {
      setPercent(null);
    }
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
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => controllerRef.current?.abort()}
        />
      }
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

const styles = StyleSheet.create({ progress: { flexGrow: 1, justifyContent: 'center' } });
