import fs from 'node:fs';
import path from 'node:path';

import { createStandIns } from '../dev/standIns';
import { createMemoryStorage } from '../dev/standIns/storage';
import { NoteLockService } from '../src/core/notes/noteLockService';
import { NoteService } from '../src/core/notes/noteService';
import { NOTE_PASSWORD, readNoteMedia, readVaultState, replaceVault } from './backupVault';
import { createDocument } from './records';
import { createTestVault, MASTER_PASSWORD, restartTestVault } from './testVault';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format-1');
const FIXTURE_PASSWORD = 'correct horse battery';

function readFixture(relativePath) {
  return fs.readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}

async function openFrozenVault() {
  const storage = createMemoryStorage();
  await storage.writeValue('database', new Uint8Array(readFixture('vault/vault.sqlite')));
  const ports = createStandIns(storage);
  for (const fileName of fs.readdirSync(path.join(FIXTURE_DIRECTORY, 'vault/attachments'))) {
    const bytes = new Uint8Array(readFixture(`vault/attachments/${fileName}`));
    await ports.fileSystem.writeFile(ports.fileSystem.getFileUri('attachments', fileName), bytes);
  }
  return restartTestVault(ports, FIXTURE_PASSWORD);
}

async function importFrozenBackup() {
  const context = await createTestVault();
  await replaceVault(context, new Uint8Array(readFixture('backup.vaultbak')), FIXTURE_PASSWORD);
  return context;
}

describe.each([
  ['vault', openFrozenVault, FIXTURE_PASSWORD],
  ['backup', importFrozenBackup, MASTER_PASSWORD],
])('the format 1 %s', (_, openFixture, masterPassword) => {
  let context;
  beforeAll(async () => {
    context = await openFixture();
  });

  test('has every record', async () => {
    // An import restarts the trash period, and a later release may add fields with defaults.
    const expectedState = JSON.parse(readFixture('records.json').toString(), (key, value) =>
      key === 'deletedAt' && value !== null ? expect.any(Number) : value,
    );
    expect(await readVaultState(context)).toMatchObject(expectedState);
  });

  describe.each([
    ['note-none', async () => null],
    ['note-password', (locks) => locks.releaseKeyWithPassword('note-password', NOTE_PASSWORD)],
    ['note-biometric', (locks) => locks.releaseKeyWithMasterPassword('note-biometric', masterPassword)],
  ])('%s', (noteId, releaseKey) => {
    let key;
    beforeAll(async () => {
      key = await releaseKey(context.vault.getService(NoteLockService));
    });

    test('has its photo', async () => {
      expect(await readNoteMedia(context, noteId, key)).toEqual(readFixture('photo.png'));
    });

    test('has its earlier version', async () => {
      const notes = context.vault.getService(NoteService);
      const { content } = await notes.readVersion({ noteId, key }, notes.getVersions(noteId)[0].id);
      expect(content.document).toEqual(createDocument('First version'));
    });
  });
});
