import fc from 'fast-check';

import { createTask } from '../../../test/records';
import { setTimeZone } from '../../../test/timeZone';
import { planReminders } from './reminderPlan';

const NOW = Date.parse('2027-03-26T12:00+01:00');
const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

const createReminderTask = (overrides) =>
  createTask({ dueAt: NOW + 10 * MINUTE_MS, reminderOffsetMinutes: 5, ...overrides });
const getFireTimes = async (tasks) => (await planReminders(tasks, NOW)).map(({ fireAt }) => fireAt);

beforeEach(() => setTimeZone('Europe/Berlin'));

test('fires at the due time minus the offset', async () => {
  expect(await getFireTimes([createReminderTask()])).toEqual([NOW + 5 * MINUTE_MS]);
});

test.each([
  ['is done', { completedAt: NOW }],
  ['is trashed', { deletedAt: NOW }],
  ['has no reminder', { reminderOffsetMinutes: null }],
  ['has no due time', { dueAt: null }],
  ['has a fire time in the past', { reminderOffsetMinutes: 15 }],
])('plans nothing for a task that %s', async (_description, overrides) => {
  expect(await getFireTimes([createReminderTask(overrides)])).toEqual([]);
});

test('plans 14 occurrences of a repeat whose own occurrence was missed', async () => {
  const task = createReminderTask({ dueAt: Date.parse('2027-03-01T09:00+01:00'), repeat: 'daily' });
  const fireTimes = await getFireTimes([task]);
  expect(fireTimes).toHaveLength(14);
  expect(fireTimes.slice(0, 2)).toEqual(['2027-03-27T08:55+01:00', '2027-03-28T08:55+02:00'].map(Date.parse));
});

test('leaves the later occurrences of a reopened task to its successor', async () => {
  expect(await getFireTimes([createReminderTask({ repeat: 'daily', nextTaskId: 'next' })])).toHaveLength(1);
});

test('equals the nearest 60 of the plans of the single tasks', async () => {
  const fields = fc.record({
    dueAt: fc.integer({ min: NOW - 5 * DAY_MS, max: NOW + 30 * DAY_MS }),
    repeat: fc.constantFrom('none', 'none', 'daily', 'weekly'),
    reminderOffsetMinutes: fc.constantFrom(0, 15, 1440),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fields, { maxLength: 700, size: 'max' }), async (taskFields) => {
      const tasks = taskFields.map(createTask);
      const allFireTimes = (await Promise.all(tasks.map((task) => getFireTimes([task]))))
        .flat()
        .sort((first, second) => first - second);
      expect(await getFireTimes(tasks)).toEqual(allFireTimes.slice(0, 60));
    }),
    { numRuns: 10 },
  );
});
