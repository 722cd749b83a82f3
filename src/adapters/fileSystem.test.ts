import { secureNotesModule } from '../../modules/secure-notes';
import { existingUris, openFile } from '../../test/expoFileSystemMock';
import { createFileSystemAdapter } from './fileSystem';

jest.mock('expo-file-system', () => require('../../test/expoFileSystemMock'));
jest.mock('../../modules/secure-notes', () => ({
  secureNotesModule: { deleteSystemPickerCopies: jest.fn(), syncFile: jest.fn() },
}));

const fileSystem = createFileSystemAdapter();

beforeEach(() => existingUris.clear());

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
  existingUris.add('content://a');
  await fileSystem.openReader('content://a');
  expect(openFile).toHaveBeenLastCalledWith('content://a', 'r');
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
