import { EXCHANGE_IMPORTERS } from './exchangeImporters';
import type { Importer } from './importer';

/** In detection order. */
export const IMPORTERS: readonly Importer[] = [...EXCHANGE_IMPORTERS];
