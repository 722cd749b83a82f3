export type RichTextEditorProps = object;
