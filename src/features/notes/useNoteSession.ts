import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { DecryptionError } from '../../core/crypto/secretKey';
import type { NoteKey } from '../../core/notes/noteBody';
import type { NoteProperties } from '../../core/notes/noteService';
import type { NoteSession } from '../../core/notes/noteSession';
import { NoteSessionRegistry } from '../../core/notes/noteSessionRegistry';
import { DamagedRecordError } from '../../core/storage/errors';
import { useErrorReporter } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';

/** A session that cannot save stays open and keeps retrying until the vault locks. */
function closeInBackground(session: NoteSession): void {
  session.closeSession().catch(() => undefined);
}

/**
 * Holds the screen's session until it unmounts. When another screen takes over the note, `session`
 * becomes null, and the note opens again once this screen has the focus.
 */
export function useNoteSession(
  noteId: string,
  newNoteProperties: NoteProperties | null,
  opensWithoutKey: boolean,
) {
  const registry = useService(NoteSessionRegistry);
  const reportError = useErrorReporter();
  const isFocused = useIsFocused();
  const [session, setSession] = useState<NoteSession | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const isMountedRef = useRef(false);

  function openNote(key: NoteKey | null): Promise<void> {
    return registry.openSession({ noteId, key }, newNoteProperties).then(
      (newSession) => (isMountedRef.current ? setSession(newSession) : closeInBackground(newSession)),
      (error: unknown) => {
        if (error instanceof DamagedRecordError || error instanceof DecryptionError) setIsUnreadable(true);
        else reportError(error);
      },
    );
  }

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const openWithoutKey = useEffectEvent(() => void openNote(null));
  useEffect(() => {
    if (!session && isFocused && opensWithoutKey) openWithoutKey();
  }, [session, isFocused, opensWithoutKey]);

  useEffect(() => {
    if (!session) return;
    const unsubscribe = session.state.subscribe(({ isClosed }) => isClosed && setSession(null));
    return () => {
      unsubscribe();
      closeInBackground(session);
    };
  }, [session]);

  return { session, isUnreadable, openNote };
}
