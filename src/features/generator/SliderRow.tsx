import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { normalizeDigits } from '../../core/entries/cardNumber';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../ui/tokens';

interface SliderRowProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

/** An integer slider whose value can also be typed, because one step is only a few points wide. */
export function SliderRow({ label, value, range, onChange }: SliderRowProps) {
  const { colors, isDark } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeValue(nextValue: number) {
    if (nextValue !== value) onChange(nextValue);
  }

  function handleTyping(text: string) {
    setTypedText(text);
    const typedValue = Number(normalizeDigits(text));
    if (text !== '' && Number.isInteger(typedValue))
      changeValue(Math.min(Math.max(typedValue, range.min), range.max));
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <Slider
        // Only React Native's own components translate `aria-label`.
        accessibilityLabel={label}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        value={value}
        onSlidingStart={() => setTypedText(null)}
        onValueChange={changeValue}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={2}
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={typedText ?? String(value)}
        onChangeText={handleTyping}
        onBlur={() => setTypedText(null)}
        style={[styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  label: { maxWidth: '40%' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, marginStart: spacing.md },
  input: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontSize: typography.headline.fontSize,
    fontFamily: typography.headline.fontFamily,
  },
});
