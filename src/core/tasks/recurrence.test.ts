import fc from 'fast-check';

import { setTimeZone } from '../../../test/timeZone';
import { formatWallClock, getNextOccurrence } from './recurrence';

const DAY_MS = 86_400_000;

/** Completes each occurrence on time and returns the due times that follow, in UTC. */
function listDueTimes(firstDue, repeat, count) {
  let task = { dueAt: Date.parse(firstDue), repeat };
  return Array.from({ length: count }, () => {
    task = { ...task, ...getNextOccurrence(task, task.dueAt) };
    return task.dueAt;
  });
}

beforeEach(() => setTimeZone('Europe/Berlin'));

test.each([
  ['daily', '2027-03-27T09:00+01:00', ['2027-03-28T09:00+02:00']],
  ['daily', '2027-10-30T09:00+02:00', ['2027-10-31T09:00+01:00']],
  ['weekly', '2027-03-24T09:00+01:00', ['2027-03-31T09:00+02:00']],
  ['weekly', '2027-10-27T09:00+02:00', ['2027-11-03T09:00+01:00']],
])('keeps the wall-clock time of a %s repeat from %s across daylight saving', (repeat, due, expected) => {
  expect(listDueTimes(due, repeat, 1)).toEqual(expected.map(Date.parse));
});

test('returns to 02:30 on the day after the daylight-saving gap', () => {
  expect(listDueTimes('2027-03-27T02:30+01:00', 'daily', 2)).toEqual(
    ['2027-03-28T03:30+02:00', '2027-03-29T02:30+02:00'].map(Date.parse),
  );
});

test('repeats once on the day that has 02:30 twice', () => {
  expect(listDueTimes('2027-10-30T02:30+02:00', 'daily', 2)).toEqual(
    ['2027-10-31T02:30+02:00', '2027-11-01T02:30+01:00'].map(Date.parse),
  );
});

test('keeps the weekday and time after a time-zone change', () => {
  const dueAt = Date.parse('2027-01-11T01:00+01:00');
  const task = { dueAt, repeat: 'weekly', wallClockDue: formatWallClock(dueAt) };
  setTimeZone('America/New_York');
  expect(getNextOccurrence(task, dueAt).dueAt).toBe(Date.parse('2027-01-18T01:00-05:00'));
});

test('skips the missed occurrences of a long-overdue task', () => {
  const task = { dueAt: Date.parse('2019-01-07T09:00+01:00'), repeat: 'weekly' };
  const occurrence = getNextOccurrence(task, Date.parse('2027-01-13T12:00+01:00'));
  expect(occurrence.dueAt).toBe(Date.parse('2027-01-18T09:00+01:00'));
});

test.each([
  ['a task that does not repeat', { dueAt: 0, repeat: 'none' }],
  ['a task without a due time', { dueAt: null, repeat: 'daily' }],
  ['the latest valid due time', { dueAt: 8.64e15, repeat: 'daily' }],
  ['the earliest valid due time', { dueAt: -8.64e15, repeat: 'daily' }],
])('returns null for %s', (_description, task) => {
  expect(getNextOccurrence(task, 0)).toBeNull();
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
  'returns a daily occurrence within 25 hours after the threshold in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const timeMs = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2029-01-01') });
    fc.assert(
      fc.property(timeMs, timeMs, (dueAt, afterMs) => {
        const delayMs =
          getNextOccurrence({ dueAt, repeat: 'daily' }, afterMs).dueAt - Math.max(dueAt, afterMs);
        return delayMs > 0 && delayMs <= (25 / 24) * DAY_MS;
      }),
    );
  },
);
