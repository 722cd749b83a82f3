import { MAX_ATTACHMENT_SIZE_BYTES } from '../../attachments/attachment';
import { createMediaNode, type RichTextNode } from '../../notes/richText';
import type { ImportedItem, ImportedMedia, ImportedNote, UnsupportedReason } from '../importedItem';
import { ImportError } from '../importError';
import { createNote, createUnsupported } from '../itemBuilders';
import { createContainer } from './htmlDocument';
import { SAFE_HREF_PATTERN } from './inlineContent';
import { getMediaExtension } from './mediaTypes';

/** Of one note's source text. Each note is converted without releasing the thread. */
export const MAX_NOTE_LENGTH = 2 * 1024 * 1024;

/** A file that a note refers to. `mimeType` is null when it is unknown. */
export type NoteFile = Omit<ImportedMedia, 'mimeType'> & { mimeType: string | null };

/** Returns a paragraph of `text`, linked to `href` when that is safe. */
export function createParagraph(text: string, href = ''): RichTextNode {
  const marks = SAFE_HREF_PATTERN.test(href) ? { marks: [{ type: 'link' as const, attrs: { href } }] } : {};
  return text ? { type: 'paragraph', content: [{ type: 'text', text, ...marks }] } : { type: 'paragraph' };
}

/** Notes have no tags, so they become a last line that search finds. */
export function createTagBlocks(tags: readonly string[]): RichTextNode[] {
  return tags.length > 0 ? [createParagraph(tags.map((tag) => `#${tag}`).join(' '))] : [];
}

/** Converts one note. If it is damaged or nested too deeply, it is listed and the other notes continue. */
export async function isolateNote(title: string, convertNote: () => Promise<ImportedItem[]>) {
  try {
    return await convertNote();
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return [createUnsupported(title, 'invalidRecord')];
  }
}

/** Collects the media of one note and the parts that had to be left out. */
export class NoteAssembler {
  private readonly mediaById = new Map<string, ImportedMedia>();
  private readonly omittedParts = new Set<UnsupportedReason>();

  get mediaCount(): number {
    return this.mediaById.size;
  }

  /** Returns the block that shows `file`, or none when the note cannot hold it. */
  embedFile(file: NoteFile | null): RichTextNode[] {
    if (!file) return this.omitPart('missingAttachment');
    const { sourceId, mimeType, sizeBytes } = file;
    if (!mimeType || !getMediaExtension(mimeType)) return this.omitPart('attachment');
    if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) return this.omitPart('attachmentTooLarge');
    this.mediaById.set(sourceId, { ...file, mimeType });
    return [createMediaNode(sourceId)];
  }

  omitPart(reason: UnsupportedReason): RichTextNode[] {
    this.omittedParts.add(reason);
    return [];
  }

  createItems(
    blocks: RichTextNode[],
    fields: Partial<Omit<ImportedNote, 'document' | 'media'>>,
  ): ImportedItem[] {
    const note = createNote({
      ...fields,
      document: createContainer('doc', blocks),
      media: [...this.mediaById.values()],
    });
    return [
      note,
      ...[...this.omittedParts].map((reason) => createUnsupported(note.title, reason, { isPartial: true })),
    ];
  }
}
