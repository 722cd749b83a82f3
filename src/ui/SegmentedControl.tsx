import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<TValue> {
  options: readonly { value: TValue; label: string }[];
  selectedValue: TValue;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<TValue>) {
  const { colors, isDark } = useTheme();
  const selectedStyle = { backgroundColor: isDark ? colors.background : colors.surface };
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.field },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: 11, paddingHorizontal: spacing.xs },
});
