import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../ui/AppIcon';
import { useMetaValue, useSession, useSessionState } from '../shell/appContext';
import { BiometricButton } from './BiometricButton';
import { GateScreen } from './GateScreen';
import { PasswordForm } from './PasswordForm';

export function UnlockScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const wasLockedByUser = useSessionState((state) => state.lockReason === 'user');
  const hasBiometricSlot = useMetaValue('biometricSlot') !== null;
  return (
    <GateScreen
      emblem={<AppIcon size={88} />}
      title={t('common.appName')}
      message={t('vault.unlock.message')}
      alternative={
        <BiometricButton
          promptsAutomatically={!wasLockedByUser}
          onAuthenticate={(promptMessage) => session.unlockWithBiometric(promptMessage)}
        />
      }
    >
      <PasswordForm
        scope="master"
        label={t('vault.masterPassword')}
        submitLabel={t('vault.unlock.submit')}
        autoFocus={!hasBiometricSlot && !wasLockedByUser}
        onSubmit={(password) => session.unlockWithPassword(password)}
      />
    </GateScreen>
  );
}
