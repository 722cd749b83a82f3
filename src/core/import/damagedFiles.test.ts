import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import * as codes from '../../../test/fixtures/codeExports';
import { normalizeDocument } from '../../../test/fixtures/editorSchema';
import {
  createDatabaseXml,
  createEntryXml,
  createKdbx,
  KDBX_PASSWORD,
} from '../../../test/fixtures/keepass/createKdbx';
import * as notes from '../../../test/fixtures/noteExports';
import { createZip, encodeContent, readImport } from '../../../test/fixtures/readImport';
import { WrongPasswordError } from '../crypto/passwordKeys';
import { getPlainText, richTextNodeSchema } from '../notes/richText';
import { otpParametersSchema } from '../otp/otpAccount';
import { ImportError } from './importError';

const MARKDOWN =
  '---\ntitle: a\ntags: [b]\n---\n# c\n- [x] **d** ![](e.png)\n\n| f |\n|-|\n> ```g\n[h](https://i)';
const ENML = `<div><en-todo/>a<en-media hash="${notes.IMAGE_HASH}"/></div><ol><li><b>b</b></li></ol>`;
const KEEP_NOTE = notes.createKeepNote({
  textContentHtml: ENML,
  listContent: [{ text: 'a' }],
  labels: [{ name: 'b' }],
});
const KEEPASS_XML = createDatabaseXml(
  createEntryXml(
    { Title: 'a', 'TimeOtp-Secret-Hex': 'abcd' },
    '<UUID>AQ==</UUID><Times><CreationTime>AAAAAA8AAAA=</CreationTime></Times><String><Value Protected="True">AQID</Value></String>',
  ),
);

const editsArbitrary = fc.array(
  fc.record({
    position: fc.nat(),
    deletedCount: fc.oneof(fc.constant(1), fc.nat(12)),
    insertion: fc.oneof(fc.uint8Array({ maxLength: 1 }), fc.string({ maxLength: 2 }).map(encodeContent)),
  }),
  { minLength: 1, maxLength: 3 },
);

function applyEdits(content, edits) {
  return edits.reduce((bytes, { position, deletedCount, insertion }) => {
    const offset = position % bytes.length;
    return Buffer.concat([bytes.subarray(0, offset), insertion, bytes.subarray(offset + deletedCount)]);
  }, encodeContent(content));
}

async function assertValidItemsOrTypedError(name, content, password = null) {
  const items = await readImport(name, content, { password }).catch((error) => {
    if (error instanceof ImportError || error instanceof WrongPasswordError) return [];
    throw error;
  });
  for (const item of items) {
    if (item.kind === 'note') normalizeDocument(richTextNodeSchema.parse(item.document));
    if (item.kind === 'otpAccount') otpParametersSchema.parse(item);
  }
}

test.each([
  { name: 'aegis.json', content: codes.createAegisExport() },
  {
    name: 'aegis-encrypted.json',
    content: codes.createEncryptedAegisExport(),
    password: codes.CODES_PASSWORD,
  },
  { name: 'plain.2fas', content: codes.createTwoFasExport() },
  { name: 'encrypted.2fas', content: codes.createEncryptedTwoFasExport(), password: codes.CODES_PASSWORD },
  { name: 'andotp.json', content: codes.createAndOtpExport() },
  { name: 'andotp.json.aes', content: codes.createLegacyAndOtpExport(), password: codes.CODES_PASSWORD },
  { name: 'links.txt', content: `${codes.OTP_LINK}\n${codes.createTransferLink('a', 0, 1)}` },
  { name: 'keep.json', content: KEEP_NOTE },
  { name: 'takeout.zip', content: createZip({ 'Keep/a.json': KEEP_NOTE }) },
  { name: 'notes.enex', content: notes.createEnex(notes.createEnexNote(ENML, notes.createEnexResource())) },
  { name: 'note.md', content: MARKDOWN },
  { name: 'notes.zip', content: createZip({ 'a.md': MARKDOWN, 'e.png': notes.IMAGE_BYTES }) },
  { name: 'version4.kdbx', content: createKdbx(KEEPASS_XML), password: KDBX_PASSWORD },
  {
    name: 'version3.kdbx',
    content: readFileSync('test/fixtures/keepass/kdbx3-key-file.kdbx').subarray(0, 260),
  },
])('a mutated $name yields valid items or a typed error', async ({ name, content, password }) => {
  await fc.assert(
    fc.asyncProperty(editsArbitrary, (edits) =>
      assertValidItemsOrTypedError(name, applyEdits(content, edits), password),
    ),
    { numRuns: 150 },
  );
});

test('mutated XML inside an authentic KDBX file yields valid items or a typed error', async () => {
  await fc.assert(
    fc.asyncProperty(editsArbitrary, (edits) =>
      assertValidItemsOrTypedError('a.kdbx', createKdbx(applyEdits(KEEPASS_XML, edits)), KDBX_PASSWORD),
    ),
  );
});

test('any sequence of HTML tags yields a valid document with all of its text', async () => {
  const tagNames = 'p h1 div ul ol li pre blockquote table tr td b code a br hr img en-todo'.split(' ');
  const tokens = [
    ...tagNames.flatMap((name) => [`<${name}>`, `</${name}>`]),
    'text',
    'text',
    ' ',
    '\n',
    '&nbsp;',
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...tokens), { maxLength: 40, size: 'max' }), async (html) => {
      const [note] = await readImport('a.enex', notes.createEnex(notes.createEnexNote(html.join(''))));
      const text = getPlainText(normalizeDocument(note.document));
      expect(text.match(/text/g) ?? []).toEqual(html.filter((token) => token === 'text'));
    }),
    { numRuns: 500 },
  );
});
