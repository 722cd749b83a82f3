import { createYielder, splitIntoChunks } from '../async/timeSlicing';
import { compareText } from '../search/searchText';
import { getNextOccurrence } from './recurrence';
import { isTaskOpen, type Task, type TaskSummary } from './task';

/** iOS keeps 64 pending notifications per app. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;
/** A locked app cannot reschedule, so a repeating task is scheduled this many times ahead. */
const SCHEDULED_OCCURRENCE_COUNT = 14;

const TASKS_PER_YIELD_CHECK = 500;
const MINUTE_MS = 60_000;
const ID_SEPARATOR = '@';

type ReminderFields = Pick<Task, 'dueAt' | 'reminderOffsetMinutes'>;

export interface Reminder {
  /** Derived from the task id and `fireAt`, so no notification id needs storing. */
  id: string;
  task: TaskSummary;
  fireAt: number;
}

export function getTaskIdOfReminder(reminderId: string): string {
  return reminderId.split(ID_SEPARATOR)[0] ?? '';
}

/** The fire time of the task's own occurrence, or null when it has no reminder. */
function getFireTime(task: ReminderFields): number | null {
  const { dueAt, reminderOffsetMinutes } = task;
  return dueAt === null || reminderOffsetMinutes === null ? null : dueAt - reminderOffsetMinutes * MINUTE_MS;
}

export function isReminderPast(task: ReminderFields, currentTimeMs: number): boolean {
  const fireAt = getFireTime(task);
  return fireAt !== null && fireAt <= currentTimeMs;
}

/** The first reminder of `task` or its repeats that fires later than `afterMs`. */
export function findNextReminder(task: TaskSummary, afterMs: number): Reminder | null {
  const ownFireAt = getFireTime(task);
  if (ownFireAt === null || task.dueAt === null || !isTaskOpen(task)) return null;
  const createReminder = (fireAt: number) => ({ id: `${task.id}${ID_SEPARATOR}${fireAt}`, task, fireAt });
  if (ownFireAt > afterMs) return createReminder(ownFireAt);
  // The task named by nextTaskId announces the later occurrences.
  if (task.nextTaskId) return null;
  const offsetMs = task.dueAt - ownFireAt;
  const occurrence = getNextOccurrence(task, afterMs + offsetMs);
  return occurrence && createReminder(occurrence.dueAt - offsetMs);
}

function selectNearest(reminders: Reminder[]): Reminder[] {
  return reminders
    .sort((first, second) => first.fireAt - second.fireAt || compareText(first.id, second.id))
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}

function appendRepeats(firstReminder: Reminder): Reminder[] {
  const reminders: Reminder[] = [];
  let reminder: Reminder | null = firstReminder;
  while (reminder && reminders.length < SCHEDULED_OCCURRENCE_COUNT) {
    reminders.push(reminder);
    reminder = findNextReminder(reminder.task, reminder.fireAt);
  }
  return reminders;
}

/** Returns the reminders that the OS should hold at `afterMs`, nearest first. */
export async function planReminders(tasks: readonly TaskSummary[], afterMs: number): Promise<Reminder[]> {
  const yieldIfDue = createYielder();
  // A repeat can be among the nearest only if the first reminder of its task is.
  let firstReminders: Reminder[] = [];
  for (const chunk of splitIntoChunks(tasks, TASKS_PER_YIELD_CHECK)) {
    const reminders = chunk.flatMap((task) => findNextReminder(task, afterMs) ?? []);
    firstReminders = selectNearest([...firstReminders, ...reminders]);
    await yieldIfDue();
  }
  const allReminders: Reminder[] = [];
  for (const reminder of firstReminders) {
    allReminders.push(...appendRepeats(reminder));
    await yieldIfDue();
  }
  return selectNearest(allReminders);
}
