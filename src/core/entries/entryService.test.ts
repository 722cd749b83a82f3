import { createLogin, putRecords } from '../../../test/records';
import { createTestVault, restartTestVault } from '../../../test/testVault';
import { entryType } from './entry';
import { createBlankFormValues } from './entryForm';
import { EntryService } from './entryService';

async function createVaultWithLogin(overrides) {
  const { vault, store } = await createTestVault();
  const login = createLogin(overrides);
  await putRecords(store, entryType, [login]);
  return {
    login,
    entries: vault.getService(EntryService),
    readLogin: () => store.getRecord(entryType, login.id),
  };
}

test('a new entry survives a restart', async () => {
  const { vault, ports } = await createTestVault();
  const values = { title: 'Passport', documentNumber: 'X1', expiryDate: '2039-04-12' };
  const id = await vault
    .getService(EntryService)
    .createEntry({ ...createBlankFormValues('identity'), ...values });
  const { store } = await restartTestVault(ports);
  expect(await store.getRecord(entryType, id)).toMatchObject({ type: 'identity', ...values });
});

test('an edit advances updatedAt', async () => {
  const { login, entries, readLogin } = await createVaultWithLogin();
  await entries.updateEntry(login.id, { title: 'Renamed' });
  expect((await readLogin()).updatedAt).toBeGreaterThan(login.updatedAt);
});

test('an edit without changes writes nothing', async () => {
  const { login, entries, readLogin } = await createVaultWithLogin();
  await entries.updateEntry(login.id, {});
  expect(await readLogin()).toEqual(login);
});

test('concurrent edits of different fields are both kept', async () => {
  const { login, entries, readLogin } = await createVaultWithLogin();
  await Promise.all([
    entries.setFavorite(login.id, true),
    entries.updateEntry(login.id, { username: 'new' }),
  ]);
  expect(await readLogin()).toMatchObject({ isFavorite: true, username: 'new' });
});

test('clearing the history keeps the current password', async () => {
  const { login, entries, readLogin } = await createVaultWithLogin({
    passwordHistory: [{ password: 'old', replacedAt: 1 }],
  });
  await entries.clearPasswordHistory(login.id);
  expect(await readLogin()).toMatchObject({ password: login.password, passwordHistory: [] });
});
