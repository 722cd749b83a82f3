/** A byte view that is not backed by shared memory, as `SubtleCrypto` requires. */
export type Bytes = Uint8Array<ArrayBuffer>;

export type HashAlgorithm = 'SHA-1' | 'SHA-256' | 'SHA-512';

/** AES-256-GCM under one imported key. The 16-byte tag follows the ciphertext. */
export interface AesGcmCipher {
  encrypt(nonce: Bytes, plaintext: Bytes, associatedData: Bytes): Promise<Bytes>;
  /** Rejects, with a host-specific error, when authentication fails. */
  decrypt(nonce: Bytes, ciphertext: Bytes, associatedData: Bytes): Promise<Bytes>;
}

export interface Pbkdf2Parameters {
  password: Bytes;
  salt: Bytes;
  iterationCount: number;
  hash: HashAlgorithm;
  outputLength: number;
}

/** Conversions that are native on the phone; in JavaScript they dominate the cost of decryption. */
export interface ByteCodec {
  encodeBase64(bytes: Bytes): string;
  /** Throws on a character outside the Base64 alphabet. */
  decodeBase64(text: string): Bytes;
  /** `bytes` must be valid UTF-8; hosts differ on invalid sequences. */
  decodeUtf8(bytes: Bytes): string;
}

export interface CryptoPort extends ByteCodec {
  /** `length` is at most 65,536. */
  getRandomBytes(length: number): Bytes;
  /** Runs off the JavaScript thread. */
  derivePbkdf2(parameters: Pbkdf2Parameters): Promise<Bytes>;
  importAesGcmKey(keyBytes: Bytes): Promise<AesGcmCipher>;
  /** AES-CBC with PKCS#7 padding. */
  encryptAesCbc(keyBytes: Bytes, iv: Bytes, plaintext: Bytes): Promise<Bytes>;
  /** Rejects on invalid padding. */
  decryptAesCbc(keyBytes: Bytes, iv: Bytes, ciphertext: Bytes): Promise<Bytes>;
  /** Rejects when `keyBytes` is empty. */
  computeHmac(hash: HashAlgorithm, keyBytes: Bytes, message: Bytes): Promise<Bytes>;
  computeDigest(hash: HashAlgorithm, message: Bytes): Promise<Bytes>;
}
