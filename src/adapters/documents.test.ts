import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Directory } from '../../test/expoFileSystemMock';
import { createDocumentsAdapter } from './documents';

jest.mock('expo-file-system', () => require('../../test/expoFileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../modules/secure-notes', () => ({
  secureNotesModule: { deleteSystemPickerCopies: jest.fn() },
}));

function createAdapterOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDocumentsAdapter();
}

afterEach(() => jest.restoreAllMocks());

test('returns the picked copy with its size on disk', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///copy', name: 'export.csv' }],
  });
  expect(await createDocumentsAdapter().pickDocuments({ allowsMultiple: false })).toEqual([
    { uri: 'file:///copy', name: 'export.csv', sizeBytes: 3 },
  ]);
});

test('returns no document when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createDocumentsAdapter().pickDocuments({ allowsMultiple: true })).toEqual([]);
});

test('shares a file with its MIME type', async () => {
  await createDocumentsAdapter().shareFile('file:///a.zip', 'application/zip');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', { mimeType: 'application/zip' });
});

test('offers no granted directory on iOS', () => {
  expect(createAdapterOn('ios').grantedDirectories).toBeNull();
});

test('names a picked directory after its last segment', async () => {
  Directory.pickDirectoryAsync.mockResolvedValueOnce({
    uri: 'content://storage/tree/primary%3ADocuments%2FBackups/',
  });
  expect((await createAdapterOn('android').grantedDirectories.pickDirectory()).name).toBe('Backups');
});

test('returns null when the directory picker is cancelled', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  expect(await createAdapterOn('android').grantedDirectories.pickDirectory()).toBeNull();
});

test('creates a file without a second extension', async () => {
  expect(await createAdapterOn('android').grantedDirectories.createFile('content://tree', 'a.vaultbak')).toBe(
    'content://tree/a.vaultbak',
  );
});
