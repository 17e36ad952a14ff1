import type { Recipe } from '../recipes';
import type { Candidate } from './candidates';
import {
  getStapleServingGrams,
  type Meal,
  type MealPosition,
  PLANNED_SERVINGS,
  STAPLE_GRAMS,
} from './meal';

const MAX_OPTION_COUNT = 36;
const MIN_BATCH_SERVINGS = 4;
/** Side servings per dish serving that still look like one plate. */
const SIDE_RATIO_LIMITS = { min: 0.35, max: 1.6 } as const;
const SIDE_RATIO_COST = 0.08;
/** One apple or one omelet is easier to serve than 1.25 of them. */
const FRACTIONAL_SERVING_COSTS = { half: 0.03, quarter: 0.07 } as const;
/** A side that is not a staple is counted in half servings: one roti, two tortillas. */
const SIDE_SERVINGS = { min: 0.5, max: 2.5, step: 0.5 } as const;

/** One way to serve a candidate. */
export interface PortionOption {
  servings: number;
  sideServings: number;
  kcal: number;
  proteinG: number;
  /** Grows with the distance from the slot's energy and from one side serving per dish serving. */
  cost: number;
}

function listSteps({ min, max, step }: { min: number; max: number; step: number }): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

function listSideServings(side: Recipe): number[] {
  const servingGrams = getStapleServingGrams(side);
  return servingGrams === undefined
    ? listSteps(SIDE_SERVINGS)
    : listSteps(STAPLE_GRAMS).map((grams) => grams / servingGrams);
}

/** A batch-cooked dish is ladled out, so any amount of it is as easy as another. */
function calculateFractionCost(
  { storage, servings: recipeServings }: Recipe,
  servings: number,
): number {
  if (Number.isInteger(servings) || (storage && recipeServings >= MIN_BATCH_SERVINGS)) return 0;
  return Number.isInteger(servings * 2)
    ? FRACTIONAL_SERVING_COSTS.half
    : FRACTIONAL_SERVING_COSTS.quarter;
}

/** Returns the ways to serve `candidate` that are closest to `slotKcal`, the best first, and the largest. */
export function listPortionOptions(candidate: Candidate, slotKcal: number): PortionOption[] {
  const { recipe, side, dishNutrients, sideNutrients } = candidate;
  const sideAmounts = side ? listSideServings(side) : [0];
  const options: PortionOption[] = [];
  for (const servings of listSteps(PLANNED_SERVINGS)) {
    for (const sideServings of sideAmounts) {
      const sideRatio = side ? sideServings / servings : 1;
      if (sideRatio < SIDE_RATIO_LIMITS.min || sideRatio > SIDE_RATIO_LIMITS.max) continue;
      const kcal = servings * dishNutrients.kcal + sideServings * (sideNutrients?.kcal ?? 0);
      options.push({
        servings,
        sideServings,
        kcal,
        proteinG: servings * dishNutrients.protein + sideServings * (sideNutrients?.protein ?? 0),
        cost:
          (kcal / slotKcal - 1) ** 2 +
          SIDE_RATIO_COST * (sideRatio - 1) ** 2 +
          calculateFractionCost(recipe, servings),
      });
    }
  }
  // `options` grows in size. The largest makes up for other meals that are at their own limit.
  const largestOption = options.at(-1);
  return options
    .sort((first, second) => first.cost - second.cost)
    .filter((option, index) => index < MAX_OPTION_COUNT || option === largestOption);
}

export function createPortionedMeal(
  { date, slot }: MealPosition,
  { recipe, side }: Candidate,
  { servings, sideServings }: PortionOption,
): Meal {
  return {
    date,
    slot,
    recipe,
    servings,
    ...(side && { side: { recipe: side, servings: sideServings } }),
  };
}
