import { createFolder, createLogin, createNote, createTask, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { entryType } from '../entries/entry';
import { folderType } from '../notes/folder';
import { noteType, noteVersionType } from '../notes/note';
import { NoteMediaService } from '../notes/noteMediaService';
import { taskType } from '../tasks/task';
import { IntegrityService } from './integrityService';

async function createScannedVault(damagedId) {
  const { ports, store } = await createTestVault();
  const note = createNote({ id: 'note', folderId: 'folder' });
  await putRecords(store, folderType, [createFolder({ id: 'folder' })]);
  await putRecords(store, noteType, [note]);
  await putRecords(store, noteVersionType, [{ ...note, id: 'version', noteId: 'note' }]);
  await putRecords(store, entryType, [createLogin({ id: 'login', categoryId: 'work' })]);
  await putRecords(store, taskType, [createTask({ id: 'task', noteId: 'note' })]);
  await executeSql(ports, 'UPDATE records SET ciphertext = zeroblob(64) WHERE id = ?', [damagedId]);

  const context = await restartTestVault(ports);
  const integrity = context.vault.getService(IntegrityService);
  await integrity.scanVault();
  return { ...context, integrity, damagedRecords: context.store.getDamagedRecords() };
}

test('finds no damage in an intact vault', async () => {
  expect((await createScannedVault('absent')).damagedRecords).toEqual([]);
});

test.each(['folder', 'note', 'version', 'login', 'task', 'work'])(
  'finds the damaged record %s',
  async (damagedId) => {
    const { damagedRecords } = await createScannedVault(damagedId);
    expect(damagedRecords.map(({ id }) => id)).toEqual([damagedId]);
  },
);

test('reports progress up to 1', async () => {
  const { integrity } = await createScannedVault('absent');
  const onProgress = jest.fn();
  await integrity.scanVault({ onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test('stops when cancelled', async () => {
  const { integrity } = await createScannedVault('absent');
  await expect(integrity.scanVault({ signal: AbortSignal.abort() })).rejects.toThrow(CancelledError);
});

test.each([
  ['folder', noteType, 'note', { folderId: null }],
  ['work', entryType, 'login', { categoryId: null }],
  ['note', taskType, 'task', { noteId: null }],
  ['version', noteType, 'note', { title: 'Note' }],
])(
  'deleting the damaged record %s keeps the linked record',
  async (damagedId, linkedType, linkedId, expectedFields) => {
    const { integrity, store, damagedRecords } = await createScannedVault(damagedId);
    await integrity.deleteDamagedRecord(damagedRecords[0]);
    expect(store.getDamagedRecords()).toEqual([]);
    expect(await store.getRecord(linkedType, linkedId)).toMatchObject(expectedFields);
  },
);

test('does not delete a record that was restored since the scan', async () => {
  const { integrity, store, damagedRecords } = await createScannedVault('login');
  const login = createLogin({ id: 'login' });
  await putRecords(store, entryType, [login]);
  await integrity.deleteDamagedRecord(damagedRecords[0]);
  expect(await store.getRecord(entryType, 'login')).toEqual(login);
});

describe('attachment files', () => {
  async function scanPhoto(changeFile) {
    const { ports, vault, store } = await createTestVault();
    const file = await ports.media.createFile({ mimeType: 'image/png', bytes: new Uint8Array(100) });
    const { media, attachments } = await vault.getService(NoteMediaService).encryptMedia('note', file);
    await putRecords(store, attachmentType, attachments);
    const body = { content: { document: { type: 'doc' }, media: [media] } };
    await putRecords(store, noteType, [{ ...createNote({ id: 'note' }), body }]);
    const [attachment] = attachments;
    await changeFile(ports.fileSystem, vault.getService(AttachmentFiles).getUri(attachment.fileName));
    const integrity = vault.getService(IntegrityService);
    await integrity.scanVault();
    return { integrity, store, attachment };
  }

  const deleteFile = (fileSystem, uri) => fileSystem.deleteFile(uri);

  async function flipBit(fileSystem, uri) {
    const bytes = await fileSystem.readFile(uri);
    bytes[50] ^= 1;
    await fileSystem.writeFile(uri, bytes);
  }

  test('accepts an intact file', async () => {
    const { integrity } = await scanPhoto(() => undefined);
    expect(integrity.getDamagedRecords()).toEqual([]);
  });

  test.each([
    ['missing', deleteFile],
    ['changed', flipBit],
  ])('finds a %s file', async (_, changeFile) => {
    const { integrity, attachment } = await scanPhoto(changeFile);
    expect(integrity.getDamagedRecords()).toEqual([{ type: attachmentType, id: attachment.id }]);
  });

  test('clears the damage when a restore replaces the file', async () => {
    const { integrity, store, attachment } = await scanPhoto(deleteFile);
    await putRecords(store, attachmentType, [{ ...attachment, fileName: 'restored' }]);
    expect(integrity.getDamagedRecords()).toEqual([]);
  });

  test('deletes the attachment of a damaged file', async () => {
    const { integrity, store, attachment } = await scanPhoto(flipBit);
    await integrity.deleteDamagedRecord(integrity.getDamagedRecords()[0]);
    expect(store.getSummary(attachmentType, attachment.id)).toBeUndefined();
  });
});
