import { aegisImporter } from './codes/aegisImporter';
import { andOtpImporter } from './codes/andOtpImporter';
import { otpLinksImporter } from './codes/otpLinksImporter';
import { twoFasImporter } from './codes/twoFasImporter';
import { assignedCsvImporter, createCsvArchiveImporter, CSV_IMPORTERS } from './csv/csvImporters';
import type { Importer } from './importer';
import { keepassImporter } from './keepass/keepassImporter';
import { evernoteImporter } from './notes/evernoteImporter';
import { keepImporter } from './notes/keepImporter';
import { markdownImporter } from './notes/markdownImporter';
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
  keepassImporter,
  aegisImporter,
  twoFasImporter,
  andOtpImporter,
  otpLinksImporter,
  keepImporter,
  evernoteImporter,
  // Last, because it accepts any text file.
  markdownImporter,
];
