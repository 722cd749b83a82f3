import { hex } from '@scure/base';
import { z } from 'zod';

import { concatBytes, encodeUtf8 } from '../../crypto/bytes';
import { WrongPasswordError } from '../../crypto/passwordKeys';
import type { Bytes } from '../../ports/crypto';
import { decodeWrappedBase64 } from '../base64';
import {
  type ImportContext,
  type Importer,
  parseDecryptedJson,
  parseStructure,
  requirePassword,
} from '../importer';
import { ImportError } from '../importError';
import type { InputFile } from '../inputFile';
import { assertMemoryHardKdfCost } from '../limits';
import { convertAccountRecords } from './accountRecords';
import { decryptAesGcm } from './aesGcm';

const PASSWORD_SLOT_TYPE = 1;
const MAX_SLOT_COUNT = 16;
const SCRYPT_BLOCK_SIZE_BYTES = 128;

function createHexSchema(sizeBytes: number) {
  return z
    .hex()
    .length(sizeBytes * 2)
    .transform((text) => hex.decode(text) as Bytes);
}

const cipherParametersSchema = z.object({ nonce: createHexSchema(12), tag: createHexSchema(16) });

const passwordSlotSchema = z.object({
  key: createHexSchema(32),
  key_params: cipherParametersSchema,
  n: z.int().refine((cost) => cost > 1 && Number.isInteger(Math.log2(cost))),
  r: z.int().positive(),
  p: z.int().positive(),
  salt: createHexSchema(32),
});

const encryptedVaultSchema = z.object({
  header: z.object({
    slots: z.array(z.looseObject({ type: z.int() })).max(MAX_SLOT_COUNT),
    params: cipherParametersSchema,
  }),
  db: z.string(),
});

const entrySchema = z
  .object({
    type: z.string(),
    name: z.string().nullish(),
    issuer: z.string().nullish(),
    note: z.string().nullish(),
    info: z.object({
      secret: z.string(),
      algo: z.string().nullish(),
      digits: z.number().nullish(),
      period: z.number().nullish(),
    }),
  })
  .transform(({ name, info, ...entry }) => ({ ...entry, ...info, label: name, algorithm: info.algo }));

async function unwrapMasterKey(
  slots: z.infer<typeof passwordSlotSchema>[],
  context: ImportContext,
): Promise<Bytes> {
  if (slots.length === 0) throw new ImportError('unsupportedEncryption', 'the vault has no password slot');
  for (const { n, r, p } of slots) {
    const memoryKib = (n * r * SCRYPT_BLOCK_SIZE_BYTES) / 1024;
    assertMemoryHardKdfCost({ memoryKib, iterationCount: p * slots.length, parallelism: p });
  }

  const password = encodeUtf8(requirePassword(context));
  for (const { key, key_params: parameters, n, r, p, salt } of slots) {
    const cost = { cost: n, blockSize: r, parallelism: p };
    const slotKey = await context.memoryHardKdf.deriveScrypt({ password, salt, ...cost, outputLength: 32 });
    const masterKey = await decryptAesGcm(
      context.crypto,
      slotKey,
      parameters.nonce,
      concatBytes([key, parameters.tag]),
    );
    if (masterKey) return masterKey;
    await context.yieldIfDue();
  }
  throw new WrongPasswordError();
}

async function decryptDatabase(file: InputFile, context: ImportContext): Promise<unknown> {
  const { crypto } = context;
  const { header, db } = parseStructure(encryptedVaultSchema, file.getJson());
  const passwordSlots = header.slots.filter(({ type }) => type === PASSWORD_SLOT_TYPE);
  const masterKey = await unwrapMasterKey(
    parseStructure(z.array(passwordSlotSchema), passwordSlots),
    context,
  );
  const ciphertext = concatBytes([decodeWrappedBase64(db, crypto), header.params.tag]);
  const plaintext = await decryptAesGcm(crypto, masterKey, header.params.nonce, ciphertext);
  if (!plaintext) throw new ImportError('damaged', 'db failed authentication');
  return parseDecryptedJson(plaintext, context);
}

export const aegisImporter: Importer = {
  format: 'aegis',

  detectFile: (file) => file.hasJsonKeys('version', 'header', 'db'),

  async readItems(file, context) {
    const { version, db } = parseStructure(z.object({ version: z.int(), db: z.unknown() }), file.getJson());
    if (version > 1) throw new ImportError('unsupportedVersion', `version must be 1, got ${version}`);
    const database = typeof db === 'string' ? await decryptDatabase(file, context) : db;
    const { entries } = parseStructure(z.object({ entries: z.array(z.unknown()) }), database);
    return convertAccountRecords(entries, entrySchema, context.yieldIfDue);
  },
};
