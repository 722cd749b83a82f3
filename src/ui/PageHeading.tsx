import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

/** Introduces a screen with a centred emblem, title and message. */
export function PageHeading({
  emblem,
  title,
  message,
}: {
  emblem: ReactNode;
  title: string;
  message: string;
}) {
  return (
    <View style={styles.heading}>
      {emblem}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  title: { marginTop: spacing.md },
});
