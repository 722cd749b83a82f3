import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { t } from 'i18next';
import { useStore } from 'zustand';

import type { NoteSession } from '../../../core/notes/noteSession';
import { confirmAction } from '../../../ui/dialogs';
import { useAction } from '../../shell/useAction';

/** Holds Back until the edits are saved, and asks before dropping edits that cannot be. */
export function useLeaveGuard(session: NoteSession): void {
  const navigation = useNavigation();
  const hasUnsavedEdits = useStore(
    session.state,
    ({ saveStatus }) => saveStatus === 'pending' || saveStatus === 'failed',
  );

  const [saveAndLeave] = useAction(async (leaveScreen: () => void) => {
    try {
      await session.saveEdits();
    } catch {
      const isConfirmed = await confirmAction({
        title: t('notes.save.leaveTitle'),
        message: t('notes.save.failedMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      session.discardEdits();
    }
    leaveScreen();
  });

  usePreventRemove(hasUnsavedEdits, ({ data }) => saveAndLeave(() => navigation.dispatch(data.action)));
}
