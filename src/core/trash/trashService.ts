import { z } from 'zod';

import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { entryType } from '../entries/entry';
import { noteType, noteVersionType } from '../notes/note';
import { otpAccountType } from '../otp/otpAccount';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { DamagedRecordError, ignoreDamage } from '../storage/errors';
import { getNextUpdatedAt, type RecordType } from '../storage/recordType';
import { defineSetting, getSetting, putSetting } from '../storage/settings';
import type { Transaction } from '../storage/transaction';
import { taskType } from '../tasks/task';

export const TRASH_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

interface Trashable {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
}

export const TRASH_KINDS = ['note', 'entry', 'otpAccount', 'task'] as const;
export type TrashKind = (typeof TRASH_KINDS)[number];

const TYPE_BY_KIND: Record<TrashKind, RecordType<Trashable, Trashable>> = {
  note: noteType,
  entry: entryType,
  otpAccount: otpAccountType,
  task: taskType,
};

/** The items that the previous unlock found expired, as `kind/id/deletedAt`. */
const expiredItemsSetting = defineSetting('expiredTrashItems', z.array(z.string()), []);

export class TrashService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
  ) {}

  moveToTrash(kind: TrashKind, ids: readonly string[]): Promise<void> {
    return this.setDeletedAt(kind, ids, this.ports.clock.getCurrentTimeMs());
  }

  restoreItems(kind: TrashKind, ids: readonly string[]): Promise<void> {
    return this.setDeletedAt(kind, ids, null);
  }

  /** Deletes the items permanently, with their versions and files, and clears the links to them. */
  async purgeItems(idsByKind: Partial<Record<TrashKind, readonly string[]>>): Promise<void> {
    await this.vault.store.transact(async (transaction) => {
      for (const kind of TRASH_KINDS) await this.stagePurge(transaction, kind, idsByKind[kind] ?? []);
    });
    // The purge is committed; the next unlock repeats a failed cleanup.
    await this.vault
      .getService(AttachmentFiles)
      .deleteUnreferencedFiles()
      .catch(() => undefined);
  }

  /** Call once per unlock. Two consecutive unlocks must find an item expired, so one wrong clock reading is harmless. */
  purgeExpiredItems(): Promise<void> {
    const { store } = this.vault;
    const expiryThresholdMs = this.ports.clock.getCurrentTimeMs() - TRASH_RETENTION_MS;
    return store.transact(async (transaction) => {
      const previousKeys = new Set(getSetting(store, expiredItemsSetting));
      const newKeys: string[] = [];
      for (const kind of TRASH_KINDS) {
        const purgedIds: string[] = [];
        for (const { id, deletedAt } of store.getSummaries(TYPE_BY_KIND[kind])) {
          if (deletedAt === null || deletedAt > expiryThresholdMs) continue;
          const key = `${kind}/${id}/${deletedAt}`;
          if (previousKeys.has(key)) purgedIds.push(id);
          else newKeys.push(key);
        }
        await this.stagePurge(transaction, kind, purgedIds);
      }
      if (previousKeys.size > 0 || newKeys.length > 0) putSetting(transaction, expiredItemsSetting, newKeys);
    });
  }

  /** Changes every intact item, then throws `DamagedRecordError` if one was damaged. */
  private async setDeletedAt(
    kind: TrashKind,
    ids: readonly string[],
    deletedAt: number | null,
  ): Promise<void> {
    const currentTimeMs = this.ports.clock.getCurrentTimeMs();
    let damagedId: string | undefined;
    await this.vault.store.transact(async (transaction) => {
      for (const id of ids) {
        const record = await transaction.getRecord(TYPE_BY_KIND[kind], id).catch(ignoreDamage);
        if (record) {
          const updatedAt = getNextUpdatedAt(record, currentTimeMs);
          transaction.putRecord(TYPE_BY_KIND[kind], { ...record, deletedAt, updatedAt });
        } else {
          damagedId = id;
        }
      }
    });
    if (damagedId) throw new DamagedRecordError(kind, damagedId);
  }

  private async stagePurge(transaction: Transaction, kind: TrashKind, ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) transaction.deleteRecord(TYPE_BY_KIND[kind], id);
    if (kind === 'note') await this.stageNoteDependents(transaction, new Set(ids));
    if (kind === 'otpAccount') await this.stageAccountLinks(transaction, new Set(ids));
  }

  private async stageNoteDependents(transaction: Transaction, noteIds: ReadonlySet<string>): Promise<void> {
    const { store } = this.vault;
    for (const { id, noteId } of store.getSummaries(noteVersionType)) {
      if (noteIds.has(noteId)) transaction.deleteRecord(noteVersionType, id);
    }
    for (const { id, noteId } of store.getSummaries(attachmentType)) {
      if (noteIds.has(noteId)) transaction.deleteRecord(attachmentType, id);
    }
    for (const { id, noteId } of store.getSummaries(taskType)) {
      if (noteId === null || !noteIds.has(noteId)) continue;
      const task = await transaction.findRecord(taskType, id).catch(ignoreDamage);
      if (task) transaction.putRecord(taskType, { ...task, noteId: null });
    }
  }

  private async stageAccountLinks(transaction: Transaction, accountIds: ReadonlySet<string>): Promise<void> {
    for (const { id, otpAccountId } of this.vault.store.getSummaries(entryType)) {
      if (!otpAccountId || !accountIds.has(otpAccountId)) continue;
      const entry = await transaction.findRecord(entryType, id).catch(ignoreDamage);
      if (entry?.type === 'login') transaction.putRecord(entryType, { ...entry, otpAccountId: null });
    }
  }
}
