import { createYielder, splitIntoChunks, type YieldIfDue } from '../async/timeSlicing';
import { attachmentType } from '../attachments/attachment';
import { noteType, noteVersionType } from '../notes/note';
import { ENTITY_TYPES } from '../storage/entityTypes';
import { RECORD_BATCH_SIZE } from '../storage/recordTable';
import { type Identified, parseRecord, type RecordType } from '../storage/recordType';
import { getEncryptedFileSize } from './attachmentIntegrity';
import { type BackupPorts, type ReadOptions, type UnlockedBackup, withFrameReader } from './backupFile';
import { DISCARDING_SINK } from './byteStreams';
import { BackupFileError } from './errors';
import type { NamedItem } from './itemNames';
import { RecordSet } from './recordSet';

export interface BackupContents {
  backup: UnlockedBackup;
  /** Every version and attachment has its note, and every attachment has its file in the backup. */
  records: RecordSet;
  /** What was already damaged when the backup was made. */
  omittedItems: NamedItem[];
}

function validateRecord(type: RecordType, value: unknown): Identified {
  const record = parseRecord(type, value);
  if (!record) throw new BackupFileError('damaged', `A ${type.name} record is invalid`);
  return record;
}

async function addRecords(records: RecordSet, typeName: string, values: unknown[], yieldIfDue: YieldIfDue) {
  const type = ENTITY_TYPES.find(({ name }) => name === typeName);
  if (!type) throw new BackupFileError('newerVersion', 'A records frame has an unknown type');
  const recordsById = records.getRecords(type);
  for (const chunk of splitIntoChunks(values, RECORD_BATCH_SIZE)) {
    for (const value of chunk) {
      const record = validateRecord(type, value);
      recordsById.set(record.id, record);
    }
    await yieldIfDue();
  }
}

/** The export named the damaged notes and files that leave such records behind. */
function removeUnusableRecords(records: RecordSet, fileIds: ReadonlySet<string>): void {
  const notes = records.getRecords(noteType);
  const versions = records.getRecords(noteVersionType);
  const attachments = records.getRecords(attachmentType);
  for (const { id, noteId } of versions.values()) if (!notes.has(noteId)) versions.delete(id);
  for (const { id, noteId } of attachments.values()) {
    if (!notes.has(noteId) || !fileIds.has(id)) attachments.delete(id);
  }
}

/** Authenticates and validates the whole file, keeping its records but no media. Throws `BackupFileError`. */
export function readBackupContents(
  ports: BackupPorts,
  backup: UnlockedBackup,
  options: ReadOptions = {},
): Promise<BackupContents> {
  const yieldIfDue = createYielder(options.signal, options.lockSignal);
  return withFrameReader(ports, backup, options, async (frames) => {
    const records = new RecordSet();
    const fileIds = new Set<string>();
    for (;;) {
      const frame = await frames.readJsonFrame();
      if (frame.kind === 'records') {
        await addRecords(records, frame.type, frame.records, yieldIfDue);
      } else if (frame.kind === 'file') {
        const attachment = records.getRecords(attachmentType).get(frame.attachmentId);
        const length = await frames.copyFileFrame(DISCARDING_SINK);
        if (!attachment || length !== getEncryptedFileSize(attachment.sizeBytes)) {
          throw new BackupFileError('damaged', 'A file frame matches no attachment record');
        }
        fileIds.add(attachment.id);
      } else if (frame.kind === 'end' && (await frames.skipRemainder()) === 0) {
        removeUnusableRecords(records, fileIds);
        return { backup, records, omittedItems: frame.omittedItems };
      } else {
        throw new BackupFileError('damaged', `A frame of kind ${frame.kind} is out of order`);
      }
    }
  });
}
