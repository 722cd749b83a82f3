import { readFileSync } from 'node:fs';

import {
  createAesKdf,
  createArgon2Kdf,
  createDatabaseXml,
  createEntryXml,
  createKdbx,
  createKdbxHeader,
  KDBX_PASSWORD,
} from '../../../../test/fixtures/keepass/createKdbx';
import { readImport } from '../../../../test/fixtures/readImport';
import { WrongPasswordError } from '../../crypto/passwordKeys';

const FIXTURE_NAMES = ['kdbx3-aes-kdf-aes', 'kdbx4-argon2d-aes', 'kdbx4-argon2id-chacha20'];
const SECRET = 'ORSXG5BNONSWG4TFOQ';

const readFixture = (name) => readFileSync(`test/fixtures/keepass/${name}.kdbx`);
const readKdbx = (bytes, password = KDBX_PASSWORD) => readImport('vault.kdbx', bytes, { password });
const readGroup = (groupXml, metaXml) => readKdbx(createKdbx(createDatabaseXml(groupXml, metaXml)));

describe.each(FIXTURE_NAMES)('%s', (name) => {
  test('yields the entries that KeePassXC saved', async () => {
    expect(await readKdbx(readFixture(name))).toMatchObject([
      {
        title: 'Mail',
        username: 'ünïcode',
        password: ' p&<ss> 🔑 ',
        url: 'https://mail.example.com/?a=1&b=2',
        notes: 'line 1\nline <2>',
        categoryName: null,
        passwordHistory: [{ password: 'first password' }],
        customFields: [],
      },
      { title: 'Router', password: 'root password', categoryName: 'Work/Servers', passwordHistory: [] },
      { kind: 'unsupported', title: 'Router', reason: 'attachment', isPartial: true },
    ]);
  });

  test('rejects a wrong password', async () => {
    await expect(readKdbx(readFixture(name), 'password 1')).rejects.toThrow(WrongPasswordError);
  });

  test('asks for a password', async () => {
    await expect(readKdbx(readFixture(name), null)).rejects.toMatchObject({ reason: 'passwordRequired' });
  });

  test('reports a truncated file as damaged, not as a wrong password', async () => {
    await expect(readKdbx(readFixture(name).subarray(0, -48))).rejects.toMatchObject({ reason: 'damaged' });
  });
});

test('refuses KDBX 3 with a damaged inner stream key instead of garbling the passwords', async () => {
  const bytes = readFixture('kdbx3-aes-kdf-aes');
  bytes[bytes.indexOf(Buffer.of(8, 32, 0)) + 3] ^= 1;
  await expect(readKdbx(bytes)).rejects.toMatchObject({ reason: 'damaged' });
});

test('treats a database that needs a key file as a wrong password', async () => {
  await expect(readKdbx(readFixture('kdbx3-key-file'))).rejects.toThrow(WrongPasswordError);
});

test('derives an AES-KDF key whose rounds span several native calls', async () => {
  const bytes = createKdbx(createDatabaseXml(createEntryXml({ Title: 'A' })), { kdf: createAesKdf(65_537) });
  expect(await readKdbx(bytes)).toMatchObject([{ title: 'A' }]);
});

test('decrypts a ChaCha20 body of several chunks', async () => {
  const notes = require('node:crypto').randomBytes(60_000).toString('hex');
  const bytes = createKdbx(createDatabaseXml(createEntryXml({ Notes: notes })), { cipher: 'chacha20' });
  expect(await readKdbx(bytes)).toMatchObject([{ notes }]);
});

test.each([
  ['Twofish', 'twofish', createKdbxHeader({ cipher: 'twofish' })],
  ['KeePass 1', 'unsupportedVersion', Buffer.from('03d9a29a65fb4bb503000000', 'hex')],
  ['KDBX 5', 'unsupportedVersion', Buffer.from('03d9a29a67fb4bb500000500', 'hex')],
  ['too many AES rounds', 'kdfTooExpensive', createKdbxHeader({ kdf: createAesKdf(2 ** 40) })],
  ['too much memory', 'kdfTooExpensive', createKdbxHeader({ kdf: createArgon2Kdf({ M: 2 ** 32 }) })],
  ['too many passes', 'kdfTooExpensive', createKdbxHeader({ kdf: createArgon2Kdf({ I: 2 ** 30 }) })],
  ['zero lanes', 'damaged', createKdbxHeader({ kdf: createArgon2Kdf({ P: 0 }) })],
])('refuses %s before asking for a password', async (_, reason, bytes) => {
  await expect(readKdbx(bytes, null)).rejects.toMatchObject({ reason });
});

test('refuses groups that are nested past the limit', async () => {
  await expect(readGroup('<Group>'.repeat(5000))).rejects.toMatchObject({ reason: 'nestingTooDeep' });
});

test.each([
  ['True', []],
  ['False', [{ title: 'Binned' }]],
])('with RecycleBinEnabled %s, yields %j from the bin', async (isEnabled, expectedItems) => {
  const binXml = `<Group><UUID>AQ==</UUID><Group>${createEntryXml({ Title: 'Binned' })}</Group></Group>`;
  const metaXml = `<RecycleBinEnabled>${isEnabled}</RecycleBinEnabled><RecycleBinUUID>AQ==</RecycleBinUUID>`;
  expect(await readGroup(binXml, metaXml)).toMatchObject(expectedItems);
});

test.each([
  ['KeePassXC', { otp: `otpauth://totp/A:b?secret=${SECRET}&amp;digits=8&amp;period=60` }],
  ['KeeOtp', { otp: `key=${SECRET}%3D%3D&amp;size=8&amp;step=60` }],
  ['Tray TOTP', { 'TOTP Seed': SECRET, 'TOTP Settings': '60;8' }],
  ['KeePass Base32', { 'TimeOtp-Secret-Base32': SECRET, 'TimeOtp-Length': '8', 'TimeOtp-Period': '60' }],
  ['KeePass text', { 'TimeOtp-Secret': 'test-secret', 'TimeOtp-Length': '8', 'TimeOtp-Period': '60' }],
  [
    'KeePass hex',
    { 'TimeOtp-Secret-Hex': '746573742D736563726574', 'TimeOtp-Length': '8', 'TimeOtp-Period': '60' },
  ],
  [
    'KeePass Base64',
    { 'TimeOtp-Secret-Base64': 'dGVzdC1zZWNyZXQ=', 'TimeOtp-Length': '8', 'TimeOtp-Period': '60' },
  ],
])('reads a code in the fields of %s', async (_, fields) => {
  expect(await readGroup(createEntryXml({ Title: 'A', UserName: 'b', ...fields }))).toMatchObject([
    {
      otp: { issuer: 'A', label: 'b', secret: SECRET, algorithm: 'SHA1', digits: 8, period: 60 },
      customFields: [],
    },
  ]);
});

test('keeps the secret of an unsupported code as a hidden field', async () => {
  const [login, omittedPart] = await readGroup(
    createEntryXml({ 'TOTP Seed': SECRET, 'TOTP Settings': '30;S' }),
  );
  expect(login.customFields).toContainEqual({ name: 'TOTP Seed', value: SECRET, isHidden: true });
  expect(omittedPart).toMatchObject({ reason: 'steam', isPartial: true });
});

test('lists a passkey and keeps its login', async () => {
  expect(await readGroup(createEntryXml({ Title: 'A', KPEX_PASSKEY_PRIVATE_KEY_PEM: 'key' }))).toMatchObject([
    { kind: 'login', customFields: [] },
    { reason: 'passkey', title: 'A' },
  ]);
});

test('keeps extra fields, tags and the expiry date as custom fields', async () => {
  const times = '<Times><Expires>True</Expires><ExpiryTime>2030-05-06T00:00:00Z</ExpiryTime></Times>';
  const [login] = await readGroup(createEntryXml({ PIN: '0012' }, `<Tags>a;b</Tags>${times}`));
  expect(login.customFields.map(({ name, value }) => `${name}=${value}`)).toEqual([
    'PIN=0012',
    'Tags=a;b',
    'Expires=2030-05-06',
  ]);
});

test('reads a KDBX 4 timestamp', async () => {
  const seconds = Buffer.alloc(8);
  seconds.writeBigUInt64LE(
    BigInt((Date.parse('2020-02-03T04:05:06Z') - Date.parse('0001-01-01T00:00:00Z')) / 1000),
  );
  const [login] = await readGroup(
    createEntryXml({}, `<Times><CreationTime>${seconds.toString('base64')}</CreationTime></Times>`),
  );
  expect(login.createdAt).toBe(Date.parse('2020-02-03T04:05:06Z'));
});

describe('field references', () => {
  const uuidXml = `<UUID>${Buffer.alloc(16, 0xab).toString('base64')}</UUID>`;
  const reference = `{REF:P@I:${'AB'.repeat(16)}}`;

  test('gives a cloned entry the password of its original', async () => {
    const items = await readGroup(
      createEntryXml({ Password: 'shared' }, uuidXml) + createEntryXml({ Password: reference }),
    );
    expect(items.map(({ password }) => password)).toEqual(['shared', 'shared']);
  });

  test('keeps a circular reference as text', async () => {
    expect(await readGroup(createEntryXml({ Password: reference }, uuidXml))).toMatchObject([
      { password: reference },
    ]);
  });
});
