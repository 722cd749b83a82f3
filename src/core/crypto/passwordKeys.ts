import { z } from 'zod';

import type { CryptoPort } from '../ports/crypto';
import { encodeUtf8 } from './bytes';
import { DecryptionError, KEY_LENGTH, type KeyPurpose, SecretKey, withKey } from './secretKey';

export const PBKDF2_ITERATION_COUNT = 600_000;
export const MIN_ITERATION_COUNT = 100_000;
export const MAX_ITERATION_COUNT = 10_000_000;
export const SALT_LENGTH = 16;

export const kdfParametersSchema = z.object({
  name: z.literal('PBKDF2-SHA256'),
  salt: z.base64(),
  iterationCount: z.int().min(MIN_ITERATION_COUNT).max(MAX_ITERATION_COUNT),
});
export type KdfParameters = z.infer<typeof kdfParametersSchema>;

export const passwordWrappedKeySchema = z.object({ kdf: kdfParametersSchema, wrappedKey: z.base64() });
export type PasswordWrappedKey = z.infer<typeof passwordWrappedKeySchema>;

export class WrongPasswordError extends Error {
  override name = 'WrongPasswordError';

  constructor() {
    super('The key derived from password does not decrypt the data');
  }
}

export function createKdfParameters(crypto: CryptoPort): KdfParameters {
  const salt = crypto.encodeBase64(crypto.getRandomBytes(SALT_LENGTH));
  return { name: 'PBKDF2-SHA256', salt, iterationCount: PBKDF2_ITERATION_COUNT };
}

/** Derives a key from the NFC-normalized, untrimmed UTF-8 of `password`. */
export async function derivePasswordKey<TPurpose extends 'wrapping' | 'backup'>(
  crypto: CryptoPort,
  purpose: TPurpose,
  password: string,
  kdf: KdfParameters,
): Promise<SecretKey<TPurpose>> {
  const passwordBytes = encodeUtf8(password.normalize('NFC'));
  const keyBytes = await crypto.derivePbkdf2({
    password: passwordBytes,
    salt: crypto.decodeBase64(kdf.salt),
    iterationCount: kdf.iterationCount,
    hash: 'SHA-256',
    outputLength: KEY_LENGTH,
  });
  passwordBytes.fill(0);
  return SecretKey.importKey(crypto, purpose, keyBytes);
}

export function wrapKeyWithPassword(
  crypto: CryptoPort,
  key: SecretKey,
  password: string,
  associatedData: string,
): Promise<PasswordWrappedKey> {
  const kdf = createKdfParameters(crypto);
  return withKey(derivePasswordKey(crypto, 'wrapping', password, kdf), async (wrappingKey) => ({
    kdf,
    wrappedKey: await wrappingKey.wrapKey(key, associatedData),
  }));
}

/** Throws `WrongPasswordError`. */
export async function unwrapKeyWithPassword<TPurpose extends KeyPurpose>(
  crypto: CryptoPort,
  purpose: TPurpose,
  { kdf, wrappedKey }: PasswordWrappedKey,
  password: string,
  associatedData: string,
): Promise<SecretKey<TPurpose>> {
  try {
    return await withKey(derivePasswordKey(crypto, 'wrapping', password, kdf), (wrappingKey) =>
      wrappingKey.unwrapKey(purpose, wrappedKey, associatedData),
    );
  } catch (error) {
    throw error instanceof DecryptionError ? new WrongPasswordError() : error;
  }
}
