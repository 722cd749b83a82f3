import { endOfDay } from 'date-fns/endOfDay';

import type { TaskSummary } from './task';

export const TASK_GROUPS = ['today', 'upcoming', 'noDate', 'done'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** Keeps the order of `tasks` within each group. Overdue tasks belong to `today`. */
export function groupTasks(tasks: readonly TaskSummary[], currentTimeMs: number) {
  const endOfTodayMs = endOfDay(currentTimeMs).getTime();
  const groups: Record<TaskGroup, TaskSummary[]> = { today: [], upcoming: [], noDate: [], done: [] };
  for (const task of tasks) {
    if (task.completedAt !== null) groups.done.push(task);
    else if (task.dueAt === null) groups.noDate.push(task);
    else groups[task.dueAt <= endOfTodayMs ? 'today' : 'upcoming'].push(task);
  }
  return groups;
}

export function isTaskOverdue(task: TaskSummary, currentTimeMs: number): boolean {
  return task.completedAt === null && task.dueAt !== null && task.dueAt < currentTimeMs;
}

const tasksByNoteIdCache = new WeakMap<readonly TaskSummary[], Map<string, TaskSummary[]>>();
const NO_TASKS: readonly TaskSummary[] = [];

/** The tasks outside the trash that are linked to a note. One index serves every note until `tasks` changes identity. */
export function getNoteTasks(tasks: readonly TaskSummary[], noteId: string): readonly TaskSummary[] {
  let tasksByNoteId = tasksByNoteIdCache.get(tasks);
  if (!tasksByNoteId) {
    tasksByNoteId = new Map();
    for (const task of tasks.filter(({ noteId, deletedAt }) => noteId !== null && deletedAt === null)) {
      const linkedTasks = tasksByNoteId.get(task.noteId ?? '') ?? [];
      linkedTasks.push(task);
      tasksByNoteId.set(task.noteId ?? '', linkedTasks);
    }
    tasksByNoteIdCache.set(tasks, tasksByNoteId);
  }
  return tasksByNoteId.get(noteId) ?? NO_TASKS;
}
