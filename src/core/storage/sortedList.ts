/** Each insertion moves the rest of the list, so more changes than this are cheaper to sort. */
const MAX_INSERTION_COUNT = 100;

type Comparator<TItem> = (first: TItem, second: TItem) => number;

function findInsertionIndex<TItem>(
  sortedItems: readonly TItem[],
  item: TItem,
  compare: Comparator<TItem>,
): number {
  let startIndex = 0;
  let endIndex = sortedItems.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compare(sortedItems[middleIndex] as TItem, item) <= 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/**
 * Returns `items` sorted, reusing the order of `previousSortedItems`. A summary keeps its identity until
 * its record changes, so a save costs one insertion instead of a sort.
 */
export function updateSortedList<TItem>(
  previousSortedItems: readonly TItem[],
  items: readonly TItem[],
  compare: Comparator<TItem>,
): TItem[] {
  if (previousSortedItems.length === 0) return [...items].sort(compare);
  const newItems = new Set(items);
  // `delete` returns whether the item is still present, and leaves only the new items in the set.
  const sortedItems = previousSortedItems.filter((item) => newItems.delete(item));
  if (newItems.size > MAX_INSERTION_COUNT) return [...items].sort(compare);
  for (const item of newItems) sortedItems.splice(findInsertionIndex(sortedItems, item, compare), 0, item);
  return sortedItems;
}
