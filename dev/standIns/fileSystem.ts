import { concatBytes } from '../../src/core/crypto/bytes';
import { createMemorySource } from '../../src/core/files/fileAccess';
import type { Bytes } from '../../src/core/ports/crypto';
import { type AppDirectory, assertSafeFileName, type FileSystemPort } from '../../src/core/ports/fileSystem';
import type { StandInStorage } from './storage';

export interface FileSystemStandIn extends FileSystemPort {
  readFile(uri: string): Promise<Bytes>;
  writeFile(uri: string, bytes: Bytes): Promise<void>;
  listUris(): Promise<string[]>;
}

function getDirectoryUri(directory: AppDirectory): string {
  return `file:///${directory}/`;
}

export function createFileSystemStandIn(storage: StandInStorage): FileSystemStandIn {
  const standIn: FileSystemStandIn = {
    async readFile(uri) {
      const bytes = await storage.readValue<Bytes>(uri);
      if (!bytes) throw new Error(`No file exists at uri ${uri}`);
      return bytes;
    },
    writeFile: (uri, bytes) => storage.writeValue(uri, bytes),
    listUris: async () => (await storage.listKeys()).filter((key) => key.startsWith('file:///')),
    deleteFile: (uri) => storage.deleteValue(uri),

    getFileUri(directory, fileName) {
      assertSafeFileName(fileName);
      return getDirectoryUri(directory) + fileName;
    },

    async listFileNames(directory) {
      const prefix = getDirectoryUri(directory);
      return (await standIn.listUris())
        .filter((uri) => uri.startsWith(prefix))
        .map((uri) => uri.slice(prefix.length));
    },

    async clearDirectory(directory) {
      for (const fileName of await standIn.listFileNames(directory)) {
        await standIn.deleteFile(getDirectoryUri(directory) + fileName);
      }
    },

    async openReader(uri) {
      const bytes = await standIn.readFile(uri);
      const source = createMemorySource(bytes);
      return {
        sizeBytes: bytes.length,
        readBytes: async (length) => (await source.readBytes(length)).slice(),
        closeFile: async () => undefined,
      };
    },

    async openWriter(uri) {
      const chunks: Bytes[] = [];
      await standIn.writeFile(uri, new Uint8Array());
      return {
        writeBytes: async (bytes) => void chunks.push(bytes.slice()),
        closeFile: () => standIn.writeFile(uri, concatBytes(chunks)),
      };
    },
  };
  return standIn;
}
