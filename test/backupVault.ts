import { createHash } from 'node:crypto';

import { attachmentType } from '../src/core/attachments/attachment';
import { AttachmentFiles } from '../src/core/attachments/attachmentFiles';
import { readBackupContents } from '../src/core/backup/backupContents';
import { BackupExporter } from '../src/core/backup/backupExporter';
import { inspectBackupFile, unlockBackup } from '../src/core/backup/backupFile';
import { BackupImporter } from '../src/core/backup/backupImporter';
import { createId } from '../src/core/crypto/ids';
import { createMemorySource } from '../src/core/files/fileAccess';
import { NoteLockService } from '../src/core/notes/noteLockService';
import { NoteService } from '../src/core/notes/noteService';
import { ENTITY_TYPES } from '../src/core/storage/entityTypes';
import { createDocument } from './records';
import { executeSql, restartTestVault } from './testVault';

// Functions that take `context` expect the result of `createTestVault`.

export const BACKUP_PASSWORD = 'backup password 1';
export const NOTE_PASSWORD = 'abc12345';

export function createMediaBytes(length) {
  return new Uint8Array(length).map((_, index) => index % 251);
}

/** Saves a note that holds one video, and resolves to the video's attachment record. */
export function saveNoteWithMedia({ vault, ports }, noteId, bytes = createMediaBytes(100), text = 'Body') {
  const files = vault.getService(AttachmentFiles);
  return files.withLease(async () => {
    const { fileName, sizeBytes, key } = await files.encryptToFile(createMemorySource(bytes));
    const id = createId(ports.crypto);
    const attachment = { id, noteId, fileName, sizeBytes, createdAt: 1, updatedAt: 1 };
    const media = [
      { attachmentId: id, key, kind: 'video', mimeType: 'video/mp4', width: 4, height: 3, thumbnail: null },
    ];
    await vault
      .getService(NoteService)
      .saveNote(
        { noteId, key: null },
        { title: `Title of ${noteId}`, content: { document: createDocument(text), media } },
        { attachments: [attachment], keepsVersion: true },
      );
    return attachment;
  });
}

export async function lockNote({ vault, session }, noteId, mode) {
  const locks = vault.getService(NoteLockService);
  if (mode === 'biometric') await session.credentials.enableBiometric(vault, 'prompt');
  const lock = await (mode === 'password'
    ? locks.createPasswordLock(noteId, NOTE_PASSWORD)
    : locks.createBiometricLock(noteId, 'prompt'));
  await locks.changeLock({ noteId, key: null }, lock);
}

/** Resolves to the plaintext of the note's first photo or video. */
export async function readNoteMedia({ vault, store }, noteId, noteKey = null) {
  const { content } = await vault.getService(NoteService).readNote({ noteId, key: noteKey });
  const [{ attachmentId, key }] = content.media;
  const { fileName } = await store.getRecord(attachmentType, attachmentId);
  const chunks = [];
  const sink = { writeBytes: async (bytes) => void chunks.push(bytes) };
  await vault.getService(AttachmentFiles).decryptFile({ fileName, key }, sink);
  return Buffer.concat(chunks);
}

export async function exportBackup({ vault, ports }, options = {}) {
  const backup = await vault.getService(BackupExporter).exportBackup(BACKUP_PASSWORD, options);
  return { ...backup, bytes: await ports.fileSystem.readFile(backup.uri) };
}

export async function openBackup({ session, ports }, bytes, password = BACKUP_PASSWORD) {
  const uri = ports.fileSystem.getFileUri('temporary', 'picked');
  await ports.fileSystem.writeFile(uri, bytes);
  const backup = await unlockBackup(ports, session.throttle, await inspectBackupFile(ports, uri), password);
  return readBackupContents(ports, backup);
}

export async function replaceVault(context, bytes, password = BACKUP_PASSWORD) {
  await context.vault.getService(BackupImporter).replaceVault(await openBackup(context, bytes, password));
}

export async function mergeBackup(context, bytes) {
  const importer = context.vault.getService(BackupImporter);
  return importer.mergeBackup(await importer.previewMerge(await openBackup(context, bytes)));
}

/** Every entity by type name. An attachment has the digest of its file instead of its device-local name. */
export async function readVaultState({ vault, store, ports }) {
  const state = {};
  for (const type of ENTITY_TYPES) {
    state[type.name] = [];
    for await (const batch of store.scanRecords(type))
      state[type.name].push(...batch.map((row) => row.record));
  }
  for (const attachment of state.attachment) {
    const bytes = await ports.fileSystem.readFile(
      vault.getService(AttachmentFiles).getUri(attachment.fileName),
    );
    attachment.fileDigest = createHash('sha256').update(bytes).digest('hex');
    delete attachment.fileName;
  }
  return state;
}

/** Resolves to the context of the next launch. */
/** Destroys the record's row and its copy. */
export async function damageRecord({ ports }, id) {
  await executeSql(ports, 'DELETE FROM record_pages');
  await executeSql(ports, 'UPDATE records SET ciphertext = zeroblob(64) WHERE id = ?', [id]);
  return restartTestVault(ports);
}

export async function damageFile({ ports }, { fileName }) {
  const bytes = await ports.fileSystem.readFile(ports.fileSystem.getFileUri('attachments', fileName));
  bytes[20] ^= 1;
}
