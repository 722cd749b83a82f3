import { Marked, type TokenizerAndRendererExtension } from 'marked';

import { ImportError } from '../importError';
import { escapeHtml } from './escapeHtml';

/** Text in angle brackets that is not one of these tags, such as `<username>`, stays text. */
const HTML_TAG_PATTERN =
  /^ {0,3}<(!--|\/?(a|b|blockquote|br|center|code|d[dlt]|del|details|div|em|figcaption|figure|font|h[1-6]|hr|i|img|input|ins|kbd|li|mark|ol|p|pre|s|small|source|span|strike|strong|sub|summary|sup|table|tbody|t[dhr]|tfoot|thead|u|ul|video)(\s|\/?>))/i;
/** Any other `[name]: value` line, such as a footnote, stays text instead of becoming an invisible definition. */
const LINK_DEFINITION_PATTERN =
  /^ {0,3}\[[^^\]][^\]\n]{0,200}\]:\s{0,20}<?(https?:|[^\s>]{1,500}\.(png|jpe?g|gif|webp)\b)/i;

/** Obsidian's `![[photo.png|300]]`. */
const embedExtension: TokenizerAndRendererExtension = {
  name: 'embed',
  level: 'inline',
  tokenizer(source) {
    const [raw, path] = /^!\[\[([^\]|\n]{1,255}\.\w{2,4})(?:\|[^\]\n]{0,255})?\]\]/.exec(source) ?? [];
    return raw ? { type: 'embed', raw, path } : undefined;
  },
  renderer: ({ path }) => `<img src="${escapeHtml(String(path).replaceAll('%', '%25'))}">`,
};

// A tokenizer that returns false defers to the default one; undefined matches nothing.
const marked = new Marked({
  breaks: true,
  extensions: [embedExtension],
  tokenizer: {
    html: (source) => (HTML_TAG_PATTERN.test(source) ? false : undefined),
    tag: (source) => (HTML_TAG_PATTERN.test(source) ? false : undefined),
    def: (source) => (LINK_DEFINITION_PATTERN.test(source) ? false : undefined),
    // A bare address is text in Markdown; linking it would keep the backslashes that escape its characters.
    url: () => undefined,
  },
  renderer: {
    // An item's text is always a paragraph in the editor, also in a tight list.
    listitem({ tokens }) {
      const blocks = tokens.map((token) => (token.type === 'text' ? { ...token, type: 'paragraph' } : token));
      return `<li>${this.parser.parse(blocks)}</li>`;
    },
    // The default adds a space that would become part of the item's text.
    checkbox: ({ checked }) => `<input type="checkbox"${checked ? ' checked' : ''}>`,
  },
});

/** The result is only parsed into a document, never displayed as HTML. */
export function convertMarkdownToHtml(markdown: string): string {
  try {
    return marked.parse(markdown, { async: false });
  } catch {
    // The parser recurses once per level. The cause is dropped because its message can quote the text.
    throw new ImportError('nestingTooDeep', 'the Markdown parser failed');
  }
}
