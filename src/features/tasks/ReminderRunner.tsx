import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderService } from '../../core/tasks/reminderService';
import { useSessionState } from '../shell/appContext';
import { useService } from '../shell/vaultHooks';
import { useTappedTask } from './tappedTask';
import { openTaskForm } from './taskNavigation';

/** Reconciles reminders at unlock, on resume and when the language changes, and opens a tapped task. */
export function ReminderRunner() {
  const { t } = useTranslation();
  const reminders = useService(ReminderService);
  const tappedTaskId = useTappedTask(({ taskId }) => taskId);
  const { id: displayedId } = useGlobalSearchParams<{ id?: string }>();
  // A tap resumes the app, and an overdue auto-lock must happen before the task opens.
  const isVisible = useSessionState(
    ({ status, lifecycleState }) => status === 'unlocked' && lifecycleState === 'active',
  );
  const title = t('tasks.notificationTitle');
  const channelName = t('tasks.channelName');

  // Leaving the app also reconciles, so the schedule reaches as far ahead as possible before a lock.
  useEffect(() => {
    void reminders.setLabels({ title, channelName });
  }, [reminders, title, channelName, isVisible]);

  const openTappedTask = useEffectEvent((id: string) => {
    useTappedTask.setState({ taskId: null });
    if (id !== displayedId) openTaskForm({ id });
  });
  useEffect(() => {
    if (isVisible && tappedTaskId) openTappedTask(tappedTaskId);
  }, [isVisible, tappedTaskId]);

  return null;
}
