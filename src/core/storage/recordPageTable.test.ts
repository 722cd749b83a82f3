import fc from 'fast-check';

import { createLogin, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { entryType } from '../entries/entry';
import { getPageNumber } from './recordIndex';
import { RecordPageTable } from './recordPageTable';

let context;
beforeEach(async () => {
  context = await createTestVault();
});

const putLogins = (...fields) => putRecords(context.store, entryType, fields.map(createLogin));

async function changeDatabase(sql, parameters = []) {
  await executeSql(context.ports, sql, parameters);
  context = await restartTestVault(context.ports);
}

async function scanById(scan) {
  const recordsById = new Map();
  for await (const batch of scan) batch.forEach(({ id, record }) => recordsById.set(id, record));
  return recordsById;
}

const scanCopies = () => scanById(context.store.scanCopies(entryType));

async function readCopy(id) {
  const table = new RecordPageTable(await context.ports.database.openDatabase(), context.vault.key);
  return (await table.readPage(entryType, getPageNumber(id))).get(id);
}

test('copies equal the rows after any saves and deletions', () => {
  const notesArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('x'.repeat(3000)));
  const changeArbitrary = fc.tuple(fc.nat(200).map(String), fc.option(notesArbitrary));
  return fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 40, size: 'max' }), async (changes) => {
      await context.store.transact((transaction) => {
        for (const [id, notes] of changes) {
          if (notes === null) transaction.deleteRecord(entryType, id);
          else transaction.putRecord(entryType, createLogin({ id, notes, updatedAt: 1 }));
        }
      });
      expect(await scanCopies()).toEqual(await scanById(context.store.scanRecords(entryType)));
    }),
    { numRuns: 25 },
  );
});

test('a scan decrypts once per page', async () => {
  await putLogins(...Array.from({ length: 1000 }, () => ({})));
  const decrypt = jest.spyOn(context.vault.key, 'decrypt');
  await scanCopies();
  expect(decrypt.mock.calls.length).toBeLessThanOrEqual(64);
});

test('a deletion removes the copy', async () => {
  await putLogins({ id: 'a' });
  expect(await readCopy('a')).toMatchObject({ id: 'a' });
  await context.store.transact((transaction) => transaction.deleteRecord(entryType, 'a'));
  expect(await readCopy('a')).toBeUndefined();
});

test('a long record has no copy', async () => {
  await putLogins({ id: 'a', notes: 'x'.repeat(3000) });
  expect(await readCopy('a')).toBeUndefined();
});

test.each([
  ['damaged', 'UPDATE record_pages SET ciphertext = zeroblob(64)'],
  ['text', "UPDATE record_pages SET ciphertext = 'text'"],
  ['missing', 'DELETE FROM record_pages'],
])('a scan reads the row when the page is %s', async (_, sql) => {
  await putLogins({ id: 'a', password: 'secret' });
  await changeDatabase(sql);
  expect((await scanCopies()).get('a').password).toBe('secret');
});

test('a save into a damaged page keeps the other records of that page', async () => {
  const [firstId, secondId] = ['0', 'p'];
  expect(getPageNumber(firstId)).toBe(getPageNumber(secondId));
  await putLogins({ id: firstId, password: 'secret' });
  await changeDatabase('UPDATE record_pages SET ciphertext = zeroblob(64)');
  await putLogins({ id: secondId });
  expect((await scanCopies()).get(firstId).password).toBe('secret');
});

test('a scan ignores a copy from before the last edit', async () => {
  await putLogins({ id: 'a', password: 'old', updatedAt: 1 });
  const connection = await context.ports.database.openDatabase();
  const [{ ciphertext }] = await connection.queryRows('SELECT ciphertext FROM record_pages');
  await putLogins({ id: 'a', password: 'new', updatedAt: 2 });
  await changeDatabase('UPDATE record_pages SET ciphertext = ?', [ciphertext]);
  expect((await scanCopies()).get('a').password).toBe('new');
});
