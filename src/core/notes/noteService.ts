import { createYielder } from '../async/timeSlicing';
import { type Attachment, attachmentType } from '../attachments/attachment';
import { createId } from '../crypto/ids';
import { DecryptionError } from '../crypto/secretKey';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { DamagedRecordError, ignoreDamage } from '../storage/errors';
import { getNextUpdatedAt } from '../storage/recordType';
import type { Transaction } from '../storage/transaction';
import { type Note, type NoteContent, noteType, type NoteVersion, noteVersionType } from './note';
import { decodeBody, encodeBody, type NoteAccess, NoteLockedError } from './noteBody';

export const MAX_VERSION_COUNT = 30;

export type NoteProperties = Pick<Note, 'folderId' | 'color' | 'isPinned'>;

export const DEFAULT_NOTE_PROPERTIES: NoteProperties = { folderId: null, color: 'none', isPinned: false };

/** What a version keeps of a note. */
export interface NoteRevision {
  title: string;
  content: NoteContent;
}

export interface SaveOptions {
  /** Keeps the state that this save replaces as a version. */
  keepsVersion?: boolean;
  /** The records of new files, which are committed together with the content that holds their keys. */
  attachments?: readonly Attachment[];
  /** Applies when this save creates the note. */
  initialProperties?: NoteProperties;
}

export class NoteService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {}

  async readNote(access: NoteAccess): Promise<NoteRevision> {
    const { title, body } = await this.vault.store.getRecord(noteType, access.noteId);
    return { title, content: await decodeBody(this.ports.crypto, access, body) };
  }

  /** Creates the note if no record has `access.noteId`. Throws `NoteLockedError` or `DecryptionError` for a wrong key. */
  saveNote(access: NoteAccess, { title, content }: NoteRevision, options: SaveOptions = {}): Promise<void> {
    const { keepsVersion, attachments = [], initialProperties = DEFAULT_NOTE_PROPERTIES } = options;
    return this.vault.store.transact(async (transaction) => {
      const currentTimeMs = this.ports.clock.getCurrentTimeMs();
      const note = await transaction.findRecord(noteType, access.noteId);
      // An import may have replaced the lock, and a body under the previous key could never be opened.
      if (note) await decodeBody(this.ports.crypto, access, note.body);
      if (note && keepsVersion) this.stageVersion(transaction, note);
      for (const attachment of attachments) transaction.putRecord(attachmentType, attachment);
      transaction.putRecord(noteType, {
        id: access.noteId,
        createdAt: currentTimeMs,
        deletedAt: null,
        lock: { mode: 'none' },
        ...initialProperties,
        ...note,
        updatedAt: note ? getNextUpdatedAt(note, currentTimeMs) : currentTimeMs,
        title,
        body: await encodeBody(this.ports.crypto, access, content),
      });
    });
  }

  /** Needs no note key. Updates the intact notes, then throws `DamagedRecordError` if one was damaged. */
  async updateProperties(noteIds: readonly string[], properties: Partial<NoteProperties>): Promise<void> {
    let damagedId: string | undefined;
    await this.vault.store.transact(async (transaction) => {
      const currentTimeMs = this.ports.clock.getCurrentTimeMs();
      const yieldIfDue = createYielder();
      for (const noteId of noteIds) {
        const note = await transaction.getRecord(noteType, noteId).catch(ignoreDamage);
        if (note) {
          const updatedAt = getNextUpdatedAt(note, currentTimeMs);
          transaction.putRecord(noteType, { ...note, ...properties, updatedAt });
        } else {
          damagedId = noteId;
        }
        await yieldIfDue();
      }
    });
    if (damagedId) throw new DamagedRecordError(noteType.name, damagedId);
  }

  /** Newest first. `createdAt` is when the note last changed before it was replaced. */
  getVersions(noteId: string): Pick<NoteVersion, 'id' | 'createdAt'>[] {
    return this.vault.store
      .getSummaries(noteVersionType)
      .filter((version) => version.noteId === noteId)
      .sort((first, second) => second.createdAt - first.createdAt);
  }

  /** Resolves to null when the version is damaged or encrypted under another key. */
  async readVersion(access: NoteAccess, versionId: string): Promise<NoteRevision | null> {
    try {
      const { title, body } = await this.vault.store.getRecord(noteVersionType, versionId);
      return { title, content: await decodeBody(this.ports.crypto, access, body) };
    } catch (error) {
      const isUnreadable = [DamagedRecordError, DecryptionError, NoteLockedError].some(
        (errorClass) => error instanceof errorClass,
      );
      if (isUnreadable) return null;
      throw error;
    }
  }

  /** Deletes the attachment records that neither the note nor a version uses. Call once Undo is gone. */
  deleteUnusedAttachments(access: NoteAccess): Promise<void> {
    const { store } = this.vault;
    return store.transact(async (transaction) => {
      const attachments = store.getSummaries(attachmentType).filter(({ noteId }) => noteId === access.noteId);
      const unusedIds = new Set(attachments.map(({ id }) => id));
      const markUsed = ({ content }: NoteRevision) => {
        for (const { attachmentId, thumbnail } of content.media) {
          unusedIds.delete(attachmentId);
          if (thumbnail) unusedIds.delete(thumbnail.attachmentId);
        }
      };

      if (unusedIds.size > 0) markUsed(await this.readNote(access));
      for (const { id } of this.getVersions(access.noteId)) {
        if (unusedIds.size === 0) return;
        const version = await this.readVersion(access, id);
        // An unreadable version may use any of the attachments.
        if (!version) return;
        markUsed(version);
      }
      for (const id of unusedIds) transaction.deleteRecord(attachmentType, id);
    });
  }

  private stageVersion(transaction: Transaction, { id: noteId, title, body, updatedAt }: Note): void {
    for (const { id } of this.getVersions(noteId).slice(MAX_VERSION_COUNT - 1)) {
      transaction.deleteRecord(noteVersionType, id);
    }
    const id = createId(this.ports.crypto);
    transaction.putRecord(noteVersionType, { id, noteId, title, body, createdAt: updatedAt, updatedAt });
  }
}
