import type { Bytes } from '../ports/crypto';

const textEncoder = new TextEncoder();

export function encodeUtf8(text: string): Bytes {
  return textEncoder.encode(text);
}

export function concatBytes(chunks: readonly Uint8Array[]): Bytes {
  const result = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}
