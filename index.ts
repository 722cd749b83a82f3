import { CameraScannerView } from './src/adapters/CameraScannerView';
import { createClipboardAdapter } from './src/adapters/clipboard';
import { createClockAdapter } from './src/adapters/clock';
import { createCryptoAdapter } from './src/adapters/crypto';
import { createDatabaseAdapter } from './src/adapters/database';
import { createDocumentsAdapter } from './src/adapters/documents';
import { createFileSystemAdapter } from './src/adapters/fileSystem';
import { createKeystoreAdapter } from './src/adapters/keystore';
import { createLifecycleAdapter } from './src/adapters/lifecycle';
import { createMediaAdapter } from './src/adapters/media';
import { createMemoryHardKdfAdapter } from './src/adapters/memoryHardKdf';
import { NativeDateTimePicker } from './src/adapters/NativeDateTimePicker';
import { NativeVideoPlayer } from './src/adapters/NativeVideoPlayer';
import { createNotificationsAdapter } from './src/adapters/notifications';
import { createScannerAdapter } from './src/adapters/scanner';
import { createSystemAdapter } from './src/adapters/system';
import { RichTextEditor } from './src/features/notes/editor/RichTextEditor';
import { registerApp } from './src/registerApp';

const crypto = createCryptoAdapter();

registerApp({
  ports: {
    clipboard: createClipboardAdapter(),
    clock: createClockAdapter(),
    crypto,
    database: createDatabaseAdapter(),
    documents: createDocumentsAdapter(),
    fileSystem: createFileSystemAdapter(),
    keystore: createKeystoreAdapter(crypto),
    lifecycle: createLifecycleAdapter(),
    media: createMediaAdapter(),
    memoryHardKdf: createMemoryHardKdfAdapter(),
    notifications: createNotificationsAdapter(),
    scanner: createScannerAdapter(),
    system: createSystemAdapter(),
  },
  views: {
    DateTimePicker: NativeDateTimePicker,
    RichTextEditor,
    ScannerView: CameraScannerView,
    VideoPlayer: NativeVideoPlayer,
  },
});
