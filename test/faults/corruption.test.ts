import fc from 'fast-check';

import { attachmentType } from '../../src/core/attachments/attachment';
import { BackupFileError } from '../../src/core/backup/errors';
import { WrongPasswordError } from '../../src/core/crypto/passwordKeys';
import { DecryptionError } from '../../src/core/crypto/secretKey';
import { SEGMENT_PLAINTEXT_LENGTH } from '../../src/core/crypto/segmentedEncryption';
import { CategoryService } from '../../src/core/entries/categoryService';
import { entryType } from '../../src/core/entries/entry';
import { IntegrityService } from '../../src/core/integrity/integrityService';
import { FolderService } from '../../src/core/notes/folderService';
import { ENTITY_TYPES } from '../../src/core/storage/entityTypes';
import { DamagedRecordError } from '../../src/core/storage/errors';
import { TrashService } from '../../src/core/trash/trashService';
import { createMediaBytes, exportBackup, mergeBackup, openBackup, saveNoteWithMedia } from '../backupVault';
import { editNote, readWholeNote, setLockMode } from './noteActions';
import { launchApp, withUnlockedApp } from './testApp';
import { createFixtureDisk, readContents } from './vaultFixture';

let fixtureDisk, intactContents, intactBackup, recordRows, pageRows;

const bitIndexes = fc.nat();

function flipBit(bytes, bitIndex) {
  const changedBytes = new Uint8Array(bytes);
  changedBytes[Math.floor(bitIndex / 8) % bytes.length] ^= 1 << (bitIndex % 8);
  return changedBytes;
}

const createPairs = (items) => fc.uniqueArray(fc.constantFrom(...items), { minLength: 2, maxLength: 2 });

const setRecordCiphertext = ({ id }, ciphertext) => ({
  sql: 'UPDATE records SET ciphertext = ? WHERE id = ?',
  parameters: [ciphertext, id],
});

const setPageCiphertext = ({ type, page }, ciphertext) => ({
  sql: 'UPDATE index_pages SET ciphertext = ? WHERE type = ? AND page = ?',
  parameters: [ciphertext, type, page],
});

async function createChangedDisk(...statements) {
  const app = await launchApp(fixtureDisk);
  await (await app.ports.database.openDatabase()).executeBatch(statements);
  return app.killApp();
}

/** Check vault lists each of `damagedRows` with its last summary, and every other record is unchanged. */
async function expectDamageConfinedTo(app, damagedRows) {
  const damagedIds = damagedRows.map(({ id }) => id);
  await app.getService(IntegrityService).scanVault();
  const namedIds = app.store
    .getDamagedRecords()
    .flatMap(({ type, id }) => app.store.getSummary(type, id)?.id ?? []);
  expect(namedIds.sort()).toEqual(damagedIds.sort());
  for (const type of ENTITY_TYPES) {
    for (const { fileDigest, ...record } of intactContents.records[type.name]) {
      const pendingRecord = app.store.getRecord(type, record.id);
      if (damagedIds.includes(record.id)) await expect(pendingRecord).rejects.toThrow(DamagedRecordError);
      else expect(await pendingRecord).toMatchObject(record);
    }
  }
}

beforeAll(async () => {
  fixtureDisk = await createFixtureDisk();
  await withUnlockedApp(fixtureDisk, async (app) => {
    const connection = await app.ports.database.openDatabase();
    recordRows = await connection.queryRows("SELECT * FROM records WHERE type != 'setting'");
    pageRows = await connection.queryRows('SELECT * FROM index_pages');
    intactContents = await readContents(app);
    intactBackup = (await exportBackup(app)).bytes;
  });
});

const ROW_CORRUPTIONS = [
  [
    'a flipped ciphertext bit',
    (row, bitIndex) => setRecordCiphertext(row, flipBit(row.ciphertext, bitIndex)),
  ],
  ['a truncated ciphertext', (row, length) => setRecordCiphertext(row, row.ciphertext.slice(0, length % 40))],
  ['a ciphertext that is text', (row) => setRecordCiphertext(row, 'text')],
  ['a changed id', ({ id }) => ({ sql: "UPDATE records SET id = id || '0' WHERE id = ?", parameters: [id] })],
  ['a lost row', ({ id }) => ({ sql: 'DELETE FROM records WHERE id = ?', parameters: [id] })],
];

describe.each(ROW_CORRUPTIONS)('a record with %s', (_, createStatement) => {
  async function withDamagedRow(row, operation, ...otherStatements) {
    const [bitIndex] = fc.sample(bitIndexes, { numRuns: recordRows.indexOf(row) + 1 }).slice(-1);
    await withUnlockedApp(
      await createChangedDisk(createStatement(row, bitIndex), ...otherStatements),
      operation,
    );
  }

  test('is named, and everything else opens', async () => {
    for (const row of recordRows) await withDamagedRow(row, (app) => expectDamageConfinedTo(app, [row]));
  });

  test('blocks no work on the records that it references', async () => {
    const operationsByType = {
      note: (app) => app.getService(FolderService).deleteFolder('folder'),
      noteVersion: (app) => editNote(app, 'plain', (session) => setLockMode(app, session, 'password')),
      task: (app) => app.getService(TrashService).purgeItems({ note: ['plain'] }),
      entry: async (app) => {
        await app.getService(CategoryService).deleteCategory('work');
        await app.getService(TrashService).purgeItems({ otpAccount: ['account'] });
      },
    };
    for (const row of recordRows.filter(({ type }) => type in operationsByType)) {
      await withDamagedRow(row, (app) => expect(operationsByType[row.type](app)).resolves.toBeUndefined());
    }
  });

  test('is named as omitted by a backup when it has no copy', () =>
    withDamagedRow(
      recordRows.find(({ id }) => id === 'card'),
      async (app) => {
        const { omittedItems } = await exportBackup(app);
        expect(omittedItems).toContainEqual({ type: 'entry', id: 'card', name: 'Everyday card' });
      },
      { sql: 'DELETE FROM record_pages' },
    ));

  test('is repaired from its copy by a new backup and a Merge', () =>
    withDamagedRow(
      recordRows.find(({ id }) => id === 'card'),
      async (app) => {
        await mergeBackup(app, (await exportBackup(app)).bytes);
        expect(intactContents.records.entry).toContainEqual(await app.store.getRecord(entryType, 'card'));
      },
    ));

  test('is repaired by Merge', () =>
    withDamagedRow(
      recordRows.find(({ id }) => id === 'locked'),
      async (app) => {
        await mergeBackup(app, intactBackup);
        expect(await readWholeNote(app, 'locked')).toEqual(intactContents.notesById.locked);
      },
    ));
});

test('a damaged item in a selection is reported, and the others move to the trash', async () => {
  const disk = await createChangedDisk(setRecordCiphertext({ id: 'card' }, new Uint8Array(64)));
  await withUnlockedApp(disk, async (app) => {
    const pendingMove = app.getService(TrashService).moveToTrash('entry', ['card', 'login']);
    await expect(pendingMove).rejects.toThrow(DamagedRecordError);
    expect(app.store.getSummary(entryType, 'login').deletedAt).toBe(app.currentTimeMs);
  });
});

test('two swapped records are named, and everything else opens', () =>
  fc.assert(
    fc.asyncProperty(createPairs(recordRows), async ([first, second]) => {
      const disk = await createChangedDisk(
        setRecordCiphertext(first, second.ciphertext),
        setRecordCiphertext(second, first.ciphertext),
      );
      await withUnlockedApp(disk, (app) => expectDamageConfinedTo(app, [first, second]));
    }),
    { numRuns: 30 },
  ));

describe('index pages', () => {
  async function expectIntactContents(...statements) {
    await withUnlockedApp(await createChangedDisk(...statements), async (app) => {
      expect(await readContents(app)).toEqual(intactContents);
      expect(app.store.getDamagedRecords()).toEqual([]);
    });
  }

  test('a page with a flipped bit is rebuilt', async () => {
    const sampledBitIndexes = fc.sample(bitIndexes, pageRows.length);
    for (const [index, row] of pageRows.entries()) {
      await expectIntactContents(setPageCiphertext(row, flipBit(row.ciphertext, sampledBitIndexes[index])));
    }
  });

  test('a page that is text is rebuilt', () => expectIntactContents(setPageCiphertext(pageRows[0], 'text')));

  test('two swapped pages are rebuilt', () =>
    fc.assert(
      fc.asyncProperty(createPairs(pageRows), ([first, second]) =>
        expectIntactContents(
          setPageCiphertext(first, second.ciphertext),
          setPageCiphertext(second, first.ciphertext),
        ),
      ),
      { numRuns: 30 },
    ));
});

describe('attachment files', () => {
  /** Returns the URIs of the photo and the thumbnail of the note. */
  const getFileUris = ({ store, ports }, noteId) =>
    store
      .getSummaries(attachmentType)
      .filter((attachment) => attachment.noteId === noteId)
      .map(({ fileName }) => ports.fileSystem.getFileUri('attachments', fileName));

  test.each([
    ['plain', 'locked'],
    ['locked', 'plain'],
  ])(
    'every flipped byte in a file of the %s note is detected, and the %s note opens',
    (damagedId, intactId) =>
      withUnlockedApp(fixtureDisk, async (app) => {
        const [uri] = getFileUris(app, damagedId);
        const bytes = app.disk.get(uri);
        for (const byteIndex of bytes.keys()) {
          app.disk.set(uri, flipBit(bytes, byteIndex * 8 + (byteIndex % 8)));
          await expect(readWholeNote(app, damagedId)).rejects.toThrow(DecryptionError);
        }
        expect(await readWholeNote(app, intactId)).toEqual(intactContents.notesById[intactId]);
      }),
  );

  test('two swapped files are named as omitted by a backup', () =>
    withUnlockedApp(fixtureDisk, async (app) => {
      const [firstUri, secondUri] = getFileUris(app, 'plain');
      app.disk.set(firstUri, fixtureDisk.get(secondUri)).set(secondUri, fixtureDisk.get(firstUri));
      const { omittedItems } = await exportBackup(app);
      expect(omittedItems.map(({ name }) => name)).toEqual(['Title of plain', 'Title of plain']);
    }));
});

describe('backups', () => {
  const LONGEST_LOCKOUT_MS = 15 * 60_000;

  async function expectRefusal(app, bytes) {
    app.ports.clock.advanceTime(LONGEST_LOCKOUT_MS);
    const error = await openBackup(app, bytes).then(
      () => null,
      (thrown) => thrown,
    );
    expect([BackupFileError, WrongPasswordError]).toContain(error?.constructor);
  }

  test('a flipped bit in the header is refused', () =>
    withUnlockedApp(fixtureDisk, (app) => {
      const headerLength = Buffer.from(intactBackup).indexOf('"ciphertext"');
      return fc.assert(
        fc.asyncProperty(fc.nat(headerLength * 8 - 1), (bitIndex) =>
          expectRefusal(app, flipBit(intactBackup, bitIndex)),
        ),
        { numRuns: 60 },
      );
    }));

  test('two swapped segments are refused', () =>
    withUnlockedApp(fixtureDisk, async (app) => {
      await saveNoteWithMedia(app, 'video', createMediaBytes(3 * SEGMENT_PLAINTEXT_LENGTH));
      const envelope = JSON.parse(Buffer.from((await exportBackup(app)).bytes).toString());
      const [first, second, third, last] = envelope.ciphertext.match(/.{1,1048576}/g);
      const swappedText = JSON.stringify({ ...envelope, ciphertext: first + third + second + last });
      await expectRefusal(app, new Uint8Array(Buffer.from(swappedText)));
    }));
});
