import { GRANTED_DIRECTORY_URI } from '../../dev/standIns/documents';
import { readBackupContents } from '../../src/core/backup/backupContents';
import { BackupExporter } from '../../src/core/backup/backupExporter';
import { inspectBackupFile } from '../../src/core/backup/backupFile';
import { BackupImporter } from '../../src/core/backup/backupImporter';
import { createBlankFormValues } from '../../src/core/entries/entryForm';
import { EntryService } from '../../src/core/entries/entryService';
import { NoteService } from '../../src/core/notes/noteService';
import { EMPTY_TASK_FORM } from '../../src/core/tasks/taskForm';
import { TaskService } from '../../src/core/tasks/taskService';
import { TrashService } from '../../src/core/trash/trashService';
import { attachMedia, editNote, openNote, setLockMode, typeText } from './noteActions';
import { launchApp } from './testApp';

// Each command applies one user action to `run.app` and to `run.model`. `index` selects the item or
// backup, and `text` is unique to the step.

const isActive = (kind) => (item) => item.kind === kind && !item.isTrashed;
const getBackupUri = (backupIndex) => `${GRANTED_DIRECTORY_URI}/${backupIndex}.vaultbak`;

async function createLogin({ app, model }, { text }) {
  const values = { ...createBlankFormValues('login'), title: 'Login', password: text };
  model.addItem(await app.getService(EntryService).createEntry(values), {
    kind: 'entry',
    text,
    isMarked: false,
  });
}

async function createNote({ app, model }, { text }) {
  const id = `note-${model.stepIndex}`;
  await editNote(app, id, (session) => typeText(session, text));
  model.addItem(id, { kind: 'note', text, isMarked: false, isLocked: false, files: [] });
}

async function createTask({ app, model }, { index, text }) {
  const noteId = model.selectId(index, isActive('note')) ?? null;
  const { id } = await app.getService(TaskService).createTask({ ...EMPTY_TASK_FORM, title: text, noteId });
  model.addItem(id, { kind: 'task', text, noteId });
}

/** Makes a command that runs on a matching item, and does nothing when there is none. */
function requireItem(matchesItem, command) {
  return async (run, { index, text }) => {
    const id = run.model.selectId(index, matchesItem);
    if (id) await command(run, { id, item: run.model.items[id], text });
  };
}

/** Two saves race on one record, and each must keep the field of the other. */
const editLogin = requireItem(isActive('entry'), ({ app, model }, { id, item, text }) => {
  const entries = app.getService(EntryService);
  model.updateItem(id, { text, isMarked: !item.isMarked });
  return Promise.all([entries.updateEntry(id, { password: text }), entries.setFavorite(id, !item.isMarked)]);
});

const editAndPinNote = requireItem(isActive('note'), ({ app, model }, { id, item, text }) => {
  model.updateItem(id, { text, isMarked: !item.isMarked });
  return editNote(app, id, (session) => {
    typeText(session, text);
    const pendingPin = app.getService(NoteService).updateProperties([id], { isPinned: !item.isMarked });
    return Promise.all([session.saveEdits(), pendingPin]);
  });
});

const attachPhoto = requireItem(isActive('note'), ({ app, model }, { id, item, text }) => {
  model.updateItem(id, { files: [...item.files, text] });
  return editNote(app, id, (session) => attachMedia(app, session, text));
});

const toggleNoteLockWhileTyping = requireItem(isActive('note'), ({ app, model }, { id, item, text }) => {
  model.updateItem(id, { text, isLocked: !item.isLocked });
  return editNote(app, id, (session) => {
    const pendingChange = setLockMode(app, session, item.isLocked ? 'none' : 'biometric');
    typeText(session, text);
    return Promise.all([pendingChange, session.saveEdits()]);
  });
});

const toggleTrash = requireItem(Boolean, ({ app, model }, { id, item }) => {
  const trash = app.getService(TrashService);
  model.updateItem(id, { isTrashed: !item.isTrashed });
  return item.isTrashed ? trash.restoreItems(item.kind, [id]) : trash.moveToTrash(item.kind, [id]);
});

function purgeItem({ app, model }, { id, item }) {
  model.purgeItem(id);
  return app.getService(TrashService).purgeItems({ [item.kind]: [id] });
}

/** The purge cleans the attachment directory while another note is adding a file to it. */
function purgeWhileAttaching(run, input) {
  const noteId = run.model.selectId(input.index, isActive('note'));
  const purgeOtherItem = requireItem((item) => item !== run.model.items[noteId], purgeItem);
  return Promise.all([attachPhoto(run, input), purgeOtherItem(run, input)]);
}

/** The lock arrives before the autosave of a note, and while other saves are queued. */
async function lockWhileSaving(run, input) {
  const { app, model } = run;
  const noteId = model.selectId(input.index, isActive('note'));
  if (noteId) {
    typeText(await openNote(app, noteId), input.text);
    model.updateItem(noteId, { text: input.text });
  }
  await Promise.all([editLogin(run, input), createTask(run, input), app.session.lockVault()]);
  await app.unlockVault();
}

async function restartApp(run) {
  run.app = await launchApp(await run.app.killApp(), { seed: `step-${run.model.stepIndex}` });
  await run.app.unlockVault();
}

async function saveBackup({ app, model, backupKey }) {
  await app.getService(BackupExporter).writeBackup(getBackupUri(model.backups.length), backupKey);
  model.saveBackup();
}

function requireBackup(command) {
  return async ({ app, model, backupKey }, { index }) => {
    if (model.backups.length === 0) return;
    const backupIndex = index % model.backups.length;
    const file = await inspectBackupFile(app.ports, getBackupUri(backupIndex));
    const contents = await readBackupContents(app.ports, { ...file, key: backupKey.key });
    await command({ importer: app.getService(BackupImporter), contents, model, backupIndex });
  };
}

const mergeBackup = requireBackup(async ({ importer, contents, model, backupIndex }) => {
  await importer.mergeBackup(await importer.previewMerge(contents));
  model.mergeBackup(backupIndex);
});

const replaceVault = requireBackup(async ({ importer, contents, model, backupIndex }) => {
  await importer.replaceVault(contents);
  model.replaceFromBackup(backupIndex);
});

export const COMMANDS = {
  createLogin,
  createNote,
  createTask,
  editLogin,
  editAndPinNote,
  attachPhoto,
  toggleNoteLockWhileTyping,
  toggleTrash,
  purgeItem: requireItem(Boolean, purgeItem),
  purgeWhileAttaching,
  lockWhileSaving,
  restartApp,
  saveBackup,
  mergeBackup,
  replaceVault,
};
