import { useTranslation } from 'react-i18next';

import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { useSession } from '../shell/appContext';
import { BiometricButton } from './BiometricButton';
import { PasswordForm } from './PasswordForm';
import { useBiometrics } from './useBiometrics';

interface AuthenticationOptions {
  title?: string;
  /** Why the user is asked. */
  message: string;
  submitLabel?: string;
  isDestructive?: boolean;
}

interface AuthenticationSheetProps extends AuthenticationOptions {
  allowsBiometric: boolean;
  onPassword: (password: string) => void;
  onBiometric?: () => void;
}

function AuthenticationSheet({
  title,
  message,
  submitLabel,
  isDestructive,
  allowsBiometric,
  onPassword,
  onBiometric,
}: AuthenticationSheetProps) {
  const { t } = useTranslation();
  const { credentials } = useSession();
  const usesBiometric = useBiometrics().isEnabled && allowsBiometric;
  return (
    <SheetContent title={title ?? t('vault.confirmTitle')} message={message}>
      <PasswordForm
        scope="master"
        label={t('vault.masterPassword')}
        submitLabel={submitLabel ?? t('common.continue')}
        isDestructive={isDestructive}
        autoFocus={!usesBiometric}
        onSubmit={async (password) => {
          await credentials.verifyPassword(password);
          onPassword(password);
        }}
      />
      {allowsBiometric && (
        <BiometricButton
          promptsAutomatically
          onAuthenticate={(promptMessage) => credentials.verifyBiometric(promptMessage).then(onBiometric)}
        />
      )}
    </SheetContent>
  );
}

/** Resolves to the verified master password, or to undefined when the user dismisses the sheet. */
export function requestMasterPassword(options: AuthenticationOptions): Promise<string | undefined> {
  return presentSheet<string>((close) => (
    <AuthenticationSheet {...options} allowsBiometric={false} onPassword={close} />
  ));
}

/** Resolves to true after the master password or a biometric was verified. */
export async function requestAuthentication(options: AuthenticationOptions): Promise<boolean> {
  const isVerified = await presentSheet<boolean>((close) => (
    <AuthenticationSheet
      {...options}
      allowsBiometric
      onPassword={() => close(true)}
      onBiometric={() => close(true)}
    />
  ));
  return isVerified === true;
}
