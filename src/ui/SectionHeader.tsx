import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

export function SectionHeader({ title, count }: { title: string; count?: number }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="secondary"
        weight="semibold"
        color="textMuted"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="secondary" color="textMuted">
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
