import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../ui/Screen';
import { IconTile } from '../../ui/Tile';
import { useSession } from '../shell/appContext';
import { NavigationHeader } from '../shell/headers';
import { BiometricButton } from '../unlock/BiometricButton';
import { GateScreen } from '../unlock/GateScreen';
import { PasswordForm } from '../unlock/PasswordForm';
import { useCodesGate } from './useCodesGate';

interface CodesGateGuardProps {
  /** The header while the gate is closed. */
  header?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` only while "Lock codes" is off or has been passed. */
export function CodesGateGuard({ header = <NavigationHeader />, children }: CodesGateGuardProps) {
  const { t } = useTranslation();
  const { credentials } = useSession();
  const { isOpen, grantAccess } = useCodesGate();
  const isFocused = useIsFocused();

  if (isOpen) return children;
  // Unmounting the form drops a typed password, and makes the next visit prompt for a biometric again.
  if (!isFocused) return <Screen header={header} />;
  return (
    <GateScreen
      header={header}
      emblem={<IconTile icon={ShieldCheck} size={88} />}
      title={t('authenticator.gate.title')}
      message={t('authenticator.gate.message')}
      alternative={
        <BiometricButton
          promptsAutomatically
          onAuthenticate={(promptMessage) => credentials.verifyBiometric(promptMessage).then(grantAccess)}
        />
      }
    >
      <PasswordForm
        scope="master"
        label={t('vault.masterPassword')}
        submitLabel={t('authenticator.gate.submit')}
        onSubmit={(password) => credentials.verifyPassword(password).then(grantAccess)}
      />
    </GateScreen>
  );
}
