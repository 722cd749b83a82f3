import { createFolder, createNote, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { InvalidRecordError } from '../storage/errors';
import { sortBySortOrder } from '../storage/sortOrder';
import { folderType } from './folder';
import { FolderService } from './folderService';
import { noteType } from './note';

let ports, store, folders;
beforeEach(async () => {
  const context = await createTestVault();
  ({ ports, store } = context);
  folders = context.vault.getService(FolderService);
});

const getNames = () => sortBySortOrder(store.getSummaries(folderType)).map(({ name }) => name);

test('appends new folders with trimmed names', async () => {
  await folders.createFolder(' Work ');
  await folders.createFolder('Home');
  expect(getNames()).toEqual(['Work', 'Home']);
});

test.each(['  ', 'x'.repeat(41)])('rejects the name "%s"', async (name) => {
  await expect(folders.createFolder(name)).rejects.toThrow(InvalidRecordError);
});

test('renames a folder', async () => {
  await folders.renameFolder(await folders.createFolder('Work'), 'Office');
  expect(getNames()).toEqual(['Office']);
});

test('reorders folders', async () => {
  const ids = [await folders.createFolder('Work'), await folders.createFolder('Home')];
  await folders.moveFolder(ids[1], 0);
  expect(getNames()).toEqual(['Home', 'Work']);
});

test('renumbers folders of equal order around a damaged one', async () => {
  const records = ['a', 'b', 'c'].map((id, createdAt) =>
    createFolder({ id, name: id, sortOrder: 0, createdAt }),
  );
  await putRecords(store, folderType, records);
  await executeSql(ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'a'");
  const restarted = await restartTestVault(ports);
  store = restarted.store;
  await restarted.vault.getService(FolderService).moveFolder('c', 1);
  expect(store.getDamagedRecords()).toMatchObject([{ id: 'a' }]);
  expect(getNames().slice(-2)).toEqual(['c', 'b']);
});

test('deleting a folder moves only its notes, trashed ones included, to no folder', async () => {
  const folderId = await folders.createFolder('Work');
  const notes = [
    createNote({ folderId }),
    createNote({ folderId, deletedAt: 1 }),
    createNote({ folderId: 'other' }),
  ];
  await putRecords(store, noteType, notes);
  await folders.deleteFolder(folderId);
  expect(notes.map(({ id }) => store.getSummary(noteType, id).folderId)).toEqual([null, null, 'other']);
});
