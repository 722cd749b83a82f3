import type { FlateStreamHandler } from 'fflate';

import type { YieldIfDue } from '../async/timeSlicing';
import type { Bytes } from '../ports/crypto';
import { ImportError } from './importError';

const CHUNK_LENGTH = 8 * 1024;

type DecompressorClass = new (onData: FlateStreamHandler) => { push(chunk: Bytes, isLast: boolean): void };

/** Yields the output of an fflate stream, releasing the thread between chunks. Throws `ImportError`. */
export async function* decompressChunks(
  Decompressor: DecompressorClass,
  bytes: Bytes,
  yieldIfDue: YieldIfDue,
): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const stream = new Decompressor((chunk) => void outputChunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    try {
      stream.push(bytes.subarray(offset, offset + CHUNK_LENGTH), offset + CHUNK_LENGTH >= bytes.length);
    } catch {
      throw new ImportError('damaged', 'the compressed stream is invalid');
    }
    yield* outputChunks.splice(0);
    await yieldIfDue();
  }
}
