import { z } from 'zod';

import { concatBytes, encodeUtf8 } from '../../crypto/bytes';
import { WrongPasswordError } from '../../crypto/passwordKeys';
import type { Bytes, CryptoPort } from '../../ports/crypto';
import { type ImportContext, parseStructure, requirePassword } from '../importer';
import { ImportError } from '../importError';
import { assertMemoryHardKdfCost, assertWithinLimit } from '../limits';
import { getNestedValue } from './sourceValues';

const KEY_LENGTH = 32;
const KDF_TYPES = { pbkdf2: 0, argon2id: 1 };

const envelopeSchema = z.object({
  salt: z.string().min(1),
  kdfType: z.int().default(KDF_TYPES.pbkdf2),
  kdfIterations: z.int().positive(),
  encKeyValidation_DO_NOT_EDIT: z.string(),
  data: z.string(),
});
const argon2CostSchema = z.object({ kdfMemory: z.int().positive(), kdfParallelism: z.int().positive() });

/** Checks the cost before the password is requested. The salt is the text itself, not its Base64 decoding. */
async function deriveMasterKey(json: unknown, context: ImportContext): Promise<Bytes> {
  const { kdfType, kdfIterations: iterationCount, salt } = parseStructure(envelopeSchema, json);
  if (kdfType === KDF_TYPES.pbkdf2) {
    assertWithinLimit('pbkdf2IterationCount', iterationCount);
    return context.crypto.derivePbkdf2({
      password: encodeUtf8(requirePassword(context)),
      salt: encodeUtf8(salt),
      iterationCount,
      hash: 'SHA-256',
      outputLength: KEY_LENGTH,
    });
  }
  if (kdfType !== KDF_TYPES.argon2id) {
    throw new ImportError('unsupportedEncryption', `kdfType must be 0 or 1, got ${kdfType}`);
  }
  const { kdfMemory, kdfParallelism } = parseStructure(argon2CostSchema, json);
  const cost = { memoryKib: kdfMemory * 1024, iterationCount, parallelism: kdfParallelism };
  assertMemoryHardKdfCost(cost);
  return context.memoryHardKdf.deriveArgon2({
    ...cost,
    variant: 'argon2id',
    version: 0x13,
    password: encodeUtf8(requirePassword(context)),
    salt: await context.crypto.computeDigest('SHA-256', encodeUtf8(salt)),
    outputLength: KEY_LENGTH,
  });
}

/** HKDF-Expand for a single output block. */
function expandKey(crypto: CryptoPort, masterKey: Bytes, info: string): Promise<Bytes> {
  return crypto.computeHmac('SHA-256', masterKey, encodeUtf8(`${info}\x01`));
}

/** Splits `2.<iv>|<ciphertext>|<mac>`, Bitwarden's notation for AES-256-CBC with HMAC-SHA256. */
function parseEncryptedString(crypto: CryptoPort, text: string) {
  if (!text.startsWith('2.')) throw new ImportError('unsupportedEncryption', 'the encryption type must be 2');
  const [iv = '', ciphertext = '', mac = ''] = text.slice(2).split('|');
  try {
    return { iv: crypto.decodeBase64(iv), ciphertext: crypto.decodeBase64(ciphertext), mac };
  } catch {
    throw new ImportError('damaged', 'an encrypted string is not Base64');
  }
}

/** Returns the plaintext of a password-protected export. */
export async function decryptBitwardenExport(json: unknown, context: ImportContext): Promise<Bytes> {
  if (getNestedValue(json, 'passwordProtected') !== true) {
    throw new ImportError('unsupportedEncryption', 'the export is encrypted with the account key');
  }
  const { crypto } = context;
  const envelope = parseStructure(envelopeSchema, json);
  const validation = parseEncryptedString(crypto, envelope.encKeyValidation_DO_NOT_EDIT);
  const data = parseEncryptedString(crypto, envelope.data);

  const masterKey = await deriveMasterKey(json, context);
  const encryptionKey = await expandKey(crypto, masterKey, 'enc');
  const macKey = await expandKey(crypto, masterKey, 'mac');
  const isAuthentic = async ({ iv, ciphertext, mac }: typeof data) =>
    crypto.encodeBase64(await crypto.computeHmac('SHA-256', macKey, concatBytes([iv, ciphertext]))) === mac;
  try {
    if (await isAuthentic(data)) return await crypto.decryptAesCbc(encryptionKey, data.iv, data.ciphertext);
    if (await isAuthentic(validation)) throw new ImportError('damaged', 'the MAC of data does not match');
    throw new WrongPasswordError();
  } finally {
    for (const key of [masterKey, encryptionKey, macKey]) key.fill(0);
  }
}
