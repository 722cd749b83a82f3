import type { Bytes, CryptoPort } from '../../ports/crypto';

/** Resolves to null when authentication fails. The tag follows the ciphertext. */
export async function decryptAesGcm(crypto: CryptoPort, key: Bytes, nonce: Bytes, ciphertext: Bytes) {
  const cipher = await crypto.importAesGcmKey(key);
  return cipher.decrypt(nonce, ciphertext, new Uint8Array()).catch(() => null);
}
