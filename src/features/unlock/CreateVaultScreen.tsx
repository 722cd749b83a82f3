import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { MIN_MASTER_PASSWORD_LENGTH } from '../../core/session/newPassword';
import type { UnlockedVault } from '../../core/session/unlockedVault';
import { AppIcon } from '../../ui/AppIcon';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/FieldMessage';
import { SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAction } from '../shell/useAction';
import { Acknowledgement } from './Acknowledgement';
import { NewPasswordFields, useNewPasswordForm } from './NewPasswordFields';
import { useBiometrics } from './useBiometrics';
import { useEnableBiometric } from './useEnableBiometric';

interface CreateVaultScreenProps {
  /** Replaces the app icon. */
  header?: ReactNode;
  title: string;
  message: string;
  submitLabel: string;
  /** Calls `VaultSession.createVault`. */
  createVault: (password: string) => Promise<UnlockedVault>;
  secondaryAction?: ReactNode;
}

/** Takes the master password of a new vault, at setup and when restoring a backup. */
export function CreateVaultScreen({
  header,
  title,
  message,
  submitLabel,
  createVault,
  secondaryAction,
}: CreateVaultScreenProps) {
  const { t } = useTranslation();
  const biometrics = useBiometrics();
  const enableBiometric = useEnableBiometric();
  const newPassword = useNewPasswordForm(MIN_MASTER_PASSWORD_LENGTH);
  const [usesBiometric, setUsesBiometric] = useState(false);
  const [isWarningAccepted, setIsWarningAccepted] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const [submitForm, isBusy] = useAction(async () => {
    setWasSubmitted(true);
    const password = await newPassword.validatePassword();
    if (password === null) return;
    Keyboard.dismiss();
    // On a small phone the warning is below the fold.
    if (!isWarningAccepted) return scrollRef.current?.scrollToEnd();
    const vault = await createVault(password);
    if (usesBiometric) await enableBiometric(vault);
  });

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={
        <>
          {wasSubmitted && !isWarningAccepted && <FieldMessage message={t('vault.setup.warningRequired')} />}
          <Button label={submitLabel} onPress={submitForm} isBusy={isBusy} />
          {secondaryAction}
        </>
      }
    >
      {!header && (
        <View style={styles.icon}>
          <AppIcon size={56} />
        </View>
      )}
      <View style={styles.heading}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      <NewPasswordFields
        newPassword={newPassword}
        label={t('vault.masterPassword')}
        repeatLabel={t('vault.repeatMasterPassword')}
      />
      {biometrics.isAvailable && (
        <Card>
          <SwitchRow
            icon={biometrics.icon}
            title={t('vault.biometric.unlockWith', { sensor: biometrics.sensorName })}
            isOn={usesBiometric}
            onChange={setUsesBiometric}
          />
        </Card>
      )}
      <Acknowledgement
        text={t('vault.setup.warning')}
        isChecked={isWarningAccepted}
        onChange={setIsWarningAccepted}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: spacing.xl, marginBottom: spacing.xs, alignSelf: 'flex-start' },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
});
