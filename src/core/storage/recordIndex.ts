import type { YieldIfDue } from '../async/timeSlicing';
import { type Identified, mapById, type RecordType } from './recordType';
import { concatLists, mergeSortedLists } from './sortedList';

const INDEX_PAGE_COUNT = 64;

/** Part of the stored format: a polynomial hash of the id's UTF-16 code units. */
export function getPageNumber(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  return hash % INDEX_PAGE_COUNT;
}

export class IndexPage {
  /** Built on the first lookup, so that an unlock does not pay for it. */
  private summariesById: Map<string, Identified> | undefined;

  constructor(
    /** In the order of the type's `compareSummaries`. */
    readonly summaries: readonly Identified[] = [],
    /** A damaged record keeps its last summary, if it had one, so that the user can be told its name. */
    readonly damagedIds: readonly string[] = [],
  ) {}

  getSummary(id: string): Identified | undefined {
    this.summariesById ??= mapById(this.summaries);
    return this.summariesById.get(id);
  }
}

const EMPTY_PAGE = new IndexPage();

/** An immutable snapshot of the summaries of one record type. */
export class RecordIndex {
  constructor(
    readonly pages: ReadonlyMap<number, IndexPage>,
    /** The summaries of every page, in the order of the type's `compareSummaries`. */
    readonly summaries: readonly Identified[],
  ) {}

  static async mergePages(type: RecordType, pages: ReadonlyMap<number, IndexPage>, yieldIfDue: YieldIfDue) {
    const lists = Array.from(pages.values(), ({ summaries }) => summaries);
    const summaries = type.compareSummaries
      ? await mergeSortedLists(lists, type.compareSummaries, yieldIfDue)
      : concatLists(lists);
    return new RecordIndex(pages, summaries);
  }

  /** The page that holds `id`, or would hold it. */
  getPage(id: string): IndexPage {
    return this.pages.get(getPageNumber(id)) ?? EMPTY_PAGE;
  }

  getSummary(id: string): Identified | undefined {
    return this.getPage(id).getSummary(id);
  }

  /** Whether the record is known, intact or damaged. */
  hasRecord(id: string): boolean {
    return this.getSummary(id) !== undefined || this.isDamaged(id);
  }

  isDamaged(id: string): boolean {
    return this.getPage(id).damagedIds.includes(id);
  }

  getDamagedIds(): string[] {
    return [...this.pages.values()].flatMap((page) => page.damagedIds);
  }

  countRecords(): number {
    return this.summaries.length + this.getDamagedIds().filter((id) => !this.getSummary(id)).length;
  }

  /** Returns a new index with the same summaries. */
  addDamagedId(id: string): RecordIndex {
    const { summaries, damagedIds } = this.getPage(id);
    const pages = new Map(this.pages).set(getPageNumber(id), new IndexPage(summaries, [...damagedIds, id]));
    return new RecordIndex(pages, this.summaries);
  }
}
