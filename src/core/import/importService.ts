import { createYielder, type YieldIfDue } from '../async/timeSlicing';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import type { Category } from '../entries/category';
import { createMemorySource, withFileReader } from '../files/fileAccess';
import { getMediaKind } from '../notes/note';
import { NoteMediaService } from '../notes/noteMediaService';
import type { Ports } from '../ports';
import type { Bytes } from '../ports/crypto';
import type { PickedDocument } from '../ports/documents';
import type { UnlockedVault } from '../session/unlockedVault';
import type { ColumnAssignment } from './csv/columns';
import type { ImportedItem, ImportedMedia } from './importedItem';
import type { ImportContext } from './importer';
import { createImportPlan, getMediaSizeBytes, type ImportPlan, type StorableItem } from './importPlan';
import { InputFile } from './inputFile';
import { assertWithinLimit } from './limits';
import type { FileResult } from './parseFile';
import { type MediaFiles, RecordWriter } from './recordWriter';
import { readLiveAccounts } from './vaultContents';

const READ_CHUNK_LENGTH = 1024 * 1024;
/** For progress: storing one record takes about as long as encrypting this much media. */
const RECORD_WEIGHT_BYTES = 20_000;
/** A smaller image is no larger than a thumbnail would be, and serves as its own. */
const MIN_THUMBNAILED_IMAGE_SIZE_BYTES = 128 * 1024;

interface CommitOptions {
  /** The name that the user sees, so that a source folder of that name joins a built-in category. */
  getCategoryName(category: Category): string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export class ImportService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto' | 'documents' | 'fileSystem' | 'memoryHardKdf'>,
  ) {}

  pickDocuments(): Promise<PickedDocument[]> {
    const { documents } = this.ports;
    return this.vault.guards.autoLock.runWithSystemUi(() =>
      documents.pickDocuments({ allowsMultiple: true }),
    );
  }

  /** Parses `documents`, and deletes the picker's copies whatever happens. Throws `ImportError` past the size limit. */
  async parseDocuments(documents: readonly PickedDocument[], signal?: AbortSignal): Promise<FileResult[]> {
    const yieldIfDue = this.createYielder(signal);
    const files = await this.loadFiles(documents, yieldIfDue);
    const filesByName = new Map(files.map((file) => [file.name, file]));
    const claimedFiles = new Set<InputFile | undefined>();
    const claimPickedFile = (fileName: string) => {
      const file = filesByName.get(fileName.normalize('NFC'));
      claimedFiles.add(file);
      return file ?? null;
    };

    const results: FileResult[] = [];
    for (const file of files) results.push(await this.parseFile(file, { claimPickedFile }, yieldIfDue));
    return results.filter((result) => 'items' in result || !claimedFiles.has(result.file));
  }

  /** Throws `WrongPasswordError` or `LockoutError`. */
  parseWithPassword(file: InputFile, password: string, signal?: AbortSignal): Promise<FileResult> {
    return this.vault.guards.throttle.runAttempt('import', () =>
      this.parseFile(file, { password }, this.createYielder(signal)),
    );
  }

  parseWithColumns(
    file: InputFile,
    columnAssignment: ColumnAssignment,
    signal?: AbortSignal,
  ): Promise<FileResult> {
    return this.parseFile(file, { columnAssignment }, this.createYielder(signal));
  }

  /** Stores nothing. Throws `ImportError` past a limit. */
  createPlan(items: readonly ImportedItem[], signal?: AbortSignal): Promise<ImportPlan> {
    return createImportPlan(this.vault, this.ports.crypto, items, this.createYielder(signal));
  }

  /** Stores all of `items` in one transaction, or nothing when it fails or is cancelled. */
  commitItems(
    items: readonly StorableItem[],
    { getCategoryName, signal, onProgress }: CommitOptions,
  ): Promise<void> {
    const { store } = this.vault;
    const yieldIfDue = this.createYielder(signal);
    const mediaWeight = getMediaSizeBytes(items);
    const recordWeight = items.length * RECORD_WEIGHT_BYTES;
    const reportProgress = (weight: number) => onProgress?.(weight / (mediaWeight + recordWeight));

    return this.vault.getService(AttachmentFiles).withLease(async () => {
      const filesByMedia = await this.encryptMedia(items, signal, reportProgress);
      await store.transact(
        async (transaction) => {
          const liveAccounts = await readLiveAccounts(store, yieldIfDue);
          const { ports } = this;
          const writer = new RecordWriter({
            store,
            transaction,
            ports,
            liveAccounts,
            filesByMedia,
            getCategoryName,
          });
          for (const item of items) {
            writer.stageItem(item);
            await yieldIfDue();
          }
        },
        { signal, onProgress: (fraction) => reportProgress(mediaWeight + fraction * recordWeight) },
      );
    });
  }

  private createYielder(signal: AbortSignal | undefined): YieldIfDue {
    return createYielder(signal, this.vault.lockSignal);
  }

  private async loadFiles(
    documents: readonly PickedDocument[],
    yieldIfDue: YieldIfDue,
  ): Promise<InputFile[]> {
    const { crypto, fileSystem } = this.ports;
    const files: InputFile[] = [];
    let totalSizeBytes = 0;
    try {
      for (const { uri, name } of documents) {
        const bytes = await withFileReader(fileSystem, uri, async (reader): Promise<Bytes> => {
          totalSizeBytes += reader.sizeBytes;
          assertWithinLimit('fileSizeBytes', totalSizeBytes);
          const content = new Uint8Array(reader.sizeBytes);
          for (let offset = 0; offset < content.length; offset += READ_CHUNK_LENGTH) {
            content.set(await reader.readBytes(READ_CHUNK_LENGTH), offset);
            await yieldIfDue();
          }
          return content;
        });
        files.push(new InputFile(name.normalize('NFC'), bytes, crypto));
      }
      return files;
    } finally {
      for (const { uri } of documents) await fileSystem.deleteFile(uri);
    }
  }

  private async parseFile(
    file: InputFile,
    input: Partial<Pick<ImportContext, 'password' | 'columnAssignment' | 'claimPickedFile'>>,
    yieldIfDue: YieldIfDue,
  ): Promise<FileResult> {
    const { parseFile } = await import('./parseFile');
    await yieldIfDue();
    const { crypto, memoryHardKdf } = this.ports;
    const defaults = { password: null, columnAssignment: null, claimPickedFile: () => null };
    const result = await parseFile(file, { crypto, memoryHardKdf, yieldIfDue, ...defaults, ...input });
    await yieldIfDue();
    return result;
  }

  private async encryptMedia(
    items: readonly StorableItem[],
    signal: AbortSignal | undefined,
    onProgress: (processedBytes: number) => void,
  ): Promise<Map<ImportedMedia, MediaFiles>> {
    const attachmentFiles = this.vault.getService(AttachmentFiles);
    const mediaService = this.vault.getService(NoteMediaService);
    const yieldIfDue = this.createYielder(signal);
    const filesByMedia = new Map<ImportedMedia, MediaFiles>();
    let processedBytes = 0;
    for (const media of items.flatMap((item) => (item.kind === 'note' ? item.media : []))) {
      const bytes = await media.readBytes();
      const original = await attachmentFiles.encryptToFile(createMemorySource(bytes), { signal });
      const needsThumbnail =
        getMediaKind(media.mimeType) === 'video' || bytes.length >= MIN_THUMBNAILED_IMAGE_SIZE_BYTES;
      const thumbnail = needsThumbnail ? await mediaService.encryptThumbnail(bytes, media.mimeType) : null;
      filesByMedia.set(media, { original, thumbnail });
      processedBytes += media.sizeBytes;
      onProgress(processedBytes);
      await yieldIfDue();
    }
    return filesByMedia;
  }
}
