import { assignedCsvImporter, createCsvArchiveImporter, CSV_IMPORTERS } from './csv/csvImporters';
import { EXCHANGE_IMPORTERS } from './exchangeImporters';
import type { Importer } from './importer';
import { bitwardenImporter } from './passwords/bitwarden';
import { onePasswordImporter } from './passwords/onePassword';
import { protonPassImporter } from './passwords/protonPass';

/** In detection order: password exports come first because they contain otpauth links and can be `.txt`. */
export const IMPORTERS: readonly Importer[] = [
  bitwardenImporter,
  onePasswordImporter,
  protonPassImporter,
  createCsvArchiveImporter('dashlane-zip', /^([^/]+\/)?(credentials|securenotes)\.csv$/i),
  createCsvArchiveImporter('safari-zip', /^([^/]+\/)?Passwords\.csv$/),
  ...CSV_IMPORTERS,
  assignedCsvImporter,
  ...EXCHANGE_IMPORTERS,
];
