import { StyleSheet } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { useTheme } from './theme';
import { type ColorName, MIN_TOUCH_SIZE, radius } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `surface` is the round header button; `plain` sits inside a row or field. */
  variant?: 'surface' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled,
  ...iconProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const hasSurface = variant === 'surface';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        hasSurface && { backgroundColor: colors.surface },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon {...iconProps} color={color ?? (hasSurface ? 'text' : 'textMuted')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
