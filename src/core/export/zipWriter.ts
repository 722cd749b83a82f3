import { Zip, ZipPassThrough } from 'fflate';

import type { YieldIfDue } from '../async/timeSlicing';
import { concatBytes } from '../crypto/bytes';
import type { ByteSink } from '../ports/fileSystem';

const MAX_NAME_LENGTH = 60;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Turns a user's text into one path segment that is valid and visible on every operating system. */
export function createPathSegment(text: string, fallback: string): string {
  const segment = [...text.normalize('NFC').replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, ' ')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[\s._]+|[\s.]+$/g, '');
  return segment.replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_') || fallback;
}

/** Streams a zip file into a sink. Entries are stored, since media is already compressed. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly nextSuffixByPath = new Map<string, number>();
  private error: Error | null = null;
  private readonly zip = new Zip((error, chunk) => {
    if (error) this.error = error;
    else this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly sink: ByteSink,
    private readonly yieldIfDue: YieldIfDue,
  ) {}

  /** Returns the entry's path, which gets a number when another entry has the same one in any letter case. */
  async addFile(
    pathWithoutExtension: string,
    extension: string,
    chunks: readonly Uint8Array[],
  ): Promise<string> {
    const path = this.reservePath(pathWithoutExtension, extension);
    const entry = new ZipPassThrough(path);
    this.zip.add(entry);
    for (const [index, chunk] of chunks.entries()) {
      if (index > 0) await this.flushChunks();
      entry.push(chunk);
    }
    entry.push(new Uint8Array(), true);
    await this.flushChunks();
    return path;
  }

  async finishZip(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private reservePath(pathWithoutExtension: string, extension: string): string {
    const preferredPath = `${pathWithoutExtension}.${extension}`;
    let path = preferredPath;
    let suffix = this.nextSuffixByPath.get(path.toLowerCase()) ?? 2;
    while (this.nextSuffixByPath.has(path.toLowerCase()))
      path = `${pathWithoutExtension} ${suffix++}.${extension}`;
    this.nextSuffixByPath.set(path.toLowerCase(), 2).set(preferredPath.toLowerCase(), suffix);
    return path;
  }

  private async flushChunks(): Promise<void> {
    if (this.error) throw this.error;
    await this.sink.writeBytes(concatBytes(this.pendingChunks.splice(0)));
    await this.yieldIfDue();
  }
}
