export class DamagedRecordError extends Error {
  override name = 'DamagedRecordError';

  constructor(
    readonly typeName: string,
    readonly id: string,
  ) {
    super(`The ${typeName} record with id ${id} failed authentication or validation`);
  }
}

/** A `catch` handler that turns a damaged record into null and rethrows every other error. */
export function ignoreDamage(error: unknown): null {
  if (error instanceof DamagedRecordError) return null;
  throw error;
}

export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(typeName: string, id: string) {
    super(`No ${typeName} record has id ${id}`);
  }
}

export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';

  constructor(typeName: string, fieldPaths: string[]) {
    super(`The ${typeName} record has invalid fields: ${fieldPaths.join(', ')}`);
  }
}

export class VaultLockedError extends Error {
  override name = 'VaultLockedError';

  constructor() {
    super('The vault was accessed after it was locked');
  }
}

export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';

  constructor(formatVersion: number, supportedVersion: number) {
    super(`formatVersion must be at most ${supportedVersion}, got ${formatVersion}`);
  }
}
