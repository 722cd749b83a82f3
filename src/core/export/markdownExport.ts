import { throwIfCancelled } from '../async/cancellation';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { encodeUtf8 } from '../crypto/bytes';
import { formatFrontMatter } from '../import/notes/frontMatter';
import { getMediaExtension } from '../import/notes/mediaTypes';
import { folderType } from '../notes/folder';
import { type Note, type NoteContent, type NoteMedia, noteType } from '../notes/note';
import { getMediaIds } from '../notes/richText';
import type { Bytes } from '../ports/crypto';
import type { ExportJob } from './exportJob';
import { formatMarkdown } from './markdownDocument';
import { createPathSegment, ZipWriter } from './zipWriter';

const MEDIA_DIRECTORY = '_media';

/** Resolves to null for a missing or damaged file. A zip entry cannot be withdrawn, so this precedes writing. */
async function decryptMedia(
  { attachmentId, key }: NoteMedia,
  { vault, options }: ExportJob,
): Promise<Bytes[] | null> {
  const attachment = vault.store.getSummary(attachmentType, attachmentId);
  if (!attachment) return null;
  const chunks: Bytes[] = [];
  const sink = { writeBytes: async (chunk: Bytes) => void chunks.push(chunk) };
  try {
    await vault
      .getService(AttachmentFiles)
      .decryptFile({ ...attachment, key }, sink, { signal: options.signal });
    return chunks;
  } catch {
    [options.signal, vault.lockSignal].forEach(throwIfCancelled);
    return null;
  }
}

async function writeNote(note: Note, { document, media }: NoteContent, zip: ZipWriter, job: ExportJob) {
  const folderName = (note.folderId && job.vault.store.getSummary(folderType, note.folderId)?.name) || null;
  const directory = folderName ? `${createPathSegment(folderName, 'Folder')}/` : '';

  const shownIds = new Set(getMediaIds(document));
  const mediaUrls = new Map<string, string>();
  for (const item of media.filter(({ attachmentId }) => shownIds.has(attachmentId))) {
    const chunks = await decryptMedia(item, job);
    if (!chunks) continue;
    const extension =
      getMediaExtension(item.mimeType) ?? createPathSegment(item.mimeType.replace(/.*\//, ''), 'bin');
    const path = await zip.addFile(
      `${MEDIA_DIRECTORY}/${createPathSegment(item.attachmentId, 'file')}`,
      extension,
      chunks,
    );
    mediaUrls.set(item.attachmentId, encodeURI(directory ? `../${path}` : path));
  }
  if (mediaUrls.size < shownIds.size)
    job.omittedItems.push({ id: note.id, title: note.title, reason: 'damagedMedia' });

  const markdown = formatFrontMatter({ ...note, folderName }) + formatMarkdown(document, mediaUrls);
  await zip.addFile(directory + createPathSegment(note.title, 'Untitled'), 'md', [encodeUtf8(markdown)]);
}

/** Writes a zip with one Markdown file per unlocked note, in a directory per folder, and their media. */
export function writeMarkdownZip(job: ExportJob): Promise<void> {
  return job.vault.getService(AttachmentFiles).withLease(async () => {
    const zip = new ZipWriter(job.sink, job.yieldIfDue);
    for await (const note of job.readRecords(noteType, ({ title }) => title)) {
      if ('content' in note.body) {
        await writeNote(note, note.body.content, zip, job);
        job.itemCount += 1;
      } else {
        job.omittedItems.push({ id: note.id, title: note.title, reason: 'locked' });
      }
    }
    await zip.finishZip();
  });
}
