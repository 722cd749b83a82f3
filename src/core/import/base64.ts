import type { ByteCodec, Bytes } from '../ports/crypto';
import { ImportError } from './importError';

/** Decodes Base64 that may be wrapped over lines. Throws `ImportError`. */
export function decodeWrappedBase64(text: string, codec: ByteCodec): Bytes {
  try {
    return codec.decodeBase64(text.replace(/\s+/g, ''));
  } catch {
    throw new ImportError('damaged', 'a value is not Base64');
  }
}
