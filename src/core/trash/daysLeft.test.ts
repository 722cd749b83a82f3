import { millisecondsInDay } from 'date-fns/constants';

import { getDaysLeft } from './daysLeft';

test.each([
  [0, 30],
  [0.5, 30],
  [1, 29],
  [29.5, 1],
  [30, 0],
  [45, 0],
  [-5, 30],
])('after %d days, %i are left', (elapsedDays, expectedDays) => {
  expect(getDaysLeft(0, elapsedDays * millisecondsInDay)).toBe(expectedDays);
});
