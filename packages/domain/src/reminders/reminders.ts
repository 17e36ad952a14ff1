import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { parseLocalDate, type LocalDate } from '../dates';

/** Each meal has its own reminder, so that it can be skipped when that meal is logged. */
export const REMINDER_TOPICS = [
  'water',
  'breakfast',
  'lunch',
  'dinner',
  'steps',
  'workout',
] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

/** With these limits a schedule has at most 48 triggers, leaving 16 of iOS's 64 to others. */
export const MAX_REMINDER_TIMES: Record<ReminderTopic, number> = {
  water: 12,
  breakfast: 1,
  lunch: 1,
  dinner: 1,
  steps: 3,
  workout: 3,
};

/** A wall-clock time as 24-hour `HH:mm`. Values sort lexicographically. */
const timeOfDaySchema = z.iso.time({ precision: -1 });
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export const reminderFieldsSchema = z.object({
  topic: z.enum(REMINDER_TOPICS),
  times: z.array(timeOfDaySchema).min(1).max(MAX_REMINDER_TIMES.water),
  enabled: z.boolean(),
});
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

export const DEFAULT_REMINDER_TIMES: Record<ReminderTopic, TimeOfDay[]> = {
  water: ['10:00', '13:00', '16:00'],
  breakfast: ['08:30'],
  lunch: ['13:00'],
  dinner: ['19:30'],
  steps: ['17:30'],
  workout: ['18:00'],
};

export function toTimeOfDay(instant: Date | number): TimeOfDay {
  return formatISO(instant, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns the instant of `time` on `date` in the device's time zone. */
export function combineDateAndTime(date: LocalDate, time: TimeOfDay): Date {
  const { hour, minute } = parseTimeOfDay(time);
  const instant = parseLocalDate(date);
  instant.setHours(hour, minute);
  return instant;
}

/** Returns the times in order, without duplicates and within the topic's limit. */
export function normalizeReminderTimes(
  topic: ReminderTopic,
  times: readonly TimeOfDay[],
): TimeOfDay[] {
  return [...new Set(times)].sort().slice(0, MAX_REMINDER_TIMES[topic]);
}
