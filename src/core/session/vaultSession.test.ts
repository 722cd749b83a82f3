import { createLogin, putRecords } from '../../../test/records';
import {
  createTestVault,
  executeSql,
  MASTER_PASSWORD,
  restartTestVault,
  startTestSession,
} from '../../../test/testVault';
import { WrongPasswordError } from '../crypto/passwordKeys';
import { KeyDestroyedError } from '../crypto/secretKey';
import { entryType } from '../entries/entry';
import { saveSetting } from '../storage/settings';
import { autoLockTimeoutSetting, RESUME_GRACE_PERIOD_MS, SYSTEM_UI_TIMEOUT_MS } from './autoLock';

const getStatus = (session) => session.state.getState().status;

function spendTimeInBackground(ports, durationMs) {
  ports.lifecycle.emitState('background');
  ports.clock.advanceTime(durationMs);
  ports.lifecycle.emitState('active');
}

describe('biometric sensor', () => {
  test('is known once the session has started', async () => {
    const { session } = await startTestSession();
    expect(session.state.getState().biometricSensor).toBe('fingerprint');
  });

  test('is read again when the app returns to the foreground', async () => {
    const { ports, session } = await startTestSession();
    ports.keystore.sensor = null;
    spendTimeInBackground(ports, 0);
    await new Promise(setImmediate);
    expect(session.state.getState().biometricSensor).toBeNull();
  });
});

describe('launch', () => {
  test('starts locked when a vault exists', async () => {
    const { ports } = await createTestVault();
    expect(getStatus((await startTestSession(ports)).session)).toBe('locked');
  });

  test('refuses a newer format without changing the file', async () => {
    const { ports } = await createTestVault();
    await executeSql(ports, "UPDATE vault_meta SET value = '2' WHERE name = 'formatVersion'");
    const expectedBytes = await ports.database.readFileBytes();
    expect(getStatus((await startTestSession(ports)).session)).toBe('newerFormat');
    expect(await ports.database.readFileBytes()).toEqual(expectedBytes);
  });

  test('does not offer setup over records whose wrapped key is missing', async () => {
    const { ports } = await createTestVault();
    await executeSql(ports, "DELETE FROM vault_meta WHERE name = 'passwordSlot'");
    expect(getStatus((await startTestSession(ports)).session)).toBe('unreadable');
  });

  test('never erases a vault that still has its wrapped key', async () => {
    const { ports } = await createTestVault();
    await executeSql(ports, "UPDATE vault_meta SET value = 'true' WHERE name = 'isErasePending'");
    expect(getStatus((await startTestSession(ports)).session)).toBe('locked');
  });

  test('deletes temporary files', async () => {
    const { ports } = await createTestVault();
    await ports.fileSystem.writeFile(ports.fileSystem.getFileUri('temporary', 'video.mp4'), Uint8Array.of(1));
    await startTestSession(ports);
    expect(await ports.fileSystem.listUris()).toEqual([]);
  });
});

describe('unlock', () => {
  test('rejects a wrong password', async () => {
    const { ports } = await createTestVault();
    await expect(restartTestVault(ports, 'wrong password')).rejects.toThrow(WrongPasswordError);
  });

  test('succeeds on a full disk', async () => {
    const { ports } = await createTestVault();
    ports.database.isDiskFull = true;
    expect(getStatus((await restartTestVault(ports)).session)).toBe('unlocked');
  });

  test('accepts only the new password after a change', async () => {
    const { ports, session } = await createTestVault();
    await session.credentials.changePassword(MASTER_PASSWORD, 'a new master password');
    await expect(restartTestVault(ports)).rejects.toThrow(WrongPasswordError);
    expect(getStatus((await restartTestVault(ports, 'a new master password')).session)).toBe('unlocked');
  });
});

describe('lock', () => {
  test('destroys the vault key', async () => {
    const { session, vault } = await createTestVault();
    await session.lockVault();
    expect(() => vault.key.exportKey()).toThrow(KeyDestroyedError);
  });

  test('saves pending edits first', async () => {
    const { ports, session, vault, store } = await createTestVault();
    vault.addFlushHandler(() => putRecords(store, entryType, [createLogin()]));
    await session.lockVault();
    expect((await restartTestVault(ports)).store.getSummaries(entryType)).toHaveLength(1);
  });

  test('completes when a pending edit cannot be saved', async () => {
    const { session, vault } = await createTestVault();
    vault.addFlushHandler(() => Promise.reject(new Error('disk is full')));
    await session.lockVault();
    expect(getStatus(session)).toBe('locked');
  });
});

describe('auto-lock', () => {
  test.each([
    [30_000, 'unlocked'],
    [60_000, 'locking'],
  ])('after %i ms in the background the status is %s', async (durationMs, expectedStatus) => {
    const { ports, session } = await createTestVault();
    spendTimeInBackground(ports, durationMs);
    expect(getStatus(session)).toBe(expectedStatus);
  });

  test('ignores a wall clock that was set back', async () => {
    const { ports, session } = await createTestVault();
    ports.lifecycle.emitState('background');
    ports.clock.advanceTime(60_000);
    ports.clock.setCurrentTime(0);
    ports.lifecycle.emitState('active');
    expect(getStatus(session)).toBe('locking');
  });

  test.each([
    ['background', 'locking'],
    ['inactive', 'unlocked'],
  ])(
    'with a timeout of 0, the lifecycle state %s gives the status %s',
    async (lifecycleState, expectedStatus) => {
      const { ports, session, store } = await createTestVault();
      await saveSetting(store, autoLockTimeoutSetting, 0);
      ports.lifecycle.emitState(lifecycleState);
      expect(getStatus(session)).toBe(expectedStatus);
    },
  );

  test.each([
    [120_000, 'unlocked'],
    [SYSTEM_UI_TIMEOUT_MS, 'locking'],
  ])('after %i ms under system UI the status is %s', async (durationMs, expectedStatus) => {
    const { ports, session } = await createTestVault();
    const status = await session.autoLock.runWithSystemUi(async () => {
      spendTimeInBackground(ports, durationMs);
      return getStatus(session);
    });
    expect(status).toBe(expectedStatus);
  });

  test.each([
    [RESUME_GRACE_PERIOD_MS - 1000, 'unlocked'],
    [RESUME_GRACE_PERIOD_MS, 'locking'],
  ])(
    'with a timeout of 0, a return %i ms after system UI closed gives the status %s',
    async (durationMs, expectedStatus) => {
      const { ports, session, store } = await createTestVault();
      await saveSetting(store, autoLockTimeoutSetting, 0);
      await session.autoLock.runWithSystemUi(async () => {
        ports.lifecycle.emitState('background');
        ports.clock.advanceTime(120_000);
      });
      spendTimeInBackground(ports, durationMs);
      expect(getStatus(session)).toBe(expectedStatus);
    },
  );

  test('applies when the user left during key derivation', async () => {
    const { ports, session } = await createTestVault();
    await session.lockVault();
    const pendingUnlock = session.unlockWithPassword(MASTER_PASSWORD);
    ports.lifecycle.emitState('background');
    await pendingUnlock;
    spendTimeInBackground(ports, 60_000);
    expect(getStatus(session)).toBe('locking');
  });
});

describe('wipe', () => {
  test('leaves no record for the next vault', async () => {
    const { session, store } = await createTestVault();
    await putRecords(store, entryType, [createLogin()]);
    await session.wipeVault();
    const newStore = (await session.createVault(MASTER_PASSWORD)).store;
    expect([...newStore.getSummaries(entryType), ...newStore.getDamagedRecords()]).toEqual([]);
  });

  test('deletes the keystore key', async () => {
    const { ports, session, vault } = await createTestVault();
    await session.credentials.enableBiometric(vault, 'prompt');
    await session.wipeVault();
    expect(await ports.keystore.readKey('prompt')).toEqual({ status: 'invalidated' });
  });

  test('clears the clipboard', async () => {
    const { ports, session } = await createTestVault();
    await ports.clipboard.copySecret('secret', 30_000);
    await session.wipeVault();
    expect(await ports.clipboard.readText()).toBe('');
  });

  test('finishes at the next launch after an interruption', async () => {
    const { ports, session } = await createTestVault();
    await ports.fileSystem.writeFile(ports.fileSystem.getFileUri('attachments', 'a'), Uint8Array.of(1));
    jest.spyOn(ports.keystore, 'deleteKey').mockRejectedValueOnce(new Error('interrupted'));
    await session.wipeVault();
    expect(getStatus((await startTestSession(ports)).session)).toBe('setup');
    expect(await ports.fileSystem.listUris()).toEqual([]);
  });
});
