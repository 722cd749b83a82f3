export function TestRichTextEditor() {
  return null;
}
