import { z } from 'zod';

import { encodeUtf8 } from '../../crypto/bytes';
import { WrongPasswordError } from '../../crypto/passwordKeys';
import type { Bytes } from '../../ports/crypto';
import {
  type ImportContext,
  type Importer,
  parseDecryptedJson,
  parseStructure,
  requirePassword,
} from '../importer';
import { ImportError } from '../importError';
import type { InputFile } from '../inputFile';
import { IMPORT_LIMITS } from '../limits';
import { convertAccountRecords } from './accountRecords';
import { decryptAesGcm } from './aesGcm';

const SALT_OFFSET = 4;
const NONCE_OFFSET = 16;
const NONCE_LENGTH = 12;

const entrySchema = z.object({
  secret: z.string(),
  label: z.string(),
  type: z.string(),
  issuer: z.string().nullish(),
  algorithm: z.string().nullish(),
  digits: z.number().nullish(),
  period: z.number().nullish(),
});

/**
 * A backup starts with a PBKDF2 iteration count and a salt. One from before andOTP 0.6.3 starts with its
 * random nonce instead, which is recognisable as an implausible count, and its key is the password's hash.
 */
async function deriveKey(bytes: Bytes, context: ImportContext): Promise<{ key: Bytes; body: Bytes }> {
  const { crypto } = context;
  const password = encodeUtf8(requirePassword(context));
  const iterationCount = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
  if (iterationCount === 0 || iterationCount > IMPORT_LIMITS.pbkdf2IterationCount.maximum) {
    return { key: await crypto.computeDigest('SHA-256', password), body: bytes };
  }
  const salt = bytes.slice(SALT_OFFSET, NONCE_OFFSET);
  const key = await crypto.derivePbkdf2({ password, salt, iterationCount, hash: 'SHA-1', outputLength: 32 });
  return { key, body: bytes.subarray(NONCE_OFFSET) };
}

async function decryptBackup({ bytes }: InputFile, context: ImportContext): Promise<unknown> {
  if (bytes.length < NONCE_OFFSET + NONCE_LENGTH) throw new ImportError('damaged', 'the backup is truncated');
  const { key, body } = await deriveKey(bytes, context);
  const plaintext = await decryptAesGcm(
    context.crypto,
    key,
    body.slice(0, NONCE_LENGTH),
    body.slice(NONCE_LENGTH),
  );
  if (!plaintext) throw new WrongPasswordError();
  return parseDecryptedJson(plaintext, context);
}

export const andOtpImporter: Importer = {
  format: 'andotp',

  detectFile(file) {
    const json = file.getJson();
    if (Array.isArray(json)) return json.slice(0, 10).some((record) => entrySchema.safeParse(record).success);
    return /\.json.*\.aes$/i.test(file.name);
  },

  async readItems(file, context) {
    const records = file.getJson() ?? (await decryptBackup(file, context));
    return convertAccountRecords(
      parseStructure(z.array(z.unknown()), records),
      entrySchema,
      context.yieldIfDue,
    );
  },
};
