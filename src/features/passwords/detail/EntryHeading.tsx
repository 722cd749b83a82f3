import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Entry, entryType } from '../../../core/entries/entry';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { EntryTile } from '../EntryTile';

export function EntryHeading({ entry, subtitle }: { entry: Entry; subtitle: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <EntryTile entry={entryType.summarize(entry)} size={64} />
      <View style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {entry.title || t('common.untitled')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
