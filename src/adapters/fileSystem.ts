import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { secureNotesModule } from '../../modules/secure-notes';
import { type AppDirectory, assertSafeFileName, type FileSystemPort } from '../core/ports/fileSystem';
import { getVaultDirectory } from './vaultDirectory';

/** Where expo-image-picker, expo-document-picker, expo-image-manipulator and expo-camera write plaintext. */
const LIBRARY_CACHE_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Camera'];

function getDirectory(name: AppDirectory): Directory {
  return new Directory(name === 'attachments' ? getVaultDirectory() : Paths.cache, name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileSystemAdapter(): FileSystemPort {
  return {
    getFileUri(directory, fileName) {
      assertSafeFileName(fileName);
      return new File(getDirectory(directory), fileName).uri;
    },

    async listFileNames(name) {
      const directory = getDirectory(name);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        sizeBytes: handle.size ?? 0,
        readBytes: async (length) => handle.readBytes(length),
        closeFile: async () => handle.close(),
      };
    },

    async openWriter(uri) {
      const file = new File(uri);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.Truncate);
      return {
        writeBytes: async (bytes) => handle.writeBytes(bytes),
        async closeFile() {
          handle.close();
          await secureNotesModule.syncFile(uri);
        },
      };
    },

    deleteFile: async (uri) => deleteIfPresent(new File(uri)),

    async clearDirectory(name) {
      deleteIfPresent(getDirectory(name));
      if (name !== 'temporary') return;
      for (const cacheName of LIBRARY_CACHE_NAMES) deleteIfPresent(new Directory(Paths.cache, cacheName));
      await secureNotesModule.deleteSystemPickerCopies();
    },
  };
}
