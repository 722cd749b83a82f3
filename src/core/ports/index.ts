import type { ClipboardPort } from './clipboard';
import type { ClockPort } from './clock';
import type { CryptoPort } from './crypto';
import type { DatabasePort } from './database';
import type { DocumentsPort } from './documents';
import type { FileSystemPort } from './fileSystem';
import type { KeystorePort } from './keystore';
import type { LifecyclePort } from './lifecycle';
import type { MediaPort } from './media';
import type { MemoryHardKdfPort } from './memoryHardKdf';
import type { NotificationsPort } from './notifications';
import type { ScannerPort } from './scanner';
import type { SystemPort } from './system';

/** Every platform service. A consumer declares the subset that it uses with `Pick`. */
export interface Ports {
  clipboard: ClipboardPort;
  clock: ClockPort;
  crypto: CryptoPort;
  database: DatabasePort;
  documents: DocumentsPort;
  fileSystem: FileSystemPort;
  keystore: KeystorePort;
  lifecycle: LifecyclePort;
  media: MediaPort;
  memoryHardKdf: MemoryHardKdfPort;
  notifications: NotificationsPort;
  scanner: ScannerPort;
  system: SystemPort;
}
