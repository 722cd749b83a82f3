import History from 'lucide-react-native/icons/history';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { noteType } from '../../../core/notes/note';
import type { NoteSession } from '../../../core/notes/noteSession';
import { showMenu } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';
import { goBack } from '../../shell/navigation';
import { useAction } from '../../shell/useAction';
import { useMoveToTrash } from '../../shell/useMoveToTrash';
import { useSummary, useVault } from '../../shell/vaultHooks';
import { useLockActions } from '../lock/useLockActions';
import { chooseVersion } from './VersionHistory';

export function useNoteMenu(session: NoteSession) {
  const { t } = useTranslation();
  const { store } = useVault();
  const summary = useSummary(noteType, session.noteId);
  const initialProperties = useStore(session.state, (state) => state.initialProperties);
  const { isPinned } = summary ?? initialProperties;
  const lockActions = useLockActions(session);
  const moveToTrash = useMoveToTrash('note');

  const [togglePin] = useAction(() => session.updateProperties({ isPinned: !isPinned }));
  const [showVersions] = useAction(async () => {
    const revision = await chooseVersion(session);
    if (!revision) return;
    await session.restoreRevision(revision);
    showToast(t('notes.versions.restored'));
  });
  const [deleteNote] = useAction(async () => {
    await session.saveEdits();
    if (store.getSummary(noteType, session.noteId)) await moveToTrash([session.noteId]);
    goBack();
  });

  return {
    showLockMenu: () => showMenu({ actions: lockActions }),
    showNoteMenu: () =>
      showMenu({
        actions: [
          {
            title: t(isPinned ? 'notes.unpin' : 'notes.pin'),
            icon: isPinned ? PinOff : Pin,
            onPress: togglePin,
          },
          ...lockActions,
          { title: t('notes.versions.title'), icon: History, onPress: showVersions },
          { title: t('common.moveToTrash'), icon: Trash2, isDestructive: true, onPress: deleteNote },
        ],
      }),
  };
}
