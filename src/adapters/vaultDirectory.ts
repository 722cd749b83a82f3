import { Directory, Paths } from 'expo-file-system';

import { secureNotesModule } from '../../modules/secure-notes';

/** Holds the database and the attachments. */
export function getVaultDirectory(): Directory {
  return new Directory(Paths.document, 'vault');
}

/** iOS can reset the exclusion during file operations, so it is set at every launch. */
export function prepareVaultDirectory(): Directory {
  const directory = getVaultDirectory();
  directory.create({ idempotent: true, intermediates: true });
  secureNotesModule.excludeFromBackup(directory.uri);
  return directory;
}
