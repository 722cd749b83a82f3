import { useNavigationContainerRef } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useStore } from 'zustand';

import { CodesGate, lockCodesSetting } from '../../core/otp/codesGate';
import { useService, useSetting } from '../shell/vaultHooks';
import { requestAuthentication } from '../unlock/requestAuthentication';

/** The tab and the screens under `/codes` share one scope; every other screen is its own. */
function getGateScope(route: { key: string; name: string } | undefined): string | undefined {
  return route?.name === 'authenticator' || route?.name.startsWith('codes/') ? 'authenticator' : route?.key;
}

/** "Lock codes" for the current screen. The gate closes when the user leaves that screen or the vault locks. */
export function useCodesGate() {
  const gate = useService(CodesGate);
  const navigation = useNavigationContainerRef();
  const scope = getGateScope(useRoute());
  const [isLockEnabled] = useSetting(lockCodesSetting);
  const isOpen = useStore(gate.state, ({ openScope }) => !isLockEnabled || openScope === scope);

  /** Call only after the master password or a biometric was verified. */
  function grantAccess(): void {
    const isScopeFocused = () => getGateScope(navigation.getCurrentRoute()) === scope;
    if (scope === undefined || !isScopeFocused()) return;
    gate.openGate(scope);
    // The listener outlives this component, which may be a list row that unmounts before the user leaves.
    const removeListener = navigation.addListener('state', () => {
      if (isScopeFocused()) return;
      gate.closeGate();
      removeListener();
    });
  }

  async function requestAccess(): Promise<boolean> {
    if (isOpen) return true;
    const isVerified = await requestAuthentication({ message: t('authenticator.gate.message') });
    if (isVerified) grantAccess();
    return isVerified;
  }

  return { isOpen, requestAccess, grantAccess };
}
