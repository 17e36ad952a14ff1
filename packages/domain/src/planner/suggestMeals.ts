import { MEAL_SLOTS } from '../diet';
import { sumNutrients } from '../foods';
import type { Recipe } from '../recipes';
import { clampNumber } from '../statistics';
import { SLOT_ENERGY_FRACTIONS } from './budgets';
import { type Candidate, createCandidate, listCandidates, type PlannerContext } from './candidates';
import { calculateMealNutrients, isSamePosition, type Meal, type MealPosition } from './meal';
import type { MealGroup } from './mealGroups';
import { listMeals, type MealPlan } from './mealPlan';
import { createPortionedMeal, listPortionOptions } from './portionOptions';
import { calculateRecipeCost } from './recipeCost';
import { convertMealToSelection } from './selectDishes';
import { createWeekCostFunction } from './weekCost';

/** How far a meal may deviate from its slot's usual energy to balance the day. */
const SLOT_ENERGY_SCALE_LIMITS = { min: 0.6, max: 1.5 } as const;

/** Returns the energy that the day's other meals leave for `position`. */
function calculateSlotKcal(plan: MealPlan, position: MealPosition, kcalTarget: number): number {
  const otherMeals = listMeals(plan).filter(
    ({ date, slot }) => date === position.date && slot !== position.slot,
  );
  const openKcal = kcalTarget - sumNutrients(otherMeals.map(calculateMealNutrients)).kcal;
  const openFraction = MEAL_SLOTS.filter((slot) => otherMeals.every((meal) => meal.slot !== slot))
    .map((slot) => SLOT_ENERGY_FRACTIONS[slot])
    .reduce((sum, fraction) => sum + fraction);
  const { min, max } = SLOT_ENERGY_SCALE_LIMITS;
  const scale = clampNumber(openKcal / (openFraction * kcalTarget), min, max);
  return scale * kcalTarget * SLOT_ENERGY_FRACTIONS[position.slot];
}

function portionCandidate(candidate: Candidate, position: MealPosition, slotKcal: number): Meal {
  const [option] = listPortionOptions(candidate, slotKcal);
  return option
    ? createPortionedMeal(position, candidate, option)
    : { date: position.date, slot: position.slot, recipe: candidate.recipe, servings: 1 };
}

/** Returns up to `limit` other dishes for `position`, the best first, each sized for its day. */
export function suggestMeals(
  plan: MealPlan,
  position: MealPosition,
  context: PlannerContext,
  limit: number,
): Meal[] {
  const meals = listMeals(plan);
  const currentRecipeId = meals.find((meal) => isSamePosition(meal, position))?.recipe.id;
  const otherMeals = meals.filter((meal) => !isSamePosition(meal, position));
  const group: MealGroup = [position];
  const calculateWeekCost = createWeekCostFunction(
    group,
    otherMeals.map(convertMealToSelection),
    context.targets,
  );
  const ranking = listCandidates(context)
    .filter(({ recipe }) => recipe.slots.includes(position.slot) && recipe.id !== currentRecipeId)
    .map((candidate) => ({
      candidate,
      cost: calculateRecipeCost(candidate, group, context) + calculateWeekCost(candidate),
    }))
    .sort((first, second) => first.cost - second.cost);

  const bestByRecipe = new Map<Recipe, Candidate>();
  for (const { candidate } of ranking) {
    if (!bestByRecipe.has(candidate.recipe)) bestByRecipe.set(candidate.recipe, candidate);
  }
  const slotKcal = calculateSlotKcal(plan, position, context.targets.kcalTarget);
  return [...bestByRecipe.values()]
    .slice(0, limit)
    .map((candidate) => portionCandidate(candidate, position, slotKcal));
}

/**
 * Returns a recipe that the member chose, with its first suitable side, sized for `position`. The
 * recipe is used even if it breaks a restriction; `listMealWarnings` reports that.
 */
export function createMealFromRecipe(
  plan: MealPlan,
  position: MealPosition,
  recipe: Recipe,
  context: PlannerContext,
): Meal {
  const sides = context.recipes.filter(({ id }) => recipe.sideIds?.includes(id));
  const candidate =
    listCandidates({ ...context, recipes: [recipe, ...sides] }).find(
      (entry) => entry.recipe === recipe,
    ) ?? createCandidate(recipe);
  const slotKcal = calculateSlotKcal(plan, position, context.targets.kcalTarget);
  return portionCandidate(candidate, position, slotKcal);
}
