import { SerialQueue } from '../async/serialQueue';
import { createYielder } from '../async/timeSlicing';
import { createId } from '../crypto/ids';
import { NONCE_LENGTH, SecretKey, withKey } from '../crypto/secretKey';
import { decryptSegments, SEGMENT_PLAINTEXT_LENGTH, SegmentEncryptor } from '../crypto/segmentedEncryption';
import { withFileReader, withFileWriter } from '../files/fileAccess';
import type { Ports } from '../ports';
import type { ByteSink, ByteSource } from '../ports/fileSystem';
import type { UnlockedVault } from '../session/unlockedVault';
import { attachmentType, MAX_ATTACHMENT_SIZE_BYTES } from './attachment';

export class AttachmentTooLargeError extends Error {
  override name = 'AttachmentTooLargeError';

  constructor(sizeBytes: number) {
    super(`sizeBytes must be at most ${MAX_ATTACHMENT_SIZE_BYTES}, got ${sizeBytes}`);
  }
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (processedBytes: number) => void;
}

export interface EncryptedFile {
  fileName: string;
  sizeBytes: number;
  /** Base64. */
  key: string;
}

/** The encrypted files in the attachment directory: a base nonce followed by the segments. */
export class AttachmentFiles {
  private readonly cleanupQueue = new SerialQueue();
  private leaseCount = 0;

  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'crypto' | 'fileSystem'>,
  ) {}

  getUri(fileName: string): string {
    return this.ports.fileSystem.getFileUri('attachments', fileName);
  }

  /**
   * Suspends `deleteUnreferencedFiles` during `operation`, and runs it afterwards. Hold a lease from
   * writing a file until its record is committed, and while reading files whose records may be deleted.
   */
  async withLease<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    await this.cleanupQueue.enqueue(async () => (this.leaseCount += 1));
    try {
      return await operation();
    } finally {
      this.leaseCount -= 1;
      // A failed cleanup must not change the outcome of `operation`; the next unlock repeats it.
      await this.deleteUnreferencedFiles().catch(() => undefined);
    }
  }

  /** Encrypts `source` under a new key into a new file. Call inside `withLease`. */
  encryptToFile(source: ByteSource, { signal, onProgress }: TransferOptions = {}): Promise<EncryptedFile> {
    const { crypto, fileSystem } = this.ports;
    const fileName = createId(crypto);
    const yieldIfDue = createYielder(signal, this.vault.lockSignal);
    return withKey(SecretKey.generateKey(crypto, 'attachment'), (key) =>
      withFileWriter(fileSystem, this.getUri(fileName), async (writer) => {
        const baseNonce = crypto.getRandomBytes(NONCE_LENGTH);
        await writer.writeBytes(baseNonce);
        const encryptor = new SegmentEncryptor(key, baseNonce, writer);
        let sizeBytes = 0;
        for (;;) {
          const chunk = await source.readBytes(SEGMENT_PLAINTEXT_LENGTH);
          if (chunk.length === 0) break;
          sizeBytes += chunk.length;
          if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) throw new AttachmentTooLargeError(sizeBytes);
          await encryptor.writeBytes(chunk);
          onProgress?.(sizeBytes);
          await yieldIfDue();
        }
        await encryptor.finishStream();
        return { fileName, sizeBytes, key: key.exportKey() };
      }),
    );
  }

  /** Streams the plaintext into `sink`. Throws `DecryptionError` when the file is damaged. */
  decryptFile(
    file: Omit<EncryptedFile, 'sizeBytes'>,
    sink: ByteSink,
    { signal, onProgress }: TransferOptions = {},
  ): Promise<void> {
    const { crypto, fileSystem } = this.ports;
    const yieldIfDue = createYielder(signal, this.vault.lockSignal);
    return withKey(SecretKey.importKey(crypto, 'attachment', crypto.decodeBase64(file.key)), (key) =>
      withFileReader(fileSystem, this.getUri(file.fileName), async (reader) => {
        let processedBytes = 0;
        for await (const segment of decryptSegments(key, await reader.readBytes(NONCE_LENGTH), reader)) {
          await yieldIfDue();
          await sink.writeBytes(segment);
          processedBytes += segment.length;
          onProgress?.(processedBytes);
        }
      }),
    );
  }

  /** Does nothing while a lease is held or any record is damaged, since a file may then still be needed. */
  deleteUnreferencedFiles(): Promise<void> {
    const { lockSignal, store } = this.vault;
    const { fileSystem } = this.ports;
    return this.cleanupQueue.enqueue(async () => {
      if (this.leaseCount > 0) return;
      const fileNames = await fileSystem.listFileNames('attachments');
      const referencedNames = new Set(store.getSummaries(attachmentType).map(({ fileName }) => fileName));
      if (fileNames.every((fileName) => referencedNames.has(fileName))) return;

      // The index is derived data, so the records confirm every deletion.
      for await (const batch of store.scanRecords(attachmentType)) {
        for (const { record } of batch) if (record) referencedNames.add(record.fileName);
      }
      // A closed store reports no damage, so a lock during the scan defers the cleanup to the next unlock.
      if (lockSignal.aborted || store.getDamagedRecords().length > 0) return;
      const yieldIfDue = createYielder();
      for (const fileName of fileNames) {
        await yieldIfDue();
        if (!referencedNames.has(fileName)) await fileSystem.deleteFile(this.getUri(fileName));
      }
    });
  }
}
