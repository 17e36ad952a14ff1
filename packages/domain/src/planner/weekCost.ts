import type { LocalDate } from '../dates';
import { calculateProteinGoal, SLOT_ENERGY_FRACTIONS } from './budgets';
import type { Candidate, PlannerContext } from './candidates';
import type { MealGroup } from './mealGroups';
import { isMainMeal } from './recipeCost';

/** On the same scale as the costs in `recipeCost.ts`. */
const COSTS = {
  repeatedDish: 20,
  perNewGroceryLine: 0.08,
  sameProteinSourceInDay: 0.6,
  sameProteinSourceInMainMeals: 0.3,
  sameProteinSourceInLightMeals: 0.9,
  sameCuisineInWeek: 0.15,
  sameSidePerMeal: 0.08,
  sameSideInDay: 0.3,
  perSquaredProteinShortfall: 90,
  perProteinExcess: 1.5,
} as const;

const MAX_PROTEIN_GOAL_FRACTION = 1.2;

/** A dish and the positions that it fills. */
export interface Selection {
  group: MealGroup;
  candidate: Candidate;
  /** The protein of a meal whose servings are fixed. */
  fixedProteinG?: number;
}

/** Returns the protein of `candidate` when it is portioned to `kcal`. */
function estimateProtein({ nutrients }: Candidate, kcal: number): number {
  return nutrients.kcal > 0 ? (nutrients.protein * kcal) / nutrients.kcal : 0;
}

/** Returns the day's protein without `group`, assuming that unfilled slots meet their part. */
function estimateOtherProtein(
  { date, slot: openSlot }: MealGroup[0],
  selections: readonly Selection[],
  targets: PlannerContext['targets'],
): number {
  let proteinG = 0;
  let unfilledFraction = 1 - SLOT_ENERGY_FRACTIONS[openSlot];
  for (const { group, candidate, fixedProteinG } of selections) {
    for (const position of group) {
      if (position.date !== date) continue;
      const fraction = SLOT_ENERGY_FRACTIONS[position.slot];
      proteinG += fixedProteinG ?? estimateProtein(candidate, fraction * targets.kcalTarget);
      unfilledFraction -= fraction;
    }
  }
  return proteinG + unfilledFraction * calculateProteinGoal(targets);
}

function calculateProteinCost(goalFraction: number): number {
  return goalFraction < 1
    ? COSTS.perSquaredProteinShortfall * (1 - goalFraction) ** 2
    : COSTS.perProteinExcess * Math.max(0, goalFraction - MAX_PROTEIN_GOAL_FRACTION);
}

function addCost(costs: Map<string, number>, key: string | undefined, cost: number): void {
  if (key !== undefined) costs.set(key, (costs.get(key) ?? 0) + cost);
}

/**
 * Returns a function that calculates what a candidate for `group` costs beside `selections`, the
 * rest of the week: repetition, additional groceries and each affected day's protein.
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
  const sameSourceCost = isMainMeal(group)
    ? COSTS.sameProteinSourceInMainMeals
    : COSTS.sameProteinSourceInLightMeals;
  for (const other of selections) {
    const { recipe, side, proteinSource } = other.candidate;
    const sharedDayCount = other.group.filter(({ date }) => dates.has(date)).length;
    addCost(recipeCosts, recipe.id, COSTS.repeatedDish * (1 + sharedDayCount));
    addCost(recipeCosts, side?.id, COSTS.sameSidePerMeal * other.group.length);
    addCost(recipeCosts, side?.id, COSTS.sameSideInDay * sharedDayCount);
    addCost(sourceCosts, proteinSource, COSTS.sameProteinSourceInDay * sharedDayCount);
    if (isMainMeal(other.group) === isMainMeal(group)) {
      addCost(sourceCosts, proteinSource, sameSourceCost);
      addCost(cuisineCosts, recipe.cuisine, COSTS.sameCuisineInWeek);
    }
  }

  const proteinGoalG = Math.max(1, calculateProteinGoal(targets));
  const days = group.map((position) => ({
    slotKcal: SLOT_ENERGY_FRACTIONS[position.slot] * targets.kcalTarget,
    otherProteinG: estimateOtherProtein(position, selections, targets),
  }));

  return (candidate) => {
    const { recipe, side } = candidate;
    let cost = (recipeCosts.get(recipe.id) ?? 0) + (sourceCosts.get(candidate.proteinSource) ?? 0);
    if (side) cost += recipeCosts.get(side.id) ?? 0;
    if (recipe.cuisine) cost += cuisineCosts.get(recipe.cuisine) ?? 0;
    for (const name of candidate.groceryNames) {
      if (!groceryNames.has(name)) cost += COSTS.perNewGroceryLine;
    }
    for (const { slotKcal, otherProteinG } of days) {
      const proteinG = otherProteinG + estimateProtein(candidate, slotKcal);
      cost += calculateProteinCost(proteinG / proteinGoalG);
    }
    return cost;
  };
}
