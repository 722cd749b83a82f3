import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiometricSensor } from '../../core/ports/keystore';
import { useMetaValue, usePorts } from '../shell/appContext';

/** Describes the device's sensor and whether the vault uses it. */
export function useBiometrics() {
  const { t } = useTranslation();
  const { keystore } = usePorts();
  const isEnabled = useMetaValue('biometricSlot') !== null;
  const [sensor, setSensor] = useState<BiometricSensor | null>(null);

  useEffect(() => {
    keystore.getSensor().then(setSensor, () => setSensor(null));
  }, [keystore]);

  return {
    isAvailable: sensor !== null,
    isEnabled,
    /** "fingerprint", "Face ID" or "Touch ID", for use inside a sentence. */
    sensorName: t(`vault.biometric.sensors.${sensor ?? 'fingerprint'}`),
    icon: sensor === 'faceId' ? ScanFace : FingerprintPattern,
    promptMessage: t('vault.biometric.prompt'),
  };
}
