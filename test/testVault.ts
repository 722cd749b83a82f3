import { createStandIns } from '../dev/standIns';
import { VaultSession } from '../src/core/session/vaultSession';

export const MASTER_PASSWORD = 'correct horse battery';

/** Starts the app's core on `ports`, as a launch does. */
export async function startTestSession(ports = createStandIns()) {
  ports.lifecycle.removeAllListeners();
  const session = new VaultSession(ports);
  await session.startSession();
  return { ports, session };
}

/** A new, unlocked vault on real SQLite and real cryptography. */
export async function createTestVault(ports = createStandIns()) {
  const { session } = await startTestSession(ports);
  const vault = await session.createVault(MASTER_PASSWORD);
  return { ports, session, vault, store: vault.store };
}

/** Launches again on the storage of `ports`, without a lock, as after a kill, and unlocks. */
export async function restartTestVault(ports, password = MASTER_PASSWORD) {
  const { session } = await startTestSession(ports);
  const vault = await session.unlockWithPassword(password);
  return { ports, session, vault, store: vault.store };
}

/** Runs SQL on the stored file. Sessions that start afterwards see the result. */
export async function executeSql(ports, sql, parameters = []) {
  const connection = await ports.database.openDatabase();
  await connection.executeBatch([{ sql, parameters }]);
  await connection.closeDatabase();
}
