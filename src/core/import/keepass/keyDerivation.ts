import { concatBytes, encodeUtf8 } from '../../crypto/bytes';
import type { Bytes } from '../../ports/crypto';
import type { Argon2Parameters } from '../../ports/memoryHardKdf';
import { type ImportContext, requirePassword } from '../importer';

const AES_BLOCK_LENGTH = 16;
const ROUNDS_PER_CALL = 65_536;

interface AesKdfParameters {
  variant: 'aes';
  seed: Bytes;
  roundCount: number;
}

export type KdfParameters = AesKdfParameters | Omit<Argon2Parameters, 'password' | 'outputLength'>;

/** CBC over zero blocks encrypts its IV once per block, which lets native code run the rounds. */
async function encryptRepeatedly(
  block: Bytes,
  { seed, roundCount }: AesKdfParameters,
  context: ImportContext,
) {
  const zeroBlocks = new Uint8Array(Math.min(roundCount, ROUNDS_PER_CALL) * AES_BLOCK_LENGTH);
  let result = block;
  for (let remainingCount = roundCount; remainingCount > 0; remainingCount -= ROUNDS_PER_CALL) {
    const length = Math.min(remainingCount, ROUNDS_PER_CALL) * AES_BLOCK_LENGTH;
    const ciphertext = await context.crypto.encryptAesCbc(seed, result, zeroBlocks.subarray(0, length));
    result = ciphertext.slice(length - AES_BLOCK_LENGTH, length);
    await context.yieldIfDue();
  }
  return result;
}

/** Derives the transformed key of a database whose only credential is a password. */
export async function deriveTransformedKey(kdf: KdfParameters, context: ImportContext): Promise<Bytes> {
  const { crypto, memoryHardKdf } = context;
  const passwordHash = await crypto.computeDigest('SHA-256', encodeUtf8(requirePassword(context)));
  const compositeKey = await crypto.computeDigest('SHA-256', passwordHash);
  if (kdf.variant !== 'aes')
    return memoryHardKdf.deriveArgon2({ ...kdf, password: compositeKey, outputLength: 32 });

  const halves = [compositeKey.slice(0, AES_BLOCK_LENGTH), compositeKey.slice(AES_BLOCK_LENGTH)];
  const encryptedHalves = await Promise.all(halves.map((half) => encryptRepeatedly(half, kdf, context)));
  return crypto.computeDigest('SHA-256', concatBytes(encryptedHalves));
}
