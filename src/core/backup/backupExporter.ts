import { lightFormat } from 'date-fns/lightFormat';

import { attachmentType } from '../attachments/attachment';
import { createKdfParameters, derivePasswordKey, type KdfParameters } from '../crypto/passwordKeys';
import { NONCE_LENGTH, type SecretKey } from '../crypto/secretKey';
import { SegmentEncryptor } from '../crypto/segmentedEncryption';
import { withFileWriter } from '../files/fileAccess';
import type { Ports } from '../ports';
import type { CryptoPort } from '../ports/crypto';
import { hasMinimumLength, MIN_MASTER_PASSWORD_LENGTH } from '../session/newPassword';
import type { UnlockedVault } from '../session/unlockedVault';
import { inspectBackupFile, withFrameReader } from './backupFile';
import { putLastBackup } from './backupStatus';
import { BACKUP_VERSION, writeEnvelope } from './envelope';
import { FrameWriter } from './frames';
import { sumFileSizes } from './itemCounts';
import { type Snapshot, SnapshotWriter } from './snapshotWriter';

export const MIN_BACKUP_PASSWORD_LENGTH = MIN_MASTER_PASSWORD_LENGTH;
export const EXPORT_STEPS = ['records', 'media', 'verification'] as const;
export type ExportStep = (typeof EXPORT_STEPS)[number];

/** A record takes about as long to export as this many bytes of media. */
const RECORD_WEIGHT_BYTES = 10_000;
const VERIFICATION_FRACTION = 0.3;

export interface ExportProgress {
  step: ExportStep;
  /** Counts records during `records`, otherwise bytes. */
  processedCount: number;
  totalCount: number;
  /** Of the whole export, from 0 to 1. */
  fraction: number;
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

export interface BackupKey {
  key: SecretKey<'backup'>;
  kdf: KdfParameters;
}

export interface ExportedBackup extends Snapshot {
  uri: string;
  createdAt: number;
  sizeBytes: number;
}

/** The caller destroys `key`. */
export async function createBackupKey(crypto: CryptoPort, password: string): Promise<BackupKey> {
  if (!hasMinimumLength(password, MIN_BACKUP_PASSWORD_LENGTH)) {
    throw new RangeError(`password must have at least ${MIN_BACKUP_PASSWORD_LENGTH} characters`);
  }
  const kdf = createKdfParameters(crypto);
  return { kdf, key: await derivePasswordKey(crypto, 'backup', password, kdf) };
}

export function getBackupFileName(timeMs: number): string {
  return `secure-notes-${lightFormat(timeMs, 'yyyy-MM-dd-HHmmss')}.vaultbak`;
}

export class BackupExporter {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto' | 'documents' | 'fileSystem'>,
  ) {}

  /** Writes a verified backup into the `exports` directory. */
  async exportBackup(password: string, options: ExportOptions = {}): Promise<ExportedBackup> {
    const { clock, crypto, fileSystem } = this.ports;
    const backupKey = await createBackupKey(crypto, password);
    try {
      const uri = fileSystem.getFileUri('exports', getBackupFileName(clock.getCurrentTimeMs()));
      return await this.writeBackup(uri, backupKey, options);
    } finally {
      backupKey.key.destroy();
    }
  }

  /** Opens the share sheet, then records the export. */
  async shareBackup(backup: ExportedBackup): Promise<void> {
    await this.vault.guards.autoLock.runWithSystemUi(() =>
      this.ports.documents.shareFile(backup.uri, 'application/octet-stream'),
    );
    await this.vault.store.transact((transaction) => putLastBackup(transaction, backup));
  }

  /** Writes the vault to `uri` and reads it back. The file is deleted unless both succeed. */
  async writeBackup(
    uri: string,
    { key, kdf }: BackupKey,
    { signal, onProgress }: ExportOptions = {},
  ): Promise<ExportedBackup> {
    const { clock, crypto, fileSystem } = this.ports;
    await this.vault.flushPendingEdits();
    const reportProgress = this.createProgressReporter(onProgress);
    const createdAt = clock.getCurrentTimeMs();
    const header = {
      createdAt: new Date(createdAt).toISOString(),
      kdf,
      nonce: crypto.getRandomBytes(NONCE_LENGTH),
    };

    const snapshot = await withFileWriter(fileSystem, uri, (file) =>
      writeEnvelope(crypto, file, header, async (segmentSink) => {
        const encryptor = new SegmentEncryptor(key, header.nonce, segmentSink);
        const frames = new FrameWriter(encryptor);
        await frames.writeJsonFrame({
          kind: 'manifest',
          version: BACKUP_VERSION,
          createdAt: header.createdAt,
        });
        const writer = new SnapshotWriter(this.vault, fileSystem, frames, {
          signal,
          onProgress: reportProgress,
        });
        const writtenSnapshot = await writer.writeSnapshot();
        await encryptor.finishStream();
        return writtenSnapshot;
      }),
    );

    try {
      let sizeBytes = 0;
      await withFrameReader(
        this.ports,
        { ...(await inspectBackupFile(this.ports, uri)), key },
        {
          signal,
          lockSignal: this.vault.lockSignal,
          onProgress({ processedBytes, totalBytes }) {
            sizeBytes = totalBytes;
            reportProgress('verification', processedBytes, totalBytes);
          },
        },
        (frames) => frames.skipRemainder(),
      );
      return { ...snapshot, uri, createdAt, sizeBytes };
    } catch (error) {
      await fileSystem.deleteFile(uri);
      throw error;
    }
  }

  private createProgressReporter(onProgress: ExportOptions['onProgress']) {
    const mediaSizeBytes = sumFileSizes(this.vault.store.getSummaries(attachmentType));
    const writingFraction = 1 - VERIFICATION_FRACTION;
    let recordsFraction = 0;
    return (step: ExportStep, processedCount: number, totalCount: number) => {
      if (step === 'records') {
        const recordsWeight = Math.max(totalCount, 1) * RECORD_WEIGHT_BYTES;
        recordsFraction = (writingFraction * recordsWeight) / (recordsWeight + mediaSizeBytes);
      }
      const { start, end } = {
        records: { start: 0, end: recordsFraction },
        media: { start: recordsFraction, end: writingFraction },
        verification: { start: writingFraction, end: 1 },
      }[step];
      const fraction = start + (end - start) * Math.min(processedCount / Math.max(totalCount, 1), 1);
      onProgress?.({ step, processedCount, totalCount, fraction });
    };
  }
}
