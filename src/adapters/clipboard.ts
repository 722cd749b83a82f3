import { getStringAsync } from 'expo-clipboard';

import { secureNotesModule } from '../../modules/secure-notes';
import type { ClipboardPort } from '../core/ports/clipboard';

export function createClipboardAdapter(): ClipboardPort {
  return {
    copySecret: (text, clearAfterMs) => secureNotesModule.copySecret(text, clearAfterMs),
    clearClipboard: () => secureNotesModule.clearClipboard(),
    readText: () => getStringAsync(),
  };
}
