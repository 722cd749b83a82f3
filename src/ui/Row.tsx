import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { SwitchIndicator } from './SelectionIndicators';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface RowLabelProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowLabel({ title, description, icon, leading, isDestructive }: RowLabelProps) {
  return (
    <>
      {leading ?? (icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />)}
      <View style={styles.label}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {!!description && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface RowProps extends RowLabelProps {
  value?: string;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  trailing?: ReactNode;
}

/** A settings-style row inside a `Card`. */
export function Row({ value, onPress, hasChevron, trailing, ...labelProps }: RowProps) {
  const content = (
    <>
      <RowLabel {...labelProps} />
      {!!value && (
        <Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {(hasChevron ?? (!!onPress && !labelProps.isDestructive)) && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" isDirectional />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [labelProps.title, value, labelProps.description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...labelProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={labelProps.title}
      accessibilityHint={labelProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowLabel {...labelProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...labelProps }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      label={labelProps.title}
      accessibilityHint={labelProps.description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {isSelected && <Icon icon={Check} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginStart: -spacing.xs },
  disabled: { opacity: 0.5 },
});
