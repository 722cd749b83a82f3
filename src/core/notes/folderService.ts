import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { ignoreDamage } from '../storage/errors';
import { getNextUpdatedAt } from '../storage/recordType';
import { getNextSortOrder, moveRecord } from '../storage/sortOrder';
import { folderType } from './folder';
import { noteType } from './note';

/** Names are trimmed. An empty or overlong name throws `InvalidRecordError`. */
export class FolderService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {}

  /** Appends the folder and resolves to its id. */
  createFolder(name: string): Promise<string> {
    const { store } = this.vault;
    return store.transact((transaction) => {
      const id = createId(this.ports.crypto);
      const createdAt = this.ports.clock.getCurrentTimeMs();
      const sortOrder = getNextSortOrder(store.getSummaries(folderType));
      transaction.putRecord(folderType, {
        id,
        name: name.trim(),
        sortOrder,
        createdAt,
        updatedAt: createdAt,
      });
      return id;
    });
  }

  renameFolder(id: string, name: string): Promise<void> {
    return this.vault.store.transact((transaction) =>
      transaction.updateRecord(folderType, id, (folder) => ({
        ...folder,
        name: name.trim(),
        updatedAt: getNextUpdatedAt(folder, this.ports.clock.getCurrentTimeMs()),
      })),
    );
  }

  moveFolder(id: string, targetIndex: number): Promise<void> {
    return moveRecord(this.vault.store, folderType, id, targetIndex);
  }

  /** Moves the folder's notes, trashed ones included, to "No folder". Their `updatedAt` does not change. */
  deleteFolder(id: string): Promise<void> {
    const { store } = this.vault;
    return store.transact(async (transaction) => {
      transaction.deleteRecord(folderType, id);
      for (const summary of store.getSummaries(noteType)) {
        if (summary.folderId !== id) continue;
        await transaction
          .updateRecord(noteType, summary.id, (note) => ({ ...note, folderId: null }))
          .catch(ignoreDamage);
      }
    });
  }
}
