import { sumNutrients } from '../foods';
import { calculateProteinGoal, SLOT_ENERGY_FRACTIONS } from './budgets';
import type { Candidate, PlannerContext } from './candidates';
import { calculateMealNutrients, type Meal, type MealPosition } from './meal';
import { createPortionedMeal, listPortionOptions, type PortionOption } from './portionOptions';

/** Partial days whose energy differs by less than this are treated as interchangeable. */
const ENERGY_BUCKET_KCAL = 6;
/** The cost of missing the day's energy by 100%, on the scale of `PortionOption.cost`. */
const ENERGY_ERROR_COST = 25;
/** Rewards for the whole protein goal, tried in order until the day has enough protein. */
const PROTEIN_REWARDS = [0, 1, 2.5];
const SUFFICIENT_PROTEIN_FRACTION = 0.95;
/** Keeps the open slots' energy positive when locked meals already exceed the target. */
const MIN_OPEN_KCAL = 100;

export interface OpenMeal {
  position: MealPosition;
  candidate: Candidate;
}

/** A linked list with one option for each meal so far, the latest first. */
interface Combination {
  kcal: number;
  proteinG: number;
  cost: number;
  last?: { option: PortionOption; previous: Combination };
}

/** Solves a multiple-choice knapsack: one option per meal, with a total close to `targetKcal`. */
function findBestCombination(
  optionsByMeal: readonly PortionOption[][],
  targetKcal: number,
  rewardPerProteinGram: number,
): Combination {
  let combinations: Combination[] = [{ kcal: 0, proteinG: 0, cost: 0 }];
  for (const options of optionsByMeal) {
    const bestByBucket = new Map<number, Combination>();
    for (const previous of combinations) {
      for (const option of options) {
        const kcal = previous.kcal + option.kcal;
        const cost = previous.cost + option.cost - rewardPerProteinGram * option.proteinG;
        const bucket = Math.round(kcal / ENERGY_BUCKET_KCAL);
        if (cost >= (bestByBucket.get(bucket)?.cost ?? Infinity)) continue;
        const proteinG = previous.proteinG + option.proteinG;
        bestByBucket.set(bucket, { kcal, proteinG, cost, last: { option, previous } });
      }
    }
    combinations = [...bestByBucket.values()];
  }
  const calculateTotalCost = ({ kcal, cost }: Combination): number =>
    cost + ENERGY_ERROR_COST * Math.abs(kcal / targetKcal - 1);
  return combinations.reduce((best, combination) =>
    calculateTotalCost(combination) < calculateTotalCost(best) ? combination : best,
  );
}

function listChosenOptions({ last }: Combination): PortionOption[] {
  return last ? [...listChosenOptions(last.previous), last.option] : [];
}

/** Sizes `openMeals` so that, together with `keptMeals`, their day meets `targets`. */
export function portionDay(
  openMeals: readonly OpenMeal[],
  keptMeals: readonly Meal[],
  targets: PlannerContext['targets'],
): Meal[] {
  const keptNutrients = sumNutrients(keptMeals.map(calculateMealNutrients));
  const openKcal = Math.max(MIN_OPEN_KCAL, targets.kcalTarget - keptNutrients.kcal);
  const openFraction = openMeals.reduce(
    (sum, { position }) => sum + SLOT_ENERGY_FRACTIONS[position.slot],
    0,
  );
  const optionsByMeal = openMeals.map(({ position, candidate }) =>
    listPortionOptions(candidate, (openKcal * SLOT_ENERGY_FRACTIONS[position.slot]) / openFraction),
  );

  const proteinGoalG = Math.max(1, calculateProteinGoal(targets));
  let chosenOptions: PortionOption[] = [];
  for (const reward of PROTEIN_REWARDS) {
    const combination = findBestCombination(optionsByMeal, openKcal, reward / proteinGoalG);
    chosenOptions = listChosenOptions(combination);
    const proteinG = keptNutrients.protein + combination.proteinG;
    if (proteinG >= proteinGoalG * SUFFICIENT_PROTEIN_FRACTION) break;
  }
  return openMeals.flatMap(({ position, candidate }, index) => {
    const option = chosenOptions[index];
    return option ? [createPortionedMeal(position, candidate, option)] : [];
  });
}
