import type { YieldIfDue } from '../../async/timeSlicing';
import type { ImportedItem } from '../importedItem';
import { convertRecord, rejectRecord } from '../passwords/convertRecord';
import { collectItems, createField, type SourceRecord } from '../passwords/sourceRecord';
import { formatFieldName, parseBoolean, parseTimestamp } from '../passwords/sourceValues';
import { normalizeHeader } from './columns';
import type { CsvColumn, CsvLayout } from './csvLayout';
import { type CsvRow, readRows } from './csvRows';

function readRecord(cells: readonly string[], columns: readonly CsvColumn[]): SourceRecord {
  const record: SourceRecord = {
    type: 'login',
    title: '',
    notes: '',
    categoryName: '',
    isFavorite: false,
    createdAt: null,
    updatedAt: null,
    fields: [],
  };
  columns.forEach(({ header, role }, index) => {
    const value = cells[index] ?? '';
    if (value === '') return;
    switch (role) {
      case 'ignored':
        break;
      case 'favorite':
        record.isFavorite = parseBoolean(value);
        break;
      case 'createdAt':
      case 'updatedAt':
        record[role] = parseTimestamp(value);
        break;
      case 'title':
      case 'notes':
      case 'category': {
        const key = role === 'category' ? 'categoryName' : role;
        if (record[key] === '') record[key] = value;
        else record.fields.push(...createField(formatFieldName(header), value));
        break;
      }
      default:
        record.fields.push(...createField(formatFieldName(header), value, role ?? undefined));
    }
  });
  return record;
}

/** A surplus cell means that an unquoted delimiter shifted the columns; a lone cell is not a record. */
function isMisaligned({ cells }: CsvRow, { columns, delimiter }: CsvLayout): boolean {
  const lacksSeparatorSpace = delimiter.endsWith(' ') && cells.length < columns.length;
  return (
    lacksSeparatorSpace ||
    cells.length === 1 ||
    cells.slice(columns.length).some((cell) => cell.trim() !== '')
  );
}

/** A stray row, such as a spreadsheet's total, fills only columns that file or describe an item. */
function isBlankRecord({ title, notes, fields }: SourceRecord): boolean {
  return title.trim() === '' && notes.trim() === '' && fields.length === 0;
}

/** Only a first column is certain not to hold part of a shifted password. */
function describeRow({ cells, lineNumber }: CsvRow, columns: readonly CsvColumn[]): string {
  const name = columns[0]?.role === 'title' || columns[0]?.role === 'url' ? cells[0] : '';
  return `#${lineNumber} ${name}`.trim();
}

/** Exports that were joined into one file repeat the header. */
function isRepeatedHeader({ cells }: CsvRow, columns: readonly CsvColumn[]): boolean {
  return columns.every(
    ({ normalizedHeader }, index) => normalizeHeader(cells[index] ?? '') === normalizedHeader,
  );
}

export async function readCsvItems(
  text: string,
  layout: CsvLayout,
  yieldIfDue: YieldIfDue,
): Promise<ImportedItem[]> {
  const { dialect, delimiter, headerLineNumber, columns } = layout;
  const indexesByHeader = new Map(columns.map(({ normalizedHeader }, index) => [normalizedHeader, index]));
  const rows = await readRows(
    dialect.normalizeEscapes?.(text) ?? text,
    delimiter,
    headerLineNumber,
    yieldIfDue,
  );

  return collectItems(rows, yieldIfDue, (row) => {
    if (isRepeatedHeader(row, columns)) return [];
    if (isMisaligned(row, layout)) return rejectRecord(describeRow(row, columns));
    const record = readRecord(row.cells, columns);
    const getCell = (header: string) => row.cells[indexesByHeader.get(header) ?? -1] ?? '';
    const result = dialect.refineRecord ? dialect.refineRecord(record, getCell) : record;
    if (result === null) return [];
    if ('kind' in result) return [result];
    return isBlankRecord(result) ? rejectRecord(describeRow(row, columns)) : convertRecord(result);
  });
}
