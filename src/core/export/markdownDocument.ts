import { getPlainText, type RichTextNode } from '../notes/richText';
import { createFence, formatInlineContent } from './markdownInline';

/** The relative URL of each exported file, by attachment id. A `media` node without one is left out. */
type MediaUrls = ReadonlyMap<string, string>;

/** Markdown joins adjacent lists unless something stands between them. */
const LIST_SEPARATOR = '<!-- -->';

function isList(node: RichTextNode | undefined): boolean {
  return node?.type === 'bulletList' || node?.type === 'orderedList' || node?.type === 'taskList';
}

function getListStart(list: RichTextNode | undefined): number {
  return Number(list?.attrs?.start ?? 1);
}

function formatListItem(item: RichTextNode, marker: string, mediaUrls: MediaUrls): string {
  const [firstBlock, ...otherBlocks] = formatBlocks(item, mediaUrls);
  const secondNode = item.content?.[1];
  // Only a list that starts at 1 may follow a paragraph without a blank line.
  const separator = isList(secondNode) && getListStart(secondNode) === 1 ? '\n' : '\n\n';
  const body = [firstBlock, otherBlocks.join('\n\n')].filter(Boolean).join(separator);
  const checkbox = item.type === 'taskItem' ? `[${item.attrs?.checked ? 'x' : ' '}] ` : '';
  return marker + checkbox + body.replace(/\n(?=[^\n])/g, `\n${' '.repeat(marker.length)}`);
}

function formatBlock(node: RichTextNode, mediaUrls: MediaUrls): string {
  switch (node.type) {
    case 'heading':
      return `${'#'.repeat(Number(node.attrs?.level ?? 1))} ${formatInlineContent(node).replace(/( #*)#$/, '$1&#35;')}`;
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return (node.content ?? [])
        .map((item, index) =>
          formatListItem(
            item,
            node.type === 'orderedList' ? `${getListStart(node) + index}. ` : '- ',
            mediaUrls,
          ),
        )
        .join('\n');
    case 'blockquote':
      return `> ${formatBlocks(node, mediaUrls).join('\n\n').replaceAll('\n', '\n> ')}`;
    case 'codeBlock': {
      const code = getPlainText(node);
      const fence = createFence(code, 3);
      const language = /^[\w+#.-]*/.exec(String(node.attrs?.language ?? ''))?.[0];
      return `${fence}${language}\n${code}\n${fence}`;
    }
    case 'horizontalRule':
      return '***';
    case 'media': {
      const url = mediaUrls.get(String(node.attrs?.attachmentId));
      return url ? `![](${url})` : '';
    }
    default:
      return formatInlineContent(node);
  }
}

function formatBlocks({ content = [] }: RichTextNode, mediaUrls: MediaUrls): string[] {
  return content
    .flatMap((node, index) => [
      isList(node) && isList(content[index - 1]) ? LIST_SEPARATOR : '',
      formatBlock(node, mediaUrls),
    ])
    .filter(Boolean);
}

/** Formats a note's document as GitHub Flavored Markdown. */
export function formatMarkdown(document: RichTextNode, mediaUrls: MediaUrls): string {
  return `${formatBlocks(document, mediaUrls).join('\n\n')}\n`;
}
