import { createStandIns } from '../../../dev/standIns';
import { MIGRATIONS, runMigrations } from './migrations';

const ADD_TABLE = { sql: 'CREATE TABLE added (value TEXT)' };

async function openMigratedDatabase() {
  const connection = await createStandIns().database.openDatabase();
  await runMigrations(connection);
  return connection;
}

async function readState(connection) {
  const [{ value }] = await connection.queryRows("SELECT value FROM vault_meta WHERE name = 'formatVersion'");
  const tables = await connection.queryRows("SELECT name FROM sqlite_master WHERE name = 'added'");
  return { formatVersion: Number(value), hasAddedTable: tables.length === 1 };
}

test('applies only the pending migrations', async () => {
  const connection = await openMigratedDatabase();
  await runMigrations(connection, [...MIGRATIONS, [ADD_TABLE]]);
  expect(await readState(connection)).toEqual({ formatVersion: MIGRATIONS.length + 1, hasAddedTable: true });
});

test('rolls a failed migration back', async () => {
  const connection = await openMigratedDatabase();
  await expect(runMigrations(connection, [...MIGRATIONS, [ADD_TABLE, { sql: 'INVALID' }]])).rejects.toThrow(
    'syntax error',
  );
  expect(await readState(connection)).toEqual({ formatVersion: MIGRATIONS.length, hasAddedTable: false });
});
