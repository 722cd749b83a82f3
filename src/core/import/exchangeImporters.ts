import { aegisImporter } from './codes/aegisImporter';
import { andOtpImporter } from './codes/andOtpImporter';
import { otpLinksImporter } from './codes/otpLinksImporter';
import { twoFasImporter } from './codes/twoFasImporter';
import type { Importer } from './importer';
import { keepassImporter } from './keepass/keepassImporter';
import { evernoteImporter } from './notes/evernoteImporter';
import { keepImporter } from './notes/keepImporter';
import { markdownImporter } from './notes/markdownImporter';

/** In detection order. Markdown is last because it accepts any text file. */
export const EXCHANGE_IMPORTERS: readonly Importer[] = [
  keepassImporter,
  aegisImporter,
  twoFasImporter,
  andOtpImporter,
  otpLinksImporter,
  keepImporter,
  evernoteImporter,
  markdownImporter,
];
