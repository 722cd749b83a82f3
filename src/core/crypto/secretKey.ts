import type { AesGcmCipher, Bytes, CryptoPort } from '../ports/crypto';
import { concatBytes, encodeUtf8 } from './bytes';

export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;

/** The key is wrong, or the ciphertext or its associated data was changed. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';

  constructor() {
    super('AES-GCM authentication failed');
  }
}

export class KeyDestroyedError extends Error {
  override name = 'KeyDestroyedError';

  constructor(purpose: KeyPurpose) {
    super(`The ${purpose} key was used after it was destroyed`);
  }
}

/** A `wrapping` key is derived from a password or held by the keystore, and only encrypts other keys. */
export type KeyPurpose = 'vault' | 'note' | 'attachment' | 'backup' | 'wrapping';

/** An AES-256-GCM key. `TPurpose` makes passing the wrong key a compile error. */
export class SecretKey<TPurpose extends KeyPurpose = KeyPurpose> {
  #material: { bytes: Bytes; cipher: AesGcmCipher } | null;

  private constructor(
    private readonly crypto: CryptoPort,
    readonly purpose: TPurpose,
    bytes: Bytes,
    cipher: AesGcmCipher,
  ) {
    this.#material = { bytes, cipher };
  }

  /** Takes ownership of `bytes`, which `destroy` overwrites. */
  static async importKey<TPurpose extends KeyPurpose>(crypto: CryptoPort, purpose: TPurpose, bytes: Bytes) {
    if (bytes.length !== KEY_LENGTH) {
      throw new RangeError(`bytes.length must be ${KEY_LENGTH}, got ${bytes.length}`);
    }
    return new SecretKey(crypto, purpose, bytes, await crypto.importAesGcmKey(bytes));
  }

  static generateKey<TPurpose extends KeyPurpose>(crypto: CryptoPort, purpose: TPurpose) {
    return SecretKey.importKey(crypto, purpose, crypto.getRandomBytes(KEY_LENGTH));
  }

  /** Returns a random nonce, the ciphertext and the tag, concatenated. */
  async encrypt(plaintext: Bytes, associatedData: string): Promise<Bytes> {
    const nonce = this.crypto.getRandomBytes(NONCE_LENGTH);
    return concatBytes([nonce, await this.encryptWithNonce(nonce, plaintext, encodeUtf8(associatedData))]);
  }

  /** Reverses `encrypt`. Throws `DecryptionError`. */
  decrypt(encrypted: Bytes, associatedData: string): Promise<Bytes> {
    const nonce = encrypted.subarray(0, NONCE_LENGTH);
    return this.decryptWithNonce(nonce, encrypted.subarray(NONCE_LENGTH), encodeUtf8(associatedData));
  }

  encryptJson(value: unknown, associatedData: string): Promise<Bytes> {
    return this.encrypt(encodeUtf8(JSON.stringify(value)), associatedData);
  }

  async decryptJson(encrypted: Bytes, associatedData: string): Promise<unknown> {
    return JSON.parse(this.crypto.decodeUtf8(await this.decrypt(encrypted, associatedData)));
  }

  /** The caller guarantees that `nonce` is never reused with this key. */
  async encryptWithNonce(nonce: Bytes, plaintext: Bytes, associatedData: Bytes): Promise<Bytes> {
    return this.getMaterial().cipher.encrypt(nonce, plaintext, associatedData);
  }

  async decryptWithNonce(nonce: Bytes, ciphertext: Bytes, associatedData: Bytes): Promise<Bytes> {
    const { cipher } = this.getMaterial();
    let plaintext: Bytes;
    try {
      plaintext = await cipher.decrypt(nonce, ciphertext, associatedData);
    } catch {
      throw new DecryptionError();
    }
    // A decryption that was in flight during `destroy` must not release its result.
    this.getMaterial();
    return plaintext;
  }

  /** Returns `key` encrypted under this key, as Base64. */
  async wrapKey(key: SecretKey, associatedData: string): Promise<string> {
    return this.crypto.encodeBase64(await this.encrypt(key.getMaterial().bytes, associatedData));
  }

  /** Reverses `wrapKey`. Throws `DecryptionError`. */
  async unwrapKey<TWrapped extends KeyPurpose>(
    purpose: TWrapped,
    wrappedKey: string,
    associatedData: string,
  ) {
    const bytes = await this.decrypt(this.crypto.decodeBase64(wrappedKey), associatedData);
    return SecretKey.importKey(this.crypto, purpose, bytes);
  }

  /** Returns the raw key as Base64, for storage inside another encrypted value. */
  exportKey(): string {
    return this.crypto.encodeBase64(this.getMaterial().bytes);
  }

  destroy(): void {
    this.#material?.bytes.fill(0);
    this.#material = null;
  }

  private getMaterial() {
    if (!this.#material) throw new KeyDestroyedError(this.purpose);
    return this.#material;
  }
}

export type VaultKey = SecretKey<'vault'>;

/** Runs `operation` with a short-lived key and destroys the key afterwards. */
export async function withKey<TKey extends SecretKey, TResult>(
  pendingKey: Promise<TKey>,
  operation: (key: TKey) => Promise<TResult>,
): Promise<TResult> {
  const key = await pendingKey;
  try {
    return await operation(key);
  } finally {
    key.destroy();
  }
}
