import Papa from 'papaparse';

import type { YieldIfDue } from '../../async/timeSlicing';
import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';

export const DELIMITERS = [',', ';', '\t', '|'];

const BATCH_ROW_COUNT = 500;
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 20;

export interface CsvRow {
  cells: string[];
  /** Of the row's first line, from 1. */
  lineNumber: number;
}

interface ParsedRow extends CsvRow {
  hasQuoteError: boolean;
}

export function countFilledCells({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function removeTrailingCarriageReturns(text: string): string {
  let length = text.length;
  while (text[length - 1] === '\r') length -= 1;
  return text.slice(0, length);
}

/** Yields the rows that are not blank, in batches. Line endings may be mixed; quoted cells stay exact. */
function* parseBatches(text: string, delimiter: string): Generator<ParsedRow[]> {
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  let offset = 0;
  let lineNumber = 1;
  while (offset < text.length) {
    const batch: ParsedRow[] = [];
    // Papa Parse drops a leading byte order mark without counting it in `meta.cursor`.
    const batchOffset = offset + Number(text[offset] === Papa.BYTE_ORDER_MARK);
    const batchText = text.slice(offset);
    offset = batchOffset;
    Papa.parse<string[]>(batchText, {
      delimiter,
      newline,
      fastMode: false,
      step({ data: cells, errors, meta }, parser) {
        const source = text.slice(offset, batchOffset + meta.cursor);
        const lastCell = cells.at(-1) ?? '';
        const isLastCellUnquoted = `${delimiter}${source}`.endsWith(`${delimiter}${lastCell}${newline}`);
        if (isLastCellUnquoted) cells[cells.length - 1] = removeTrailingCarriageReturns(lastCell);

        const row = { cells, lineNumber, hasQuoteError: errors.length > 0 };
        if (countFilledCells(row) > 0) batch.push(row);
        offset += source.length;
        lineNumber += source.split(newline).length - 1;
        if (batch.length === BATCH_ROW_COUNT) parser.abort();
      },
    });
    yield batch;
    if (batch.length < BATCH_ROW_COUNT) return;
  }
}

/** The first rows, for detection. Never throws. */
export function readSampleRows(text: string, delimiter: string): CsvRow[] {
  const [rows = []] = parseBatches(text.slice(0, SAMPLE_LENGTH), delimiter);
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Returns the rows that start after line `lastSkippedLineNumber`. */
export async function readRows(
  text: string,
  delimiter: string,
  lastSkippedLineNumber: number,
  yieldIfDue: YieldIfDue,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  for (const batch of parseBatches(text, delimiter)) {
    for (const { hasQuoteError, ...row } of batch) {
      if (hasQuoteError) {
        throw new ImportError(
          'unbalancedQuotes',
          `malformed quotes on line ${row.lineNumber}`,
          row.lineNumber,
        );
      }
      if (row.lineNumber > lastSkippedLineNumber) rows.push(row);
    }
    assertWithinLimit('itemCount', rows.length);
    await yieldIfDue();
  }
  return rows;
}
