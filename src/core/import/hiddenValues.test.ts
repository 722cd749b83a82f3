import {
  createBitwardenExport,
  createProtonData,
  createProtonItem,
} from '../../../test/fixtures/passwordExports';
import { createTestVault } from '../../../test/testVault';
import { encodeUtf8 } from '../crypto/bytes';
import { formatInlineContent } from '../export/markdownInline';
import { noteType } from '../notes/note';
import { NoteSearch } from '../notes/noteSearch';
import { getPlainText } from '../notes/richText';
import { ImportService } from './importService';

const SECRET = 'zebra4821';
const PEM_KEY = `-----BEGIN RSA PRIVATE KEY-----\nProc-Type: 4,ENCRYPTED\nDEK-Info: AES-128-CBC,00\n\n${SECRET}`;

const TEXTS_BY_FILE_NAME = {
  'ssh-key.json': createBitwardenExport([
    { type: 5, name: 'Server', sshKey: { publicKey: 'visible', privateKey: PEM_KEY } },
  ]),
  'hidden-field.json': createBitwardenExport([
    { type: 2, name: 'Door', notes: 'visible', fields: [{ name: 'Keypad', value: SECRET, type: 1 }] },
  ]),
  'wifi.json': createProtonData([createProtonItem('wifi', { ssid: 'visible', password: SECRET })]),
  'lastpass.csv': `url,username,password,totp,extra,name,grouping,fav
http://sn,,,,"NoteType:SSH Key\nHostname:visible\nPrivate Key:${PEM_KEY}",Server,,0`,
};

describe.each(Object.entries(TEXTS_BY_FILE_NAME))('the hidden value of %s', (name, text) => {
  let store, search, notes;

  beforeAll(async () => {
    const context = await createTestVault();
    const service = context.vault.getService(ImportService);
    context.ports.documents.chooseFiles = async () => [{ name, bytes: encodeUtf8(text) }];
    const [{ items }] = await service.parseDocuments(await service.pickDocuments());
    await service.commitItems(items, { getCategoryName: ({ id }) => id });
    store = context.store;
    notes = store.getSummaries(noteType);
    search = context.vault.getService(NoteSearch);
    await search.loadBodies();
  });

  test('is kept in the note', async () => {
    const { body } = await store.getRecord(noteType, notes[0].id);
    expect(getPlainText(body.content.document)).toContain(SECRET);
  });

  test('is kept in a Markdown export', async () => {
    const { body } = await store.getRecord(noteType, notes[0].id);
    expect(formatInlineContent(body.content.document.content.at(-1))).toContain(SECRET);
  });

  test('is masked in the snippet', () => {
    expect(notes[0].snippet).toMatch(/visible\n[\w ]+: [•\n]+$/);
  });

  test('is masked in a search excerpt', () => {
    expect(search.getExcerpt(notes[0], ['visible'])).toMatch(/visible [\w ]+: [• ]+$/);
  });

  test('is not searchable', async () => {
    expect(await search.filterNotes(notes, [SECRET])).toEqual([]);
  });
});
