import type { Bytes } from '../ports/crypto';
import { ImportError } from './importError';

/** Reads little-endian values in sequence. Throws `ImportError` at the end of the input. */
export class ByteReader {
  offset = 0;

  constructor(private readonly bytes: Bytes) {}

  readBytes(length: number): Bytes {
    if (length > this.bytes.length - this.offset) {
      throw new ImportError('damaged', `${length} bytes are expected at offset ${this.offset}`);
    }
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  skipBytes(length: number): this {
    this.readBytes(length);
    return this;
  }

  readUnsigned(length: number): number {
    return decodeUnsigned(this.readBytes(length));
  }

  readRemainingBytes(): Bytes {
    return this.readBytes(this.bytes.length - this.offset);
  }

  /** Reads type-length-value fields up to the terminator, which has type 0. */
  readFields(lengthSize: 2 | 4): Map<number, Bytes> {
    const fields = new Map<number, Bytes>();
    for (;;) {
      const type = this.readUnsigned(1);
      const value = this.readBytes(this.readUnsigned(lengthSize));
      if (type === 0) return fields;
      fields.set(type, value);
    }
  }
}

export function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

export function requireField<TKey>(
  fields: ReadonlyMap<TKey, Bytes>,
  key: TKey,
  expectedLength?: number,
): Bytes {
  const value = fields.get(key);
  if (!value || value.length !== (expectedLength ?? value.length)) {
    throw new ImportError('damaged', `header field ${key} is missing or has the wrong length`);
  }
  return value;
}
