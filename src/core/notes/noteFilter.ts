import type { NoteColor, NoteSummary } from './note';

/** An undefined field matches every note. A null `folderId` is "No folder". */
export interface NoteFilter {
  folderId?: string | null;
  color?: NoteColor;
}

/** A note whose folder is not in `folderIds`, as after a merge, counts as having none. */
export function applyNoteFilter(
  notes: readonly NoteSummary[],
  { folderId, color }: NoteFilter,
  folderIds: ReadonlySet<string>,
): readonly NoteSummary[] {
  const getFolderId = (note: NoteSummary) =>
    note.folderId !== null && folderIds.has(note.folderId) ? note.folderId : null;
  return notes.filter(
    (note) =>
      (folderId === undefined || getFolderId(note) === folderId) &&
      (color === undefined || note.color === color),
  );
}
