import { hex } from '@scure/base';

import type { ByteCodec, Bytes } from '../../ports/crypto';
import { ImportError } from '../importError';
import { assertMemoryHardKdfCost, assertWithinLimit } from '../limits';
import { ByteReader, decodeUnsigned, requireField } from '../byteReader';
import type { KdfParameters } from './keyDerivation';

export const KEEPASS_SIGNATURE = 0x9aa2d903;
const KDBX_SIGNATURE = 0xb54bfb67;

export const HEADER_FIELDS = {
  cipherId: 2,
  compression: 3,
  masterSeed: 4,
  transformSeed: 5,
  transformRounds: 6,
  iv: 7,
  innerStreamKey: 8,
  streamStartBytes: 9,
  innerStreamId: 10,
  kdfParameters: 11,
} as const;

const AES_CIPHER_ID = '31c1f2e6bf714350be5805216afc5aff';
const CHACHA20_CIPHER_ID = 'd6038a2b8b6f4cb5a524339a31dbb59a';
const TWOFISH_CIPHER_ID = 'ad68f29f576f4bb9a36ad47af965346c';
const KDF_BY_ID: Partial<Record<string, KdfParameters['variant']>> = {
  c9d9f39a628a4460bf740d08c18a4fea: 'aes',
  // KeePassXC's own identifier for the same function.
  '7c02bb8279a74ac0927d114a00648238': 'aes',
  ef636ddf8c29444b91f7a9a403e30a0c: 'argon2d',
  '9e298b1956db4773b23dfc3ec6f0a1e6': 'argon2id',
};

export interface KdbxHeader {
  majorVersion: 3 | 4;
  cipher: 'aes' | 'chacha20';
  isCompressed: boolean;
  masterSeed: Bytes;
  iv: Bytes;
  kdf: KdfParameters;
  fields: ReadonlyMap<number, Bytes>;
  /** The header as stored, which the format authenticates. */
  bytes: Bytes;
}

function parseCipher(cipherId: string): KdbxHeader['cipher'] {
  if (cipherId === AES_CIPHER_ID) return 'aes';
  if (cipherId === CHACHA20_CIPHER_ID) return 'chacha20';
  if (cipherId === TWOFISH_CIPHER_ID) throw new ImportError('twofish', 'the cipher must be AES or ChaCha20');
  throw new ImportError('unsupportedEncryption', `the cipher must be AES or ChaCha20, got id ${cipherId}`);
}

function parseVariantDictionary(bytes: Bytes, codec: ByteCodec): Map<string, Bytes> {
  const reader = new ByteReader(bytes);
  const values = new Map<string, Bytes>();
  const formatVersion = reader.readUnsigned(2) >> 8;
  if (formatVersion > 1) {
    throw new ImportError('unsupportedVersion', `the dictionary version must be 1, got ${formatVersion}`);
  }
  while (reader.readUnsigned(1) !== 0) {
    const name = codec.decodeUtf8(reader.readBytes(reader.readUnsigned(4)));
    values.set(name, reader.readBytes(reader.readUnsigned(4)));
  }
  return values;
}

function createAesKdfParameters(seed: Bytes, roundCountBytes: Bytes): KdfParameters {
  const roundCount = decodeUnsigned(roundCountBytes);
  assertWithinLimit('aesKdfRoundCount', roundCount);
  return { variant: 'aes', seed, roundCount };
}

function parseKdfParameters(values: ReadonlyMap<string, Bytes>): KdfParameters {
  const variant = KDF_BY_ID[hex.encode(requireField(values, '$UUID', 16))];
  if (!variant)
    throw new ImportError('unsupportedEncryption', 'the KDF must be AES-KDF, Argon2d or Argon2id');
  if (variant === 'aes')
    return createAesKdfParameters(requireField(values, 'S', 32), requireField(values, 'R', 8));

  const salt = requireField(values, 'S');
  const version = decodeUnsigned(requireField(values, 'V', 4));
  const cost = {
    iterationCount: decodeUnsigned(requireField(values, 'I', 8)),
    memoryKib: Math.floor(decodeUnsigned(requireField(values, 'M', 8)) / 1024),
    parallelism: decodeUnsigned(requireField(values, 'P', 4)),
  };
  assertMemoryHardKdfCost(cost);
  const isCostValid =
    cost.iterationCount >= 1 && cost.parallelism >= 1 && cost.memoryKib >= 8 * cost.parallelism;
  if (!isCostValid || salt.length < 8 || (version !== 0x10 && version !== 0x13)) {
    throw new ImportError('damaged', 'the Argon2 parameters are outside the ranges of RFC 9106');
  }
  return { variant, version, salt, ...cost };
}

/** Refuses an unsupported version, cipher or KDF cost before a password is needed. */
export function parseHeader(fileBytes: Bytes, codec: ByteCodec): KdbxHeader {
  const reader = new ByteReader(fileBytes);
  reader.readBytes(4);
  if (reader.readUnsigned(4) !== KDBX_SIGNATURE) {
    throw new ImportError('unsupportedVersion', 'the file is a KeePass 1 database, not KDBX');
  }
  const majorVersion = reader.readUnsigned(4) >>> 16;
  if (majorVersion !== 3 && majorVersion !== 4) {
    throw new ImportError('unsupportedVersion', `the KDBX version must be 3 or 4, got ${majorVersion}`);
  }

  const fields = reader.readFields(majorVersion === 3 ? 2 : 4);
  const cipher = parseCipher(hex.encode(requireField(fields, HEADER_FIELDS.cipherId, 16)));
  const kdf =
    majorVersion === 3
      ? createAesKdfParameters(
          requireField(fields, HEADER_FIELDS.transformSeed, 32),
          requireField(fields, HEADER_FIELDS.transformRounds, 8),
        )
      : parseKdfParameters(parseVariantDictionary(requireField(fields, HEADER_FIELDS.kdfParameters), codec));
  return {
    majorVersion,
    cipher,
    kdf,
    isCompressed: decodeUnsigned(requireField(fields, HEADER_FIELDS.compression, 4)) !== 0,
    masterSeed: requireField(fields, HEADER_FIELDS.masterSeed, 32),
    iv: requireField(fields, HEADER_FIELDS.iv, cipher === 'aes' ? 16 : 12),
    fields,
    bytes: fileBytes.subarray(0, reader.offset),
  };
}
