import type { YieldIfDue } from '../async/timeSlicing';
import type { Importer } from './importer';
import { ImportError } from './importError';
import { IMPORTERS } from './importers';
import type { InputFile } from './inputFile';
import { isBinary } from './textDecoding';

function explainRefusal(file: InputFile): ImportError {
  const text = file.getText();
  if (text === null && !isBinary(file.bytes)) {
    return new ImportError('notUtf8', 'the text encoding is neither UTF-8 nor UTF-16');
  }
  const isMeantAsJson = file.extension === 'json' || /^\s*[[{]/.test(text ?? '');
  if (isMeantAsJson && file.getJson() === undefined) {
    return new ImportError('damaged', 'the JSON is truncated or invalid');
  }
  return new ImportError('unknownFormat', 'no importer recognises the file');
}

/** Returns the importer for `file`, or throws an `ImportError` that names the cause. */
export async function detectImporter(file: InputFile, yieldIfDue: YieldIfDue): Promise<Importer> {
  if (file.getText()?.trim() === '') throw new ImportError('empty', 'the file is empty');
  for (const importer of IMPORTERS) {
    if (await importer.detectFile(file, yieldIfDue)) return importer;
    await yieldIfDue();
  }
  throw explainRefusal(file);
}
