import MarkdownIt, { type StateCore, type StateInline } from 'markdown-it';

import { IMPORT_LIMITS } from '../limits';
import { escapeHtml } from './escapeHtml';

/** Text in angle brackets that is not one of these tags, such as `<username>`, stays text. */
const HTML_TAG_PATTERN =
  /^<(!--|\/?(a|b|blockquote|br|center|code|d[dlt]|del|details|div|em|figcaption|figure|font|h[1-6]|hr|i|img|input|ins|kbd|li|mark|ol|p|pre|s|small|source|span|strike|strong|sub|summary|sup|table|tbody|t[dhr]|tfoot|thead|u|ul|video)(\s|\/?>))/i;
/** Any other `[name]: value` line, such as a footnote, stays text instead of becoming an invisible definition. */
const LINK_DEFINITION_PATTERN =
  /^\[[^^\]][^\]\n]{0,200}\]:\s{0,20}<?(https?:|[^\s>]{1,500}\.(png|jpe?g|gif|webp)\b)/i;
/** Obsidian's `![[photo.png|300]]`. */
const EMBED_PATTERN = /^!\[\[([^\]|\n]{1,255}\.\w{2,4})(?:\|[^\]\n]{0,255})?\]\]/;
const CHECKBOX_PATTERN = /^\[([ xX])\] +/;
/** No match of the patterns above is longer. */
const LOOKAHEAD_LENGTH = 750;

function matchAt(pattern: RegExp, source: string, offset: number) {
  return pattern.exec(source.slice(offset, offset + LOOKAHEAD_LENGTH));
}

function parseEmbed(state: StateInline, isSilent: boolean): boolean {
  const [embed, path = ''] =
    (state.src[state.pos] === '!' && matchAt(EMBED_PATTERN, state.src, state.pos)) || [];
  if (!embed || state.pos + embed.length > state.posMax) return false;
  if (!isSilent)
    state.push('html_inline', '', 0).content = `<img src="${escapeHtml(path.replaceAll('%', '%25'))}">`;
  state.pos += embed.length;
  return true;
}

function parseUnknownTagStart(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '<' || matchAt(HTML_TAG_PATTERN, state.src, state.pos)) return false;
  if (!isSilent) state.pending += '<';
  state.pos += 1;
  return true;
}

/** Turns a leading `[x]` into a checkbox, and keeps the paragraphs of a tight list, which the editor requires. */
function prepareListItems({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    if (token.tag === 'p') token.hidden = false;
    if (token.type !== 'inline' || tokens[index - 2]?.type !== 'list_item_open') return;
    token.content = token.content.replace(
      CHECKBOX_PATTERN,
      (_, mark) => `<input type="checkbox"${mark === ' ' ? '' : ' checked'}>`,
    );
  });
}

// The parser drops text past `maxNesting`. A higher value than the import limit makes that limit refuse the note first.
const parser = new MarkdownIt({
  html: true,
  maxNesting: 2 * IMPORT_LIMITS.nestingDepth.maximum,
});

/** Applies the built-in block rule `name` only to a line that matches `pattern`. It may interrupt the blocks in `alt`. */
function restrictBlockRule(name: string, pattern: RegExp, alt: string[] = []): void {
  const { ruler } = new MarkdownIt().block;
  ruler.enableOnly(name);
  const [parseBlock] = ruler.getRules('');
  parser.block.ruler.at(
    name,
    (state, startLine, endLine, isSilent) => {
      const offset = (state.bMarks[startLine] ?? 0) + (state.tShift[startLine] ?? 0);
      return (
        matchAt(pattern, state.src, offset) !== null && !!parseBlock?.(state, startLine, endLine, isSilent)
      );
    },
    { alt },
  );
}

restrictBlockRule('html_block', HTML_TAG_PATTERN, ['paragraph', 'reference', 'blockquote']);
restrictBlockRule('reference', LINK_DEFINITION_PATTERN);
parser.inline.ruler.before('image', 'embed', parseEmbed);
parser.inline.ruler.before('html_inline', 'unknown_tag', parseUnknownTagStart);
parser.core.ruler.before('inline', 'list_items', prepareListItems);
// The default adds a newline, which would absorb a space at the start of the next line.
parser.renderer.rules.hardbreak = () => '<br>';
parser.renderer.rules.softbreak = () => '<br>';
// Addresses stay as written. `convertHtml` decides which of them become links.
parser.validateLink = () => true;
parser.normalizeLink = (url) => url;
parser.normalizeLinkText = (url) => url;

/** The result is only parsed into a document, never displayed as HTML. */
export function convertMarkdownToHtml(markdown: string): string {
  return parser.render(markdown);
}
