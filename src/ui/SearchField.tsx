import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PRIVATE_INPUT_PROPS } from './TextField';
import { useIsRightToLeft, useTheme } from './theme';
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, typography } from './tokens';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        {...PRIVATE_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        returnKeyType="search"
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text, textAlign: isRightToLeft ? 'right' : 'left' }]}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: typography.body.fontSize,
    fontFamily: fontFamilies.regular,
  },
});
