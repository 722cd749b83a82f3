import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, type DividerInset } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { SectionHeader } from './SectionHeader';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { useScrollReset } from './useScrollReset';

export interface ListSection<TItem> {
  key: string;
  /** Omit for a card without a header. */
  title?: string;
  items: readonly TItem[];
}

/** `itemIndex` is `HEADER_INDEX` for the section's header. */
interface Cell<TItem> {
  section: ListSection<TItem>;
  itemIndex: number;
}

const HEADER_INDEX = -1;

function createCells<TItem>(sections: readonly ListSection<TItem>[]): Cell<TItem>[] {
  const cells: Cell<TItem>[] = [];
  for (const section of sections) {
    if (section.items.length === 0) continue;
    const firstIndex = section.title === undefined ? 0 : HEADER_INDEX;
    for (let itemIndex = firstIndex; itemIndex < section.items.length; itemIndex += 1)
      cells.push({ section, itemIndex });
  }
  return cells;
}

interface SectionedListProps<TItem> {
  sections: readonly ListSection<TItem>[];
  /** Rows are recycled: state inside a row must be keyed by the item. */
  renderItem: (item: TItem) => ReactNode;
  dividerInset?: DividerInset;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualized list that draws each non-empty section as one card. */
export function SectionedList<TItem extends { id: string }>({
  sections,
  renderItem,
  dividerInset = 'tile',
  header,
  footer,
  scrollResetKey,
}: SectionedListProps<TItem>) {
  const { colors } = useTheme();
  const cells = useMemo(() => createCells(sections), [sections]);
  const listRef = useScrollReset<Cell<TItem>>(scrollResetKey);

  function renderCell({ item: { section, itemIndex } }: { item: Cell<TItem> }) {
    const item = section.items[itemIndex];
    if (!item) {
      return (
        <View style={styles.spaced}>
          <SectionHeader title={section.title ?? ''} count={section.items.length} />
        </View>
      );
    }
    const isLast = itemIndex === section.items.length - 1;
    return (
      <View style={isLast && styles.spaced}>
        <View
          style={[
            { backgroundColor: colors.surface },
            itemIndex === 0 && styles.first,
            isLast && styles.last,
          ]}
        >
          {itemIndex > 0 && <Divider inset={dividerInset} />}
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      keyExtractor={({ section, itemIndex }) => `${section.key}/${section.items[itemIndex]?.id ?? ''}`}
      getItemType={({ itemIndex }) => (itemIndex === HEADER_INDEX ? 'header' : 'row')}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  spaced: { paddingBottom: spacing.md },
  first: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
});
