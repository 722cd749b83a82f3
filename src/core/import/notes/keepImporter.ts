import { z } from 'zod';

import type { Note } from '../../notes/note';
import type { RichTextNode } from '../../notes/richText';
import type { ImportedItem } from '../importedItem';
import { type ImportContext, type Importer, parseStructure } from '../importer';
import type { InputFile } from '../inputFile';
import { createTextDocument, createUnsupported } from '../itemBuilders';
import { parseMarkup } from '../markup';
import type { ZipEntry } from '../zipEntries';
import { createListItem } from './blockBuilder';
import { convertHtml } from './htmlDocument';
import {
  createParagraph,
  createTagBlocks,
  isolateNote,
  MAX_NOTE_LENGTH,
  NoteAssembler,
} from './noteAssembler';
import { getFileName, NoteFiles, removeExtension } from './noteFiles';

/** How many JSON files of a zip are opened to recognise a Takeout whose directory has a translated name. */
const DETECTION_SAMPLE_SIZE = 20;

const COLOR_BY_KEEP_NAME = new Map<string, Note['color']>([
  ['RED', 'red'],
  ['PINK', 'red'],
  ['ORANGE', 'orange'],
  ['BROWN', 'orange'],
  ['YELLOW', 'yellow'],
  ['GREEN', 'green'],
  ['TEAL', 'green'],
  ['BLUE', 'blue'],
  ['CERULEAN', 'blue'],
  ['PURPLE', 'purple'],
]);

const microsecondsSchema = z
  .number()
  .min(1000)
  .max(Number.MAX_SAFE_INTEGER)
  .transform((timeUs) => Math.floor(timeUs / 1000))
  .nullable()
  .catch(null);

const keepNoteSchema = z.object({
  title: z.string().default(''),
  color: z.string().default(''),
  isTrashed: z.boolean().default(false),
  isPinned: z.boolean().default(false),
  textContent: z.string().default(''),
  textContentHtml: z.string().default(''),
  listContent: z
    .array(z.object({ text: z.string().default(''), isChecked: z.boolean().default(false) }))
    .default([]),
  labels: z.array(z.object({ name: z.string() })).default([]),
  attachments: z.array(z.object({ filePath: z.string(), mimetype: z.string().default('') })).default([]),
  annotations: z.array(z.object({ url: z.string().default(''), title: z.string().default('') })).default([]),
  createdTimestampUsec: microsecondsSchema,
  userEditedTimestampUsec: microsecondsSchema,
});

type KeepNote = z.infer<typeof keepNoteSchema>;

function isKeepNote(file: InputFile): boolean {
  return file.hasJsonKeys('isTrashed', 'userEditedTimestampUsec');
}

function isInKeepDirectory({ path }: ZipEntry): boolean {
  return /(^|\/)(Google )?Keep\//.test(path);
}

function listJsonEntries(file: InputFile): ZipEntry[] {
  const entries = file.getZipEntries().filter(({ path }) => /\.json$/i.test(path));
  const keepEntries = entries.filter(isInKeepDirectory);
  return keepEntries.length > 0 ? keepEntries : entries;
}

async function convertBody(note: KeepNote, { yieldIfDue }: ImportContext): Promise<RichTextNode[]> {
  const items = note.listContent.map(({ text, isChecked }) =>
    createListItem(createTextDocument(text).content ?? [], isChecked),
  );
  const listBlocks: RichTextNode[] = items.length > 0 ? [{ type: 'taskList', content: items }] : [];
  if (!note.textContentHtml) {
    return [...((note.textContent && createTextDocument(note.textContent).content) || []), ...listBlocks];
  }
  return [
    ...convertHtml(await parseMarkup(note.textContentHtml, 'html', yieldIfDue), () => []),
    ...listBlocks,
  ];
}

async function convertNote(
  file: InputFile,
  files: NoteFiles,
  context: ImportContext,
): Promise<ImportedItem[]> {
  const note = parseStructure(keepNoteSchema, file.getJson());
  if (note.isTrashed) return [];
  if (file.bytes.length > MAX_NOTE_LENGTH) return [createUnsupported(note.title, 'noteTooLarge')];

  const assembler = new NoteAssembler();
  const mediaBlocks = note.attachments.flatMap(({ filePath, mimetype }) => {
    if (mimetype.startsWith('audio/')) return assembler.omitPart('attachment');
    // Takeout names some files .jpg that the note calls .jpeg.
    const renamedPath = filePath.replace(/\.jpeg$/, '.jpg');
    return assembler.embedFile(files.findFile(file.path, filePath) ?? files.findFile(file.path, renamedPath));
  });
  const linkBlocks = note.annotations
    .filter(({ url }) => !note.textContent.includes(url))
    .map(({ url, title }) => createParagraph(title || url, url));
  const [folderName = null, ...otherLabels] = note.labels.map(({ name }) => name);
  const bodyBlocks = await convertBody(note, context);
  return assembler.createItems(
    [...mediaBlocks, ...bodyBlocks, ...linkBlocks, ...createTagBlocks(otherLabels)],
    {
      title: note.title,
      folderName,
      color: COLOR_BY_KEEP_NAME.get(note.color) ?? 'none',
      isPinned: note.isPinned,
      createdAt: note.createdTimestampUsec,
      updatedAt: note.userEditedTimestampUsec,
    },
  );
}

/** A Google Takeout zip, or one JSON file from it. */
export const keepImporter: Importer = {
  format: 'google-keep',

  async detectFile(file, yieldIfDue) {
    for (const entry of listJsonEntries(file).slice(0, DETECTION_SAMPLE_SIZE)) {
      if (entry.sizeBytes <= MAX_NOTE_LENGTH && isKeepNote(await file.openZipEntry(entry, yieldIfDue)))
        return true;
    }
    return isKeepNote(file);
  },

  async readItems(file, context) {
    const files = new NoteFiles(file, context);
    if (isKeepNote(file)) return convertNote(file, files, context);

    const items: ImportedItem[] = [];
    for (const entry of listJsonEntries(file)) {
      const noteItems = await isolateNote(removeExtension(getFileName(entry.path)), async () => {
        const noteFile = await file.openZipEntry(entry, context.yieldIfDue);
        const isOtherData = noteFile.getJson() !== undefined && !isKeepNote(noteFile);
        return isOtherData ? [] : convertNote(noteFile, files, context);
      });
      items.push(...noteItems);
      await context.yieldIfDue();
    }
    return items;
  },
};
