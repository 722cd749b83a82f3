import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { NoteSummary } from '../../../core/notes/note';
import { FLOATING_BUTTON_CLEARANCE } from '../../../ui/FloatingButton';
import { spacing } from '../../../ui/tokens';
import { CARD_GAP, NoteCard } from './NoteCard';

/** Larger text leaves too few words per line in two columns. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

function openNote(noteId: string): void {
  router.navigate(`/notes/${noteId}`);
}

interface NoteGridProps {
  notes: readonly NoteSummary[];
  terms: readonly string[];
  getExcerpt: (note: NoteSummary) => string;
  /** Empty outside selection mode. */
  selectedIds: ReadonlySet<string>;
  onToggleSelection: (noteId: string) => void;
  header: ReactElement;
}

export function NoteGrid({
  notes,
  terms,
  getExcerpt,
  selectedIds,
  onToggleSelection,
  header,
}: NoteGridProps) {
  const { fontScale } = useWindowDimensions();
  const isSelecting = selectedIds.size > 0;
  return (
    <FlashList
      masonry
      numColumns={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
      data={notes}
      keyExtractor={({ id }) => id}
      getItemType={({ coverId }) => (coverId ? 'media' : 'text')}
      renderItem={({ item }) => (
        <NoteCard
          note={item}
          terms={terms}
          excerpt={getExcerpt(item)}
          isSelected={isSelecting ? selectedIds.has(item.id) : undefined}
          onPress={isSelecting ? onToggleSelection : openNote}
          onLongPress={onToggleSelection}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CARD_GAP / 2, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingHorizontal: CARD_GAP / 2, paddingTop: 2 },
});
