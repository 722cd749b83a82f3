import fc from 'fast-check';
import { zipSync } from 'fflate';

import {
  createOnePasswordData,
  createOnePasswordItem,
  createProtonData,
  createProtonItem,
  MIXED_BITWARDEN_EXPORT,
  protectBitwardenExport,
} from '../../../test/fixtures/passwordExports';
import { createZip } from '../../../test/fixtures/readImport';
import { parseContent } from '../../../test/parseContent';
import { encodeUtf8 } from '../crypto/bytes';
import { WrongPasswordError } from '../crypto/passwordKeys';
import { entrySchema } from '../entries/entry';
import { richTextNodeSchema } from '../notes/richText';
import { ImportError } from './importError';

/** Overwrites the declared size in the central directory, as a zip bomb would declare it. */
function createOversizedZip() {
  const zip = createZip({ 'export.data': Array.from({ length: 400_000 }, (_, index) => index).join() });
  const view = new DataView(zip.buffer);
  view.setUint32(view.getUint32(zip.length - 6, true) + 24, 600 * 2 ** 20, true);
  return zip;
}

function createCorruptedZip() {
  const zip = Buffer.from(
    zipSync({ 'Passwords.csv': encodeUtf8('name,password\nLab,secret') }, { level: 0 }),
  );
  zip.write('S', zip.indexOf('secret'));
  return new Uint8Array(zip);
}

describe('refusals', () => {
  test.each([
    ['empty', 'a.csv', ' \n'],
    ['notUtf8', 'a.csv', new Uint8Array(Buffer.from('name,password\nCafé,ü', 'latin1'))],
    ['damaged', 'a.json', MIXED_BITWARDEN_EXPORT.slice(0, -20)],
    ['damaged', 'a.zip', createZip({ 'export.data': '{}' }).slice(0, -30)],
    ['damaged', 'corrupted.zip', createCorruptedZip()],
    ['unknownFormat', 'a.json', '{"format":"vaultbak"}'],
    ['unknownFormat', 'a.png', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0)],
    ['nestingTooDeep', 'a.json', '['.repeat(50_000) + ']'.repeat(50_000)],
    ['tooManyItems', 'a.csv', `name,password\n${'a,b\n'.repeat(100_001)}`],
    ['unzippedTooLarge', 'a.zip', createOversizedZip()],
  ])('reports %s for %s', async (reason, fileName, content) => {
    expect((await parseContent(fileName, content)).error.reason).toBe(reason);
  });

  test('accepts a replacement character that the file really contains', async () => {
    expect((await parseContent('a.csv', 'name,password\nLab,\ufffd')).items[0].password).toBe('\ufffd');
  });
});

describe('fuzzing', () => {
  const onePasswordData = createOnePasswordData([
    createOnePasswordItem({ categoryUuid: '106', fields: [{ id: 'expiry_date', value: { date: 1e9 } }] }),
    createOnePasswordItem({ categoryUuid: '002', fields: [{ id: 'expiry', value: { monthYear: 203001 } }] }),
    createOnePasswordItem({ details: { passwordHistory: [{ value: 'old', time: 1e9 }] } }),
  ]);
  const protonData = createProtonData([
    createProtonItem(
      'login',
      { urls: ['a'] },
      { extraFields: [{ fieldName: 'a', type: 'totp', data: { totpUri: 'AB' } }] },
    ),
    createProtonItem('creditCard', { expirationDate: '2030-01' }),
  ]);
  const jsonSamples = [
    ['bitwarden.json', MIXED_BITWARDEN_EXPORT],
    ['protected.json', protectBitwardenExport(MIXED_BITWARDEN_EXPORT, 'pw')],
    ['1password.json', onePasswordData],
    ['proton.json', protonData],
  ];
  const samples = [
    ...jsonSamples,
    ['1password.1pux', createZip({ 'export.data': onePasswordData })],
    ['dashlane.zip', createZip({ 'credentials.csv': 'username,username2,title,password\na,,b,c' })],
    [
      'lastpass.csv',
      'url,username,password,extra,name\nhttp://sn,,,"NoteType:Passport\nExpiration Date:May,1,2030",a',
    ],
    [
      'nordpass.csv',
      'name,password,cardholdername,cardnumber,expirydate,custom_fields\na,,b,1,04/31,"[{""label"":""a""}]"',
    ],
    ['proton.csv', 'type,name,url,password,note,totp\nidentity,a,,,"{""fullName"":""a""}",\nlogin,a,b,c,,AB'],
    [
      'bitwarden.csv',
      'name,fields,login_username,login_password,login_totp\na,b: c,d,e,otpauth://totp/a?secret=AB',
    ],
  ];

  function assertStorable(item) {
    const vaultFields = { id: 'id', categoryId: null, otpAccountId: null, deletedAt: null };
    const timestamps = { createdAt: item.createdAt ?? 0, updatedAt: item.updatedAt ?? 0 };
    if (item.kind === 'note') richTextNodeSchema.parse(item.document);
    else if (item.kind !== 'unsupported')
      entrySchema.parse({ ...item, ...vaultFields, ...timestamps, type: item.kind });
  }

  async function expectTypedOutcome(fileName, content) {
    const { items, error } = await parseContent(fileName, content, { password: 'pw' }).catch((thrown) => ({
      error: thrown,
    }));
    if (error && !(error instanceof ImportError || error instanceof WrongPasswordError)) throw error;
    items?.forEach(assertStorable);
  }

  test.each(samples)('gives storable items or a typed error for changed bytes of %s', (fileName, content) => {
    const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
    const change = fc.tuple(
      fc.nat(bytes.length - 1),
      fc.oneof(fc.nat(255), fc.constantFrom(...encodeUtf8('",\n9'))),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), (changes) => {
        const changedBytes = bytes.slice();
        for (const [index, byte] of changes) changedBytes[index] = byte;
        return expectTypedOutcome(fileName, changedBytes);
      }),
      { numRuns: 200 },
    );
  });

  test.each(jsonSamples)(
    'gives storable items or a typed error for a replaced value of %s',
    (fileName, content) => {
      let valueCount = 0;
      JSON.parse(content, (_, value) => ((valueCount += 1), value));
      return fc.assert(
        fc.asyncProperty(
          fc.nat(valueCount - 1),
          fc.jsonValue({ maxDepth: 2 }),
          (targetIndex, replacement) => {
            let index = 0;
            const json = JSON.parse(content, (_, value) => (index++ === targetIndex ? replacement : value));
            return expectTypedOutcome(fileName, JSON.stringify(json));
          },
        ),
        { numRuns: 300 },
      );
    },
  );
});
