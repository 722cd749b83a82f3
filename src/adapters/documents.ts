import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { secureNotesModule } from '../../modules/secure-notes';
import type { DocumentsPort, GrantedDirectoryPort } from '../core/ports/documents';

const grantedDirectories: GrantedDirectoryPort = {
  async pickDirectory() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      // A tree URI ends in the encoded document id, such as `primary%3ADocuments%2FBackups`.
      return { uri, name: decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? '' };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },

  // With any other MIME type, Android appends that type's extension to `fileName`.
  createFile: async (directoryUri, fileName) =>
    new Directory(directoryUri).createFile(fileName, 'application/octet-stream').uri,
};

export function createDocumentsAdapter(): DocumentsPort {
  return {
    async pickDocuments({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      await secureNotesModule.deleteSystemPickerCopies();
      return (assets ?? []).map(({ uri, name }) => ({ uri, name, sizeBytes: new File(uri).size }));
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    grantedDirectories: Platform.OS === 'android' ? grantedDirectories : null,
  };
}
