import {
  CODES_PASSWORD,
  createAegisEntry,
  createAegisExport,
  createAndOtpExport,
  createEncryptedAegisExport,
  createEncryptedAndOtpExport,
  createEncryptedTwoFasExport,
  createLegacyAndOtpExport,
  createTransferLink,
  createTwoFasExport,
  OTP_LINK,
  SECRET,
} from '../../../../test/fixtures/codeExports';
import { readImport } from '../../../../test/fixtures/readImport';
import { WrongPasswordError } from '../../crypto/passwordKeys';

const ACCOUNT = {
  kind: 'otpAccount',
  issuer: 'Site',
  label: 'user',
  secret: SECRET,
  algorithm: 'SHA256',
  digits: 8,
  period: 60,
};

test.each([
  ['aegis.json', createAegisExport()],
  ['backup.2fas', createTwoFasExport()],
  ['otp_accounts.json', createAndOtpExport()],
  ['links.txt', OTP_LINK],
])('reads the account of %s', async (name, content) => {
  expect(await readImport(name, content)).toEqual([ACCOUNT]);
});

describe.each([
  ['aegis.json', createEncryptedAegisExport()],
  ['backup.2fas', createEncryptedTwoFasExport()],
  ['otp_accounts.json.aes', createEncryptedAndOtpExport()],
  ['legacy.json.aes', createLegacyAndOtpExport()],
])('encrypted %s', (name, content) => {
  test('opens with its password', async () => {
    expect(await readImport(name, content, { password: CODES_PASSWORD })).toEqual([ACCOUNT]);
  });

  test('asks for a password', async () => {
    await expect(readImport(name, content)).rejects.toMatchObject({ reason: 'passwordRequired' });
  });

  test('rejects a wrong password', async () => {
    await expect(readImport(name, content, { password: 'sesame' })).rejects.toThrow(WrongPasswordError);
  });
});

describe('Aegis', () => {
  test('lists the entries that it cannot use and keeps the others', async () => {
    const entries = [
      createAegisEntry({ type: 'hotp' }),
      createAegisEntry({ type: 'yandex' }),
      null,
      createAegisEntry(),
    ];
    expect(await readImport('aegis.json', createAegisExport(entries))).toMatchObject([
      { title: 'Site', reason: 'hotp' },
      { title: 'Site', reason: 'otpType' },
      { title: '#3', reason: 'invalidRecord' },
      ACCOUNT,
    ]);
  });

  test('lists the note of an entry as left out', async () => {
    const items = await readImport('aegis.json', createAegisExport([createAegisEntry({ note: 'recovery' })]));
    expect(items).toMatchObject([ACCOUNT, { title: 'Site', reason: 'otpNote', isPartial: true }]);
  });

  test('refuses an scrypt cost past the limit before asking for a password', async () => {
    const content = createEncryptedAegisExport({ n: 2 ** 24 });
    await expect(readImport('aegis.json', content)).rejects.toMatchObject({ reason: 'kdfTooExpensive' });
  });

  test('reports damaged content under the right password as damaged', async () => {
    const content = { ...createEncryptedAegisExport(), db: 'AAAA' };
    await expect(readImport('aegis.json', content, { password: CODES_PASSWORD })).rejects.toMatchObject({
      reason: 'damaged',
    });
  });
});

describe('link lists', () => {
  test.each([
    ['CRLF, a byte order mark and blank lines', `\ufeff${OTP_LINK}\r\n\r\n  ${OTP_LINK}  \r\n`],
    ['comments', `# ${OTP_LINK}\n${OTP_LINK}\n${OTP_LINK}`],
    ['commas', `${OTP_LINK},${OTP_LINK}`],
    ['quotes', `"${OTP_LINK}"\n"${OTP_LINK}"`],
  ])('accepts %s', async (_, text) => {
    expect(await readImport('links.txt', text)).toEqual([ACCOUNT, ACCOUNT]);
  });

  test('lists an unreadable line without quoting it', async () => {
    expect(await readImport('links.txt', `${OTP_LINK}\n${SECRET}`)).toMatchObject([
      ACCOUNT,
      { title: '#2', reason: 'invalidRecord' },
    ]);
  });

  test('leaves a text that only mentions a link to the notes importer', async () => {
    expect(await readImport('diary.txt', `One\nTwo\n${OTP_LINK}`)).toMatchObject([{ kind: 'note' }]);
  });

  test('omits an account in the trash of Ente Auth', async () => {
    const trashedLink = `${OTP_LINK}&codeDisplay=${encodeURIComponent('{"trashed":true}')}`;
    expect(await readImport('ente.txt', `${trashedLink}\n${OTP_LINK}`)).toEqual([ACCOUNT]);
  });

  test('refuses an encrypted Ente Auth export', async () => {
    const content = { version: 1, kdfParams: {}, encryptedData: '', encryptionNonce: '' };
    await expect(readImport('ente.txt', content)).rejects.toMatchObject({ reason: 'unsupportedEncryption' });
  });

  test('reads each part of a transfer once, in any order', async () => {
    const links = [
      createTransferLink('b', 1, 2),
      createTransferLink('b', 1, 2),
      createTransferLink('a', 0, 2),
    ];
    expect(await readImport('transfer.txt', links.join('\n'))).toMatchObject([
      { label: 'b', secret: SECRET },
      { label: 'a' },
    ]);
  });

  test('lists the missing part of a transfer', async () => {
    expect(await readImport('transfer.txt', createTransferLink('a', 0, 2))).toMatchObject([
      { label: 'a' },
      { title: '2/2', reason: 'missingTransferPart' },
    ]);
  });
});
