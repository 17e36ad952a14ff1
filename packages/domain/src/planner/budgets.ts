import type { MealSlot } from '../diet';
import { KCAL_PER_GRAM } from '../profile';
import type { PlannerContext } from './candidates';

/** The fraction of a day's energy that each slot aims for. */
export const SLOT_ENERGY_FRACTIONS: Record<MealSlot, number> = {
  breakfast: 0.25,
  lunch: 0.3,
  dinner: 0.33,
  snack: 0.12,
};

/** Above this fraction of energy, only a few lean dishes qualify and the week loses its variety. */
const MAX_PROTEIN_ENERGY_FRACTION = 0.33;

/** Returns the daily protein that the planner aims for, which can be below the member's target. */
export function calculateProteinGoal({ kcalTarget, proteinG }: PlannerContext['targets']): number {
  return Math.min(proteinG, (kcalTarget * MAX_PROTEIN_ENERGY_FRACTION) / KCAL_PER_GRAM.protein);
}
