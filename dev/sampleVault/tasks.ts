import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { noteType } from '../../src/core/notes/note';
import type { UnlockedVault } from '../../src/core/session/unlockedVault';
import { EMPTY_TASK_FORM, MORNING_TIME, type TaskFormValues } from '../../src/core/tasks/taskForm';
import { TaskService } from '../../src/core/tasks/taskService';
import type { StandIns } from '../standIns';

export async function addSampleTasks(
  vault: UnlockedVault,
  { clock, notifications }: StandIns,
): Promise<void> {
  const tasks = vault.getService(TaskService);
  const getDueAt = (dayOffset: number, hours: number, minutes = 0) =>
    set(addDays(clock.getCurrentTimeMs(), dayOffset), { ...MORNING_TIME, hours, minutes }).getTime();
  const findNoteId = (id: string) => vault.store.getSummary(noteType, id)?.id ?? null;
  const addTask = (values: Partial<TaskFormValues>) => tasks.createTask({ ...EMPTY_TASK_FORM, ...values });

  await notifications.setPermission('granted');
  await addTask({ title: 'Send meter reading', dueAt: getDueAt(-1, 17) });
  await addTask({
    title: 'Call about the lease',
    details: 'Ask for the new terms in writing.',
    dueAt: getDueAt(0, 14, 30),
    reminderOffsetMinutes: 15,
    noteId: findNoteId('sample-note-lease'),
  });
  await addTask({
    title: 'Book Lisbon flat',
    dueAt: getDueAt(0, 18),
    reminderOffsetMinutes: 0,
    noteId: findNoteId('sample-note-lisbon'),
  });
  await addTask({
    title: 'Water the plants',
    dueAt: getDueAt(2, 8),
    reminderOffsetMinutes: 0,
    repeat: 'weekly',
  });
  await addTask({ title: 'Service the boiler', dueAt: getDueAt(52, 9), reminderOffsetMinutes: 1440 });
  await addTask({ title: 'Fix the bike light' });
  await tasks.completeTask((await addTask({ title: 'Pay the water bill' })).id);
}
