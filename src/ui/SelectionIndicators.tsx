import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './Icon';
import { useIsRightToLeft, useTheme } from './theme';
import { MOTION_DURATION_MS, radius } from './tokens';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The enclosing `Touchable` carries the role and state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors, isDark } = useTheme();
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  const offThumbColor = isDark ? colors.textMuted : colors.surface;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : offThumbColor }, thumbStyle]}
      />
    </View>
  );
}

/** The picture of a checkbox. The enclosing `Touchable` carries the role and state. */
export function CheckIndicator({ isChecked, isRound }: { isChecked: boolean; isRound?: boolean }) {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textMuted };
  return (
    <View style={[styles.box, isRound && styles.round, colorStyle]}>
      {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
});
