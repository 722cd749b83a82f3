import type { YieldIfDue } from '../async/timeSlicing';
import { getPageNumber, IndexPage, RecordIndex } from './recordIndex';
import { type Identified, mapById, type RecordType } from './recordType';
import { findInsertionIndex } from './sortedList';

/** Each replacement moves the rest of the list, so for more changes than this a merge of the pages is cheaper. */
const MAX_REPLACEMENT_COUNT = 50;

interface WritablePage {
  summariesById: Map<string, Identified>;
  damagedIds: Set<string>;
}

/** Collects changes to a `RecordIndex`, copying only the pages that they touch. */
export class RecordIndexEditor {
  private readonly writablePages = new Map<number, WritablePage>();
  private readonly changedSummaries = new Map<string, Identified | null>();

  constructor(
    private readonly type: RecordType,
    private readonly baseIndex: RecordIndex,
  ) {}

  /** Stores `summary`, or removes the record when it is null. */
  setSummary(id: string, summary: Identified | null): void {
    const page = this.getWritablePage(id);
    page.damagedIds.delete(id);
    if (summary) page.summariesById.set(id, summary);
    else page.summariesById.delete(id);
    this.changedSummaries.set(id, summary);
  }

  markDamaged(id: string): void {
    this.getWritablePage(id).damagedIds.add(id);
  }

  async buildIndex(yieldIfDue: YieldIfDue) {
    const { compareSummaries } = this.type;
    const changedPages = new Map<number, IndexPage>();
    for (const [pageNumber, { summariesById, damagedIds }] of this.writablePages) {
      const summaries = Array.from(summariesById.values());
      if (compareSummaries) summaries.sort(compareSummaries);
      changedPages.set(pageNumber, new IndexPage(summaries, [...damagedIds]));
      await yieldIfDue();
    }

    const pages = new Map([...this.baseIndex.pages, ...changedPages]);
    const index =
      compareSummaries && this.changedSummaries.size <= MAX_REPLACEMENT_COUNT
        ? new RecordIndex(pages, this.replaceSummaries(compareSummaries))
        : await RecordIndex.mergePages(this.type, pages, yieldIfDue);
    return { index, changedPages };
  }

  private replaceSummaries(compare: (first: Identified, second: Identified) => number): Identified[] {
    const summaries = this.baseIndex.summaries.slice();
    for (const [id, summary] of this.changedSummaries) {
      const previousSummary = this.baseIndex.getSummary(id);
      if (previousSummary) summaries.splice(summaries.indexOf(previousSummary), 1);
      if (summary) summaries.splice(findInsertionIndex(summaries, summary, compare), 0, summary);
    }
    return summaries;
  }

  private getWritablePage(id: string): WritablePage {
    const pageNumber = getPageNumber(id);
    let page = this.writablePages.get(pageNumber);
    if (!page) {
      const { summaries, damagedIds } = this.baseIndex.getPage(id);
      page = { summariesById: mapById(summaries), damagedIds: new Set(damagedIds) };
      this.writablePages.set(pageNumber, page);
    }
    return page;
  }
}
