import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { taskType } from '../../core/tasks/task';
import { EMPTY_TASK_FORM, taskFormSchema } from '../../core/tasks/taskForm';
import { getNoteTasks } from '../../core/tasks/taskGroups';
import { TaskService } from '../../core/tasks/taskService';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { useAction, useErrorReporter } from '../shell/useAction';
import { useFlushHandler, useService, useSummaries, useVault } from '../shell/vaultHooks';
import { TaskRow } from './TaskRow';
import { getTitleErrorText } from './titleError';
import { useCurrentMinute } from './useCurrentMinute';

/** The list is not virtualized, and a daily task adds a done row every day. */
const PAGE_SIZE = 20;

/** The to-do list of a note, for a scrolling parent such as `SheetContent`. */
export function NoteTasks({ noteId }: { noteId: string }) {
  const { t } = useTranslation();
  const taskService = useService(TaskService);
  const { lockSignal } = useVault();
  const reportError = useErrorReporter();
  const tasks = getNoteTasks(useSummaries(taskType), noteId);
  const currentTimeMs = useCurrentMinute();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: EMPTY_TASK_FORM });

  async function saveTypedTask() {
    const { data: values } = taskFormSchema.safeParse(form.getValues());
    if (!values) return;
    // The field clears before the write, so the next task can be typed at once.
    form.reset();
    try {
      await taskService.createTask({ ...values, noteId });
    } catch (error) {
      form.setValue('title', values.title);
      throw error;
    }
  }
  const [addTask] = useAction(() => form.handleSubmit(saveTypedTask)());

  // A title that was typed but not added becomes a task when the list closes or the vault locks.
  const handleClose = useEffectEvent(() => void saveTypedTask().catch(reportError));
  useEffect(() => () => handleClose(), []);
  useFlushHandler(async () => lockSignal.aborted && saveTypedTask());

  return (
    <View style={styles.list}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('tasks.newTask')}
        errorText={getTitleErrorText}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => addTask()}
        trailing={
          <IconButton
            variant="plain"
            color="accent"
            icon={Plus}
            label={t('tasks.addTask')}
            onPress={addTask}
          />
        }
      />
      {tasks.length > 0 && (
        <Card dividerInset="icon">
          {tasks.slice(0, visibleCount).map((task) => (
            <TaskRow key={task.id} task={task} currentTimeMs={currentTimeMs} isInNote />
          ))}
        </Card>
      )}
      {tasks.length > visibleCount && (
        <Button
          variant="plain"
          label={t('tasks.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
