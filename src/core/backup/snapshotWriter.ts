import { createYielder, splitIntoChunks, type YieldIfDue } from '../async/timeSlicing';
import { type Attachment, attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { withFileReader } from '../files/fileAccess';
import { type Note, noteType, noteVersionType } from '../notes/note';
import type { FileSystemPort } from '../ports/fileSystem';
import type { UnlockedVault } from '../session/unlockedVault';
import { ENTITY_TYPES } from '../storage/entityTypes';
import { RECORD_BATCH_SIZE } from '../storage/recordTable';
import type { RecordType } from '../storage/recordType';
import { collectFileKeys, isFileIntact } from './attachmentIntegrity';
import { getVaultFingerprint } from './backupStatus';
import type { FrameWriter } from './frames';
import { countStoredItems, sumFileSizes } from './itemCounts';
import { getNamedItem, type NamedItem } from './itemNames';

/** Both count UTF-16 code units, of at most 3 UTF-8 bytes each, so a frame stays below `MAX_JSON_FRAME_LENGTH`. */
const TARGET_FRAME_LENGTH = 256 * 1024;
const MAX_RECORD_LENGTH = 20 * 1024 * 1024;

export interface Snapshot {
  itemCount: number;
  fingerprint: string;
  /** Damaged records and files, which the backup lacks. */
  omittedItems: NamedItem[];
}

export interface SnapshotOptions {
  signal?: AbortSignal;
  /** Counts records during `records` and bytes during `media`. */
  onProgress: (step: 'records' | 'media', processedCount: number, totalCount: number) => void;
}

/** Writes the frames of one consistent state of the vault. Use an instance once. */
export class SnapshotWriter {
  private readonly attachments: { attachment: Attachment; item: NamedItem }[] = [];
  private readonly keysByAttachmentId = new Map<string, string>();
  private readonly omittedItems: NamedItem[] = [];
  private readonly yieldIfDue: YieldIfDue;

  constructor(
    private readonly vault: UnlockedVault,
    private readonly fileSystem: FileSystemPort,
    private readonly frames: FrameWriter,
    private readonly options: SnapshotOptions,
  ) {
    this.yieldIfDue = createYielder(options.signal, vault.lockSignal);
  }

  /** Saves wait for the records only. The lease keeps the files of records that are deleted afterwards. */
  writeSnapshot(): Promise<Snapshot> {
    const { store } = this.vault;
    return this.vault.getService(AttachmentFiles).withLease(async () => {
      const vaultState = await store.transact(async () => {
        await this.writeRecords();
        return { itemCount: countStoredItems(store), fingerprint: getVaultFingerprint(store) };
      });
      await this.writeFiles();
      await this.frames.writeJsonFrame({ kind: 'end', omittedItems: this.omittedItems });
      return { ...vaultState, omittedItems: this.omittedItems };
    });
  }

  private async writeRecords(): Promise<void> {
    const { store } = this.vault;
    const totalCount = ENTITY_TYPES.reduce((sum, type) => sum + store.getSummaries(type).length, 0);
    let processedCount = 0;
    for (const type of ENTITY_TYPES) {
      const writtenIds = await this.writeRecordsOfType(type, (batchSize) => {
        processedCount += batchSize;
        this.options.onProgress('records', processedCount, totalCount);
      });
      await this.nameOmittedRecords(type, writtenIds);
    }
  }

  /** Names every record that the vault knows of, damaged or not, and that the backup lacks. */
  private async nameOmittedRecords(type: RecordType, writtenIds: ReadonlySet<string>): Promise<void> {
    const { store } = this.vault;
    const damagedRecords = store.getDamagedRecords().filter((damaged) => damaged.type === type);
    const omittedIds = new Set<string>();
    for (const chunk of splitIntoChunks(store.getSummaries(type).concat(damagedRecords), RECORD_BATCH_SIZE)) {
      for (const { id } of chunk) if (!writtenIds.has(id)) omittedIds.add(id);
      await this.yieldIfDue();
    }
    for (const id of omittedIds) this.omittedItems.push(getNamedItem(store, type, id));
  }

  private async writeRecordsOfType(type: RecordType, onBatch: (batchSize: number) => void) {
    const { store } = this.vault;
    const writtenIds = new Set<string>();
    let recordTexts: string[] = [];
    let frameLength = 0;
    for await (const batch of store.scanCopies(type)) {
      for (const { id, record } of batch) {
        const text = JSON.stringify(record);
        if (!record || text.length > MAX_RECORD_LENGTH) continue;
        writtenIds.add(id);
        if (type === noteType || type === noteVersionType) {
          collectFileKeys(record as Note, this.keysByAttachmentId);
        } else if (type === attachmentType) {
          this.attachments.push({ attachment: record as Attachment, item: getNamedItem(store, type, id) });
        }
        recordTexts.push(text);
        frameLength += text.length;
        if (frameLength < TARGET_FRAME_LENGTH) continue;
        await this.frames.writeRecordsFrame(type.name, recordTexts);
        recordTexts = [];
        frameLength = 0;
      }
      onBatch(batch.length);
      await this.yieldIfDue();
    }
    if (recordTexts.length > 0) await this.frames.writeRecordsFrame(type.name, recordTexts);
    return writtenIds;
  }

  private async writeFiles(): Promise<void> {
    const { signal, onProgress } = this.options;
    const totalBytes = sumFileSizes(this.attachments.map(({ attachment }) => attachment));
    let completedBytes = 0;
    for (const { attachment, item } of this.attachments) {
      const key = this.keysByAttachmentId.get(attachment.id);
      if (await isFileIntact(this.vault, this.fileSystem, attachment, key, signal)) {
        await this.writeFile(attachment, (copiedBytes) =>
          onProgress('media', completedBytes + Math.min(copiedBytes, attachment.sizeBytes), totalBytes),
        );
      } else {
        this.omittedItems.push(item);
      }
      completedBytes += attachment.sizeBytes;
    }
  }

  /** Copies the file as stored, because the key of a locked note's file is not available. */
  private writeFile({ id, fileName }: Attachment, onProgress: (copiedBytes: number) => void): Promise<void> {
    const uri = this.vault.getService(AttachmentFiles).getUri(fileName);
    return withFileReader(this.fileSystem, uri, async (reader) => {
      let copiedBytes = 0;
      const readBytes = async (length: number) => {
        await this.yieldIfDue();
        const bytes = await reader.readBytes(length);
        copiedBytes += bytes.length;
        onProgress(copiedBytes);
        return bytes;
      };
      await this.frames.writeJsonFrame({ kind: 'file', attachmentId: id });
      await this.frames.writeFileFrame({ readBytes }, reader.sizeBytes);
    });
  }
}
