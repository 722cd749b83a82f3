import fc from 'fast-check';

import { createStandIns } from '../../../dev/standIns';
import { createLogin, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { entryType } from '../entries/entry';
import { DamagedRecordError, InvalidRecordError, VaultLockedError } from './errors';

function getTitles(store) {
  return store
    .getSummaries(entryType)
    .map(({ title }) => title)
    .sort();
}

async function createVaultWithTwoLogins() {
  const context = await createTestVault();
  await putRecords(context.store, entryType, [
    createLogin({ id: 'a', title: 'A' }),
    createLogin({ id: 'b', title: 'B' }),
  ]);
  return context;
}

test('reads back any text unchanged', async () => {
  const { store } = await createTestVault();
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (password) => {
      const login = createLogin({ password });
      await putRecords(store, entryType, [login]);
      expect(await store.getRecord(entryType, login.id)).toEqual(login);
    }),
  );
});

test('lists saved records after a restart', async () => {
  const { ports } = await createVaultWithTwoLogins();
  expect(getTitles((await restartTestVault(ports)).store)).toEqual(['A', 'B']);
});

test('keeps the summaries sorted through small and large transactions and a restart', async () => {
  const { ports, store } = await createTestVault();
  const titlesById = new Map();
  const changeArbitrary = fc.tuple(fc.nat(150).map(String), fc.option(fc.stringMatching(/^[a-c]{1,4}$/)));
  const listTitles = (source) => source.getSummaries(entryType).map(({ title }) => title);
  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 120, size: 'max' }), async (changes) => {
      await store.transact((transaction) => {
        for (const [id, title] of changes) {
          titlesById.set(id, title);
          if (title) transaction.putRecord(entryType, createLogin({ id, title }));
          else transaction.deleteRecord(entryType, id);
        }
      });
      expect(listTitles(store)).toEqual([...titlesById.values()].filter(Boolean).sort());
    }),
    { numRuns: 30 },
  );
  expect(listTitles((await restartTestVault(ports)).store)).toEqual(listTitles(store));
});

test('stores no title, username or password as plaintext', async () => {
  const { ports, store } = await createTestVault();
  await putRecords(store, entryType, [
    createLogin({ title: 'planted-title', username: 'planted-user', password: 'planted-secret' }),
  ]);
  const fileText = Buffer.from(await ports.database.readFileBytes()).toString('latin1');
  expect(fileText).toContain('entry');
  expect(fileText).not.toContain('planted');
});

test('leaves the summaries unchanged when the write fails', async () => {
  const { ports, store } = await createVaultWithTwoLogins();
  ports.database.isDiskFull = true;
  await expect(putRecords(store, entryType, [createLogin({ title: 'C' })])).rejects.toThrow('disk is full');
  expect(getTitles(store)).toEqual(['A', 'B']);
});

test('commits nothing when one record of a transaction is invalid', async () => {
  const { store } = await createTestVault();
  await expect(putRecords(store, entryType, [createLogin(), createLogin({ id: '../x' })])).rejects.toThrow(
    InvalidRecordError,
  );
  expect(getTitles(store)).toEqual([]);
});

test('applies concurrent read-modify-write transactions in order', async () => {
  const { store } = await createVaultWithTwoLogins();
  const appendToTitle = (suffix) =>
    store.transact((transaction) =>
      transaction.updateRecord(entryType, 'a', (entry) => ({ ...entry, title: entry.title + suffix })),
    );
  await Promise.all(['1', '2', '3'].map(appendToTitle));
  expect(getTitles(store)).toEqual(['A123', 'B']);
});

test('scans more records than one batch holds', async () => {
  const { store } = await createTestVault();
  await putRecords(
    store,
    entryType,
    Array.from({ length: 250 }, () => createLogin()),
  );
  const ids = new Set();
  for await (const batch of store.scanRecords(entryType)) batch.forEach(({ record }) => ids.add(record.id));
  expect(ids.size).toBe(250);
});

test('rejects a ciphertext that was moved to another id', async () => {
  const { ports } = await createVaultWithTwoLogins();
  await executeSql(
    ports,
    "UPDATE records SET ciphertext = (SELECT ciphertext FROM records WHERE id = 'b') WHERE id = 'a'",
  );
  const { store } = await restartTestVault(ports);
  await expect(store.getRecord(entryType, 'a')).rejects.toThrow(DamagedRecordError);
  expect(store.getDamagedRecords()).toEqual([{ type: entryType, id: 'a' }]);
});

test.each([
  ['damaged', "UPDATE index_pages SET ciphertext = x'00'"],
  ['missing', 'DELETE FROM index_pages'],
])('rebuilds %s index pages from the records', async (_, sql) => {
  const { ports } = await createVaultWithTwoLogins();
  await executeSql(ports, sql);
  expect(getTitles((await restartTestVault(ports)).store)).toEqual(['A', 'B']);
});

test('reports an indexed record whose row is missing', async () => {
  const { ports } = await createVaultWithTwoLogins();
  await executeSql(ports, "DELETE FROM records WHERE id = 'a'");
  expect((await restartTestVault(ports)).store.getDamagedRecords()).toEqual([{ type: entryType, id: 'a' }]);
});

async function restartWithChangedId() {
  const { ports } = await createVaultWithTwoLogins();
  await executeSql(ports, "UPDATE records SET id = 'c' WHERE id = 'a'");
  return restartTestVault(ports);
}

async function scanAllEntries(store) {
  const batches = [];
  for await (const batch of store.scanRecords(entryType)) batches.push(batch);
  return batches;
}

test('rejects the read of an indexed record whose row has another id', async () => {
  const { store } = await restartWithChangedId();
  await expect(store.findRecord(entryType, 'a')).rejects.toThrow(DamagedRecordError);
});

test('reports an indexed record that a scan does not find', async () => {
  const { store } = await restartWithChangedId();
  await scanAllEntries(store);
  expect(store.getDamagedRecords()).toContainEqual({ type: entryType, id: 'a' });
});

test('reports no damage for a record that is read while its deletion commits', async () => {
  const ports = createStandIns();
  const connection = await ports.database.openDatabase();
  let afterBatch = async () => undefined;
  ports.database.openDatabase = async () => ({
    ...connection,
    executeBatch: (statements) => connection.executeBatch(statements).then(afterBatch),
  });
  const { store } = await createTestVault(ports);
  await putRecords(store, entryType, [createLogin({ id: 'a' })]);

  let record;
  afterBatch = async () => (record = await store.findRecord(entryType, 'a'));
  await store.transact((transaction) => transaction.deleteRecord(entryType, 'a'));
  expect(record).toBeNull();
});

test('treats a ciphertext of another SQL type as damage', async () => {
  const { ports } = await createVaultWithTwoLogins();
  await executeSql(ports, "UPDATE records SET ciphertext = 'text' WHERE id = 'a'");
  await executeSql(ports, 'UPDATE index_pages SET ciphertext = 7');
  const { store } = await restartTestVault(ports);
  expect(store.getDamagedRecords()).toEqual([{ type: entryType, id: 'a' }]);
});

test('scans long records in smaller batches', async () => {
  const { store } = await createTestVault();
  const notes = 'x'.repeat(100_000);
  await putRecords(store, entryType, [createLogin({ notes }), createLogin({ notes })]);
  expect((await scanAllEntries(store)).map((batch) => batch.length)).toEqual([1, 1]);
});

test('finishes a queued write before a lock', async () => {
  const { ports, session, store } = await createTestVault();
  await Promise.all([putRecords(store, entryType, [createLogin({ title: 'A' })]), session.lockVault()]);
  expect(getTitles((await restartTestVault(ports)).store)).toEqual(['A']);
});

test('exposes no summary after a lock', async () => {
  const { session, store } = await createVaultWithTwoLogins();
  await session.lockVault();
  expect(() => store.getSummaries(entryType)).toThrow(VaultLockedError);
});
