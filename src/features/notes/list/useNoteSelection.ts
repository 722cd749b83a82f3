import { useCallback, useMemo, useState } from 'react';

import type { NoteSummary } from '../../../core/notes/note';
import { usePorts } from '../../shell/appContext';

/** Only `visibleNotes` count as selected, so an action never reaches a note that a filter hides. */
export function useNoteSelection(visibleNotes: readonly NoteSummary[]) {
  const { system } = usePorts();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedNotes = useMemo(
    () => visibleNotes.filter(({ id }) => markedIds.has(id)),
    [visibleNotes, markedIds],
  );
  const selectedIds = useMemo(() => new Set(selectedNotes.map(({ id }) => id)), [selectedNotes]);

  const toggleSelection = useCallback(
    (noteId: string) => {
      system.playHaptic('selection');
      setMarkedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(noteId)) nextIds.add(noteId);
        return nextIds;
      });
    },
    [system],
  );

  return {
    selectedNotes,
    selectedIds,
    toggleSelection,
    selectAll: () => setMarkedIds(new Set(visibleNotes.map(({ id }) => id))),
    clearSelection: useCallback(() => setMarkedIds(new Set()), []),
  };
}
