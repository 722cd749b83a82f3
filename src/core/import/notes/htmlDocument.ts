import { getPlainText, type RichTextNode } from '../../notes/richText';
import type { MarkupElement, MarkupNode } from '../markup';
import { BlockBuilder, createListItem, PARAGRAPH } from './blockBuilder';
import { getMarks, type Mark, SAFE_HREF_PATTERN } from './inlineContent';

/** Returns the blocks that replace an element which embeds a file. */
export type ResolveEmbed = (element: MarkupElement) => RichTextNode[];

interface Context {
  builder: BlockBuilder;
  marks: readonly Mark[];
  preservesNewlines: boolean;
  resolveEmbed: ResolveEmbed;
}

const IGNORED_TAGS = new Set(['head', 'script', 'style', 'template', 'title']);
const EMBED_TAGS = new Set(['img', 'video', 'en-media', 'en-crypt']);
const BLOCK_TAG_PATTERN =
  /^(p|h[1-6]|div|address|article|aside|caption|center|d[dlt]|details|figcaption|figure|footer|header|li|main|nav|section|summary|table|td|th)$/;
const CELL_SEPARATOR = ' | ';

function isCheckbox({ name, attributes }: MarkupElement): boolean {
  return name === 'en-todo' || (name === 'input' && attributes.type === 'checkbox');
}

function isChecked({ attributes }: MarkupElement): boolean {
  return attributes.checked !== undefined && attributes.checked !== 'false';
}

function isBlank(node: MarkupNode): boolean {
  return typeof node === 'string' && node.trim() === '';
}

/** An address that cannot become a link follows the link's text, unless it means nothing to a reader. */
function formatUnlinkedHref(href = ''): string {
  return SAFE_HREF_PATTERN.test(href) || /^\s*($|#|javascript:|data:)/i.test(href) ? '' : ` (${href})`;
}

function convertContainer(nodes: readonly MarkupNode[], context: Context): RichTextNode[] {
  const builder = new BlockBuilder();
  for (const node of nodes) convertNode(node, { ...context, builder });
  builder.finishTextBlock();
  return builder.blocks;
}

/** Removes the checkbox that precedes all text of `element`, and returns its state or null. */
function takeLeadingCheckbox(element: MarkupElement): boolean | null {
  const index = element.children.findIndex((child) => !isBlank(child));
  const child = element.children[index];
  if (typeof child !== 'object') return null;
  if (!isCheckbox(child)) return /^(p|div|span|label)$/.test(child.name) ? takeLeadingCheckbox(child) : null;
  element.children.splice(index, 1);
  return isChecked(child);
}

function convertListItems(list: MarkupElement, context: Context): RichTextNode[] {
  const isEvernoteChecklist = /--en-todo:\s*true/.test(list.attributes.style ?? '');
  const items: RichTextNode[] = [];
  for (const child of list.children.filter((node) => !isBlank(node))) {
    if (typeof child === 'object' && child.name === 'li') {
      const isItemChecked =
        takeLeadingCheckbox(child) ??
        (isEvernoteChecklist ? /--en-checked:\s*true/.test(child.attributes.style ?? '') : null);
      items.push(createListItem(convertContainer(child.children, context), isItemChecked));
      continue;
    }
    // Evernote puts a nested list beside its parent item.
    if (items.length === 0) items.push(createListItem([], null));
    for (const block of convertContainer([child], context)) items.at(-1)?.content?.push(block);
  }
  return items;
}

/** A list that mixes items with and without a checkbox becomes one list for each run. */
function convertList(list: MarkupElement, context: Context): void {
  const firstNumber = /^\d{1,9}$/.test(list.attributes.start ?? '') ? Number(list.attributes.start) : 1;
  let run: RichTextNode[] = [];
  convertListItems(list, context).forEach((item, index) => {
    if (item.type !== run[0]?.type) {
      run = [];
      if (item.type === 'taskItem') context.builder.addBlock({ type: 'taskList', content: run });
      else if (list.name === 'ul') context.builder.addBlock({ type: 'bulletList', content: run });
      else
        context.builder.addBlock({
          type: 'orderedList',
          attrs: { start: firstNumber + index },
          content: run,
        });
    }
    run.push(item);
  });
}

/** The editor has no tables. A row of single-paragraph cells becomes one line; other rows keep their blocks. */
function convertTableRow(row: MarkupElement, context: Context): void {
  const { builder } = context;
  const cells = row.children
    .filter((node) => !isBlank(node))
    .map((cell) => convertContainer([cell], context));
  if (cells.some((blocks) => blocks.length > 1 || blocks.some(({ type }) => type !== 'paragraph'))) {
    for (const block of cells.flat()) builder.addBlock(block);
    return;
  }
  builder.finishTextBlock();
  cells.forEach(([paragraph], index) => {
    if (index > 0) builder.inline.addText(CELL_SEPARATOR, []);
    for (const node of paragraph?.content ?? []) {
      if (node.text) builder.inline.addText(node.text, node.marks ?? []);
      else builder.inline.addLineBreak();
    }
  });
  builder.finishTextBlock();
}

function convertCodeBlock(element: MarkupElement, context: Context): void {
  const blocks = convertContainer(element.children, { ...context, preservesNewlines: true });
  const text = blocks.map(getPlainText).join('\n');
  const [firstChild] = element.children;
  const className = typeof firstChild === 'object' ? firstChild.attributes.class : undefined;
  context.builder.addBlock({
    type: 'codeBlock',
    attrs: { language: /language-(\S+)/.exec(className ?? '')?.[1] ?? null },
    ...(text && { content: [{ type: 'text', text }] }),
  });
  for (const block of blocks) if (block.type === 'media') context.builder.addBlock(block);
}

function convertTextBlock(element: MarkupElement, context: Context): void {
  const { builder } = context;
  builder.finishTextBlock();
  const { textBlockTemplate: outerTemplate, blocks } = builder;
  const blockCount = blocks.length;
  const headingLevel = /^h(\d)$/.exec(element.name)?.[1];
  if (headingLevel) builder.textBlockTemplate = { type: 'heading', attrs: { level: Number(headingLevel) } };
  for (const child of element.children) convertNode(child, context);
  builder.finishTextBlock(blocks.length === blockCount && !builder.inline.isEmpty);
  builder.textBlockTemplate = outerTemplate;
}

function convertText(text: string, { builder, marks, preservesNewlines }: Context): void {
  if (!preservesNewlines) return builder.inline.addHtmlText(text, marks);
  text.split(/\r?\n/).forEach((line, index) => {
    if (index > 0) builder.inline.addLineBreak();
    builder.inline.addText(line, marks);
  });
}

function convertNode(node: MarkupNode, outerContext: Context): void {
  if (typeof node === 'string') return convertText(node, outerContext);
  const { name, attributes, children } = node;
  const { style = '' } = attributes;
  // An Evernote task group holds only a placeholder text; the tasks are stored outside the content.
  if (IGNORED_TAGS.has(name) || /--en-task-group:\s*true/.test(style)) return;

  const context = {
    ...outerContext,
    marks: getMarks(node, outerContext.marks),
    preservesNewlines: outerContext.preservesNewlines || /white-space:\s*pre/.test(style),
  };
  const { builder } = context;
  if (name === 'br') builder.addLineBreak();
  else if (name === 'hr') builder.addBlock({ type: 'horizontalRule' });
  else if (name === 'ul' || name === 'ol') convertList(node, context);
  else if (name === 'tr') convertTableRow(node, context);
  else if (name === 'pre' || /-en-codeblock:\s*true/.test(style)) convertCodeBlock(node, context);
  else if (name === 'blockquote')
    builder.addBlock(createContainer('blockquote', convertContainer(children, context)));
  else if (EMBED_TAGS.has(name)) context.resolveEmbed(node).forEach((block) => builder.addBlock(block));
  else if (BLOCK_TAG_PATTERN.test(name)) convertTextBlock(node, context);
  else {
    if (isCheckbox(node)) builder.startCheckboxLine(isChecked(node));
    for (const child of children) convertNode(child, context);
    if (name === 'a') builder.inline.addText(formatUnlinkedHref(attributes.href), outerContext.marks);
  }
}

/** The editor requires a container to hold at least one block. */
export function createContainer(type: 'doc' | 'blockquote', blocks: RichTextNode[]): RichTextNode {
  return { type, content: blocks.length > 0 ? blocks : [{ ...PARAGRAPH }] };
}

/** Converts HTML or ENML to blocks that are valid in the editor. Unknown elements keep their text. */
export function convertHtml(root: MarkupElement, resolveEmbed: ResolveEmbed): RichTextNode[] {
  const context = { builder: new BlockBuilder(), marks: [], preservesNewlines: false, resolveEmbed };
  return convertContainer(root.children, context);
}
