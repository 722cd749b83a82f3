import { NOTE_ID, NOTE_PASSWORD } from '../../../test/notes';
import { createNote, putRecords } from '../../../test/records';
import { createTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { parseSearchTerms } from '../search/searchText';
import { noteType } from './note';
import { NoteLockService } from './noteLockService';
import { NoteSearch } from './noteSearch';

let vault, search;
beforeEach(async () => {
  ({ vault } = await createTestVault());
  search = vault.getService(NoteSearch);
});

const putNote = (fields) => putRecords(vault.store, noteType, [createNote({ id: NOTE_ID, ...fields })]);
const filterNotes = (query) =>
  search.filterNotes(vault.store.getSummaries(noteType), parseSearchTerms(query));

async function findExcerpts(query) {
  await search.loadBodies();
  return (await filterNotes(query)).map((note) => search.getExcerpt(note, parseSearchTerms(query)));
}

async function lockNote() {
  const locks = vault.getService(NoteLockService);
  await locks.changeLock(
    { noteId: NOTE_ID, key: null },
    await locks.createPasswordLock(NOTE_ID, NOTE_PASSWORD),
  );
}

test('requires every term, in the title or the body', async () => {
  await putNote({ title: 'Lisbon', text: 'Café by the river' });
  expect(await findExcerpts('LISBON cafe')).toEqual(['Café by the river']);
  expect(await findExcerpts('lisbon porto')).toEqual([]);
});

test('excerpts a match far into text whose normalized length differs', async () => {
  await putNote({ text: `${'Straße 한글 '.repeat(3000)}the needle is here` });
  expect(await findExcerpts('needle')).toEqual(['…한글 Straße 한글 the needle is here']);
});

test('follows an edit', async () => {
  await putNote({ text: 'before' });
  await search.loadBodies();
  await putNote({ text: 'after' });
  expect([await findExcerpts('before'), await findExcerpts('after')]).toEqual([[], ['after']]);
});

test('follows an edit that is committed during the first load', async () => {
  await putRecords(
    vault.store,
    noteType,
    Array.from({ length: 1000 }, () => createNote()),
  );
  await putNote({ text: 'before' });
  await Promise.all([search.loadBodies(), putNote({ text: 'after' })]);
  expect(await findExcerpts('after')).toEqual(['after']);
});

test('stops matching the body as soon as the note is locked', async () => {
  await putNote({ text: 'secret' });
  await search.loadBodies();
  await lockNote();
  expect(await filterNotes('secret')).toEqual([]);
});

test('matches a locked note by title, without an excerpt', async () => {
  await putNote({ title: 'Codes', text: 'codes 1234' });
  await lockNote();
  expect(await findExcerpts('codes')).toEqual(['']);
});

test('stops a search that was aborted', async () => {
  await putNote({ title: 'Lisbon' });
  const pendingMatches = search.filterNotes(
    vault.store.getSummaries(noteType),
    ['lisbon'],
    AbortSignal.abort(),
  );
  await expect(pendingMatches).rejects.toThrow(CancelledError);
});
