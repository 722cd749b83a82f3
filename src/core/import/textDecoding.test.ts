import { createZip } from '../../../test/fixtures/readImport';
import { decodeText } from './textDecoding';
import { listZipEntries } from './zipEntries';

const replacingCodec = { decodeUtf8: (bytes) => Buffer.from(bytes).toString() };
/** Hermes stops at the first invalid byte. */
const truncatingCodec = { decodeUtf8: (bytes) => replacingCodec.decodeUtf8(bytes).split('\uFFFD')[0] };

describe.each([
  ['replaces invalid bytes', replacingCodec],
  ['stops at an invalid byte', truncatingCodec],
])('with a decoder that %s', (_, codec) => {
  test('refuses Windows-1252 text', () => {
    expect(decodeText(Buffer.from('name,password\nLab,caf\xe9-42', 'latin1'), codec)).toBeNull();
  });

  test('accepts UTF-8 text', () => {
    expect(decodeText(Buffer.from('café 漢字'), codec)).toBe('café 漢字');
  });

  test('keeps the whole name of a zip entry in a code page', async () => {
    const zipText = Buffer.from(createZip({ 'cafX.md': 'text' })).toString('latin1');
    const bytes = new Uint8Array(Buffer.from(zipText.replaceAll('cafX', 'caf\xe9'), 'latin1'));
    expect((await listZipEntries(bytes, codec, async () => undefined)).map(({ path }) => path)).toEqual([
      'café.md',
    ]);
  });
});

test('accepts text that contains U+FFFD', () => {
  expect(decodeText(Buffer.from('a\uFFFDb'), replacingCodec)).toBe('a\uFFFDb');
});
