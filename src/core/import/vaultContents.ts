import type { YieldIfDue } from '../async/timeSlicing';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { concatBytes } from '../crypto/bytes';
import { entryType } from '../entries/entry';
import { type NoteMedia, noteType } from '../notes/note';
import { getAccountIdentity } from '../otp/accountService';
import { type OtpAccount, otpAccountType } from '../otp/otpAccount';
import type { Bytes, CryptoPort } from '../ports/crypto';
import type { UnlockedVault } from '../session/unlockedVault';
import type { RecordStore } from '../storage/recordStore';
import type { Identified, RecordType } from '../storage/recordType';
import { getEntryKey, getNoteKey } from './contentKeys';
import type { ImportedNote } from './importedItem';
import { computeMediaDigest } from './noteMedia';

/** Skips trashed and damaged records: an import that matched one would leave no usable copy. */
async function* scanLiveRecords<TRecord extends Identified & { deletedAt: number | null }>(
  store: RecordStore,
  type: RecordType<TRecord>,
  yieldIfDue: YieldIfDue,
): AsyncGenerator<TRecord> {
  for await (const batch of store.scanRecords(type)) {
    for (const { record } of batch) if (record?.deletedAt === null) yield record;
    await yieldIfDue();
  }
}

export async function readLiveAccounts(store: RecordStore, yieldIfDue: YieldIfDue): Promise<OtpAccount[]> {
  const accounts: OtpAccount[] = [];
  for await (const account of scanLiveRecords(store, otpAccountType, yieldIfDue)) accounts.push(account);
  return accounts;
}

/** A file that cannot be decrypted gets a digest that matches nothing. */
async function readStoredDigest(vault: UnlockedVault, crypto: CryptoPort, media: NoteMedia): Promise<string> {
  const fileName = vault.store.getSummary(attachmentType, media.attachmentId)?.fileName ?? '';
  const chunks: Bytes[] = [];
  try {
    const sink = { writeBytes: async (bytes: Bytes) => void chunks.push(bytes) };
    await vault.getService(AttachmentFiles).decryptFile({ fileName, key: media.key }, sink);
  } catch {
    return 'damaged';
  }
  return computeMediaDigest(crypto, concatBytes(chunks));
}

/** Counts the vault's items by content key, for the items whose title is in `titles`. Locked notes are not read. */
export async function countContentKeys(
  vault: UnlockedVault,
  crypto: CryptoPort,
  titles: ReadonlySet<string>,
  yieldIfDue: YieldIfDue,
): Promise<Map<string, number>> {
  const { store } = vault;
  const countsByKey = new Map<string, number>();
  const addKey = (key: string) => countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  const hasTitle = ({ title }: { title: string }) => titles.has(title);

  const accounts = await readLiveAccounts(store, yieldIfDue);
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  for (const account of accounts) addKey(getAccountIdentity(account));

  if (store.getSummaries(entryType).some(hasTitle)) {
    for await (const entry of scanLiveRecords(store, entryType, yieldIfDue)) {
      const account = entry.type === 'login' ? accountsById.get(entry.otpAccountId ?? '') : undefined;
      if (hasTitle(entry)) addKey(getEntryKey(entry, account ?? null));
    }
  }

  if (store.getSummaries(noteType).some(hasTitle)) {
    for await (const note of scanLiveRecords(store, noteType, yieldIfDue)) {
      if (!hasTitle(note) || !('content' in note.body)) continue;
      const digestsById = new Map<string, string>();
      for (const media of note.body.content.media) {
        digestsById.set(media.attachmentId, await readStoredDigest(vault, crypto, media));
        await yieldIfDue();
      }
      addKey(getNoteKey(note.title, note.body.content.document, digestsById));
    }
  }
  return countsByKey;
}

/**
 * Returns a test of whether a locked note may have come from an imported note, by title or creation time.
 * A stored digest of the content would be exact, but would let anyone in the vault test guesses of a locked body.
 */
export function createLockedNoteMatcher(store: RecordStore): (note: ImportedNote) => boolean {
  const lockedNotes = store
    .getSummaries(noteType)
    .filter(({ lockMode, deletedAt }) => lockMode !== 'none' && deletedAt === null);
  const titles = new Set(lockedNotes.map(({ title }) => title));
  const creationTimes = new Set(lockedNotes.map(({ createdAt }) => createdAt));
  return ({ title, createdAt }) => {
    if (createdAt === null) return titles.has(title);
    return creationTimes.has(Math.round(createdAt)) || (title !== '' && titles.has(title));
  };
}
