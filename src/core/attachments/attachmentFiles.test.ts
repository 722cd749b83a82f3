import { createLogin, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { entryType } from '../entries/entry';
import { createMemorySource } from '../files/fileAccess';
import { attachmentType } from './attachment';
import { AttachmentFiles, AttachmentTooLargeError } from './attachmentFiles';

async function createContext() {
  const context = await createTestVault();
  const files = context.vault.getService(AttachmentFiles);
  const encryptFile = () => files.encryptToFile(createMemorySource(Uint8Array.of(1, 2, 3)));
  return {
    ...context,
    files,
    encryptFile,
    listFileNames: () => context.ports.fileSystem.listFileNames('attachments'),
  };
}

test('keeps a file that a record references', async () => {
  const { store, files, encryptFile, listFileNames } = await createContext();
  await files.withLease(async () => {
    const { fileName, sizeBytes } = await encryptFile();
    await putRecords(store, attachmentType, [
      { id: 'a', noteId: 'n', fileName, sizeBytes, createdAt: 0, updatedAt: 0 },
    ]);
  });
  expect(await listFileNames()).toHaveLength(1);
});

test('deletes a file that got no record when the lease ends', async () => {
  const { files, encryptFile, listFileNames } = await createContext();
  await files.withLease(encryptFile);
  expect(await listFileNames()).toEqual([]);
});

test('deletes no file while a lease is held', async () => {
  const { files, encryptFile, listFileNames } = await createContext();
  const fileNames = await files.withLease(async () => {
    await encryptFile();
    await files.deleteUnreferencedFiles();
    return listFileNames();
  });
  expect(fileNames).toHaveLength(1);
});

test('deletes no file while a record is damaged', async () => {
  const { ports, store, encryptFile, listFileNames } = await createContext();
  await putRecords(store, entryType, [createLogin({ id: 'login' })]);
  await encryptFile();
  await executeSql(ports, "DELETE FROM records WHERE id = 'login'");
  await (await restartTestVault(ports)).vault.getService(AttachmentFiles).deleteUnreferencedFiles();
  expect(await listFileNames()).toHaveLength(1);
});

test('deletes no file when the vault locks during the check for damage', async () => {
  const { session, store, files, encryptFile, listFileNames } = await createContext();
  await encryptFile();
  const scanRecords = store.scanRecords.bind(store);
  store.scanRecords = async function* (type) {
    yield* scanRecords(type);
    await session.lockVault();
  };
  await files.deleteUnreferencedFiles();
  expect(await listFileNames()).toHaveLength(1);
});

test('leaves no partial file when the source exceeds the limit', async () => {
  const { files, listFileNames } = await createContext();
  const endlessSource = { readBytes: async (length) => new Uint8Array(length) };
  await expect(files.encryptToFile(endlessSource)).rejects.toThrow(AttachmentTooLargeError);
  expect(await listFileNames()).toEqual([]);
});
