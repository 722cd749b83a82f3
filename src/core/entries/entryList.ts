import { filterByTerms, parseSearchTerms } from '../search/searchText';
import type { UnlockedVault } from '../session/unlockedVault';
import { sortBySortOrder } from '../storage/sortOrder';
import { type Category, categoryType } from './category';
import { type EntrySummary, entryType } from './entry';

export const MAX_RECENT_ROW_COUNT = 3;

export type EntrySection = { items: readonly EntrySummary[] } & (
  { kind: 'favorites' | 'recent' | 'uncategorized' } | { kind: 'category'; category: Category }
);

interface EntryListInput {
  query?: string;
  recentIds?: readonly string[];
  /** Both default to the store's current summaries. A screen passes the snapshots that it renders. */
  entries?: readonly EntrySummary[];
  categories?: readonly Category[];
}

function groupEntries(sortedEntries: readonly EntrySummary[], categories: readonly Category[]) {
  const categorySections = sortBySortOrder(categories).map((category) => ({
    kind: 'category' as const,
    category,
    items: [] as EntrySummary[],
  }));
  const itemsByCategoryId = new Map<string | null, EntrySummary[]>(
    categorySections.map(({ category, items }) => [category.id, items]),
  );
  const uncategorized: EntrySummary[] = [];
  const favorites: EntrySummary[] = [];
  for (const entry of sortedEntries) {
    if (entry.deletedAt !== null) continue;
    // An entry whose category no longer exists must stay visible.
    (itemsByCategoryId.get(entry.categoryId) ?? uncategorized).push(entry);
    if (entry.isFavorite) favorites.push(entry);
  }
  const sections: EntrySection[] = [...categorySections, { kind: 'uncategorized', items: uncategorized }];
  return { favorites, sections };
}

interface EntryGroups extends ReturnType<typeof groupEntries> {
  entries: readonly EntrySummary[];
  categories: readonly Category[];
}

/** The Passwords list. It reads summaries only, and groups once for each change to the entries or categories. */
export class EntryList {
  private groups: EntryGroups | null = null;
  private lastSearch: { terms: readonly string[]; sections: EntrySection[] } | null = null;

  constructor(private readonly vault: UnlockedVault) {
    vault.addCloseHandler(() => {
      this.groups = null;
      this.lastSearch = null;
    });
  }

  /**
   * Returns the non-empty sections. Without a query, favourites and the entries of `recentIds` lead, and
   * also stay in their categories. With one, each match appears once, in its category.
   */
  getSections({
    query = '',
    recentIds = [],
    entries = this.vault.store.getSummaries(entryType),
    categories = this.vault.store.getSummaries(categoryType),
  }: EntryListInput = {}): EntrySection[] {
    const { favorites, sections } = this.getGroups(entries, categories);
    const terms = parseSearchTerms(query);
    const allSections: EntrySection[] =
      terms.length > 0
        ? this.searchSections(sections, terms)
        : [
            { kind: 'favorites', items: favorites },
            { kind: 'recent', items: this.getRecentEntries(recentIds) },
            ...sections,
          ];
    return allSections.filter(({ items }) => items.length > 0);
  }

  private getGroups(entries: readonly EntrySummary[], categories: readonly Category[]) {
    if (this.groups?.entries !== entries || this.groups.categories !== categories) {
      this.groups = { entries, categories, ...groupEntries(entries, categories) };
      this.lastSearch = null;
    }
    return this.groups;
  }

  /** Typing on can only narrow the result, so the previous matches are then the only candidates. */
  private searchSections(sections: EntrySection[], terms: readonly string[]): EntrySection[] {
    const { lastSearch } = this;
    const isNarrower = lastSearch?.terms.every((term, index) => terms[index]?.includes(term));
    const candidates = lastSearch && isNarrower ? lastSearch.sections : sections;
    const matches = candidates.map((section) => ({ ...section, items: filterByTerms(section.items, terms) }));
    this.lastSearch = { terms, sections: matches };
    return matches;
  }

  private getRecentEntries(recentIds: readonly string[]): EntrySummary[] {
    return recentIds
      .flatMap((id) => this.vault.store.getSummary(entryType, id) ?? [])
      .filter(({ deletedAt, isFavorite }) => deletedAt === null && !isFavorite)
      .slice(0, MAX_RECENT_ROW_COUNT);
  }
}
