import { t } from 'i18next';

import { TaskService } from '../../core/tasks/taskService';
import { showToast } from '../../ui/toast';
import { usePorts } from '../shell/appContext';
import { useErrorReporter } from '../shell/useAction';
import { useFormatters } from '../shell/useFormatters';
import { useService } from '../shell/vaultHooks';

/** Returns a function that completes a task, offering Undo, or reopens it. It rejects when the write fails. */
export function useSetTaskDone(): (id: string, isDone: boolean) => Promise<void> {
  const tasks = useService(TaskService);
  const { system } = usePorts();
  const { formatRelativeDateTime } = useFormatters();
  const reportError = useErrorReporter();

  return async (id, isDone) => {
    system.playHaptic(isDone ? 'success' : 'selection');
    if (!isDone) return tasks.reopenTask(id);
    const nextDueAt = (await tasks.completeTask(id))?.dueAt;
    const message = nextDueAt
      ? t('tasks.completedWithNext', { date: formatRelativeDateTime(nextDueAt) })
      : t('tasks.completed');
    showToast(message, {
      action: { label: t('common.undo'), onPress: () => tasks.reopenTask(id).catch(reportError) },
    });
  };
}
