import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { useMetaValue, useSessionState } from '../shell/appContext';

/** Describes the device's sensor and whether the vault uses it. */
export function useBiometrics() {
  const { t } = useTranslation();
  const isEnabled = useMetaValue('biometricSlot') !== null;
  const sensor = useSessionState((state) => state.biometricSensor);

  return {
    isAvailable: sensor !== null,
    isEnabled,
    /** "fingerprint", "Face ID" or "Touch ID", for use inside a sentence. */
    sensorName: t(`vault.biometric.sensors.${sensor ?? 'fingerprint'}`),
    icon: sensor === 'faceId' ? ScanFace : FingerprintPattern,
    promptMessage: t('vault.biometric.prompt'),
  };
}
