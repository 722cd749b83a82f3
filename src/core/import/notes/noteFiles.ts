import type { ByteCodec } from '../../ports/crypto';
import { decodePercentEscapes } from '../../otp/linkSyntax';
import type { RichTextNode } from '../../notes/richText';
import { decodeWrappedBase64 } from '../base64';
import type { ImportContext } from '../importer';
import type { InputFile } from '../inputFile';
import type { MarkupElement } from '../markup';
import type { ZipEntry } from '../zipEntries';
import { getMediaMimeType } from './mediaTypes';
import { createParagraph, type NoteAssembler, type NoteFile } from './noteAssembler';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function removeExtension(path: string): string {
  return path.replace(/\.[^./]*$/, '');
}

function resolvePath(notePath: string, reference: string): string {
  const segments = reference.startsWith('/') ? [] : notePath.split('/').slice(0, -1);
  for (const segment of reference.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

function createNoteFile(path: string, sizeBytes: number, readBytes: NoteFile['readBytes']): NoteFile {
  return { sourceId: path, mimeType: getMediaMimeType(path), sizeBytes, readBytes };
}

/** Finds the files that notes refer to, in their zip file or among the files picked with them. */
export class NoteFiles {
  private readonly entriesByPath = new Map<string, ZipEntry>();
  /** Null marks a name that several entries share. */
  private readonly entriesByName = new Map<string, ZipEntry | null>();
  private readonly usedPaths = new Set<string>();

  constructor(
    file: InputFile,
    private readonly context: ImportContext,
  ) {
    for (const entry of file.getZipEntries()) {
      const name = getFileName(entry.path).toLowerCase();
      this.entriesByPath.set(entry.path, entry);
      this.entriesByName.set(name, this.entriesByName.has(name) ? null : entry);
    }
  }

  /** Tries `reference` relative to the note, then from the root, then as a unique file name. */
  findFile(notePath: string, reference: string): NoteFile | null {
    const path = reference.replaceAll('\\', '/').normalize('NFC');
    const entry =
      this.entriesByPath.get(resolvePath(notePath, path)) ??
      this.entriesByPath.get(path) ??
      this.entriesByName.get(getFileName(path).toLowerCase());
    if (entry) {
      this.usedPaths.add(entry.path);
      return createNoteFile(entry.path, entry.sizeBytes, entry.readBytes);
    }
    const pickedFile = this.context.claimPickedFile(getFileName(path));
    return (
      pickedFile && createNoteFile(pickedFile.name, pickedFile.bytes.length, async () => pickedFile.bytes)
    );
  }

  isUsed({ path }: ZipEntry): boolean {
    return this.usedPaths.has(path);
  }
}

/** Converts an `img` or `video` element. A remote file becomes a link and is never fetched. */
export function embedHtmlMedia(
  { attributes: { src = '', alt }, children }: MarkupElement,
  assembler: NoteAssembler,
  codec: ByteCodec,
  findFile: (reference: string) => NoteFile | null,
): RichTextNode[] {
  const sourceElement = children.find((child) => typeof child === 'object');
  const url = src || (sourceElement?.attributes.src ?? '');
  if (/^https?:/i.test(url)) return [createParagraph(alt || url, url)];

  const [dataPrefix, mimeType = null] = /^data:([\w/.+-]+);base64,/i.exec(url) ?? [];
  if (!dataPrefix) return assembler.embedFile(findFile(decodePercentEscapes(url)));
  const bytes = decodeWrappedBase64(decodePercentEscapes(url.slice(dataPrefix.length)), codec);
  const sourceId = `data-${assembler.mediaCount}`;
  return assembler.embedFile({ sourceId, mimeType, sizeBytes: bytes.length, readBytes: async () => bytes });
}
