import { createTask, putRecords } from '../../../test/records';
import { createTestVault, MASTER_PASSWORD } from '../../../test/testVault';
import { setTimeZone } from '../../../test/timeZone';
import { saveSetting } from '../storage/settings';
import { TrashService } from '../trash/trashService';
import { clearReminders, hideReminderTitlesSetting, ReminderService } from './reminderService';
import { taskType } from './task';
import { EMPTY_TASK_FORM } from './taskForm';
import { TaskService } from './taskService';

const NOW = Date.parse('2027-01-10T12:00+01:00');
const MINUTE_MS = 60_000;
const LABELS = { title: 'Task reminder', channelName: 'Task reminders' };
const VALUES = {
  ...EMPTY_TASK_FORM,
  title: 'Call the bank',
  details: 'Private details',
  dueAt: NOW + 10 * MINUTE_MS,
  reminderOffsetMinutes: 5,
};

let ports, notifications, session, vault, tasks, reminders;

/** The stand-in resolves in microtasks, so queued reconciliations finish before the next timer. */
async function readDevice() {
  await new Promise((resolve) => setTimeout(resolve, 0));
  return notifications.readState();
}

const getScheduled = async () => (await readDevice()).scheduled;

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  ({ ports, session, vault } = await createTestVault());
  ({ notifications } = ports);
  ports.clock.setCurrentTime(NOW);
  await notifications.setPermission('granted');
  tasks = vault.getService(TaskService);
  reminders = vault.getService(ReminderService);
  await reminders.setLabels(LABELS);
});

test('gives the OS the title of a saved task and none of its details', async () => {
  const { id } = await tasks.createTask(VALUES);
  const fireAt = NOW + 5 * MINUTE_MS;
  expect(await getScheduled()).toEqual([
    { id: `${id}@${fireAt}`, fireAt, title: 'Task reminder', body: 'Call the bank' },
  ]);
});

test('moves the reminder when the due time changes', async () => {
  const { id } = await tasks.createTask(VALUES);
  await tasks.updateTask(id, { ...VALUES, dueAt: NOW + 60 * MINUTE_MS });
  expect(await getScheduled()).toMatchObject([{ fireAt: NOW + 55 * MINUTE_MS }]);
});

test.each([
  ['completed', (id) => tasks.completeTask(id)],
  ['trashed', (id) => vault.getService(TrashService).moveToTrash('task', [id])],
])('cancels the reminder of a %s task', async (_description, changeTask) => {
  await changeTask((await tasks.createTask(VALUES)).id);
  expect(await getScheduled()).toEqual([]);
});

test('dismisses a delivered reminder when its task is completed', async () => {
  const { id } = await tasks.createTask(VALUES);
  await readDevice();
  ports.clock.advanceTime(6 * MINUTE_MS);
  await reminders.reconcileReminders();
  expect((await readDevice()).delivered).toHaveLength(1);
  await tasks.completeTask(id);
  expect((await readDevice()).delivered).toEqual([]);
});

test('removes titles from scheduled reminders when the setting is turned on', async () => {
  await tasks.createTask(VALUES);
  await saveSetting(vault.store, hideReminderTitlesSetting, true);
  expect(await getScheduled()).toMatchObject([{ title: 'Task reminder', body: null }]);
});

test('rewrites scheduled reminders in a new language', async () => {
  await tasks.createTask(VALUES);
  await reminders.setLabels({ ...LABELS, title: 'Erinnerung' });
  expect(await getScheduled()).toMatchObject([{ title: 'Erinnerung' }]);
});

test('schedules a task whose write was still queued when the vault locked', async () => {
  await Promise.all([tasks.createTask(VALUES), session.lockVault()]);
  expect(await getScheduled()).toHaveLength(1);
});

describe('with 200 pending reminders', () => {
  const getMinutes = (scheduled) =>
    scheduled.map(({ fireAt }) => (fireAt - NOW) / MINUTE_MS).sort((first, second) => first - second);
  const createRange = (start, length) => Array.from({ length }, (_, index) => start + index);

  beforeEach(async () => {
    const records = createRange(1, 200).map((minutes) =>
      createTask({ dueAt: NOW + minutes * MINUTE_MS, reminderOffsetMinutes: 0 }),
    );
    await putRecords(vault.store, taskType, records.reverse());
    await readDevice();
  });

  test('schedules the nearest 60', async () => {
    expect(getMinutes(await getScheduled())).toEqual(createRange(1, 60));
  });

  test('schedules the next 60 at a later unlock', async () => {
    await session.lockVault();
    ports.clock.advanceTime(50 * MINUTE_MS);
    await (await session.unlockWithPassword(MASTER_PASSWORD)).getService(ReminderService).setLabels(LABELS);
    expect(getMinutes(await getScheduled())).toEqual(createRange(51, 60));
  });

  test('schedules only the reminder that changed', async () => {
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
    await tasks.createTask(VALUES);
    await readDevice();
    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });
});

test('moves the later repeats to local time after a time-zone change', async () => {
  const dueAt = Date.parse('2027-01-11T09:00+01:00');
  await tasks.createTask({ ...VALUES, dueAt, reminderOffsetMinutes: 0, repeat: 'daily' });
  await readDevice();
  setTimeZone('Asia/Tokyo');
  await reminders.reconcileReminders();
  const fireTimes = (await getScheduled()).map(({ fireAt }) => fireAt);
  expect(fireTimes).toHaveLength(14);
  expect(fireTimes.slice(0, 2)).toEqual([dueAt, Date.parse('2027-01-12T09:00+09:00')]);
});

test('schedules once a denied permission is granted', async () => {
  await notifications.setPermission('denied');
  await tasks.createTask(VALUES);
  expect(await getScheduled()).toEqual([]);
  await notifications.setPermission('granted');
  await reminders.reconcileReminders();
  expect(await getScheduled()).toHaveLength(1);
});

test('schedules an inexact alarm again once exact alarms are granted', async () => {
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
  await notifications.setPermission('inexact');
  await tasks.createTask(VALUES);
  await readDevice();
  await notifications.setPermission('granted');
  await reminders.reconcileReminders();
  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('schedules a reminder again after the OS dropped it', async () => {
  await tasks.createTask(VALUES);
  await notifications.cancelNotification((await getScheduled())[0].id);
  await reminders.reconcileReminders();
  expect(await getScheduled()).toHaveLength(1);
});

test('does not cancel an inexact alarm that is late', async () => {
  await tasks.createTask(VALUES);
  const [{ id }] = await getScheduled();
  ports.clock.advanceTime(20 * MINUTE_MS);
  jest.spyOn(notifications, 'getScheduledIds').mockResolvedValue([id]);
  const cancelSpy = jest.spyOn(notifications, 'cancelNotification');
  await reminders.reconcileReminders();
  expect(cancelSpy).not.toHaveBeenCalled();
});

test('reports a refused reminder, schedules the others and retries it', async () => {
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));
  await putRecords(vault.store, taskType, [createTask(VALUES), createTask(VALUES)]);
  expect([(await getScheduled()).length, reminders.state.getState().hasFailed]).toEqual([1, true]);
  await reminders.reconcileReminders();
  expect([(await getScheduled()).length, reminders.state.getState().hasFailed]).toEqual([2, false]);
});

test('clears the schedule after a reconciliation that is still in flight', async () => {
  jest
    .spyOn(notifications, 'configureChannel')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 20)));
  await tasks.createTask(VALUES);
  await Promise.all([clearReminders(notifications), new Promise((resolve) => setTimeout(resolve, 40))]);
  expect(await getScheduled()).toEqual([]);
});
