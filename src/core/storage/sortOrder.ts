import type { RecordStore } from './recordStore';
import type { RecordType } from './recordType';
import type { Transaction } from './transaction';

// Reordering leaves `updatedAt` alone, so that a backup merge never prefers a move to a real edit.

/** A record whose position the user chooses. */
export interface Ordered {
  id: string;
  sortOrder: number;
  createdAt: number;
  deletedAt?: number | null;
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
export async function stageSortOrder(
  store: RecordStore,
  transaction: Transaction,
  type: RecordType<Ordered, Ordered>,
  orderedIds: readonly string[],
): Promise<void> {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  for await (const batch of store.scanRecords(type)) {
    for (const { id, record } of batch) {
      const sortOrder = indexById.get(id);
      if (record && sortOrder !== undefined && sortOrder !== record.sortOrder) {
        transaction.putRecord(type, { ...record, sortOrder });
      }
    }
  }
}

/**
 * Moves a record among those outside the trash. `targetIndex` is clamped to the list.
 * Writes one record unless its new neighbours leave no gap.
 */
export function moveRecord(
  store: RecordStore,
  type: RecordType<Ordered, Ordered>,
  id: string,
  targetIndex: number,
): Promise<void> {
  return store.transact(async (transaction) => {
    const otherItems = sortBySortOrder(
      store.getSummaries(type).filter((item) => item.id !== id && (item.deletedAt ?? null) === null),
    );
    const index = Math.max(0, Math.min(targetIndex, otherItems.length));
    const previousOrder = otherItems[index - 1]?.sortOrder;
    const nextOrder = otherItems[index]?.sortOrder;
    const lowerBound = previousOrder ?? (nextOrder ?? 0) - 2;
    const upperBound = nextOrder ?? lowerBound + 2;
    const sortOrder = (lowerBound + upperBound) / 2;

    if (lowerBound < sortOrder && sortOrder < upperBound) {
      await transaction.updateRecord(type, id, (record) => ({ ...record, sortOrder }));
    } else {
      const orderedIds = otherItems.map((item) => item.id);
      orderedIds.splice(index, 0, id);
      await stageSortOrder(store, transaction, type, orderedIds);
    }
  });
}
