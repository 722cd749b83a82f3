import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type GeneratedSecret, rateEntropy } from '../../core/generator/options';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { SecretText } from '../../ui/SecretText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SheetContent } from '../../ui/SheetContent';
import { presentSheet } from '../../ui/sheetStore';
import { StrengthBar } from '../../ui/StrengthBar';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { STRENGTH_LEVELS } from '../unlock/StrengthMeter';
import { PassphraseOptionCard, PasswordOptionCard } from './GeneratorOptionCards';
import { useGenerator } from './useGenerator';
import { useGeneratorHistory } from './useGeneratorHistory';

const LARGE_FONT_SIZE = 20;
/** The advance of one character of the monospaced font, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

function SecretPreview({ secret }: { secret: GeneratedSecret }) {
  const { t } = useTranslation();
  const { labelKey, filledCount, color } = STRENGTH_LEVELS[rateEntropy(secret.entropyBits)];
  const count = Math.floor(secret.entropyBits);
  const { fontScale } = useWindowDimensions();
  const [lineWidth, setLineWidth] = useState(Infinity);
  // A secret that would wrap uses the smaller size, so that the card keeps its height while the slider moves.
  const isLarge = secret.value.length * CHARACTER_WIDTH_EM * LARGE_FONT_SIZE * fontScale <= lineWidth;
  return (
    <>
      <View onLayout={({ nativeEvent }) => setLineWidth(nativeEvent.layout.width)} style={styles.secret}>
        <SecretText
          testID="generated-secret"
          value={secret.value}
          isCentered
          style={isLarge && styles.largeSecret}
        />
      </View>
      <StrengthBar
        filledCount={filledCount}
        color={color}
        label={t('passwords.generator.strength', { strength: t(labelKey), count })}
      />
    </>
  );
}

function NoCharacterSetMessage() {
  const { t } = useTranslation();
  const message = t('passwords.generator.noCharacterSet');
  useAnnouncement(message);
  return (
    <Text role="alert" color="textMuted" isCentered>
      {message}
    </Text>
  );
}

function GeneratorSheet({ onUse }: { onUse?: (password: string) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { storeAndCopySecret, showHistory } = useGeneratorHistory();
  const { options, secret, changeOptions, regenerateSecret } = useGenerator();
  const isPassword = options.mode === 'password';
  const OptionCard = isPassword ? PasswordOptionCard : PassphraseOptionCard;
  const modeLabels = {
    password: t('passwords.fields.password'),
    passphrase: t('passwords.generator.passphrase'),
  };

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={t('common.copy')}
        variant={onUse ? 'secondary' : 'primary'}
        isDisabled={!secret}
        onPress={() => secret && storeAndCopySecret(modeLabels[options.mode], secret.value)}
        style={styles.button}
      />
      {onUse && (
        <Button
          label={t('passwords.generator.use')}
          isDisabled={!secret}
          onPress={() => secret && onUse(secret.value)}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <SheetContent
      title={t('passwords.generator.title')}
      action={
        <>
          <IconButton
            icon={RotateCcwClock}
            label={t('passwords.generatorHistory.title')}
            onPress={showHistory}
          />
          <IconButton
            icon={RefreshCw}
            label={t('passwords.generator.regenerate')}
            isDisabled={!secret}
            onPress={regenerateSecret}
          />
        </>
      }
      footer={footer}
    >
      <SegmentedControl
        options={(['password', 'passphrase'] as const).map((value) => ({ value, label: modeLabels[value] }))}
        selectedValue={options.mode}
        onChange={(mode) => changeOptions({ mode })}
      />
      <Card style={styles.result}>
        {secret && <SecretPreview secret={secret} />}
        {!secret && !isPassword && <ActivityIndicator color={colors.accent} />}
        {!secret && isPassword && <NoCharacterSetMessage />}
      </Card>
      <OptionCard options={options} onChange={changeOptions} />
    </SheetContent>
  );
}

/** Opens the generator on its own, with Copy as its action. */
export function showGenerator(): void {
  void presentSheet(() => <GeneratorSheet />);
}

/** Opens the generator for a field. Resolves to the password that the user accepts, or to undefined. */
export function requestGeneratedPassword(): Promise<string | undefined> {
  return presentSheet<string>((close) => <GeneratorSheet onUse={close} />);
}

const styles = StyleSheet.create({
  result: { minHeight: 100, justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
  secret: { minHeight: 48, justifyContent: 'center' },
  largeSecret: { fontSize: LARGE_FONT_SIZE, lineHeight: 28 },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
