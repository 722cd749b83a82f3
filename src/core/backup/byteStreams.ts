import { concatBytes } from '../crypto/bytes';
import type { Bytes } from '../ports/crypto';
import type { ByteSink, ByteSource } from '../ports/fileSystem';

export const DISCARDING_SINK: ByteSink = { writeBytes: async () => undefined };

/** Presents chunks of any length as a `ByteSource`. */
export function createChunkSource(chunks: AsyncIterator<Bytes>): ByteSource {
  let buffered: Bytes = new Uint8Array();
  return {
    async readBytes(length) {
      const parts: Bytes[] = [];
      let remainingLength = length;
      while (remainingLength > 0) {
        if (buffered.length === 0) {
          const next = await chunks.next();
          if (next.done) break;
          buffered = next.value;
        }
        const part = buffered.subarray(0, remainingLength);
        buffered = buffered.subarray(part.length);
        remainingLength -= part.length;
        parts.push(part);
      }
      return parts.length === 1 && parts[0] ? parts[0] : concatBytes(parts);
    },
  };
}
