import { getPlainText } from '../../notes/richText';
import type { ImportedItem } from '../importedItem';
import type { ImportContext, Importer } from '../importer';
import type { InputFile } from '../inputFile';
import { createNote, createTextDocument, createUnsupported } from '../itemBuilders';
import { parseMarkup } from '../markup';
import type { ZipEntry } from '../zipEntries';
import { convertHtml } from './htmlDocument';
import { createParagraph, isolateNote, MAX_NOTE_LENGTH, NoteAssembler } from './noteAssembler';
import { embedHtmlMedia, getFileName, NoteFiles, removeExtension } from './noteFiles';

const NOTE_PATH_PATTERN = /\.(md|markdown|mdown|mkd|txt|text)$/i;
/** Matches an app's own state, such as `.obsidian` and `.trash`. */
const HIDDEN_PATH_PATTERN = /(^|\/)\.[^./]/;

function listVisibleEntries(file: InputFile): ZipEntry[] {
  return file.getZipEntries().filter(({ path }) => !HIDDEN_PATH_PATTERN.test(path));
}

function isNoteEntry({ path }: ZipEntry): boolean {
  return NOTE_PATH_PATTERN.test(path);
}

async function convertNote(
  file: InputFile,
  files: NoteFiles,
  context: ImportContext,
): Promise<ImportedItem[]> {
  const fileTitle = removeExtension(file.name);
  if (file.bytes.length > MAX_NOTE_LENGTH) return [createUnsupported(fileTitle, 'noteTooLarge')];
  const text = file.requireText().replace(/\r\n?/g, '\n');
  const folderName = file.path.split('/').at(-2) ?? null;
  if (/^te?xt$/.test(file.extension)) {
    return [
      createNote({ title: fileTitle, folderName, document: createTextDocument(text.replace(/\n$/, '')) }),
    ];
  }

  // These two parsers take longer to load than all other importers together.
  const { splitFrontMatter } = await import('./frontMatter');
  await context.yieldIfDue();
  const { convertMarkdownToHtml } = await import('./markdownHtml');
  await context.yieldIfDue();

  const { properties, otherLines, body } = splitFrontMatter(text);
  const assembler = new NoteAssembler();
  const root = await parseMarkup(convertMarkdownToHtml(body), 'html', context.yieldIfDue);
  const blocks = convertHtml(root, (element) =>
    embedHtmlMedia(element, assembler, context.crypto, (reference) => files.findFile(file.path, reference)),
  );
  const isHeadingTitle = properties.title === undefined && blocks[0]?.attrs?.level === 1;
  const heading = isHeadingTitle ? blocks.shift() : undefined;
  return assembler.createItems([...blocks, ...otherLines.map((line) => createParagraph(line))], {
    title: heading ? getPlainText(heading) : fileTitle,
    folderName,
    ...properties,
  });
}

/** A Markdown or text file, or a zip of them with their images. */
export const markdownImporter: Importer = {
  format: 'markdown',

  detectFile: (file) => NOTE_PATH_PATTERN.test(file.name) || listVisibleEntries(file).some(isNoteEntry),

  async readItems(file, context) {
    const files = new NoteFiles(file, context);
    const entries = listVisibleEntries(file);
    if (entries.length === 0) return convertNote(file, files, context);

    const items: ImportedItem[] = [];
    for (const entry of entries.filter(isNoteEntry)) {
      const title = removeExtension(getFileName(entry.path));
      items.push(
        ...(await isolateNote(title, async () =>
          convertNote(await file.openZipEntry(entry, context.yieldIfDue), files, context),
        )),
      );
      await context.yieldIfDue();
    }
    const unusedEntries = entries.filter((entry) => !isNoteEntry(entry) && !files.isUsed(entry));
    return [...items, ...unusedEntries.map(({ path }) => createUnsupported(getFileName(path), 'attachment'))];
  },
};
