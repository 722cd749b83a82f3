import { taskType } from '../../core/tasks/task';
import { getNoteTasks } from '../../core/tasks/taskGroups';
import { useStoreValue } from '../shell/vaultHooks';

/** The number of open tasks linked to a note. Cheap enough to call from every row of a list. */
export function useNoteTaskCount(noteId: string): number {
  return useStoreValue(
    (store) =>
      getNoteTasks(store.getSummaries(taskType), noteId).filter((task) => task.completedAt === null).length,
  );
}
