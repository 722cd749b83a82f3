import { t } from 'i18next';

import { getExpiryKey, getExpiryReminderTime, getExpiryTime } from '../../core/audit/expiry';
import type { Entry } from '../../core/entries/entry';
import { isTaskOpen, MAX_TASK_TITLE_LENGTH, taskType } from '../../core/tasks/task';
import { EMPTY_TASK_FORM } from '../../core/tasks/taskForm';
import { TaskService } from '../../core/tasks/taskService';
import { usePorts } from '../shell/appContext';
import { useAction } from '../shell/useAction';
import { useFormatters } from '../shell/useFormatters';
import { useService, useSummaries } from '../shell/vaultHooks';
import { useConfirmSavedTask } from '../tasks/useReminderProblem';

export type ExpiringEntry = Pick<Entry, 'id' | 'type' | 'title'>;

/** `task` is the open task for this expiry. `createReminder` is null when it is too late for a reminder. */
export function useExpiryReminder(entry: ExpiringEntry, expiryDate: string) {
  const taskService = useService(TaskService);
  const { clock } = usePorts();
  const { formatDate } = useFormatters();
  const confirmSavedTask = useConfirmSavedTask();
  const expiryKey = getExpiryKey(entry.id, expiryDate);
  const task = useSummaries(taskType).find(
    (summary) => summary.expiryKey === expiryKey && isTaskOpen(summary),
  );
  const reminderTimeMs = getExpiryReminderTime(entry.type, expiryDate, clock.getCurrentTimeMs());

  const [createReminder] = useAction(async (dueAt: number) => {
    const title = t('audit.renewTask', { title: entry.title || t('common.untitled') });
    const values = {
      ...EMPTY_TASK_FORM,
      title: title.slice(0, MAX_TASK_TITLE_LENGTH),
      details: t('audit.expires', { date: formatDate(getExpiryTime(expiryDate)) }),
      dueAt,
      reminderOffsetMinutes: 0,
    };
    const createdTask = await taskService.createTask(values, expiryKey);
    await confirmSavedTask(createdTask, t('audit.reminderSetFor', { date: formatDate(dueAt) }));
  });

  return { task, createReminder: reminderTimeMs === null ? null : () => createReminder(reminderTimeMs) };
}
