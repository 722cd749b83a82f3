import type { NoteMedia } from './note';
import type { NoteRevision } from './noteService';
import { createMediaNode, getMediaIds, getPlainText, type RichTextNode } from './richText';

export function isEmptyRevision({ title, content }: NoteRevision): boolean {
  return title.trim() === '' && content.media.length === 0 && getPlainText(content.document).trim() === '';
}

/** The latest text of an open note, and the keys of all media that it has held since it was opened. */
export class NoteDraft {
  title = '';
  private document: RichTextNode = { type: 'doc', content: [{ type: 'paragraph' }] };
  /** Includes removed media, which Undo can bring back. */
  private readonly mediaById = new Map<string, NoteMedia>();
  /** Attached media whose node the editor has not reported yet. The editor may be reloaded before it does. */
  private readonly uninsertedIds = new Set<string>();

  constructor(revision: NoteRevision | null) {
    if (revision) this.loadRevision(revision);
  }

  loadRevision({ title, content }: NoteRevision): void {
    this.title = title;
    this.uninsertedIds.clear();
    for (const media of content.media) this.addMedia(media);
    this.setDocument(content.document);
  }

  /** The result shows all attached media: what has no node yet is appended. */
  getDocument(): RichTextNode {
    if (this.uninsertedIds.size === 0) return this.document;
    const mediaNodes = [...this.uninsertedIds].map(createMediaNode);
    return { ...this.document, content: [...(this.document.content ?? []), ...mediaNodes] };
  }

  setDocument(document: RichTextNode): void {
    this.document = document;
    if (this.uninsertedIds.size > 0) for (const id of getMediaIds(document)) this.uninsertedIds.delete(id);
  }

  getMedia(attachmentId: string): NoteMedia | undefined {
    return this.mediaById.get(attachmentId);
  }

  addMedia(media: NoteMedia): void {
    this.mediaById.set(media.attachmentId, media);
    this.uninsertedIds.add(media.attachmentId);
  }

  removeMedia({ attachmentId }: NoteMedia): void {
    this.mediaById.delete(attachmentId);
    this.uninsertedIds.delete(attachmentId);
  }

  getRevision(): NoteRevision {
    const document = this.getDocument();
    const media = [...new Set(getMediaIds(document))].flatMap((id) => this.mediaById.get(id) ?? []);
    return { title: this.title, content: { document, media } };
  }
}
