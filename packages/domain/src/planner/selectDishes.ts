import {
  addSide,
  type Candidate,
  createCandidate,
  listCandidates,
  type PlannerContext,
} from './candidates';
import type { Selection } from './dayCost';
import { calculateMealNutrients, type Meal } from './meal';
import type { MealGroup } from './mealGroups';
import { calculateRecipeCost } from './recipeCost';
import { createWeekCostFunction } from './weekCost';

/** The first pass fills the week; later passes revise each choice with the others known. */
const PASS_COUNT = 3;
const MAX_RANDOM_COST = 1.5;
const REPLACED_DISH_COST = 2.5;

interface RankedCandidate {
  candidate: Candidate;
  cost: number;
}

/** A Park-Miller generator of values between 0 and 1; `Math.random` cannot be seeded. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function convertMealToSelection(meal: Meal): Selection {
  const dish = createCandidate(meal.recipe);
  return {
    group: [meal],
    candidate: meal.side ? addSide(dish, createCandidate(meal.side.recipe)) : dish,
    fixedNutrients: calculateMealNutrients(meal),
  };
}

/** `options` is sorted by cost, and week costs are never negative, so the scan can stop early. */
function findBestCandidate(
  options: readonly RankedCandidate[],
  calculateWeekCost: (candidate: Candidate) => number,
): Candidate | undefined {
  let bestCandidate: Candidate | undefined;
  let bestCost = Infinity;
  for (const { candidate, cost } of options) {
    if (cost >= bestCost) break;
    const totalCost = cost + calculateWeekCost(candidate);
    if (totalCost < bestCost) {
      bestCandidate = candidate;
      bestCost = totalCost;
    }
  }
  return bestCandidate;
}

export interface SelectionRequest {
  groups: readonly MealGroup[];
  keptMeals: readonly Meal[];
  /** Their dishes are avoided, so that regenerating gives a different result. */
  replacedMeals: readonly Meal[];
  seed: number;
}

/** Selects a dish for each group by coordinate descent. A group with no suitable dish is omitted. */
export function selectDishes(
  { groups, keptMeals, replacedMeals, seed }: SelectionRequest,
  context: PlannerContext,
): Selection[] {
  const candidates = listCandidates(context);
  const getRandomValue = createRandomGenerator(seed);
  const dishCosts = new Map(
    candidates.map(({ recipe }) => [recipe, getRandomValue() * MAX_RANDOM_COST]),
  );
  const replacedIds = new Set(replacedMeals.map(({ recipe }) => recipe.id));
  const rankCandidates = (group: MealGroup): RankedCandidate[] =>
    candidates
      .filter(({ recipe }) => recipe.slots.includes(group[0].slot))
      .map((candidate) => ({
        candidate,
        cost:
          calculateRecipeCost(candidate, group, context) +
          (dishCosts.get(candidate.recipe) ?? 0) +
          (replacedIds.has(candidate.recipe.id) ? REPLACED_DISH_COST : 0),
      }))
      .sort((first, second) => first.cost - second.cost);

  // A ranking depends only on the group's first slot and its length, which many groups share.
  const rankingsByKey = new Map<string, RankedCandidate[]>();
  const optionsByGroup = new Map(
    groups.map((group) => {
      const key = `${group[0].slot} ${group.length}`;
      const ranking = rankingsByKey.get(key) ?? rankCandidates(group);
      rankingsByKey.set(key, ranking);
      return [group, ranking];
    }),
  );
  const keptSelections = keptMeals.map(convertMealToSelection);
  const selections = new Map<MealGroup, Selection>();
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    for (const [group, options] of optionsByGroup) {
      selections.delete(group);
      const otherSelections = [...keptSelections, ...selections.values()];
      const calculateWeekCost = createWeekCostFunction(group, otherSelections, context.targets);
      const candidate = findBestCandidate(options, calculateWeekCost);
      if (candidate) selections.set(group, { group, candidate });
    }
  }
  return [...selections.values()];
}
