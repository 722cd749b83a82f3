import { noteType } from '../../src/core/notes/note';
import { NoteLockService } from '../../src/core/notes/noteLockService';
import { NoteMediaService } from '../../src/core/notes/noteMediaService';
import { DEFAULT_NOTE_PROPERTIES, NoteService } from '../../src/core/notes/noteService';
import { NoteSessionRegistry } from '../../src/core/notes/noteSessionRegistry';
import { getMediaIds, createMediaNode, getPlainText } from '../../src/core/notes/richText';
import { NOTE_PASSWORD } from '../notes';
import { createDocument } from '../records';

async function passGate(app, noteId) {
  const locks = app.getService(NoteLockService);
  const lockMode = app.store.getSummary(noteType, noteId)?.lockMode;
  if (lockMode === 'password')
    return { noteId, key: await locks.releaseKeyWithPassword(noteId, NOTE_PASSWORD) };
  if (lockMode === 'biometric') return { noteId, key: await locks.releaseKeyWithBiometric(noteId, 'prompt') };
  return { noteId, key: null };
}

/** Opens the note through its gate, or starts a new one. */
export async function openNote(app, noteId) {
  const newNoteProperties = app.store.getSummary(noteType, noteId) ? null : DEFAULT_NOTE_PROPERTIES;
  return app.getService(NoteSessionRegistry).openSession(await passGate(app, noteId), newNoteProperties);
}

export async function editNote(app, noteId, edit) {
  const session = await openNote(app, noteId);
  await edit(session);
  await session.closeSession();
}

/** Replaces the text and keeps the media. */
export function typeText(session, text) {
  const mediaNodes = getMediaIds(session.draft.getDocument()).map(createMediaNode);
  session.setDocument({ type: 'doc', content: [...createDocument(text).content, ...mediaNodes] });
}

/** Attaches a picked file whose bytes are the UTF-8 of `content`. */
export async function attachMedia(app, session, content, mimeType = 'image/png') {
  const bytes = new Uint8Array(Buffer.from(content));
  return session.attachMedia(await app.ports.media.createFile({ mimeType, bytes }));
}

export async function setLockMode(app, session, lockMode) {
  const locks = app.getService(NoteLockService);
  const createLock = {
    none: () => ({ lock: { mode: 'none' }, key: null }),
    password: () => locks.createPasswordLock(session.noteId, NOTE_PASSWORD),
    biometric: () => locks.createBiometricLock(session.noteId, 'prompt'),
  }[lockMode];
  await session.changeLock(await createLock());
}

async function readFileContent(app, reference) {
  const dataUri = await app.getService(NoteMediaService).readDataUri(reference, 'image/png');
  return Buffer.from(dataUri.split(',')[1], 'base64').toString();
}

/** Decrypts all that the user can open in the note. Rejects if a version or a file is unreadable. */
export async function readWholeNote(app, noteId) {
  const notes = app.getService(NoteService);
  const access = await passGate(app, noteId);
  async function readRevision({ content }) {
    const thumbnails = content.media.flatMap(({ thumbnail }) => thumbnail ?? []);
    return {
      text: getPlainText(content.document).trim(),
      files: await Promise.all(content.media.map((media) => readFileContent(app, media))),
      thumbnails: await Promise.all(thumbnails.map((thumbnail) => readFileContent(app, thumbnail))),
    };
  }
  const versions = [];
  for (const { id } of notes.getVersions(noteId)) {
    const revision = await notes.readVersion(access, id);
    if (!revision) throw new Error(`The version with id ${id} of noteId ${noteId} is unreadable`);
    versions.push(await readRevision(revision));
  }
  return { ...(await readRevision(await notes.readNote(access))), versions };
}
