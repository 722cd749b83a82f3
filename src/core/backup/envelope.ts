import { z } from 'zod';

import { encodeUtf8 } from '../crypto/bytes';
import {
  type KdfParameters,
  MAX_ITERATION_COUNT,
  MIN_ITERATION_COUNT,
  SALT_LENGTH,
} from '../crypto/passwordKeys';
import { NONCE_LENGTH } from '../crypto/secretKey';
import { SEGMENT_CIPHERTEXT_LENGTH } from '../crypto/segmentedEncryption';
import type { ByteCodec, Bytes } from '../ports/crypto';
import type { ByteSink, ByteSource } from '../ports/fileSystem';
import { BackupFileError } from './errors';

export const BACKUP_VERSION = 1;

/** Limits the text before the ciphertext, and the text after it. */
const MAX_HEADER_LENGTH = 16 * 1024;
const ENCODED_SEGMENT_LENGTH = (SEGMENT_CIPHERTEXT_LENGTH / 3) * 4;
const QUOTE_BYTE = 0x22;

export interface BackupHeader {
  /** ISO 8601. Unauthenticated until it is compared with the first frame. */
  createdAt: string;
  kdf: KdfParameters;
  nonce: Bytes;
}

function createBase64Schema(byteLength: number) {
  return z.base64().length(Math.ceil(byteLength / 3) * 4);
}

const headerSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  kdf: z.object({ salt: createBase64Schema(SALT_LENGTH), iterations: z.number() }),
  nonce: createBase64Schema(NONCE_LENGTH),
});

/** Writes the JSON object around the segments that `writeSegments` passes to its sink. */
export async function writeEnvelope<TResult>(
  codec: ByteCodec,
  file: ByteSink,
  { createdAt, kdf, nonce }: BackupHeader,
  writeSegments: (segmentSink: ByteSink) => Promise<TResult>,
): Promise<TResult> {
  const emptyEnvelope = JSON.stringify({
    format: 'vaultbak',
    version: BACKUP_VERSION,
    createdAt,
    kdf: { salt: kdf.salt, iterations: kdf.iterationCount },
    nonce: codec.encodeBase64(nonce),
    ciphertext: '',
  });
  const trailer = '"}';
  await file.writeBytes(encodeUtf8(emptyEnvelope.slice(0, -trailer.length)));
  // Only the last segment needs Base64 padding, so each one can be encoded by itself.
  const result = await writeSegments({
    writeBytes: (segment) => file.writeBytes(encodeUtf8(codec.encodeBase64(segment))),
  });
  await file.writeBytes(encodeUtf8(trailer));
  return result;
}

function parseHeaderFields(fieldsText: string) {
  try {
    return headerSchema.parse(JSON.parse(`${fieldsText.trimStart()}}`));
  } catch {
    throw new BackupFileError('damaged', 'The fields before ciphertext are not a valid header');
  }
}

/** Reads from the start of `file`. `ciphertextOffset` is the byte offset of the first Base64 character. */
export async function readHeader(
  codec: ByteCodec,
  file: ByteSource,
): Promise<{ header: BackupHeader; ciphertextOffset: number }> {
  const text = codec.decodeUtf8(await file.readBytes(MAX_HEADER_LENGTH));
  // These two fields identify a file of any version, whatever the rest of its layout.
  if (!/"format"\s*:\s*"vaultbak"/.test(text)) {
    throw new BackupFileError('notABackup', 'format must be "vaultbak"');
  }
  const version = Number(/"version"\s*:\s*(\d+)/.exec(text)?.[1]);
  if (version > BACKUP_VERSION) {
    throw new BackupFileError('newerVersion', `version must be at most ${BACKUP_VERSION}, got ${version}`);
  }

  const marker = /,\s*"ciphertext"\s*:\s*"/.exec(text);
  if (!marker) throw new BackupFileError('damaged', 'The header has no ciphertext field');
  const { createdAt, kdf, nonce } = parseHeaderFields(text.slice(0, marker.index));
  const iterationCount = kdf.iterations;
  if (!z.int().min(MIN_ITERATION_COUNT).max(MAX_ITERATION_COUNT).safeParse(iterationCount).success) {
    throw new BackupFileError(
      'iterationCount',
      `iterations must be an integer between ${MIN_ITERATION_COUNT} and ${MAX_ITERATION_COUNT}, got ${iterationCount}`,
    );
  }
  return {
    header: {
      createdAt,
      kdf: { name: 'PBKDF2-SHA256', salt: kdf.salt, iterationCount },
      nonce: codec.decodeBase64(nonce),
    },
    ciphertextOffset: encodeUtf8(text.slice(0, marker.index + marker[0].length)).length,
  };
}

function decodeBase64Bytes(codec: ByteCodec, encoded: Bytes): Bytes {
  try {
    return codec.decodeBase64(codec.decodeUtf8(encoded));
  } catch {
    throw new BackupFileError('damaged', 'ciphertext is not Base64');
  }
}

/** Yields the decoded ciphertext from `file`, which is at `ciphertextOffset`, and checks the end of the object. */
export async function* readCiphertext(codec: ByteCodec, file: ByteSource): AsyncGenerator<Bytes> {
  for (;;) {
    const encoded = await file.readBytes(ENCODED_SEGMENT_LENGTH);
    if (encoded.length === 0) throw new BackupFileError('damaged', 'The file ends inside ciphertext');
    const quoteIndex = encoded.indexOf(QUOTE_BYTE);
    if (quoteIndex === -1) {
      yield decodeBase64Bytes(codec, encoded);
      continue;
    }
    const trailer =
      codec.decodeUtf8(encoded.subarray(quoteIndex)) +
      codec.decodeUtf8(await file.readBytes(MAX_HEADER_LENGTH));
    if (trailer.length >= MAX_HEADER_LENGTH || !/^"\s*}\s*$/.test(trailer)) {
      throw new BackupFileError('damaged', 'ciphertext must be the last field of the file');
    }
    yield decodeBase64Bytes(codec, encoded.subarray(0, quoteIndex));
    return;
  }
}
