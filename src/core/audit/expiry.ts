import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { Entry } from '../entries/entry';
import { MORNING_TIME } from '../tasks/taskForm';

const EXPIRY_WARNING_DAYS = 90;

/** In order of preference. A document takes longer to renew than a card. */
const REMINDER_LEAD_DAYS = { card: [30, 7, 1, 0], identity: [90, 30, 7, 1, 0] };

/** The last valid day, `YYYY-MM-DD`. A card is valid through the end of its expiry month. */
export function getExpiryDate(entry: Entry): string | null {
  if (entry.type === 'identity') return entry.expiryDate;
  if (entry.type === 'login' || entry.expiryYear === null || entry.expiryMonth === null) return null;
  return lightFormat(lastDayOfMonth(new Date(entry.expiryYear, entry.expiryMonth - 1)), 'yyyy-MM-dd');
}

/** The start of `expiryDate` in local time. */
export function getExpiryTime(expiryDate: string): number {
  return parseISO(expiryDate).getTime();
}

export function getExpiryStatus(expiryDate: string, currentTimeMs: number): 'expired' | 'expiring' | 'valid' {
  const remainingDayCount = differenceInCalendarDays(getExpiryTime(expiryDate), currentTimeMs);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

/** 09:00 on the earliest lead day that is still ahead, or null when none is. */
export function getExpiryReminderTime(
  type: Entry['type'],
  expiryDate: string,
  currentTimeMs: number,
): number | null {
  if (type === 'login') return null;
  const candidateTimes = REMINDER_LEAD_DAYS[type].map((leadDays) =>
    set(subDays(getExpiryTime(expiryDate), leadDays), MORNING_TIME).getTime(),
  );
  return candidateTimes.find((timeMs) => timeMs > currentTimeMs) ?? null;
}

/** The `expiryKey` of a task. It includes the date, so a renewed entry can get a new reminder. */
export function getExpiryKey(entryId: string, expiryDate: string): string {
  return `${entryId}/${expiryDate}`;
}
