import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { z } from 'zod';

import { MAX_TASK_TITLE_LENGTH, type Task, taskSchema } from './task';

export const REMINDER_OFFSETS_MINUTES = [0, 5, 15, 60, 1440] as const;
export const MORNING_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export const taskFormSchema = taskSchema
  .pick({ details: true, noteId: true, dueAt: true, reminderOffsetMinutes: true, repeat: true })
  .extend({ title: z.string().trim().min(1, 'required').max(MAX_TASK_TITLE_LENGTH, 'tooLong') });

export type TaskFormValues = z.infer<typeof taskFormSchema>;

export const EMPTY_TASK_FORM: TaskFormValues = {
  title: '',
  details: '',
  noteId: null,
  dueAt: null,
  reminderOffsetMinutes: null,
  repeat: 'none',
};

export function getTaskFormValues(task: Task): TaskFormValues {
  const { title, details, noteId, dueAt, reminderOffsetMinutes, repeat } = task;
  return { title, details, noteId, dueAt, reminderOffsetMinutes, repeat };
}

/**
 * Returns a due time `dayOffset` days from today, at the time of `previousDueAt` or else at 09:00.
 * When that has passed, it returns the next full hour, or 23:59 in the last hour of the day.
 */
export function getQuickDueAt(
  dayOffset: number,
  previousDueAt: number | null,
  currentTimeMs: number,
): number {
  const day = addDays(currentTimeMs, dayOffset);
  const getTimeOnDay = (time: { hours?: number; minutes?: number }) =>
    set(day, { ...MORNING_TIME, ...time }).getTime();

  const previousDue = previousDueAt === null ? null : new Date(previousDueAt);
  const dueAt = getTimeOnDay(
    previousDue ? { hours: previousDue.getHours(), minutes: previousDue.getMinutes() } : {},
  );
  if (dueAt > currentTimeMs) return dueAt;
  return getTimeOnDay(day.getHours() < 23 ? { hours: day.getHours() + 1 } : { hours: 23, minutes: 59 });
}
