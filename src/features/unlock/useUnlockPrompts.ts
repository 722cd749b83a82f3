import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordReminder } from '../../core/session/passwordReminder';
import { confirmAction } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useSession } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useVault } from '../shell/vaultHooks';
import { requestMasterPassword } from './requestAuthentication';
import { useBiometrics } from './useBiometrics';
import { useEnableBiometric } from './useEnableBiometric';

/** Once per unlock: offers to re-enable invalidated biometrics, or invites the user to type the master password. */
export function useUnlockPrompts(): void {
  const { t } = useTranslation();
  const { isAvailable, sensorName } = useBiometrics();
  const session = useSession();
  const vault = useVault();
  const enableBiometric = useEnableBiometric();
  const reportError = useErrorReporter();

  async function offerBiometricAgain() {
    await session.credentials.disableBiometric();
    if (!isAvailable) return;
    const isConfirmed = await confirmAction({
      title: t('vault.biometric.enableAgainTitle', { sensor: sensorName }),
      message: t('vault.biometric.enableAgainMessage'),
      confirmLabel: t('vault.biometric.enableAgain'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await enableBiometric(vault);
  }

  async function remindOfPassword(reminder: PasswordReminder) {
    const password = await requestMasterPassword({
      title: t('vault.reminder.title'),
      message: t('vault.reminder.message'),
      submitLabel: t('vault.reminder.submit'),
    });
    if (password !== undefined) showToast(t('vault.reminder.confirmed'));
    await reminder.restartInterval();
  }

  const showPrompt = useEffectEvent(() => {
    const reminder = vault.getService(PasswordReminder);
    const isPasswordUnlock = session.state.getState().unlockMethod === 'password';
    if (isPasswordUnlock && session.meta.getValues().isBiometricInvalidated)
      offerBiometricAgain().catch(reportError);
    else if (!isPasswordUnlock && reminder.isDue()) remindOfPassword(reminder).catch(reportError);
  });
  useEffect(() => showPrompt(), []);
}
