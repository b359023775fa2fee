import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { formatDuration } from './formatDuration';
import type { Language } from './languages';

const LOCALES = { en: enGB, de };
const ONE_MINUTE_MS = 60_000;

/** An ISO 8601 string with an offset, milliseconds since the epoch, or a `Date`. */
type Instant = string | number | Date;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language, getNow: () => number) {
  const locale = LOCALES[language];

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    return value.toLocaleString(locale.code, { maximumFractionDigits });
  }

  function formatDay(date: Date, timeZone?: string): string {
    const isOtherYear = date.getUTCFullYear() !== new Date(getNow()).getUTCFullYear();
    const year = isOtherYear ? 'numeric' : undefined;
    return date.toLocaleDateString(locale.code, { day: 'numeric', month: 'long', year, timeZone });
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
    formatCalendarDate: (date: string) => formatDay(new Date(`${date}T00:00:00Z`), 'UTC'),
    /** The name of the month of a `yyyy-MM` or `yyyy-MM-dd` date. */
    formatMonth: (date: string) =>
      new Date(date).toLocaleDateString(locale.code, { month: 'long', timeZone: 'UTC' }),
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
