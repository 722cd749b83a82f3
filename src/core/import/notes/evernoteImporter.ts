import { md5 } from '@noble/hashes/legacy.js';
import { hex } from '@scure/base';

import { createYielder } from '../../async/timeSlicing';
import { concatBytes } from '../../crypto/bytes';
import type { RichTextNode } from '../../notes/richText';
import type { ByteCodec, Bytes } from '../../ports/crypto';
import { decodeWrappedBase64Chunks } from '../base64';
import type { ImportedItem } from '../importedItem';
import type { ImportContext, Importer } from '../importer';
import { ImportError } from '../importError';
import type { InputFile } from '../inputFile';
import { createUnsupported } from '../itemBuilders';
import { assertWithinLimit } from '../limits';
import { findChildren, findElement, getText, type MarkupElement, parseMarkup } from '../markup';
import { createListItem } from './blockBuilder';
import { convertHtml } from './htmlDocument';
import { getMediaExtension, getMediaMimeType } from './mediaTypes';
import {
  createParagraph,
  createTagBlocks,
  isolateNote,
  MAX_NOTE_LENGTH,
  NoteAssembler,
  type NoteFile,
} from './noteAssembler';
import { embedHtmlMedia, removeExtension } from './noteFiles';

function parseTime(text: string): number | null {
  const isoText = text.trim().replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/, '$1-$2-$3T$4:$5:$6Z');
  const timeMs = Date.parse(isoText);
  return timeMs >= 0 ? timeMs : null;
}

async function decodeResource(base64: string, codec: ByteCodec): Promise<Bytes> {
  const yieldIfDue = createYielder();
  const chunks: Bytes[] = [];
  for (const chunk of decodeWrappedBase64Chunks(base64, codec)) {
    chunks.push(chunk);
    await yieldIfDue();
  }
  return concatBytes(chunks);
}

/** The `sourceId` is the MD5 hash of the content, by which `en-media` elements refer to a resource. */
async function readResource(
  resource: MarkupElement,
  { crypto, yieldIfDue }: ImportContext,
): Promise<NoteFile> {
  const base64 = getText(resource, 'data');
  const hash = md5.create();
  let sizeBytes = 0;
  for (const chunk of decodeWrappedBase64Chunks(base64, crypto)) {
    hash.update(chunk);
    sizeBytes += chunk.length;
    await yieldIfDue();
  }
  const mimeType = getText(resource, 'mime').trim().toLowerCase().replace('image/jpg', 'image/jpeg');
  return {
    sourceId: hex.encode(hash.digest()),
    mimeType: getMediaExtension(mimeType)
      ? mimeType
      : getMediaMimeType(getText(resource, 'resource-attributes', 'file-name')),
    sizeBytes,
    readBytes: () => decodeResource(base64, crypto),
  };
}

async function readResources(note: MarkupElement, assembler: NoteAssembler, context: ImportContext) {
  const filesByHash = new Map<string, NoteFile>();
  for (const resource of findChildren(note, 'resource')) {
    const file = await readResource(resource, context).catch((error: unknown) => {
      if (!(error instanceof ImportError)) throw error;
    });
    if (file?.sizeBytes) filesByHash.set(file.sourceId, file);
    else assembler.omitPart('missingAttachment');
  }
  return filesByHash;
}

/** Evernote 10 stores tasks beside the content. */
function convertTasks(note: MarkupElement): RichTextNode[] {
  const items = findChildren(note, 'task').map((task) =>
    createListItem([createParagraph(getText(task, 'title'))], getText(task, 'taskStatus') === 'completed'),
  );
  return items.length > 0 ? [{ type: 'taskList', content: items }] : [];
}

async function convertNote(note: MarkupElement, folderName: string | null, context: ImportContext) {
  const title = getText(note, 'title').trim();
  const content = getText(note, 'content');
  if (content.length > MAX_NOTE_LENGTH) return [createUnsupported(title, 'noteTooLarge')];

  const assembler = new NoteAssembler();
  const filesByHash = await readResources(note, assembler, context);
  const unplacedFiles = new Map(filesByHash);
  const bodyBlocks = convertHtml(await parseMarkup(content, 'html', context.yieldIfDue), (element) => {
    if (element.name === 'en-crypt') return assembler.omitPart('encryptedContent');
    if (element.name !== 'en-media') return embedHtmlMedia(element, assembler, context.crypto, () => null);
    const hash = element.attributes.hash?.toLowerCase() ?? '';
    unplacedFiles.delete(hash);
    return assembler.embedFile(filesByHash.get(hash) ?? null);
  });

  const sourceUrl = getText(note, 'note-attributes', 'source-url').trim();
  const blocks = [
    ...bodyBlocks,
    ...convertTasks(note),
    ...[...unplacedFiles.values()].flatMap((file) => assembler.embedFile(file)),
    ...(sourceUrl ? [createParagraph(sourceUrl, sourceUrl)] : []),
    ...createTagBlocks(findChildren(note, 'tag').map((tag) => getText(tag))),
  ];
  return assembler.createItems(blocks, {
    title,
    folderName,
    createdAt: parseTime(getText(note, 'created')),
    updatedAt: parseTime(getText(note, 'updated')),
  });
}

async function convertNotebook(file: InputFile, context: ImportContext): Promise<ImportedItem[]> {
  const text = file.requireText();
  if (!text.slice(-1024).includes('</en-export>'))
    throw new ImportError('damaged', 'en-export is not closed');
  const notes = findChildren(
    findElement(await parseMarkup(text, 'xml', context.yieldIfDue), 'en-export'),
    'note',
  );
  assertWithinLimit('itemCount', notes.length);

  // The format does not record the notebook. The file is named after it, or after its only note.
  const folderName = notes.length > 1 ? removeExtension(file.name) : null;
  const items: ImportedItem[] = [];
  for (const note of notes) {
    items.push(...(await isolateNote(getText(note, 'title'), () => convertNote(note, folderName, context))));
    await context.yieldIfDue();
  }
  return items;
}

function listNotebookEntries(file: InputFile) {
  return file.getZipEntries().filter(({ path }) => /\.enex$/i.test(path));
}

/** An ENEX file, or a zip of them. */
export const evernoteImporter: Importer = {
  format: 'evernote-enex',

  detectFile: (file) =>
    /^\s*<[^]*en-export\b/.test(file.getText()?.slice(0, 1024) ?? '') || listNotebookEntries(file).length > 0,

  async readItems(file, context) {
    const entries = listNotebookEntries(file);
    if (entries.length === 0) return convertNotebook(file, context);
    const notebooks: ImportedItem[][] = [];
    for (const entry of entries) {
      notebooks.push(
        await isolateNote(entry.path, async () =>
          convertNotebook(await file.openZipEntry(entry, context.yieldIfDue), context),
        ),
      );
    }
    return notebooks.flat();
  },
};
