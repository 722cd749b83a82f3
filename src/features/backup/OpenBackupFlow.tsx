import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { LucideIcon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { IconTile } from '../../ui/Tile';
import { useAction } from '../shell/useAction';
import { GateScreen } from '../unlock/GateScreen';
import { PasswordForm } from '../unlock/PasswordForm';
import { KIND_ICONS } from './kindIcons';
import { ProgressScreen } from './ProgressScreen';
import { type OpenedBackup, useBackupOpener } from './useBackupOpener';

interface OpenBackupFlowProps {
  header: ReactNode;
  intro: { icon: LucideIcon; title: string; message: string };
  /** Renders the rest of the flow once the whole file has been verified. */
  children: (backup: OpenedBackup) => ReactNode;
}

/** The steps that Import, Check and Restore share: choose a file, enter its password, read it. */
export function OpenBackupFlow({ header, intro, children }: OpenBackupFlowProps) {
  const { t } = useTranslation();
  const { state, progress, cancelTask, pickFile, openFile } = useBackupOpener();
  const [chooseFile, isChoosing] = useAction(pickFile);

  if (state.step === 'opened') return children(state);
  if (progress) {
    return (
      <ProgressScreen
        header={header}
        title={t('backup.open.progress')}
        bytes={progress}
        onCancel={cancelTask}
      />
    );
  }
  if (state.step === 'password') {
    return (
      <GateScreen
        header={header}
        emblem={<IconTile icon={FileLock} size={72} />}
        title={t('backup.open.passwordTitle')}
        message={state.details.name}
        alternative={
          <Button
            variant="plain"
            label={t('backup.open.chooseAnother')}
            onPress={chooseFile}
            isBusy={isChoosing}
          />
        }
      >
        <PasswordForm
          key={state.file.uri}
          scope="backup"
          label={t('backup.password.label')}
          submitLabel={t('backup.open.submit')}
          wrongPasswordText={t('backup.refusal.damaged.title')}
          autoFocus
          onSubmit={(password) => openFile(state.details, state.file, password)}
        />
      </GateScreen>
    );
  }

  const chooseLabel = t(state.step === 'refused' ? 'backup.open.chooseAnother' : 'backup.open.choose');
  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={<Button label={chooseLabel} onPress={chooseFile} isBusy={isChoosing} />}
    >
      {state.step === 'refused' ? (
        <EmptyState
          icon={FileX}
          color="red"
          title={t(`backup.refusal.${state.reason}.title`)}
          message={t(`backup.refusal.${state.reason}.message`)}
        />
      ) : (
        <EmptyState {...intro} sideIcons={[KIND_ICONS.note, KIND_ICONS.login]} />
      )}
    </Screen>
  );
}
