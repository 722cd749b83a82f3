import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type NoteSummary, noteType } from '../../core/notes/note';
import { NoteSearch } from '../../core/notes/noteSearch';
import { useErrorReporter } from '../shell/useAction';
import { useActiveSummaries, useService } from '../shell/vaultHooks';

export interface NoteSearchResult {
  /** Pinned first, then newest. Excludes the trash. Without terms, every note. */
  notes: readonly NoteSummary[];
  /** True while bodies are still being decrypted, so more matches may follow. */
  isLoading: boolean;
  /** The text around the match, otherwise the snippet. Empty for a locked note. */
  getExcerpt: (note: NoteSummary) => string;
}

/** `terms` is a memoized result of `parseSearchTerms`. */
export function useNoteSearch(terms: readonly string[]): NoteSearchResult {
  const search = useService(NoteSearch);
  const reportError = useErrorReporter();
  const activeNotes = useActiveSummaries(noteType);
  const searchState = useStore(search.state);
  const hasTerms = terms.length > 0;

  useEffect(() => {
    if (hasTerms) search.loadBodies().catch(reportError);
  }, [hasTerms, search, reportError]);

  return useMemo(
    () => ({
      notes: search.filterNotes(activeNotes, terms),
      isLoading: terms.length > 0 && !searchState.isLoaded,
      getExcerpt: (note) => search.getExcerpt(note, terms),
    }),
    [search, searchState, activeNotes, terms],
  );
}
