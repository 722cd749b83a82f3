import type { Bytes } from './crypto';

/**
 * - `attachments`: encrypted media, part of the vault.
 * - `temporary`: plaintext, deleted at launch, lock and wipe.
 * - `exports`: encrypted files offered to other apps, deleted at launch and wipe.
 */
export type AppDirectory = 'attachments' | 'temporary' | 'exports';

export interface ByteSource {
  /** Returns fewer than `length` bytes only at the end of the input. */
  readBytes(length: number): Promise<Bytes>;
}

export interface ByteSink {
  writeBytes(bytes: Bytes): Promise<void>;
}

export interface FileReader extends ByteSource {
  sizeBytes: number;
  closeFile(): Promise<void>;
}

export interface FileWriter extends ByteSink {
  /** Resolves once the bytes are on storage, so a record may then reference the file. */
  closeFile(): Promise<void>;
}

/** Reads and writes block the JavaScript thread on the phone, so callers use chunks and yield. */
export interface FileSystemPort {
  /** Throws when `fileName` fails `assertSafeFileName`. */
  getFileUri(directory: AppDirectory, fileName: string): string;
  listFileNames(directory: AppDirectory): Promise<string[]>;
  /** Rejects when the file is missing. */
  openReader(uri: string): Promise<FileReader>;
  /** Creates or truncates the file. */
  openWriter(uri: string): Promise<FileWriter>;
  /** A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
  /** Clearing `temporary` also deletes the copies that the system pickers made. */
  clearDirectory(directory: AppDirectory): Promise<void>;
}

/** Throws unless `fileName` is a single path segment that cannot leave its directory. */
export function assertSafeFileName(fileName: string): void {
  if (!/^[\w-][\w.-]{0,127}$/.test(fileName)) {
    throw new RangeError('fileName must be 1 to 128 characters of [A-Za-z0-9_.-] and not start with a dot');
  }
}
