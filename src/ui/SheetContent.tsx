import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface SheetContentProps {
  title?: string;
  message?: string;
  /** A button beside the title. */
  action?: ReactNode;
  children?: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
}

/** The standard layout inside `presentSheet`. */
export function SheetContent({ title, message, action, children, footer }: SheetContentProps) {
  return (
    <>
      {!!title && (
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {!!message && (
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
        )}
        {children}
      </ScrollView>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  message: { paddingHorizontal: spacing.xs, marginTop: -spacing.xs, marginBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
