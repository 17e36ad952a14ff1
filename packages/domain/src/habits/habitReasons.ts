import { z } from 'zod';

import { calculateMean, clampNumber } from '../statistics';
import type { HabitKind } from './habitTemplates';

/** One day's logs. An absent value was not logged, which is not the same as zero. */
export interface HabitDay {
  kcal?: number;
  proteinG?: number;
  fiberG?: number;
  loggedSlotCount?: number;
  waterMl?: number;
  steps?: number;
}

export interface HabitGoals {
  kcal: number;
  proteinG: number;
  waterMl: number;
  steps: number;
}

const figureSchema = z.number().min(0).max(10_000_000);

/**
 * Why a habit was chosen. `value` is the daily average and `goal` its goal; for `mindful` they are
 * the kcal of the lightest and of the fullest day.
 */
export const habitReasonSchema = z.object({
  status: z.enum(['no_data', 'below_goal', 'on_track']),
  value: figureSchema,
  goal: figureSchema,
});
export type HabitReason = z.infer<typeof habitReasonSchema>;

const FIBER_G_PER_KCAL = 14 / 1000;
const REGULAR_SLOT_COUNT = 3;
const ON_TRACK_FRACTION = 0.9;
/** Intake counts as uneven when the lightest full day is below this fraction of the fullest. */
const STEADY_INTAKE_FRACTION = 0.65;
const NO_DATA_PRIORITY = 0.1;

function listValues(days: readonly HabitDay[], key: keyof HabitDay): number[] {
  return days.flatMap((day) => day[key] ?? []);
}

function compareWithGoal(values: number[], goal: number): HabitReason {
  const value = calculateMean(values);
  if (value === undefined) return { status: 'no_data', value: 0, goal };
  return { status: value < goal * ON_TRACK_FRACTION ? 'below_goal' : 'on_track', value, goal };
}

function compareIntakeRange(kcalValues: number[]): HabitReason {
  if (kcalValues.length < 2) return { status: 'no_data', value: 0, goal: 0 };
  const value = Math.min(...kcalValues);
  const goal = Math.max(...kcalValues);
  return { status: value < goal * STEADY_INTAKE_FRACTION ? 'below_goal' : 'on_track', value, goal };
}

export function analyzeHabitDays(
  days: readonly HabitDay[],
  goals: HabitGoals,
): Record<HabitKind, HabitReason> {
  // A day with one logged meal says little about that day's nutrients.
  const fullDays = days.filter((day) => (day.loggedSlotCount ?? 0) > 1);
  return {
    protein: compareWithGoal(listValues(fullDays, 'proteinG'), goals.proteinG),
    fiber: compareWithGoal(listValues(fullDays, 'fiberG'), goals.kcal * FIBER_G_PER_KCAL),
    water: compareWithGoal(listValues(days, 'waterMl'), goals.waterMl),
    regularity: compareWithGoal(listValues(days, 'loggedSlotCount'), REGULAR_SLOT_COUNT),
    steps: compareWithGoal(listValues(days, 'steps'), goals.steps),
    mindful: compareIntakeRange(listValues(fullDays, 'kcal')),
  };
}

/** Returns 0 when on track, rising to 1 with the gap to the goal. */
export function calculateHabitPriority({ status, value, goal }: HabitReason): number {
  if (status === 'no_data') return NO_DATA_PRIORITY;
  return status === 'on_track' ? 0 : clampNumber(1 - value / goal, 0, 1);
}
