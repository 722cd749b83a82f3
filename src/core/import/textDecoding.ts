import { encodeUtf8 } from '../crypto/bytes';
import type { ByteCodec, Bytes } from '../ports/crypto';

const UTF16_CHUNK_LENGTH = 8192;

function decodeUtf16(bytes: Bytes, isLittleEndian: boolean): string | null {
  if (bytes.length % 2 !== 0) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const codeUnits = new Uint16Array(bytes.length / 2).map((_, index) =>
    view.getUint16(index * 2, isLittleEndian),
  );
  let text = '';
  for (let offset = 0; offset < codeUnits.length; offset += UTF16_CHUNK_LENGTH) {
    text += String.fromCharCode(...codeUnits.subarray(offset, offset + UTF16_CHUNK_LENGTH));
  }
  return text;
}

/** Returns null for invalid UTF-8, at which the phone's decoder stops silently and others insert U+FFFD. */
export function decodeValidUtf8(bytes: Bytes, codec: ByteCodec): string | null {
  const text = codec.decodeUtf8(bytes);
  const encodedBytes = encodeUtf8(text);
  if (encodedBytes.length !== bytes.length) return null;
  // A file may contain U+FFFD itself; only then does encoding reproduce the input.
  const isValid = !text.includes('\uFFFD') || encodedBytes.every((byte, index) => byte === bytes[index]);
  return isValid ? text : null;
}

/** Decodes UTF-8, or UTF-16 with a byte order mark. Returns null for binary data and other encodings. */
export function decodeText(bytes: Bytes, codec: ByteCodec): string | null {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return decodeUtf16(bytes.subarray(2), true);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return decodeUtf16(bytes.subarray(2), false);
  if (isBinary(bytes)) return null;
  const hasByteOrderMark = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  return decodeValidUtf8(bytes.subarray(hasByteOrderMark ? 3 : 0), codec);
}

/** Binary formats have a zero byte in their header; text in an 8-bit encoding has none. */
export function isBinary(bytes: Bytes): boolean {
  return bytes.subarray(0, 64).includes(0);
}
