import Papa from 'papaparse';

import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';

export const DELIMITERS = [',', ';', '\t', '|'];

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

/** Calls `visitRow` for each row that is not blank. Line endings may be mixed; quoted cells stay exact. */
function visitRows(text: string, delimiter: string, visitRow: (row: ParsedRow) => void): void {
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  let offset = 0;
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    fastMode: false,
    step({ data: cells, errors, meta }) {
      const source = text.slice(offset, meta.cursor);
      const lastCell = cells.at(-1) ?? '';
      const isLastCellUnquoted = `${delimiter}${source}`.endsWith(`${delimiter}${lastCell}${newline}`);
      if (isLastCellUnquoted) cells[cells.length - 1] = removeTrailingCarriageReturns(lastCell);

      const row = { cells, lineNumber, hasQuoteError: errors.length > 0 };
      if (countFilledCells(row) > 0) visitRow(row);
      offset = meta.cursor;
      lineNumber += source.split(newline).length - 1;
    },
  });
}

/** The first rows, for detection. Never throws. */
export function readSampleRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  visitRows(text.slice(0, SAMPLE_LENGTH), delimiter, (row) => rows.push(row));
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/** Returns the rows that start after line `lastSkippedLineNumber`. */
export function readRows(text: string, delimiter: string, lastSkippedLineNumber: number): CsvRow[] {
  const rows: CsvRow[] = [];
  visitRows(text, delimiter, ({ hasQuoteError, ...row }) => {
    if (hasQuoteError) {
      throw new ImportError('unbalancedQuotes', `malformed quotes on line ${row.lineNumber}`, row.lineNumber);
    }
    if (row.lineNumber > lastSkippedLineNumber) rows.push(row);
    assertWithinLimit('itemCount', rows.length);
  });
  return rows;
}
