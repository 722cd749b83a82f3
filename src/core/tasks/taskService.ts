import { createId } from '../crypto/ids';
import type { Ports } from '../ports';
import type { UnlockedVault } from '../session/unlockedVault';
import { getNextUpdatedAt } from '../storage/recordType';
import type { Transaction } from '../storage/transaction';
import { formatWallClock, getNextOccurrence } from './recurrence';
import { type Task, taskType } from './task';
import { taskFormSchema, type TaskFormValues } from './taskForm';

/** Validates `values` and derives the stored fields. A reminder and a repeat need a due time. */
function getEditedFields(values: TaskFormValues, previousTask?: Task) {
  const fields = taskFormSchema.parse(values);
  if (fields.dueAt === null) {
    return { ...fields, reminderOffsetMinutes: null, repeat: 'none' as const, wallClockDue: undefined };
  }
  if (fields.repeat === 'none') return { ...fields, wallClockDue: undefined };
  const retainedWallClock = fields.dueAt === previousTask?.dueAt ? previousTask.wallClockDue : undefined;
  return { ...fields, wallClockDue: retainedWallClock ?? formatWallClock(fields.dueAt) };
}

export class TaskService {
  constructor(
    private readonly vault: UnlockedVault,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {}

  async createTask(values: TaskFormValues, expiryKey?: string): Promise<Task> {
    const task = { ...getEditedFields(values), ...this.createIdentityFields(), expiryKey };
    await this.vault.store.transact((transaction) => transaction.putRecord(taskType, task));
    return task;
  }

  updateTask(id: string, values: TaskFormValues): Promise<Task> {
    return this.vault.store.transact(async (transaction) => {
      const task = await transaction.getRecord(taskType, id);
      return this.stageEdit(transaction, task, getEditedFields(values, task));
    });
  }

  /** Resolves to the next occurrence when this call created one. */
  completeTask(id: string): Promise<Task | null> {
    return this.vault.store.transact(async (transaction) => {
      const task = await transaction.getRecord(taskType, id);
      if (task.completedAt !== null) return null;
      const completedAt = this.ports.clock.getCurrentTimeMs();
      const occurrence = task.nextTaskId ? null : getNextOccurrence(task, completedAt);
      const nextTask = occurrence && { ...task, ...occurrence, ...this.createIdentityFields() };
      if (nextTask) transaction.putRecord(taskType, nextTask);
      this.stageEdit(transaction, task, { completedAt, nextTaskId: nextTask?.id ?? task.nextTaskId });
      return nextTask;
    });
  }

  /** Withdraws the next occurrence unless the user has changed it, in which case it continues the series. */
  reopenTask(id: string): Promise<void> {
    const { store } = this.vault;
    return store.transact(async (transaction) => {
      const task = await transaction.getRecord(taskType, id);
      if (task.completedAt === null) return;
      const nextTask = task.nextTaskId ? store.getSummary(taskType, task.nextTaskId) : undefined;
      const isUnchanged = nextTask !== undefined && nextTask.updatedAt === nextTask.createdAt;
      if (isUnchanged) transaction.deleteRecord(taskType, nextTask.id);
      const continuesSeries = !isUnchanged && nextTask?.deletedAt === null;
      this.stageEdit(transaction, task, {
        completedAt: null,
        nextTaskId: continuesSeries ? task.nextTaskId : undefined,
      });
    });
  }

  private stageEdit(transaction: Transaction, task: Task, changes: Partial<Task>): Task {
    const updatedAt = getNextUpdatedAt(task, this.ports.clock.getCurrentTimeMs());
    const editedTask = { ...task, ...changes, updatedAt };
    transaction.putRecord(taskType, editedTask);
    return editedTask;
  }

  private createIdentityFields() {
    const createdAt = this.ports.clock.getCurrentTimeMs();
    const id = createId(this.ports.crypto);
    return { id, createdAt, updatedAt: createdAt, deletedAt: null, completedAt: null };
  }
}
