import { secureNotesModule } from '../../modules/secure-notes';
import { existingUris, openFile } from '../../test/expoFileSystemMock';
import { createFileSystemAdapter } from './fileSystem';

jest.mock('expo-file-system', () => require('../../test/expoFileSystemMock'));
jest.mock('../../modules/secure-notes', () => ({
  secureNotesModule: { deleteSystemPickerCopies: jest.fn(), syncFile: jest.fn(), copyFile: jest.fn() },
}));

const fileSystem = createFileSystemAdapter();

beforeEach(() => {
  existingUris.clear();
  jest.clearAllMocks();
});

test('keeps attachments in the vault directory', () => {
  expect(fileSystem.getFileUri('attachments', 'a')).toBe('file:///App%20Data/Documents/vault/attachments/a');
});

test.each(['../a', 'a/b', '..', ''])('rejects the file name "%s"', (fileName) => {
  expect(() => fileSystem.getFileUri('attachments', fileName)).toThrow(RangeError);
});

test('lists a missing directory as empty', async () => {
  expect(await fileSystem.listFileNames('attachments')).toEqual([]);
});

test('creates a missing file before it opens it for writing', async () => {
  await fileSystem.openWriter('file:///cache/a');
  expect(openFile).toHaveBeenLastCalledWith('file:///cache/a', 'wt');
});

test('syncs a written file to storage when it is closed', async () => {
  await (await fileSystem.openWriter('file:///cache/a')).closeFile();
  expect(secureNotesModule.syncFile).toHaveBeenCalledWith('file:///cache/a');
});

test('opens a file read-only for reading', async () => {
  existingUris.add('file:///cache/a');
  await fileSystem.openReader('file:///cache/a');
  expect(openFile).toHaveBeenLastCalledWith('file:///cache/a', 'r');
});

test('rejects reading a missing file', async () => {
  await expect(fileSystem.openReader('file:///missing')).rejects.toThrow('does not exist');
});

test('accepts deleting a missing file', async () => {
  await expect(fileSystem.deleteFile('file:///missing')).resolves.toBeUndefined();
});

test('clearing the temporary directory deletes every picker copy and keeps exports', async () => {
  for (const name of ['temporary', 'ImagePicker', 'DocumentPicker', 'ImageManipulator', 'exports'])
    existingUris.add(`file:///cache/${name}`);
  await fileSystem.clearDirectory('temporary');
  expect([...existingUris]).toEqual(['file:///cache/exports']);
  expect(secureNotesModule.deleteSystemPickerCopies).toHaveBeenCalled();
});

describe('an Android document', () => {
  const DOCUMENT_URI = 'content://documents/backup';
  const getOpenedUri = () => openFile.mock.lastCall[0];

  test('is written to a staging file, which is copied to it on close', async () => {
    await (await fileSystem.openWriter(DOCUMENT_URI)).closeFile();
    expect(getOpenedUri()).toMatch('file:///cache/exports/');
    expect(secureNotesModule.copyFile).toHaveBeenCalledWith(getOpenedUri(), DOCUMENT_URI);
  });

  test('is synced to storage after the copy', async () => {
    await (await fileSystem.openWriter(DOCUMENT_URI)).closeFile();
    expect(secureNotesModule.syncFile).toHaveBeenLastCalledWith(DOCUMENT_URI);
  });

  test('is read from a new copy of its stored content', async () => {
    await fileSystem.openReader(DOCUMENT_URI);
    expect(getOpenedUri()).toMatch('file:///cache/exports/');
    expect(secureNotesModule.copyFile).toHaveBeenCalledWith(DOCUMENT_URI, getOpenedUri());
  });

  describe.each(['openReader', 'openWriter'])('opened with %s', (methodName) => {
    const openAndClose = async () => (await fileSystem[methodName](DOCUMENT_URI)).closeFile();

    test('leaves no staging file', async () => {
      await openAndClose();
      expect([...existingUris]).toEqual([]);
    });

    test('rejects and leaves no staging file when the copy fails', async () => {
      secureNotesModule.copyFile.mockRejectedValueOnce(new Error('no space'));
      await expect(openAndClose()).rejects.toThrow('no space');
      expect([...existingUris]).toEqual([]);
    });
  });
});
