import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  isLabelHidden?: boolean;
}

export function Chip({ label, onPress, onLongPress, isSelected, icon, leading, isLabelHidden }: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {leading ?? (icon && <Icon icon={icon} size={16} color={contentColor} />)}
        {!isLabelHidden && (
          <Text
            variant="secondary"
            weight="medium"
            color={contentColor}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Scrolls from edge to edge inside a parent that has the standard gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
