import { z } from 'zod';

import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '../dates';
import type { Nutrients } from '../foods';
import { calculateAge } from './eligibility';
import type { ActivityLevel, Goal, ProfileFields, Sex } from './profile';

export const KCAL_PER_KG = 7700;
export const MIN_KCAL_TARGET = 1200;
export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 } as const;

const PROTEIN_G_PER_KG = 1.6;
export const FAT_ENERGY_RATIO = 0.25;
const MIN_CARB_G = 50;
const WATER_ML_PER_KG = 35;

const BMR_OFFSETS: Record<Sex, number> = { male: 5, female: -161 };
const GOAL_SIGNS: Record<Goal, number> = { lose: -1, keep: 0, gain: 1 };
const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
};

const macroTargetSchema = z.number().int().min(0).max(5000);

export const dailyTargetsSchema = z.object({
  kcalTarget: z.number().int().min(MIN_KCAL_TARGET).max(20_000),
  proteinG: macroTargetSchema,
  fatG: macroTargetSchema,
  carbG: macroTargetSchema,
});
export type DailyTargets = z.infer<typeof dailyTargetsSchema>;

type GoalInputs = Pick<ProfileFields, 'weightKg' | 'goal' | 'weeklyRateKg'>;
export type TargetInputs = GoalInputs &
  Pick<ProfileFields, 'sex' | 'birthDate' | 'heightCm' | 'activity'>;

export interface GoalTargets {
  targets: DailyTargets;
  /** Requested daily change; negative for `lose`. */
  adjustmentKcal: number;
  /** Whether `MIN_KCAL_TARGET` raised the target. */
  isFloorApplied: boolean;
  /** The rate towards the goal that the target gives; never negative. */
  effectiveWeeklyRateKg: number;
}

export interface TargetExplanation extends GoalTargets {
  bmrKcal: number;
  activityFactor: number;
  expenditureKcal: number;
}

/** Protein is lowered only as far as needed to leave `MIN_CARB_G` of carbohydrate. */
export function calculateMacroTargets(kcalTarget: number, weightKg: number): DailyTargets {
  const fatG = Math.round((kcalTarget * FAT_ENERGY_RATIO) / KCAL_PER_GRAM.fat);
  const nonFatKcal = kcalTarget - fatG * KCAL_PER_GRAM.fat;
  const maxProteinG = (nonFatKcal - MIN_CARB_G * KCAL_PER_GRAM.carbs) / KCAL_PER_GRAM.protein;
  const proteinG = Math.min(Math.round(weightKg * PROTEIN_G_PER_KG), Math.floor(maxProteinG));
  const carbG = Math.round((nonFatKcal - proteinG * KCAL_PER_GRAM.protein) / KCAL_PER_GRAM.carbs);
  return { kcalTarget, proteinG, fatG, carbG };
}

/** Applies the goal and the floor to `expenditureKcal`, whether estimated or measured. */
export function calculateGoalTargets(expenditureKcal: number, profile: GoalInputs): GoalTargets {
  const goalSign = GOAL_SIGNS[profile.goal];
  const adjustmentKcal = (goalSign * profile.weeklyRateKg * KCAL_PER_KG) / DAYS_PER_WEEK;
  const requestedKcal = Math.round(expenditureKcal + adjustmentKcal);
  const isFloorApplied = requestedKcal < MIN_KCAL_TARGET;
  const floorRateKg = ((MIN_KCAL_TARGET - expenditureKcal) * DAYS_PER_WEEK) / KCAL_PER_KG;
  const signedRateKg = isFloorApplied ? floorRateKg : goalSign * profile.weeklyRateKg;
  return {
    targets: calculateMacroTargets(Math.max(requestedKcal, MIN_KCAL_TARGET), profile.weightKg),
    adjustmentKcal,
    isFloorApplied,
    effectiveWeeklyRateKg: Math.max(0, goalSign * signedRateKg),
  };
}

/** Returns the targets with their unrounded intermediate values. BMR is Mifflin-St Jeor. */
export function explainDailyTargets(
  profile: TargetInputs,
  currentDate: LocalDate,
): TargetExplanation {
  const age = calculateAge(profile.birthDate, currentDate);
  const bmrKcal =
    10 * profile.weightKg + 6.25 * profile.heightCm - 5 * age + BMR_OFFSETS[profile.sex];
  const activityFactor = ACTIVITY_FACTORS[profile.activity];
  const expenditureKcal = bmrKcal * activityFactor;
  return {
    bmrKcal,
    activityFactor,
    expenditureKcal,
    ...calculateGoalTargets(expenditureKcal, profile),
  };
}

export function calculateDailyTargets(profile: TargetInputs, currentDate: LocalDate): DailyTargets {
  return explainDailyTargets(profile, currentDate).targets;
}

export function calculateWaterGoalMl(weightKg: number): number {
  return Math.round(weightKg * WATER_ML_PER_KG);
}

const MAX_PROJECTION_DAYS = 5 * 365;

/** Returns when `remainingKg` is covered at `weeklyRateKg`, or `null` beyond five years. */
export function projectGoalDate(
  remainingKg: number,
  weeklyRateKg: number,
  currentDate: LocalDate,
): LocalDate | null {
  const dayCount = Math.round((Math.abs(remainingKg) / weeklyRateKg) * DAYS_PER_WEEK);
  return dayCount <= MAX_PROJECTION_DAYS ? addLocalDays(currentDate, dayCount) : null;
}

/** Returns the energy that the macros, in grams, account for. */
export function calculateMacroKcal({
  protein,
  fat,
  carbs,
}: Pick<Nutrients, 'protein' | 'fat' | 'carbs'>): number {
  return protein * KCAL_PER_GRAM.protein + fat * KCAL_PER_GRAM.fat + carbs * KCAL_PER_GRAM.carbs;
}
