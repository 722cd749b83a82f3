import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { lockCodesSetting } from '../../core/otp/codesGate';
import { SwitchRow } from '../../ui/Row';
import { useAction } from '../shell/useAction';
import { useSetting } from '../shell/vaultHooks';
import { requestMasterPassword } from '../unlock/requestAuthentication';

export function LockCodesRow() {
  const { t } = useTranslation();
  const [isEnabled, saveIsEnabled] = useSetting(lockCodesSetting);
  const [changeSetting] = useAction(async (isOn: boolean) => {
    const message = t(
      isOn ? 'authenticator.lockCodes.enableMessage' : 'authenticator.lockCodes.disableMessage',
    );
    if ((await requestMasterPassword({ message })) !== undefined) await saveIsEnabled(isOn);
  });
  return (
    <SwitchRow
      icon={ShieldCheck}
      title={t('authenticator.lockCodes.title')}
      isOn={isEnabled}
      onChange={changeSetting}
    />
  );
}
