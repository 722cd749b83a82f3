import { StyleSheet } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { useTheme } from './theme';
import { FLOATING_SHADOW, spacing } from './tokens';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon icon={icon} size={26} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: FLOATING_SHADOW,
  },
});
