import fc from 'fast-check';

import { createOpenNote, NOTE_ID, openSession, readText, saveText } from '../../../test/notes';
import { createDocument, createTask, putRecords } from '../../../test/records';
import { MASTER_PASSWORD, restartTestVault } from '../../../test/testVault';
import { taskType } from '../tasks/task';
import { AUTOSAVE_DELAY_MS, MAX_AUTOSAVE_DELAY_MS } from './autosaveTimer';
import { noteType } from './note';
import { MAX_VERSION_COUNT } from './noteService';
import { VERSION_INTERVAL_MS } from './noteSession';
import { getPlainText } from './richText';

const getSaveStatus = (session) => session.state.getState().saveStatus;

function waitForSaveStatus(session, expectedStatus) {
  return new Promise((resolve) =>
    session.state.subscribe(({ saveStatus }) => saveStatus === expectedStatus && resolve()),
  );
}

async function readVersionTexts({ notes, session }) {
  const versions = await Promise.all(notes.getVersions(NOTE_ID).map(({ id }) => session.readVersion(id)));
  return versions.map(({ content }) => getPlainText(content.document));
}

describe('autosave', () => {
  let note, saveNote;
  beforeEach(async () => {
    note = await createOpenNote('first');
    saveNote = jest.spyOn(note.notes, 'saveNote');
    jest.useFakeTimers({ doNotFake: ['performance', 'nextTick', 'setImmediate'] });
    // A time slice that never ends keeps the store from waiting on a fake timer.
    jest.spyOn(performance, 'now').mockReturnValue(0);
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('saves 1 s after the last edit', async () => {
    note.session.setDocument(createDocument('second'));
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    expect(saveNote).not.toHaveBeenCalled();
    await Promise.all([waitForSaveStatus(note.session, 'saved'), jest.advanceTimersByTimeAsync(1)]);
    expect(await readText(note.vault)).toBe('second');
  });

  test('saves within 5 s of continuous typing', async () => {
    for (let elapsedMs = 0; elapsedMs < MAX_AUTOSAVE_DELAY_MS; elapsedMs += 500) {
      expect(saveNote).not.toHaveBeenCalled();
      note.session.setTitle(`title ${elapsedMs}`);
      await jest.advanceTimersByTimeAsync(500);
    }
    expect(saveNote).toHaveBeenCalledTimes(1);
  });

  test('retries a failed save without a further edit', async () => {
    note.ports.database.isDiskFull = true;
    await expect(saveText(note.session, 'second')).rejects.toThrow();
    expect(getSaveStatus(note.session)).toBe('failed');
    note.ports.database.isDiskFull = false;
    await Promise.all([
      waitForSaveStatus(note.session, 'saved'),
      jest.advanceTimersByTimeAsync(MAX_AUTOSAVE_DELAY_MS),
    ]);
    expect(await readText(note.vault)).toBe('second');
  });

  test('an edit made during a save stays pending', async () => {
    const pendingSave = saveText(note.session, 'second');
    await jest.advanceTimersByTimeAsync(0);
    note.session.setDocument(createDocument('third'));
    await pendingSave;
    expect(getSaveStatus(note.session)).toBe('pending');
  });
});

describe('pending edits', () => {
  test('are saved by a lock', async () => {
    const { session, vaultSession } = await createOpenNote('first');
    session.setDocument(createDocument('second'));
    await vaultSession.lockVault();
    expect(await readText(await vaultSession.unlockWithPassword(MASTER_PASSWORD))).toBe('second');
  });

  test('are saved when the app leaves the foreground', async () => {
    const { session, ports } = await createOpenNote('first');
    session.setDocument(createDocument('second'));
    ports.lifecycle.emitState('inactive');
    await waitForSaveStatus(session, 'saved');
    expect(await readText((await restartTestVault(ports)).vault)).toBe('second');
  });

  test('survive a close that cannot save', async () => {
    const { session, ports, vault } = await createOpenNote('first');
    session.setDocument(createDocument('second'));
    ports.database.isDiskFull = true;
    await expect(session.closeSession()).rejects.toThrow();
    ports.database.isDiskFull = false;
    await session.closeSession();
    expect(await readText(vault)).toBe('second');
  });

  test('survive a lock that cannot save', async () => {
    const { session, ports, vaultSession } = await createOpenNote('first');
    session.setDocument(createDocument('second'));
    ports.database.isDiskFull = true;
    await vaultSession.lockVault();
    ports.database.isDiskFull = false;
    const vault = await vaultSession.unlockWithPassword(MASTER_PASSWORD);
    await (await openSession(vault)).closeSession();
    expect(await readText(vault)).toBe('second');
  });

  test('reach a second session of the note', async () => {
    const { session, vault } = await createOpenNote('first');
    session.setDocument(createDocument('second'));
    expect(getPlainText((await openSession(vault)).draft.getDocument())).toBe('second');
  });
});

test('a replaced session cannot overwrite the note', async () => {
  const { session, vault } = await createOpenNote('first');
  await saveText(await openSession(vault), 'newer');
  await saveText(session, 'stale');
  expect(await readText(vault)).toBe('newer');
});

test('a note of 100,000 characters round-trips unchanged', async () => {
  const { session, ports } = await createOpenNote();
  const text = 'aé漢😀\u2028</script>"'.repeat(6250);
  expect(text).toHaveLength(100_000);
  await saveText(session, text);
  expect(await readText((await restartTestVault(ports)).vault)).toBe(text);
});

test('any text round-trips unchanged', async () => {
  const { session, vault } = await createOpenNote('first');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1 }), async (text) => {
      await saveText(session, text);
      expect(await readText(vault)).toBe(text);
    }),
  );
});

describe('a new note', () => {
  test('is not stored while it holds only whitespace', async () => {
    const { session, store } = await createOpenNote();
    await saveText(session, '  ');
    expect(store.getSummaries(noteType)).toEqual([]);
  });

  test('is deleted when it is emptied and closed', async () => {
    const { session, store } = await createOpenNote();
    await saveText(session, 'typed');
    await saveText(session, ' ');
    await session.closeSession();
    expect(store.getSummaries(noteType)).toEqual([]);
  });

  test('is kept without text when a task links to it', async () => {
    const { session, store } = await createOpenNote();
    await session.ensureRecord();
    await putRecords(store, taskType, [createTask({ noteId: NOTE_ID })]);
    await session.closeSession();
    expect(store.getSummaries(noteType)).toHaveLength(1);
  });

  test('keeps the colour chosen before its first save', async () => {
    const { session, store } = await createOpenNote();
    await session.updateProperties({ color: 'red' });
    await saveText(session, 'typed');
    expect(store.getSummary(noteType, NOTE_ID).color).toBe('red');
  });
});

describe('versions', () => {
  test('keep the opened state once, however many saves follow', async () => {
    const note = await createOpenNote('first');
    await saveText(note.session, 'second');
    await saveText(note.session, 'third');
    expect(await readVersionTexts(note)).toEqual(['first']);
  });

  test('are limited to the newest', async () => {
    const note = await createOpenNote('0');
    for (let editNumber = 1; editNumber <= MAX_VERSION_COUNT + 2; editNumber += 1) {
      note.ports.clock.advanceTime(VERSION_INTERVAL_MS);
      await saveText(note.session, String(editNumber));
    }
    const expectedTexts = Array.from({ length: MAX_VERSION_COUNT }, (_, index) =>
      String(MAX_VERSION_COUNT + 1 - index),
    );
    expect(await readVersionTexts(note)).toEqual(expectedTexts);
  });

  test('a restore keeps the text that it replaces', async () => {
    const note = await createOpenNote('first');
    await saveText(note.session, 'second');
    note.session.setDocument(createDocument('unsaved'));
    await note.session.restoreRevision(await note.session.readVersion(note.notes.getVersions(NOTE_ID)[0].id));
    expect(await readText(note.vault)).toBe('first');
    expect(await readVersionTexts(note)).toEqual(['unsaved', 'first']);
  });
});
