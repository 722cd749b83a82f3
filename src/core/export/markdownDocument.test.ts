import fc from 'fast-check';

import { normalizeDocument } from '../../../test/fixtures/editorSchema';
import { IMAGE_BYTES } from '../../../test/fixtures/noteExports';
import { readImport } from '../../../test/fixtures/readImport';
import { formatMarkdown } from './markdownDocument';

const MEDIA_URLS = new Map([['a.png', 'a.png']]);
const SYNTAX_TOKENS = [
  ...'\\`*_[]()<>#+-=.!|~&:;"\'$ \t1aé😀',
  '  ',
  '```',
  '1. ',
  '- ',
  '&amp;',
  '<b>',
  '[x] ',
  'https://a.b/c_d',
  'a@b.co',
];

const createText = (text, ...markTypes) => ({
  type: 'text',
  text,
  marks: markTypes.map((type) => ({ type })),
});
const createNode = (type, ...content) => ({ type, content });
const createParagraph = (text) => createNode('paragraph', createText(text));

const createTextArbitrary = (tokens) =>
  fc.array(fc.constantFrom(...tokens), { minLength: 1, maxLength: 5 }).map((parts) => parts.join(''));
const textArbitrary = createTextArbitrary(SYNTAX_TOKENS);
const marksArbitrary = fc.oneof(
  fc.constant([]),
  fc.constantFrom('code', 'bold', 'italic', 'strike').map((type) => [{ type }]),
  fc
    .tuple(fc.subarray(['bold', 'italic', 'strike', 'underline']), fc.option(textArbitrary))
    .map(([types, path]) => [
      ...(path === null ? [] : [{ type: 'link', attrs: { href: `https://example.com/${path}` } }]),
      ...types.map((type) => ({ type })),
    ]),
);
const inlineArbitrary = fc.array(
  fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({ type: fc.constant('text'), text: textArbitrary, marks: marksArbitrary }),
    },
    { weight: 1, arbitrary: fc.constant({ type: 'hardBreak' }) },
  ),
  { maxLength: 4 },
);
const paragraphArbitrary = inlineArbitrary.map((content) => ({ type: 'paragraph', content }));

const { blocks: blocksArbitrary } = fc.letrec((tie) => {
  const createListArbitrary = (type, attrs, itemType, itemAttrs) => {
    const content = fc
      .tuple(paragraphArbitrary, fc.array(tie('block'), { maxLength: 2 }))
      .map((blocks) => blocks.flat());
    const item = fc.record({ type: fc.constant(itemType), attrs: fc.record(itemAttrs), content });
    return fc.record({
      type: fc.constant(type),
      attrs: fc.record(attrs),
      content: fc.array(item, { minLength: 1, maxLength: 2 }),
    });
  };
  return {
    blocks: fc.array(tie('block'), { minLength: 1, maxLength: 3 }),
    block: fc.oneof(
      { maxDepth: 3 },
      paragraphArbitrary,
      fc.record({
        type: fc.constant('heading'),
        attrs: fc.record({ level: fc.integer({ min: 1, max: 6 }) }),
        content: inlineArbitrary,
      }),
      fc.record({
        type: fc.constant('codeBlock'),
        attrs: fc.record({ language: fc.constantFrom(null, 'js') }),
        content: fc.array(
          createTextArbitrary([...SYNTAX_TOKENS, '\n', '\n\n']).map((text) => createText(text)),
          { maxLength: 1 },
        ),
      }),
      fc.constantFrom({ type: 'horizontalRule' }, { type: 'media', attrs: { attachmentId: 'a.png' } }),
      fc.record({ type: fc.constant('blockquote'), content: tie('blocks') }),
      createListArbitrary('bulletList', {}, 'listItem', {}),
      createListArbitrary('orderedList', { start: fc.constantFrom(1, 9) }, 'listItem', {}),
      createListArbitrary('taskList', {}, 'taskItem', { checked: fc.boolean() }),
    ),
  };
});

test('any document imports back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(blocksArbitrary, async (content) => {
      const document = normalizeDocument({ type: 'doc', content });
      const markdown = `---\ntitle: a\n---\n\n${formatMarkdown(document, MEDIA_URLS)}`;
      const [note] = await readImport('a.md', markdown, { pickedFiles: { 'a.png': IMAGE_BYTES } });
      expect(normalizeDocument(note.document)).toEqual(document);
    }),
    { numRuns: 500 },
  );
});

test('an ordinary note is written as plain Markdown', () => {
  const document = createNode(
    'doc',
    { ...createNode('heading', createText('Trip')), attrs: { level: 2 } },
    createNode(
      'paragraph',
      createText('Note:', 'bold'),
      createText(' pack '),
      createText('light', 'italic'),
      createText('. R&D snake_case'),
    ),
    createNode('taskList', {
      ...createNode(
        'taskItem',
        createParagraph('Tickets'),
        createNode('bulletList', createNode('listItem', createParagraph('Train'))),
      ),
      attrs: { checked: true },
    }),
  );
  expect(formatMarkdown(document, MEDIA_URLS)).toBe(
    '## Trip\n\n**Note:** pack *light*. R&D snake_case\n\n- [x] Tickets\n  - Train\n',
  );
});
