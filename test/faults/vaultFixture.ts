import { GRANTED_DIRECTORY_URI } from '../../dev/standIns/documents';
import { attachmentType } from '../../src/core/attachments/attachment';
import { entryType } from '../../src/core/entries/entry';
import { folderType } from '../../src/core/notes/folder';
import { noteType } from '../../src/core/notes/note';
import { otpAccountType } from '../../src/core/otp/otpAccount';
import { ENTITY_TYPES } from '../../src/core/storage/entityTypes';
import { taskType } from '../../src/core/tasks/task';
import { readVaultState } from '../backupVault';
import { createCard, createFolder, createLogin, createOtpAccount, createTask, putRecords } from '../records';
import { MASTER_PASSWORD } from '../testVault';
import { attachMedia, editNote, readWholeNote, setLockMode, typeText } from './noteActions';
import { launchApp } from './testApp';

async function createNoteWithHistory(app, noteId, lockMode) {
  await editNote(app, noteId, async (session) => {
    session.setTitle(`Title of ${noteId}`);
    typeText(session, `First text of ${noteId}`);
    await session.updateProperties({ folderId: 'folder' });
    await attachMedia(app, session, `Photo of ${noteId}`);
  });
  await editNote(app, noteId, async (session) => {
    typeText(session, `Second text of ${noteId}`);
    await setLockMode(app, session, lockMode);
  });
}

/** Resolves to the disk of a vault with every entity type, and with the notes `plain` and `locked`. */
export async function createFixtureDisk() {
  const app = await launchApp(new Map(), { seed: 'fixture' });
  const { store } = await app.session.createVault(MASTER_PASSWORD);
  await putRecords(store, folderType, [createFolder({ id: 'folder' })]);
  await putRecords(store, otpAccountType, [createOtpAccount({ id: 'account' })]);
  await putRecords(store, entryType, [
    createLogin({ id: 'login', otpAccountId: 'account', categoryId: 'work' }),
    createCard({ id: 'card', categoryId: 'work' }),
  ]);
  await createNoteWithHistory(app, 'plain', 'none');
  await createNoteWithHistory(app, 'locked', 'password');
  await putRecords(store, taskType, [createTask({ id: 'task', noteId: 'plain' })]);
  return app.killApp();
}

const sortById = (items) => [...items].sort((first, second) => (first.id < second.id ? -1 : 1));

/** The records, the lists and the decrypted notes of the unlocked vault. */
export async function readContents(app) {
  const notesById = {};
  for (const { id } of app.store.getSummaries(noteType)) notesById[id] = await readWholeNote(app, id);
  return {
    records: await readVaultState(app),
    summaries: ENTITY_TYPES.map((type) => sortById(app.store.getSummaries(type))),
    notesById,
  };
}

/** The URIs of the app's files that no attachment record references. */
export async function findStrayFiles({ ports, vault }) {
  const attachments = vault?.store.getSummaries(attachmentType) ?? [];
  const referencedUris = attachments.map(({ fileName }) =>
    ports.fileSystem.getFileUri('attachments', fileName),
  );
  const uris = await ports.fileSystem.listUris();
  return uris.filter((uri) => !referencedUris.includes(uri) && !uri.startsWith(GRANTED_DIRECTORY_URI));
}
