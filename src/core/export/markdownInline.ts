import { escapeHtml } from '../import/notes/escapeHtml';
import type { RichTextNode } from '../notes/richText';

const MARK_SYNTAX = {
  bold: { tagName: 'strong', delimiter: '**' },
  italic: { tagName: 'em', delimiter: '*' },
  strike: { tagName: 's', delimiter: '~~' },
  underline: { tagName: 'u', delimiter: null },
} as const;

/** A link destination that needs no escaping and that no renderer re-encodes. */
const PLAIN_HREF_PATTERN = /^[\w.:/?#=%+,;@~!$-]+$/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function encodeCharacterReferences(text: string): string {
  return Array.from(text, (character) => `&#${character.codePointAt(0)};`).join('');
}

function escapeText(text: string): string {
  return text
    .replace(/[\\`*[\]<~|]|&(?=#?\w+;|#?\w*$)/g, '\\$&')
    .replace(/_/g, (underscore, index: number, source: string) =>
      /^[a-z\d]_[a-z\d]$/i.test(source.slice(Math.max(index - 1, 0), index + 2)) ? underscore : '\\_',
    )
    .replace(/[\t\u2028\u2029]/g, encodeCharacterReferences);
}

/** Protects the whitespace that Markdown strips from a line, and the characters that would start a block. */
function escapeLineEdges(line: string): string {
  return line
    .replace(/^\s|\s$/g, encodeCharacterReferences)
    .replace(/^[#>+=:-]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');
}

/** Returns a run of at least `minLength` backticks that is longer than any run in `code`. */
export function createFence(code: string, minLength: number): string {
  const runs: string[] = code.match(/`+/g) ?? [];
  return '`'.repeat(runs.reduce((length, run) => Math.max(length, run.length + 1), minLength));
}

function formatCodeSpan(code: string): string {
  const fence = createFence(code, 1);
  const padding = /^[` ]|[` ]$/.test(code) && /[^ ]/.test(code) ? ' ' : '';
  return `${fence}${padding}${code}${padding}${fence}`;
}

/** Whether a delimiter between `innerCharacter` and `neighbor` is read as emphasis by CommonMark. */
function isDelimiterSafe(innerCharacter: string, neighbor: RichTextNode | undefined, neighborIndex: 0 | -1) {
  if (/[\s\\`*_[\]<~|&]/.test(innerCharacter) || neighbor?.marks?.length) return false;
  const outerCharacter = neighbor?.text?.at(neighborIndex) ?? ' ';
  return (
    outerCharacter === ' ' ||
    (WORD_CHARACTER_PATTERN.test(innerCharacter) && /[.,:;?)(]/.test(outerCharacter))
  );
}

function formatTextNode(
  { text = '', marks = [] }: RichTextNode,
  previous?: RichTextNode,
  next?: RichTextNode,
) {
  if (marks.some(({ type }) => type === 'code')) return formatCodeSpan(text);
  const usesDelimiter =
    marks.length === 1 &&
    isDelimiterSafe(text.charAt(0), previous, -1) &&
    isDelimiterSafe(text.slice(-1), next, 0);

  let markdown = escapeText(text);
  for (const { type } of marks) {
    if (type === 'link' || type === 'code' || type === 'hidden') continue;
    const { tagName, delimiter } = MARK_SYNTAX[type];
    markdown =
      usesDelimiter && delimiter ? delimiter + markdown + delimiter : `<${tagName}>${markdown}</${tagName}>`;
  }

  const href = marks.find(({ type }) => type === 'link')?.attrs?.href;
  // An exclamation mark before a link would turn it into an image.
  if (typeof href !== 'string') return next ? markdown.replace(/!$/, '\\!') : markdown;
  return PLAIN_HREF_PATTERN.test(href)
    ? `[${markdown}](${href})`
    : `<a href="${escapeHtml(href)}">${markdown}</a>`;
}

function splitIntoLines(content: readonly RichTextNode[]): RichTextNode[][] {
  let line: RichTextNode[] = [];
  const lines = [line];
  for (const node of content) {
    const segments = node.type === 'hardBreak' ? ['', ''] : (node.text ?? '').split(/\r\n?|\n/);
    segments.forEach((text, index) => {
      if (index > 0) lines.push((line = []));
      if (text) line.push({ ...node, text });
    });
  }
  return lines;
}

/** Formats the content of a paragraph or heading. Inline HTML expresses what Markdown syntax cannot. */
export function formatInlineContent({ type, content = [] }: RichTextNode): string {
  const lines = splitIntoLines(content).map((nodes) =>
    escapeLineEdges(
      nodes.map((node, index) => formatTextNode(node, nodes[index - 1], nodes[index + 1])).join(''),
    ),
  );
  if (lines.length === 1) return lines[0] || '&nbsp;';
  if (type === 'paragraph' && lines.every(Boolean)) return lines.join('  \n');
  // HTML ignores the last line break of a block.
  return lines.join('<br>') + (lines.at(-1) ? '' : '<br>');
}
