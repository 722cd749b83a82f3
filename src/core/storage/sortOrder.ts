import type { RecordStore } from './recordStore';
import { getNextUpdatedAt, type RecordType } from './recordType';

/** A record whose position the user chooses. */
export interface Ordered {
  id: string;
  sortOrder: number;
  createdAt: number;
  updatedAt: number;
}

/** A merge can leave equal `sortOrder` values; the older record then leads. */
export function sortBySortOrder<TItem extends Ordered>(items: readonly TItem[]): TItem[] {
  return [...items].sort(
    (first, second) => first.sortOrder - second.sortOrder || first.createdAt - second.createdAt,
  );
}

/** The `sortOrder` that appends a record to `items`. */
export function getNextSortOrder(items: readonly Ordered[]): number {
  return items.reduce((nextSortOrder, { sortOrder }) => Math.max(nextSortOrder, sortOrder + 1), 0);
}

/** Sets each `sortOrder` to the record's index in `orderedIds`, writing only the records that move. */
export function saveSortOrder(
  store: RecordStore,
  type: RecordType<Ordered, Ordered>,
  orderedIds: readonly string[],
  currentTimeMs: number,
): Promise<void> {
  return store.transact(async (transaction) => {
    for (const [sortOrder, id] of orderedIds.entries()) {
      if (store.getSummary(type, id)?.sortOrder === sortOrder) continue;
      await transaction.updateRecord(type, id, (record) => ({
        ...record,
        sortOrder,
        updatedAt: getNextUpdatedAt(record, currentTimeMs),
      }));
    }
  });
}
