import { DecryptionError, type VaultKey } from '../crypto/secretKey';
import type { SqlValue } from '../ports/database';

/** Resolves to the JSON in a `ciphertext` column, or null when it is damaged. Damage can also change its SQL type. */
export async function decryptColumn(
  key: VaultKey,
  ciphertext: SqlValue,
  associatedData: string,
): Promise<unknown> {
  if (!ArrayBuffer.isView(ciphertext)) return null;
  try {
    return await key.decryptJson(ciphertext, associatedData);
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}
