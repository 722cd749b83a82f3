import { cbc } from '@noble/ciphers/aes.js';
import { chacha20 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { Gunzip } from 'fflate';

import { concatBytes } from '../../crypto/bytes';
import { WrongPasswordError } from '../../crypto/passwordKeys';
import type { Bytes, CryptoPort } from '../../ports/crypto';
import { ByteReader, decodeUnsigned, requireField } from '../byteReader';
import { decompressChunks } from '../decompression';
import type { ImportContext } from '../importer';
import { ImportError } from '../importError';
import { assertWithinLimit } from '../limits';
import { HEADER_FIELDS, type KdbxHeader } from './header';
import { deriveTransformedKey } from './keyDerivation';

const HASH_LENGTH = 32;
const CHACHA20_BLOCK_LENGTH = 64;
const CHUNK_LENGTH = 16 * 1024;
const HEADER_BLOCK_INDEX = new Uint8Array(8).fill(0xff);
const INNER_HEADER_FIELDS = { streamId: 1, streamKey: 2 } as const;

export interface KdbxPayload {
  xmlBytes: Bytes;
  innerStreamId: number;
  innerStreamKey: Bytes;
}

function encodeUnsigned(value: number, length: 4 | 8): Bytes {
  const bytes = new Uint8Array(length);
  new DataView(bytes.buffer).setUint32(0, value, true);
  return bytes;
}

export function assertChecksum(actual: Uint8Array, expected: Uint8Array, subject: string): void {
  if (!equalBytes(actual, expected))
    throw new ImportError('damaged', `the checksum of ${subject} does not match`);
}

async function deriveKeys(header: KdbxHeader, context: ImportContext) {
  const keyMaterial = concatBytes([header.masterSeed, await deriveTransformedKey(header.kdf, context)]);
  return {
    cipherKey: await context.crypto.computeDigest('SHA-256', keyMaterial),
    hmacKey: await context.crypto.computeDigest('SHA-512', concatBytes([keyMaterial, Uint8Array.of(1)])),
  };
}

async function decryptBody(
  { cipher, iv }: KdbxHeader,
  key: Bytes,
  ciphertext: Bytes,
  context: ImportContext,
) {
  if (cipher === 'aes') {
    return context.crypto.decryptAesCbc(key, iv, ciphertext).catch(() => {
      throw new ImportError('damaged', 'the AES padding is invalid');
    });
  }
  const plaintext = new Uint8Array(ciphertext.length);
  for (let offset = 0; offset < ciphertext.length; offset += CHUNK_LENGTH) {
    const chunk = ciphertext.subarray(offset, offset + CHUNK_LENGTH);
    plaintext.set(chacha20(key, iv, chunk, undefined, offset / CHACHA20_BLOCK_LENGTH), offset);
    await context.yieldIfDue();
  }
  return plaintext;
}

async function decompressBody({ isCompressed }: KdbxHeader, bytes: Bytes, { yieldIfDue }: ImportContext) {
  if (!isCompressed) return bytes;
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of decompressChunks(Gunzip, bytes, yieldIfDue)) {
    sizeBytes += chunk.length;
    assertWithinLimit('unzippedSizeBytes', sizeBytes);
    chunks.push(chunk);
  }
  return concatBytes(chunks);
}

async function readHashedBlocks(reader: ByteReader, { crypto, yieldIfDue }: ImportContext): Promise<Bytes> {
  const blocks: Bytes[] = [];
  for (;;) {
    const blockIndex = reader.readUnsigned(4);
    const hash = reader.readBytes(HASH_LENGTH);
    const block = reader.readBytes(reader.readUnsigned(4));
    if (block.length === 0) return concatBytes(blocks);
    assertChecksum(await crypto.computeDigest('SHA-256', block), hash, `block ${blockIndex}`);
    blocks.push(block);
    await yieldIfDue();
  }
}

async function decryptVersion3(
  header: KdbxHeader,
  body: Bytes,
  context: ImportContext,
): Promise<KdbxPayload> {
  const expectedStart = requireField(header.fields, HEADER_FIELDS.streamStartBytes, HASH_LENGTH);
  const encryptedStart = new ByteReader(body).readBytes(HASH_LENGTH);
  const { cipherKey } = await deriveKeys(header, context);
  // Decrypting the start on its own distinguishes a wrong password from a truncated file.
  const actualStart =
    header.cipher === 'aes'
      ? cbc(cipherKey, header.iv, { disablePadding: true }).decrypt(encryptedStart)
      : chacha20(cipherKey, header.iv, encryptedStart);
  if (!equalBytes(actualStart, expectedStart)) throw new WrongPasswordError();

  const plaintext = await decryptBody(header, cipherKey, body, context);
  const content = await readHashedBlocks(new ByteReader(plaintext.subarray(HASH_LENGTH)), context);
  return {
    xmlBytes: await decompressBody(header, content, context),
    innerStreamId: decodeUnsigned(requireField(header.fields, HEADER_FIELDS.innerStreamId, 4)),
    innerStreamKey: requireField(header.fields, HEADER_FIELDS.innerStreamKey),
  };
}

async function computeBlockHmac(crypto: CryptoPort, hmacKey: Bytes, blockIndex: Bytes, message: Bytes) {
  const blockKey = await crypto.computeDigest('SHA-512', concatBytes([blockIndex, hmacKey]));
  return crypto.computeHmac('SHA-256', blockKey, message);
}

async function readHmacBlocks(reader: ByteReader, hmacKey: Bytes, { crypto, yieldIfDue }: ImportContext) {
  const blocks: Bytes[] = [];
  for (;;) {
    const hmac = reader.readBytes(HASH_LENGTH);
    const block = reader.readBytes(reader.readUnsigned(4));
    const blockIndex = encodeUnsigned(blocks.length, 8);
    const message = concatBytes([blockIndex, encodeUnsigned(block.length, 4), block]);
    assertChecksum(
      await computeBlockHmac(crypto, hmacKey, blockIndex, message),
      hmac,
      `block ${blocks.length}`,
    );
    if (block.length === 0) return concatBytes(blocks);
    blocks.push(block);
    await yieldIfDue();
  }
}

async function decryptVersion4(
  header: KdbxHeader,
  body: Bytes,
  context: ImportContext,
): Promise<KdbxPayload> {
  const { crypto } = context;
  const reader = new ByteReader(body);
  assertChecksum(
    await crypto.computeDigest('SHA-256', header.bytes),
    reader.readBytes(HASH_LENGTH),
    'the header',
  );
  const expectedHmac = reader.readBytes(HASH_LENGTH);
  const { cipherKey, hmacKey } = await deriveKeys(header, context);
  if (!equalBytes(await computeBlockHmac(crypto, hmacKey, HEADER_BLOCK_INDEX, header.bytes), expectedHmac)) {
    throw new WrongPasswordError();
  }

  const plaintext = await decryptBody(
    header,
    cipherKey,
    await readHmacBlocks(reader, hmacKey, context),
    context,
  );
  const innerReader = new ByteReader(await decompressBody(header, plaintext, context));
  const innerFields = innerReader.readFields(4);
  return {
    xmlBytes: innerReader.readRemainingBytes(),
    innerStreamId: decodeUnsigned(requireField(innerFields, INNER_HEADER_FIELDS.streamId, 4)),
    innerStreamKey: requireField(innerFields, INNER_HEADER_FIELDS.streamKey),
  };
}

/** Throws `WrongPasswordError` also for a database that needs a key file: the format does not record that. */
export function decryptPayload(
  header: KdbxHeader,
  fileBytes: Bytes,
  context: ImportContext,
): Promise<KdbxPayload> {
  const body = fileBytes.subarray(header.bytes.length);
  return header.majorVersion === 3
    ? decryptVersion3(header, body, context)
    : decryptVersion4(header, body, context);
}
