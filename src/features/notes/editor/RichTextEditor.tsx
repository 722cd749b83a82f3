// A DOM component may have only a default export.
export { default as RichTextEditor } from './page/TiptapEditor';
