import { attachmentType } from '../attachments/attachment';
import { categoryType, isBuiltInCategoryId } from '../entries/category';
import { entryType } from '../entries/entry';
import { folderType } from '../notes/folder';
import { noteType } from '../notes/note';
import { otpAccountType } from '../otp/otpAccount';
import type { RecordStore } from '../storage/recordStore';
import type { RecordType } from '../storage/recordType';
import { taskType } from '../tasks/task';
import type { RecordSet } from './recordSet';

const ITEM_KINDS = ['note', 'login', 'card', 'identity', 'otpAccount', 'task', 'trashed'] as const;
export const COUNTED_KINDS = [...ITEM_KINDS, 'folder', 'category'] as const;
type CountedKind = (typeof COUNTED_KINDS)[number];

export interface ItemCounts extends Record<CountedKind, number> {
  /** Notes, entries, codes and tasks, with the trashed ones. */
  itemCount: number;
  mediaSizeBytes: number;
}

export function countItems(records: RecordSet): ItemCounts {
  const counts = Object.fromEntries(COUNTED_KINDS.map((kind) => [kind, 0])) as Record<CountedKind, number>;
  function countItem(kind: CountedKind, { deletedAt }: { deletedAt: number | null }) {
    counts[deletedAt === null ? kind : 'trashed'] += 1;
  }
  records.getRecords(noteType).forEach((note) => countItem('note', note));
  records.getRecords(entryType).forEach((entry) => countItem(entry.type, entry));
  records.getRecords(otpAccountType).forEach((account) => countItem('otpAccount', account));
  records.getRecords(taskType).forEach((task) => countItem('task', task));
  return {
    ...counts,
    folder: records.getRecords(folderType).size,
    category: [...records.getRecords(categoryType).keys()].filter((id) => !isBuiltInCategoryId(id)).length,
    itemCount: ITEM_KINDS.reduce((sum, kind) => sum + counts[kind], 0),
    mediaSizeBytes: sumFileSizes([...records.getRecords(attachmentType).values()]),
  };
}

export function sumFileSizes(attachments: readonly { sizeBytes: number }[]): number {
  return attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** The `itemCount` of the vault. */
export function countStoredItems(store: RecordStore): number {
  const itemTypes: RecordType[] = [noteType, entryType, otpAccountType, taskType];
  return itemTypes.reduce((sum, type) => sum + store.getSummaries(type).length, 0);
}
