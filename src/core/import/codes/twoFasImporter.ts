import { z } from 'zod';

import { encodeUtf8 } from '../../crypto/bytes';
import { WrongPasswordError } from '../../crypto/passwordKeys';
import { decodeWrappedBase64 } from '../base64';
import {
  type ImportContext,
  type Importer,
  parseDecryptedJson,
  parseStructure,
  requirePassword,
} from '../importer';
import { ImportError } from '../importError';
import { convertAccountRecords } from './accountRecords';
import { decryptAesGcm } from './aesGcm';

const PBKDF2_ITERATION_COUNT = 10_000;

const backupSchema = z.object({ services: z.unknown().optional(), servicesEncrypted: z.string().nullish() });

const serviceSchema = z
  .object({
    name: z.string().nullish(),
    secret: z.string(),
    otp: z
      .object({
        issuer: z.string().nullish(),
        account: z.string().nullish(),
        label: z.string().nullish(),
        tokenType: z.string().nullish(),
        algorithm: z.string().nullish(),
        digits: z.number().nullish(),
        period: z.number().nullish(),
      })
      .nullish(),
  })
  .transform(({ name, secret, otp }) => ({
    ...otp,
    secret,
    type: otp?.tokenType,
    // `name` is what 2FAS shows and lets the user edit; `issuer` is the value from the QR code.
    issuer: name || otp?.issuer,
    label: otp?.account ?? otp?.label,
  }));

async function decryptServices(servicesEncrypted: string, context: ImportContext): Promise<unknown> {
  const { crypto } = context;
  const [ciphertext, salt, nonce] = servicesEncrypted
    .split(':', 3)
    .map((part) => decodeWrappedBase64(part, crypto));
  if (!ciphertext || !salt || !nonce) {
    throw new ImportError('damaged', 'servicesEncrypted must have the form ciphertext:salt:nonce');
  }
  const key = await crypto.derivePbkdf2({
    password: encodeUtf8(requirePassword(context)),
    salt,
    iterationCount: PBKDF2_ITERATION_COUNT,
    hash: 'SHA-256',
    outputLength: 32,
  });
  const plaintext = await decryptAesGcm(crypto, key, nonce, ciphertext);
  if (!plaintext) throw new WrongPasswordError();
  return parseDecryptedJson(plaintext, context);
}

export const twoFasImporter: Importer = {
  format: '2fas',

  detectFile: (file) =>
    file.hasJsonKeys('services', 'schemaVersion') || file.hasJsonKeys('servicesEncrypted'),

  async readItems(file, context) {
    const { services, servicesEncrypted } = parseStructure(backupSchema, file.getJson());
    const records = servicesEncrypted ? await decryptServices(servicesEncrypted, context) : services;
    return convertAccountRecords(
      parseStructure(z.array(z.unknown()), records),
      serviceSchema,
      context.yieldIfDue,
    );
  },
};
