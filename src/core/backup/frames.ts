import { z } from 'zod';

import { MAX_ATTACHMENT_SIZE_BYTES } from '../attachments/attachment';
import { encodeUtf8 } from '../crypto/bytes';
import { SEGMENT_PLAINTEXT_LENGTH } from '../crypto/segmentedEncryption';
import type { ByteCodec, Bytes } from '../ports/crypto';
import type { ByteSink, ByteSource } from '../ports/fileSystem';
import { idSchema } from '../storage/recordType';
import { getEncryptedFileSize } from './attachmentIntegrity';
import { BackupFileError } from './errors';
import { namedItemSchema } from './itemNames';

const LENGTH_PREFIX_LENGTH = 4;
const MAX_JSON_FRAME_LENGTH = 64 * 1024 * 1024;
const MAX_FILE_FRAME_LENGTH = getEncryptedFileSize(MAX_ATTACHMENT_SIZE_BYTES);

/** A frame of raw bytes follows each `file` frame; every other frame is JSON. */
const jsonFrameSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('manifest'), version: z.int(), createdAt: z.string() }),
  z.object({ kind: z.literal('records'), type: z.string(), records: z.array(z.unknown()) }),
  z.object({ kind: z.literal('file'), attachmentId: idSchema }),
  z.object({ kind: z.literal('end'), omittedItems: z.array(namedItemSchema) }),
]);

type JsonFrame = z.infer<typeof jsonFrameSchema>;

export class FrameWriter {
  constructor(private readonly sink: ByteSink) {}

  writeJsonFrame(frame: JsonFrame): Promise<void> {
    return this.writeText(JSON.stringify(frame));
  }

  /** `recordTexts` holds the JSON of each record. */
  writeRecordsFrame(typeName: string, recordTexts: readonly string[]): Promise<void> {
    return this.writeText(
      `{"kind":"records","type":${JSON.stringify(typeName)},"records":[${recordTexts.join(',')}]}`,
    );
  }

  /** Copies exactly `length` bytes from `source`. */
  async writeFileFrame(source: ByteSource, length: number): Promise<void> {
    await this.writeLength(length);
    for (let offset = 0; offset < length;) {
      const chunk = await source.readBytes(Math.min(SEGMENT_PLAINTEXT_LENGTH, length - offset));
      if (chunk.length === 0) throw new RangeError(`source ended at offset ${offset} of length ${length}`);
      await this.sink.writeBytes(chunk);
      offset += chunk.length;
    }
  }

  private async writeText(text: string): Promise<void> {
    const payload = encodeUtf8(text);
    await this.writeLength(payload.length);
    await this.sink.writeBytes(payload);
  }

  private writeLength(length: number): Promise<void> {
    const prefix = new Uint8Array(LENGTH_PREFIX_LENGTH);
    new DataView(prefix.buffer).setUint32(0, length);
    return this.sink.writeBytes(prefix);
  }
}

/** Every method throws `BackupFileError`. */
export class FrameReader {
  constructor(
    private readonly codec: ByteCodec,
    private readonly source: ByteSource,
  ) {}

  async readJsonFrame(): Promise<JsonFrame> {
    const payload = await this.readExactly(await this.readLength(MAX_JSON_FRAME_LENGTH));
    try {
      return jsonFrameSchema.parse(JSON.parse(this.codec.decodeUtf8(payload)));
    } catch {
      throw new BackupFileError('damaged', 'A frame is not JSON of a known kind');
    }
  }

  /** Streams the next frame into `sink` and resolves to its length. */
  async copyFileFrame(sink: ByteSink): Promise<number> {
    const length = await this.readLength(MAX_FILE_FRAME_LENGTH);
    for (let offset = 0; offset < length; offset += SEGMENT_PLAINTEXT_LENGTH) {
      await sink.writeBytes(await this.readExactly(Math.min(SEGMENT_PLAINTEXT_LENGTH, length - offset)));
    }
    return length;
  }

  /** Authenticates the rest of the stream and resolves to its length. */
  async skipRemainder(): Promise<number> {
    let skippedLength = 0;
    for (;;) {
      const chunk = await this.source.readBytes(SEGMENT_PLAINTEXT_LENGTH);
      if (chunk.length === 0) return skippedLength;
      skippedLength += chunk.length;
    }
  }

  private async readLength(maxLength: number): Promise<number> {
    const prefix = await this.readExactly(LENGTH_PREFIX_LENGTH);
    const length = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
    if (length > maxLength) {
      throw new BackupFileError('oversizedFrame', `Frame length must be at most ${maxLength}, got ${length}`);
    }
    return length;
  }

  private async readExactly(length: number): Promise<Bytes> {
    const bytes = await this.source.readBytes(length);
    if (bytes.length < length) throw new BackupFileError('damaged', 'The stream ends inside a frame');
    return bytes;
  }
}
