import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { getNextUpdatedAt } from '../storage/recordType';
import { type Entry, entrySchema, entryType } from './entry';
import { applyChanges, createBlankFormValues, type EntryChanges, type EntryFormValues } from './entryForm';

function createBlankEntry(type: Entry['type'], id: string, currentTimeMs: number): Entry {
  // Parsing keeps only the fields of `type`.
  return entrySchema.parse({
    ...createBlankFormValues(type),
    id,
    createdAt: currentTimeMs,
    updatedAt: currentTimeMs,
    deletedAt: null,
    isFavorite: false,
    passwordHistory: [],
    expiryMonth: null,
    expiryYear: null,
    brand: '',
  });
}

export class EntryService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {}

  /** Resolves to the id of the new entry. */
  async createEntry(values: EntryFormValues): Promise<string> {
    const currentTimeMs = this.ports.clock.getCurrentTimeMs();
    const blankEntry = createBlankEntry(values.type, createId(this.ports.crypto), currentTimeMs);
    const entry = applyChanges(blankEntry, values, currentTimeMs);
    await this.vault.store.transact((transaction) => transaction.putRecord(entryType, entry));
    return entry.id;
  }

  /** Writes nothing when `changes` is empty. */
  async updateEntry(id: string, changes: EntryChanges): Promise<void> {
    if (Object.keys(changes).length === 0) return;
    await this.editEntry(id, (entry, currentTimeMs) => applyChanges(entry, changes, currentTimeMs));
  }

  setFavorite(id: string, isFavorite: boolean): Promise<void> {
    return this.editEntry(id, (entry) => ({ ...entry, isFavorite }));
  }

  clearPasswordHistory(id: string): Promise<void> {
    return this.editEntry(id, (entry) =>
      entry.type === 'login' ? { ...entry, passwordHistory: [] } : entry,
    );
  }

  private editEntry(id: string, edit: (entry: Entry, currentTimeMs: number) => Entry): Promise<void> {
    const currentTimeMs = this.ports.clock.getCurrentTimeMs();
    return this.vault.store.transact((transaction) =>
      transaction.updateRecord(entryType, id, (entry) => ({
        ...edit(entry, currentTimeMs),
        updatedAt: getNextUpdatedAt(entry, currentTimeMs),
      })),
    );
  }
}
