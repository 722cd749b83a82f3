import { MAX_ATTACHMENT_SIZE_BYTES } from '../attachments/attachment';
import { noteMediaSchema } from '../notes/note';
import type { RichTextNode } from '../notes/richText';
import type { Bytes, CryptoPort } from '../ports/crypto';
import type { ImportedMedia, ImportedNote, UnsupportedItem, UnsupportedReason } from './importedItem';
import { createUnsupported } from './itemBuilders';

export async function computeMediaDigest(crypto: CryptoPort, bytes: Bytes): Promise<string> {
  return crypto.encodeBase64(await crypto.computeDigest('SHA-256', bytes));
}

/** Gives each `media` node its new id. A node without one becomes an empty paragraph. */
export function replaceMediaIds(
  node: RichTextNode,
  idsBySourceId: ReadonlyMap<unknown, string>,
): RichTextNode {
  if (node.type === 'media') {
    const attachmentId = idsBySourceId.get(node.attrs?.attachmentId);
    return attachmentId ? { ...node, attrs: { ...node.attrs, attachmentId } } : { type: 'paragraph' };
  }
  return node.content
    ? { ...node, content: node.content.map((child) => replaceMediaIds(child, idsBySourceId)) }
    : node;
}

async function checkMedia(
  crypto: CryptoPort,
  media: ImportedMedia,
): Promise<{ digest: string } | { reason: UnsupportedReason }> {
  if (!noteMediaSchema.shape.mimeType.safeParse(media.mimeType).success) return { reason: 'attachment' };
  if (media.sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) return { reason: 'attachmentTooLarge' };
  let bytes: Bytes;
  try {
    bytes = await media.readBytes();
  } catch {
    return { reason: 'missingAttachment' };
  }
  if (bytes.length > MAX_ATTACHMENT_SIZE_BYTES) return { reason: 'attachmentTooLarge' };
  return { digest: await computeMediaDigest(crypto, bytes) };
}

/** Reads every file of `note` once, so that the preview can name those that cannot be stored. */
export async function checkNoteMedia(
  crypto: CryptoPort,
  note: ImportedNote,
  yieldIfDue: () => Promise<void>,
) {
  const digestsBySourceId = new Map<string, string>();
  const omittedParts: UnsupportedItem[] = [];
  const media: ImportedMedia[] = [];
  for (const file of note.media) {
    if (digestsBySourceId.has(file.sourceId)) continue;
    const result = await checkMedia(crypto, file);
    if ('digest' in result) {
      digestsBySourceId.set(file.sourceId, result.digest);
      media.push(file);
    } else {
      omittedParts.push(createUnsupported(note.title, result.reason, { isPartial: true }));
    }
    await yieldIfDue();
  }
  const keptIds = new Map(media.map(({ sourceId }) => [sourceId, sourceId]));
  const document = replaceMediaIds(note.document, keptIds);
  return { note: { ...note, document, media }, digestsBySourceId, omittedParts };
}
