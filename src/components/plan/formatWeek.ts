import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  type LocalDate,
} from '@sorrel/domain';

import { formatDate, formatDateRange } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export function formatWeekRange(weekStart: LocalDate): string {
  return formatDateRange(weekStart, addLocalDays(weekStart, DAYS_PER_WEEK - 1));
}

export function formatWeekTitle(weekStart: LocalDate, currentDate: LocalDate): string {
  const weekOffset = countDaysBetween(getWeekStart(currentDate), weekStart) / DAYS_PER_WEEK;
  if (weekOffset === 0) return i18n.t('plan:titles.thisWeek');
  if (weekOffset === 1) return i18n.t('plan:titles.nextWeek');
  if (weekOffset === -1) return i18n.t('plan:titles.lastWeek');
  return i18n.t('plan:titles.otherWeek', { date: formatDate(weekStart, 'short') });
}
