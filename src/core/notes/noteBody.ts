import type { SecretKey } from '../crypto/secretKey';
import type { CryptoPort } from '../ports/crypto';
import { type NoteBody, type NoteContent, noteContentSchema } from './note';

export type NoteKey = SecretKey<'note'>;

/** A note id with the key that its gate released. `key` is null for a note without a lock. */
export interface NoteAccess {
  noteId: string;
  key: NoteKey | null;
}

export class NoteLockedError extends Error {
  override name = 'NoteLockedError';

  constructor(noteId: string) {
    super(`The note with id ${noteId} is locked and key is null`);
  }
}

/** A note and its versions share this value, so a body becomes a version without re-encryption. */
function getAssociatedData(noteId: string): string {
  return `note/${noteId}/content`;
}

export async function encodeBody(
  crypto: CryptoPort,
  { noteId, key }: NoteAccess,
  content: NoteContent,
): Promise<NoteBody> {
  if (!key) return { content };
  // The record store cannot validate ciphertext, and invalid content could not be decoded again.
  const encrypted = await key.encryptJson(noteContentSchema.parse(content), getAssociatedData(noteId));
  return { ciphertext: crypto.encodeBase64(encrypted) };
}

/** Throws `NoteLockedError` or `DecryptionError`. */
export async function decodeBody(
  crypto: CryptoPort,
  { noteId, key }: NoteAccess,
  body: NoteBody,
): Promise<NoteContent> {
  if ('content' in body) return body.content;
  if (!key) throw new NoteLockedError(noteId);
  const encrypted = crypto.decodeBase64(body.ciphertext);
  return noteContentSchema.parse(await key.decryptJson(encrypted, getAssociatedData(noteId)));
}
