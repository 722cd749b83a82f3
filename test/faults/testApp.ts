import { createCipheriv, createHash } from 'node:crypto';

import { createStandIns } from '../../dev/standIns';
import { AttachmentFiles } from '../../src/core/attachments/attachmentFiles';
import { MASTER_PASSWORD, startTestSession } from '../testVault';

// A `disk` is a Map that holds the database file, the other files and the keystore of one phone.

export const START_TIME_MS = Date.UTC(2027, 0, 10);
const derivedKeysByInput = new Map();

function createDiskStorage(disk) {
  return {
    readValue: async (key) => disk.get(key),
    writeValue: async (key, value) => void disk.set(key, value),
    deleteValue: async (key) => void disk.delete(key),
    listKeys: async () => [...disk.keys()],
  };
}

/** Equal seeds give equal ids, salts and keys, so two runs of one operation store equal records. */
function seedRandomBytes(crypto, seed) {
  const key = createHash('sha256').update(seed).digest();
  const keystream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  crypto.getRandomBytes = (length) => new Uint8Array(keystream.update(Buffer.alloc(length)));
}

/** Each distinct input is derived once, at the app's real iteration count. */
function memoizeKeyDerivation(crypto) {
  const { derivePbkdf2 } = crypto;
  crypto.derivePbkdf2 = async (input) => {
    const cacheKey = JSON.stringify(input);
    if (!derivedKeysByInput.has(cacheKey)) derivedKeysByInput.set(cacheKey, await derivePbkdf2(input));
    return derivedKeysByInput.get(cacheKey).slice();
  };
}

/** Returns a function that frees the WebAssembly memory of every connection that `database` opened. */
function trackConnections(database) {
  const { openDatabase } = database;
  const connections = [];
  database.openDatabase = async () => {
    connections.push(await openDatabase());
    return connections.at(-1);
  };
  return () => Promise.all(connections.map((connection) => connection.closeDatabase()));
}

/**
 * Launches the core on a copy of `initialDisk`. The wall clock reads `app.currentTimeMs`.
 * `preparePorts` receives the app before its session starts.
 */
export async function launchApp(initialDisk, { seed = 'launch', preparePorts = () => undefined } = {}) {
  const disk = new Map(initialDisk);
  const ports = createStandIns(createDiskStorage(disk));
  const closeConnections = trackConnections(ports.database);
  const app = {
    disk,
    ports,
    session: null,
    currentTimeMs: START_TIME_MS,
    get status() {
      return app.session.state.getState().status;
    },
    get vault() {
      return app.session.state.getState().vault;
    },
    get store() {
      return app.vault.store;
    },
    getService: (serviceClass) => app.vault.getService(serviceClass),

    /** Also waits for the maintenance that follows an unlock. */
    async unlockVault(password = MASTER_PASSWORD) {
      await app.session.unlockWithPassword(password);
      await app.store.transact(() => undefined);
      await app.getService(AttachmentFiles).deleteUnreferencedFiles();
    },

    /** Resolves to the disk as a kill leaves it. The lock that follows only stops this app's timers. */
    async killApp() {
      const finalDisk = new Map(disk);
      await app.session.lockVault();
      await closeConnections();
      return finalDisk;
    },
  };
  seedRandomBytes(ports.crypto, seed);
  memoizeKeyDerivation(ports.crypto);
  ports.clock.getCurrentTimeMs = () => app.currentTimeMs;
  preparePorts(app);
  app.session = (await startTestSession(ports)).session;
  return app;
}

/** Runs `operation` on an unlocked app and resolves to its result. */
export async function withUnlockedApp(disk, operation) {
  const app = await launchApp(disk);
  try {
    await app.unlockVault();
    return await operation(app);
  } finally {
    await app.killApp();
  }
}
