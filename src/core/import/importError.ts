export type RefusalReason =
  | 'empty'
  | 'unknownFormat'
  | 'notUtf8'
  /** Truncated, or not valid in its own format. */
  | 'damaged'
  /** A quoted CSV cell is not closed properly, so the cells after it are ambiguous. */
  | 'unbalancedQuotes'
  | 'fileTooLarge'
  | 'unzippedTooLarge'
  | 'tooManyItems'
  | 'nestingTooDeep'
  | 'kdfTooExpensive'
  /** A cipher, a key file or an account-bound key that the app cannot use. */
  | 'unsupportedEncryption'
  | 'unsupportedVersion'
  | 'twofish'
  | 'passwordRequired'
  | 'columnsRequired';

/** Refuses a whole file. `detail` is technical English and never contains the file's content. */
export class ImportError extends Error {
  override name = 'ImportError';

  constructor(
    readonly reason: RefusalReason,
    detail: string,
    readonly lineNumber?: number,
  ) {
    super(`${reason}: ${detail}`);
  }
}
