import type { YieldIfDue } from '../async/timeSlicing';
import { MAX_ATTACHMENT_SIZE_BYTES } from '../attachments/attachment';
import { getAccountIdentity } from '../otp/accountService';
import { getOtpTitle } from '../otp/otpParameters';
import type { CryptoPort } from '../ports/crypto';
import type { UnlockedVault } from '../session/unlockedVault';
import { getEntryKey, getNoteKey } from './contentKeys';
import type { ImportedItem, UnsupportedItem } from './importedItem';
import { createUnsupported } from './itemBuilders';
import { assertWithinLimit } from './limits';
import { checkNoteMedia } from './noteMedia';
import { countContentKeys, createLockedNoteMatcher } from './vaultContents';

export type StorableItem = Exclude<ImportedItem, UnsupportedItem>;

/** What an import will do. Every item of the files is in exactly one list. */
export interface ImportPlan {
  newItems: StorableItem[];
  /** Already in the vault, or repeated within the files. */
  duplicates: StorableItem[];
  leftOut: UnsupportedItem[];
}

interface KeyedItem {
  item: StorableItem;
  contentKey: string;
}

export function getItemTitle(item: ImportedItem): string {
  return item.kind === 'otpAccount' ? getOtpTitle(item) : item.title;
}

export function isConvertedNote(item: ImportedItem): boolean {
  return item.kind === 'note' && item.isConverted;
}

/** The total size of the media that is small enough to store. */
export function getMediaSizeBytes(items: readonly ImportedItem[]): number {
  return items
    .flatMap((item) => (item.kind === 'note' ? item.media : []))
    .filter(({ sizeBytes }) => sizeBytes <= MAX_ATTACHMENT_SIZE_BYTES)
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** How the item is filed. It tells apart items of one import, but the user may change it in the vault. */
function getFilingKey(item: StorableItem): string {
  if (item.kind === 'otpAccount') return '';
  return JSON.stringify(
    item.kind === 'note'
      ? [item.folderName, item.color, item.isPinned]
      : [item.categoryName, item.isFavorite],
  );
}

async function computeKeys(items: readonly ImportedItem[], crypto: CryptoPort, yieldIfDue: YieldIfDue) {
  const keyedItems: KeyedItem[] = [];
  const leftOut: UnsupportedItem[] = [];
  for (const item of items) {
    if (item.kind === 'unsupported') {
      leftOut.push(item);
    } else if (item.kind === 'otpAccount') {
      keyedItems.push({ item, contentKey: getAccountIdentity(item) });
    } else if (item.kind === 'note') {
      const { note, digestsBySourceId, omittedParts } = await checkNoteMedia(crypto, item, yieldIfDue);
      keyedItems.push({ item: note, contentKey: getNoteKey(note.title, note.document, digestsBySourceId) });
      leftOut.push(...omittedParts);
    } else {
      keyedItems.push({ item, contentKey: getEntryKey(item, item.kind === 'login' ? item.otp : null) });
    }
    await yieldIfDue();
  }
  return { keyedItems, leftOut };
}

/** Separates new items from duplicates. Each item in the vault accounts for one item of the files. */
export async function createImportPlan(
  vault: UnlockedVault,
  crypto: CryptoPort,
  items: readonly ImportedItem[],
  yieldIfDue: YieldIfDue,
): Promise<ImportPlan> {
  assertWithinLimit('itemCount', items.length);
  assertWithinLimit('unzippedSizeBytes', getMediaSizeBytes(items));
  const { keyedItems, leftOut } = await computeKeys(items, crypto, yieldIfDue);
  const storedCounts = await countContentKeys(vault, crypto, new Set(items.map(getItemTitle)), yieldIfDue);

  const matchesLockedNote = createLockedNoteMatcher(vault.store);
  const plan: ImportPlan = { newItems: [], duplicates: [], leftOut };
  const seenKeys = new Set<string>();
  for (const { item, contentKey } of keyedItems) {
    const fullKey = contentKey + getFilingKey(item);
    const storedCount = storedCounts.get(contentKey) ?? 0;
    const isRepeated = seenKeys.has(fullKey);
    if (!isRepeated && storedCount > 0) storedCounts.set(contentKey, storedCount - 1);
    if (isRepeated || storedCount > 0) {
      plan.duplicates.push(item);
    } else if (item.kind === 'note' && matchesLockedNote(item)) {
      plan.leftOut.push(createUnsupported(item.title, 'lockedNote'));
    } else {
      plan.newItems.push(item);
    }
    seenKeys.add(fullKey);
    await yieldIfDue();
  }
  return plan;
}
