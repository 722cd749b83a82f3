import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface HeaderProps {
  title?: string;
  isLarge?: boolean;
  leading?: ReactNode;
  /** The trailing buttons. */
  children?: ReactNode;
}

/** Longer large titles drop a size so that they fit beside two buttons on a 320 dp screen. */
const MAX_LARGE_TITLE_LENGTH = 13;

export function Header({ title, isLarge, leading, children }: HeaderProps) {
  const largeVariant = (title?.length ?? 0) > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle';
  return (
    <View style={styles.header}>
      {leading}
      <View style={title ? styles.title : styles.spacer}>
        {!!title && (
          <Text
            role="heading"
            variant={isLarge ? largeVariant : 'headline'}
            numberOfLines={isLarge ? 1 : 2}
            adjustsFontSizeToFit={isLarge}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  spacer: { flex: 1, marginEnd: -spacing.sm },
  title: { flex: 1, paddingStart: spacing.xs },
});
