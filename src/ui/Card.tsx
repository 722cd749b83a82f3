import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { radius, spacing } from './tokens';

/** Where a divider starts: under the text of a plain row, an icon row or a tile row. */
const DIVIDER_INSETS = { text: spacing.lg, icon: 48, tile: 68 } as const;
export type DividerInset = keyof typeof DIVIDER_INSETS;

export function Divider({ inset = 'text' }: { inset?: DividerInset }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { marginStart: DIVIDER_INSETS[inset], backgroundColor: colors.border }]} />
  );
}

interface CardProps {
  children: ReactNode;
  /** Draws a divider between the children. */
  dividerInset?: DividerInset;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, dividerInset, isPadded, style }: CardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {dividerInset && index > 0 && <Divider inset={dividerInset} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1 },
});
