import { categoryType } from '../entries/category';
import {
  type Card,
  type CustomField,
  type Entry,
  entryType,
  type Identity,
  type Login,
} from '../entries/entry';
import { otpAccountType } from '../otp/otpAccount';
import { formatOtpLink } from '../otp/otpLink';
import { DamagedRecordError } from '../storage/errors';
import type { ExportJob } from './exportJob';

const ITEM_TYPES = { login: 1, card: 3, identity: 4 } as const;
const FIELD_TYPES = { text: 0, hidden: 1 } as const;
const NUMBER_KEY_BY_DOCUMENT_TYPE: Partial<Record<Identity['documentType'], string>> = {
  passport: 'passportNumber',
  drivingLicence: 'licenseNumber',
  socialSecurity: 'ssn',
};

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function convertLogin({ url, username, password, passwordHistory }: Login, totp: string | null) {
  return {
    login: { uris: url ? [{ match: null, uri: url }] : [], username, password, totp },
    passwordHistory: passwordHistory.map((item) => ({
      lastUsedDate: formatTime(item.replacedAt),
      password: item.password,
    })),
  };
}

function convertCard({ holder, brand, number, expiryMonth, expiryYear, securityCode }: Card) {
  const expiry = { expMonth: expiryMonth?.toString() ?? null, expYear: expiryYear?.toString() ?? null };
  return { card: { cardholderName: holder, brand, number, ...expiry, code: securityCode } };
}

function convertIdentity({ fullName, documentType, documentNumber }: Identity) {
  const [, firstName = fullName, lastName = null] = /^(.*\S) (\S+)$/.exec(fullName) ?? [];
  const numberKey = NUMBER_KEY_BY_DOCUMENT_TYPE[documentType];
  return { identity: { firstName, lastName, ...(numberKey && { [numberKey]: documentNumber }) } };
}

/** Holds what Bitwarden's identity has no field for, under the names that the importer reads back. */
function createIdentityFields({ documentType, documentNumber, issuer, expiryDate }: Identity): CustomField[] {
  return [
    { name: 'Document type', value: documentType },
    { name: 'Document number', value: NUMBER_KEY_BY_DOCUMENT_TYPE[documentType] ? '' : documentNumber },
    { name: 'Issuer', value: issuer },
    { name: 'Expiry date', value: expiryDate ?? '' },
  ]
    .filter(({ value }) => value !== '')
    .map((field) => ({ ...field, isHidden: false }));
}

async function readLinkedCode({ id, title, otpAccountId }: Login, job: ExportJob): Promise<string | null> {
  if (!otpAccountId) return null;
  try {
    const account = await job.vault.store.findRecord(otpAccountType, otpAccountId);
    return account?.deletedAt === null ? formatOtpLink(account) : null;
  } catch (error) {
    if (!(error instanceof DamagedRecordError)) throw error;
    job.omittedItems.push({ id, title, reason: 'damagedCode' });
    return null;
  }
}

async function convertEntry(entry: Entry, job: ExportJob) {
  const fields = [...(entry.type === 'identity' ? createIdentityFields(entry) : []), ...entry.customFields];
  const category = entry.categoryId ? job.vault.store.getSummary(categoryType, entry.categoryId) : undefined;
  return {
    id: entry.id,
    organizationId: null,
    folderId: category?.id ?? null,
    type: ITEM_TYPES[entry.type],
    reprompt: 0,
    name: entry.title,
    notes: entry.notes || null,
    favorite: entry.isFavorite,
    fields: fields.map(({ name, value, isHidden }) => ({
      name,
      value,
      type: FIELD_TYPES[isHidden ? 'hidden' : 'text'],
    })),
    ...(entry.type === 'login' && convertLogin(entry, await readLinkedCode(entry, job))),
    ...(entry.type === 'card' && convertCard(entry)),
    ...(entry.type === 'identity' && convertIdentity(entry)),
    collectionIds: null,
    creationDate: formatTime(entry.createdAt),
    revisionDate: formatTime(entry.updatedAt),
  };
}

/** Writes logins, cards and identities as Bitwarden's unencrypted JSON, one item per line. */
export async function writeBitwardenJson(job: ExportJob): Promise<void> {
  const usedCategoryIds = new Set<string | null>();
  await job.writeText('{"encrypted":false,"items":[');
  for await (const entry of job.readRecords(entryType, ({ title }) => title)) {
    await job.writeText(`${job.itemCount > 0 ? ',' : ''}\n${JSON.stringify(await convertEntry(entry, job))}`);
    usedCategoryIds.add(entry.categoryId);
    job.itemCount += 1;
  }
  const folders = job.vault.store
    .getSummaries(categoryType)
    .filter(({ id }) => usedCategoryIds.has(id))
    .map((category) => ({ id: category.id, name: job.options.getCategoryName(category) }));
  await job.writeText(`\n],"folders":${JSON.stringify(folders)}}\n`);
  await job.flushText();
}
