import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../async/serialQueue';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import type { Ports } from '../ports';
import type { MediaFile } from '../ports/media';
import type { UnlockedVault } from '../session/unlockedVault';
import { taskType } from '../tasks/task';
import { TrashService } from '../trash/trashService';
import { AutosaveTimer } from './autosaveTimer';
import { noteType } from './note';
import type { NoteAccess } from './noteBody';
import { isEmptyRevision, NoteDraft } from './noteDraft';
import { type KeyedLock, NoteLockService } from './noteLockService';
import { type MediaTransferOptions, NoteMediaService } from './noteMediaService';
import {
  DEFAULT_NOTE_PROPERTIES,
  type NoteProperties,
  type NoteRevision,
  NoteService,
  type SaveOptions,
} from './noteService';
import type { RichTextNode } from './richText';
import { UnsavedRevisions } from './unsavedRevisions';

export const VERSION_INTERVAL_MS = 5 * 60_000;

/** `empty`: a new note that has no record yet. */
export type SaveStatus = 'empty' | 'saved' | 'pending' | 'failed';

export interface NoteSessionState {
  saveStatus: SaveStatus;
  /** The properties with which the first save creates the record. */
  initialProperties: NoteProperties;
  /** Counts the replacements of the document that did not come from the editor. */
  restoreCount: number;
  isClosed: boolean;
}

export interface NoteSessionOptions {
  /** The session takes ownership of the key. */
  access: NoteAccess;
  /** Null when the note has no record yet. */
  revision: NoteRevision | null;
  /** Non-null for a new note, which is discarded if it is left empty. */
  newNoteProperties: NoteProperties | null;
}

/** One open note: its latest text, its key and its autosave. */
export class NoteSession {
  readonly noteId: string;
  readonly draft: NoteDraft;
  readonly state;
  private access: NoteAccess;
  private readonly isNew: boolean;
  private readonly notes: NoteService;
  /** Keeps a save from using the key that a concurrent lock change replaces. */
  private readonly writeQueue = new SerialQueue();
  private readonly removeHandlers: (() => void)[];
  private editCount = 0;
  private savedEditCount = 0;
  private nextVersionTimeMs: number;
  // `writeDraft` reports a failure through `saveStatus`.
  private readonly autosaveTimer = new AutosaveTimer(() => void this.saveEdits().catch(() => undefined));
  private pendingClose: Promise<void> | undefined;

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock'>,
    { access, revision, newNoteProperties }: NoteSessionOptions,
  ) {
    this.noteId = access.noteId;
    this.access = access;
    this.isNew = newNoteProperties !== null;
    this.notes = vault.getService(NoteService);
    this.draft = new NoteDraft(revision);
    // The first edit of a stored note keeps the state in which it was opened.
    this.nextVersionTimeMs = ports.clock.getMonotonicTimeMs() + (revision ? 0 : VERSION_INTERVAL_MS);
    this.state = createStore<NoteSessionState>(() => ({
      saveStatus: revision ? 'saved' : 'empty',
      initialProperties: newNoteProperties ?? DEFAULT_NOTE_PROPERTIES,
      restoreCount: 0,
      isClosed: false,
    }));
    this.removeHandlers = [
      vault.addFlushHandler(() => this.flushEdits()),
      vault.addCloseHandler(() => this.releaseResources()),
    ];
  }

  setTitle(title: string): void {
    this.draft.title = title;
    this.scheduleSave();
  }

  setDocument(document: RichTextNode): void {
    this.draft.setDocument(document);
    this.scheduleSave();
  }

  /** Call before the editor loads the document. */
  resumeEdits(revision: NoteRevision): void {
    this.draft.loadRevision(revision);
    this.scheduleSave();
  }

  /** Saves now. After a rejection the edits stay pending and are retried. */
  saveEdits(): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      if (this.editCount === this.savedEditCount) return;
      if (this.hasRecord() || !isEmptyRevision(this.draft.getRevision())) await this.writeDraft();
      else this.markSaved(this.editCount, 'empty');
    });
  }

  /** Like `saveEdits`, but also creates the record of an empty note, so that others can reference it. */
  ensureRecord(): Promise<void> {
    return this.hasRecord() ? this.saveEdits() : this.writeQueue.enqueue(() => this.writeDraft());
  }

  /** Gives up the edits that could not be saved. */
  discardEdits(): void {
    this.markSaved(this.editCount, 'saved');
  }

  updateProperties(properties: Partial<NoteProperties>): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      if (this.hasRecord()) return this.notes.updateProperties([this.noteId], properties);
      this.state.setState((state) => ({ initialProperties: { ...state.initialProperties, ...properties } }));
    });
  }

  /** Stores `file` in the note and resolves to the attachment id for its `media` node. */
  attachMedia(file: MediaFile, options?: MediaTransferOptions): Promise<string> {
    return this.vault.getService(AttachmentFiles).withLease(async () => {
      const mediaService = this.vault.getService(NoteMediaService);
      const { media, attachments } = await mediaService.encryptMedia(this.noteId, file, options);
      await this.writeQueue.enqueue(async () => {
        this.draft.addMedia(media);
        try {
          await this.writeDraft({ attachments });
        } catch (error) {
          this.draft.removeMedia(media);
          throw error;
        }
      });
      return media.attachmentId;
    });
  }

  readVersion(versionId: string): Promise<NoteRevision | null> {
    return this.notes.readVersion(this.access, versionId);
  }

  /** Keeps the current state as a version, so that a restore can be reversed. */
  async restoreRevision(revision: NoteRevision): Promise<void> {
    await this.saveEdits();
    await this.writeQueue.enqueue(async () => {
      await this.notes.saveNote(this.access, revision, { keepsVersion: true });
      this.draft.loadRevision(revision);
      this.nextVersionTimeMs = this.ports.clock.getMonotonicTimeMs();
      this.state.setState(({ restoreCount }) => ({ restoreCount: restoreCount + 1 }));
    });
  }

  /** Takes ownership of the key of `keyedLock`. */
  async changeLock(keyedLock: KeyedLock): Promise<void> {
    try {
      await this.ensureRecord();
      await this.writeQueue.enqueue(async () => {
        await this.vault.getService(NoteLockService).changeLock(this.access, keyedLock);
        this.access.key?.destroy();
        this.access = { noteId: this.noteId, key: keyedLock.key };
      });
    } catch (error) {
      keyedLock.key?.destroy();
      throw error;
    }
  }

  /** Saves, removes what is no longer needed and destroys the key. A failed save leaves the session open. */
  closeSession(): Promise<void> {
    this.pendingClose ??= this.saveEdits().then(
      async () => {
        // The next close repeats a failed cleanup.
        await this.writeQueue.enqueue(() => this.deleteUnusedData()).catch(() => undefined);
        this.releaseResources();
      },
      (error: unknown) => {
        this.pendingClose = undefined;
        throw error;
      },
    );
    return this.pendingClose;
  }

  private async flushEdits(): Promise<void> {
    try {
      await this.saveEdits();
    } catch (error) {
      if (!this.vault.lockSignal.aborted) throw error;
      await this.vault.getService(UnsavedRevisions).keepRevision(this.access, this.draft.getRevision());
    }
  }

  private hasRecord(): boolean {
    return this.vault.store.getSummary(noteType, this.noteId) !== undefined;
  }

  private scheduleSave(): void {
    if (this.state.getState().isClosed) return;
    this.editCount += 1;
    if (this.state.getState().saveStatus !== 'failed') this.setSaveStatus('pending');
    this.autosaveTimer.scheduleAfterEdit();
  }

  private async writeDraft(options?: Pick<SaveOptions, 'attachments'>): Promise<void> {
    const { editCount } = this;
    const monotonicTimeMs = this.ports.clock.getMonotonicTimeMs();
    const keepsVersion = monotonicTimeMs >= this.nextVersionTimeMs;
    const { initialProperties } = this.state.getState();
    this.autosaveTimer.cancelTimers();
    try {
      await this.notes.saveNote(this.access, this.draft.getRevision(), {
        ...options,
        keepsVersion,
        initialProperties,
      });
    } catch (error) {
      if (this.editCount > this.savedEditCount && !this.state.getState().isClosed) {
        this.setSaveStatus('failed');
        this.autosaveTimer.scheduleDeadline();
      }
      throw error;
    }
    if (keepsVersion) this.nextVersionTimeMs = monotonicTimeMs + VERSION_INTERVAL_MS;
    this.markSaved(editCount, 'saved');
  }

  private markSaved(editCount: number, saveStatus: SaveStatus): void {
    this.savedEditCount = editCount;
    if (editCount === this.editCount) this.autosaveTimer.cancelTimers();
    this.setSaveStatus(editCount === this.editCount ? saveStatus : 'pending');
  }

  private setSaveStatus(saveStatus: SaveStatus): void {
    this.state.setState({ saveStatus });
  }

  private async deleteUnusedData(): Promise<void> {
    const { noteId, vault } = this;
    if (!this.hasRecord()) return;
    const isAbandoned =
      this.isNew &&
      isEmptyRevision(await this.notes.readNote(this.access)) &&
      this.notes.getVersions(noteId).length === 0 &&
      !vault.store.getSummaries(taskType).some((task) => task.noteId === noteId);
    if (isAbandoned) return vault.getService(TrashService).purgeItems({ note: [noteId] });
    await this.notes.deleteUnusedAttachments(this.access);
    await vault.getService(AttachmentFiles).deleteUnreferencedFiles();
  }

  private releaseResources(): void {
    this.autosaveTimer.cancelTimers();
    for (const removeHandler of this.removeHandlers) removeHandler();
    this.access.key?.destroy();
    this.state.setState({ isClosed: true });
  }
}
