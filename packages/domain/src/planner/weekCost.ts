import type { LocalDate } from '../dates';
import type { Candidate, PlannerContext } from './candidates';
import { createDayCostFunction, type Selection } from './dayCost';
import { isMainMeal } from './meal';
import type { MealGroup } from './mealGroups';

/** On the same scale as the costs in `recipeCost.ts`. */
const COSTS = {
  repeatedDish: 20,
  perNewGroceryLine: 0.35,
  sameProteinSourceInDay: 0.6,
  sameProteinSourceInMainMeals: 0.3,
  sameProteinSourceInLightMeals: 0.9,
  sameCuisineInWeek: 0.15,
  sameSidePerMeal: 0.08,
  sameSideInDay: 0.3,
} as const;

function addCost(costs: Map<string, number>, key: string | undefined, cost: number): void {
  if (key !== undefined) costs.set(key, (costs.get(key) ?? 0) + cost);
}

/**
 * Returns a function that calculates what a candidate for `group` costs beside `selections`, the
 * rest of the week: repetition, additional groceries and each affected day's nutrients.
 */
export function createWeekCostFunction(
  group: MealGroup,
  selections: readonly Selection[],
  targets: PlannerContext['targets'],
): (candidate: Candidate) => number {
  const dates = new Set<LocalDate>(group.map(({ date }) => date));
  const groceryNames = new Set(selections.flatMap(({ candidate }) => candidate.groceryNames));
  const recipeCosts = new Map<string, number>();
  const sourceCosts = new Map<string, number>();
  const cuisineCosts = new Map<string, number>();
  const sameSourceCost = isMainMeal(group[0])
    ? COSTS.sameProteinSourceInMainMeals
    : COSTS.sameProteinSourceInLightMeals;
  for (const other of selections) {
    const { recipe, side, proteinSource } = other.candidate;
    const sharedDayCount = other.group.filter(({ date }) => dates.has(date)).length;
    addCost(recipeCosts, recipe.id, COSTS.repeatedDish * (1 + sharedDayCount));
    addCost(recipeCosts, side?.id, COSTS.sameSidePerMeal * other.group.length);
    addCost(recipeCosts, side?.id, COSTS.sameSideInDay * sharedDayCount);
    addCost(sourceCosts, proteinSource, COSTS.sameProteinSourceInDay * sharedDayCount);
    if (isMainMeal(other.group[0]) === isMainMeal(group[0])) {
      addCost(sourceCosts, proteinSource, sameSourceCost);
      addCost(cuisineCosts, recipe.cuisine, COSTS.sameCuisineInWeek);
    }
  }

  const dayCostFunctions = group.map((position) =>
    createDayCostFunction(position, selections, targets),
  );

  return (candidate) => {
    const { recipe, side } = candidate;
    let cost = (recipeCosts.get(recipe.id) ?? 0) + (sourceCosts.get(candidate.proteinSource) ?? 0);
    if (side) cost += recipeCosts.get(side.id) ?? 0;
    if (recipe.cuisine) cost += cuisineCosts.get(recipe.cuisine) ?? 0;
    for (const name of candidate.groceryNames) {
      if (!groceryNames.has(name)) cost += COSTS.perNewGroceryLine;
    }
    for (const calculateDayCost of dayCostFunctions) cost += calculateDayCost(candidate);
    return cost;
  };
}
