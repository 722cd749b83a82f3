import type { YieldIfDue } from '../../async/timeSlicing';
import type { CustomField, Identity, Login } from '../../entries/entry';
import type { ImportedItem } from '../importedItem';
import { assertWithinLimit } from '../limits';
import { formatFieldName, isObject } from './sourceValues';

export type FieldRole =
  | 'username'
  | 'email'
  | 'password'
  | 'url'
  | 'otp'
  | 'holder'
  | 'cardNumber'
  | 'cardExpiry'
  | 'expiryMonth'
  | 'expiryYear'
  | 'securityCode'
  | 'brand'
  | 'fullName'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'documentType'
  | 'documentNumber'
  | 'passportNumber'
  | 'licenceNumber'
  | 'socialSecurityNumber'
  | 'issuer'
  | 'expiryDate';

export interface SourceField extends CustomField {
  /** The entry field that this value can fill. A value that fills none is kept as a custom field. */
  role?: FieldRole;
}

/** One record of any password manager, before it is mapped to this app's item types. */
export interface SourceRecord {
  /** `other` is a type that the app lacks. */
  type: 'login' | 'card' | 'identity' | 'note' | 'other';
  title: string;
  notes: string;
  categoryName: string;
  isFavorite: boolean;
  createdAt: number | null;
  updatedAt: number | null;
  fields: SourceField[];
  documentType?: Identity['documentType'];
  passwordHistory?: Login['passwordHistory'];
  hasPasskey?: boolean;
  hasAttachment?: boolean;
}

const SECRET_ROLES: ReadonlySet<FieldRole | undefined> = new Set<FieldRole>([
  'password',
  'otp',
  'cardNumber',
  'securityCode',
  'documentNumber',
  'passportNumber',
  'licenceNumber',
  'socialSecurityNumber',
]);
const SECRET_NAME_PATTERN =
  /pass(word|phrase|code)|secret|private|\bpin\b|\bcv[cv]\b|account number|iban|licen[cs]e key|api key|token|security code/i;

/** Returns no field for an empty value, so that unused columns do not become custom fields. */
export function createField(name: string, value: string, role?: FieldRole): SourceField[] {
  if (value === '') return [];
  return [{ name, value, role, isHidden: SECRET_ROLES.has(role) || SECRET_NAME_PATTERN.test(name) }];
}

/** Returns one field for each text or number inside `value`, named after its key. */
export function flattenFields(
  key: string,
  value: unknown,
  rolesByKey: ReadonlyMap<string, FieldRole> = new Map(),
  depth = 1,
): SourceField[] {
  assertWithinLimit('nestingDepth', depth);
  if (!isObject(value)) return createField(formatFieldName(key), String(value ?? ''), rolesByKey.get(key));
  return Object.entries(value).flatMap(([childKey, child]) =>
    flattenFields(Array.isArray(value) ? key : childKey, child, rolesByKey, depth + 1),
  );
}

export function createRoleMap(rolesByKey: Record<string, FieldRole>): ReadonlyMap<string, FieldRole> {
  return new Map(Object.entries(rolesByKey));
}

/** Converts each element of `sources`, releasing the thread in between. */
export async function collectItems<TSource>(
  sources: readonly TSource[],
  yieldIfDue: YieldIfDue,
  convertSource: (source: TSource) => ImportedItem[],
): Promise<ImportedItem[]> {
  assertWithinLimit('itemCount', sources.length);
  const items: ImportedItem[] = [];
  for (const source of sources) {
    items.push(...convertSource(source));
    await yieldIfDue();
  }
  return items;
}
