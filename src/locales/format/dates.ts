import { countDaysBetween, type LocalDate, toTimeOfDay } from '@sorrel/domain';

import { dateLocale, uses24HourClock } from '../deviceLocale';
import { i18n } from '../i18n';

const DATE_STYLES = {
  /** Thursday 14 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 14 Jan */
  withWeekday: { weekday: 'long', day: 'numeric', month: 'short' },
  /** 14 January */
  long: { day: 'numeric', month: 'long' },
  /** 14 January 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Thu 14 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 14 Jan */
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// A formatter keeps the time zone that it was created in. These receive wall-clock values as
// UTC, so they stay correct after the device's time zone changes.
const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
const timeFormat = new Intl.DateTimeFormat(dateLocale, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
  ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
});

export function formatDate(date: LocalDate, style: DateStyle = 'long'): string {
  const dateFormat = (dateFormats[style] ??= new Intl.DateTimeFormat(dateLocale, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  }));
  return dateFormat.format(new Date(`${date}T00:00:00Z`));
}

/** Returns "Today", "Yesterday" or "Tomorrow", else `date` in `style`. */
export function formatRelativeDate(
  date: LocalDate,
  currentDate: LocalDate,
  style: DateStyle = 'medium',
): string {
  const dayOffset = countDaysBetween(currentDate, date);
  if (dayOffset === 0) return i18n.t('days.today');
  if (dayOffset === -1) return i18n.t('days.yesterday');
  if (dayOffset === 1) return i18n.t('days.tomorrow');
  return formatDate(date, style);
}

export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
}

/** Formats `timeOfDay` (`HH:mm`) for the device's 12- or 24-hour clock. */
export function formatTimeOfDay(timeOfDay: string): string {
  return timeFormat.format(new Date(`2000-01-01T${timeOfDay}:00Z`));
}

export function formatTime(instant: Date | number): string {
  return formatTimeOfDay(toTimeOfDay(instant));
}
