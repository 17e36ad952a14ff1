import type { LocalDate } from '../dates';
import type { ProfileFields } from './profile';

export const AGE_LIMITS = { min: 18, max: 120 } as const;
const MIN_TARGET_BMI = 18.5;

export type GoalIssue = 'target_not_lower' | 'target_not_higher' | 'target_underweight';

/** Returns completed years. A 29 February birthday counts from 1 March in common years. */
export function calculateAge(birthDate: LocalDate, currentDate: LocalDate): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return currentDate.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

/** Returns the lowest accepted weight-loss target: the weight at `MIN_TARGET_BMI`. */
export function calculateMinTargetWeightKg(heightCm: number): number {
  return MIN_TARGET_BMI * (heightCm / 100) ** 2;
}

/** Returns why `targetWeightKg` is not accepted for `goal`, or `null` when it is. */
export function findGoalIssue({
  goal,
  heightCm,
  weightKg,
  targetWeightKg,
}: Pick<ProfileFields, 'goal' | 'heightCm' | 'weightKg' | 'targetWeightKg'>): GoalIssue | null {
  if (goal === 'keep') return null;
  if (goal === 'gain') return targetWeightKg > weightKg ? null : 'target_not_higher';
  if (targetWeightKg < calculateMinTargetWeightKg(heightCm)) return 'target_underweight';
  return targetWeightKg < weightKg ? null : 'target_not_lower';
}
