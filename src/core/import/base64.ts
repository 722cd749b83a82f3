import type { ByteCodec, Bytes } from '../ports/crypto';
import { ImportError } from './importError';

const CHUNK_LENGTH = 64 * 1024;

/** Decodes Base64 that may be wrapped over lines. Throws `ImportError`. */
export function decodeWrappedBase64(text: string, codec: ByteCodec): Bytes {
  try {
    return codec.decodeBase64(text.replace(/\s+/g, ''));
  } catch {
    throw new ImportError('damaged', 'a value is not Base64');
  }
}

/** Like `decodeWrappedBase64`, in chunks, so that the caller can release the thread during a large file. */
export function* decodeWrappedBase64Chunks(text: string, codec: ByteCodec): Generator<Bytes> {
  let remainder = '';
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    const digits = remainder + text.slice(offset, offset + CHUNK_LENGTH).replace(/\s+/g, '');
    const wholeGroupsLength = digits.length - (digits.length % 4);
    remainder = digits.slice(wholeGroupsLength);
    yield decodeWrappedBase64(digits.slice(0, wholeGroupsLength), codec);
  }
  yield decodeWrappedBase64(remainder, codec);
}
