import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Ports } from '../../core/ports';
import { getPrimarySubtag } from '../../i18n/languages';
import { usePorts } from './appContext';

const RELATIVE_DAY_KEYS = new Map<number, 'common.yesterday' | 'common.today' | 'common.tomorrow'>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function createFormatters(language: string, { clock, system }: Pick<Ports, 'clock' | 'system'>) {
  // The device's region decides the order of day and month when it speaks the app's language.
  const locale =
    system.getPreferredLocales().find((tag) => getPrimarySubtag(tag) === getPrimarySubtag(language)) ??
    language;
  const uses24HourClock = system.getUses24HourClock();
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle }),
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  /** "Today", "Tue" within the next week, "6 Jan" this year, otherwise the full date. */
  function formatRelativeDate(timeMs: number): string {
    const currentTimeMs = clock.getCurrentTimeMs();
    const dayOffset = differenceInCalendarDays(timeMs, currentTimeMs);
    const relativeDayKey = RELATIVE_DAY_KEYS.get(dayOffset);
    if (relativeDayKey) return t(relativeDayKey);
    if (dayOffset > 0 && dayOffset < 7) return weekdayFormat.format(timeMs);
    return (isSameYear(timeMs, currentTimeMs) ? dayFormat : dateFormat).format(timeMs);
  }

  return {
    locale,
    formatRelativeDate,
    formatDate: (timeMs: number) => dateFormat.format(timeMs),
    formatTime: (timeMs: number) => timeFormat.format(timeMs),
    formatRelativeDateTime: (timeMs: number) =>
      t('common.dateAndTime', { date: formatRelativeDate(timeMs), time: timeFormat.format(timeMs) }),
    formatNumber: (value: number) => numberFormat.format(value),
    formatByteSize: (sizeBytes: number) =>
      sizeBytes < MEGABYTE
        ? t('common.kilobytes', { size: numberFormat.format(Math.ceil(sizeBytes / KILOBYTE)) })
        : t('common.megabytes', { size: numberFormat.format(sizeBytes / MEGABYTE) }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

let cached: { key: string; ports: Ports; formatters: Formatters } | undefined;

/** `Intl` formats are slow to construct on Hermes and capture the time zone, so one set is shared per language and offset. */
export function getFormatters(language: string, ports: Ports): Formatters {
  const key = `${language}/${new Date().getTimezoneOffset()}`;
  if (cached?.key !== key || cached.ports !== ports)
    cached = { key, ports, formatters: createFormatters(language, ports) };
  return cached.formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language, usePorts());
}
