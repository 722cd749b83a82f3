import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { createId } from '../../core/crypto/ids';
import { folderType } from '../../core/notes/folder';
import { NOTE_COLORS, noteType } from '../../core/notes/note';
import type { NoteProperties } from '../../core/notes/noteService';
import { idSchema } from '../../core/storage/recordType';
import { usePorts } from '../shell/appContext';
import { UnavailableScreen } from '../shell/UnavailableScreen';
import { useStoreValue, useSummary } from '../shell/vaultHooks';
import { NoteEditor } from './editor/NoteEditor';
import { NoteGate } from './lock/NoteGate';
import { useNoteSession } from './useNoteSession';

interface NoteContainerProps {
  noteId: string;
  newNoteProperties: NoteProperties | null;
}

function NoteContainer({ noteId, newNoteProperties }: NoteContainerProps) {
  const summary = useSummary(noteType, noteId);
  const isDamaged = useStoreValue((store) => store.getDamagedRecords().some(({ id }) => id === noteId));
  const isMissing = summary ? summary.deletedAt !== null : newNoteProperties === null;
  const isLocked = summary !== undefined && summary.lockMode !== 'none';
  const { session, isUnreadable, openNote } = useNoteSession(
    noteId,
    newNoteProperties,
    !isMissing && !isLocked,
  );

  if (session) return <NoteEditor session={session} />;
  if (isDamaged || isUnreadable) return <UnavailableScreen status="damaged" />;
  if (isMissing) return <UnavailableScreen status="missing" />;
  if (isLocked) return <NoteGate note={summary} onRelease={openNote} />;
  return <UnavailableScreen status="loading" />;
}

export function NoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteContainer key={id} noteId={id} newNoteProperties={null} />;
}

type NewNoteParameters = { id?: string; folderId?: string; color?: string };

/** Writes the new id into its route, so that the same note reopens after a lock. */
export function NewNoteScreen() {
  const { crypto } = usePorts();
  const navigation = useNavigation<{ setParams(parameters: NewNoteParameters): void }>();
  const parameters = useLocalSearchParams<NewNoteParameters>();
  const [noteId] = useState(() => idSchema.safeParse(parameters.id).data ?? createId(crypto));
  const folderId = useSummary(folderType, parameters.folderId)?.id ?? null;
  const color = NOTE_COLORS.find((candidate) => candidate === parameters.color) ?? 'none';

  useEffect(() => {
    if (parameters.id !== noteId) navigation.setParams({ id: noteId });
  }, [navigation, noteId, parameters.id]);

  return <NoteContainer noteId={noteId} newNoteProperties={{ folderId, color, isPinned: false }} />;
}
