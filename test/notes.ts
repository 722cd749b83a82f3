import { noteType } from '../src/core/notes/note';
import { NoteLockService } from '../src/core/notes/noteLockService';
import { DEFAULT_NOTE_PROPERTIES, NoteService } from '../src/core/notes/noteService';
import { NoteSessionRegistry } from '../src/core/notes/noteSessionRegistry';
import { createMediaNode, getPlainText } from '../src/core/notes/richText';
import { createDocument, createNote, putRecords } from './records';
import { createTestVault } from './testVault';

export const NOTE_ID = 'note-1';
export const NOTE_PASSWORD = 'abc12345';

export function openSession(vault, key = null) {
  return vault.getService(NoteSessionRegistry).openSession({ noteId: NOTE_ID, key });
}

/** A vault with the note `NOTE_ID` open. Without `text`, the note is new and has no record. */
export async function createOpenNote(text = undefined) {
  const { ports, session: vaultSession, vault, store } = await createTestVault();
  if (text) await putRecords(store, noteType, [createNote({ id: NOTE_ID, text })]);
  const session = await vault
    .getService(NoteSessionRegistry)
    .openSession({ noteId: NOTE_ID, key: null }, text ? null : DEFAULT_NOTE_PROPERTIES);
  const notes = vault.getService(NoteService);
  return { ports, vaultSession, vault, store, session, notes, locks: vault.getService(NoteLockService) };
}

export function saveText(session, text) {
  session.setDocument(createDocument(text));
  return session.saveEdits();
}

export async function readText(vault, key = null) {
  const { content } = await vault.getService(NoteService).readNote({ noteId: NOTE_ID, key });
  return getPlainText(content.document);
}

/** Attaches a file and reports its node, as the editor does. */
export async function attachFile({ ports, session }, bytes = Uint8Array.of(1, 2, 3), mimeType = 'image/png') {
  const attachmentId = await session.attachMedia(await ports.media.createFile({ mimeType, bytes }));
  session.setDocument({ type: 'doc', content: [createMediaNode(attachmentId)] });
  await session.saveEdits();
  return session.draft.getMedia(attachmentId);
}
