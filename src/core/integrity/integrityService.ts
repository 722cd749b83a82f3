import { createYielder } from '../async/timeSlicing';
import { categoryType } from '../entries/category';
import { CategoryService } from '../entries/categoryService';
import { folderType } from '../notes/folder';
import { FolderService } from '../notes/folderService';
import type { UnlockedVault } from '../session/unlockedVault';
import { ENTITY_TYPES } from '../storage/entityTypes';
import type { DamagedRecord } from '../storage/recordStore';
import { TRASH_KINDS, TrashService } from '../trash/trashService';

interface ScanOptions {
  signal?: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class IntegrityService {
  constructor(private readonly vault: UnlockedVault) {}

  /** Decrypts and validates every entity record. `RecordStore.getDamagedRecords` then lists the failures. */
  async scanVault({ signal, onProgress }: ScanOptions = {}): Promise<void> {
    const { store, lockSignal } = this.vault;
    const yieldIfDue = createYielder(signal, lockSignal);
    const expectedCount = ENTITY_TYPES.reduce((count, type) => count + store.getSummaries(type).length, 0);
    let scannedCount = 0;
    for (const type of ENTITY_TYPES) {
      for await (const batch of store.scanRecords(type)) {
        scannedCount += batch.length;
        onProgress?.(Math.min(scannedCount / expectedCount, 1));
        await yieldIfDue();
      }
    }
  }

  /** Deletes the record permanently and clears the links to it. Does nothing if it is no longer damaged. */
  async deleteDamagedRecord({ type, id }: DamagedRecord): Promise<void> {
    const { vault } = this;
    if (!vault.store.getDamagedRecords().some((record) => record.type === type && record.id === id)) return;
    const trashKind = TRASH_KINDS.find((kind) => kind === type.name);
    if (trashKind) return vault.getService(TrashService).purgeItems({ [trashKind]: [id] });
    if (type === categoryType) return vault.getService(CategoryService).deleteCategory(id);
    if (type === folderType) return vault.getService(FolderService).deleteFolder(id);
    return vault.store.transact((transaction) => transaction.deleteRecord(type, id));
  }
}
