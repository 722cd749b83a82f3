import { useTranslation } from 'react-i18next';

import { BiometricError } from '../../core/session/credentials';
import type { UnlockedVault } from '../../core/session/unlockedVault';
import { showToast } from '../../ui/toast';
import { useBiometrics } from './useBiometrics';

/** Returns a function that turns biometric unlock on, and says so when the prompt did not succeed. */
export function useEnableBiometric(): (vault: UnlockedVault) => Promise<void> {
  const { t } = useTranslation();
  const { sensorName, promptMessage } = useBiometrics();
  return async (vault) => {
    try {
      await vault.guards.credentials.enableBiometric(vault, promptMessage);
    } catch (error) {
      if (!(error instanceof BiometricError)) throw error;
      showToast(t('vault.biometric.notEnabled', { sensor: sensorName }), { tone: 'info' });
    }
  };
}
