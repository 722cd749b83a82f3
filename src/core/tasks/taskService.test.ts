import { createTask, putRecords } from '../../../test/records';
import { createTestVault } from '../../../test/testVault';
import { setTimeZone } from '../../../test/timeZone';
import { TrashService } from '../trash/trashService';
import { isTaskOpen, taskType } from './task';
import { EMPTY_TASK_FORM, getTaskFormValues } from './taskForm';
import { TaskService } from './taskService';

const DUE_AT = Date.parse('2027-03-27T09:00+01:00');
const DAILY_VALUES = { ...EMPTY_TASK_FORM, title: 'Stretch', dueAt: DUE_AT, repeat: 'daily' };

let ports, vault, store, tasks;

const getOpenTasks = () => store.getSummaries(taskType).filter(isTaskOpen);

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  ({ ports, vault, store } = await createTestVault());
  ports.clock.setCurrentTime(DUE_AT - 60_000);
  tasks = vault.getService(TaskService);
});

test.each(['', '   ', 'x'.repeat(201)])('rejects the title %j', async (title) => {
  await expect(tasks.createTask({ ...EMPTY_TASK_FORM, title })).rejects.toThrow();
  expect(store.getSummaries(taskType)).toEqual([]);
});

test('drops the reminder and repeat of a task without a due time', async () => {
  const task = await tasks.createTask({ ...DAILY_VALUES, dueAt: null, reminderOffsetMinutes: 5 });
  expect(task).toMatchObject({ reminderOffsetMinutes: null, repeat: 'none' });
});

test('copies the details, link and reminder to the next occurrence', async () => {
  const fields = { details: 'Ten minutes', noteId: 'note-1', reminderOffsetMinutes: 15 };
  const { id } = await tasks.createTask({ ...DAILY_VALUES, ...fields });
  const nextTask = await tasks.completeTask(id);
  expect(await store.getRecord(taskType, nextTask.id)).toMatchObject({
    ...fields,
    dueAt: Date.parse('2027-03-28T09:00+02:00'),
    completedAt: null,
  });
});

test('creates the next future occurrence of a long-overdue task', async () => {
  const task = createTask({ dueAt: Date.parse('2025-06-01T18:00+02:00'), repeat: 'daily' });
  await putRecords(store, taskType, [task]);
  expect((await tasks.completeTask(task.id)).dueAt).toBe(Date.parse('2027-03-27T18:00+01:00'));
});

test('creates one occurrence for complete, reopen, complete', async () => {
  const { id } = await tasks.createTask(DAILY_VALUES);
  await tasks.completeTask(id);
  await tasks.reopenTask(id);
  await tasks.completeTask(id);
  expect(getOpenTasks()).toHaveLength(1);
});

test('creates one occurrence for two simultaneous completions', async () => {
  const { id } = await tasks.createTask(DAILY_VALUES);
  await Promise.all([tasks.completeTask(id), tasks.completeTask(id)]);
  expect(getOpenTasks()).toHaveLength(1);
});

test('keeps an edited next occurrence, and creates no second one', async () => {
  const { id } = await tasks.createTask(DAILY_VALUES);
  const nextTask = await tasks.completeTask(id);
  await tasks.updateTask(nextTask.id, { ...getTaskFormValues(nextTask), title: 'Edited' });
  await tasks.reopenTask(id);
  await tasks.completeTask(id);
  expect(getOpenTasks().map(({ title }) => title)).toEqual(['Edited']);
});

test('resumes the series when the next occurrence was trashed', async () => {
  const { id } = await tasks.createTask(DAILY_VALUES);
  await vault.getService(TrashService).moveToTrash('task', [(await tasks.completeTask(id)).id]);
  await tasks.reopenTask(id);
  await tasks.completeTask(id);
  expect(getOpenTasks()).toHaveLength(1);
});

test('keeps the wall-clock time when an occurrence inside the gap is renamed', async () => {
  const { id } = await tasks.createTask({ ...DAILY_VALUES, dueAt: Date.parse('2027-03-27T02:30+01:00') });
  const gapTask = await tasks.completeTask(id);
  await tasks.updateTask(gapTask.id, { ...getTaskFormValues(gapTask), title: 'Renamed' });
  expect((await tasks.completeTask(gapTask.id)).dueAt).toBe(Date.parse('2027-03-29T02:30+02:00'));
});

test('repeats at the new time after the due time is edited', async () => {
  const { id } = await tasks.createTask(DAILY_VALUES);
  await tasks.updateTask(id, { ...DAILY_VALUES, dueAt: Date.parse('2027-03-27T20:15+01:00') });
  expect((await tasks.completeTask(id)).dueAt).toBe(Date.parse('2027-03-28T20:15+02:00'));
});
