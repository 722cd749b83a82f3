import { t } from 'i18next';
import { useStore } from 'zustand';

import { isReminderPast } from '../../core/tasks/reminderPlan';
import { ReminderService, type ReminderState } from '../../core/tasks/reminderService';
import type { Task } from '../../core/tasks/task';
import { showToast } from '../../ui/toast';
import { usePorts } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useService } from '../shell/vaultHooks';

export type ReminderProblem = 'requestable' | 'denied' | 'inexact' | 'failed';

export const FIX_LABEL_KEYS = {
  requestable: 'tasks.allowNotifications',
  denied: 'common.openSettings',
  inexact: 'common.openSettings',
  failed: 'common.tryAgain',
} as const;

function getReminderProblem({ permission, hasFailed }: ReminderState): ReminderProblem | null {
  if (permission !== null && permission !== 'granted') return permission;
  return hasFailed ? 'failed' : null;
}

/** What keeps reminders from arriving on time, if anything. */
export function useReminderProblem(): ReminderProblem | null {
  return useStore(useService(ReminderService).state, getReminderProblem);
}

export function useFixReminderProblem(): (problem: ReminderProblem) => void {
  const reminders = useService(ReminderService);
  const { notifications, system } = usePorts();
  const reportError = useErrorReporter();
  const fixes = {
    requestable: () => reminders.requestPermission(),
    denied: () => system.openAppSettings(),
    inexact: () => notifications.openExactAlarmSettings(),
    failed: () => reminders.reconcileReminders(),
  };
  return (problem) => void fixes[problem]().catch(reportError);
}

export function getPastReminderNotice(task: Pick<Task, 'repeat'>): string {
  return t(task.repeat === 'none' ? 'tasks.reminderPast' : 'tasks.reminderPastRepeating');
}

/**
 * Returns a function to call after saving a task. It asks for the notification permission when the task
 * needs it, and shows `successMessage` only if the reminder will fire as set.
 */
export function useConfirmSavedTask(): (task: Task, successMessage: string) => Promise<void> {
  const reminders = useService(ReminderService);
  const { clock } = usePorts();
  const fixProblem = useFixReminderProblem();

  return async (task, successMessage) => {
    if (task.reminderOffsetMinutes === null || task.completedAt !== null) return showToast(successMessage);
    const isPast = isReminderPast(task, clock.getCurrentTimeMs());
    if (!isPast || task.repeat !== 'none') await reminders.requestPermission();
    if (isPast) return showToast(getPastReminderNotice(task), { tone: 'info' });
    const problem = getReminderProblem(reminders.state.getState());
    if (!problem) return showToast(successMessage);
    showToast(t(`tasks.problems.${problem}.title`), {
      tone: 'info',
      action: { label: t(FIX_LABEL_KEYS[problem]), onPress: () => fixProblem(problem) },
    });
  };
}
