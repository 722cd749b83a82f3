import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentMuted' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  destructive: { foreground: 'background', background: 'danger' },
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** The size for headers and rows. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'textMuted' : foreground;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        (isCompact || variant === 'plain') && styles.compact,
        background && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} style={StyleSheet.absoluteFill} />}
      {icon && !isBusy && <Icon icon={icon} color={contentColor} />}
      <Text
        variant={isCompact ? 'secondary' : 'headline'}
        weight="semibold"
        color={contentColor}
        isCentered
        style={[styles.label, isBusy && styles.hidden]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
