import type { z } from 'zod';

import type { YieldIfDue } from '../async/timeSlicing';
import type { Ports } from '../ports';
import type { Bytes } from '../ports/crypto';
import type { ColumnAssignment } from './csv/columns';
import type { ImportedItem } from './importedItem';
import { ImportError } from './importError';
import type { InputFile } from './inputFile';
import { parseJsonContainer } from './jsonParsing';
import { decodeText } from './textDecoding';

export type ImportFormat =
  | 'bitwarden-json'
  | 'bitwarden-csv'
  | '1password-1pux'
  | '1password-csv'
  | 'proton-pass'
  | 'proton-pass-csv'
  | 'chrome-csv'
  | 'firefox-csv'
  | 'apple-passwords-csv'
  | 'safari-zip'
  | 'lastpass-csv'
  | 'keepass-csv'
  | 'keepassxc-csv'
  | 'dashlane-csv'
  | 'dashlane-zip'
  | 'nordpass-csv'
  | 'generic-csv'
  | 'keepass-kdbx'
  | 'aegis'
  | '2fas'
  | 'andotp'
  | 'otp-links'
  | 'google-keep'
  | 'evernote-enex'
  | 'markdown';

export interface ImportContext extends Pick<Ports, 'crypto' | 'memoryHardKdf'> {
  /** Null until the user has been asked; read it with `requirePassword`. */
  password: string | null;
  /** The user's choice for a CSV file whose header is not recognised. */
  columnAssignment: ColumnAssignment | null;
  yieldIfDue: YieldIfDue;
  /** Returns a file picked together with this one, such as an image of a note, and marks it as used. */
  claimPickedFile(fileName: string): InputFile | null;
}

export interface Importer {
  format: ImportFormat;
  /** Decides from the name and structure alone. The first importer that returns true reads the file. */
  detectFile(file: InputFile, yieldIfDue: YieldIfDue): boolean | Promise<boolean>;
  /**
   * Throws `ImportError` to refuse the file, or `WrongPasswordError`. A record that cannot be read
   * becomes an `unsupported` item instead. Items in the source's trash are omitted.
   */
  readItems(file: InputFile, context: ImportContext): Promise<ImportedItem[]>;
}

export function requirePassword({ password }: ImportContext): string {
  if (password === null) throw new ImportError('passwordRequired', 'the file is encrypted');
  return password;
}

/** Resolves to undefined unless `plaintext` is a JSON object or array. */
export function parseDecryptedJson(
  plaintext: Bytes,
  { crypto, yieldIfDue }: ImportContext,
): Promise<unknown> {
  return parseJsonContainer(decodeText(plaintext, crypto), yieldIfDue);
}

/** Validates a structure that the whole file depends on. */
export function parseStructure<TValue>(schema: z.ZodType<TValue>, value: unknown): TValue {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ImportError('damaged', `invalid value at path "${result.error.issues[0]?.path.join('.')}"`);
}
