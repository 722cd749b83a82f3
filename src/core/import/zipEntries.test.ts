import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { Zip, ZipDeflate, zipSync } from 'fflate';

import { createCryptoStandIn } from '../../../dev/standIns/crypto';
import { listZipEntries } from './zipEntries';

const LONG_CONTENT = new Uint8Array(Buffer.from(Array.from({ length: 100_000 }, (_, index) => index).join()));
const CENTRAL_HEADER_OFFSETS = { flags: 8, compressionMethod: 10, sizeBytes: 24 };

const listEntries = (zip) =>
  listZipEntries(new Uint8Array(zip), createCryptoStandIn(), async () => undefined);

async function readTexts(zip) {
  const textsByPath = {};
  for (const entry of await listEntries(zip)) {
    textsByPath[entry.path] = Buffer.from(await entry.readBytes()).toString('latin1');
  }
  return textsByPath;
}

function createZipWithField(fieldName, value) {
  const zip = Buffer.from(zipSync({ a: Buffer.from('content') }));
  zip.writeUInt16LE(value, zip.indexOf('PK\x01\x02') + CENTRAL_HEADER_OFFSETS[fieldName]);
  return zip;
}

test('reads any files at any compression level', () => {
  const files = fc.dictionary(
    fc.stringMatching(/^[a-zé]{1,8}$/),
    fc.uint8Array({ maxLength: 20_000, size: 'max' }),
    {
      maxKeys: 4,
    },
  );
  return fc.assert(
    fc.asyncProperty(files, fc.constantFrom(0, 1, 9), async (contentsByPath, level) => {
      const expectedTexts = Object.entries(contentsByPath).map(([path, bytes]) => [
        path,
        Buffer.from(bytes).toString('latin1'),
      ]);
      expect(await readTexts(zipSync(contentsByPath, { level }))).toEqual(Object.fromEntries(expectedTexts));
    }),
    { numRuns: 40 },
  );
});

test('reads a streamed file, whose local header holds no sizes', async () => {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('a.txt');
  zip.add(entry);
  entry.push(Buffer.from('streamed'), true);
  zip.end();
  expect(await readTexts(Buffer.concat(chunks))).toEqual({ 'a.txt': 'streamed' });
});

// Written by Info-ZIP: zip -X -fz -z zip64.zip a.txt b.txt
test('reads a Zip64 file with a comment', async () => {
  expect(await readTexts(readFileSync('test/fixtures/zip64.zip'))).toEqual({
    'a.txt': 'first first first first',
    'b.txt': 'second',
  });
});

test('offers to release the thread while a long entry inflates', async () => {
  const [entry] = await listEntries(zipSync({ a: LONG_CONTENT }));
  const yieldIfDue = jest.fn(async () => undefined);
  expect(Buffer.from(await entry.readBytes(yieldIfDue)).equals(LONG_CONTENT)).toBe(true);
  expect(yieldIfDue.mock.calls.length).toBeGreaterThan(10);
});

test.each([
  ['is longer than stated', 'sizeBytes', 6, 'damaged'],
  ['is shorter than stated', 'sizeBytes', 8, 'damaged'],
  ['has an unknown compression method', 'compressionMethod', 99, 'damaged'],
  ['is encrypted', 'flags', 1, 'unsupportedEncryption'],
])('refuses an entry that %s', (_, fieldName, value, reason) =>
  expect(readTexts(createZipWithField(fieldName, value))).rejects.toMatchObject({ reason }),
);
