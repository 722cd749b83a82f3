import { del, get, keys, set } from 'idb-keyval';

import { createStandIns, type StandIns } from '../standIns';
import type { NamedFile } from '../standIns/documents';
import { chooseBrowserFiles } from './browserFiles';

function downloadFile({ name, bytes }: NamedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = name;
  link.click();
}

/** The stand-ins, stored in IndexedDB and connected to the browser's file chooser, downloads and languages. */
export function createBrowserStandIns(): StandIns {
  const standIns = createStandIns({
    readValue: get,
    writeValue: set,
    deleteValue: del,
    listKeys: () => keys<string>(),
  });
  standIns.documents.chooseFiles = chooseBrowserFiles;
  standIns.documents.receiveSharedFile = downloadFile;
  standIns.system.preferredLocales = navigator.languages;
  return standIns;
}
