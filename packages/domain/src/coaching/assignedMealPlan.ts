import { z } from 'zod';

import { listPlanDays, type MealPlan, mealPlanSchema } from '../planner';

/** Limit of a plan as JSON, in UTF-16 code units; a generated week uses about a quarter of it. */
const MAX_PLAN_JSON_LENGTH = 200_000;

export const assignablePlanSchema = mealPlanSchema
  .refine(({ meals }) => meals.length > 0, 'meals must not be empty')
  .refine(
    (plan) => JSON.stringify(plan).length <= MAX_PLAN_JSON_LENGTH,
    `plan must be at most ${MAX_PLAN_JSON_LENGTH} characters of JSON`,
  );

export const assignedMealPlanSchema = z.object({
  coachId: z.string(),
  coachName: z.string(),
  assignedAt: z.number(),
  plan: mealPlanSchema,
});
export type AssignedMealPlan = z.infer<typeof assignedMealPlanSchema>;

/** Returns the mean energy of the days that have meals, or 0 for an empty plan. */
export function calculateAverageDailyKcal(plan: MealPlan): number {
  const days = listPlanDays(plan).filter(({ meals }) => meals.length > 0);
  const totalKcal = days.reduce((sum, { nutrients }) => sum + nutrients.kcal, 0);
  return Math.round(totalKcal / Math.max(1, days.length));
}
