import { DecryptionError } from '../crypto/secretKey';
import type { Ports } from '../ports';
import type { Bytes } from '../ports/crypto';
import type { SessionGuards, UnlockedVault } from '../session/unlockedVault';
import type { Note } from './note';
import { decodeBody, encodeBody, type NoteAccess, NoteLockedError } from './noteBody';
import type { NoteRevision } from './noteService';

/** `SessionGuards` outlives a lock, so these values last until the process ends. */
const ciphertextsByGuards = new WeakMap<SessionGuards, Map<string, Bytes>>();

function getAssociatedData(noteId: string): string {
  return `note/${noteId}/unsaved`;
}

/** Carries edits that storage refused across a lock, in memory and encrypted as their record would be. */
export class UnsavedRevisions {
  private readonly ciphertextsByNoteId: Map<string, Bytes>;

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'crypto'>,
  ) {
    this.ciphertextsByNoteId = ciphertextsByGuards.get(vault.guards) ?? new Map<string, Bytes>();
    ciphertextsByGuards.set(vault.guards, this.ciphertextsByNoteId);
  }

  async keepRevision(access: NoteAccess, { title, content }: NoteRevision): Promise<void> {
    const body = await encodeBody(this.ports.crypto, access, content);
    const ciphertext = await this.vault.key.encryptJson({ title, body }, getAssociatedData(access.noteId));
    this.ciphertextsByNoteId.set(access.noteId, ciphertext);
  }

  /** Removes and returns the kept revision. Resolves to null when a wipe or an import has replaced its key. */
  async takeRevision(access: NoteAccess): Promise<NoteRevision | null> {
    const ciphertext = this.ciphertextsByNoteId.get(access.noteId);
    if (!ciphertext) return null;
    let revision: NoteRevision | null = null;
    try {
      const stored = await this.vault.key.decryptJson(ciphertext, getAssociatedData(access.noteId));
      const { title, body } = stored as Pick<Note, 'title' | 'body'>;
      revision = { title, content: await decodeBody(this.ports.crypto, access, body) };
    } catch (error) {
      if (!(error instanceof DecryptionError || error instanceof NoteLockedError)) throw error;
    }
    this.ciphertextsByNoteId.delete(access.noteId);
    return revision;
  }
}
