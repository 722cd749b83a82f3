import { getQuickDueAt } from './taskForm';

const parseLocal = (text) => text && new Date(text).getTime();

test.each([
  ['09:00 by default', 1, null, '2027-01-10T12:20', '2027-01-11T09:00'],
  ['the previous time', 7, '2027-01-10T14:30', '2027-01-10T12:20', '2027-01-17T14:30'],
  ['the next full hour once 09:00 has passed', 0, null, '2027-01-10T12:20', '2027-01-10T13:00'],
  ['23:59 in the last hour of the day', 0, null, '2027-01-10T23:20', '2027-01-10T23:59'],
])('a quick date selects %s', (_description, dayOffset, previousDue, currentTime, expectedDue) => {
  expect(getQuickDueAt(dayOffset, parseLocal(previousDue), parseLocal(currentTime))).toBe(
    parseLocal(expectedDue),
  );
});
