import type { RichTextNode } from '../../notes/richText';
import type { MarkupElement } from '../markup';

export type Mark = NonNullable<RichTextNode['marks']>[number];

/** Any other scheme, such as `javascript:` or `file:`, loses the link and keeps its text. */
export const SAFE_HREF_PATTERN = /^(https?|ftps?|mailto|tel|sms):/i;

/** In the order of the editor's schema. `resetPattern` matches a style that turns the mark off. */
const STYLE_MARKS = [
  {
    type: 'bold',
    tagNames: ['b', 'strong', 'th'],
    stylePattern: /font-weight:\s*(bold|[6-9]00)/,
    resetPattern: /font-weight:\s*(normal|[1-5]00)/,
  },
  { type: 'code', tagNames: ['code', 'kbd', 'samp', 'tt'] },
  {
    type: 'italic',
    tagNames: ['i', 'em'],
    stylePattern: /font-style:\s*italic/,
    resetPattern: /font-style:\s*normal/,
  },
  { type: 'strike', tagNames: ['s', 'del', 'strike'], stylePattern: /text-decoration[^;]{0,40}line-through/ },
  { type: 'underline', tagNames: ['u', 'ins'], stylePattern: /text-decoration[^;]{0,40}underline/ },
] satisfies { type: Mark['type']; tagNames: string[]; stylePattern?: RegExp; resetPattern?: RegExp }[];

/** Returns the marks of the text inside `element`, given those around it. */
export function getMarks({ name, attributes }: MarkupElement, outerMarks: readonly Mark[]): Mark[] {
  const { style = '', href = '' } = attributes;
  const styleMarks = STYLE_MARKS.filter(
    ({ type, tagNames, stylePattern, resetPattern }) =>
      !resetPattern?.test(style) &&
      (tagNames.includes(name) || stylePattern?.test(style) || outerMarks.some((mark) => mark.type === type)),
  ).map(({ type }): Mark => ({ type }));
  const link: Mark | undefined =
    name === 'a' && SAFE_HREF_PATTERN.test(href)
      ? { type: 'link', attrs: { href } }
      : outerMarks.find(({ type }) => type === 'link');
  return link ? [link, ...styleMarks] : styleMarks;
}

/** Collects the text and line breaks of one paragraph or heading. */
export class InlineContent {
  private readonly nodes: RichTextNode[] = [];
  private hasPendingSpace = false;
  /** Kept apart from the last node, because reading a string after each append makes the engine copy it. */
  private endsWithWord = false;
  /** False while only whitespace was added, which is insignificant between blocks. */
  hasContent = false;

  /** Whitespace around a newline is source formatting and counts as one space. Other spaces are kept. */
  addHtmlText(text: string, marks: readonly Mark[]): void {
    const lines = text.split('\n');
    lines.forEach((line, index) => {
      if (index > 0) this.hasPendingSpace = true;
      const startTrimmedLine = index > 0 ? line.trimStart() : line;
      this.addText(index < lines.length - 1 ? startTrimmedLine.trimEnd() : startTrimmedLine, marks);
    });
  }

  addText(text: string, marks: readonly Mark[]): void {
    if (!text) return;
    this.hasContent ||= /\S/.test(text);
    // The editor's code mark excludes all others.
    const validMarks = marks.some(({ type }) => type === 'code') ? [{ type: 'code' as const }] : [...marks];
    const lastNode = this.nodes.at(-1);
    const spacedText = this.hasPendingSpace && this.endsWithWord ? ` ${text}` : text;
    this.hasPendingSpace = false;
    this.endsWithWord = !text.endsWith(' ');
    if (lastNode?.text && JSON.stringify(lastNode.marks ?? []) === JSON.stringify(validMarks)) {
      lastNode.text += spacedText;
    } else {
      this.nodes.push({
        type: 'text',
        text: spacedText,
        ...(validMarks.length > 0 && { marks: validMarks }),
      });
    }
  }

  addLineBreak(): void {
    this.hasContent = true;
    this.endsWithWord = false;
    this.nodes.push({ type: 'hardBreak' });
  }

  get isEmpty(): boolean {
    return this.nodes.length === 0;
  }

  /** As in a browser, a final line break adds no line and a lone no-break space is an empty line. */
  getNodes(): RichTextNode[] {
    const isPlaceholder = this.nodes.length === 1 && this.nodes[0]?.text === '\u00a0';
    return isPlaceholder || this.nodes.at(-1)?.type === 'hardBreak' ? this.nodes.slice(0, -1) : this.nodes;
  }
}
