import { hex } from '@scure/base';

import type { Login } from '../../entries/entry';
import { addToPasswordHistory } from '../../entries/passwordHistory';
import { OtpError } from '../../otp/otpParameters';
import type { ByteCodec } from '../../ports/crypto';
import { decodeWrappedBase64 } from '../base64';
import type { ImportedItem, UnsupportedReason } from '../importedItem';
import type { ImportContext } from '../importer';
import { createCustomField, createLogin, createUnsupported } from '../itemBuilders';
import { findChildren, findElement, getText, type MarkupElement } from '../markup';
import { decodeUnsigned } from '../byteReader';
import { isOtpSecretField, readOtpFields } from './otpFields';

const FIELD_NAME_BY_CODE: Record<string, string> = {
  T: 'Title',
  U: 'UserName',
  P: 'Password',
  A: 'URL',
  N: 'Notes',
};
const STANDARD_FIELD_NAMES = new Set(Object.values(FIELD_NAME_BY_CODE));
const REFERENCE_PATTERN = /^\{REF:([TUPAN])@I:([\dA-F]{32})\}$/i;
const MAX_REFERENCE_DEPTH = 10;
const PASSKEY_FIELD_PREFIX = 'KPEX_PASSKEY_';
const SECONDS_FROM_YEAR_1_TO_1970 = 62_135_596_800;
const MAX_TIME_MS = Date.UTC(9999, 11, 31);

interface GroupedEntry {
  entry: MarkupElement;
  groupPath: string[];
  isDeleted: boolean;
}

function collectEntries(
  group: MarkupElement,
  parent: Omit<GroupedEntry, 'entry'>,
  recycleBinId: string | null,
) {
  const entries = findChildren(group, 'Entry').map((entry): GroupedEntry => ({ entry, ...parent }));
  for (const child of findChildren(group, 'Group')) {
    const groupPath = [...parent.groupPath, getText(child, 'Name')];
    const isDeleted = parent.isDeleted || getText(child, 'UUID') === recycleBinId;
    for (const entry of collectEntries(child, { groupPath, isDeleted }, recycleBinId)) entries.push(entry);
  }
  return entries;
}

function readValues(entry: MarkupElement): Map<string, string> {
  return new Map(
    findChildren(entry, 'String').map((field) => [getText(field, 'Key'), getText(field, 'Value')]),
  );
}

/** KDBX 3 stores ISO 8601; KDBX 4 stores the seconds since year 1 as a Base64 integer. */
function readTime(entry: MarkupElement, name: string, codec: ByteCodec): number | null {
  const text = getText(entry, 'Times', name).trim();
  const timeMs = /^[A-Za-z\d+/]{11}=$/.test(text)
    ? (decodeUnsigned(codec.decodeBase64(text)) - SECONDS_FROM_YEAR_1_TO_1970) * 1000
    : Date.parse(text);
  return timeMs >= 0 && timeMs <= MAX_TIME_MS ? timeMs : null;
}

/** A cloned entry holds references to the fields of its original instead of their values. */
function resolveReference(value: string, entriesById: ReadonlyMap<string, MarkupElement>, depth = 0): string {
  const [, code = '', id = ''] = REFERENCE_PATTERN.exec(value) ?? [];
  const target = entriesById.get(id.toLowerCase());
  if (!target || depth === MAX_REFERENCE_DEPTH) return value;
  const targetValue = readValues(target).get(FIELD_NAME_BY_CODE[code.toUpperCase()] ?? '') ?? '';
  return resolveReference(targetValue, entriesById, depth + 1);
}

function readPasswordHistory(entry: MarkupElement, codec: ByteCodec): Login['passwordHistory'] {
  const readVersion = (version: MarkupElement) => ({
    password: readValues(version).get('Password') ?? '',
    modifiedAt: readTime(version, 'LastModificationTime', codec) ?? 0,
  });
  const olderVersions = findChildren(findElement(entry, 'History'), 'Entry').map(readVersion);
  const versions = [...olderVersions.sort((a, b) => a.modifiedAt - b.modifiedAt), readVersion(entry)];
  return versions.reduce<Login['passwordHistory']>((history, { password, modifiedAt }, index) => {
    const previousPassword = versions[index - 1]?.password;
    const isChanged = previousPassword && previousPassword !== password;
    return isChanged ? addToPasswordHistory(history, previousPassword, modifiedAt) : history;
  }, []);
}

function readCustomFields(entry: MarkupElement, otpFieldPattern: RegExp | undefined, codec: ByteCodec) {
  const fields = findChildren(entry, 'String')
    .map((field) => {
      const name = getText(field, 'Key');
      const isProtected = findElement(field, 'Value')?.attributes.Protected?.toLowerCase() === 'true';
      return createCustomField(name, getText(field, 'Value'), isProtected || isOtpSecretField(name));
    })
    .filter(({ name }) => !STANDARD_FIELD_NAMES.has(name) && !name.startsWith(PASSKEY_FIELD_PREFIX))
    .filter(({ name }) => !otpFieldPattern?.test(name));

  const tags = getText(entry, 'Tags');
  if (tags) fields.push(createCustomField('Tags', tags));
  const expiresAt =
    getText(entry, 'Times', 'Expires') === 'True' ? readTime(entry, 'ExpiryTime', codec) : null;
  if (expiresAt !== null)
    fields.push(createCustomField('Expires', new Date(expiresAt).toISOString().slice(0, 10)));
  return fields;
}

function convertEntry(
  { entry, groupPath }: GroupedEntry,
  entriesById: ReadonlyMap<string, MarkupElement>,
  codec: ByteCodec,
): ImportedItem[] {
  const values = readValues(entry);
  const getValue = (name: string) => resolveReference(values.get(name) ?? '', entriesById);
  const omittedParts: UnsupportedReason[] = [];
  if (findElement(entry, 'Binary')) omittedParts.push('attachment');
  if ([...values.keys()].some((name) => name.startsWith(PASSKEY_FIELD_PREFIX))) omittedParts.push('passkey');

  // The fields of a code that cannot be used stay on the login as custom fields.
  let otpFields: ReturnType<typeof readOtpFields> = null;
  try {
    otpFields = readOtpFields(values, { issuer: getValue('Title'), label: getValue('UserName') });
  } catch (error) {
    if (!(error instanceof OtpError)) throw error;
    omittedParts.push(error.reason);
  }

  const login = createLogin({
    title: getValue('Title'),
    username: getValue('UserName'),
    password: getValue('Password'),
    url: getValue('URL'),
    notes: getValue('Notes'),
    categoryName: groupPath.join('/') || null,
    otp: otpFields?.otp ?? null,
    customFields: readCustomFields(entry, otpFields?.fieldPattern, codec),
    passwordHistory: readPasswordHistory(entry, codec),
    createdAt: readTime(entry, 'CreationTime', codec),
    updatedAt: readTime(entry, 'LastModificationTime', codec),
  });
  return [
    login,
    ...omittedParts.map((reason) => createUnsupported(login.title, reason, { isPartial: true })),
  ];
}

/** Converts the entries of a `KeePassFile` element whose protected values are decrypted. */
export async function convertEntries(database: MarkupElement, { crypto, yieldIfDue }: ImportContext) {
  const hasRecycleBin = getText(database, 'Meta', 'RecycleBinEnabled') !== 'False';
  const recycleBinId = (hasRecycleBin && getText(database, 'Meta', 'RecycleBinUUID')) || null;
  const entries = findChildren(findElement(database, 'Root'), 'Group').flatMap((rootGroup) =>
    collectEntries(rootGroup, { groupPath: [], isDeleted: false }, recycleBinId),
  );

  const entriesById = new Map<string, MarkupElement>();
  for (const { entry } of entries) {
    const id = hex.encode(decodeWrappedBase64(getText(entry, 'UUID'), crypto));
    if (id) entriesById.set(id, entry);
    await yieldIfDue();
  }

  const items: ImportedItem[] = [];
  for (const groupedEntry of entries) {
    if (!groupedEntry.isDeleted) items.push(...convertEntry(groupedEntry, entriesById, crypto));
    await yieldIfDue();
  }
  return items;
}
