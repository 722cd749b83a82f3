import { z } from 'zod';

import { createSearchText } from '../search/searchText';
import { idSchema, type RecordType, timestampSchema, trashableEntityFields } from '../storage/recordType';

export const MAX_TASK_TITLE_LENGTH = 200;

export const taskSchema = z.object({
  ...trashableEntityFields,
  title: z.string().min(1).max(MAX_TASK_TITLE_LENGTH),
  details: z.string(),
  noteId: idSchema.nullable(),
  dueAt: timestampSchema.nullable(),
  reminderOffsetMinutes: z.int().nonnegative().nullable(),
  repeat: z.enum(['none', 'daily', 'weekly']),
  /** Null while the task is open. */
  completedAt: timestampSchema.nullable(),
});

export type Task = z.infer<typeof taskSchema>;
export type TaskSummary = Omit<Task, 'details'> & { searchText: string };

export const taskType: RecordType<Task, TaskSummary> = {
  name: 'task',
  schema: taskSchema,
  summaryVersion: 1,
  summarize: ({ details, ...task }) => ({ ...task, searchText: createSearchText([task.title, details]) }),
};
