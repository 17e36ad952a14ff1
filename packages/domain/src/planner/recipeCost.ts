import { SLOT_ENERGY_FRACTIONS } from './budgets';
import type { Candidate, PlannerContext } from './candidates';
import { isMainMeal } from './meal';
import type { MealGroup } from './mealGroups';

/** Costs are relative; a lower total is a better choice. */
const COSTS = {
  otherCuisineMainMeal: 3,
  otherCuisineLightMeal: 1,
  favorite: -1.4,
  leftoversDoNotKeep: 4,
  perExcessMinute: 0.02,
  perExcessServing: 2,
  perSquaredExcessServing: 5,
} as const;

/** Narrower than `PLANNED_SERVINGS`, so that portioning can adjust in both directions. */
const PREFERRED_SERVINGS = { min: 0.7, max: 1.9 } as const;
const PREFERRED_MAX_MINUTES = { breakfast: 20, lunch: 30, dinner: 50, snack: 15 } as const;
/** Longer recipes mostly soak, chill or simmer unattended. */
const MAX_ACTIVE_MINUTES = 70;

function calculatePreferenceCost(
  { recipe }: Candidate,
  isMain: boolean,
  { cuisines, favoriteRecipeIds }: PlannerContext,
): number {
  if (favoriteRecipeIds?.includes(recipe.id)) return COSTS.favorite;
  if (cuisines.length === 0 || (recipe.cuisine && cuisines.includes(recipe.cuisine))) return 0;
  if (isMain) return COSTS.otherCuisineMainMeal;
  return recipe.cuisine ? COSTS.otherCuisineLightMeal : 0;
}

/** Returns the part of the cost of `candidate` that does not depend on the other meals. */
export function calculateRecipeCost(
  candidate: Candidate,
  group: MealGroup,
  context: PlannerContext,
): number {
  const { recipe, nutrients } = candidate;
  const { slot } = group[0];
  const isMain = isMainMeal(group[0]);

  const servings = (context.targets.kcalTarget * SLOT_ENERGY_FRACTIONS[slot]) / nutrients.kcal;
  const excessServings = Math.max(
    0,
    servings - PREFERRED_SERVINGS.max,
    PREFERRED_SERVINGS.min / servings - 1,
  );
  const costPerMeal =
    calculatePreferenceCost(candidate, isMain, context) +
    COSTS.perExcessServing * excessServings +
    COSTS.perSquaredExcessServing * excessServings ** 2;

  const activeMinutes = Math.min(recipe.minutes ?? 0, MAX_ACTIVE_MINUTES);
  const timeCost = COSTS.perExcessMinute * Math.max(0, activeMinutes - PREFERRED_MAX_MINUTES[slot]);
  const storageCost = isMain && group.length > 1 && !recipe.storage ? COSTS.leftoversDoNotKeep : 0;
  return costPerMeal * group.length + timeCost + storageCost;
}
