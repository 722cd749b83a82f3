import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { secureNotesModule } from '../../modules/secure-notes';
import {
  type AppDirectory,
  assertSafeFileName,
  type FileReader,
  type FileSystemPort,
  type FileWriter,
} from '../core/ports/fileSystem';
import { getVaultDirectory } from './vaultDirectory';

/** Where expo-image-picker, expo-document-picker, expo-image-manipulator and expo-camera write plaintext. */
const LIBRARY_CACHE_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Camera'];

function getDirectory(name: AppDirectory): Directory {
  return new Directory(name === 'attachments' ? getVaultDirectory() : Paths.cache, name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openLocalReader(uri: string): FileReader {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    sizeBytes: handle.size ?? 0,
    readBytes: async (length) => handle.readBytes(length),
    closeFile: async () => handle.close(),
  };
}

function openLocalWriter(uri: string): FileWriter {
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
}

/**
 * expo-file-system drops the `ParcelFileDescriptor` behind the handle of an Android document, so the next
 * garbage collection closes it. Documents are therefore read and written through a local staging file.
 */
function isDocumentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

let stagingFileCount = 0;

function createStagingFile(): File {
  stagingFileCount += 1;
  const file = new File(getDirectory('exports'), `staging-${stagingFileCount}`);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function openDocumentReader(uri: string): Promise<FileReader> {
  const stagingFile = createStagingFile();
  try {
    await secureNotesModule.copyFile(uri, stagingFile.uri);
    const reader = openLocalReader(stagingFile.uri);
    return { ...reader, closeFile: () => reader.closeFile().finally(() => deleteIfPresent(stagingFile)) };
  } catch (error) {
    deleteIfPresent(stagingFile);
    throw error;
  }
}

function openDocumentWriter(uri: string): FileWriter {
  const stagingFile = createStagingFile();
  const writer = openLocalWriter(stagingFile.uri);
  return {
    ...writer,
    async closeFile() {
      try {
        await writer.closeFile();
        await secureNotesModule.copyFile(stagingFile.uri, uri);
        await secureNotesModule.syncFile(uri);
      } finally {
        deleteIfPresent(stagingFile);
      }
    },
  };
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

    openReader: async (uri) => (isDocumentUri(uri) ? openDocumentReader(uri) : openLocalReader(uri)),
    openWriter: async (uri) => (isDocumentUri(uri) ? openDocumentWriter(uri) : openLocalWriter(uri)),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),

    async clearDirectory(name) {
      deleteIfPresent(getDirectory(name));
      if (name !== 'temporary') return;
      for (const cacheName of LIBRARY_CACHE_NAMES) deleteIfPresent(new Directory(Paths.cache, cacheName));
      await secureNotesModule.deleteSystemPickerCopies();
    },
  };
}
