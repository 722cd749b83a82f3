import { z } from 'zod';

import type { Identity } from '../../entries/entry';
import { createUnsupported } from '../itemBuilders';
import { PROTON_RECORD_TYPES, readProtonFields } from '../passwords/protonPass';
import { createField, type SourceField, type SourceRecord } from '../passwords/sourceRecord';
import { isObject, parseJsonCell, textSchema } from '../passwords/sourceValues';
import type { GetCell, RefineRecord } from './dialects';

const NORDPASS_RECORD_TYPES = new Map<string, SourceRecord['type']>([
  ['password', 'login'],
  ['note', 'note'],
  ['credit_card', 'card'],
  ['identity', 'identity'],
]);

const DASHLANE_DOCUMENT_TYPES = new Map<string, Identity['documentType']>([
  ['card', 'idCard'],
  ['passport', 'passport'],
  ['license', 'drivingLicence'],
  ['social_security', 'socialSecurity'],
]);

const nordPassFieldsSchema = z.array(z.object({ label: textSchema, type: textSchema, value: textSchema }));

function getTypeName(getCell: GetCell): string {
  return getCell('type').trim().toLowerCase();
}

/** Splits at a comma only where another address follows, because a URL can contain commas. */
function createUrlFields(cell: string): SourceField[] {
  return cell.split(/, |,(?=[a-z][\w+.-]{0,30}:\/\/)/i).flatMap((url) => createField('URL', url, 'url'));
}

/** One `name: value` per line. A line without the separator continues the previous value. */
function parseBitwardenFields(cell: string): SourceField[] {
  const fields: SourceField[] = [];
  for (const line of cell === '' ? [] : cell.split(/\r?\n/)) {
    const separatorIndex = line.indexOf(': ');
    const previousField = fields.at(-1);
    if (separatorIndex === -1 && previousField) previousField.value += `\n${line}`;
    // The CSV export does not say which fields were hidden.
    else if (separatorIndex === -1) fields.push({ name: '', value: line, isHidden: true });
    else
      fields.push({
        name: line.slice(0, separatorIndex),
        value: line.slice(separatorIndex + 2),
        isHidden: true,
      });
  }
  return fields;
}

export const refineBitwardenRecord: RefineRecord = (record, getCell) => ({
  ...record,
  type: getTypeName(getCell) === 'note' ? 'note' : 'login',
  fields: [
    ...createUrlFields(getCell('loginuri')),
    ...record.fields,
    ...parseBitwardenFields(getCell('fields')),
  ],
});

export const refineFirefoxRecord: RefineRecord = (record, getCell) =>
  getCell('url') === 'chrome://FirefoxAccounts' ? createUnsupported('Firefox', 'browserAccount') : record;

/** The group is a path that starts with the database's root group. */
export const refineKeePassXcRecord: RefineRecord = (record) =>
  /^[^/]+\/Recycle Bin(\/|$)/.test(record.categoryName)
    ? null
    : { ...record, categoryName: record.categoryName.replace(/^(Root|Passwords)(\/|$)/, '') };

export const refineDashlaneIdRecord: RefineRecord = (record, getCell) => ({
  ...record,
  type: 'identity',
  documentType: DASHLANE_DOCUMENT_TYPES.get(getTypeName(getCell)),
});

/** Exports without a type column tell the type by the columns that are filled. */
function inferNordPassType(getCell: GetCell): SourceRecord['type'] {
  if (getCell('cardnumber')) return 'card';
  if (getCell('fullname')) return 'identity';
  return getCell('url') || getCell('username') || getCell('password') ? 'login' : 'note';
}

export const refineNordPassRecord: RefineRecord = (record, getCell) => {
  const typeName = getTypeName(getCell);
  if (typeName === 'folder') return null;

  const urlsCell = getCell('additionalurls');
  const urls = z.array(z.string()).safeParse(parseJsonCell(urlsCell)).data ?? [urlsCell];
  const fieldsCell = getCell('customfields');
  const customFields =
    nordPassFieldsSchema
      .safeParse(parseJsonCell(fieldsCell))
      .data?.map(({ label, type, value }) => ({ name: label, value, isHidden: type === 'hidden' })) ??
    createField('Custom fields', fieldsCell);
  return {
    ...record,
    type: typeName ? (NORDPASS_RECORD_TYPES.get(typeName) ?? 'other') : inferNordPassType(getCell),
    fields: [...record.fields, ...urls.flatMap((url) => createField('URL', url, 'url')), ...customFields],
  };
};

/** Types other than logins and notes keep their content as JSON in the note column. */
export const refineProtonPassRecord: RefineRecord = (record, getCell) => {
  const type = PROTON_RECORD_TYPES.get(getTypeName(getCell) || 'login') ?? 'other';
  const fields = [...createUrlFields(getCell('url')), ...record.fields];
  const json = type === 'login' || type === 'note' ? undefined : parseJsonCell(record.notes);
  if (!isObject(json)) return { ...record, type, fields };
  const { note, ...content } = json;
  return {
    ...record,
    type,
    notes: typeof note === 'string' ? note : '',
    fields: [...fields, ...readProtonFields('content', content)],
  };
};
