import {
  type ColumnAssignment,
  type ColumnRole,
  ColumnsRequiredError,
  getColumnRole,
  normalizeHeader,
} from './columns';
import { countFilledCells, type CsvRow, DELIMITERS, readSampleRows } from './csvRows';
import { CSV_DIALECTS, type CsvDialect, GENERIC_DIALECT, NOTES_DIALECT } from './dialects';

const MAX_HEADER_COLUMN_COUNT = 500;
const MAX_TITLE_ROW_CELL_COUNT = 2;
const ASSIGNMENT_SAMPLE_ROW_COUNT = 3;
const LOGIN_NAME_ROLES: readonly (ColumnRole | null)[] = ['title', 'url', 'username', 'email'];
const NOTE_ROLES: readonly (ColumnRole | null)[] = ['title', 'notes', 'category', 'favorite'];

export interface CsvColumn {
  header: string;
  normalizedHeader: string;
  role: ColumnRole | null;
}

export interface CsvLayout {
  dialect: CsvDialect;
  delimiter: string;
  /** The records start after this line. */
  headerLineNumber: number;
  columns: CsvColumn[];
}

function findDialect(headers: readonly string[]): CsvDialect | undefined {
  const dialect = CSV_DIALECTS.find(({ requiredHeaders }) =>
    requiredHeaders.every((header) => headers.includes(header)),
  );
  if (dialect) return dialect;
  const roles = headers.filter(Boolean).map((header) => getColumnRole(header));
  if (roles.includes('password') && roles.some((role) => LOGIN_NAME_ROLES.includes(role)))
    return GENERIC_DIALECT;
  const isNoteTable =
    roles.includes('title') && roles.includes('notes') && roles.every((role) => NOTE_ROLES.includes(role));
  return isNoteTable ? NOTES_DIALECT : undefined;
}

function readHeaderRow(row: CsvRow, delimiter: string): CsvLayout | null {
  if (row.cells.length > MAX_HEADER_COLUMN_COUNT) return null;
  const dialect = findDialect(row.cells.map(normalizeHeader));
  if (!dialect) return null;
  const columns = row.cells.map((header) => {
    const normalizedHeader = normalizeHeader(header);
    return { header, normalizedHeader, role: getColumnRole(normalizedHeader, dialect.columnNames) };
  });
  return { dialect, delimiter, headerLineNumber: row.lineNumber, columns };
}

/** A space belongs to the delimiter only when it follows every delimiter, in the header and the first records. */
function applySeparatorSpace(text: string, layout: CsvLayout): CsvLayout {
  const delimiter = `${layout.delimiter} `;
  const rows = readSampleRows(text, delimiter).filter(
    ({ lineNumber }) => lineNumber >= layout.headerLineNumber,
  );
  const isSpaced = rows.length > 0 && rows.every(({ cells }) => cells.length === layout.columns.length);
  return (isSpaced && rows[0] && readHeaderRow(rows[0], delimiter)) || layout;
}

/** Finds a recognised header. Only title rows may precede it, so no record is ever skipped. */
export function detectLayout(text: string): CsvLayout | null {
  for (const delimiter of DELIMITERS) {
    let titleCellCount = 0;
    for (const row of readSampleRows(text, delimiter)) {
      const layout = countFilledCells(row) > titleCellCount ? readHeaderRow(row, delimiter) : null;
      if (layout) return applySeparatorSpace(text, layout);
      titleCellCount = Math.max(titleCellCount, countFilledCells(row));
      if (titleCellCount > MAX_TITLE_ROW_CELL_COUNT) break;
    }
  }
  return null;
}

/** Returns the first rows under the delimiter that splits most of them into one number of cells. */
export function findTable(text: string): { delimiter: string; rows: CsvRow[] } | null {
  let bestTable = null;
  let bestScore = 0;
  for (const delimiter of DELIMITERS) {
    const sampleRows = readSampleRows(text, delimiter);
    const firstRowIndex = sampleRows.findIndex((row) => countFilledCells(row) > 1);
    const rows = firstRowIndex === -1 ? [] : sampleRows.slice(firstRowIndex);
    const columnCount = rows[0]?.cells.length ?? 0;
    const score =
      rows.filter(({ cells }) => cells.length === columnCount).length * MAX_HEADER_COLUMN_COUNT + columnCount;
    if (score > bestScore && columnCount <= MAX_HEADER_COLUMN_COUNT) {
      bestTable = { delimiter, rows };
      bestScore = score;
    }
  }
  return bestTable;
}

/** Throws `ColumnsRequiredError` until the user has made an `assignment`. */
export function createAssignedLayout(text: string, assignment: ColumnAssignment | null): CsvLayout {
  const table = findTable(text);
  const firstRow = table?.rows[0];
  if (!assignment || !firstRow) {
    const sampleRows = table?.rows.slice(0, ASSIGNMENT_SAMPLE_ROW_COUNT) ?? [];
    throw new ColumnsRequiredError(sampleRows.map(({ cells }) => cells));
  }
  return {
    dialect: GENERIC_DIALECT,
    delimiter: table.delimiter,
    headerLineNumber: assignment.hasHeaderRow ? firstRow.lineNumber : 0,
    columns: firstRow.cells.map((cell, index) => {
      const header = assignment.hasHeaderRow && cell.trim() ? cell : `#${index + 1}`;
      return { header, normalizedHeader: normalizeHeader(header), role: assignment.fields[index] ?? null };
    }),
  };
}
