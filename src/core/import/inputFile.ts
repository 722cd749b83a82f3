import type { ByteCodec, Bytes } from '../ports/crypto';
import { ImportError } from './importError';
import { assertWithinLimit } from './limits';
import { decodeText } from './textDecoding';
import { isZipFile, listZipEntries, type ZipEntry } from './zipEntries';

function assertJsonDepth(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) return;
  assertWithinLimit('nestingDepth', depth);
  for (const child of Object.values(value)) assertJsonDepth(child, depth + 1);
}

function parseJson(text: string | null): unknown {
  if (text === null || !/^\s*[[{]/.test(text)) return undefined;
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    if (error instanceof RangeError)
      throw new ImportError('nestingTooDeep', 'JSON.parse exhausted the stack');
    return undefined;
  }
  assertJsonDepth(value, 1);
  return value;
}

/** A picked file, a zip entry or a decrypted payload. Each interpretation is computed once, on demand. */
export class InputFile {
  /** The last path segment. */
  readonly name: string;
  /** Lower case, without the dot; empty when the name has none. */
  readonly extension: string;
  private text?: string | null;
  private json?: { value: unknown };
  private zipEntries?: ZipEntry[];

  constructor(
    readonly path: string,
    readonly bytes: Bytes,
    private readonly codec: ByteCodec,
  ) {
    this.name = path.slice(path.lastIndexOf('/') + 1);
    this.extension = /\.([^.]+)$/.exec(this.name)?.[1]?.toLowerCase() ?? '';
  }

  /** Without a byte order mark. Null for binary data and for encodings other than UTF-8 and UTF-16. */
  getText(): string | null {
    if (this.text === undefined) this.text = decodeText(this.bytes, this.codec);
    return this.text;
  }

  requireText(): string {
    const text = this.getText();
    if (text === null) throw new ImportError('notUtf8', 'the text encoding is neither UTF-8 nor UTF-16');
    return text;
  }

  /** Undefined unless the file is a JSON object or array. */
  getJson(): unknown {
    this.json ??= { value: parseJson(this.getText()) };
    return this.json.value;
  }

  /** Whether the file is a JSON object with all of `keys`. */
  hasJsonKeys(...keys: string[]): boolean {
    const value = this.getJson();
    return typeof value === 'object' && value !== null && keys.every((key) => Object.hasOwn(value, key));
  }

  /** Empty unless the file is a zip archive. Directories and operating system files are omitted. */
  getZipEntries(): readonly ZipEntry[] {
    this.zipEntries ??= isZipFile(this.bytes) ? listZipEntries(this.bytes, this.codec) : [];
    return this.zipEntries;
  }

  openZipEntry(entry: ZipEntry): InputFile {
    return new InputFile(entry.path, entry.readBytes(), this.codec);
  }
}
