import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { compareNotes, type NoteSummary, noteType } from '../../core/notes/note';
import { NoteSearch } from '../../core/notes/noteSearch';
import { useErrorReporter } from '../shell/useAction';
import { useService, useSummaries } from '../shell/vaultHooks';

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
  const summaries = useSummaries(noteType);
  const searchState = useStore(search.state);
  const hasTerms = terms.length > 0;

  useEffect(() => {
    if (hasTerms) search.loadBodies().catch(reportError);
  }, [hasTerms, search, reportError]);

  const sortedNotes = useMemo(
    () => summaries.filter((note) => note.deletedAt === null).sort(compareNotes),
    [summaries],
  );
  return useMemo(
    () => ({
      notes: search.filterNotes(sortedNotes, terms),
      isLoading: terms.length > 0 && !searchState.isLoaded,
      getExcerpt: (note) => search.getExcerpt(note, terms),
    }),
    [search, searchState, sortedNotes, terms],
  );
}
