import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { type TileColor, useTileColors } from './Tile';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

interface BannerProps {
  color: TileColor;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  title?: string;
  message: string;
  actions?: readonly { label: string; onPress: () => void }[];
}

export function Banner({ color, icon, leading, title, message, actions }: BannerProps) {
  const { foreground, background } = useTileColors(color);
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      {leading ?? (icon && <Icon icon={icon} tint={foreground} />)}
      <View style={styles.text}>
        {!!title && <Text variant="headline">{title}</Text>}
        <Text variant="secondary" color={title ? 'textMuted' : 'text'}>
          {message}
        </Text>
        {actions && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} label={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="secondary" weight="semibold" style={{ color: foreground }}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
