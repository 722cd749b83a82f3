import { SerialQueue } from '../async/serialQueue';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { noteType } from './note';
import type { NoteAccess } from './noteBody';
import { type NoteProperties, NoteService } from './noteService';
import { NoteSession } from './noteSession';
import { UnsavedRevisions } from './unsavedRevisions';

/** Allows one session per note, so that a screen lower in the stack cannot save over a newer edit. */
export class NoteSessionRegistry {
  private readonly sessionsByNoteId = new Map<string, NoteSession>();
  private readonly openQueue = new SerialQueue();

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
  ) {
    vault.addCloseHandler(() => this.sessionsByNoteId.clear());
  }

  /** Takes ownership of the key. With `newNoteProperties`, the note need not exist yet. */
  openSession(access: NoteAccess, newNoteProperties: NoteProperties | null = null): Promise<NoteSession> {
    const { noteId } = access;
    return this.openQueue.enqueue(async () => {
      try {
        await this.sessionsByNoteId.get(noteId)?.closeSession();
        const isBlank = newNoteProperties !== null && !this.vault.store.getSummary(noteType, noteId);
        const revision = isBlank ? null : await this.vault.getService(NoteService).readNote(access);
        const unsavedRevision = await this.vault.getService(UnsavedRevisions).takeRevision(access);
        const session = new NoteSession(this.vault, this.ports, { access, revision, newNoteProperties });
        if (unsavedRevision) session.resumeEdits(unsavedRevision);
        this.sessionsByNoteId.set(noteId, session);
        session.state.subscribe(({ isClosed }) => {
          if (isClosed && this.sessionsByNoteId.get(noteId) === session) this.sessionsByNoteId.delete(noteId);
        });
        return session;
      } catch (error) {
        access.key?.destroy();
        throw error;
      }
    });
  }
}
