import { millisecondsInHour } from 'date-fns/constants';

import { addLocalDays, DAYS_PER_WEEK, toLocalDate } from '../dates';
import { compareText } from '../search';
import type { MealSlot } from '../diet';
import {
  combineDateAndTime,
  normalizeReminderTimes,
  parseTimeOfDay,
  toTimeOfDay,
  type ReminderFields,
  type ReminderTopic,
  type TimeOfDay,
} from './reminders';

/** Repeating triggers follow the wall clock. `weekday` is 1 for Sunday to 7 for Saturday. */
export type NotificationTrigger =
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number }
  | { type: 'once'; timestamp: number };

export interface ReminderOccurrence {
  topic: ReminderTopic;
  time: TimeOfDay;
}

export interface PlannedReminder extends ReminderOccurrence {
  trigger: NotificationTrigger;
}

const SKIPPED_WEEKDAY_WEEK_COUNT = 4;
const DUE_WINDOW_MS = 2 * millisecondsInHour;

function listOccurrences(reminders: readonly ReminderFields[]): ReminderOccurrence[] {
  return reminders
    .filter((reminder) => reminder.enabled)
    .flatMap(({ topic, times }) =>
      normalizeReminderTimes(topic, times).map((time) => ({ topic, time })),
    );
}

function isMealLogged(topic: ReminderTopic, loggedSlots: readonly MealSlot[]): boolean {
  return loggedSlots.some((slot) => slot === topic);
}

/**
 * A repeating trigger cannot skip one occurrence. The other six weekdays repeat weekly and today's
 * weekday gets single triggers, so the reminder keeps firing even if nothing reschedules it.
 */
function listTriggersWithoutToday(time: TimeOfDay, now: number): NotificationTrigger[] {
  const currentWeekday = new Date(now).getDay() + 1;
  const weeklyTriggers = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index + 1)
    .filter((weekday) => weekday !== currentWeekday)
    .map((weekday) => ({ type: 'weekly' as const, weekday, ...parseTimeOfDay(time) }));
  const singleTriggers = Array.from({ length: SKIPPED_WEEKDAY_WEEK_COUNT }, (_, weekIndex) => {
    const date = addLocalDays(toLocalDate(now), (weekIndex + 1) * DAYS_PER_WEEK);
    return { type: 'once' as const, timestamp: combineDateAndTime(date, time).getTime() };
  });
  return [...weeklyTriggers, ...singleTriggers];
}

/** Returns the complete set of triggers. `loggedSlots` are the meals logged on the date of `now`. */
export function planReminders(
  reminders: readonly ReminderFields[],
  loggedSlots: readonly MealSlot[],
  now: number,
): PlannedReminder[] {
  return listOccurrences(reminders).flatMap(({ topic, time }) => {
    const shouldSkipToday = isMealLogged(topic, loggedSlots) && time > toTimeOfDay(now);
    const triggers: NotificationTrigger[] = shouldSkipToday
      ? listTriggersWithoutToday(time, now)
      : [{ type: 'daily', ...parseTimeOfDay(time) }];
    return triggers.map((trigger) => ({ topic, time, trigger }));
  });
}

/** Returns today's occurrences of the last two hours, newest first, at most one for each topic. */
export function listDueReminders(
  reminders: readonly ReminderFields[],
  loggedSlots: readonly MealSlot[],
  now: number,
): ReminderOccurrence[] {
  const dueOccurrences = listOccurrences(reminders).filter(({ topic, time }) => {
    const elapsedMs = now - combineDateAndTime(toLocalDate(now), time).getTime();
    return elapsedMs >= 0 && elapsedMs < DUE_WINDOW_MS && !isMealLogged(topic, loggedSlots);
  });
  const latestByTopic = new Map(dueOccurrences.map((occurrence) => [occurrence.topic, occurrence]));
  return [...latestByTopic.values()].sort((first, second) => compareText(second.time, first.time));
}
