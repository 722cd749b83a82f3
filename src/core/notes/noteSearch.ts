import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../async/serialQueue';
import { createYielder, splitIntoChunks } from '../async/timeSlicing';
import { findMatchRanges, normalizeText } from '../search/searchText';
import type { UnlockedVault } from '../session/unlockedVault';
import { type Note, type NoteSummary, noteType } from './note';
import { getMaskedText } from './richText';

const FIRST_PUBLISH_DELAY_MS = 150;
const NOTES_PER_YIELD_CHECK = 200;
const SCAN_CHUNK_LENGTH = 256;
const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_LENGTH = 140;

interface BodyText {
  text: string;
  searchText: string;
}

/** Maps an offset in `searchText` to `text`. Normalization changes lengths, so it is repeated in chunks. */
function findSourceOffset({ text, searchText }: BodyText, term: string): number {
  let remainingLength = searchText.indexOf(term);
  let chunkStart = 0;
  while (chunkStart + SCAN_CHUNK_LENGTH < text.length) {
    remainingLength -= normalizeText(text.slice(chunkStart, chunkStart + SCAN_CHUNK_LENGTH)).length;
    if (remainingLength < 0) break;
    chunkStart += SCAN_CHUNK_LENGTH;
  }
  const [range] = findMatchRanges(text.slice(chunkStart, chunkStart + 2 * SCAN_CHUNK_LENGTH), [term]);
  return chunkStart + (range?.start ?? 0);
}

function createExcerpt(text: string, matchOffset: number): string {
  const leadStart = Math.max(matchOffset - EXCERPT_LEAD_LENGTH, 0);
  const lead = text.slice(leadStart, matchOffset);
  const excerpt = text.slice(matchOffset, matchOffset + EXCERPT_LENGTH);
  return (leadStart === 0 ? lead + excerpt : `…${lead.replace(/^\S*\s+/, '')}${excerpt}`).replace(
    /\s+/g,
    ' ',
  );
}

/** Searches titles, and the bodies of notes without a lock. */
export class NoteSearch {
  /** Replaced whenever more or newer bodies are searchable. */
  readonly state = createStore(() => ({ isLoaded: false }));
  private readonly bodies = new Map<string, BodyText>();
  /** Orders each refresh after the first scan, which may have read an older record. */
  private readonly loadQueue = new SerialQueue();
  private pendingLoad: Promise<void> | undefined;

  constructor(private readonly vault: UnlockedVault) {
    vault.addCloseHandler(() => this.bodies.clear());
    vault.store.subscribe((changedIdsByType) => {
      const noteIds = changedIdsByType.get(noteType);
      // Only a lock rejects the refresh, and it also discards this service.
      if (noteIds && this.pendingLoad)
        this.loadQueue.enqueue(() => this.refreshBodies(noteIds)).catch(() => undefined);
    });
  }

  /** Decrypts the bodies in slices on the first call. Resolves when they reflect every commit so far. */
  async loadBodies(): Promise<void> {
    this.pendingLoad ??= this.loadQueue
      .enqueue(() => this.scanBodies())
      .catch((error: unknown) => {
        this.pendingLoad = undefined;
        throw error;
      });
    await this.pendingLoad;
    await this.loadQueue.enqueue(async () => undefined);
  }

  /** Keeps the notes in which every term occurs, in their original order. Throws `CancelledError`. */
  async filterNotes(notes: readonly NoteSummary[], terms: readonly string[], signal?: AbortSignal) {
    const yieldIfDue = createYielder(signal, this.vault.lockSignal);
    const matches: NoteSummary[] = [];
    for (const chunk of splitIntoChunks(notes, NOTES_PER_YIELD_CHECK)) {
      matches.push(...terms.reduce((candidates, term) => this.filterByTerm(candidates, term), chunk));
      await yieldIfDue();
    }
    return matches;
  }

  /** Returns the text around the first match in the body, otherwise the snippet. Empty for a locked note. */
  getExcerpt(note: NoteSummary, terms: readonly string[]): string {
    const body = this.getBody(note);
    const term = terms.find((candidate) => body?.searchText.includes(candidate));
    return body && term ? createExcerpt(body.text, findSourceOffset(body, term)) : note.snippet;
  }

  private filterByTerm(notes: readonly NoteSummary[], term: string): NoteSummary[] {
    return notes.filter(
      (note) => note.searchText.includes(term) || this.getBody(note)?.searchText.includes(term),
    );
  }

  private getBody(note: NoteSummary): BodyText | undefined {
    return note.lockMode === 'none' ? this.bodies.get(note.id) : undefined;
  }

  private async scanBodies(): Promise<void> {
    const yieldIfDue = createYielder(this.vault.lockSignal);
    const startTimeMs = performance.now();
    let publishDelayMs = FIRST_PUBLISH_DELAY_MS;
    for await (const batch of this.vault.store.scanRecords(noteType)) {
      for (const { id, record } of batch) {
        await yieldIfDue();
        this.setBody(id, record);
      }
      if (performance.now() - startTimeMs < publishDelayMs) continue;
      this.state.setState({ isLoaded: false });
      // Each publication repeats the search, so doubling the delay keeps their total cost linear.
      publishDelayMs *= 2;
    }
    this.state.setState({ isLoaded: true });
  }

  private async refreshBodies(noteIds: readonly string[]): Promise<void> {
    const yieldIfDue = createYielder(this.vault.lockSignal);
    for (const id of noteIds) {
      const note = await this.vault.store.findRecord(noteType, id).catch(() => null);
      await yieldIfDue();
      this.setBody(id, note);
    }
    this.state.setState((state) => ({ ...state }));
  }

  private setBody(id: string, note: Note | null): void {
    if (note && 'content' in note.body) {
      const text = getMaskedText(note.body.content.document).trim();
      this.bodies.set(id, { text, searchText: normalizeText(text) });
    } else {
      this.bodies.delete(id);
    }
  }
}
