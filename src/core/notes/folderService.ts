import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { DamagedRecordError } from '../storage/errors';
import { getNextUpdatedAt } from '../storage/recordType';
import { type Folder, folderType } from './folder';
import { noteType } from './note';

export function sortFolders(folders: readonly Folder[]): Folder[] {
  return [...folders].sort(
    (first, second) => first.sortOrder - second.sortOrder || first.createdAt - second.createdAt,
  );
}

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
      const sortOrder = (sortFolders(store.getSummaries(folderType)).at(-1)?.sortOrder ?? -1) + 1;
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
      transaction.updateRecord(folderType, id, (folder) => this.markEdited({ ...folder, name: name.trim() })),
    );
  }

  reorderFolders(orderedIds: readonly string[]): Promise<void> {
    const { store } = this.vault;
    return store.transact(async (transaction) => {
      for (const [sortOrder, id] of orderedIds.entries()) {
        if (store.getSummary(folderType, id)?.sortOrder === sortOrder) continue;
        await transaction.updateRecord(folderType, id, (folder) => this.markEdited({ ...folder, sortOrder }));
      }
    });
  }

  /** Moves the folder's notes, trashed ones included, to "No folder". Their `updatedAt` does not change. */
  deleteFolder(id: string): Promise<void> {
    const { store } = this.vault;
    return store.transact(async (transaction) => {
      transaction.deleteRecord(folderType, id);
      for (const summary of store.getSummaries(noteType)) {
        if (summary.folderId !== id) continue;
        try {
          await transaction.updateRecord(noteType, summary.id, (note) => ({ ...note, folderId: null }));
        } catch (error) {
          if (!(error instanceof DamagedRecordError)) throw error;
        }
      }
    });
  }

  private markEdited(folder: Folder): Folder {
    return { ...folder, updatedAt: getNextUpdatedAt(folder, this.ports.clock.getCurrentTimeMs()) };
  }
}
