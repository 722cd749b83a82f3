import { createYielder } from '../async/timeSlicing';
import { derivePasswordKey, WrongPasswordError } from '../crypto/passwordKeys';
import { DecryptionError, type SecretKey } from '../crypto/secretKey';
import { decryptSegments } from '../crypto/segmentedEncryption';
import { withFileReader } from '../files/fileAccess';
import type { Ports } from '../ports';
import type { ByteSource } from '../ports/fileSystem';
import type { PasswordThrottle } from '../session/passwordThrottle';
import { createChunkSource } from './byteStreams';
import { BACKUP_VERSION, type BackupHeader, readCiphertext, readHeader } from './envelope';
import { BackupFileError } from './errors';
import { FrameReader } from './frames';

export type BackupPorts = Pick<Ports, 'crypto' | 'fileSystem'>;

export interface BackupFile {
  uri: string;
  header: BackupHeader;
  ciphertextOffset: number;
}

export interface UnlockedBackup extends BackupFile {
  /** The caller destroys it. */
  key: SecretKey<'backup'>;
}

export interface ByteProgress {
  processedBytes: number;
  totalBytes: number;
}

export interface ReadOptions {
  signal?: AbortSignal;
  /** The `lockSignal` of the vault, when there is one. */
  lockSignal?: AbortSignal;
  onProgress?: (progress: ByteProgress) => void;
}

/** Reads the header alone, so an unsuitable file is refused before any password. Throws `BackupFileError`. */
export function inspectBackupFile({ crypto, fileSystem }: BackupPorts, uri: string): Promise<BackupFile> {
  return withFileReader(fileSystem, uri, async (reader) => ({ uri, ...(await readHeader(crypto, reader)) }));
}

/** Checks `password` against the first segment. Throws `WrongPasswordError` or `LockoutError`. */
export function unlockBackup(
  ports: BackupPorts,
  throttle: PasswordThrottle,
  file: BackupFile,
  password: string,
): Promise<UnlockedBackup> {
  return throttle.runAttempt('backup', async () => {
    const key = await derivePasswordKey(ports.crypto, 'backup', password, file.header.kdf);
    const backup = { ...file, key };
    try {
      return await withFrameReader(ports, backup, {}, async () => backup);
    } catch (error) {
      key.destroy();
      throw error instanceof BackupFileError && error.reason === 'damaged' ? new WrongPasswordError() : error;
    }
  });
}

/** Runs `operation` on the frames after the manifest, which it first compares with the header. */
export function withFrameReader<TResult>(
  { crypto, fileSystem }: BackupPorts,
  { uri, header, ciphertextOffset, key }: UnlockedBackup,
  { signal, lockSignal, onProgress }: ReadOptions,
  operation: (frames: FrameReader) => Promise<TResult>,
): Promise<TResult> {
  const yieldIfDue = createYielder(signal, lockSignal);
  return withFileReader(fileSystem, uri, async (reader) => {
    let processedBytes = (await reader.readBytes(ciphertextOffset)).length;
    const file: ByteSource = {
      async readBytes(length) {
        await yieldIfDue();
        const bytes = await reader.readBytes(length);
        processedBytes += bytes.length;
        onProgress?.({ processedBytes, totalBytes: reader.sizeBytes });
        return bytes;
      },
    };
    const segments = decryptSegments(key, header.nonce, createChunkSource(readCiphertext(crypto, file)));
    const frames = new FrameReader(crypto, createChunkSource(segments));
    try {
      const manifest = await frames.readJsonFrame();
      const matchesHeader =
        manifest.kind === 'manifest' &&
        manifest.version === BACKUP_VERSION &&
        manifest.createdAt === header.createdAt;
      if (!matchesHeader) throw new BackupFileError('damaged', 'The manifest differs from the header');
      return await operation(frames);
    } catch (error) {
      throw error instanceof DecryptionError ? new BackupFileError('damaged', error.message) : error;
    }
  });
}
