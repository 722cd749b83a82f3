import { KeyDestroyedError } from '../../src/core/crypto/secretKey';
import { autoLockTimeoutSetting } from '../../src/core/session/autoLock';
import { saveSetting } from '../../src/core/storage/settings';
import { openNote, readWholeNote, typeText } from './noteActions';
import { launchApp, withUnlockedApp } from './testApp';
import { createFixtureDisk } from './vaultFixture';

let fixtureDisk, app, note;

/** As on Android in the background, no timer fires. Every time slice also counts as used up. */
function stopTimers() {
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 1000));
  return new Promise((resolveOnPause) =>
    jest
      .spyOn(globalThis, 'setTimeout')
      .mockImplementation((_, delayMs) => void (delayMs === 0 && resolveOnPause())),
  );
}

async function readStoredText() {
  const { text } = await withUnlockedApp(app.disk, (nextApp) => readWholeNote(nextApp, 'plain'));
  return text;
}

beforeAll(async () => {
  fixtureDisk = await createFixtureDisk();
});

beforeEach(async () => {
  app = await launchApp(fixtureDisk);
  await app.unlockVault();
  note = await openNote(app, 'plain');
  typeText(note, 'Last words');
});

afterEach(async () => {
  jest.restoreAllMocks();
  app.ports.lifecycle.emitState('active');
  await app.killApp();
});

test('pending edits are saved in the background without timers', async () => {
  void stopTimers();
  app.ports.lifecycle.emitState('background');
  await note.saveEdits();
  expect(await readStoredText()).toBe('Last words');
});

test('a save that paused in the foreground finishes in the background', async () => {
  const pendingPause = stopTimers();
  const pendingSave = note.saveEdits();
  await pendingPause;
  app.ports.lifecycle.emitState('background');
  await pendingSave;
  expect(await readStoredText()).toBe('Last words');
});

test('an immediate lock destroys the vault key without timers', async () => {
  const { key, store } = app.vault;
  await saveSetting(store, autoLockTimeoutSetting, 0);
  void stopTimers();
  app.ports.lifecycle.emitState('background');
  await new Promise((resolve) => app.vault.addCloseHandler(resolve));
  expect(() => key.exportKey()).toThrow(KeyDestroyedError);
});
