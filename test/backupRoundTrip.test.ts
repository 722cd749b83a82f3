import fc from 'fast-check';

import { readBackupContents } from '../src/core/backup/backupContents';
import { BackupExporter, createBackupKey } from '../src/core/backup/backupExporter';
import { inspectBackupFile } from '../src/core/backup/backupFile';
import { BackupImporter } from '../src/core/backup/backupImporter';
import { SEGMENT_PLAINTEXT_LENGTH } from '../src/core/crypto/segmentedEncryption';
import { categoryType } from '../src/core/entries/category';
import { entryType } from '../src/core/entries/entry';
import { folderType } from '../src/core/notes/folder';
import { noteType } from '../src/core/notes/note';
import { otpAccountType } from '../src/core/otp/otpAccount';
import { ENTITY_TYPES } from '../src/core/storage/entityTypes';
import { taskType } from '../src/core/tasks/task';
import { BACKUP_PASSWORD, createMediaBytes, readVaultState, saveNoteWithMedia } from './backupVault';
import {
  createCard,
  createFolder,
  createIdentity,
  createLogin,
  createNote,
  createOtpAccount,
  createTask,
  putRecords,
} from './records';
import { createTestVault } from './testVault';

const IMPORT_TIME_MS = 1_800_000_000_000;

/** Includes control characters and lone surrogates. */
const textUnit = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', '\\', '\0', '\n', '\ud800', '\ufeff', 'a'),
);
const text = fc.string({ unit: textUnit });
const name = fc.string({ unit: textUnit, minLength: 1, maxLength: 10 });
const timestamp = fc.integer({ min: -8.64e15, max: 8.64e15 });
const base64 = fc.base64String({ minLength: 4 });
const entity = { createdAt: timestamp, updatedAt: timestamp };
const trashable = { ...entity, deletedAt: fc.option(timestamp, { freq: 2 }) };
const entryFields = {
  ...trashable,
  title: text,
  notes: text,
  isFavorite: fc.boolean(),
  categoryId: fc.constantFrom(null, 'banking', '__proto__'),
  customFields: fc.array(fc.record({ name: text, value: text, isHidden: fc.boolean() }), { maxLength: 3 }),
};
const lock = fc.oneof(
  fc.record({ mode: fc.constant('biometric'), keystoreWrappedKey: base64, recoveryKey: base64 }),
  fc.record({
    mode: fc.constant('password'),
    wrappedKey: base64,
    kdf: base64.map((salt) => ({ name: 'PBKDF2-SHA256', salt, iterationCount: 600_000 })),
  }),
);
const noteFields = {
  ...trashable,
  title: text,
  isPinned: fc.boolean(),
  folderId: fc.constantFrom(null, 'folder'),
};

function createList(...variants) {
  return fc.array(fc.oneof(...variants.map(([createRecord, fields]) => fc.record(fields).map(createRecord))));
}

const vaultArbitrary = fc.record({
  category: fc.record({ ...entity, id: fc.constant('__proto__'), name, icon: text, sortOrder: fc.integer() }),
  folder: fc.record({ ...entity, id: fc.constant('folder'), name }).map(createFolder),
  entries: createList(
    [
      createLogin,
      {
        ...entryFields,
        username: text,
        password: text,
        url: text,
        passwordHistory: fc.array(fc.record({ password: text, replacedAt: timestamp }), { maxLength: 3 }),
      },
    ],
    [createCard, { ...entryFields, holder: text, number: text, securityCode: text }],
    [createIdentity, { ...entryFields, fullName: text, documentNumber: text }],
  ),
  accounts: createList([
    createOtpAccount,
    { ...trashable, issuer: text, label: text, secret: fc.stringMatching(/^[A-Z2-7]{2,64}$/) },
  ]),
  notes: createList(
    [createNote, { ...noteFields, text }],
    [createNote, { ...noteFields, lock, body: fc.record({ ciphertext: base64 }) }],
  ),
  tasks: createList([createTask, { ...trashable, title: name, details: text, dueAt: fc.option(timestamp) }]),
  mediaSizes: fc.array(
    fc.oneof(
      { arbitrary: fc.nat(5000), weight: 5 },
      fc.integer({ min: SEGMENT_PLAINTEXT_LENGTH - 1, max: SEGMENT_PLAINTEXT_LENGTH + 1 }),
    ),
    { maxLength: 3 },
  ),
});

async function fillVault(context, { category, folder, entries, accounts, notes, tasks, mediaSizes }) {
  const { store } = context;
  await store.transact((transaction) => {
    for (const type of ENTITY_TYPES.filter((entityType) => entityType !== categoryType)) {
      for (const { id } of store.getSummaries(type)) transaction.deleteRecord(type, id);
    }
  });
  await putRecords(store, categoryType, [category]);
  await putRecords(store, folderType, [folder]);
  await putRecords(store, entryType, entries);
  await putRecords(store, otpAccountType, accounts);
  await putRecords(store, noteType, notes);
  await putRecords(store, taskType, tasks);
  for (const sizeBytes of mediaSizes) await saveNoteWithMedia(context, 'media', createMediaBytes(sizeBytes));
}

test('export then Replace reproduces any vault, except that the trash period restarts', async () => {
  // The target keeps the previous run's vault, so every Replace also has something to delete.
  const [source, target] = await Promise.all([createTestVault(), createTestVault()]);
  target.ports.clock.getCurrentTimeMs = () => IMPORT_TIME_MS;
  const backupKey = await createBackupKey(source.ports.crypto, BACKUP_PASSWORD);
  const uri = source.ports.fileSystem.getFileUri('exports', 'backup.vaultbak');

  await fc.assert(
    fc.asyncProperty(vaultArbitrary, async (generatedVault) => {
      await fillVault(source, generatedVault);
      await source.vault.getService(BackupExporter).writeBackup(uri, backupKey);
      await target.ports.fileSystem.writeFile(uri, await source.ports.fileSystem.readFile(uri));
      const backup = { ...(await inspectBackupFile(target.ports, uri)), key: backupKey.key };
      await target.vault
        .getService(BackupImporter)
        .replaceVault(await readBackupContents(target.ports, backup));

      const expectedState = await readVaultState(source);
      for (const record of Object.values(expectedState).flat()) {
        if (typeof record.deletedAt === 'number') record.deletedAt = IMPORT_TIME_MS;
      }
      expect(await readVaultState(target)).toEqual(expectedState);
    }),
    { numRuns: 40 },
  );
});
