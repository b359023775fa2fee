import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { formatDuration } from './formatDuration';
import type { Language } from './languages';

const LOCALES = { en: enGB, de };
const DAY_PATTERNS = { en: 'd MMMM', de: 'd. MMMM' };
const ONE_MINUTE_MS = 60_000;

/** An ISO 8601 string with an offset, milliseconds since the epoch, or a `Date`. */
type Instant = string | number | Date;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language, getNow: () => number) {
  const locale = LOCALES[language];

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    return value.toLocaleString(locale.code, { maximumFractionDigits });
  }

  function formatDay(date: Date): string {
    const isOtherYear = date.getFullYear() !== new Date(getNow()).getFullYear();
    return format(date, DAY_PATTERNS[language] + (isOtherYear ? ' y' : ''), { locale });
  }

  return {
    formatNumber,
    formatDuration,
    /** Formats 0.87 as `87%`. */
    formatPercent: (fraction: number) => fraction.toLocaleString(locale.code, { style: 'percent' }),
    formatOrdinal: (position: number) => locale.localize.ordinalNumber(position),
    formatDistance: (metres: number) =>
      Math.round(metres) < 1000
        ? `${formatNumber(metres, 0)}\u00a0m`
        : `${formatNumber(metres / 1000, metres < 10_000 ? 1 : 0)}\u00a0km`,
    /** The day of `instant` in the device's time zone. The current year is omitted. */
    formatDate: (instant: Instant) => formatDay(new Date(instant)),
    /** Formats a `yyyy-MM-dd` date, which no time zone shifts. */
    formatCalendarDate: (date: string) => formatDay(parseISO(date, { in: utc })),
    /** The name of the month of a `yyyy-MM` or `yyyy-MM-dd` date. */
    formatMonth: (date: string) => format(parseISO(date, { in: utc }), 'LLLL', { locale }),
    formatTime: (instant: Instant) =>
      new Date(instant).toLocaleTimeString(locale.code, { hour: '2-digit', minute: '2-digit' }),
    /** Formats a past instant as `5 minutes ago`. A clock that is behind never gives a future. */
    formatRelativeTime: (instant: Instant) => {
      const now = getNow();
      const time = Math.min(new Date(instant).getTime(), now - ONE_MINUTE_MS);
      return formatDistanceStrict(time, now, { addSuffix: true, locale });
    },
  };
}
