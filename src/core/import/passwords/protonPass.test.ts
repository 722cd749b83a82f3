import { createProtonData, createProtonItem } from '../../../../test/fixtures/passwordExports';
import { createZip } from '../../../../test/fixtures/readImport';
import { parseContent, parseItems } from '../../../../test/parseContent';
import { getPlainText } from '../../notes/richText';

const parseExport = (...items) =>
  parseItems('pass.zip', createZip({ 'Proton Pass/data.json': createProtonData(items) }));

test.each([
  [{ username: 'old' }, 'old'],
  [{ itemEmail: 'me@example.com', itemUsername: '' }, 'me@example.com'],
  [{ itemEmail: 'me@example.com', itemUsername: 'me' }, 'me'],
])('takes the username from %j', async (content, expectedUsername) => {
  expect(await parseExport(createProtonItem('login', content))).toMatchObject([
    { username: expectedUsername },
  ]);
});

test('keeps the email of a login that also has a username', async () => {
  const [login] = await parseExport(
    createProtonItem('login', { itemEmail: 'me@example.com', itemUsername: 'me' }),
  );
  expect(login.customFields).toEqual([{ name: 'Email', value: 'me@example.com', isHidden: false }]);
});

test('reports a passkey without copying it', async () => {
  expect(await parseExport(createProtonItem('login', { passkeys: [{ content: 'key' }] }))).toMatchObject([
    { kind: 'login', customFields: [] },
    { reason: 'passkey', isPartial: true },
  ]);
});

test('keeps custom fields inside sections', async () => {
  const sectionFields = [{ fieldName: 'Locker', type: 'hidden', data: { content: '12' } }];
  const [identity] = await parseExport(
    createProtonItem('identity', { extraSections: [{ sectionName: 'Gym', sectionFields }] }),
  );
  expect(identity.customFields).toEqual([{ name: 'Locker', value: '12', isHidden: true }]);
});

test('offers a Wi-Fi network as a note', async () => {
  const [note] = await parseExport(createProtonItem('wifi', { ssid: 'Home', password: 'air' }));
  expect([note.isConverted, getPlainText(note.document)]).toEqual([true, 'Ssid: Home\nPassword: air']);
});

test('omits trashed items', async () => {
  expect(await parseExport(createProtonItem('note', {}, { state: 2 }))).toEqual([]);
});

test('reads the JSON file without its zip', async () => {
  expect(await parseItems('data.json', createProtonData([createProtonItem('note', {})]))).toMatchObject([
    { kind: 'note', folderName: 'Home' },
  ]);
});

test('refuses a PGP-encrypted export', async () => {
  const zip = createZip({ 'Proton Pass/data.pgp': '-----BEGIN PGP MESSAGE-----' });
  expect((await parseContent('pass.zip', zip)).error.reason).toBe('unsupportedEncryption');
});
