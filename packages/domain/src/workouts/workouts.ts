import { z } from 'zod';

import { DAYS_PER_WEEK, getWeekStart, listLocalDates, localDateSchema } from '../dates';
import type { LocalDate } from '../dates';

/** The World Health Organization's weekly minimum of moderate activity for adults. */
export const WEEKLY_ACTIVE_MINUTES_GOAL = 150;
export const WORKOUT_MINUTES_LIMITS = { min: 1, max: 600 } as const;

export const WORKOUT_TYPES = [
  'walking',
  'running',
  'cycling',
  'swimming',
  'strength',
  'yoga',
  'dance',
  'sport',
  'other',
] as const;
export type WorkoutType = (typeof WORKOUT_TYPES)[number];

export const workoutFieldsSchema = z.object({
  date: localDateSchema,
  workoutType: z.enum(WORKOUT_TYPES),
  durationMinutes: z.number().int().min(WORKOUT_MINUTES_LIMITS.min).max(WORKOUT_MINUTES_LIMITS.max),
});
export type WorkoutFields = z.infer<typeof workoutFieldsSchema>;

export interface WeeklyActivity {
  totalMinutes: number;
  /** Monday to Sunday. */
  days: { date: LocalDate; minutes: number }[];
}

/** Sums the workouts of the week that contains `date`. */
export function calculateWeeklyActivity(
  workouts: readonly WorkoutFields[],
  date: LocalDate,
): WeeklyActivity {
  const days = listLocalDates(getWeekStart(date), DAYS_PER_WEEK).map((weekDate) => ({
    date: weekDate,
    minutes: workouts
      .filter((workout) => workout.date === weekDate)
      .reduce((sum, workout) => sum + workout.durationMinutes, 0),
  }));
  return { days, totalMinutes: days.reduce((sum, day) => sum + day.minutes, 0) };
}
