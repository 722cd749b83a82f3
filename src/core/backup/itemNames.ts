import { z } from 'zod';

import { noteType } from '../notes/note';
import type { RecordStore } from '../storage/recordStore';
import type { RecordType } from '../storage/recordType';

/** A record as the user knows it. `name` is empty when it has none, or when damage destroyed it. */
export const namedItemSchema = z.object({ type: z.string(), id: z.string(), name: z.string() });
export type NamedItem = z.infer<typeof namedItemSchema>;

interface NamedSummary {
  title?: string;
  name?: string | null;
  issuer?: string;
  label?: string;
  noteId?: string | null;
}

/** Uses the summary, which outlives damage to its record. A version or an attachment has its note's title. */
export function getNamedItem(store: RecordStore, type: RecordType, id: string): NamedItem {
  const { title, name, issuer, label, noteId } = (store.getSummary(type, id) ?? {}) as NamedSummary;
  const noteTitle = noteId ? store.getSummary(noteType, noteId)?.title : undefined;
  return { type: type.name, id, name: title || name || issuer || label || noteTitle || '' };
}
