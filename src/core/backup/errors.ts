export type BackupRefusal = 'notABackup' | 'newerVersion' | 'iterationCount' | 'oversizedFrame' | 'damaged';

/** The file cannot be read as a backup. Nothing was changed. */
export class BackupFileError extends Error {
  override name = 'BackupFileError';

  constructor(
    readonly reason: BackupRefusal,
    message: string,
  ) {
    super(message);
  }
}
