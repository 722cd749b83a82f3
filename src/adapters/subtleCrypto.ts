import type { ByteCodec, Bytes, CryptoPort } from '../core/ports/crypto';

export interface WebCryptoHost {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt' | 'sign' | 'digest'>;
  getRandomValues(bytes: Bytes): unknown;
}

/** Implements `CryptoPort` on any WebCrypto host: react-native-quick-crypto, Node or a browser. */
export function createSubtleCryptoAdapter(host: WebCryptoHost, codec: ByteCodec): CryptoPort {
  const { subtle } = host;

  function importAesKey(name: 'AES-GCM' | 'AES-CBC', keyBytes: Bytes) {
    return subtle.importKey('raw', keyBytes, { name }, false, ['encrypt', 'decrypt']);
  }

  return {
    ...codec,

    getRandomBytes(length) {
      const bytes = new Uint8Array(length);
      host.getRandomValues(bytes);
      return bytes;
    },

    async derivePbkdf2({ password, salt, iterationCount, hash, outputLength }) {
      const key = await subtle.importKey('raw', password, { name: 'PBKDF2' }, false, ['deriveBits']);
      const algorithm = { name: 'PBKDF2', salt, iterations: iterationCount, hash };
      return new Uint8Array(await subtle.deriveBits(algorithm, key, outputLength * 8));
    },

    async importAesGcmKey(keyBytes) {
      const name = 'AES-GCM';
      const key = await importAesKey(name, keyBytes);
      return {
        encrypt: async (iv, plaintext, additionalData) =>
          new Uint8Array(await subtle.encrypt({ name, iv, additionalData }, key, plaintext)),
        decrypt: async (iv, ciphertext, additionalData) =>
          new Uint8Array(await subtle.decrypt({ name, iv, additionalData }, key, ciphertext)),
      };
    },

    async encryptAesCbc(keyBytes, iv, plaintext) {
      const key = await importAesKey('AES-CBC', keyBytes);
      return new Uint8Array(await subtle.encrypt({ name: 'AES-CBC', iv }, key, plaintext));
    },

    async decryptAesCbc(keyBytes, iv, ciphertext) {
      const key = await importAesKey('AES-CBC', keyBytes);
      return new Uint8Array(await subtle.decrypt({ name: 'AES-CBC', iv }, key, ciphertext));
    },

    async computeHmac(hash, keyBytes, message) {
      // react-native-quick-crypto accepts an empty key, unlike WebCrypto.
      if (keyBytes.length === 0) throw new RangeError('keyBytes must not be empty');
      const key = await subtle.importKey('raw', keyBytes, { name: 'HMAC', hash }, false, ['sign']);
      return new Uint8Array(await subtle.sign({ name: 'HMAC' }, key, message));
    },

    async computeDigest(hash, message) {
      return new Uint8Array(await subtle.digest(hash, message));
    },
  };
}
