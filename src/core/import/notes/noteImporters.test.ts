import { normalizeDocument } from '../../../../test/fixtures/editorSchema';
import {
  createEnex,
  createEnexNote,
  createEnexResource,
  createKeepNote,
  IMAGE_BYTES,
  IMAGE_HASH,
} from '../../../../test/fixtures/noteExports';
import { createZip, readImport } from '../../../../test/fixtures/readImport';
import { getPlainText } from '../../notes/richText';

/** A compact notation: `type(children)`, with text as `mark:text`. */
function formatNode({ type, attrs, text, marks = [], content = [] }) {
  if (text) return [...marks.map((mark) => mark.attrs?.href ?? mark.type), text].join(':');
  const detail = attrs?.level ?? attrs?.start ?? attrs?.language ?? (attrs?.checked ? 'Done' : '');
  return `${type === 'paragraph' ? 'p' : type}${detail}(${content.map(formatNode).join(',')})`;
}

function formatBody({ document }) {
  normalizeDocument(document);
  return document.content.map(formatNode).join(' ');
}

describe('Markdown', () => {
  test.each([
    ['**a** *b* ~~c~~ `d`', 'p(bold:a, ,italic:b, ,strike:c, ,code:d)'],
    ['**`a`**', 'p(code:a)'],
    ['## a\n\nb\nc', 'heading2(a) p(b,hardBreak(),c)'],
    ['3. a\n   - b', 'orderedList3(listItem(p(a),bulletList(listItem(p(b)))))'],
    ['- [x] a\n- [ ] b\n- c', 'taskList(taskItemDone(p(a)),taskItem(p(b))) bulletList(listItem(p(c)))'],
    ['> a\n\n---\n\n```js\n<b>\n```', 'blockquote(p(a)) horizontalRule() codeBlockjs(<b>)'],
    ['| a | b |\n|---|---|\n| 1 | 2 |', 'p(bold:a, | ,bold:b) p(1 | 2)'],
    ['[a](https://example.com) [b](javascript:alert(1))', 'p(https://example.com:a, b)'],
    ['![logo](https://example.com/a.png)', 'p(https://example.com/a.png:logo)'],
    ['login <user> and <script>x</script>', 'p(login <user> and <script>x</script>)'],
    ['[a](www.example.com)', 'p(a (www.example.com))'],
    ['[wifi]: hunter2', 'p([wifi]: hunter2)'],
    ['---\nnot: [yaml\n---', 'horizontalRule() heading2(not: [yaml)'],
  ])('converts %j', async (markdown, expectedBody) => {
    const [note] = await readImport('note.md', markdown);
    expect(formatBody(note)).toBe(expectedBody);
  });

  test.each([
    ['---\r\ntitle: 007\r\n---\r\n# Heading', '007', 'heading1(Heading)'],
    ['# Heading\ntext', 'Heading', 'p(text)'],
    ['text', 'file.name', 'p(text)'],
  ])('finds the title of %j', async (markdown, expectedTitle, expectedBody) => {
    const [note] = await readImport('file.name.md', markdown);
    expect([note.title, formatBody(note)]).toEqual([expectedTitle, expectedBody]);
  });

  test('keeps unknown front matter as text', async () => {
    const [note] = await readImport(
      'note.md',
      '---\ntags: [a, b]\ncreated_at: 2020-02-03 04:05:06Z\n---\ntext',
    );
    expect([formatBody(note), note.createdAt]).toEqual([
      'p(text) p(tags: a, b)',
      Date.UTC(2020, 1, 3, 4, 5, 6),
    ]);
  });

  test('does not interpret a text file', async () => {
    const [note] = await readImport('note.txt', '# a *b*\n\n  c\n');
    expect(formatBody(note)).toBe('p(# a *b*) p() p(  c)');
  });

  test.each(['![](../files/my%20image.png)', '![[my image.png|200]]', '<img src="/files/my image.png">'])(
    'finds the image of %s in a zip',
    async (markdown) => {
      const items = await readImport(
        'notes.zip',
        createZip({ 'Trips/a.md': markdown, 'files/my image.png': IMAGE_BYTES }),
      );
      expect(items).toMatchObject([{ folderName: 'Trips', media: [{ mimeType: 'image/png' }] }]);
      expect(await items[0].media[0].readBytes()).toEqual(IMAGE_BYTES);
    },
  );

  test('finds an image that was picked with the note', async () => {
    const [note] = await readImport('a.md', 'a ![](img/b.png) c', { pickedFiles: { 'b.png': IMAGE_BYTES } });
    expect(formatBody(note)).toBe('p(a ) media() p( c)');
  });

  test('decodes an image in a data URL', async () => {
    const [note] = await readImport(
      'a.md',
      `![](data:image/png;base64,${Buffer.from(IMAGE_BYTES).toString('base64')})`,
    );
    expect(await note.media[0].readBytes()).toEqual(IMAGE_BYTES);
  });

  test('lists a missing image', async () => {
    expect((await readImport('a.md', '![](b.png)'))[1]).toMatchObject({
      reason: 'missingAttachment',
      isPartial: true,
    });
  });

  test('lists what it cannot read in a zip and keeps the other notes', async () => {
    const zip = createZip({
      'deep.md': '>'.repeat(200),
      'large.md': 'a'.repeat(3 * 1024 * 1024),
      'good.md': 'text',
      'scan.pdf': 'pdf',
      '.trash/old.md': 'text',
    });
    expect(await readImport('notes.zip', zip)).toMatchObject([
      { title: 'deep', reason: 'invalidRecord' },
      { title: 'large', reason: 'noteTooLarge' },
      { title: 'good', kind: 'note' },
      { title: 'scan.pdf', reason: 'attachment' },
    ]);
  });
});

describe('Evernote', () => {
  test.each([
    ['<div>a&nbsp;&amp;</div><div><br/></div>\n<div>b<br/></div>', 'p(a\u00a0&) p() p(b)'],
    ['<div>a\n   b</div>', 'p(a b)'],
    ['<b style="font-weight:normal"><span style="font-style: italic">a</span></b>', 'p(italic:a)'],
    [
      '<div><en-todo checked="true"/>a</div><div><en-todo checked="false"/>b</div>c',
      'taskList(taskItemDone(p(a)),taskItem(p(b))) p(c)',
    ],
    ['<en-todo/>a<br/><en-todo/>b<br/>c', 'taskList(taskItem(p(a)),taskItem(p(b))) p(c)'],
    [
      '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>a</div></li></ul>',
      'taskList(taskItemDone(p(a)))',
    ],
    ['<ul><li>a</li><ul><li>b</li></ul></ul>', 'bulletList(listItem(p(a),bulletList(listItem(p(b)))))'],
    ['<div style="--en-codeblock:true;"><div>a</div><div>  b</div></div>', 'codeBlock(a\n  b)'],
    ['<table><tr><td><div>a</div><div>b</div></td><td>c</td></tr></table>', 'p(a) p(b) p(c)'],
    ['<style>p {}</style>', 'p()'],
  ])('converts %s', async (enml, expectedBody) => {
    const [note] = await readImport('note.enex', createEnex(createEnexNote(enml)));
    expect(formatBody(note)).toBe(expectedBody);
  });

  test('names the folder after a file of several notes', async () => {
    const [note] = await readImport('Recipes.enex', createEnex(createEnexNote('a'), createEnexNote('b')));
    expect(note).toMatchObject({
      title: 'Q&A',
      folderName: 'Recipes',
      createdAt: Date.UTC(2020, 1, 3, 4, 5, 6),
    });
  });

  test('places an image by its hash and appends one that is not referenced', async () => {
    const resources = createEnexResource('image/jpeg', Uint8Array.of(1)) + createEnexResource();
    const [note] = await readImport(
      'a.enex',
      createEnex(createEnexNote(`a<en-media hash="${IMAGE_HASH}"/>b`, resources)),
    );
    expect(formatBody(note)).toBe('p(a) media() p(b) media()');
    expect(await note.media[0].readBytes()).toEqual(IMAGE_BYTES);
  });

  test('decodes an image that spans several chunks', async () => {
    const bytes = Uint8Array.from({ length: 100_001 }, (_, index) => index % 251);
    const [note] = await readImport(
      'a.enex',
      createEnex(createEnexNote('', createEnexResource('image/png', bytes))),
    );
    expect(await note.media[0].readBytes()).toEqual(bytes);
  });

  test('keeps tasks and tags', async () => {
    const otherXml = '<tag>x</tag><task><title>t</title><taskStatus>completed</taskStatus></task>';
    const [note] = await readImport(
      'a.enex',
      createEnex(createEnexNote('<div style="--en-task-group:true">-</div>', otherXml)),
    );
    expect(formatBody(note)).toBe('taskList(taskItemDone(p(t))) p(#x)');
  });

  test('lists a PDF and an encrypted passage', async () => {
    const enex = createEnex(
      createEnexNote('<en-crypt>AAAA</en-crypt>', createEnexResource('application/pdf')),
    );
    expect((await readImport('a.enex', enex)).map(({ reason }) => reason)).toEqual([
      undefined,
      'encryptedContent',
      'attachment',
    ]);
  });

  test('refuses a truncated file', async () => {
    const enex = createEnex(createEnexNote('a'), createEnexNote('b')).slice(0, -60);
    await expect(readImport('a.enex', enex)).rejects.toMatchObject({ reason: 'damaged' });
  });

  test('does not expand entities that the file declares', async () => {
    const enex =
      '<!DOCTYPE en-export [<!ENTITY x "expanded">]><en-export><note><title>&x;</title></note></en-export>';
    expect(await readImport('a.enex', enex)).toMatchObject([{ title: '&x;' }]);
  });
});

describe('Google Keep', () => {
  test('keeps the colour, pin, dates and labels', async () => {
    const labels = [{ name: 'Home' }, { name: 'Later' }];
    const [note] = await readImport(
      'a.json',
      createKeepNote({ textContent: '*a*', color: 'TEAL', isPinned: true, labels }),
    );
    expect(note).toMatchObject({
      color: 'green',
      isPinned: true,
      folderName: 'Home',
      updatedAt: 1_700_000_000_000,
    });
    expect(getPlainText(note.document)).toBe('*a*\n#Later');
  });

  test('keeps a checklist', async () => {
    const [note] = await readImport(
      'a.json',
      createKeepNote({ listContent: [{ text: 'a', isChecked: true }, { text: '' }] }),
    );
    expect(formatBody(note)).toBe('taskList(taskItemDone(p(a)),taskItem(p()))');
  });

  test('keeps formatting and blank lines', async () => {
    const textContentHtml =
      '<p><span style="font-weight:700;">a</span></p><br /><p><span style="font-weight:400;">b</span></p>';
    const [note] = await readImport('a.json', createKeepNote({ textContent: 'a\n\nb', textContentHtml }));
    expect(formatBody(note)).toBe('p(bold:a) p() p(b)');
  });

  test('reads a Takeout zip once per note, without its trash, whatever the directory is called', async () => {
    const zip = createZip({
      'Takeout/Notizen/a.json': createKeepNote({
        attachments: [{ filePath: 'b.jpeg', mimetype: 'image/jpeg' }],
      }),
      'Takeout/Notizen/a.html': '<p>a</p>',
      'Takeout/Notizen/b.jpg': IMAGE_BYTES,
      'Takeout/Notizen/Labels.txt': 'Home',
      'Takeout/Notizen/trashed.json': createKeepNote({ isTrashed: true }),
      'Takeout/Notizen/cut.json': '{"title":',
    });
    expect(await readImport('takeout.zip', zip)).toMatchObject([
      { title: 'Keep note', media: [{ mimeType: 'image/jpeg' }] },
      { title: 'cut', reason: 'invalidRecord' },
    ]);
  });
});
