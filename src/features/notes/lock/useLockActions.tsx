import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useTranslation } from 'react-i18next';

import { noteType } from '../../../core/notes/note';
import { type KeyedLock, NO_LOCK, NoteLockService } from '../../../core/notes/noteLockService';
import type { NoteSession } from '../../../core/notes/noteSession';
import { BiometricError } from '../../../core/session/credentials';
import { confirmAction, type MenuAction, showMenu } from '../../../ui/dialogs';
import { presentSheet } from '../../../ui/sheetStore';
import { showToast } from '../../../ui/toast';
import { useSession } from '../../shell/appContext';
import { useAction } from '../../shell/useAction';
import { useService, useSummary, useVault } from '../../shell/vaultHooks';
import { requestMasterPassword } from '../../unlock/requestAuthentication';
import { useBiometrics } from '../../unlock/useBiometrics';
import { NotePasswordSheet } from './NotePasswordSheet';

/** The menu actions that set, change or remove the lock of the open note. */
export function useLockActions(session: NoteSession): MenuAction[] {
  const { t } = useTranslation();
  const vault = useVault();
  const { credentials } = useSession();
  const locks = useService(NoteLockService);
  const { isAvailable, isEnabled, sensorName, icon, promptMessage } = useBiometrics();
  const lockMode = useSummary(noteType, session.noteId)?.lockMode ?? 'none';

  async function applyLock(keyedLock: KeyedLock) {
    await session.changeLock(keyedLock);
    showToast(t(keyedLock.key ? 'notes.lock.applied' : 'notes.lock.removed'));
  }

  function lockWithPassword() {
    void presentSheet((close) => (
      <NotePasswordSheet
        onSubmit={async (password) => {
          await applyLock(await locks.createPasswordLock(session.noteId, password));
          close();
        }}
      />
    ));
  }

  const [lockWithBiometric] = useAction(async () => {
    try {
      // The keystore key exists only while biometric unlock is on, which is a security setting.
      if (!isEnabled) {
        if (
          !(await requestMasterPassword({ message: t('notes.lock.enableBiometric', { sensor: sensorName }) }))
        )
          return;
        await credentials.enableBiometric(vault, promptMessage);
      }
      await applyLock(await locks.createBiometricLock(session.noteId, promptMessage));
    } catch (error) {
      if (!(error instanceof BiometricError)) throw error;
      showToast(t('notes.lock.notApplied'), { tone: 'error' });
    }
  });

  const [removeLock] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('notes.lock.removeTitle'),
      message: t('notes.lock.removeMessage'),
      confirmLabel: t('notes.lock.remove'),
    });
    if (isConfirmed) await applyLock(NO_LOCK);
  });

  function chooseLock() {
    if (!isAvailable) return lockWithPassword();
    showMenu({
      title: t('notes.lock.lock'),
      actions: [
        {
          title: t('notes.lock.withPassword'),
          description: t('notes.lock.withPasswordHint'),
          icon: KeyRound,
          onPress: lockWithPassword,
        },
        {
          title: t('vault.biometric.use', { sensor: sensorName }),
          description: t('notes.lock.withBiometricHint'),
          icon,
          onPress: lockWithBiometric,
        },
      ],
    });
  }

  if (lockMode === 'none') return [{ title: t('notes.lock.lock'), icon: LockKeyhole, onPress: chooseLock }];
  return [
    { title: t('notes.lock.change'), icon: LockKeyhole, onPress: chooseLock },
    { title: t('notes.lock.remove'), icon: LockKeyholeOpen, onPress: removeLock },
  ];
}
