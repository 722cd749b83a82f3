import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NoteSummary } from '../../core/notes/note';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTileColors } from '../../ui/Tile';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const CHIP_HEIGHT = 26;
/** The touch target extends mostly downwards, so that a tap on the title above still opens the task. */
const TOP_TOUCH_MARGIN = 4;
const BOTTOM_TOUCH_MARGIN = MIN_TOUCH_SIZE - CHIP_HEIGHT - TOP_TOUCH_MARGIN;

export function NoteChip({ note }: { note: NoteSummary }) {
  const { t } = useTranslation();
  const { foreground, background } = useTileColors(note.color === 'none' ? 'neutral' : note.color);
  const title = note.title || t('common.untitled');
  return (
    <Touchable
      label={t('tasks.openNote', { title })}
      onPress={() => router.push(`/notes/${note.id}`)}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Icon icon={note.lockMode === 'none' ? NotebookText : Lock} size={12} tint={foreground} />
        <Text variant="caption" numberOfLines={1} style={[styles.title, { color: foreground }]}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    paddingTop: TOP_TOUCH_MARGIN,
    marginTop: -TOP_TOUCH_MARGIN,
    paddingBottom: BOTTOM_TOUCH_MARGIN,
    marginBottom: -BOTTOM_TOUCH_MARGIN,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});
