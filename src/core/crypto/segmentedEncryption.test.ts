import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { createCryptoStandIn } from '../../../dev/standIns/crypto';
import { createMemorySource } from '../files/fileAccess';
import { concatBytes } from './bytes';
import { DecryptionError, SecretKey } from './secretKey';
import { decryptSegments, SEGMENT_CIPHERTEXT_LENGTH, SegmentEncryptor } from './segmentedEncryption';

const baseNonce = Uint8Array.from({ length: 12 }, (_, index) => 100 + index);
const importKey = () =>
  SecretKey.importKey(
    createCryptoStandIn(),
    'backup',
    Uint8Array.from({ length: 32 }, (_, index) => index),
  );
const createPlaintext = (length) => new Uint8Array(length).map((_, index) => index % 251);
const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

async function encryptChunks(chunks) {
  const segments = [];
  const encryptor = new SegmentEncryptor(await importKey(), baseNonce, {
    writeBytes: async (bytes) => void segments.push(bytes),
  });
  for (const chunk of chunks) await encryptor.writeBytes(chunk);
  await encryptor.finishStream();
  return segments;
}

async function decryptStream(segments) {
  const chunks = [];
  for await (const chunk of decryptSegments(
    await importKey(),
    baseNonce,
    createMemorySource(concatBytes(segments)),
  ))
    chunks.push(chunk);
  return concatBytes(chunks);
}

test.each([
  [0, '863562c41e2c12767371a9648e3bd183e95ddb9167bc9d658ad0b0ab7759e2d3'],
  [786_416, '5e41abffe487ee589592aee10769e3847bf2d0bd281d3fe2e6812852c1efd225'],
  [2_000_000, '9a4a7088022addd2f06e86ff2ae75663464e8cd8d34edbe39a81f322e0287285'],
])('matches the test vector for %i bytes', async (length, expectedDigest) => {
  expect(computeSha256(concatBytes(await encryptChunks([createPlaintext(length)])))).toBe(expectedDigest);
});

test('round-trips a stream that is written in chunks of any size', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(SEGMENT_CIPHERTEXT_LENGTH), { maxLength: 4 }), async (lengths) => {
      const chunks = lengths.map(createPlaintext);
      expect(computeSha256(await decryptStream(await encryptChunks(chunks)))).toBe(
        computeSha256(concatBytes(chunks)),
      );
    }),
    { numRuns: 15 },
  );
});

test.each([
  ['truncated at a segment boundary', [0, 1]],
  ['reordered', [1, 0, 2]],
  ['extended', [0, 1, 2, 2]],
  ['empty', []],
])('rejects a stream that is %s', async (_, segmentIndexes) => {
  const segments = await encryptChunks([createPlaintext(2_000_000)]);
  await expect(decryptStream(segmentIndexes.map((index) => segments[index]))).rejects.toThrow(
    DecryptionError,
  );
});
