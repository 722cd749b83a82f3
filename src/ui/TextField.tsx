import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useIsRightToLeft, useTheme } from './theme';
import { fontFamilies, radius, spacing, typography } from './tokens';

/** Keeps vault content away from OS autofill and the keyboard's dictionary. */
export const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  textContentType: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;

/** On iOS, `spellCheck: false` also turns off smart quotes and dashes. */
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  smartInsertDelete: false,
} as const satisfies TextInputProps;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** `verbatim` is for usernames and URLs; `secret` also masks the value and adds a reveal button. */
  kind?: 'text' | 'verbatim' | 'secret';
  error?: string;
  warning?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  kind = 'text',
  error,
  warning,
  trailing,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const isSecret = kind === 'secret';
  const highlightColor = error ? colors.danger : isFocused && colors.accent;
  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        style={[
          styles.field,
          { backgroundColor: colors.surface },
          inputProps.editable === false && styles.disabled,
        ]}
      >
        <View
          style={[
            styles.border,
            highlightColor ? { borderColor: highlightColor, borderWidth: 2 } : { borderColor: colors.border },
          ]}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.body}
        >
          <Text aria-hidden variant="caption" color="textMuted">
            {label}
          </Text>
          <TextInput
            {...PRIVATE_INPUT_PROPS}
            {...(kind !== 'text' && VERBATIM_INPUT_PROPS)}
            // `visible-password` stops Android keyboards from learning a revealed secret.
            keyboardType={isRevealed && Platform.OS === 'android' ? 'visible-password' : undefined}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            secureTextEntry={isSecret && !isRevealed}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { color: colors.text, textAlign: isRightToLeft ? 'right' : 'left' },
              isSecret && styles.secret,
              inputProps.multiline && styles.multiline,
            ]}
          />
        </Pressable>
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hideValue' : 'common.showValue', { name: label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!!error && <FieldMessage message={error} />}
      {!error && !!warning && <FieldMessage message={warning} color="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field, paddingEnd: spacing.xs },
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.field,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  body: {
    flex: 1,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  input: { minHeight: 26, padding: 0, fontSize: typography.body.fontSize, fontFamily: fontFamilies.regular },
  secret: { fontFamily: fontFamilies.monospace },
  multiline: { minHeight: 64, maxHeight: 220, paddingTop: 2, textAlignVertical: 'top' },
  disabled: { opacity: 0.5 },
});
