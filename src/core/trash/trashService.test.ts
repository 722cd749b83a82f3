import { createLogin, createNote, createOtpAccount, createTask, putRecords } from '../../../test/records';
import { createTestVault } from '../../../test/testVault';
import { entryType } from '../entries/entry';
import { noteType, noteVersionType } from '../notes/note';
import { otpAccountType } from '../otp/otpAccount';
import { taskType } from '../tasks/task';
import { TRASH_RETENTION_MS, TrashService } from './trashService';

async function createVaultWithTrashedLogin() {
  const { ports, vault, store } = await createTestVault();
  const trash = vault.getService(TrashService);
  await putRecords(store, entryType, [createLogin({ id: 'login' })]);
  await trash.moveToTrash('entry', ['login']);

  /** Runs the purge of one unlock at each offset from now, and returns whether the login remains. */
  async function survivesUnlocksAt(offsetsMs) {
    for (const offsetMs of offsetsMs) {
      ports.clock.setCurrentTime(Date.now() + offsetMs);
      await trash.purgeExpiredItems();
    }
    return store.getSummary(entryType, 'login') !== undefined;
  }
  return { store, trash, survivesUnlocksAt };
}

test('restores a trashed item', async () => {
  const { store, trash } = await createVaultWithTrashedLogin();
  await trash.restoreItems('entry', ['login']);
  expect(store.getSummary(entryType, 'login').deletedAt).toBeNull();
});

test.each([
  ['keeps an item that has not expired', [0, TRASH_RETENTION_MS - 60_000], true],
  ['keeps an item at the first unlock that finds it expired', [TRASH_RETENTION_MS], true],
  [
    'purges an item at the second unlock that finds it expired',
    [TRASH_RETENTION_MS, TRASH_RETENTION_MS],
    false,
  ],
  ['forgets an expiry once the clock is corrected', [TRASH_RETENTION_MS, 0, TRASH_RETENTION_MS], true],
])('%s', async (_, offsetsMs, isExpectedToSurvive) => {
  const { survivesUnlocksAt } = await createVaultWithTrashedLogin();
  expect(await survivesUnlocksAt(offsetsMs)).toBe(isExpectedToSurvive);
});

test('purging a note deletes its versions', async () => {
  const { vault, store } = await createTestVault();
  const note = createNote();
  await putRecords(store, noteType, [note]);
  await putRecords(store, noteVersionType, [{ ...note, id: 'version', noteId: note.id }]);
  await vault.getService(TrashService).purgeItems({ note: [note.id] });
  expect(store.getSummaries(noteVersionType)).toEqual([]);
});

test('purging a note clears the links from tasks', async () => {
  const { vault, store } = await createTestVault();
  await putRecords(store, noteType, [createNote({ id: 'note' })]);
  await putRecords(store, taskType, [createTask({ id: 'task', noteId: 'note' })]);
  await vault.getService(TrashService).purgeItems({ note: ['note'] });
  expect((await store.getRecord(taskType, 'task')).noteId).toBeNull();
});

test('purging an account clears the links from logins', async () => {
  const { vault, store } = await createTestVault();
  await putRecords(store, otpAccountType, [createOtpAccount({ id: 'account' })]);
  await putRecords(store, entryType, [createLogin({ id: 'login', otpAccountId: 'account' })]);
  await vault.getService(TrashService).purgeItems({ otpAccount: ['account'] });
  expect((await store.getRecord(entryType, 'login')).otpAccountId).toBeNull();
});
