import type { Ports } from '../../src/core/ports';
import { createClipboardStandIn } from './clipboard';
import { createClockStandIn } from './clock';
import { createCryptoStandIn } from './crypto';
import { createDatabaseStandIn } from './database';
import { createDocumentsStandIn } from './documents';
import { createFileSystemStandIn } from './fileSystem';
import { createKeystoreStandIn } from './keystore';
import { createLifecycleStandIn } from './lifecycle';
import { createMediaStandIn } from './media';
import { createMemoryHardKdfStandIn } from './memoryHardKdf';
import { createNotificationsStandIn } from './notifications';
import { createScannerStandIn } from './scanner';
import { createMemoryStorage, type StandInStorage } from './storage';
import { createSystemStandIn } from './system';

/** One simulated phone, for the preview and for tests. */
export function createStandIns(storage: StandInStorage = createMemoryStorage()) {
  const clock = createClockStandIn();
  const fileSystem = createFileSystemStandIn(storage);
  const context = { storage, clock, fileSystem };
  return {
    clipboard: createClipboardStandIn(clock),
    clock,
    crypto: createCryptoStandIn(),
    database: createDatabaseStandIn(storage),
    documents: createDocumentsStandIn(fileSystem),
    fileSystem,
    keystore: createKeystoreStandIn(storage),
    lifecycle: createLifecycleStandIn(),
    media: createMediaStandIn(context),
    memoryHardKdf: createMemoryHardKdfStandIn(),
    notifications: createNotificationsStandIn(context),
    scanner: createScannerStandIn(),
    system: createSystemStandIn(),
  } satisfies Ports;
}

export type StandIns = ReturnType<typeof createStandIns>;
