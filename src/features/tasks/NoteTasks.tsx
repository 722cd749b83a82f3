import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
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
import { useAction } from '../shell/useAction';
import { useService, useSummaries } from '../shell/vaultHooks';
import { TaskRow } from './TaskRow';
import { getTitleErrorText } from './titleError';
import { useCurrentMinute } from './useCurrentMinute';

/** The list is not virtualized, and a daily task adds a done row every day. */
const PAGE_SIZE = 20;

/** The to-do list of a note, for a scrolling parent such as `SheetContent`. */
export function NoteTasks({ noteId }: { noteId: string }) {
  const { t } = useTranslation();
  const taskService = useService(TaskService);
  const tasks = getNoteTasks(useSummaries(taskType), noteId);
  const currentTimeMs = useCurrentMinute();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: EMPTY_TASK_FORM });

  const [addTask] = useAction(() =>
    form.handleSubmit(async (values) => {
      await taskService.createTask({ ...values, noteId });
      form.reset();
    })(),
  );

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
