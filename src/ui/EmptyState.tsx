import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LucideIcon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { IconTile, type TileColor } from './Tile';
import { FIXED_DIRECTION_STYLE, spacing } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: TileColor;
  /** Two smaller tiles that fan out behind `icon`. */
  sideIcons?: readonly [LucideIcon, LucideIcon];
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent with an illustration, one sentence and the next action. */
export function EmptyState({ icon, color, sideIcons, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={[styles.illustration, FIXED_DIRECTION_STYLE]}>
        {sideIcons && (
          <View style={styles.startTile}>
            <IconTile icon={sideIcons[0]} color="yellow" size={64} />
          </View>
        )}
        <View style={[styles.mainTile, { backgroundColor: colors.background }]}>
          <IconTile icon={icon} color={color} size={96} />
        </View>
        {sideIcons && (
          <View style={styles.endTile}>
            <IconTile icon={sideIcons[1]} color="blue" size={64} />
          </View>
        )}
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {!!children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
    paddingBottom: 56,
  },
  illustration: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacing.lg },
  mainTile: { zIndex: 1, padding: 6, borderRadius: 35, marginHorizontal: -10 },
  startTile: { marginBottom: 6, transform: [{ rotate: '-12deg' }] },
  endTile: { marginBottom: 6, transform: [{ rotate: '12deg' }] },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
});
