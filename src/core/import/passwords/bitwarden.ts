import { z } from 'zod';

import type { YieldIfDue } from '../../async/timeSlicing';
import { DOCUMENT_TYPES } from '../../entries/entry';
import type { ImportedItem } from '../importedItem';
import { type ImportContext, type Importer, parseDecryptedJson, parseStructure } from '../importer';
import type { InputFile } from '../inputFile';
import { createUnsupported } from '../itemBuilders';
import { decryptBitwardenExport } from './bitwardenEncryption';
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

const RECORD_TYPES: Record<number, SourceRecord['type']> = {
  1: 'login',
  2: 'note',
  3: 'card',
  4: 'identity',
};
const FIELD_TYPES = { hidden: '1', linked: '3' };

const CONTENT_ROLES = createRoleMap({
  cardholderName: 'holder',
  number: 'cardNumber',
  expMonth: 'expiryMonth',
  expYear: 'expiryYear',
  code: 'securityCode',
  brand: 'brand',
  firstName: 'firstName',
  middleName: 'middleName',
  lastName: 'lastName',
  passportNumber: 'passportNumber',
  licenseNumber: 'licenceNumber',
  ssn: 'socialSecurityNumber',
});

/** This app's export writes the identity fields that Bitwarden lacks as custom fields. */
const IDENTITY_FIELD_ROLES = createRoleMap({
  'Document type': 'documentType',
  'Document number': 'documentNumber',
  Issuer: 'issuer',
  'Expiry date': 'expiryDate',
});

const groupListSchema = createListSchema(z.object({ id: textSchema, name: textSchema }));
const exportSchema = z.object({
  folders: groupListSchema,
  collections: groupListSchema,
  items: z.array(z.unknown()),
});

const itemSchema = z.looseObject({
  type: z.coerce.number(),
  name: textSchema,
  notes: textSchema,
  favorite: booleanSchema,
  folderId: textSchema,
  collectionIds: createListSchema(textSchema),
  creationDate: textSchema,
  revisionDate: textSchema,
  deletedDate: textSchema,
  fields: createListSchema(z.object({ name: textSchema, value: textSchema, type: textSchema })),
  passwordHistory: createListSchema(z.object({ password: textSchema, lastUsedDate: textSchema })),
  attachments: createListSchema(z.unknown()),
  secureNote: z.unknown().optional(),
  login: z
    .object({
      username: textSchema,
      password: textSchema,
      totp: textSchema,
      uri: textSchema,
      uris: createListSchema(z.object({ uri: textSchema })),
      fido2Credentials: createListSchema(z.unknown()),
    })
    .nullish(),
});

type BitwardenItem = z.infer<typeof itemSchema>;

/** Only the first field of each name belongs to the document; later ones are the user's own. */
function assignIdentityRoles(customFields: SourceField[]): SourceField[] {
  const unassignedRoles = new Map(IDENTITY_FIELD_ROLES);
  return customFields.map((field) => {
    const role = unassignedRoles.get(field.name);
    unassignedRoles.delete(field.name);
    return { ...field, role };
  });
}

function readFields(item: BitwardenItem): SourceField[] {
  const { login } = item;
  const loginFields = login
    ? [
        ...createField('Username', login.username, 'username'),
        ...createField('Password', login.password, 'password'),
        ...[login, ...login.uris].flatMap(({ uri }) => createField('URL', uri, 'url')),
        ...createField('One-time code', login.totp, 'otp'),
      ]
    : [];
  // Every other type keeps its content in an object named after it: card, identity, sshKey and so on.
  const contentFields = Object.entries(item)
    .filter(([key, value]) => isObject(value) && !Object.hasOwn(itemSchema.shape, key))
    .flatMap(([key, value]) => flattenFields(key, value, CONTENT_ROLES));
  // A linked field only points at another field of the same item.
  const customFields = item.fields
    .filter(({ type }) => type !== FIELD_TYPES.linked)
    .map(({ name, value, type }) => ({
      name,
      value,
      isHidden: type === FIELD_TYPES.hidden,
    }));
  const isExportedByThisApp =
    RECORD_TYPES[item.type] === 'identity' &&
    customFields.some(
      ({ name, value }) => name === 'Document type' && DOCUMENT_TYPES.some((type) => type === value),
    );
  return [
    ...loginFields,
    ...contentFields,
    ...(isExportedByThisApp ? assignIdentityRoles(customFields) : customFields),
  ];
}

function convertItem(value: unknown, groupNamesById: ReadonlyMap<string, string>): ImportedItem[] {
  const { data: item } = itemSchema.safeParse(value);
  if (!item) return rejectRecord(getNestedValue(value, 'name'));
  if (item.deletedDate) return [];
  return convertRecord({
    type: RECORD_TYPES[item.type] ?? 'other',
    title: item.name,
    notes: item.notes,
    categoryName: groupNamesById.get(item.folderId) ?? groupNamesById.get(item.collectionIds[0] ?? '') ?? '',
    isFavorite: item.favorite,
    createdAt: parseTimestamp(item.creationDate),
    updatedAt: parseTimestamp(item.revisionDate),
    fields: readFields(item),
    passwordHistory: item.passwordHistory.map(({ password, lastUsedDate }) => ({
      password,
      replacedAt: parseTimestamp(lastUsedDate) ?? 0,
    })),
    hasPasskey: !!item.login?.fido2Credentials.length,
    hasAttachment: item.attachments.length > 0,
  });
}

function isBitwardenJson(file: InputFile): boolean {
  if (file.hasJsonKeys('encKeyValidation_DO_NOT_EDIT')) return true;
  const items = getNestedValue(file.getJson(), 'items');
  return (
    Array.isArray(items) &&
    (['encrypted', 'folders', 'collections'].some((key) => file.hasJsonKeys(key)) ||
      typeof getNestedValue(items[0], 'type') === 'number')
  );
}

/** The export with attachments is a zip file that holds the JSON as `data.json`. */
async function openJsonFile(file: InputFile, yieldIfDue: YieldIfDue): Promise<InputFile> {
  const entry = file.getZipEntries().find(({ path }) => path === 'data.json');
  return entry ? file.openZipEntry(entry, yieldIfDue) : file;
}

async function readExport(file: InputFile, context: ImportContext): Promise<unknown> {
  const json = file.getJson();
  if (getNestedValue(json, 'encrypted') !== true) return json;
  return parseDecryptedJson(await decryptBitwardenExport(json, context), context);
}

export const bitwardenImporter: Importer = {
  format: 'bitwarden-json',
  detectFile: async (file, yieldIfDue) => isBitwardenJson(await openJsonFile(file, yieldIfDue)),

  async readItems(file, context) {
    const json = await readExport(await openJsonFile(file, context.yieldIfDue), context);
    const { folders, collections, items } = parseStructure(exportSchema, json);
    const groupNamesById = new Map([...folders, ...collections].map(({ id, name }) => [id, name]));
    const attachments = file
      .getZipEntries()
      .filter(({ path }) => path.startsWith('attachments/'))
      .map(({ path }) =>
        createUnsupported(path.slice('attachments/'.length), 'attachment', { isPartial: true }),
      );
    const importedItems = await collectItems(items, context.yieldIfDue, (item) =>
      convertItem(item, groupNamesById),
    );
    return [...importedItems, ...attachments];
  },
};
