import type { Bytes } from '../ports/crypto';
import { ByteReader } from './byteReader';
import { ImportError } from './importError';
import { assertWithinLimit } from './limits';

// fflate reads a zip file only as a whole, in one call. This locates each entry, so that it can inflate in slices.
// The layouts are those of PKWARE's APPNOTE.TXT, section 4.3.

const SIGNATURES = {
  localHeader: 0x04034b50,
  centralHeader: 0x02014b50,
  end: 0x06054b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
};
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_FIELD_ID = 1;
/** In a 4-byte field, it means that the Zip64 extra field holds the value. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipHeader {
  nameBytes: Bytes;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  sizeBytes: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
}

/** Returns a reader that is past the signature, or null when `offset` holds another one. */
function findRecord(bytes: Bytes, offset: number, name: keyof typeof SIGNATURES): ByteReader | null {
  const reader = new ByteReader(bytes.subarray(offset));
  return offset >= 0 && reader.readUnsigned(4) === SIGNATURES[name] ? reader : null;
}

function requireRecord(bytes: Bytes, offset: number, name: keyof typeof SIGNATURES): ByteReader {
  const reader = findRecord(bytes, offset, name);
  if (!reader) throw new ImportError('damaged', `the zip file has no ${name} record at offset ${offset}`);
  return reader;
}

function locateDirectory(bytes: Bytes): { entryCount: number; offset: number } {
  let endOffset = bytes.length - END_RECORD_LENGTH;
  const minEndOffset = Math.max(endOffset - MAX_COMMENT_LENGTH, 0);
  while (endOffset > minEndOffset && !findRecord(bytes, endOffset, 'end')) endOffset -= 1;

  const locator = findRecord(bytes, endOffset - ZIP64_LOCATOR_LENGTH, 'zip64Locator');
  if (!locator) {
    const end = requireRecord(bytes, endOffset, 'end');
    return { entryCount: end.skipBytes(6).readUnsigned(2), offset: end.skipBytes(4).readUnsigned(4) };
  }
  const end = requireRecord(bytes, locator.skipBytes(4).readUnsigned(8), 'zip64End');
  return { entryCount: end.skipBytes(28).readUnsigned(8), offset: end.skipBytes(8).readUnsigned(8) };
}

/** Replaces each marker in `values` with the next value of the Zip64 extra field. */
function resolveZip64Values(values: number[], extraFields: Bytes): number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  const reader = new ByteReader(extraFields);
  while (reader.readUnsigned(2) !== ZIP64_FIELD_ID) reader.skipBytes(reader.readUnsigned(2));
  reader.skipBytes(2);
  return values.map((value) => (value === ZIP64_MARKER ? reader.readUnsigned(8) : value));
}

function readCentralHeader(reader: ByteReader): ZipHeader {
  const flags = reader.skipBytes(4).readUnsigned(2);
  const compressionMethod = reader.readUnsigned(2);
  const checksum = reader.skipBytes(4).readUnsigned(4);
  const shortCompressedSize = reader.readUnsigned(4);
  const shortSize = reader.readUnsigned(4);
  const nameLength = reader.readUnsigned(2);
  const extraLength = reader.readUnsigned(2);
  const commentLength = reader.readUnsigned(2);
  const shortOffset = reader.skipBytes(8).readUnsigned(4);
  const nameBytes = reader.readBytes(nameLength);
  const [sizeBytes = 0, compressedSizeBytes = 0, localHeaderOffset = 0] = resolveZip64Values(
    [shortSize, shortCompressedSize, shortOffset],
    reader.readBytes(extraLength),
  );
  reader.skipBytes(commentLength);
  const isEncrypted = (flags & 1) === 1;
  return {
    nameBytes,
    isEncrypted,
    compressionMethod,
    checksum,
    sizeBytes,
    compressedSizeBytes,
    localHeaderOffset,
  };
}

/** Yields the header of each entry in the central directory. Throws `ImportError`. */
export function* readZipHeaders(bytes: Bytes): Generator<ZipHeader> {
  const directory = locateDirectory(bytes);
  assertWithinLimit('itemCount', directory.entryCount);
  for (let index = 0, { offset } = directory; index < directory.entryCount; index += 1) {
    const reader = requireRecord(bytes, offset, 'centralHeader');
    yield readCentralHeader(reader);
    offset += reader.offset;
  }
}

/** Returns a view of the entry's compressed content. Throws `ImportError`. */
export function getCompressedBytes(bytes: Bytes, header: ZipHeader): Bytes {
  const reader = requireRecord(bytes, header.localHeaderOffset, 'localHeader');
  const nameLength = reader.skipBytes(22).readUnsigned(2);
  const extraLength = reader.readUnsigned(2);
  return reader.skipBytes(nameLength + extraLength).readBytes(header.compressedSizeBytes);
}
