import {
  attachFile,
  createOpenNote,
  NOTE_ID,
  NOTE_PASSWORD,
  openSession,
  readText,
  saveText,
} from '../../../test/notes';
import { createDocument, createNote, putRecords } from '../../../test/records';
import { MASTER_PASSWORD, restartTestVault } from '../../../test/testVault';
import { attachmentType } from '../attachments/attachment';
import { AttachmentFiles } from '../attachments/attachmentFiles';
import { WrongPasswordError } from '../crypto/passwordKeys';
import { DecryptionError, KeyDestroyedError } from '../crypto/secretKey';
import { BiometricError } from '../session/credentials';
import { LockoutError } from '../session/passwordThrottle';
import { noteType, noteVersionType } from './note';
import { NoteLockedError } from './noteBody';
import { NO_LOCK, StaleKeystoreWrapError } from './noteLockService';
import { getPlainText } from './richText';

/** The note has a picture, the version "old secret" and the text "new secret". */
async function createPasswordLockedNote() {
  const note = await createOpenNote('old secret');
  const media = await attachFile(note);
  note.session.setDocument({
    type: 'doc',
    content: [...createDocument('new secret').content, ...note.session.draft.getDocument().content],
  });
  const keyedLock = await note.locks.createPasswordLock(NOTE_ID, NOTE_PASSWORD);
  await note.session.changeLock(keyedLock);
  return { ...note, media, key: keyedLock.key };
}

async function createBiometricLockedNote() {
  const note = await createOpenNote('secret');
  await note.vaultSession.credentials.enableBiometric(note.vault, 'prompt');
  await note.session.changeLock(await note.locks.createBiometricLock(NOTE_ID, 'prompt'));
  await note.session.closeSession();
  return note;
}

describe('a holder of the vault key alone', () => {
  let note, vault;
  beforeAll(async () => {
    note = await createPasswordLockedNote();
    ({ vault } = await restartTestVault(note.ports));
  });

  test('finds no text or file key in any record or summary', async () => {
    const values = [];
    for (const type of [noteType, noteVersionType, attachmentType]) {
      for await (const batch of vault.store.scanRecords(type))
        values.push(batch, vault.store.getSummaries(type));
    }
    const json = JSON.stringify(values);
    expect(json.match(/"ciphertext"/g)).toHaveLength(2);
    for (const secret of ['secret', note.media.key, note.media.thumbnail.key, note.key.exportKey()]) {
      expect(json).not.toContain(secret);
    }
  });

  test('cannot decrypt the body', async () => {
    await expect(readText(vault)).rejects.toThrow(NoteLockedError);
    await expect(readText(vault, vault.key)).rejects.toThrow(DecryptionError);
  });

  test('cannot decrypt a version', async () => {
    const [{ id }] = note.notes.getVersions(NOTE_ID);
    expect(await note.notes.readVersion({ noteId: NOTE_ID, key: vault.key }, id)).toBeNull();
  });

  test('cannot decrypt the media', async () => {
    const { fileName } = vault.store.getSummary(attachmentType, note.media.attachmentId);
    const file = { fileName, key: vault.key.exportKey() };
    await expect(
      vault.getService(AttachmentFiles).decryptFile(file, { writeBytes: jest.fn() }),
    ).rejects.toThrow(DecryptionError);
  });

  test('sees no snippet or cover', () => {
    expect(vault.store.getSummary(noteType, NOTE_ID)).toMatchObject({ snippet: '', coverId: null });
  });

  test('cannot overwrite the body or remove the lock', async () => {
    const access = { noteId: NOTE_ID, key: null };
    await expect(note.notes.saveNote(access, note.session.draft.getRevision())).rejects.toThrow(
      NoteLockedError,
    );
    await expect(note.locks.changeLock(access, NO_LOCK)).rejects.toThrow(NoteLockedError);
  });
});

describe('a password lock', () => {
  test('opens body and versions with the password', async () => {
    const { vault, locks, notes } = await createPasswordLockedNote();
    const session = await openSession(vault, await locks.releaseKeyWithPassword(NOTE_ID, NOTE_PASSWORD));
    const version = await session.readVersion(notes.getVersions(NOTE_ID)[0].id);
    expect(getPlainText(session.draft.getDocument())).toContain('new secret');
    expect(getPlainText(version.content.document)).toBe('old secret');
  });

  test('does not open with the master password', async () => {
    const { locks } = await createPasswordLockedNote();
    await expect(locks.releaseKeyWithPassword(NOTE_ID, MASTER_PASSWORD)).rejects.toThrow(WrongPasswordError);
    await expect(locks.releaseKeyWithMasterPassword(NOTE_ID, MASTER_PASSWORD)).rejects.toThrow('lock.mode');
  });

  test('blocks the sixth attempt', async () => {
    const { locks } = await createPasswordLockedNote();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await expect(locks.releaseKeyWithPassword(NOTE_ID, 'wrong')).rejects.toThrow(WrongPasswordError);
    }
    await expect(locks.releaseKeyWithPassword(NOTE_ID, NOTE_PASSWORD)).rejects.toThrow(LockoutError);
  });

  test('rejects a password of 7 characters', async () => {
    const { locks } = await createOpenNote();
    await expect(locks.createPasswordLock(NOTE_ID, '1234567')).rejects.toThrow(RangeError);
  });

  test('rejects a body that was copied to another note id', async () => {
    const { store, notes, key } = await createPasswordLockedNote();
    await putRecords(store, noteType, [{ ...(await store.getRecord(noteType, NOTE_ID)), id: 'copy' }]);
    await expect(notes.readNote({ noteId: 'copy', key })).rejects.toThrow(DecryptionError);
  });

  test('encrypts later saves', async () => {
    const { session, store } = await createPasswordLockedNote();
    await saveText(session, 'later secret');
    expect(Object.keys((await store.getRecord(noteType, NOTE_ID)).body)).toEqual(['ciphertext']);
  });

  test('refuses a save under a key that another lock has replaced', async () => {
    const { session, vault, locks, key } = await createPasswordLockedNote();
    const nextLock = await locks.createPasswordLock(NOTE_ID, 'another password');
    await locks.changeLock({ noteId: NOTE_ID, key }, nextLock);
    await expect(saveText(session, 'stale')).rejects.toThrow(DecryptionError);
    session.discardEdits();
    expect(await readText(vault, nextLock.key)).toContain('new secret');
  });

  test('removal decrypts the body and the versions', async () => {
    const { session, vault, notes } = await createPasswordLockedNote();
    await session.changeLock(NO_LOCK);
    const version = await notes.readVersion({ noteId: NOTE_ID, key: null }, notes.getVersions(NOTE_ID)[0].id);
    expect(await readText(vault)).toContain('new secret');
    expect(getPlainText(version.content.document)).toBe('old secret');
  });

  test('a failed change keeps the previous lock', async () => {
    const { session, ports, vault, key } = await createPasswordLockedNote();
    ports.database.isDiskFull = true;
    await expect(session.changeLock(NO_LOCK)).rejects.toThrow();
    ports.database.isDiskFull = false;
    await saveText(session, 'later secret');
    expect(await readText(vault, key)).toBe('later secret');
  });

  test.each([
    ['closing the note', ({ session }) => session.closeSession()],
    ['locking the vault', ({ vaultSession }) => vaultSession.lockVault()],
  ])('%s destroys the note key', async (_name, close) => {
    const note = await createPasswordLockedNote();
    await close(note);
    expect(() => note.key.exportKey()).toThrow(KeyDestroyedError);
  });
});

describe('a biometric lock', () => {
  test('opens with the biometric', async () => {
    const { vault, locks } = await createBiometricLockedNote();
    expect(await readText(vault, await locks.releaseKeyWithBiometric(NOTE_ID, 'prompt'))).toBe('secret');
  });

  test('stays closed when the prompt is cancelled', async () => {
    const { ports, locks } = await createBiometricLockedNote();
    ports.keystore.promptResult = 'cancelled';
    await expect(locks.releaseKeyWithBiometric(NOTE_ID, 'prompt')).rejects.toThrow(BiometricError);
  });

  test('stays closed for a wrong master password', async () => {
    const { locks } = await createBiometricLockedNote();
    await expect(locks.releaseKeyWithMasterPassword(NOTE_ID, 'wrong')).rejects.toThrow(WrongPasswordError);
  });

  test('opens with the master password after a new enrolment', async () => {
    const { ports, vault, locks } = await createBiometricLockedNote();
    await ports.keystore.enrollNewFingerprint();
    await expect(locks.releaseKeyWithBiometric(NOTE_ID, 'prompt')).rejects.toThrow(BiometricError);
    expect(await readText(vault, await locks.releaseKeyWithMasterPassword(NOTE_ID, MASTER_PASSWORD))).toBe(
      'secret',
    );
  });

  test('one master password entry re-wraps every note for a new keystore key', async () => {
    const { vault, vaultSession, store, locks } = await createBiometricLockedNote();
    await putRecords(store, noteType, [createNote({ id: 'other' })]);
    await locks.changeLock(
      { noteId: 'other', key: null },
      await locks.createBiometricLock('other', 'prompt'),
    );
    await vaultSession.credentials.enableBiometric(vault, 'prompt');
    await expect(locks.releaseKeyWithBiometric('other', 'prompt')).rejects.toThrow(StaleKeystoreWrapError);
    await locks.releaseKeyWithMasterPassword('other', MASTER_PASSWORD);
    expect(await readText(vault, await locks.releaseKeyWithBiometric(NOTE_ID, 'prompt'))).toBe('secret');
  });
});
