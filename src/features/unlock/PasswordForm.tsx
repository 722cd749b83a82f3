import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WrongPasswordError } from '../../core/crypto/passwordKeys';
import { type Lockout, LockoutError, type ThrottleScope } from '../../core/session/passwordThrottle';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { usePorts } from '../shell/appContext';
import { useAction } from '../shell/useAction';
import { useLockout } from './useLockout';

export function LockoutBanner({ lockout: { remainingMs, durationMs } }: { lockout: Lockout }) {
  const { t } = useTranslation();
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const isInMinutes = remainingSeconds > 60;
  const count = isInMinutes ? Math.ceil(remainingSeconds / 60) : remainingSeconds;
  useAnnouncement(t('vault.lockout.title'));
  return (
    <Banner
      color="red"
      title={t('vault.lockout.title')}
      message={t(isInMinutes ? 'vault.lockout.minutes' : 'vault.lockout.seconds', { count })}
      leading={
        <ProgressRing fraction={remainingMs / durationMs} size={42} color="danger">
          <Text aria-hidden variant="caption" weight="semibold" allowFontScaling={false}>
            {count}
          </Text>
        </ProgressRing>
      }
    />
  );
}

interface PasswordFormProps {
  /** The scope under which `onSubmit` runs `PasswordThrottle.runAttempt`. */
  scope: ThrottleScope;
  label: string;
  submitLabel: string;
  /** Rejects with `WrongPasswordError` for a wrong password. */
  onSubmit: (password: string) => Promise<unknown>;
  wrongPasswordText?: string;
  autoFocus?: boolean;
  isDestructive?: boolean;
}

/** Asks for an existing password, with its error, busy and lockout states. */
export function PasswordForm({
  scope,
  label,
  submitLabel,
  onSubmit,
  wrongPasswordText,
  autoFocus,
  isDestructive,
}: PasswordFormProps) {
  const { t } = useTranslation();
  const { system } = usePorts();
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();

  const [submitPassword, isBusy] = useAction(async () => {
    if (password === '') return setError(t('vault.passwordRequired'));
    setError(undefined);
    try {
      await onSubmit(password);
    } catch (submitError) {
      if (!(submitError instanceof WrongPasswordError || submitError instanceof LockoutError))
        throw submitError;
      system.playHaptic('error');
      setError(wrongPasswordText ?? t('vault.wrongPassword'));
    }
  });

  // An attempt counts as failed until it succeeds, so the lockout is not shown while one is running.
  const storedLockout = useLockout(scope);
  const lockout = isBusy ? null : storedLockout;

  return (
    <View style={styles.form}>
      <TextField
        kind="secret"
        label={label}
        value={lockout ? '' : password}
        error={lockout ? undefined : error}
        editable={!lockout}
        autoFocus={autoFocus}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={() => submitPassword()}
        onChangeText={(text) => {
          setPassword(text);
          setError(undefined);
        }}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={submitLabel}
        onPress={submitPassword}
        isBusy={isBusy}
        isDisabled={!!lockout}
      />
      {lockout && <LockoutBanner lockout={lockout} />}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
