import { categoryType } from '../entries/category';
import { entryType } from '../entries/entry';
import { folderType } from '../notes/folder';
import { noteType } from '../notes/note';
import { otpAccountType } from '../otp/otpAccount';
import type { Identified, RecordType } from '../storage/recordType';
import { taskType } from '../tasks/task';

/** The nullable fields that hold the id of another record. */
const REFERENCES: readonly { type: RecordType; field: string; targetType: RecordType }[] = [
  { type: noteType, field: 'folderId', targetType: folderType },
  { type: entryType, field: 'categoryId', targetType: categoryType },
  { type: entryType, field: 'otpAccountId', targetType: otpAccountType },
  { type: taskType, field: 'noteId', targetType: noteType },
];

/**
 * Clears references to records that will not exist, and restarts the trash period. `updatedAt` stays,
 * so importing the same backup again changes nothing.
 */
export function prepareImportedRecord(
  type: RecordType,
  record: Identified,
  willExist: (type: RecordType, id: string) => boolean,
  currentTimeMs: number,
): Identified {
  const prepared: Identified & Record<string, unknown> = { ...record };
  if (typeof prepared.deletedAt === 'number') prepared.deletedAt = currentTimeMs;
  for (const { type: sourceType, field, targetType } of REFERENCES) {
    const targetId = sourceType === type && prepared[field];
    if (typeof targetId === 'string' && !willExist(targetType, targetId)) prepared[field] = null;
  }
  return prepared;
}
