import { z } from 'zod';

import { passwordWrappedKeySchema } from '../crypto/passwordKeys';
import { createSearchText } from '../search/searchText';
import { entityFields, idSchema, type RecordType, trashableEntityFields } from '../storage/recordType';
import { getMaskedText, type RichTextNode, richTextNodeSchema } from './richText';

export const NOTE_COLORS = ['none', 'red', 'orange', 'yellow', 'green', 'blue', 'purple'] as const;
export const MAX_NOTE_TITLE_LENGTH = 500;
const SNIPPET_LENGTH = 140;

/** An attachment record id and the Base64 key of its file. */
const attachmentReferenceSchema = z.object({ attachmentId: idSchema, key: z.base64() });

export const noteMediaSchema = attachmentReferenceSchema.extend({
  kind: z.enum(['image', 'video']),
  mimeType: z.string().regex(/^(image|video)\/[\w.+-]+$/),
  /** Only the ratio is used. Imported media has the dimensions of its thumbnail. */
  width: z.number().positive().nullable(),
  height: z.number().positive().nullable(),
  /** A small JPEG, stored as an attachment of its own. */
  thumbnail: attachmentReferenceSchema.nullable(),
});

export const noteContentSchema = z.object({ document: richTextNodeSchema, media: z.array(noteMediaSchema) });

/** In a locked note, `ciphertext` is the Base64 of the `NoteContent` encrypted under the note key. */
const noteBodySchema = z.union([
  z.object({ content: noteContentSchema }),
  z.object({ ciphertext: z.base64() }),
]);

const noteLockSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('none') }),
  passwordWrappedKeySchema.extend({ mode: z.literal('password') }),
  z.object({
    mode: z.literal('biometric'),
    /** The note key under the keystore key. Stale after a new enrolment or on a new phone. */
    keystoreWrappedKey: z.base64(),
    /** The second copy of the note key, which the record's encryption keeps under the vault key. */
    recoveryKey: z.base64(),
  }),
]);

const noteSchema = z
  .object({
    ...trashableEntityFields,
    title: z.string(),
    folderId: idSchema.nullable(),
    color: z.enum(NOTE_COLORS),
    isPinned: z.boolean(),
    lock: noteLockSchema,
    body: noteBodySchema,
  })
  .refine((note) => (note.lock.mode === 'none') === 'content' in note.body, { path: ['body'] });

const noteVersionSchema = z.object({
  ...entityFields,
  noteId: idSchema,
  title: z.string(),
  body: noteBodySchema,
});

export type AttachmentReference = z.infer<typeof attachmentReferenceSchema>;
export type NoteMedia = z.infer<typeof noteMediaSchema>;
export type NoteContent = z.infer<typeof noteContentSchema>;
export type NoteBody = z.infer<typeof noteBodySchema>;
export type NoteLock = z.infer<typeof noteLockSchema>;
export type NoteColor = (typeof NOTE_COLORS)[number];
export type Note = z.infer<typeof noteSchema>;
export type NoteVersion = z.infer<typeof noteVersionSchema>;

export interface NoteSummary extends Omit<Note, 'lock' | 'body'> {
  lockMode: NoteLock['mode'];
  /** Empty for a locked note. */
  snippet: string;
  /** The attachment id of the first picture or video. Null for a locked note. */
  coverId: string | null;
  /** Covers the title only. */
  searchText: string;
}

export function getMediaKind(mimeType: string): NoteMedia['kind'] {
  return mimeType.startsWith('video/') ? 'video' : 'image';
}

function createSnippet(document: RichTextNode): string {
  // The slice may end in the first half of a surrogate pair.
  return getMaskedText(document)
    .replace(/\n\s+/g, '\n')
    .trim()
    .slice(0, SNIPPET_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

/** Orders pinned notes first, then the most recently edited. */
function compareNotes(first: NoteSummary, second: NoteSummary): number {
  return Number(second.isPinned) - Number(first.isPinned) || second.updatedAt - first.updatedAt;
}

export const noteType: RecordType<Note, NoteSummary> = {
  name: 'note',
  schema: noteSchema,
  summaryVersion: 2,
  compareSummaries: compareNotes,
  summarize: ({ lock, body, ...note }) => ({
    ...note,
    lockMode: lock.mode,
    snippet: 'content' in body ? createSnippet(body.content.document) : '',
    coverId: 'content' in body ? (body.content.media[0]?.attachmentId ?? null) : null,
    searchText: createSearchText([note.title]),
  }),
};

export const noteVersionType: RecordType<NoteVersion, Pick<NoteVersion, 'id' | 'noteId' | 'createdAt'>> = {
  name: 'noteVersion',
  schema: noteVersionSchema,
  summaryVersion: 1,
  summarize: ({ id, noteId, createdAt }) => ({ id, noteId, createdAt }),
};
