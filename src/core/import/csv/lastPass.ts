import { createField, createRoleMap, type SourceField, type SourceRecord } from '../passwords/sourceRecord';
import type { RefineRecord } from './dialects';

const NOTE_URL = 'http://sn';
const FOLDER_URL = 'http://group';
const EMPTY_URL = 'http://';
const PEM_HEADER_NAMES = new Set(['Proc-Type', 'DEK-Info']);

const RECORD_KINDS_BY_NOTE_TYPE = new Map<string, Pick<SourceRecord, 'type' | 'documentType'>>([
  ['Credit Card', { type: 'card' }],
  ['Address', { type: 'identity' }],
  ['Passport', { type: 'identity', documentType: 'passport' }],
  ["Driver's License", { type: 'identity', documentType: 'drivingLicence' }],
  ['Social Security', { type: 'identity', documentType: 'socialSecurity' }],
]);

const CARD_ROLES = createRoleMap({
  'Name on Card': 'holder',
  Type: 'brand',
  Number: 'cardNumber',
  'Security Code': 'securityCode',
  'Expiration Date': 'cardExpiry',
});

const IDENTITY_ROLES = createRoleMap({
  Name: 'fullName',
  'First Name': 'firstName',
  'Middle Name': 'middleName',
  'Last Name': 'lastName',
  Number: 'documentNumber',
  'Issuing Authority': 'issuer',
  'Expiration Date': 'expiryDate',
});

/** Reads `NoteType:<type>`, then one `name:value` per line; `Notes:` takes the rest of the text. */
function parseTypedNote(text: string): Pick<SourceRecord, 'type' | 'documentType' | 'notes' | 'fields'> {
  const notesMatch = /\r?\nNotes:/.exec(text);
  const [typeLine = '', ...lines] = text.slice(0, notesMatch?.index).split(/\r?\n/);
  const kind = RECORD_KINDS_BY_NOTE_TYPE.get(typeLine.slice('NoteType:'.length).trim()) ?? { type: 'other' };
  const roles = kind.type === 'card' ? CARD_ROLES : IDENTITY_ROLES;

  const fields: SourceField[] = [];
  for (const line of lines) {
    const separatorIndex = line.indexOf(':');
    const name = line.slice(0, Math.max(separatorIndex, 0));
    const value = line.slice(separatorIndex + 1);
    const previousField = fields.at(-1);
    const isEmptyDate = /date|birthday/i.test(name) && /^,+$/.test(value);
    // A private key spans several lines, and its PEM headers contain colons.
    const isContinuation = separatorIndex === -1 || PEM_HEADER_NAMES.has(name);
    if (isContinuation && previousField) previousField.value += `\n${line}`;
    else if (name !== 'Language' && !isEmptyDate) fields.push(...createField(name, value, roles.get(name)));
  }
  return { ...kind, fields, notes: notesMatch ? text.slice(notesMatch.index + notesMatch[0].length) : '' };
}

export const refineLastPassRecord: RefineRecord = (source, getCell) => {
  const url = getCell('url').trim();
  if (url === FOLDER_URL) return null;
  const record = {
    ...source,
    categoryName: source.categoryName === '(none)' ? '' : source.categoryName.replaceAll('\\', '/'),
    fields: source.fields.filter(({ role }) => role !== 'url' || (url !== NOTE_URL && url !== EMPTY_URL)),
  };
  if (url !== NOTE_URL) return record;
  if (!record.notes.startsWith('NoteType:')) return { ...record, type: 'note' };
  const typedNote = parseTypedNote(record.notes);
  return { ...record, ...typedNote, fields: [...typedNote.fields, ...record.fields] };
};
