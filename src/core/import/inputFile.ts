import type { YieldIfDue } from '../async/timeSlicing';
import type { ByteCodec, Bytes } from '../ports/crypto';
import { ImportError } from './importError';
import { parseJsonContainer } from './jsonParsing';
import { decodeText } from './textDecoding';
import { isZipFile, listZipEntries, type ZipEntry } from './zipEntries';

/** A picked file or a zip entry. Importers receive it after `loadStructure`. */
export class InputFile {
  /** The last path segment. */
  readonly name: string;
  /** Lower case, without the dot; empty when the name has none. */
  readonly extension: string;
  private text?: string | null;
  private structure?: { json: unknown; zipEntries: ZipEntry[] };

  constructor(
    readonly path: string,
    readonly bytes: Bytes,
    private readonly codec: ByteCodec,
  ) {
    this.name = path.slice(path.lastIndexOf('/') + 1);
    this.extension = /\.([^.]+)$/.exec(this.name)?.[1]?.toLowerCase() ?? '';
  }

  /** Parses the file as JSON or lists it as a zip archive, once and in slices. Throws `ImportError`. */
  async loadStructure(yieldIfDue: YieldIfDue): Promise<this> {
    this.structure ??= {
      json: await parseJsonContainer(this.getText(), yieldIfDue),
      zipEntries: isZipFile(this.bytes) ? await listZipEntries(this.bytes, this.codec, yieldIfDue) : [],
    };
    return this;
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
    return this.getStructure().json;
  }

  /** Whether the file is a JSON object with all of `keys`. */
  hasJsonKeys(...keys: string[]): boolean {
    const value = this.getJson();
    return typeof value === 'object' && value !== null && keys.every((key) => Object.hasOwn(value, key));
  }

  /** Empty unless the file is a zip archive. Directories and operating system files are omitted. */
  getZipEntries(): readonly ZipEntry[] {
    return this.getStructure().zipEntries;
  }

  async openZipEntry(entry: ZipEntry, yieldIfDue: YieldIfDue): Promise<InputFile> {
    return new InputFile(entry.path, await entry.readBytes(yieldIfDue), this.codec).loadStructure(yieldIfDue);
  }

  private getStructure() {
    if (!this.structure) throw new Error('structure was read before loadStructure');
    return this.structure;
  }
}
