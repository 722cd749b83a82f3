import { attachmentType } from '../attachments/attachment';
import { categoryType } from '../entries/category';
import { entryType } from '../entries/entry';
import { folderType } from '../notes/folder';
import { noteType, noteVersionType } from '../notes/note';
import { otpAccountType } from '../otp/otpAccount';
import { taskType } from '../tasks/task';
import type { RecordType } from './recordType';

/** The user's data: loaded at unlock and included in backups. A type follows the types that it references. */
export const ENTITY_TYPES: readonly RecordType[] = [
  categoryType,
  folderType,
  otpAccountType,
  entryType,
  noteType,
  noteVersionType,
  attachmentType,
  taskType,
];
