import Archive from 'lucide-react-native/icons/archive';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Clock from 'lucide-react-native/icons/clock';
import Folder from 'lucide-react-native/icons/folder';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AutomaticBackup,
  type AutomaticBackupState,
  RETAINED_FILE_COUNT,
} from '../../core/backup/automaticBackup';
import { otpAccountType } from '../../core/otp/otpAccount';
import type { PickedDirectory } from '../../core/ports/documents';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirmAction } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { useCodesGate } from '../authenticator/useCodesGate';
import { NavigationHeader } from '../shell/headers';
import { useAction } from '../shell/useAction';
import { useFormatters } from '../shell/useFormatters';
import { useService } from '../shell/vaultHooks';
import { BackupPasswordFlow } from './BackupPasswordFlow';
import { ReportScreen } from './ReportScreen';
import { StatusHeading } from './StatusHeading';
import { useAutomaticBackupState } from './useAutomaticBackupState';

interface StatusScreenProps {
  header: ReactNode;
  state: AutomaticBackupState;
  isRunning: boolean;
  onRun: () => void;
}

function StatusScreen({ header, state, isRunning, onRun }: StatusScreenProps) {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDateTime } = useFormatters();
  const automaticBackup = useService(AutomaticBackup);
  const { directory, files, lastBackup, hasFailed } = state;
  // This screen asks for no password, so "Lock codes" also covers the names of accounts.
  const codesGate = useCodesGate();
  const omittedItems = lastBackup?.omittedItems.map((item) =>
    item.type === otpAccountType.name && !codesGate.isOpen ? { ...item, name: '••••••' } : item,
  );

  const [turnOff] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('backup.automatic.turnOffTitle'),
      message: t('backup.automatic.turnOffMessage'),
      confirmLabel: t('backup.automatic.turnOff'),
      isDestructive: true,
    });
    if (isConfirmed) await automaticBackup.turnOff();
  });

  function getHeading(): Parameters<typeof StatusHeading>[0] {
    if (hasFailed) {
      const message = t('backup.automatic.failedMessage');
      return { icon: TriangleAlert, color: 'red', title: t('backup.automatic.failedTitle'), message };
    }
    if (omittedItems?.length) {
      const message = t('backup.export.incompleteMessage');
      return { icon: TriangleAlert, color: 'orange', title: t('backup.export.incompleteTitle'), message };
    }
    const message = t('backup.automatic.activeMessage');
    return { icon: CalendarSync, title: t('backup.automatic.activeTitle'), message };
  }

  return (
    <ReportScreen
      header={header}
      omittedItems={omittedItems}
      footer={<Button label={t('backup.automatic.runNow')} onPress={onRun} isBusy={isRunning} />}
    >
      <StatusHeading {...getHeading()} />
      <Card dividerInset="icon">
        <Row icon={Folder} title={t('backup.automatic.directory')} value={directory.name} />
        <Row
          icon={Clock}
          title={t('backup.automatic.lastBackup')}
          value={lastBackup ? formatRelativeDateTime(lastBackup.createdAt) : t('common.none')}
        />
        <Row icon={Archive} title={t('backup.automatic.fileCount')} value={formatNumber(files.length)} />
      </Card>
      <Card>
        <Row icon={Power} title={t('backup.automatic.turnOff')} isDestructive onPress={turnOff} />
      </Card>
    </ReportScreen>
  );
}

export function AutomaticBackupScreen() {
  const { t } = useTranslation();
  const automaticBackup = useService(AutomaticBackup);
  const state = useAutomaticBackupState();
  const [directory, setDirectory] = useState<PickedDirectory | null>(null);
  const [pickDirectory, isPicking] = useAction(async () =>
    setDirectory(await automaticBackup.pickDirectory()),
  );
  const [runBackup, isRunning] = useAction(async () => {
    const outcome = await automaticBackup.runNow();
    if (outcome === 'complete') showToast(t('backup.automatic.saved'));
    if (outcome === 'failed') showToast(t('backup.automatic.failedTitle'), { tone: 'error' });
  });
  const header = <NavigationHeader title={t('backup.automatic.title')} />;

  if (state) return <StatusScreen header={header} state={state} isRunning={isRunning} onRun={runBackup} />;
  if (directory) {
    return (
      <BackupPasswordFlow
        header={header}
        submitLabel={t('backup.automatic.turnOn')}
        onSubmit={async (password) => {
          await automaticBackup.turnOn(directory, password);
          setDirectory(null);
          runBackup();
        }}
      />
    );
  }
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Button label={t('backup.automatic.chooseDirectory')} onPress={pickDirectory} isBusy={isPicking} />
      }
    >
      <EmptyState
        icon={CalendarSync}
        sideIcons={[Folder, Archive]}
        title={t('backup.automatic.introTitle')}
        message={t('backup.automatic.introMessage', { fileCount: RETAINED_FILE_COUNT })}
      />
    </Screen>
  );
}
