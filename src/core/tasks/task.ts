import { z } from 'zod';

import { compareText, createSearchText } from '../search/searchText';
import { idSchema, type RecordType, timestampSchema, trashableEntityFields } from '../storage/recordType';

export const MAX_TASK_TITLE_LENGTH = 200;

export const REPEAT_RULES = ['none', 'daily', 'weekly'] as const;

export const taskSchema = z.object({
  ...trashableEntityFields,
  title: z.string().min(1).max(MAX_TASK_TITLE_LENGTH),
  details: z.string(),
  noteId: idSchema.nullable(),
  dueAt: timestampSchema.nullable(),
  reminderOffsetMinutes: z.int().nonnegative().nullable(),
  repeat: z.enum(REPEAT_RULES),
  /** Null while the task is open. */
  completedAt: timestampSchema.nullable(),
  /**
   * The local date and time, `YYYY-MM-DDTHH:mm`, from which a repeat advances. Unlike `dueAt`, it is
   * unaffected by a daylight-saving gap or a change of time zone. When absent, `dueAt` supplies it.
   */
  wallClockDue: z.iso.datetime({ local: true, precision: -1 }).length(16).optional(),
  /** The occurrence that completing this repeating task created. */
  nextTaskId: idSchema.optional(),
  /** Identifies the card or document expiry that this task announces. */
  expiryKey: z.string().max(100).optional(),
});

export type Task = z.infer<typeof taskSchema>;
export type TaskSummary = Omit<Task, 'details'> & { searchText: string };

export function isTaskOpen(task: Pick<Task, 'completedAt' | 'deletedAt'>): boolean {
  return task.completedAt === null && task.deletedAt === null;
}

const LAST = Number.MAX_SAFE_INTEGER;

/** Open tasks lead by due time, then age; done tasks follow, most recent first. */
export function compareTasks(first: TaskSummary, second: TaskSummary): number {
  return (
    (second.completedAt ?? LAST) - (first.completedAt ?? LAST) ||
    (first.dueAt ?? LAST) - (second.dueAt ?? LAST) ||
    first.createdAt - second.createdAt ||
    compareText(first.id, second.id)
  );
}

export const taskType: RecordType<Task, TaskSummary> = {
  name: 'task',
  schema: taskSchema,
  summaryVersion: 2,
  compareSummaries: compareTasks,
  summarize: ({ details, ...task }) => ({ ...task, searchText: createSearchText([task.title, details]) }),
};
