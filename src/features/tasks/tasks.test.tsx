import { act, screen, waitFor } from '@testing-library/react-native';

import { createStandIns } from '../../../dev/standIns';
import { createNote, createTask, putRecords } from '../../../test/records';
import { fillField, pressControl, renderApp, renderUnlockedApp, unlockApp } from '../../../test/renderApp';
import { createTestVault } from '../../../test/testVault';
import { noteType } from '../../core/notes/note';
import { taskType } from '../../core/tasks/task';
import { TrashService } from '../../core/trash/trashService';

const parseLocal = (text) => new Date(text).getTime();
const createReminderTask = () =>
  createTask({ title: 'Call the bank', dueAt: parseLocal('2027-01-10T14:30'), reminderOffsetMinutes: 15 });

async function createPhone(permission = 'granted') {
  const ports = createStandIns();
  ports.clock.setCurrentTime(parseLocal('2027-01-10T12:00'));
  await ports.notifications.setPermission(permission);
  return ports;
}

async function renderTasks({ tasks = [], notes = [], permission = 'granted', href = '/tasks' } = {}) {
  return renderUnlockedApp({
    ports: await createPhone(permission),
    href,
    async populate({ store }) {
      await putRecords(store, noteType, notes);
      await putRecords(store, taskType, tasks);
    },
  });
}

function waitForScheduledCount({ notifications }, expectedCount) {
  return waitFor(async () => expect(await notifications.getScheduledIds()).toHaveLength(expectedCount));
}

async function resumeApp({ lifecycle }) {
  await act(async () => lifecycle.emitState('inactive'));
  await act(async () => lifecycle.emitState('active'));
}

async function fillReminderForm(due) {
  await fillField('Title', 'Call the bank');
  await pressControl(/^Due/);
  await fillField('Date and time', due);
  await pressControl('Done');
  await pressControl(/^Reminder/);
  await pressControl('15 min before', 'radio');
  await screen.findByRole('button', { name: 'Reminder, 15 min before' });
}

describe('form', () => {
  test('refuses an empty title', async () => {
    await renderTasks({ href: '/tasks/edit' });
    await pressControl('Save');
    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  test('asks for permission when the first reminder is saved', async () => {
    const { ports } = await renderTasks({ permission: 'requestable', href: '/tasks/edit' });
    await fillReminderForm('2027-01-11T08:00');
    await pressControl('Save');
    await screen.findByText('Task saved');
    expect((await ports.notifications.readState()).scheduled).toMatchObject([
      { body: 'Call the bank', fireAt: parseLocal('2027-01-11T07:45') },
    ]);
  });

  test('saves a task whose fire time has passed, with a notice and no reminder', async () => {
    const { ports, store } = await renderTasks({ href: '/tasks/edit' });
    await fillReminderForm('2027-01-10T12:10');
    await pressControl('Save');
    await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
    expect(await screen.findByText('That time has passed, so there will be no reminder.')).toBeOnTheScreen();
    expect(store.getSummaries(taskType)).toHaveLength(1);
    await waitForScheduledCount(ports, 0);
  });

  test('keeps what was typed when the save fails', async () => {
    const { ports } = await renderTasks({ href: '/tasks/edit' });
    await fillField('Title', 'Call the bank');
    ports.database.isDiskFull = true;
    await pressControl('Save');
    await screen.findByText(/nothing was lost/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the bank');
  });

  test('links the chosen note', async () => {
    await renderTasks({ notes: [createNote({ title: 'Lease' })] });
    await pressControl('New task');
    await fillField('Title', 'Sign');
    await pressControl(/^Linked note/);
    await pressControl('Lease', 'radio');
    await screen.findByRole('button', { name: 'Linked note, Lease' });
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: 'Open note Lease' })).toBeOnTheScreen();
  });

  test('moves a deleted task to the trash', async () => {
    const task = createReminderTask();
    const { store } = await renderTasks({ tasks: [task] });
    await pressControl(/^Call the bank/);
    await pressControl('Delete task');
    await screen.findByText('No tasks yet');
    expect(store.getSummary(taskType, task.id).deletedAt).not.toBeNull();
  });
});

describe('list', () => {
  test('restores a ticked task and its reminder with Undo', async () => {
    const { ports } = await renderTasks({ tasks: [createReminderTask()] });
    await pressControl('Call the bank', 'checkbox');
    await screen.findByRole('checkbox', { checked: true });
    await waitForScheduledCount(ports, 0);
    await pressControl('Undo');
    await screen.findByRole('checkbox', { checked: false });
    await waitForScheduledCount(ports, 1);
  });

  test('regroups when the app resumes on the next day', async () => {
    const { ports } = await renderTasks({ tasks: [createTask({ dueAt: parseLocal('2027-01-11T09:00') })] });
    await screen.findByText('Upcoming');
    ports.clock.setCurrentTime(parseLocal('2027-01-11T07:00'));
    await resumeApp(ports);
    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  test('finds a task by its notes', async () => {
    await renderTasks({ tasks: [createTask({ title: 'Bills', details: 'Électricité' }), createTask()] });
    await fillField('Search tasks', 'electricite');
    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(1));
    expect(screen.getByRole('checkbox', { name: 'Bills' })).toBeOnTheScreen();
  });

  test('keeps a task without its chip when the linked note is purged', async () => {
    const note = createNote({ title: 'Lease' });
    const task = createTask({ noteId: note.id });
    const { vault, store } = await renderTasks({ notes: [note], tasks: [task] });
    await screen.findByRole('button', { name: 'Open note Lease' });
    await act(() => vault.getService(TrashService).purgeItems({ note: [note.id] }));
    expect(screen.queryByRole('button', { name: 'Open note Lease' })).toBeNull();
    expect(store.getSummary(taskType, task.id).noteId).toBeNull();
  });
});

describe('permission', () => {
  test('marks the reminder as blocked and leads to Settings while denied', async () => {
    const { ports } = await renderTasks({ tasks: [createReminderTask()], permission: 'denied' });
    await screen.findByRole('button', { name: /Reminder blocked/ });
    await pressControl('Open settings');
    expect(ports.system.openedUrls).toEqual(['app-settings:']);
  });

  test('leads to the exact-alarm settings while alarms are inexact', async () => {
    const { ports } = await renderTasks({ tasks: [createReminderTask()], permission: 'inexact' });
    await screen.findByRole('button', { name: /Reminder blocked/ });
    await pressControl('Open settings');
    expect(ports.notifications.exactAlarmSettingsOpenCount).toBe(1);
  });

  test('schedules when the app resumes with permission', async () => {
    const { ports } = await renderTasks({ tasks: [createReminderTask()], permission: 'denied' });
    await screen.findByText('Reminders are off');
    await ports.notifications.setPermission('granted');
    await resumeApp(ports);
    await waitForScheduledCount(ports, 1);
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

describe('notifications', () => {
  test('opens the task after unlock when a tap launches the app', async () => {
    const task = createReminderTask();
    const { ports, store } = await createTestVault(await createPhone());
    await putRecords(store, taskType, [task]);
    await ports.notifications.tapNotification(`${task.id}@1`);
    await renderApp(ports);
    await unlockApp();
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Call the bank');
  });

  test('cancels every reminder at a wipe', async () => {
    const { ports, session } = await renderTasks({ tasks: [createReminderTask()] });
    await waitForScheduledCount(ports, 1);
    await act(() => session.wipeVault());
    await waitForScheduledCount(ports, 0);
  });

  test('empties the schedule and the tray at a launch without a vault', async () => {
    const ports = await createPhone();
    for (const fireAt of [0, parseLocal('2027-02-01T09:00')]) {
      await ports.notifications.scheduleNotification({
        id: `task@${fireAt}`,
        title: 'Old',
        body: null,
        fireAt,
      });
    }
    await renderApp(ports);
    await waitFor(async () =>
      expect(await ports.notifications.readState()).toMatchObject({ scheduled: [], delivered: [] }),
    );
  });
});
