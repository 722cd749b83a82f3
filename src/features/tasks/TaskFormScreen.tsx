import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { noteType } from '../../core/notes/note';
import { type Task, taskType } from '../../core/tasks/task';
import {
  EMPTY_TASK_FORM,
  getTaskFormValues,
  taskFormSchema,
  type TaskFormValues,
} from '../../core/tasks/taskForm';
import { TaskService } from '../../core/tasks/taskService';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { NavigationHeader } from '../shell/headers';
import { UnavailableScreen } from '../shell/UnavailableScreen';
import { useAction } from '../shell/useAction';
import { useFormDraft } from '../shell/useFormDraft';
import { useMoveToTrash } from '../shell/useMoveToTrash';
import { useRecord, useService, useSummary } from '../shell/vaultHooks';
import { chooseNote } from './chooseNote';
import { type Schedule, ScheduleFields } from './ScheduleFields';
import { getTitleErrorText } from './titleError';
import { useConfirmSavedTask } from './useReminderProblem';
import { useSetTaskDone } from './useSetTaskDone';

const AS_EDIT = { shouldDirty: true };

function TaskForm({ task, initialValues }: { task?: Task; initialValues: TaskFormValues }) {
  const { t } = useTranslation();
  const tasks = useService(TaskService);
  const confirmSavedTask = useConfirmSavedTask();
  const setTaskDone = useSetTaskDone();
  const moveToTrash = useMoveToTrash('task');
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: initialValues });
  const { closeForm } = useFormDraft(form);
  const { control } = form;
  const [dueAt, reminderOffsetMinutes, repeat, noteId] = useWatch({
    control,
    name: ['dueAt', 'reminderOffsetMinutes', 'repeat', 'noteId'],
  });
  const note = useSummary(noteType, noteId);
  const isDone = !!task && task.completedAt !== null;

  /** Saves the form and leaves it. `finishSave` runs before leaving, so its failure keeps the form open. */
  const [submitForm, isSaving] = useAction((finishSave?: (savedTask: Task) => Promise<void>) =>
    form.handleSubmit(async (formValues) => {
      const values = { ...formValues, noteId: note?.id ?? null };
      const savedTask = await (task ? tasks.updateTask(task.id, values) : tasks.createTask(values));
      await finishSave?.(savedTask);
      await closeForm();
      if (!finishSave) await confirmSavedTask(savedTask, t('tasks.saved'));
    })(),
  );

  function setSchedule(schedule: Schedule) {
    form.setValue('dueAt', schedule.dueAt, AS_EDIT);
    form.setValue('reminderOffsetMinutes', schedule.reminderOffsetMinutes, AS_EDIT);
    form.setValue('repeat', schedule.repeat, AS_EDIT);
  }

  async function linkNote() {
    const chosenId = await chooseNote(noteId);
    if (chosenId !== undefined) form.setValue('noteId', chosenId, AS_EDIT);
  }

  const [deleteTask] = useAction(async (id: string) => {
    await moveToTrash([id]);
    await closeForm();
  });

  return (
    <Screen
      header={
        <NavigationHeader kind="close" title={t(task ? 'tasks.editTask' : 'tasks.newTask')}>
          <Button isCompact label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
        </NavigationHeader>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.title')}
        errorText={getTitleErrorText}
        autoFocus={!task}
        onNext={() => form.setFocus('details')}
      />
      <FormTextField control={control} name="details" label={t('tasks.details')} multiline />
      <ScheduleFields
        schedule={{ dueAt, reminderOffsetMinutes, repeat }}
        savedSchedule={initialValues}
        onChange={setSchedule}
      />
      <Card>
        <Row
          icon={NotebookText}
          title={t('tasks.linkedNote')}
          value={note?.deletedAt === null ? note.title || t('common.untitled') : t('common.none')}
          onPress={() => void linkNote()}
        />
      </Card>
      {task && (
        <Card dividerInset="icon">
          <Row
            icon={isDone ? RotateCcw : CircleCheckBig}
            title={t(isDone ? 'tasks.markNotDone' : 'tasks.markDone')}
            hasChevron={false}
            onPress={() => submitForm(({ id }) => setTaskDone(id, !isDone))}
          />
          <Row icon={Trash} title={t('tasks.deleteTask')} isDestructive onPress={() => deleteTask(task.id)} />
        </Card>
      )}
    </Screen>
  );
}

function SavedTaskForm({ id }: { id: string }) {
  const state = useRecord(taskType, id);
  // Read once, so that the form stays mounted while its own Delete closes it.
  const [wasTrashed] = useState(useSummary(taskType, id)?.deletedAt !== null);
  if (state.status !== 'ready') return <UnavailableScreen status={state.status} />;
  if (wasTrashed) return <UnavailableScreen status="missing" />;
  return <TaskForm task={state.record} initialValues={getTaskFormValues(state.record)} />;
}

export function TaskFormScreen() {
  const { id, noteId } = useLocalSearchParams<{ id?: string; noteId?: string }>();
  const note = useSummary(noteType, noteId);
  if (id) return <SavedTaskForm key={id} id={id} />;
  return <TaskForm initialValues={{ ...EMPTY_TASK_FORM, noteId: note?.id ?? null }} />;
}
