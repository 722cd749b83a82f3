import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BiometricError } from '../../core/session/credentials';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useMetaValue, useSessionState } from '../shell/appContext';
import { useAction } from '../shell/useAction';
import { useBiometrics } from './useBiometrics';

interface BiometricButtonProps {
  /** Shows the OS prompt; rejects with `BiometricError`. */
  onAuthenticate: (promptMessage: string) => Promise<unknown>;
  /** Prompts once without a tap, as soon as the app is in the foreground. */
  promptsAutomatically?: boolean;
}

/** Renders nothing while biometrics are off, and the reason after an enrolment change turned them off. */
export function BiometricButton({ onAuthenticate, promptsAutomatically }: BiometricButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isEnabled, sensorName, icon, promptMessage } = useBiometrics();
  const isInvalidated = useMetaValue('isBiometricInvalidated');
  const isActive = useSessionState((state) => state.lifecycleState === 'active');
  const hasPromptedRef = useRef(false);

  const [authenticate] = useAction(async () => {
    try {
      await onAuthenticate(promptMessage);
    } catch (error) {
      if (!(error instanceof BiometricError)) throw error;
      if (error.reason === 'lockedOut' || error.reason === 'failed')
        showToast(t(`vault.biometric.${error.reason}`), { tone: 'error' });
    }
  });

  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    authenticate();
  });
  useEffect(() => {
    if (promptsAutomatically && isEnabled && isActive) promptOnce();
  }, [promptsAutomatically, isEnabled, isActive]);

  if (isInvalidated) {
    return (
      <Banner
        color="yellow"
        icon={icon}
        title={t('vault.biometric.invalidatedTitle')}
        message={t('vault.biometric.invalidatedMessage')}
      />
    );
  }
  if (!isEnabled) return null;

  const label = t('vault.biometric.use', { sensor: sensorName });
  return (
    <Touchable label={label} onPress={() => authenticate()} style={styles.button}>
      <View style={[styles.circle, { backgroundColor: colors.accentMuted }]}>
        <Icon icon={icon} size={36} color="accent" />
      </View>
      <Text variant="secondary" color="textMuted" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  circle: {
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
