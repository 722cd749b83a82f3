import { strFromU8, type UnzipFileFilter, unzipSync, ZipPassThrough } from 'fflate';

import type { ByteCodec, Bytes } from '../ports/crypto';
import { ImportError } from './importError';
import { assertWithinLimit } from './limits';
import { decodeValidUtf8 } from './textDecoding';

const BATCH_SIZE_BYTES = 1024 * 1024;
const LOCAL_HEADER_FLAGS_OFFSET = 6;
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46, checksumOffset: 16 };
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;

export interface ZipEntry {
  /** Separated by `/`. Never use it as a path on the device. */
  path: string;
  sizeBytes: number;
  /** Inflates on every call. Throws `ImportError`. */
  readBytes(): Bytes;
}

export function isZipFile(bytes: Bytes): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

/** fflate does not verify checksums. The central directory ends the file and has one header per entry. */
function readChecksums(bytes: Bytes, entryCount: number): Set<number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums: number[] = [];
  for (
    let offset = bytes.length - CENTRAL_HEADER.length;
    offset >= 0 && checksums.length < entryCount;
    offset -= 1
  ) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER.signature) {
      checksums.push(view.getInt32(offset + CENTRAL_HEADER.checksumOffset, true));
    }
  }
  return new Set(checksums);
}

/** fflate exposes its CRC-32 only through its writer. */
function computeChecksum(bytes: Bytes): number {
  const writer = new ZipPassThrough('');
  writer.ondata = () => undefined;
  writer.push(bytes, true);
  return writer.crc | 0;
}

/** Windows writes names in a code page. Reading those as Latin-1 keeps them distinct, with their extension. */
function decodeFileName(bytes: Bytes, codec: ByteCodec): string {
  return decodeValidUtf8(bytes, codec) ?? strFromU8(bytes, true);
}

/** Lists the files of a zip archive without inflating them. */
export function listZipEntries(bytes: Bytes, codec: ByteCodec): ZipEntry[] {
  if (bytes[2] === 3 && (bytes[LOCAL_HEADER_FLAGS_OFFSET] ?? 0) & 1) {
    throw new ImportError('unsupportedEncryption', 'the zip file is encrypted');
  }

  function unzipFiles(filter: UnzipFileFilter) {
    try {
      return unzipSync(bytes, { filter, filenameDecoder: (name) => decodeFileName(name as Bytes, codec) });
    } catch (error) {
      throw error instanceof ImportError ? error : new ImportError('damaged', 'the zip file is invalid');
    }
  }

  // Every unzipSync call scans the whole central directory, so adjacent small entries inflate together.
  let batch = { names: new Set<string>(), sizeBytes: 0 };
  let inflated: { names: Set<string>; files: Record<string, Uint8Array> } | null = null;
  function readEntry(name: string, names: Set<string>): Bytes {
    if (inflated?.names !== names) inflated = { names, files: unzipFiles((file) => names.has(file.name)) };
    const content = inflated.files[name] as Bytes;
    if (!checksums.has(computeChecksum(content))) {
      throw new ImportError('damaged', 'the CRC-32 of a zip entry does not match');
    }
    return content;
  }

  const entries: ZipEntry[] = [];
  let entryCount = 0;
  let totalSizeBytes = 0;
  unzipFiles(({ name, size, originalSize }) => {
    entryCount += 1;
    totalSizeBytes += Math.max(size, originalSize);
    assertWithinLimit('itemCount', entryCount);
    assertWithinLimit('unzippedSizeBytes', totalSizeBytes);

    const path = name.replaceAll('\\', '/').normalize('NFC');
    if (path.endsWith('/') || SYSTEM_FILE_PATTERN.test(path)) return false;
    if (batch.sizeBytes + originalSize > BATCH_SIZE_BYTES) batch = { names: new Set(), sizeBytes: 0 };
    const { names } = batch;
    names.add(name);
    batch.sizeBytes += originalSize;
    entries.push({ path, sizeBytes: originalSize, readBytes: () => readEntry(name, names) });
    return false;
  });
  const checksums = readChecksums(bytes, entryCount);
  return entries;
}
