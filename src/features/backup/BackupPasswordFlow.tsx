import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelledError } from '../../core/async/cancellation';
import { MIN_BACKUP_PASSWORD_LENGTH } from '../../core/backup/backupExporter';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { IconTile } from '../../ui/Tile';
import { useSession } from '../shell/appContext';
import { useAction } from '../shell/useAction';
import { GateScreen } from '../unlock/GateScreen';
import { NewPasswordFields, useNewPasswordForm } from '../unlock/NewPasswordFields';
import { PasswordForm } from '../unlock/PasswordForm';
import { StatusHeading } from './StatusHeading';

interface BackupPasswordFlowProps {
  header: ReactNode;
  submitLabel: string;
  onSubmit: (backupPassword: string) => Promise<void>;
  /** Replaces the form while `onSubmit` runs. The form keeps its values for another attempt. */
  busyScreen?: ReactNode;
}

/** Verifies the master password, then takes the password for new backups. */
export function BackupPasswordFlow({ header, submitLabel, onSubmit, busyScreen }: BackupPasswordFlowProps) {
  const { t } = useTranslation();
  const { credentials } = useSession();
  const newPassword = useNewPasswordForm(MIN_BACKUP_PASSWORD_LENGTH);
  const [masterPassword, setMasterPassword] = useState<string | null>(null);
  const [usesMasterPassword, setUsesMasterPassword] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  const [submitForm, isBusy] = useAction(async () => {
    const password = usesMasterPassword ? masterPassword : await newPassword.validatePassword();
    if (password === null) return;
    setHasFailed(false);
    // A long export may fail while nobody is watching, so the message outlasts a toast.
    await onSubmit(password).catch((error) => setHasFailed(!(error instanceof CancelledError)));
  });

  if (masterPassword === null) {
    return (
      <GateScreen
        header={header}
        emblem={<IconTile icon={ShieldCheck} size={72} />}
        title={t('vault.confirmTitle')}
        message={t('backup.export.gateMessage')}
      >
        <PasswordForm
          scope="master"
          label={t('vault.masterPassword')}
          submitLabel={t('common.continue')}
          autoFocus
          onSubmit={async (password) => {
            await credentials.verifyPassword(password);
            setMasterPassword(password);
          }}
        />
      </GateScreen>
    );
  }
  if (busyScreen) return busyScreen;
  return (
    <Screen header={header} footer={<Button label={submitLabel} onPress={submitForm} isBusy={isBusy} />}>
      {hasFailed && <Banner color="red" icon={TriangleAlert} message={t('common.actionFailed')} />}
      <StatusHeading
        icon={KeyRound}
        title={t('backup.password.title')}
        message={t('backup.password.message')}
      />
      <Card>
        <SwitchRow
          title={t('backup.password.useMaster')}
          description={usesMasterPassword ? t('backup.password.useMasterHint') : undefined}
          isOn={usesMasterPassword}
          onChange={setUsesMasterPassword}
        />
      </Card>
      {!usesMasterPassword && (
        <NewPasswordFields
          newPassword={newPassword}
          label={t('backup.password.label')}
          repeatLabel={t('backup.password.repeatLabel')}
          onSubmit={submitForm}
        />
      )}
    </Screen>
  );
}
