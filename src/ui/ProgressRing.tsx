import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth = 3.5,
  color = 'accent',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: size / 2, cy: size / 2, r: ringRadius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              strokeDashoffset={circumference * (1 - Math.min(fraction, 1))}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
