import type { CustomField } from '../../entries/entry';
import type { RichTextNode } from '../../notes/richText';
import { createTextDocument } from '../itemBuilders';

function createTextNodes(text: string, isHidden: boolean): RichTextNode[] {
  if (text === '') return [];
  return [isHidden ? { type: 'text', text, marks: [{ type: 'hidden' }] } : { type: 'text', text }];
}

function createFieldParagraphs({ name, value, isHidden }: CustomField): RichTextNode[] {
  const labelNodes = createTextNodes(name && `${name}: `, false);
  return value.split(/\r\n|\r|\n/).map((line, index) => ({
    type: 'paragraph',
    content: [...(index === 0 ? labelNodes : []), ...createTextNodes(line, isHidden)],
  }));
}

/** Returns `notes` followed by one `name: value` line per field, with the hidden values marked and last. */
export function createFieldDocument(notes: string, fields: readonly CustomField[]): RichTextNode {
  const notesDocument = createTextDocument(notes);
  if (fields.length === 0) return notesDocument;
  const notesParagraphs = notes === '' ? [] : (notesDocument.content ?? []);
  const orderedFields = [...fields].sort((first, second) => Number(first.isHidden) - Number(second.isHidden));
  return { type: 'doc', content: [...notesParagraphs, ...orderedFields.flatMap(createFieldParagraphs)] };
}
