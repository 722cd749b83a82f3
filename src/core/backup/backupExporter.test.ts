import {
  createMediaBytes,
  damageFile,
  damageRecord,
  exportBackup,
  lockNote,
  openBackup,
  readNoteMedia,
  replaceVault,
  saveNoteWithMedia,
} from '../../../test/backupVault';
import { createLogin, putRecords } from '../../../test/records';
import { createTestVault } from '../../../test/testVault';
import { CancelledError } from '../async/cancellation';
import { attachmentType } from '../attachments/attachment';
import { entryType } from '../entries/entry';
import { TrashService } from '../trash/trashService';
import { BackupExporter } from './backupExporter';
import { BackupReminder, DAY_MS } from './backupStatus';
import { BackupFileError } from './errors';

let context;
beforeEach(async () => {
  context = await createTestVault();
});

const listExports = () => context.ports.fileSystem.listFileNames('exports');

function interceptWrites(transformBytes) {
  const { fileSystem } = context.ports;
  const { openWriter } = fileSystem;
  fileSystem.openWriter = async (uri) => {
    const writer = await openWriter(uri);
    return { ...writer, writeBytes: async (bytes) => writer.writeBytes(await transformBytes(bytes)) };
  };
}

describe('export', () => {
  test('holds more records than fit in one frame', async () => {
    await putRecords(context.store, entryType, Array.from({ length: 2000 }, createLogin));
    const { records } = await openBackup(context, (await exportBackup(context)).bytes);
    expect(records.getRecords(entryType).size).toBe(2000);
  });

  test('reports progress that rises to 1', async () => {
    await saveNoteWithMedia(context, 'note', createMediaBytes(2_000_000));
    const fractions = [];
    await exportBackup(context, { onProgress: ({ fraction }) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test.each(['records', 'media', 'verification'])('leaves no file when cancelled during %s', async (step) => {
    await saveNoteWithMedia(context, 'note', createMediaBytes(2_000_000));
    const controller = new AbortController();
    const onProgress = (progress) => progress.step === step && controller.abort();
    await expect(exportBackup(context, { signal: controller.signal, onProgress })).rejects.toThrow(
      CancelledError,
    );
    expect(await listExports()).toEqual([]);
  });

  test('deletes a file that does not read back as written', async () => {
    interceptWrites((bytes) => (bytes.length > 400 ? bytes.slice().fill(0x41, 0, 20) : bytes));
    await expect(exportBackup(context)).rejects.toThrow(BackupFileError);
    expect(await listExports()).toEqual([]);
  });

  test('lets a purge finish while media is copied, and still holds the purged note', async () => {
    const mediaBytes = createMediaBytes(2_000_000);
    await saveNoteWithMedia(context, 'first', mediaBytes);
    await saveNoteWithMedia(context, 'second', mediaBytes);
    interceptWrites(async (bytes) => {
      const isSegment = bytes.length === 1024 * 1024;
      if (isSegment) await context.vault.getService(TrashService).purgeItems({ note: ['first', 'second'] });
      return bytes;
    });
    const { bytes } = await exportBackup(context);
    expect(await context.ports.fileSystem.listFileNames('attachments')).toEqual([]);

    const target = await createTestVault();
    await replaceVault(target, bytes);
    for (const noteId of ['first', 'second']) {
      expect((await readNoteMedia(target, noteId)).equals(mediaBytes)).toBe(true);
    }
  });
});

describe('export of a damaged vault', () => {
  test('names a damaged record and holds the others', async () => {
    await putRecords(context.store, entryType, [
      createLogin({ id: 'bad', title: 'Bank' }),
      createLogin({ id: 'good' }),
    ]);
    context = await damageRecord(context, 'bad');
    const { bytes, omittedItems } = await exportBackup(context);
    expect(omittedItems).toEqual([{ type: 'entry', id: 'bad', name: 'Bank' }]);
    expect([...(await openBackup(context, bytes)).records.getRecords(entryType).keys()]).toEqual(['good']);
  });

  test('names a damaged file in the backup itself', async () => {
    const attachment = await saveNoteWithMedia(context, 'note');
    await damageFile(context, attachment);
    const { records, omittedItems } = await openBackup(context, (await exportBackup(context)).bytes);
    expect(omittedItems).toEqual([{ type: 'attachment', id: attachment.id, name: 'Title of note' }]);
    expect(records.getRecords(attachmentType).size).toBe(0);
  });

  test('names a missing file of a locked note', async () => {
    const attachment = await saveNoteWithMedia(context, 'note');
    await lockNote(context, 'note', 'password');
    await context.ports.fileSystem.clearDirectory('attachments');
    expect((await exportBackup(context)).omittedItems).toMatchObject([{ id: attachment.id }]);
  });
});

describe('reminder', () => {
  async function trackChangesAndWait(dayCount) {
    const reminder = context.vault.getService(BackupReminder);
    await reminder.trackChanges();
    context.ports.clock.advanceTime(dayCount * DAY_MS);
    return reminder;
  }

  test('is not due for an empty vault', async () => {
    expect((await trackChangesAndWait(31)).isOverdue()).toBe(false);
  });

  test.each([
    [29, false],
    [30, true],
  ])('%d days after a change, isOverdue is %s', async (dayCount, expected) => {
    await putRecords(context.store, entryType, [createLogin()]);
    expect((await trackChangesAndWait(dayCount)).isOverdue()).toBe(expected);
  });

  test('is not due for a vault that is unchanged since its export', async () => {
    await putRecords(context.store, entryType, [createLogin()]);
    await trackChangesAndWait(31);
    await context.vault.getService(BackupExporter).shareBackup(await exportBackup(context));
    expect((await trackChangesAndWait(31)).isOverdue()).toBe(false);
  });

  test('is shown once a week', async () => {
    await putRecords(context.store, entryType, [createLogin()]);
    const results = [];
    for (const dayCount of [30, 6, 1])
      results.push(await (await trackChangesAndWait(dayCount)).claimReminder());
    expect(results).toEqual([true, false, true]);
  });
});
