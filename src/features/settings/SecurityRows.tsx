import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { AUTO_LOCK_TIMEOUTS_MS, autoLockTimeoutSetting } from '../../core/session/autoLock';
import { chooseOption } from '../../ui/dialogs';
import { Row, SwitchRow } from '../../ui/Row';
import { useAction } from '../shell/useAction';
import { useSetting, useVault } from '../shell/vaultHooks';
import { requestMasterPassword } from '../unlock/requestAuthentication';
import { useBiometrics } from '../unlock/useBiometrics';
import { useEnableBiometric } from '../unlock/useEnableBiometric';

const MINUTE_MS = 60_000;

export function BiometricRow() {
  const { t } = useTranslation();
  const vault = useVault();
  const { icon, isEnabled, sensorName } = useBiometrics();
  const enableBiometric = useEnableBiometric();

  const [changeBiometric] = useAction(async (shouldEnable: boolean) => {
    const message = t(shouldEnable ? 'vault.biometric.enableAgainMessage' : 'settings.securityMessage');
    if ((await requestMasterPassword({ message })) === undefined) return;
    await (shouldEnable ? enableBiometric(vault) : vault.guards.credentials.disableBiometric());
  });

  return (
    <SwitchRow
      icon={icon}
      title={t('vault.biometric.unlockWith', { sensor: sensorName })}
      isOn={isEnabled}
      onChange={changeBiometric}
    />
  );
}

export function AutoLockRow() {
  const { t } = useTranslation();
  const [timeoutMs, saveTimeoutMs] = useSetting(autoLockTimeoutSetting);

  function formatTimeout(valueMs: number) {
    return valueMs === 0
      ? t('settings.autoLock.immediately')
      : t('settings.autoLock.minutes', { count: valueMs / MINUTE_MS });
  }

  const [changeTimeout] = useAction(async () => {
    const chosenTimeoutMs = await chooseOption({
      title: t('settings.autoLock.title'),
      message: t('settings.autoLock.message'),
      options: AUTO_LOCK_TIMEOUTS_MS.map((value) => ({ value, title: formatTimeout(value) })),
      selectedValue: timeoutMs,
    });
    if (chosenTimeoutMs === undefined || chosenTimeoutMs === timeoutMs) return;
    if ((await requestMasterPassword({ message: t('settings.securityMessage') })) === undefined) return;
    await saveTimeoutMs(chosenTimeoutMs);
  });

  return (
    <Row
      icon={Timer}
      title={t('settings.autoLock.title')}
      value={formatTimeout(timeoutMs)}
      onPress={changeTimeout}
    />
  );
}
