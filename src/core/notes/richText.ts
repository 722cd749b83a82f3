import { z } from 'zod';

const attributesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));

/**
 * A Tiptap JSON node. A `media` node is a block whose `attrs.attachmentId` names a `NoteMedia`.
 * The `hidden` mark is on an imported secret, which only the open note shows.
 */
export const richTextNodeSchema = z.object({
  type: z.enum([
    'doc',
    'paragraph',
    'heading',
    'bulletList',
    'orderedList',
    'listItem',
    'taskList',
    'taskItem',
    'blockquote',
    'codeBlock',
    'horizontalRule',
    'hardBreak',
    'media',
    'text',
  ]),
  attrs: attributesSchema.optional(),
  text: z.string().optional(),
  marks: z
    .array(
      z.object({
        type: z.enum(['bold', 'italic', 'underline', 'strike', 'code', 'link', 'hidden']),
        attrs: attributesSchema.optional(),
      }),
    )
    .optional(),
  get content() {
    return z.array(richTextNodeSchema).optional();
  },
});

export type RichTextNode = z.infer<typeof richTextNodeSchema>;

const TEXT_BLOCK_TYPES: ReadonlySet<RichTextNode['type']> = new Set(['paragraph', 'heading', 'codeBlock']);

const HIDDEN_TEXT_MASK = '••••••••';

function joinText(node: RichTextNode, getText: (textNode: RichTextNode) => string | undefined): string {
  if (node.type === 'hardBreak') return '\n';
  const separator = TEXT_BLOCK_TYPES.has(node.type) ? '' : '\n';
  return getText(node) ?? (node.content ?? []).map((child) => joinText(child, getText)).join(separator);
}

/** Returns the text of `node`, with one line per block. Lists and search use `getMaskedText` instead. */
export function getPlainText(node: RichTextNode): string {
  return joinText(node, ({ text }) => text);
}

/** Like `getPlainText`, with a fixed mask in place of text that has the `hidden` mark. */
export function getMaskedText(node: RichTextNode): string {
  return joinText(node, ({ text, marks }) =>
    marks?.some(({ type }) => type === 'hidden') ? HIDDEN_TEXT_MASK : text,
  );
}

/** Returns the attachment ids of the `media` nodes, in document order. */
export function getMediaIds(node: RichTextNode): string[] {
  if (node.type === 'media') return [String(node.attrs?.attachmentId)];
  return TEXT_BLOCK_TYPES.has(node.type) ? [] : (node.content ?? []).flatMap(getMediaIds);
}

export function createMediaNode(attachmentId: string): RichTextNode {
  return { type: 'media', attrs: { attachmentId } };
}

/** What a block costs in `truncateDocument`, in characters: about one line. */
const BLOCK_LENGTH = 30;

/** Returns the start of `document`, holding about `maxLength` characters. */
export function truncateDocument(document: RichTextNode, maxLength: number) {
  let remainingLength = maxLength;
  let isTruncated = false;

  function truncateNode(node: RichTextNode): RichTextNode {
    if (node.text !== undefined) {
      const text = node.text.slice(0, remainingLength);
      isTruncated ||= text.length < node.text.length;
      remainingLength -= text.length;
      return { ...node, text };
    }
    const content: RichTextNode[] = [];
    for (const child of node.content ?? []) {
      isTruncated ||= remainingLength <= 0;
      if (isTruncated) break;
      content.push(truncateNode(child));
    }
    remainingLength -= BLOCK_LENGTH;
    return { ...node, content };
  }

  return { document: truncateNode(document), isTruncated };
}
