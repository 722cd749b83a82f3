import {
  createMediaBytes,
  damageFile,
  damageRecord,
  exportBackup,
  lockNote,
  mergeBackup,
  NOTE_PASSWORD,
  openBackup,
  readNoteMedia,
  readVaultState,
  replaceVault,
  saveNoteWithMedia,
} from '../../../test/backupVault';
import { createFolder, createLogin, createNote, createTask, putRecords } from '../../../test/records';
import { createTestVault, MASTER_PASSWORD, restartTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { attachmentType } from '../attachments/attachment';
import { entryType } from '../entries/entry';
import { folderType } from '../notes/folder';
import { noteType, noteVersionType } from '../notes/note';
import { NoteLockService } from '../notes/noteLockService';
import { DraftService } from '../storage/drafts';
import { taskType } from '../tasks/task';
import { BackupImporter } from './backupImporter';

const MEDIA_BYTES = Buffer.from(createMediaBytes(100));
let source;
let target;
beforeEach(async () => {
  [source, target] = await Promise.all([createTestVault(), createTestVault()]);
});

const exportSource = async () => (await exportBackup(source)).bytes;
const listFiles = () => target.ports.fileSystem.listFileNames('attachments');

describe.each([
  ['Replace', replaceVault],
  ['Merge', mergeBackup],
])('%s', (_, importBackup) => {
  test.each([
    ['password', (locks) => locks.releaseKeyWithPassword('note', NOTE_PASSWORD)],
    ['biometric', (locks) => locks.releaseKeyWithMasterPassword('note', MASTER_PASSWORD)],
  ])('brings a note with a %s lock and its media to a new phone', async (mode, releaseKey) => {
    await saveNoteWithMedia(source, 'note');
    await lockNote(source, 'note', mode);
    await importBackup(target, await exportSource());
    const key = await releaseKey(target.vault.getService(NoteLockService));
    expect(await readNoteMedia(target, 'note', key)).toEqual(MEDIA_BYTES);
  });

  test('gives a file a new name', async () => {
    const { id, fileName } = await saveNoteWithMedia(source, 'note');
    await importBackup(target, await exportSource());
    expect(await listFiles()).toEqual([target.store.getSummary(attachmentType, id).fileName]);
    expect(await listFiles()).not.toContain(fileName);
  });

  test('restarts the trash period', async () => {
    await putRecords(source.store, taskType, [createTask({ id: 'task', deletedAt: 5 })]);
    const startTimeMs = Date.now();
    await importBackup(target, await exportSource());
    expect(target.store.getSummary(taskType, 'task').deletedAt).toBeGreaterThanOrEqual(startTimeMs);
  });

  test('clears references to missing records', async () => {
    await putRecords(source.store, noteType, [createNote({ folderId: 'gone' })]);
    await putRecords(source.store, entryType, [createLogin({ categoryId: 'gone', otpAccountId: 'gone' })]);
    await putRecords(source.store, taskType, [createTask({ noteId: 'gone' })]);
    await importBackup(target, await exportSource());
    expect(await readVaultState(target)).toMatchObject({
      note: [{ folderId: null }],
      entry: [{ categoryId: null, otpAccountId: null }],
      task: [{ noteId: null }],
    });
  });

  test.each([
    ['the commit', (ports) => (ports.database.isDiskFull = true)],
    [
      'the second file',
      ({ fileSystem }) => {
        const { openWriter } = fileSystem;
        fileSystem.openWriter = jest
          .fn()
          .mockImplementationOnce(openWriter)
          .mockRejectedValue(new Error('disk is full'));
      },
    ],
  ])('changes nothing when the disk fills at %s', async (__, fillDisk) => {
    await saveNoteWithMedia(source, 'first');
    await saveNoteWithMedia(source, 'second');
    await saveNoteWithMedia(target, 'local');
    const [expectedState, expectedFiles] = [await readVaultState(target), await listFiles()];
    fillDisk(target.ports);
    await expect(importBackup(target, await exportSource())).rejects.toThrow('disk is full');
    expect(await listFiles()).toEqual(expectedFiles);
    expect(await readVaultState(await restartTestVault(target.ports))).toEqual(expectedState);
  });

  test('changes nothing when the app is killed while files are staged', async () => {
    await saveNoteWithMedia(source, 'note');
    await saveNoteWithMedia(target, 'local');
    const expectedState = await readVaultState(target);
    const bytes = await exportSource();
    const { openWriter } = target.ports.fileSystem;
    await new Promise((onHalted) => {
      const haltForever = () => new Promise(() => onHalted());
      target.ports.fileSystem.openWriter = (uri) => openWriter(uri).then(haltForever);
      void importBackup(target, bytes);
    });
    expect(await readVaultState(await restartTestVault(target.ports))).toEqual(expectedState);
  });
});

describe('Replace', () => {
  test('deletes local records, files and drafts', async () => {
    await saveNoteWithMedia(target, 'local');
    await target.vault.getService(DraftService).saveDraft('/entries/edit', { title: 'Draft' });
    await replaceVault(target, await exportSource());
    expect(await readVaultState(target)).toEqual(await readVaultState(source));
    expect(await listFiles()).toEqual([]);
    expect(target.vault.getService(DraftService).getDraftHrefs()).toEqual([]);
  });

  test('changes nothing when cancelled', async () => {
    await saveNoteWithMedia(source, 'note', createMediaBytes(2_000_000));
    const expectedState = await readVaultState(target);
    const contents = await openBackup(target, await exportSource());
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(target.vault.getService(BackupImporter).replaceVault(contents, options)).rejects.toThrow(
      CancelledError,
    );
    expect(await readVaultState(target)).toEqual(expectedState);
  });
});

describe('Merge', () => {
  async function putLogins(backupFields, localFields) {
    await putRecords(source.store, entryType, [createLogin({ id: 'login', ...backupFields })]);
    await putRecords(target.store, entryType, [createLogin({ id: 'login', ...localFields })]);
  }

  /** Leaves both vaults with the same note, which has one version and two attachments. */
  async function copyNoteToTarget() {
    await saveNoteWithMedia(source, 'note');
    const attachment = await saveNoteWithMedia(source, 'note');
    const bytes = await exportSource();
    await replaceVault(target, bytes);
    return { bytes, attachment: target.store.getSummary(attachmentType, attachment.id) };
  }

  test.each([
    [3, 'Backup'],
    [2, 'Local'],
    [1, 'Local'],
  ])('with updatedAt %d against a local 2, keeps the %s copy', async (updatedAt, expectedTitle) => {
    await putLogins({ title: 'Backup', updatedAt }, { title: 'Local', updatedAt: 2 });
    await mergeBackup(target, await exportSource());
    expect(target.store.getSummary(entryType, 'login').title).toBe(expectedTitle);
  });

  test('names the items that it will overwrite without changing them', async () => {
    await putLogins({ title: 'Backup', updatedAt: 2 }, { title: 'Local', updatedAt: 1 });
    const contents = await openBackup(target, await exportSource());
    const preview = await target.vault.getService(BackupImporter).previewMerge(contents);
    expect(preview.overwrittenItems).toEqual([{ type: 'entry', id: 'login', name: 'Local' }]);
    expect(target.store.getSummary(entryType, 'login').title).toBe('Local');
  });

  test('keeps the overwritten password and both histories', async () => {
    await putLogins(
      { password: 'new', updatedAt: 9, passwordHistory: [{ password: 'first', replacedAt: 1 }] },
      { password: 'local', updatedAt: 8, passwordHistory: [{ password: 'second', replacedAt: 2 }] },
    );
    await mergeBackup(target, await exportSource());
    const { passwordHistory } = await target.store.getRecord(entryType, 'login');
    expect(passwordHistory.map(({ password }) => password)).toEqual(['local', 'second', 'first']);
  });

  test('keeps a reference to a folder that only the vault has', async () => {
    await putRecords(source.store, noteType, [createNote({ id: 'note', folderId: 'folder' })]);
    await putRecords(target.store, folderType, [createFolder({ id: 'folder' })]);
    await mergeBackup(target, await exportSource());
    expect(target.store.getSummary(noteType, 'note').folderId).toBe('folder');
  });

  test('writes nothing the second time', async () => {
    await putLogins({ password: 'new', updatedAt: 2, deletedAt: 2 }, { updatedAt: 1 });
    await saveNoteWithMedia(source, 'note');
    const bytes = await exportSource();
    await mergeBackup(target, bytes);
    const { writtenRecords, deletedRecords } = await mergeBackup(target, bytes);
    expect([writtenRecords.countRecords(), deletedRecords.length]).toEqual([0, 0]);
  });

  test('replaces the versions and attachments of a note that loses', async () => {
    await copyNoteToTarget();
    await saveNoteWithMedia(target, 'note');
    source.ports.clock.advanceTime(60_000);
    await lockNote(source, 'note', 'password');
    await mergeBackup(target, await exportSource());
    expect(await readVaultState(target)).toEqual(await readVaultState(source));
    expect(await listFiles()).toHaveLength(2);
  });

  test('takes no version or attachment from a note that loses', async () => {
    await copyNoteToTarget();
    await saveNoteWithMedia(source, 'note');
    target.ports.clock.advanceTime(60_000);
    await lockNote(target, 'note', 'password');
    const expectedState = await readVaultState(target);
    await mergeBackup(target, await exportSource());
    expect(await readVaultState(target)).toEqual(expectedState);
  });

  test('replaces a damaged record even with an older copy', async () => {
    await putLogins({ title: 'Backup', updatedAt: 1 }, { title: 'Local', updatedAt: 2 });
    target = await damageRecord(target, 'login');
    const { repairedItems } = await mergeBackup(target, await exportSource());
    expect(repairedItems).toMatchObject([{ name: 'Local' }]);
    expect((await target.store.getRecord(entryType, 'login')).title).toBe('Backup');
  });

  test('replaces a damaged file', async () => {
    const { bytes, attachment } = await copyNoteToTarget();
    await damageFile(target, attachment);
    await mergeBackup(target, bytes);
    expect(await readNoteMedia(target, 'note')).toEqual(MEDIA_BYTES);
  });

  test('keeps a local file that the winning note uses and the backup lacks', async () => {
    const { attachment } = await copyNoteToTarget();
    await damageFile(source, source.store.getSummary(attachmentType, attachment.id));
    await source.store.transact((transaction) =>
      transaction.updateRecord(noteType, 'note', (note) => ({ ...note, updatedAt: note.updatedAt + 1 })),
    );
    await mergeBackup(target, await exportSource());
    expect(await readNoteMedia(target, 'note')).toEqual(MEDIA_BYTES);
  });

  test('keeps the later versions of a damaged note', async () => {
    const { bytes } = await copyNoteToTarget();
    await saveNoteWithMedia(target, 'note');
    target = await damageRecord(target, 'note');
    await mergeBackup(target, bytes);
    expect(target.store.getSummaries(noteVersionType)).toHaveLength(2);
  });

  test('does not repair a version of a locked note with its unlocked copy', async () => {
    const { bytes } = await copyNoteToTarget();
    await lockNote(target, 'note', 'password');
    target = await damageRecord(target, target.store.getSummaries(noteVersionType)[0].id);
    expect((await mergeBackup(target, bytes)).writtenRecords.countRecords()).toBe(0);
  });
});
