import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

import { AutomaticBackup } from '../../core/backup/automaticBackup';
import { BackupReminder } from '../../core/backup/backupStatus';
import type { UnlockedVault } from '../../core/session/unlockedVault';
import { ENTITY_TYPES } from '../../core/storage/entityTypes';
import { showToast } from '../../ui/toast';
import { useVault } from '../shell/vaultHooks';

/** Keeps the work away from the first screen after an unlock, and from a burst of edits. */
const CHECK_DELAY_MS = 2000;

async function checkBackups(vault: UnlockedVault): Promise<void> {
  const outcome = await vault.getService(AutomaticBackup).runIfDue();
  const hasProblem = outcome === 'failed' || outcome === 'incomplete';
  if (hasProblem) {
    showToast(t(outcome === 'failed' ? 'backup.automatic.failedTitle' : 'backup.automatic.incomplete'), {
      tone: 'error',
      action: { label: t('backup.automatic.details'), onPress: () => router.push('/backup/automatic') },
    });
  }
  const reminder = vault.getService(BackupReminder);
  await reminder.trackChanges();
  if (!hasProblem && (await reminder.claimReminder())) {
    showToast(t('backup.card.overdue'), {
      tone: 'info',
      action: { label: t('backup.card.action'), onPress: () => router.push('/backup/export') },
    });
  }
}

/** After an unlock and after changes: runs a due automatic backup, or reminds the user of an overdue one. */
export function AutoBackupRunner() {
  const vault = useVault();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleCheck() {
      clearTimeout(timer);
      // Only a lock or a failed bookkeeping write rejects, and the next check repeats the work.
      timer = setTimeout(() => void checkBackups(vault).catch(() => undefined), CHECK_DELAY_MS);
    }
    scheduleCheck();
    const unsubscribe = vault.store.subscribe((changedIdsByType) => {
      if (ENTITY_TYPES.some((type) => changedIdsByType.has(type))) scheduleCheck();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [vault]);
  return null;
}
