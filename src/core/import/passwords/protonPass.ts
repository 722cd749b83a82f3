import { z } from 'zod';

import type { ImportedItem } from '../importedItem';
import { type Importer, parseStructure } from '../importer';
import { ImportError } from '../importError';
import type { InputFile } from '../inputFile';
import { assertWithinLimit } from '../limits';
import { convertRecord, rejectRecord } from './convertRecord';
import {
  collectItems,
  createField,
  createRoleMap,
  flattenFields,
  type SourceField,
  type SourceRecord,
} from './sourceRecord';
import {
  booleanSchema,
  createListSchema,
  getNestedValue,
  isObject,
  parseTimestamp,
  textSchema,
} from './sourceValues';

const TRASHED_STATE = '2';

export const PROTON_RECORD_TYPES = new Map<string, SourceRecord['type']>([
  ['login', 'login'],
  ['note', 'note'],
  ['creditcard', 'card'],
  ['identity', 'identity'],
]);

const CONTENT_ROLES = createRoleMap({
  username: 'username',
  email: 'email',
  password: 'password',
  URL: 'url',
  totpUri: 'otp',
  cardholderName: 'holder',
  number: 'cardNumber',
  verificationNumber: 'securityCode',
  expirationDate: 'cardExpiry',
  fullName: 'fullName',
  firstName: 'firstName',
  middleName: 'middleName',
  lastName: 'lastName',
  passportNumber: 'passportNumber',
  licenseNumber: 'licenceNumber',
  socialSecurityNumber: 'socialSecurityNumber',
});
const RENAMED_KEYS = new Map([
  ['itemUsername', 'username'],
  ['itemEmail', 'email'],
  ['urls', 'URL'],
]);
/** Passkeys are reported separately; the others hold no user data. */
const SKIPPED_KEYS = new Set(['passkeys', 'cardType', 'sectionName']);

const extraFieldSchema = z.object({
  fieldName: textSchema,
  type: z.string(),
  data: z.record(z.string(), textSchema),
});

/** Returns the fields of an item's content, in which custom fields and sections can appear at any level. */
export function readProtonFields(key: string, value: unknown, depth = 1): SourceField[] {
  assertWithinLimit('nestingDepth', depth);
  if (SKIPPED_KEYS.has(key)) return [];
  if (!isObject(value)) return flattenFields(RENAMED_KEYS.get(key) ?? key, value, CONTENT_ROLES);

  const extraField = 'fieldName' in value ? extraFieldSchema.safeParse(value).data : undefined;
  if (extraField) {
    const { fieldName: name, type, data } = extraField;
    const isHidden = type === 'hidden' || type === 'totp';
    return [
      { name, value: Object.values(data).join('\n'), isHidden, role: type === 'totp' ? 'otp' : undefined },
    ];
  }
  return Object.entries(value).flatMap(([childKey, child]) =>
    readProtonFields(Array.isArray(value) ? key : childKey, child, depth + 1),
  );
}

const exportSchema = z.object({
  vaults: z.record(z.string(), z.object({ name: textSchema, items: createListSchema(z.unknown()) })),
});

const itemSchema = z.object({
  state: textSchema,
  pinned: booleanSchema,
  aliasEmail: textSchema,
  createTime: textSchema,
  modifyTime: textSchema,
  files: createListSchema(z.unknown()),
  data: z.object({
    type: z.string(),
    metadata: z.object({ name: textSchema, note: textSchema }),
    extraFields: createListSchema(z.unknown()),
    content: z.record(z.string(), z.unknown()).nullish(),
  }),
});

function convertItem(value: unknown, vaultName: string): ImportedItem[] {
  const { data: item } = itemSchema.safeParse(value);
  if (!item) return rejectRecord(getNestedValue(value, 'data', 'metadata', 'name'));
  if (item.state === TRASHED_STATE) return [];
  const { type, metadata, content, extraFields } = item.data;
  return convertRecord({
    type: PROTON_RECORD_TYPES.get(type.trim().toLowerCase()) ?? 'other',
    title: metadata.name,
    notes: metadata.note,
    categoryName: vaultName,
    isFavorite: item.pinned,
    createdAt: parseTimestamp(item.createTime),
    updatedAt: parseTimestamp(item.modifyTime),
    fields: [
      ...createField('Email', item.aliasEmail),
      ...readProtonFields('content', content),
      ...readProtonFields('extraFields', extraFields),
    ],
    hasPasskey: !!getNestedValue(content, 'passkeys', '0'),
    hasAttachment: item.files.length > 0,
  });
}

function findDataEntry(file: InputFile) {
  return file.getZipEntries().find(({ path }) => /(^|\/)Proton Pass\/data\.(json|pgp)$/.test(path));
}

function isPgpMessage(file: InputFile): boolean {
  return file.extension === 'pgp' || !!file.getText()?.startsWith('-----BEGIN PGP MESSAGE-----');
}

export const protonPassImporter: Importer = {
  format: 'proton-pass',
  detectFile: (file) => !!findDataEntry(file) || file.hasJsonKeys('vaults') || isPgpMessage(file),

  async readItems(file, { yieldIfDue }) {
    const dataEntry = findDataEntry(file);
    const dataFile = dataEntry ? await file.openZipEntry(dataEntry, yieldIfDue) : file;
    if (isPgpMessage(dataFile)) throw new ImportError('unsupportedEncryption', 'the file is PGP-encrypted');
    const { vaults } = parseStructure(exportSchema, dataFile.getJson());
    const sources = Object.values(vaults).flatMap(({ name, items }) =>
      items.map((item) => ({ item, vaultName: name })),
    );
    return collectItems(sources, yieldIfDue, ({ item, vaultName }) => convertItem(item, vaultName));
  },
};
