import { createYielder, splitIntoChunks } from '../async/timeSlicing';
import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { ignoreDamage } from '../storage/errors';
import { RECORD_BATCH_SIZE } from '../storage/recordTable';
import { getNextUpdatedAt } from '../storage/recordType';
import { getNextSortOrder, moveRecord } from '../storage/sortOrder';
import { type Category, categoryType } from './category';
import { entryType } from './entry';

const DEFAULT_ICON = 'tag';

/** Names are trimmed. An empty or overlong name throws `InvalidRecordError`. */
export class CategoryService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {}

  /** Appends the category and resolves to its id. */
  createCategory(name: string): Promise<string> {
    const { store } = this.vault;
    return store.transact((transaction) => {
      const id = createId(this.ports.crypto);
      const createdAt = this.ports.clock.getCurrentTimeMs();
      transaction.putRecord(categoryType, {
        id,
        name: name.trim(),
        icon: DEFAULT_ICON,
        sortOrder: getNextSortOrder(store.getSummaries(categoryType)),
        createdAt,
        updatedAt: createdAt,
      });
      return id;
    });
  }

  renameCategory(id: string, name: string): Promise<void> {
    return this.editCategory(id, { name: name.trim() });
  }

  setCategoryIcon(id: string, icon: string): Promise<void> {
    return this.editCategory(id, { icon });
  }

  moveCategory(id: string, targetIndex: number): Promise<void> {
    return moveRecord(this.vault.store, categoryType, id, targetIndex);
  }

  /** The category's entries, trashed ones included, stay without a category. Their `updatedAt` does not change. */
  deleteCategory(id: string): Promise<void> {
    const { store, lockSignal } = this.vault;
    return store.transact(async (transaction) => {
      const yieldIfDue = createYielder(lockSignal);
      transaction.deleteRecord(categoryType, id);
      const summaries = store.getSummaries(entryType).filter(({ categoryId }) => categoryId === id);
      for (const chunk of splitIntoChunks(summaries, RECORD_BATCH_SIZE)) {
        await Promise.all(
          chunk.map((summary) =>
            transaction
              .updateRecord(entryType, summary.id, (entry) => ({ ...entry, categoryId: null }))
              .catch(ignoreDamage),
          ),
        );
        await yieldIfDue();
      }
    });
  }

  private editCategory(id: string, changes: Partial<Category>): Promise<void> {
    return this.vault.store.transact((transaction) =>
      transaction.updateRecord(categoryType, id, (category) => ({
        ...category,
        ...changes,
        updatedAt: getNextUpdatedAt(category, this.ports.clock.getCurrentTimeMs()),
      })),
    );
  }
}
