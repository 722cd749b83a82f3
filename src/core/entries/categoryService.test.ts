import fc from 'fast-check';

import { createLogin, putRecords } from '../../../test/records';
import { createTestVault, executeSql, restartTestVault } from '../../../test/testVault';
import { InvalidRecordError } from '../storage/errors';
import { sortBySortOrder } from '../storage/sortOrder';
import { BUILT_IN_CATEGORIES, categoryType } from './category';
import { CategoryService } from './categoryService';
import { entryType } from './entry';

const BUILT_IN_IDS = BUILT_IN_CATEGORIES.map(({ id }) => id);

async function createService() {
  const context = await createTestVault();
  return { ...context, categories: context.vault.getService(CategoryService) };
}

function getOrderedIds(store) {
  return sortBySortOrder(store.getSummaries(categoryType)).map(({ id }) => id);
}

test('appends a new category', async () => {
  const { categories, store } = await createService();
  const id = await categories.createCategory('Travel');
  expect(getOrderedIds(store)).toEqual([...BUILT_IN_IDS, id]);
});

test.each(['  ', 'x'.repeat(41)])('rejects the name "%s"', async (name) => {
  const { categories } = await createService();
  await expect(categories.createCategory(name)).rejects.toThrow(InvalidRecordError);
});

test('trims a new name and advances updatedAt', async () => {
  const { categories, store } = await createService();
  await categories.renameCategory('work', ' Office ');
  const { name, updatedAt } = await store.getRecord(categoryType, 'work');
  expect(name).toBe('Office');
  expect(updatedAt).toBeGreaterThan(0);
});

test('a built-in category still follows the language after its icon changes', async () => {
  const { categories, store } = await createService();
  await categories.setCategoryIcon('work', 'server');
  expect(await store.getRecord(categoryType, 'work')).toMatchObject({ icon: 'server', name: null });
});

test('stores any order', async () => {
  const { categories, store } = await createService();
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(BUILT_IN_IDS, { minLength: BUILT_IN_IDS.length }),
      async (orderedIds) => {
        for (const [index, id] of orderedIds.entries()) await categories.moveCategory(id, index);
        expect(getOrderedIds(store)).toEqual(orderedIds);
      },
    ),
  );
});

test.each([null, 1_700_000_000_000])('deletion keeps an entry whose deletedAt is %s', async (deletedAt) => {
  const { categories, store } = await createService();
  const login = createLogin({ categoryId: 'work', deletedAt });
  await putRecords(store, entryType, [login]);
  await categories.deleteCategory('work');
  expect(await store.getRecord(entryType, login.id)).toEqual({ ...login, categoryId: null });
});

test('deletion leaves the entries of other categories unchanged', async () => {
  const { categories, store } = await createService();
  const login = createLogin({ categoryId: 'social' });
  await putRecords(store, entryType, [login]);
  await categories.deleteCategory('work');
  expect(await store.getRecord(entryType, login.id)).toEqual(login);
});

test('a damaged entry does not block the deletion', async () => {
  const { ports, store: firstStore } = await createService();
  await putRecords(firstStore, entryType, [createLogin({ id: 'damaged', categoryId: 'work' })]);
  await executeSql(ports, "UPDATE records SET ciphertext = zeroblob(64) WHERE id = 'damaged'");
  const { vault, store } = await restartTestVault(ports);
  await vault.getService(CategoryService).deleteCategory('work');
  expect(getOrderedIds(store)).not.toContain('work');
});
