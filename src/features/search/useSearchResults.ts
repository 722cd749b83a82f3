import { type EntrySummary, entryType } from '../../core/entries/entry';
import { EntryList } from '../../core/entries/entryList';
import type { NoteSummary } from '../../core/notes/note';
import type { OtpAccountSummary } from '../../core/otp/otpAccount';
import { filterByTerms } from '../../core/search/searchText';
import { type TaskSummary, taskType } from '../../core/tasks/task';
import { useActiveAccounts } from '../authenticator/useActiveAccounts';
import { useNoteSearch } from '../notes/useNoteSearch';
import { useActiveSummaries, useService, useSummaries } from '../shell/vaultHooks';

export type SearchResult = { id: string } & (
  | { kind: 'note'; summary: NoteSummary }
  | { kind: 'entry'; summary: EntrySummary }
  | { kind: 'otpAccount'; summary: OtpAccountSummary }
  | { kind: 'task'; summary: TaskSummary }
);

function createSection<TKind extends SearchResult['kind'], TSummary extends { id: string }>(
  kind: TKind,
  summaries: readonly TSummary[],
) {
  return { key: kind, items: summaries.map((summary) => ({ id: summary.id, kind, summary })) };
}

/** Searches all four kinds outside the trash. `sections` holds those with a match, and is empty without terms. */
export function useSearchResults(typedQuery: string, includesCodes: boolean) {
  // Every section follows the query that the notes answer, so the results change together.
  const { query, terms, notes, isLoading, getExcerpt } = useNoteSearch(typedQuery);
  const entryList = useService(EntryList);
  const entries = useSummaries(entryType);
  const accounts = useActiveAccounts();
  const tasks = useActiveSummaries(taskType);

  function createSections() {
    const matchingEntries = entryList.getSections({ entries, query }).flatMap(({ items }) => items);
    return [
      createSection('note', notes),
      createSection('entry', matchingEntries),
      createSection('otpAccount', includesCodes ? filterByTerms(accounts, terms) : []),
      createSection('task', filterByTerms(tasks, terms)),
    ].filter(({ items }) => items.length > 0);
  }

  return { terms, sections: terms.length > 0 ? createSections() : [], isLoading, getExcerpt };
}
