import { isDeepStrictEqual } from 'node:util';

import { BackupImporter } from '../../src/core/backup/backupImporter';
import { WrongPasswordError } from '../../src/core/crypto/passwordKeys';
import { EntryService } from '../../src/core/entries/entryService';
import { ImportService } from '../../src/core/import/importService';
import { TrashService } from '../../src/core/trash/trashService';
import { exportBackup, mergeBackup, openBackup, replaceVault } from '../backupVault';
import { MIXED_BITWARDEN_EXPORT } from '../fixtures/passwordExports';
import { createZip, encodeContent } from '../fixtures/readImport';
import { MASTER_PASSWORD } from '../testVault';
import { attachMedia, editNote, setLockMode, typeText } from './noteActions';
import { launchApp, withUnlockedApp } from './testApp';
import { createFixtureDisk, findStrayFiles, readContents } from './vaultFixture';
import { interceptWrites } from './writeInterceptor';

const NEW_PASSWORD = 'another master password';
let fixtureDisk, laterBackup;

async function importFiles(app) {
  const imports = app.getService(ImportService);
  app.ports.documents.chooseFiles = async () => [
    { name: 'bitwarden.json', bytes: encodeContent(MIXED_BITWARDEN_EXPORT) },
    { name: 'notes.zip', bytes: createZip({ 'a.md': '![](b.png) ![](c.png)', 'b.png': 'b', 'c.png': 'c' }) },
  ];
  const results = await imports.parseDocuments(await imports.pickDocuments());
  const { newItems } = await imports.createPlan(results.flatMap(({ items }) => items));
  await imports.commitItems(newItems, { getCategoryName: ({ id }) => id });
}

async function restoreBackup(app) {
  const contents = await openBackup(app, laterBackup);
  await app.session.createVault(MASTER_PASSWORD, (vault) =>
    vault.getService(BackupImporter).replaceVault(contents),
  );
}

const SETUP_OPERATIONS = {
  setup: (app) => app.session.createVault(MASTER_PASSWORD),
  'setup from a backup': restoreBackup,
};

const VAULT_OPERATIONS = {
  'entry save': (app) => app.getService(EntryService).updateEntry('login', { password: 'changed' }),
  'note save': (app) => editNote(app, 'locked', (session) => typeText(session, 'Changed')),
  'password change': (app) => app.session.credentials.changePassword(MASTER_PASSWORD, NEW_PASSWORD),
  'note lock': (app) => editNote(app, 'plain', (session) => setLockMode(app, session, 'password')),
  'note unlock': (app) => editNote(app, 'locked', (session) => setLockMode(app, session, 'none')),
  attach: (app) => editNote(app, 'plain', (session) => attachMedia(app, session, 'Another photo')),
  purge: (app) =>
    app.getService(TrashService).purgeItems({ note: ['plain', 'locked'], otpAccount: ['account'] }),
  Merge: (app) => mergeBackup(app, laterBackup),
  Replace: (app) => replaceVault(app, laterBackup),
  import: importFiles,
  wipe: (app) => app.session.wipeVault(),
};

async function findMasterPassword(app) {
  try {
    await app.unlockVault(MASTER_PASSWORD);
    return MASTER_PASSWORD;
  } catch (error) {
    if (!(error instanceof WrongPasswordError)) throw error;
    await app.unlockVault(NEW_PASSWORD);
    return NEW_PASSWORD;
  }
}

/** All that the user finds at the next launch. */
async function readStateAfterLaunch(disk) {
  const app = await launchApp(disk);
  const state = { status: app.status };
  if (app.status === 'locked')
    Object.assign(state, { password: await findMasterPassword(app) }, await readContents(app));
  expect(await findStrayFiles(app)).toEqual([]);
  await app.killApp();
  return state;
}

/** Calls `beforeWrite(writeIndex, disk)` before each write of `operation`. */
async function runOperation(initialDisk, operation, beforeWrite) {
  let isRunning = false;
  let writeCount = 0;
  const app = await launchApp(initialDisk, {
    seed: 'operation',
    preparePorts: ({ ports, disk }) =>
      interceptWrites(ports, () => isRunning && beforeWrite(writeCount++, disk)),
  });
  if (app.status === 'locked') await app.unlockVault();
  isRunning = true;
  const [{ status }] = await Promise.allSettled([operation(app)]);
  isRunning = false;
  return { hasSucceeded: status === 'fulfilled', disk: await app.killApp() };
}

beforeAll(async () => {
  fixtureDisk = await createFixtureDisk();
  // The backup adds, overwrites and drops records and files.
  laterBackup = await withUnlockedApp(fixtureDisk, async (app) => {
    app.currentTimeMs += 60_000;
    await app.getService(TrashService).purgeItems({ note: ['plain', 'locked'] });
    await app.getService(EntryService).updateEntry('login', { password: 'from the backup' });
    await editNote(app, 'plain', (session) => attachMedia(app, session, 'Replacing photo'));
    await editNote(app, 'added', (session) => attachMedia(app, session, 'Added photo'));
    return (await exportBackup(app)).bytes;
  });
});

describe.each(Object.entries({ ...SETUP_OPERATIONS, ...VAULT_OPERATIONS }))('%s', (name, operation) => {
  const disksBeforeWrites = [];
  let initialDisk, oldState, newState;

  beforeAll(async () => {
    initialDisk = name in SETUP_OPERATIONS ? new Map() : fixtureDisk;
    const { hasSucceeded, disk } = await runOperation(initialDisk, operation, (_, currentDisk) =>
      disksBeforeWrites.push(new Map(currentDisk)),
    );
    oldState = await readStateAfterLaunch(initialDisk);
    newState = await readStateAfterLaunch(disk);
    expect(hasSucceeded).toBe(true);
    expect(newState).not.toEqual(oldState);
  });

  test('a halt at any write leaves the old or the new state', async () => {
    for (const [writeIndex, disk] of disksBeforeWrites.entries()) {
      const state = await readStateAfterLaunch(disk);
      const expectedState = isDeepStrictEqual(state, newState) ? newState : oldState;
      expect({ writeIndex, state }).toEqual({ writeIndex, state: expectedState });
    }
  });

  test.each([
    ['one failed write', (writeIndex, faultIndex) => writeIndex === faultIndex],
    ['a disk that fails from any write on', (writeIndex, faultIndex) => writeIndex >= faultIndex],
  ])('%s leaves the state that the operation reported', async (_, shouldFail) => {
    for (const faultIndex of disksBeforeWrites.keys()) {
      const { hasSucceeded, disk } = await runOperation(initialDisk, operation, (writeIndex) => {
        if (shouldFail(writeIndex, faultIndex))
          throw new Error(`Injected failure at writeIndex ${writeIndex}`);
      });
      const state = await readStateAfterLaunch(disk);
      expect({ faultIndex, state }).toEqual({ faultIndex, state: hasSucceeded ? newState : oldState });
    }
  });
});
