import fc from 'fast-check';

import { createDocument, createNote } from '../../../test/records';
import { noteType } from './note';
import { createMediaNode, getMediaIds, getPlainText, truncateDocument } from './richText';

test('getMediaIds finds nested media in document order', () => {
  const document = {
    type: 'doc',
    content: [{ type: 'blockquote', content: [createMediaNode('a')] }, createMediaNode('b')],
  };
  expect(getMediaIds(document)).toEqual(['a', 'b']);
});

test('truncateDocument returns a prefix and says whether text is missing', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ minLength: 1 })),
      fc.integer({ min: 1, max: 300 }),
      (lines, maxLength) => {
        const source = { type: 'doc', content: lines.flatMap((line) => createDocument(line).content) };
        const { document, isTruncated } = truncateDocument(source, maxLength);
        expect(getPlainText(source).startsWith(getPlainText(document))).toBe(true);
        expect(getPlainText(document).length).toBeLessThanOrEqual(maxLength);
        expect(isTruncated).toBe(getPlainText(document) !== getPlainText(source));
      },
    ),
  );
});

test('a snippet does not end in half of a surrogate pair', () => {
  expect(noteType.summarize(createNote({ text: `${'a'.repeat(139)}😀` })).snippet).toBe('a'.repeat(139));
});
