import { GRANTED_DIRECTORY_URI } from '../../../dev/standIns/documents';
import {
  BACKUP_PASSWORD,
  damageRecord,
  exportBackup,
  openBackup,
  replaceVault,
} from '../../../test/backupVault';
import { createLogin, putRecords } from '../../../test/records';
import { createTestVault, restartTestVault } from '../../../test/testVault';
import { entryType } from '../entries/entry';
import { getSetting } from '../storage/settings';
import { AutomaticBackup, automaticBackupSetting } from './automaticBackup';
import { DAY_MS } from './backupStatus';

let context;
const getService = () => context.vault.getService(AutomaticBackup);
const getState = () => getSetting(context.store, automaticBackupSetting);

async function listBackups() {
  return (await context.ports.fileSystem.listUris()).filter((uri) => uri.startsWith(GRANTED_DIRECTORY_URI));
}

async function runAfterChange(elapsedMs = DAY_MS) {
  await putRecords(context.store, entryType, [createLogin()]);
  context.ports.clock.advanceTime(elapsedMs);
  return getService().runIfDue();
}

/** Runs `action` when the next backup is about to be verified. */
function interceptVerification(action) {
  const { fileSystem } = context.ports;
  const { openReader } = fileSystem;
  fileSystem.openReader = async (uri) => {
    fileSystem.openReader = openReader;
    await action();
    return openReader(uri);
  };
}

beforeEach(async () => {
  context = await createTestVault();
  await putRecords(context.store, entryType, [createLogin({ id: 'login' })]);
  await getService().turnOn(await getService().pickDirectory(), BACKUP_PASSWORD);
  await getService().runIfDue();
});

test('writes a backup that opens with the password, also after a restart', async () => {
  context = await restartTestVault(context.ports);
  await runAfterChange();
  const bytes = await context.ports.fileSystem.readFile((await listBackups()).at(-1));
  expect((await openBackup(context, bytes)).records.getRecords(entryType).size).toBe(2);
});

test('waits a day after the last backup', async () => {
  expect(await runAfterChange(DAY_MS - 60_000)).toBe('skipped');
});

test('skips an unchanged vault', async () => {
  context.ports.clock.advanceTime(2 * DAY_MS);
  expect(await getService().runIfDue()).toBe('skipped');
});

test('keeps its last five files and every other file', async () => {
  const [oldestUri] = await listBackups();
  const foreignUri = `${GRANTED_DIRECTORY_URI}/secure-notes-2020-01-01-000000.vaultbak`;
  await context.ports.fileSystem.writeFile(foreignUri, Uint8Array.of(1));
  for (let runCount = 0; runCount < 5; runCount += 1) await runAfterChange();
  const uris = await listBackups();
  expect(uris).toHaveLength(6);
  expect(uris).toContain(foreignUri);
  expect(uris).not.toContain(oldestUri);
});

test('does not rotate a complete backup out with incomplete ones', async () => {
  const [completeUri] = await listBackups();
  context = await damageRecord(context, 'login');
  for (let runCount = 0; runCount < 7; runCount += 1) expect(await runAfterChange()).toBe('incomplete');
  expect(await listBackups()).toHaveLength(6);
  expect(await listBackups()).toContain(completeUri);
});

test('deletes no earlier file when verification fails', async () => {
  for (let runCount = 0; runCount < 4; runCount += 1) await runAfterChange();
  const expectedUris = await listBackups();
  interceptVerification(() => Promise.reject(new Error('I/O error')));
  expect(await runAfterChange()).toBe('failed');
  expect(await listBackups()).toEqual(expectedUris);
});

test('repeats a failed backup at the next unlock', async () => {
  interceptVerification(() => Promise.reject(new Error('I/O error')));
  await runAfterChange();
  expect([getState().hasFailed, await getService().runIfDue()]).toEqual([true, 'skipped']);
  context = await restartTestVault(context.ports);
  expect([await getService().runIfDue(), getState().hasFailed]).toEqual(['complete', false]);
});

test('deletes the unverified file that a kill left behind', async () => {
  await new Promise((onHalted) => {
    interceptVerification(() => new Promise(() => onHalted()));
    void runAfterChange();
  });
  const unverifiedUri = (await listBackups()).at(-1);
  context = await restartTestVault(context.ports);
  await runAfterChange();
  expect(await listBackups()).toHaveLength(2);
  expect(await listBackups()).not.toContain(unverifiedUri);
});

test('stays off when it is turned off during a backup', async () => {
  interceptVerification(() => getService().turnOff());
  await runAfterChange();
  expect(getState()).toBeNull();
});

test('is turned off by Replace, which deletes no backup', async () => {
  await replaceVault(context, (await exportBackup(context)).bytes);
  expect(await runAfterChange()).toBe('skipped');
  expect(await listBackups()).toHaveLength(1);
});

test('is not carried to another vault by a backup', async () => {
  const { bytes } = await exportBackup(context);
  context = await createTestVault();
  await replaceVault(context, bytes);
  const connection = await context.ports.database.openDatabase();
  expect(await connection.queryRows("SELECT id FROM records WHERE type = 'automaticBackupKey'")).toEqual([]);
});
