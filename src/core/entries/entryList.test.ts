import fc from 'fast-check';

import { createLogin, putRecords } from '../../../test/records';
import { createTestVault } from '../../../test/testVault';
import { entryType } from './entry';
import { EntryList } from './entryList';

async function createList(loginOverrides) {
  const { vault, store } = await createTestVault();
  await putRecords(store, entryType, loginOverrides.map(createLogin));
  return { vault, store, list: vault.getService(EntryList) };
}

function getTitles(sections) {
  return sections.map(({ kind, category, items }) => [category?.id ?? kind, items.map(({ title }) => title)]);
}

test('groups by category in category order and sorts titles ignoring case and accents', async () => {
  const { list } = await createList([
    { title: 'Zebra', categoryId: 'work' },
    { title: 'Loose' },
    { title: 'Éclair', categoryId: 'work' },
    { title: 'apple', categoryId: 'work' },
    { title: 'Bank', categoryId: 'banking' },
  ]);
  expect(getTitles(list.getSections())).toEqual([
    ['banking', ['Bank']],
    ['work', ['apple', 'Éclair', 'Zebra']],
    ['uncategorized', ['Loose']],
  ]);
});

test('lists an entry whose category does not exist', async () => {
  const { list } = await createList([{ title: 'Orphan', categoryId: 'deleted' }]);
  expect(getTitles(list.getSections())).toEqual([['uncategorized', ['Orphan']]]);
});

test('omits trashed entries from every section', async () => {
  const { list } = await createList([
    { id: 'a', deletedAt: 1 },
    { id: 'b', deletedAt: 1, isFavorite: true },
  ]);
  expect(list.getSections({ recentIds: ['a', 'b', 'purged'] })).toEqual([]);
});

test('favourites lead, followed by the three most recent other entries', async () => {
  const { list } = await createList([...'abcde'].map((id) => ({ id, title: id, isFavorite: id === 'd' })));
  expect(getTitles(list.getSections({ recentIds: [...'edcba'] }))).toEqual([
    ['favorites', ['d']],
    ['recent', ['e', 'c', 'b']],
    ['uncategorized', [...'abcde']],
  ]);
});

test('a search matches title, username and site, and lists a favourite once', async () => {
  const { list } = await createList([
    { title: 'Électricité', username: 'meter42', url: 'https://power.example.net', isFavorite: true },
    { title: 'Other' },
  ]);
  expect(getTitles(list.getSections({ query: 'electri METER power' }))).toEqual([
    ['uncategorized', ['Électricité']],
  ]);
});

test('a repeated search sees an entry that was added in between', async () => {
  const { list, store } = await createList([{ title: 'Mail one' }]);
  list.getSections({ query: 'mail' });
  await putRecords(store, entryType, [createLogin({ title: 'Mail two' })]);
  expect(getTitles(list.getSections({ query: 'mail' }))).toEqual([
    ['uncategorized', ['Mail one', 'Mail two']],
  ]);
});

test('a result does not depend on the queries before it', async () => {
  const { list, vault } = await createList(['q', 'z', 'qz', 'zq', 'qq z', 'zzq'].map((title) => ({ title })));
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^[qz ]{0,4}$/)), (queries) => {
      for (const query of queries)
        expect(list.getSections({ query })).toEqual(new EntryList(vault).getSections({ query }));
    }),
  );
});
