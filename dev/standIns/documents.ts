import type { Bytes } from '../../src/core/ports/crypto';
import type { DocumentsPort } from '../../src/core/ports/documents';
import type { FileSystemStandIn } from './fileSystem';

export interface NamedFile {
  name: string;
  bytes: Bytes;
}

export interface DocumentsStandIn extends DocumentsPort {
  /** Plays the user in the picker. The preview opens the browser's file chooser; tests assign their own. */
  chooseFiles(options: { allowsMultiple: boolean }): Promise<NamedFile[]>;
  /** Plays the share target. The preview downloads the file. */
  receiveSharedFile(file: NamedFile): void;
}

export const GRANTED_DIRECTORY_URI = 'file:///granted/Backups';

export function createDocumentsStandIn(fileSystem: FileSystemStandIn): DocumentsStandIn {
  let copyCount = 0;
  const standIn: DocumentsStandIn = {
    chooseFiles: async () => [],
    receiveSharedFile: () => undefined,

    async pickDocuments(options) {
      const files = await standIn.chooseFiles(options);
      return Promise.all(
        files.map(async ({ name, bytes }) => {
          copyCount += 1;
          const uri = fileSystem.getFileUri('temporary', `document-${copyCount}`);
          await fileSystem.writeFile(uri, bytes);
          return { uri, name, sizeBytes: bytes.length };
        }),
      );
    },

    async shareFile(uri) {
      standIn.receiveSharedFile({
        name: uri.slice(uri.lastIndexOf('/') + 1),
        bytes: await fileSystem.readFile(uri),
      });
    },

    grantedDirectories: {
      pickDirectory: async () => ({ uri: GRANTED_DIRECTORY_URI, name: 'Backups' }),
      async createFile(directoryUri, fileName) {
        const uri = `${directoryUri}/${fileName}`;
        await fileSystem.writeFile(uri, new Uint8Array());
        return uri;
      },
    },
  };
  return standIn;
}
