import { type ColorName, fontFamilies, radius, spacing } from '../../../../ui/tokens';
import { DOCUMENT_METRICS } from '../documentMetrics';

const SYSTEM_FONTS = 'system-ui, sans-serif';

/** Every selector is scoped to `.note-editor`. */
export function createStyleSheet(colors: Record<ColorName, string>, fontScale: number): string {
  const { body, headings, blockGap, listIndent, checkboxSize, checkboxGap, gutter } = DOCUMENT_METRICS;
  const scaleFont = ({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }) =>
    `font-size: ${fontSize * fontScale}px; line-height: ${lineHeight / fontSize};`;
  const boldFont = `font-family: ${fontFamilies.bold}, ${SYSTEM_FONTS}; font-weight: 700;`;
  return `
.note-editor { position: absolute; inset: 0; overflow: hidden auto; overscroll-behavior: contain;
  background: ${colors.background}; color: ${colors.text}; caret-color: ${colors.accent};
  font-family: ${fontFamilies.regular}, ${SYSTEM_FONTS}; ${scaleFont(body)} font-synthesis: style;
  -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
.note-editor .tiptap { box-sizing: border-box; min-height: 100%; outline: none; overflow-wrap: anywhere;
  padding: 0 ${gutter}px ${spacing.xxl}px; }
.note-editor .tiptap :is(p, h1, h2, h3, h4, h5, h6, ul, ol, blockquote, pre, hr) { margin: 0; }
.note-editor :is(p, h1, h2, h3, h4, h5, h6) { unicode-bidi: plaintext; }
.note-editor li p { unicode-bidi: normal; }
.note-editor .tiptap.ProseMirror > * { margin-bottom: ${blockGap}px; }
.note-editor :is(strong, h1, h2, h3, h4, h5, h6) { ${boldFont} }
.note-editor h1 { ${scaleFont(headings[0])} letter-spacing: -0.4px; }
.note-editor h2 { ${scaleFont(headings[1])} }
.note-editor :is(h3, h4, h5, h6) { ${scaleFont(headings[2])} }
.note-editor :is(ul, ol) { padding-inline-start: ${listIndent}px; }
.note-editor ol { padding-inline-start: 2em; }
.note-editor li + li { margin-top: ${spacing.xs}px; }
.note-editor blockquote { padding-inline-start: ${spacing.md}px; border-inline-start: 3px solid ${colors.border};
  color: ${colors.textMuted}; }
.note-editor hr { border: 0; border-top: 1px solid ${colors.border}; }
.note-editor :is(code, [data-hidden]) { font-family: ${fontFamilies.monospace}, monospace; font-size: 0.9em; padding: 1px 4px;
  border-radius: 6px; background: ${colors.surfaceMuted}; }
.note-editor pre { padding: ${spacing.md}px; border-radius: ${radius.tile}px; background: ${colors.surfaceMuted}; }
.note-editor pre code { padding: 0; }
.note-editor [data-href] { color: ${colors.accent}; text-decoration: underline; }
.note-editor .is-editor-empty:first-child::before { content: attr(data-placeholder); float: inline-start;
  height: 0; color: ${colors.textMuted}; pointer-events: none; }
.note-editor .ProseMirror-gapcursor::after { border-top-color: ${colors.accent}; }

.note-editor ul[data-type='taskList'] { padding: 0; list-style: none; }
.note-editor li[data-checked] { display: flex; gap: ${checkboxGap}px; margin: 0; padding: ${spacing.xs}px 0; }
.note-editor li[data-checked] > div { flex: 1; min-width: 0; }
.note-editor li[data-checked='true'] > div > p { color: ${colors.textMuted}; text-decoration: line-through; }
.note-editor li[data-checked] > label { flex: none; align-self: flex-start; margin: -10px; padding: 10px;
  -webkit-user-select: none; user-select: none; }
.note-editor input { appearance: none; box-sizing: border-box; display: grid; place-content: center; margin: 0;
  width: ${checkboxSize}px; height: ${checkboxSize}px; border: 2px solid ${colors.textMuted}; border-radius: 7px;
  background: none; }
.note-editor input:checked { border-color: ${colors.accent}; background: ${colors.accent}; }
.note-editor input:checked::after { content: ''; width: 5px; height: 10px; border: solid ${colors.onAccent};
  border-width: 0 2px 2px 0; transform: translateY(-1px) rotate(45deg); }

.note-editor .media { position: relative; display: grid; place-items: center; aspect-ratio: 16 / 9;
  overflow: hidden; border-radius: ${radius.field}px; background: ${colors.surfaceMuted}; color: ${colors.textMuted};
  -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
.note-editor .media:has(img) { aspect-ratio: auto; }
.note-editor .media:active { opacity: 0.8; }
.note-editor .media img { display: block; width: 100%; min-height: 88px; max-height: 440px; object-fit: cover; }
.note-editor .media[data-kind='video']::before { content: ''; position: absolute; width: 56px; height: 56px;
  border-radius: 50%; background: ${colors.scrim}; }
.note-editor .media[data-kind='video']::after { content: ''; position: absolute; width: 20px; height: 22px;
  background: white; clip-path: polygon(12% 0, 100% 50%, 12% 100%); }
.note-editor .ProseMirror-focused .ProseMirror-selectednode { box-shadow: 0 0 0 3px ${colors.accent}; }
`;
}
