import { type FlateStreamHandler, Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { createYielder, type YieldIfDue } from '../async/timeSlicing';
import type { ByteCodec, Bytes } from '../ports/crypto';
import { decompressChunks } from './decompression';
import { ImportError } from './importError';
import { assertWithinLimit } from './limits';
import { decodeValidUtf8 } from './textDecoding';
import { getCompressedBytes, readZipHeaders, type ZipHeader } from './zipDirectory';

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;

/** The stream of an entry that is not compressed. */
class Passthrough {
  constructor(readonly push: FlateStreamHandler) {}
}

const DECOMPRESSORS_BY_METHOD = new Map<number, typeof Passthrough | typeof Inflate>([
  [0, Passthrough],
  [8, Inflate],
]);

export interface ZipEntry {
  /** Separated by `/`. Never use it as a path on the device. */
  path: string;
  sizeBytes: number;
  /** Inflates on every call. Throws `ImportError`. */
  readBytes(yieldIfDue?: YieldIfDue): Promise<Bytes>;
}

export function isZipFile(bytes: Bytes): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

async function readEntry(bytes: Bytes, header: ZipHeader, yieldIfDue = createYielder()): Promise<Bytes> {
  const { compressionMethod, sizeBytes, checksum } = header;
  const Decompressor = DECOMPRESSORS_BY_METHOD.get(compressionMethod);
  if (!Decompressor)
    throw new ImportError('damaged', `compressionMethod must be 0 or 8, got ${compressionMethod}`);
  // fflate exposes its CRC-32 only through its writer.
  const checksumWriter = new ZipPassThrough('');
  checksumWriter.ondata = () => undefined;

  const content = new Uint8Array(sizeBytes);
  let length = 0;
  for await (const chunk of decompressChunks(Decompressor, getCompressedBytes(bytes, header), yieldIfDue)) {
    if (length + chunk.length > sizeBytes)
      throw new ImportError('damaged', 'a zip entry exceeds its stated size');
    content.set(chunk, length);
    checksumWriter.push(chunk);
    length += chunk.length;
  }
  checksumWriter.push(new Uint8Array(), true);
  if (length !== sizeBytes || checksumWriter.crc >>> 0 !== checksum) {
    throw new ImportError('damaged', 'the size or CRC-32 of a zip entry does not match');
  }
  return content;
}

/** Windows writes names in a code page. Reading those as Latin-1 keeps them distinct, with their extension. */
function decodePath(nameBytes: Bytes, codec: ByteCodec): string {
  const name = decodeValidUtf8(nameBytes, codec) ?? strFromU8(nameBytes, true);
  return name.replaceAll('\\', '/').normalize('NFC');
}

/** Lists the files of a zip archive without inflating them. */
export async function listZipEntries(
  bytes: Bytes,
  codec: ByteCodec,
  yieldIfDue: YieldIfDue,
): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let totalSizeBytes = 0;
  for (const header of readZipHeaders(bytes)) {
    if (header.isEncrypted) throw new ImportError('unsupportedEncryption', 'the zip file is encrypted');
    totalSizeBytes += Math.max(header.sizeBytes, header.compressedSizeBytes);
    assertWithinLimit('unzippedSizeBytes', totalSizeBytes);
    const path = decodePath(header.nameBytes, codec);
    if (!path.endsWith('/') && !SYSTEM_FILE_PATTERN.test(path)) {
      entries.push({
        path,
        sizeBytes: header.sizeBytes,
        readBytes: (yieldDuringRead) => readEntry(bytes, header, yieldDuringRead),
      });
    }
    await yieldIfDue();
  }
  return entries;
}
