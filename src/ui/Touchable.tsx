import { t } from 'i18next';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onLongPress'> {
  /** What a screen reader announces. */
  label: string;
  /** Also offered to screen readers as an action. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label and a pressed state. */
export function Touchable({ label, role = 'button', onLongPress, style, ...props }: TouchableProps) {
  return (
    <Pressable
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('common.more') }]}
      onAccessibilityAction={onLongPress}
      {...props}
      onLongPress={onLongPress}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
