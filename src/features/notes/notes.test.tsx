import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NOTE_ID, NOTE_PASSWORD, readText } from '../../../test/notes';
import { createFolder, createNote, putRecords } from '../../../test/records';
import {
  fillField,
  pressControl,
  renderUnlockedApp,
  unlockApp,
  waitUntilUncovered,
} from '../../../test/renderApp';
import { MASTER_PASSWORD } from '../../../test/testVault';
import { MAX_ATTACHMENT_SIZE_BYTES } from '../../core/attachments/attachment';
import { folderType } from '../../core/notes/folder';
import { noteType } from '../../core/notes/note';
import { NoteLockService } from '../../core/notes/noteLockService';

const NOTE_HREF = `/notes/${NOTE_ID}`;

function renderNotes({ href = undefined, prepare = undefined } = {}) {
  return renderUnlockedApp({
    href,
    async populate(vault) {
      await putRecords(vault.store, folderType, [createFolder({ id: 'work', name: 'Work' })]);
      await putRecords(vault.store, noteType, [
        createNote({ id: NOTE_ID, title: 'Boiler', text: 'first', color: 'red' }),
        createNote({ id: 'note-2', title: 'Agenda', text: 'quarterly budget', folderId: 'work' }),
      ]);
      await prepare?.(vault);
    },
  });
}

async function renderOpenNote() {
  const app = await renderNotes({ href: NOTE_HREF });
  await screen.findByLabelText('Note text');
  return app;
}

async function lockWithPassword(vault) {
  const locks = vault.getService(NoteLockService);
  await locks.changeLock(
    { noteId: NOTE_ID, key: null },
    await locks.createPasswordLock(NOTE_ID, NOTE_PASSWORD),
  );
}

async function lockWithBiometric(vault) {
  const locks = vault.getService(NoteLockService);
  await locks.changeLock({ noteId: NOTE_ID, key: null }, await locks.createBiometricLock(NOTE_ID, 'prompt'));
}

async function attachFromLibrary(ports, files) {
  ports.media.chooseMedia = async () => files;
  await pressControl('Add photo or video');
  await pressControl('Choose from library');
}

async function lockAndUnlock(session) {
  await act(() => session.lockVault());
  await unlockApp();
  await waitFor(() => expect(session.state.getState().status).toBe('unlocked'));
  await waitUntilUncovered();
}

const getCardTitles = () =>
  screen
    .queryAllByRole('button', { name: /^(Boiler|Agenda),/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
const selectCard = async (name) => fireEvent(await screen.findByRole('button', { name }), 'longPress');

describe('the list', () => {
  test('filters by folder', async () => {
    await renderNotes();
    await pressControl('Work');
    expect(getCardTitles()).toEqual(['Agenda']);
  });

  test('filters by colour', async () => {
    await renderNotes();
    await pressControl('Filter by colour');
    await pressControl('Red', 'radio');
    await waitFor(() => expect(getCardTitles()).toEqual(['Boiler']));
  });

  test('searches bodies', async () => {
    await renderNotes();
    await fillField('Search notes', 'BUDGET');
    await waitFor(() => expect(getCardTitles()).toEqual(['Agenda']));
  });

  test('moves the selection to a folder', async () => {
    const { store } = await renderNotes();
    await selectCard(/^Boiler/);
    await pressControl('Move to folder');
    await pressControl('Work', 'radio');
    await waitFor(() => expect(store.getSummary(noteType, NOTE_ID).folderId).toBe('work'));
  });

  test('trashes only the selection, with Undo', async () => {
    await renderNotes();
    await selectCard(/^Boiler/);
    await pressControl('Move to trash');
    await waitFor(() => expect(getCardTitles()).toEqual(['Agenda']));
    await pressControl('Undo');
    await waitFor(() => expect(getCardTitles()).toHaveLength(2));
  });
});

describe('the editor', () => {
  test('saves text typed just before Back', async () => {
    const { vault } = await renderOpenNote();
    await fillField('Note text', 'second');
    await pressControl('Back');
    await screen.findByRole('tab', { name: 'Notes' });
    expect(await readText(vault)).toBe('second');
  });

  test('stays open on Back while the text cannot be saved', async () => {
    const { ports } = await renderOpenNote();
    ports.database.isDiskFull = true;
    await fillField('Note text', 'second');
    await pressControl('Back');
    await pressControl('Keep editing');
    ports.database.isDiskFull = false;
    await pressControl('Try again');
    await screen.findByText('Saved');
    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('second');
  });

  test('reopens a new note as the same note after a lock', async () => {
    const { session } = await renderUnlockedApp({ href: '/notes/new' });
    await fillField('Note text', 'typed');
    await lockAndUnlock(session);
    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('typed');
    await fillField('Note text', 'typed more');
    await screen.findByText('Saved');
    expect(session.state.getState().vault.store.getSummaries(noteType)).toHaveLength(1);
  });

  test('discards a new note left empty', async () => {
    await renderUnlockedApp({ href: '/notes/new' });
    await screen.findByLabelText('Note text');
    await pressControl('Back');
    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('keeps unsaved text when the WebView process ends', async () => {
    await renderOpenNote();
    await fillField('Note text', 'second');
    fireEvent(screen.getByLabelText('Note text'), 'renderProcessGone');
    expect(screen.queryByLabelText('Note text')).toBeNull();
    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('second');
  });

  test('shows the edits that a second screen made to the same note', async () => {
    await renderOpenNote();
    await act(async () => router.push(NOTE_HREF));
    await fillField('Note text', 'second');
    await screen.findByText('Saved');
    await pressControl('Back');
    await waitFor(() => expect(screen.getByLabelText('Note text')).toHaveDisplayValue('second'));
  });

  test('restores a version', async () => {
    await renderOpenNote();
    await fillField('Note text', 'second');
    await screen.findByText('Saved');
    await pressControl('More');
    await pressControl('Version history');
    await pressControl(/2023/);
    await pressControl('Restore this version');
    await waitFor(() => expect(screen.getByLabelText('Note text')).toHaveDisplayValue('first'));
  });

  test('says so when the note does not exist', async () => {
    await renderNotes({ href: '/notes/unknown' });
    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('media', () => {
  test('deletes the playback file when the viewer closes', async () => {
    const { ports } = await renderOpenNote();
    await attachFromLibrary(ports, [{ mimeType: 'video/mp4', bytes: Uint8Array.of(1, 2) }]);
    await pressControl('Attachment');
    const { uri } = (await screen.findByTestId('video-player')).props;
    expect(await ports.fileSystem.readFile(uri)).toEqual(Uint8Array.of(1, 2));
    await pressControl('Close');
    await waitFor(async () => expect(await ports.fileSystem.listFileNames('temporary')).toEqual([]));
  });

  test('refuses an oversized file and adds the others', async () => {
    const { ports } = await renderOpenNote();
    await attachFromLibrary(ports, [
      { mimeType: 'video/mp4', bytes: new Uint8Array(MAX_ATTACHMENT_SIZE_BYTES + 1) },
      { mimeType: 'image/png', bytes: Uint8Array.of(1) },
    ]);
    await screen.findByText(/A file over 50 MB wasn’t added/);
    expect(await screen.findAllByRole('button', { name: 'Attachment' })).toHaveLength(1);
  });

  test('explains a denied camera', async () => {
    const { ports } = await renderOpenNote();
    ports.media.isCameraAllowed = false;
    await pressControl('Add photo or video');
    await pressControl('Take a photo');
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('locks', () => {
  test('the lock menu offers the sensor without waiting for a lookup', async () => {
    const { ports } = await renderNotes();
    ports.keystore.getSensor = () => new Promise(() => undefined);
    await act(async () => router.push(NOTE_HREF));
    await screen.findByLabelText('Note text');
    await pressControl('More');
    await pressControl('Lock note');
    expect(await screen.findByRole('button', { name: /^Use fingerprint/ })).toBeOnTheScreen();
  });

  test('a password lock needs the warning to be accepted', async () => {
    const { store } = await renderOpenNote();
    await pressControl('More');
    await pressControl('Lock note');
    await pressControl(/^Use a note password/);
    await fillField('Note password', NOTE_PASSWORD);
    await fillField('Repeat note password', NOTE_PASSWORD);
    await pressControl('Lock note');
    await screen.findByText('Tick the box to continue');
    expect(store.getSummary(noteType, NOTE_ID).lockMode).toBe('none');
  });

  test('an open locked note asks again after the vault was locked', async () => {
    const { session } = await renderNotes({ href: NOTE_HREF, prepare: lockWithPassword });
    await fillField('Note password', NOTE_PASSWORD);
    await pressControl('Open note');
    await screen.findByLabelText('Note text');
    await lockAndUnlock(session);
    await screen.findByText('This note has its own password');
    expect(screen.queryByLabelText('Note text')).toBeNull();
  });

  test('the route of a new note does not bypass the gate', async () => {
    await renderNotes({ href: `/notes/new?id=${NOTE_ID}`, prepare: lockWithPassword });
    expect(await screen.findByText('This note has its own password')).toBeOnTheScreen();
  });

  test('the master password opens a fingerprint lock after a new enrolment', async () => {
    const { ports, session, vault } = await renderNotes();
    await act(() =>
      session.credentials.enableBiometric(vault, 'prompt').then(() => lockWithBiometric(vault)),
    );
    await ports.keystore.enrollNewFingerprint();
    await pressControl(/^Boiler, Locked/);
    await screen.findByText('Open this note with your master password');
    await fillField('Master password', MASTER_PASSWORD);
    await pressControl('Open note');
    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('first');
  });
});
