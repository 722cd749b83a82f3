import { createYielder, splitIntoChunks } from '../async/timeSlicing';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { createId } from '../crypto/ids';
import { withFileWriter } from '../files/fileAccess';
import { noteType, noteVersionType } from '../notes/note';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { draftType } from '../storage/drafts';
import { ENTITY_TYPES } from '../storage/entityTypes';
import { RECORD_BATCH_SIZE } from '../storage/recordTable';
import type { RecordType } from '../storage/recordType';
import type { Transaction } from '../storage/transaction';
import { collectFileKeys, isFileIntact } from './attachmentIntegrity';
import { stageAutomaticBackupOff } from './automaticBackup';
import type { BackupContents } from './backupContents';
import { type ByteProgress, withFrameReader } from './backupFile';
import { DISCARDING_SINK } from './byteStreams';
import { prepareImportedRecord } from './importedRecords';
import { type MergePlan, planMerge } from './mergePlan';
import { getStoredIds, type RecordSet } from './recordSet';

/** The part of the progress that copying files takes, when there are any. */
const FILE_COPY_FRACTION = 0.9;

/** The byte counts are 0 when no file is copied. */
export interface ImportProgress extends ByteProgress {
  fraction: number;
}

export const NO_IMPORT_PROGRESS: ImportProgress = { processedBytes: 0, totalBytes: 0, fraction: 0 };

interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

interface StagingOptions {
  signal: AbortSignal | undefined;
  onProgress: (progress: ByteProgress) => void;
}

export interface MergePreview extends MergePlan {
  contents: BackupContents;
  damagedFileIds: ReadonlySet<string>;
}

/** Both kinds of import first write new files under new names, then commit one transaction. */
export class BackupImporter {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto' | 'fileSystem'>,
  ) {}

  /** Says what `mergeBackup` will do, and changes nothing. */
  async previewMerge(contents: BackupContents, { signal }: ImportOptions = {}): Promise<MergePreview> {
    const damagedFileIds = await this.findDamagedFileIds(contents.records, signal);
    return { ...(await this.createMergePlan(contents, damagedFileIds, signal)), contents, damagedFileIds };
  }

  mergeBackup({ contents, damagedFileIds }: MergePreview, options: ImportOptions = {}): Promise<MergePlan> {
    return this.runImport(options, async (transaction, stagingOptions) => {
      // The vault may have changed since the preview.
      const plan = await this.createMergePlan(contents, damagedFileIds, options.signal);
      const storedIds = new Map(ENTITY_TYPES.map((type) => [type, getStoredIds(this.vault.store, type)]));
      for (const { type, id } of plan.deletedRecords) transaction.deleteRecord(type, id);
      await this.stageRecords(transaction, contents, plan.writtenRecords, stagingOptions, storedIds);
      return plan;
    });
  }

  /** Also deletes drafts and turns automatic backups off. The caller has verified the master password. */
  replaceVault(contents: BackupContents, options: ImportOptions = {}): Promise<void> {
    return this.runImport(options, async (transaction, stagingOptions) => {
      for (const type of [...ENTITY_TYPES, draftType]) {
        for (const id of getStoredIds(this.vault.store, type)) transaction.deleteRecord(type, id);
      }
      stageAutomaticBackupOff(transaction);
      await this.stageRecords(transaction, contents, contents.records, stagingOptions, new Map());
    });
  }

  /** The end of the lease deletes the replaced files after a commit, or the staged files after a failure. */
  private runImport<TResult>(
    { signal, onProgress }: ImportOptions,
    stageImport: (transaction: Transaction, stagingOptions: StagingOptions) => Promise<TResult>,
  ): Promise<TResult> {
    let copyProgress = NO_IMPORT_PROGRESS;
    function reportCopyProgress({ processedBytes, totalBytes }: ByteProgress) {
      const fraction = (FILE_COPY_FRACTION * processedBytes) / totalBytes;
      copyProgress = { processedBytes, totalBytes, fraction };
      onProgress?.(copyProgress);
    }
    function reportCommitProgress(commitFraction: number) {
      const fraction = copyProgress.fraction + (1 - copyProgress.fraction) * commitFraction;
      onProgress?.({ ...copyProgress, fraction });
    }
    return this.vault
      .getService(AttachmentFiles)
      .withLease(() =>
        this.vault.store.transact(
          (transaction) => stageImport(transaction, { signal, onProgress: reportCopyProgress }),
          { signal, onProgress: reportCommitProgress },
        ),
      );
  }

  private createMergePlan(
    { records }: BackupContents,
    damagedFileIds: ReadonlySet<string>,
    signal: AbortSignal | undefined,
  ): Promise<MergePlan> {
    return planMerge({
      store: this.vault.store,
      incoming: records,
      damagedFileIds,
      currentTimeMs: this.ports.clock.getCurrentTimeMs(),
      yieldIfDue: createYielder(signal, this.vault.lockSignal),
    });
  }

  private async findDamagedFileIds(incoming: RecordSet, signal: AbortSignal | undefined) {
    const keys = new Map<string, string>();
    incoming.getRecords(noteType).forEach((note) => collectFileKeys(note, keys));
    incoming.getRecords(noteVersionType).forEach((version) => collectFileKeys(version, keys));
    const damagedFileIds = new Set<string>();
    for (const id of incoming.getRecords(attachmentType).keys()) {
      const local = this.vault.store.getSummary(attachmentType, id);
      if (local && !(await isFileIntact(this.vault, this.ports.fileSystem, local, keys.get(id), signal))) {
        damagedFileIds.add(id);
      }
    }
    return damagedFileIds;
  }

  private async stageRecords(
    transaction: Transaction,
    contents: BackupContents,
    records: RecordSet,
    options: StagingOptions,
    retainedIds: ReadonlyMap<RecordType, ReadonlySet<string>>,
  ): Promise<void> {
    await this.stageAttachments(transaction, contents, records, options);
    const currentTimeMs = this.ports.clock.getCurrentTimeMs();
    const yieldIfDue = createYielder(options.signal, this.vault.lockSignal);
    const willExist = (type: RecordType, id: string) =>
      records.getRecords(type).has(id) || !!retainedIds.get(type)?.has(id);
    for (const type of ENTITY_TYPES) {
      if (type === attachmentType) continue;
      for (const chunk of splitIntoChunks([...records.getRecords(type).values()], RECORD_BATCH_SIZE)) {
        for (const record of chunk) {
          transaction.putRecord(type, prepareImportedRecord(type, record, willExist, currentTimeMs));
        }
        await yieldIfDue();
      }
    }
  }

  /** Reads the backup again for the files, each of which gets a name that this device chooses. */
  private async stageAttachments(
    transaction: Transaction,
    { backup }: BackupContents,
    records: RecordSet,
    options: StagingOptions,
  ): Promise<void> {
    const { crypto, fileSystem } = this.ports;
    const pendingAttachments = new Map(records.getRecords(attachmentType));
    if (pendingAttachments.size === 0) return;
    const files = this.vault.getService(AttachmentFiles);
    const readOptions = { ...options, lockSignal: this.vault.lockSignal };
    await withFrameReader(this.ports, backup, readOptions, async (frames) => {
      while (pendingAttachments.size > 0) {
        const frame = await frames.readJsonFrame();
        if (frame.kind !== 'file') continue;
        const attachment = pendingAttachments.get(frame.attachmentId);
        if (!attachment) {
          await frames.copyFileFrame(DISCARDING_SINK);
          continue;
        }
        const fileName = createId(crypto);
        await withFileWriter(fileSystem, files.getUri(fileName), (writer) => frames.copyFileFrame(writer));
        transaction.putRecord(attachmentType, { ...attachment, fileName });
        pendingAttachments.delete(attachment.id);
      }
    });
  }
}
