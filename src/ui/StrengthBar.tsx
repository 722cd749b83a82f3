import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, radius, spacing } from './tokens';

const SEGMENT_NUMBERS = [1, 2, 3, 4];

interface StrengthBarProps {
  /** From 0 to 4. */
  filledCount: number;
  color: ColorName;
  label: string;
}

export function StrengthBar({ filledCount, color, label }: StrengthBarProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {SEGMENT_NUMBERS.map((number) => (
        <View
          key={number}
          style={[styles.segment, { backgroundColor: colors[number <= filledCount ? color : 'border'] }]}
        />
      ))}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
  label: { marginStart: spacing.sm, maxWidth: '60%' },
});
