import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Task } from './task';

const INTERVAL_DAYS = { daily: 1, weekly: 7 };
/** Well inside the four-digit years, which are all that a wall-clock time can express. */
const MIN_DUE_AT = Date.UTC(1001, 0);
const MAX_DUE_AT = Date.UTC(9999, 0);
const DATE_PATTERN = 'yyyy-MM-dd';

export interface Occurrence {
  dueAt: number;
  wallClockDue: string;
}

export function formatWallClock(timeMs: number): string {
  return lightFormat(timeMs, `${DATE_PATTERN}'T'HH:mm`);
}

/**
 * Returns the first repeat of `task` that is later than both its own due time and `afterMs`, or null
 * when it does not repeat. A time inside a daylight-saving gap moves forward for that day only.
 */
export function getNextOccurrence(
  task: Pick<Task, 'dueAt' | 'repeat' | 'wallClockDue'>,
  afterMs: number,
): Occurrence | null {
  if (task.dueAt === null || task.repeat === 'none') return null;
  const intervalDays = INTERVAL_DAYS[task.repeat];
  const thresholdMs = Math.max(task.dueAt, afterMs);
  if (task.dueAt < MIN_DUE_AT || thresholdMs > MAX_DUE_AT) return null;
  const [date, time] = (task.wallClockDue ?? formatWallClock(task.dueAt)).split('T');
  // No daylight-saving transition moves noon to another day.
  const startDay = parseISO(`${date}T12:00`);
  const elapsedIntervalCount = Math.floor(differenceInCalendarDays(thresholdMs, startDay) / intervalDays);

  for (let intervalCount = Math.max(elapsedIntervalCount, 1); ; intervalCount += 1) {
    const day = addDays(startDay, intervalCount * intervalDays);
    const wallClockDue = `${lightFormat(day, DATE_PATTERN)}T${time}`;
    const dueAt = parseISO(wallClockDue).getTime();
    // An imported wallClockDue at the end of year 9999 has no successor.
    if (Number.isNaN(dueAt)) return null;
    if (dueAt > thresholdMs) return { dueAt, wallClockDue };
  }
}
