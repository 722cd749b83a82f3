import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { getRemainingMs } from '../../core/otp/totp';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { usePorts } from '../shell/appContext';
import { useClockValue, useIsExpiring } from './codeHooks';

const RING_SIZE = 36;
const STROKE_WIDTH = 3.5;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** Larger counts do not fit inside the ring. */
const MAX_SHOWN_SECONDS = 999;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The seconds left in the current period, inside an arc that empties on the UI thread. */
export function CountdownRing({ period }: { period: number }) {
  const { clock } = usePorts();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsFocused() && !isMotionReduced;
  const isExpiring = useIsExpiring(period);
  const remainingSeconds = useClockValue((timeMs) => Math.ceil(getRemainingMs(timeMs, period) / 1000));
  const fraction = useSharedValue(remainingSeconds / period);

  // Each tick realigns the arc with the clock, which may have jumped; a late tick does not pause it.
  useEffect(() => {
    const remainingMs = getRemainingMs(clock.getCurrentTimeMs(), period);
    fraction.set(remainingMs / (period * 1000));
    if (isAnimated) fraction.set(withTiming(0, { duration: remainingMs, easing: Easing.linear }));
  }, [clock, fraction, isAnimated, period, remainingSeconds]);

  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));

  return (
    <View aria-hidden>
      <ProgressRing fraction={0} size={RING_SIZE} strokeWidth={STROKE_WIDTH}>
        <View style={styles.arc}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <AnimatedCircle
              cx={RING_SIZE / 2}
              cy={RING_SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={isExpiring ? colors.warning : colors.accent}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          </Svg>
        </View>
        <Text variant="caption" weight="semibold" allowFontScaling={false} style={styles.seconds}>
          {remainingSeconds <= MAX_SHOWN_SECONDS && remainingSeconds}
        </Text>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  seconds: { fontVariant: ['tabular-nums'] },
});
