import type { Entry } from '../entries/entry';
import type { RichTextNode } from '../notes/richText';
import type { OtpParameters } from '../otp/otpAccount';
import { getCodeIdentity } from '../otp/totp';
import type { ImportedCard, ImportedIdentity, ImportedLogin } from './importedItem';

// Two items with equal keys have the same content. Keys contain secrets and stay in memory.

type EntryContent = Entry | ImportedLogin | ImportedCard | ImportedIdentity;

function getTypeValues(entry: EntryContent): unknown[] {
  if ('password' in entry) {
    return [entry.username, entry.password, entry.url, entry.passwordHistory.map(({ password }) => password)];
  }
  if ('holder' in entry) {
    return [entry.holder, entry.number, entry.expiryMonth, entry.expiryYear, entry.securityCode, entry.brand];
  }
  return [entry.documentType, entry.fullName, entry.documentNumber, entry.issuer, entry.expiryDate];
}

/** `otp` is the code that the entry links to. Its names are not content of the entry. */
export function getEntryKey(entry: EntryContent, otp: OtpParameters | null): string {
  return JSON.stringify([
    entry.title,
    entry.notes,
    entry.customFields.map(({ name, value }) => JSON.stringify([name.toLowerCase(), value])).sort(),
    getTypeValues(entry),
    otp && getCodeIdentity(otp),
  ]);
}

/** `digestsByMediaId` stands in for the ids of `media` nodes, which differ between the file and the vault. */
export function getNoteKey(
  title: string,
  document: RichTextNode,
  digestsByMediaId: ReadonlyMap<unknown, string>,
): string {
  const describeNode = ({ type, text, attrs, marks = [], content = [] }: RichTextNode): unknown[] => [
    type,
    text,
    attrs?.level,
    attrs?.checked === true,
    digestsByMediaId.get(attrs?.attachmentId),
    marks.map((mark) => `${mark.type} ${mark.attrs?.href ?? ''}`).sort(),
    content.map(describeNode),
  ];
  return JSON.stringify([title, describeNode(document)]);
}
