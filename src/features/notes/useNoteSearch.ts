import { startTransition, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { type NoteSummary, noteType } from '../../core/notes/note';
import { NoteSearch } from '../../core/notes/noteSearch';
import { parseSearchTerms } from '../../core/search/searchText';
import { useErrorReporter } from '../shell/useAction';
import { useActiveSummaries, useService } from '../shell/vaultHooks';

interface NoteMatches {
  /** The query that `notes` answers. It trails the typed one while a search runs. */
  query: string;
  /** Pinned first, then newest. Excludes the trash. For an empty query, every note. */
  notes: readonly NoteSummary[];
  /** True while bodies are still being decrypted, so more matches may follow. */
  isLoading: boolean;
}

export function useNoteSearch(typedQuery: string) {
  const search = useService(NoteSearch);
  const reportError = useErrorReporter();
  const activeNotes = useActiveSummaries(noteType);
  const searchState = useStore(search.state);
  const [matches, setMatches] = useState<NoteMatches | null>(null);
  const trimmedQuery = typedQuery.trim();
  const hasQuery = trimmedQuery !== '';
  if (!hasQuery && matches) setMatches(null);

  // The title matches render first, because decrypting the bodies would compete with that render.
  const hasResult = matches !== null;
  useEffect(() => {
    if (hasResult) search.loadBodies().catch(reportError);
  }, [hasResult, search, reportError]);

  useEffect(() => {
    if (trimmedQuery === '') return;
    const controller = new AbortController();
    search.filterNotes(activeNotes, parseSearchTerms(trimmedQuery), controller.signal).then((notes) => {
      startTransition(() => setMatches({ query: trimmedQuery, notes, isLoading: !searchState.isLoaded }));
    }, reportError);
    return () => controller.abort();
  }, [search, searchState, activeNotes, trimmedQuery, reportError]);

  const { query, notes, isLoading } = matches ?? { query: '', notes: activeNotes, isLoading: hasQuery };
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  /** The text around the match, otherwise the snippet. Empty for a locked note. */
  const getExcerpt = (note: NoteSummary) => search.getExcerpt(note, terms);
  return { query, terms, notes, isLoading, getExcerpt };
}
