import { isExists } from 'date-fns/isExists';
import { z } from 'zod';

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** As seconds this is the year 5138; as milliseconds, 1973. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;
const MAX_TIMESTAMP_MS = 8.64e15;

/** A JSON scalar as text; null and absent values are empty. */
export const textSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? ''));

export function createListSchema<TItem extends z.ZodType>(itemSchema: TItem) {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns undefined when `text` is not JSON. */
export function parseJsonCell(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads Unix seconds, Unix milliseconds or an ISO 8601 time. */
export function parseTimestamp(value: unknown): number | null {
  const text = String(typeof value === 'string' || typeof value === 'number' ? value : '').trim();
  const unixTime = Number(text);
  const unixTimeMs = unixTime < MIN_MILLISECOND_TIMESTAMP ? unixTime * 1000 : unixTime;
  const timeMs = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : Math.round(unixTimeMs);
  return timeMs > 0 && timeMs <= MAX_TIMESTAMP_MS ? timeMs : null;
}

export function parseBoolean(text: string): boolean {
  return /^(1|true|yes)$/i.test(text.trim());
}

export const booleanSchema = textSchema.transform(parseBoolean);

/** Reads a number or an English month name. */
export function parseMonth(text: string): number | null {
  const month = /^\d{1,2}$/.test(text)
    ? Number(text)
    : MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
  return month >= 1 && month <= 12 ? month : null;
}

export function parseYear(text: string): number | null {
  if (/^\d\d$/.test(text)) return 2000 + Number(text);
  return /^[1-9]\d{3}$/.test(text) ? Number(text) : null;
}

/** Reads `2027-04`, `202704`, `04/27`, `04/2027`, `042027` and `April,2027`. */
export function parseCardExpiry(text: string): { month: number; year: number } | null {
  const yearFirst = /^((?:19|20)\d\d)[-/]?(\d\d)$/.exec(text);
  const monthFirst = /^(\d{1,2}|[a-z]+) ?[-/,.] ?(\d+)$/i.exec(text) ?? /^(\d\d)(\d{4})$/.exec(text);
  const month = parseMonth(yearFirst?.[2] ?? monthFirst?.[1] ?? '');
  const year = parseYear(yearFirst?.[1] ?? monthFirst?.[2] ?? '');
  return month && year ? { month, year } : null;
}

/** Reads `2027-4-12` and `April,12,2027` as `YYYY-MM-DD`. Ambiguous forms such as `04/12/2027` give null. */
export function parseCalendarDate(text: string): string | null {
  const numeric = /^(\d{4})[-/](\d\d?)[-/](\d\d?)$/.exec(text);
  const named = /^([a-z]+),(\d\d?),(\d{4})$/i.exec(text);
  const year = parseYear(numeric?.[1] ?? named?.[3] ?? '');
  const month = parseMonth(numeric?.[2] ?? named?.[1] ?? '');
  const day = Number(numeric?.[3] ?? named?.[2]);
  if (!year || !month || !isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Turns `postalCode` and `postal_code` into `Postal code`. */
export function formatFieldName(key: string): string {
  const words = key
    .replace(/([a-z])([A-Z])(?=[a-z])/g, (_, last: string, first: string) => `${last} ${first.toLowerCase()}`)
    .replaceAll('_', ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Follows `keys` through nested objects; undefined when one is missing. */
export function getNestedValue(value: unknown, ...keys: string[]): unknown {
  return keys.reduce((parent, key) => (isObject(parent) ? parent[key] : undefined), value);
}
