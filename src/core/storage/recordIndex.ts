import type { Identified } from './recordType';

export const INDEX_PAGE_COUNT = 64;

export interface IndexPage {
  summaries: Map<string, Identified>;
  /** A damaged record keeps its last summary, if it had one, so that the user can be told its name. */
  damagedIds: Set<string>;
}

/** Part of the stored format: a polynomial hash of the id's UTF-16 code units. */
export function getPageNumber(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return hash % INDEX_PAGE_COUNT;
}

/** An immutable snapshot of the summaries of one record type. */
export class RecordIndex {
  private cachedSummaries: readonly Identified[] | undefined;

  constructor(readonly pages: ReadonlyMap<number, IndexPage> = new Map()) {}

  getSummary(id: string): Identified | undefined {
    return this.pages.get(getPageNumber(id))?.summaries.get(id);
  }

  getSummaries(): readonly Identified[] {
    this.cachedSummaries ??= ([] as Identified[]).concat(
      ...Array.from(this.pages.values(), (page) => Array.from(page.summaries.values())),
    );
    return this.cachedSummaries;
  }

  /** Whether the record is known, intact or damaged. */
  hasRecord(id: string): boolean {
    return this.getSummary(id) !== undefined || this.isDamaged(id);
  }

  isDamaged(id: string): boolean {
    return this.pages.get(getPageNumber(id))?.damagedIds.has(id) ?? false;
  }

  getDamagedIds(): string[] {
    return [...this.pages.values()].flatMap((page) => [...page.damagedIds]);
  }

  countRecords(): number {
    const unnamedCount = this.getDamagedIds().filter((id) => !this.getSummary(id)).length;
    return [...this.pages.values()].reduce((count, page) => count + page.summaries.size, unnamedCount);
  }
}

/** Collects changes to a `RecordIndex`, copying only the pages that they touch. */
export class RecordIndexEditor {
  readonly changedPages = new Map<number, IndexPage>();

  constructor(private readonly baseIndex: RecordIndex) {}

  /** Stores `summary`, or removes the record when it is null. */
  setSummary(id: string, summary: Identified | null): void {
    const page = this.getWritablePage(id);
    page.damagedIds.delete(id);
    if (summary) page.summaries.set(id, summary);
    else page.summaries.delete(id);
  }

  markDamaged(id: string): void {
    this.getWritablePage(id).damagedIds.add(id);
  }

  buildIndex(): RecordIndex {
    return new RecordIndex(new Map([...this.baseIndex.pages, ...this.changedPages]));
  }

  private getWritablePage(id: string): IndexPage {
    const pageNumber = getPageNumber(id);
    let page = this.changedPages.get(pageNumber);
    if (!page) {
      const basePage = this.baseIndex.pages.get(pageNumber);
      page = { summaries: new Map(basePage?.summaries), damagedIds: new Set(basePage?.damagedIds) };
      this.changedPages.set(pageNumber, page);
    }
    return page;
  }
}
