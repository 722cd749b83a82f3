import { useEffect } from 'react';

import { getTaskIdOfReminder } from '../../core/tasks/reminderPlan';
import { clearReminders } from '../../core/tasks/reminderService';
import { usePorts, useSessionState } from '../shell/appContext';
import { useTappedTask } from './tappedTask';

/** Handles notifications whether or not the vault is unlocked. */
export function ReminderObserver() {
  const { notifications } = usePorts();
  const hasNoVault = useSessionState(({ status }) => status === 'setup');

  useEffect(
    () => notifications.subscribeToTaps((id) => useTappedTask.setState({ taskId: getTaskIdOfReminder(id) })),
    [notifications],
  );

  useEffect(() => {
    if (!hasNoVault) return;
    useTappedTask.setState({ taskId: null });
    // The next launch, or the first unlock of a new vault, repeats a failed cleanup.
    clearReminders(notifications).catch(() => undefined);
  }, [hasNoVault, notifications]);

  return null;
}
