import type { YieldIfDue } from '../async/timeSlicing';

const ITEMS_PER_YIELD_CHECK = 2000;

type Comparator<TItem> = (first: TItem, second: TItem) => number;

/** Unlike `flat`, it copies each list in one native step. */
export function concatLists<TItem>(lists: readonly (readonly TItem[])[]): TItem[] {
  return ([] as TItem[]).concat(...lists);
}

/** The index of the first item that sorts after `item`. */
export function findInsertionIndex<TItem>(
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

/** A merge sort from already sorted lists. Unlike `Array.prototype.sort`, it can release the thread. */
export async function mergeSortedLists<TItem>(
  sortedLists: readonly (readonly TItem[])[],
  compare: Comparator<TItem>,
  yieldIfDue: YieldIfDue,
): Promise<readonly TItem[]> {
  if (sortedLists.length <= 1) return sortedLists[0] ?? [];
  const middleIndex = Math.floor(sortedLists.length / 2);
  const left = await mergeSortedLists(sortedLists.slice(0, middleIndex), compare, yieldIfDue);
  const right = await mergeSortedLists(sortedLists.slice(middleIndex), compare, yieldIfDue);

  const merged: TItem[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    if (merged.length % ITEMS_PER_YIELD_CHECK === 0) await yieldIfDue();
    const isLeftNext = compare(left[leftIndex] as TItem, right[rightIndex] as TItem) <= 0;
    merged.push((isLeftNext ? left[leftIndex++] : right[rightIndex++]) as TItem);
  }
  return concatLists([merged, left.slice(leftIndex), right.slice(rightIndex)]);
}
