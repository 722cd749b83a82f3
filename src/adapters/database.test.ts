import { open } from '@op-engineering/op-sqlite';

import { secureNotesModule } from '../../modules/secure-notes';
import { existingUris } from '../../test/expoFileSystemMock';
import { createDatabaseAdapter } from './database';

jest.mock('expo-file-system', () => require('../../test/expoFileSystemMock'));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('../../modules/secure-notes', () => ({ secureNotesModule: { excludeFromBackup: jest.fn() } }));

const VAULT_URI = 'file:///App%20Data/Documents/vault';

async function openDatabase() {
  const database = { execute: jest.fn(async () => ({ rows: [] })), executeBatch: jest.fn() };
  open.mockReturnValue(database);
  return { database, connection: await createDatabaseAdapter().openDatabase() };
}

test('opens the file by its decoded path in the vault directory', async () => {
  await openDatabase();
  expect(open).toHaveBeenCalledWith({ name: 'vault.sqlite', location: '/App Data/Documents/vault' });
});

test('excludes the vault directory from OS backups', async () => {
  await openDatabase();
  expect(secureNotesModule.excludeFromBackup).toHaveBeenCalledWith(VAULT_URI);
});

test('turns secure_delete on', async () => {
  expect((await openDatabase()).database.execute).toHaveBeenCalledWith('PRAGMA secure_delete = ON');
});

test('returns a BLOB as a Uint8Array', async () => {
  const { database, connection } = await openDatabase();
  database.execute.mockResolvedValueOnce({ rows: [{ id: 'a', ciphertext: Uint8Array.of(1, 2).buffer }] });
  expect(await connection.queryRows('SELECT')).toEqual([{ id: 'a', ciphertext: Uint8Array.of(1, 2) }]);
});

test('sends all statements in one native batch', async () => {
  const { database, connection } = await openDatabase();
  await connection.executeBatch([{ sql: 'A' }, { sql: 'B', parameters: ['a', 1] }]);
  expect(database.executeBatch.mock.calls).toEqual([
    [
      [
        ['A', [[]]],
        ['B', [['a', 1]]],
      ],
    ],
  ]);
});

test('does not send an empty batch', async () => {
  const { database, connection } = await openDatabase();
  await connection.executeBatch([]);
  expect(database.executeBatch).not.toHaveBeenCalled();
});

test('rejects when the native batch fails', async () => {
  const { database, connection } = await openDatabase();
  database.executeBatch.mockRejectedValueOnce(new Error('disk is full'));
  await expect(connection.executeBatch([{ sql: 'A' }])).rejects.toThrow('disk is full');
});

test('deletes a database that has no journal', async () => {
  existingUris.add(`${VAULT_URI}/vault.sqlite`);
  await createDatabaseAdapter().deleteDatabase();
  expect(existingUris).not.toContain(`${VAULT_URI}/vault.sqlite`);
});
