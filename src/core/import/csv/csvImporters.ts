import type { ImportedItem } from '../importedItem';
import type { Importer, ImportFormat } from '../importer';
import type { InputFile } from '../inputFile';
import { createUnsupported } from '../itemBuilders';
import { createAssignedLayout, type CsvLayout, detectLayout, findTable } from './csvLayout';
import { readCsvItems } from './csvRecords';
import { CSV_DIALECTS, GENERIC_DIALECT } from './dialects';

const TABLE_EXTENSIONS = ['csv', 'tsv'];
const DOCUMENT_EXTENSIONS = ['md', 'markdown', 'enex'];
const LINK_LIST_PATTERN = /^\s*otpauth/i;

const layoutsByFile = new WeakMap<InputFile, CsvLayout | null>();

function getLayout(file: InputFile): CsvLayout | null {
  if (!layoutsByFile.has(file)) {
    const text = DOCUMENT_EXTENSIONS.includes(file.extension) || file.getJson() ? null : file.getText();
    layoutsByFile.set(file, text === null ? null : detectLayout(text));
  }
  return layoutsByFile.get(file) ?? null;
}

const readItems: Importer['readItems'] = async (file, { columnAssignment, yieldIfDue }) => {
  const text = file.requireText();
  return readCsvItems(text, getLayout(file) ?? createAssignedLayout(text, columnAssignment), yieldIfDue);
};

/** One importer for each format that has a recognised header. */
export const CSV_IMPORTERS: readonly Importer[] = [
  ...new Set([...CSV_DIALECTS, GENERIC_DIALECT].map(({ format }) => format)),
].map((format) => ({ format, readItems, detectFile: (file) => getLayout(file)?.dialect.format === format }));

/** Accepts any table, and asks the user to assign its columns. */
export const assignedCsvImporter: Importer = {
  format: 'generic-csv',
  detectFile(file) {
    const text = TABLE_EXTENSIONS.includes(file.extension) && !file.getJson() ? file.getText() : null;
    return text !== null && !LINK_LIST_PATTERN.test(text) && findTable(text) !== null;
  },
  readItems,
};

/** Reads every recognised CSV file of a zip file that has an entry matching `pathPattern`, and lists the rest. */
export function createCsvArchiveImporter(format: ImportFormat, pathPattern: RegExp): Importer {
  return {
    format,
    detectFile: (file) => file.getZipEntries().some(({ path }) => pathPattern.test(path)),

    async readItems(file, context) {
      const itemLists: ImportedItem[][] = [];
      for (const entry of file.getZipEntries().filter(({ sizeBytes }) => sizeBytes > 0)) {
        const table = /\.csv$/i.test(entry.path) ? await file.openZipEntry(entry, context.yieldIfDue) : null;
        if (table && getLayout(table)) itemLists.push(await readItems(table, context));
        else itemLists.push([createUnsupported(entry.path, table ? 'invalidRecord' : 'attachment')]);
        await context.yieldIfDue();
      }
      return itemLists.flat();
    },
  };
}
