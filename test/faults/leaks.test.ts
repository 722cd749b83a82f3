import { inspect } from 'node:util';

import { PasswordAuditService } from '../../src/core/audit/passwordAuditService';
import { AutomaticBackup } from '../../src/core/backup/automaticBackup';
import { BackupExporter } from '../../src/core/backup/backupExporter';
import { CategoryService } from '../../src/core/entries/categoryService';
import { createBlankFormValues } from '../../src/core/entries/entryForm';
import { EntryService } from '../../src/core/entries/entryService';
import { EXPORT_KINDS, ExportService } from '../../src/core/export/exportService';
import { GeneratorHistory } from '../../src/core/generator/generatorHistory';
import { ImportService } from '../../src/core/import/importService';
import { FolderService } from '../../src/core/notes/folderService';
import { NoteLockService } from '../../src/core/notes/noteLockService';
import { NoteMediaService } from '../../src/core/notes/noteMediaService';
import { NoteSearch } from '../../src/core/notes/noteSearch';
import { AccountService } from '../../src/core/otp/accountService';
import { DEFAULT_OTP_SETTINGS } from '../../src/core/otp/otpParameters';
import { DraftService } from '../../src/core/storage/drafts';
import { saveSetting } from '../../src/core/storage/settings';
import { hideReminderTitlesSetting, ReminderService } from '../../src/core/tasks/reminderService';
import { EMPTY_TASK_FORM } from '../../src/core/tasks/taskForm';
import { TaskService } from '../../src/core/tasks/taskService';
import { openBackup, replaceVault } from '../backupVault';
import { createBitwardenExport, createBitwardenLogin } from '../fixtures/passwordExports';
import { createZip, encodeContent } from '../fixtures/readImport';
import { containsMarker, MARKERS } from '../markers';
import { attachMedia, editNote, openNote, setLockMode, typeText } from './noteActions';
import { launchApp } from './testApp';
import { interceptWrites } from './writeInterceptor';

const { text, digits, base32 } = MARKERS;
const PASSWORD = `${text} password`;
const REMINDER_TITLE = `${text} reminder`;
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'];

let app, leakingWrites, consoleSpies;

const describeValue = (value) =>
  inspect(value, { depth: Infinity, maxArrayLength: Infinity, maxStringLength: Infinity });

function holdsMarker(value) {
  if (ArrayBuffer.isView(value) || typeof value === 'string') return containsMarker(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(holdsMarker);
}

const findLeakingKeys = () => [...app.disk].filter(holdsMarker).map(([key]) => key);

async function saveEntries() {
  const entries = app.getService(EntryService);
  const categoryId = await app.getService(CategoryService).createCategory(text);
  const customFields = [true, false].map((isHidden) => ({ name: text, value: text, isHidden }));
  for (const type of ['login', 'card', 'identity']) {
    const blankValues = createBlankFormValues(type);
    const textValues = Object.keys(blankValues)
      .filter((name) => blankValues[name] === '' && !name.startsWith('expiry'))
      .map((name) => [name, text]);
    const values = {
      ...blankValues,
      ...Object.fromEntries(textValues),
      number: digits,
      categoryId,
      customFields,
    };
    await app.getService(DraftService).saveDraft(`/entries/edit?type=${type}`, values);
    const id = await entries.createEntry(values);
    if (type === 'login') await entries.updateEntry(id, { password: `${text} changed` });
  }
  await app.getService(GeneratorHistory).addSecret(text);
  await app.getService(PasswordAuditService).auditEntries();
}

async function saveNotes() {
  const folderId = await app.getService(FolderService).createFolder(text);
  for (const noteId of ['none', 'password', 'biometric']) {
    await editNote(app, noteId, async (session) => {
      session.setTitle(text);
      typeText(session, text);
      await session.updateProperties({ folderId });
      await attachMedia(app, session, text, 'image/png');
      await attachMedia(app, session, text, 'video/mp4');
    });
  }
  await editNote(app, 'biometric', (session) => setLockMode(app, session, 'biometric'));
  await editNote(app, 'password', async (session) => {
    typeText(session, `${text} changed`);
    await session.changeLock(await app.getService(NoteLockService).createPasswordLock('password', PASSWORD));
  });
  await app.getService(NoteSearch).loadBodies();
  await app.getService(NoteMediaService).readCover('none');
}

function saveAccount() {
  const account = { ...DEFAULT_OTP_SETTINGS, issuer: text, label: text, secret: base32 };
  return app.getService(AccountService).addAccounts([account]);
}

async function saveTask() {
  const schedule = { dueAt: app.currentTimeMs + 3_600_000, reminderOffsetMinutes: 5 };
  await app
    .getService(TaskService)
    .createTask({ ...EMPTY_TASK_FORM, ...schedule, title: REMINDER_TITLE, details: text });
}

async function importFiles() {
  const imports = app.getService(ImportService);
  const login = createBitwardenLogin({ name: `${text} import`, login: { password: text, totp: base32 } });
  app.ports.documents.chooseFiles = async () => [
    { name: `${text}.json`, bytes: encodeContent(createBitwardenExport([login])) },
    { name: `${text}.zip`, bytes: createZip({ [`${text}.md`]: `${text} ![](a.png)`, 'a.png': text }) },
  ];
  const results = await imports.parseDocuments(await imports.pickDocuments());
  const { newItems } = await imports.createPlan(results.flatMap(({ items }) => items));
  await imports.commitItems(newItems, { getCategoryName: ({ id }) => id });
}

async function exerciseBackups() {
  const automaticBackup = app.getService(AutomaticBackup);
  await automaticBackup.turnOn(await automaticBackup.pickDirectory(), PASSWORD);
  expect(await automaticBackup.runNow()).toBe('complete');
  const { uri } = await app.getService(BackupExporter).exportBackup(PASSWORD);
  await openBackup(app, app.disk.get(uri), `${PASSWORD} mistyped`).catch(() => undefined);
  await replaceVault(app, app.disk.get(uri), PASSWORD);
}

async function scheduleReminders() {
  await app.ports.notifications.setPermission('granted');
  const reminders = app.getService(ReminderService);
  await reminders.setLabels({ title: 'Task reminder', channelName: 'Task reminders' });
  await reminders.reconcileReminders();
  return (await app.ports.notifications.readState()).scheduled;
}

beforeEach(async () => {
  leakingWrites = [];
  consoleSpies = CONSOLE_METHODS.map((methodName) => jest.spyOn(console, methodName));
  app = await launchApp(new Map(), {
    preparePorts: ({ ports }) =>
      interceptWrites(ports, (methodName, args) => holdsMarker(args) && leakingWrites.push(methodName)),
  });
  await app.session.credentials.enableBiometric(await app.session.createVault(PASSWORD), 'prompt');
  for (const exerciseFeature of [
    saveEntries,
    saveNotes,
    saveAccount,
    saveTask,
    importFiles,
    exerciseBackups,
  ]) {
    await exerciseFeature();
  }
});

afterEach(async () => {
  jest.restoreAllMocks();
  await app.killApp();
});

test('no database, file or keystore write holds a marker', () => {
  expect(leakingWrites).toEqual([]);
});

test('no file that a picker or codec wrote stays after its use', () => {
  expect(findLeakingKeys()).toEqual([]);
});

test('no log holds a marker', () => {
  expect(containsMarker(describeValue(consoleSpies.map((spy) => spy.mock.calls)))).toBe(false);
});

test('a reminder gives the OS the task title alone', async () => {
  const [notification] = await scheduleReminders();
  expect(Object.values(notification).filter(holdsMarker)).toEqual([REMINDER_TITLE]);
});

test('with hidden titles, a reminder gives the OS no marker', async () => {
  await saveSetting(app.store, hideReminderTitlesSetting, true);
  expect((await scheduleReminders()).map(holdsMarker)).toEqual([false]);
});

describe.each([
  ['a lock', () => app.session.lockVault()],
  ['the launch after a kill', async () => (app = await launchApp(await app.killApp()))],
])('%s', (_, endSession) => {
  test('deletes a video playback file and the unencrypted exports', async () => {
    const { draft } = await openNote(app, 'none');
    await app.getService(NoteMediaService).createPlaybackFile(draft.getRevision().content.media[1]);
    for (const kind of EXPORT_KINDS) {
      await app.getService(ExportService).exportItems(kind, { getCategoryName: ({ id }) => id });
    }
    expect(findLeakingKeys().length).toBeGreaterThanOrEqual(3);
    await endSession();
    expect(findLeakingKeys()).toEqual([]);
  });
});

test('a lock leaves no marker reachable from the session or the closed vault', async () => {
  const { session, vault } = app;
  const readMemory = () => describeValue([session.state.getState(), session.meta.getValues(), vault]);
  await openNote(app, 'none');
  await app.getService(NoteSearch).loadBodies();
  expect(containsMarker(readMemory())).toBe(true);
  await session.lockVault();
  expect(containsMarker(readMemory())).toBe(false);
});
