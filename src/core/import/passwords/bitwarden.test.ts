import {
  createBitwardenExport,
  createBitwardenLogin,
  OTP_SECRET,
  protectBitwardenExport,
} from '../../../../test/fixtures/passwordExports';
import { createZip } from '../../../../test/fixtures/readImport';
import { parseContent, parseItems } from '../../../../test/parseContent';
import { WrongPasswordError } from '../../crypto/passwordKeys';
import { getPlainText } from '../../notes/richText';

const parseExport = (items, folders) => parseItems('export.json', createBitwardenExport(items, folders));

describe('plain export', () => {
  test('reads a login with its folder, favourite, dates and history', async () => {
    const item = createBitwardenLogin({
      folderId: 'f1',
      favorite: true,
      creationDate: '2020-01-01T00:00:00.000Z',
      passwordHistory: [
        { password: 'older', lastUsedDate: '2021-01-01T00:00:00Z' },
        { password: 'newer', lastUsedDate: '2022-01-01T00:00:00Z' },
      ],
    });
    expect(await parseExport([item], [{ id: 'f1', name: 'Hobbies' }])).toMatchObject([
      {
        username: 'reader',
        password: 'shelf-42',
        url: 'https://library.example',
        categoryName: 'Hobbies',
        isFavorite: true,
        createdAt: Date.UTC(2020, 0, 1),
        passwordHistory: [{ password: 'newer' }, { password: 'older' }],
      },
    ]);
  });

  test('keeps extra URLs and custom fields', async () => {
    const item = createBitwardenLogin({
      login: { uris: [{ uri: 'a.example' }, { uri: 'b.example' }] },
      fields: [{ name: 'Answer', value: ' blue ', type: 1 }],
    });
    expect((await parseExport([item]))[0].customFields).toEqual([
      { name: 'URL', value: 'b.example', isHidden: false },
      { name: 'Answer', value: ' blue ', isHidden: true },
    ]);
  });

  test('names a bare code secret after its login', async () => {
    const [login] = await parseExport([createBitwardenLogin({ login: { totp: OTP_SECRET.toLowerCase() } })]);
    expect(login.otp).toMatchObject({ issuer: 'Library', label: 'reader', secret: OTP_SECRET });
  });

  test('keeps a Steam key as a hidden field and reports the code', async () => {
    expect(await parseExport([createBitwardenLogin({ login: { totp: 'steam://ABCD' } })])).toMatchObject([
      { otp: null, customFields: [{ value: 'steam://ABCD', isHidden: true }] },
      { kind: 'unsupported', title: 'Library', reason: 'steam', isPartial: true },
    ]);
  });

  test('keeps an invalid card month as a custom field', async () => {
    expect(
      await parseExport([{ type: 3, name: 'Card', card: { expMonth: '13', expYear: '29' } }]),
    ).toMatchObject([{ expiryMonth: null, expiryYear: 2029, customFields: [{ value: '13' }] }]);
  });

  test('keeps the second document of an identity as a custom field', async () => {
    const identity = { passportNumber: 'P1', licenseNumber: 'L2' };
    expect(await parseExport([{ type: 4, name: 'Me', identity }])).toMatchObject([
      { documentType: 'passport', documentNumber: 'P1', customFields: [{ value: 'L2', isHidden: true }] },
    ]);
  });

  test('offers an SSH key as a note that ends with the private key', async () => {
    const [note] = await parseExport([{ type: 5, name: 'Key', sshKey: { privateKey: 'a', publicKey: 'b' } }]);
    expect([note.isConverted, getPlainText(note.document)]).toEqual([true, 'Public key: b\nPrivate key: a']);
  });

  test('uses the collection of an organisation export as the category', async () => {
    const json = {
      collections: [{ id: 'c', name: 'Team' }],
      items: [createBitwardenLogin({ collectionIds: ['c'] })],
    };
    expect(await parseItems('org.json', JSON.stringify(json))).toMatchObject([{ categoryName: 'Team' }]);
  });

  test('omits items in the trash', async () => {
    expect(await parseExport([createBitwardenLogin({ deletedDate: '2024-01-01T00:00:00Z' })])).toEqual([]);
  });

  test('lists an invalid record and reads the next one', async () => {
    expect(await parseExport([{ type: 1, name: 'Broken', login: 7 }, createBitwardenLogin()])).toMatchObject([
      { kind: 'unsupported', title: 'Broken', reason: 'invalidRecord' },
      { kind: 'login' },
    ]);
  });

  test('lists the attachments of a zip export', async () => {
    const zip = createZip({ 'data.json': createBitwardenExport([]), 'attachments/Library/card.pdf': 'x' });
    expect(await parseItems('export.zip', zip)).toMatchObject([
      { title: 'Library/card.pdf', reason: 'attachment' },
    ]);
  });
});

describe('password-protected export', () => {
  const plaintext = createBitwardenExport([createBitwardenLogin()]);
  const protectedExport = protectBitwardenExport(plaintext, 'pässword');
  const changeExport = (changes) => JSON.stringify({ ...JSON.parse(protectedExport), ...changes });

  test.each([false, true])('decrypts when usesArgon2 is %s', async (usesArgon2) => {
    const content = protectBitwardenExport(plaintext, 'pässword', { usesArgon2 });
    expect(await parseItems('export.json', content, { password: 'pässword' })).toMatchObject([
      { password: 'shelf-42' },
    ]);
  });

  test('rejects a wrong password', async () => {
    await expect(parseContent('export.json', protectedExport, { password: 'other' })).rejects.toThrow(
      WrongPasswordError,
    );
  });

  test('reports changed ciphertext as damage', async () => {
    const content = changeExport({ data: JSON.parse(protectedExport).data.replace('2.A', '2.B') });
    expect((await parseContent('export.json', content, { password: 'pässword' })).error.reason).toBe(
      'damaged',
    );
  });

  test.each([
    ['passwordRequired', {}],
    ['unsupportedEncryption', { passwordProtected: undefined }],
    ['kdfTooExpensive', { kdfIterations: 2 ** 31 }],
    ['kdfTooExpensive', { kdfType: 1, kdfIterations: 1, kdfMemory: 4096, kdfParallelism: 1 }],
  ])('refuses with %s before it has a password, given %j', async (reason, changes) => {
    expect((await parseContent('export.json', changeExport(changes))).error.reason).toBe(reason);
  });
});
