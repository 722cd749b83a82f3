import { chacha20 } from '@noble/ciphers/chacha.js';
import { salsa20 } from '@noble/ciphers/salsa.js';

import { concatBytes } from '../../crypto/bytes';
import type { Bytes, CryptoPort } from '../../ports/crypto';
import { decodeWrappedBase64 } from '../base64';
import type { ImportContext } from '../importer';
import { ImportError } from '../importError';
import { getText, type MarkupElement } from '../markup';
import type { KdbxPayload } from './payload';

const INNER_STREAM_IDS = { none: 0, salsa20: 2, chacha20: 3 } as const;
const SALSA20_NONCE = Uint8Array.of(0xe8, 0x30, 0x09, 0x4b, 0x97, 0x20, 0x5d, 0x2a);

function collectProtectedElements(element: MarkupElement, results: MarkupElement[]): MarkupElement[] {
  if (element.attributes.Protected?.toLowerCase() === 'true') results.push(element);
  for (const child of element.children)
    if (typeof child === 'object') collectProtectedElements(child, results);
  return results;
}

async function decryptInnerStream(
  bytes: Bytes,
  { innerStreamId, innerStreamKey }: KdbxPayload,
  crypto: CryptoPort,
) {
  if (innerStreamId === INNER_STREAM_IDS.none) return bytes;
  if (innerStreamId === INNER_STREAM_IDS.salsa20) {
    return salsa20(await crypto.computeDigest('SHA-256', innerStreamKey), SALSA20_NONCE, bytes) as Bytes;
  }
  if (innerStreamId === INNER_STREAM_IDS.chacha20) {
    const hash = await crypto.computeDigest('SHA-512', innerStreamKey);
    return chacha20(hash.slice(0, 32), hash.slice(32, 44), bytes) as Bytes;
  }
  throw new ImportError('unsupportedEncryption', `innerStreamId must be 0, 2 or 3, got ${innerStreamId}`);
}

/** Replaces the text of every protected element with its plaintext. They share one key stream, in document order. */
export async function decryptProtectedValues(
  root: MarkupElement,
  payload: KdbxPayload,
  context: ImportContext,
) {
  const { crypto, yieldIfDue } = context;
  const values: { element: MarkupElement; ciphertext: Bytes }[] = [];
  for (const element of collectProtectedElements(root, [])) {
    values.push({ element, ciphertext: decodeWrappedBase64(getText(element), crypto) });
    await yieldIfDue();
  }

  const plaintext = await decryptInnerStream(
    concatBytes(values.map(({ ciphertext }) => ciphertext)),
    payload,
    crypto,
  );
  let offset = 0;
  for (const { element, ciphertext } of values) {
    element.children = [crypto.decodeUtf8(plaintext.subarray(offset, offset + ciphertext.length))];
    offset += ciphertext.length;
    await yieldIfDue();
  }
}
