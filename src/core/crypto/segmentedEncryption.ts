import type { Bytes } from '../ports/crypto';
import type { ByteSink, ByteSource } from '../ports/fileSystem';
import { type SecretKey, TAG_LENGTH } from './secretKey';

export const SEGMENT_PLAINTEXT_LENGTH = 786_416;
/** Encodes to exactly 1 MiB of Base64, with no padding. */
export const SEGMENT_CIPHERTEXT_LENGTH = SEGMENT_PLAINTEXT_LENGTH + TAG_LENGTH;

type StreamKey = SecretKey<'attachment' | 'backup'>;

function getSegmentNonce(baseNonce: Bytes, segmentIndex: number): Bytes {
  const nonce = Uint8Array.from(baseNonce);
  const view = new DataView(nonce.buffer);
  const counterOffset = nonce.length - 4;
  view.setUint32(counterOffset, view.getUint32(counterOffset) ^ segmentIndex);
  return nonce;
}

function getAssociatedData(isLastSegment: boolean): Bytes {
  return Uint8Array.of(isLastSegment ? 1 : 0);
}

/** Encrypts a stream of any length while buffering one segment. Await each call before the next. */
export class SegmentEncryptor implements ByteSink {
  private readonly buffer = new Uint8Array(SEGMENT_PLAINTEXT_LENGTH);
  private bufferedLength = 0;
  private segmentIndex = 0;

  constructor(
    private readonly key: StreamKey,
    private readonly baseNonce: Bytes,
    private readonly sink: ByteSink,
  ) {}

  async writeBytes(bytes: Bytes): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      // A full buffer is written only when more input follows, because it may be the last segment.
      if (this.bufferedLength === SEGMENT_PLAINTEXT_LENGTH) await this.writeSegment(false);
      const chunk = bytes.subarray(offset, offset + SEGMENT_PLAINTEXT_LENGTH - this.bufferedLength);
      this.buffer.set(chunk, this.bufferedLength);
      this.bufferedLength += chunk.length;
      offset += chunk.length;
    }
  }

  async finishStream(): Promise<void> {
    await this.writeSegment(true);
    this.buffer.fill(0);
  }

  private async writeSegment(isLastSegment: boolean): Promise<void> {
    const ciphertext = await this.key.encryptWithNonce(
      getSegmentNonce(this.baseNonce, this.segmentIndex),
      this.buffer.subarray(0, this.bufferedLength),
      getAssociatedData(isLastSegment),
    );
    this.segmentIndex += 1;
    this.bufferedLength = 0;
    await this.sink.writeBytes(ciphertext);
  }
}

/** Yields authenticated plaintext segments. Throws `DecryptionError` on a changed, moved or missing one. */
export async function* decryptSegments(
  key: StreamKey,
  baseNonce: Bytes,
  source: ByteSource,
): AsyncGenerator<Bytes> {
  let segment = await source.readBytes(SEGMENT_CIPHERTEXT_LENGTH);
  for (let segmentIndex = 0; ; segmentIndex += 1) {
    const nextSegment = await source.readBytes(SEGMENT_CIPHERTEXT_LENGTH);
    const isLastSegment = nextSegment.length === 0;
    const nonce = getSegmentNonce(baseNonce, segmentIndex);
    yield await key.decryptWithNonce(nonce, segment, getAssociatedData(isLastSegment));
    if (isLastSegment) return;
    segment = nextSegment;
  }
}
