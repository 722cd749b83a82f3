import type { ImportedItem } from './importedItem';
import type { ImportContext, ImportFormat } from './importer';
import { ImportError } from './importError';
import { detectImporter } from './detectFormat';
import type { InputFile } from './inputFile';
import { assertWithinLimit } from './limits';

export interface ParsedFile {
  file: InputFile;
  format: ImportFormat;
  items: ImportedItem[];
  wasEncrypted: boolean;
}

export interface RefusedFile {
  file: InputFile;
  /** Null when the format was not recognised. */
  format: ImportFormat | null;
  error: ImportError;
}

export type FileResult = ParsedFile | RefusedFile;

/** Detects the format and reads the items. A refusal is a result; a wrong password throws. */
export async function parseFile(file: InputFile, context: ImportContext): Promise<FileResult> {
  let format = null;
  try {
    await file.loadStructure(context.yieldIfDue);
    const importer = await detectImporter(file, context.yieldIfDue);
    format = importer.format;
    const items = await importer.readItems(file, context);
    assertWithinLimit('itemCount', items.length);
    return { file, format, items, wasEncrypted: context.password !== null };
  } catch (error) {
    if (error instanceof ImportError) return { file, format, error };
    throw error;
  }
}
