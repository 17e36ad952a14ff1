import { type Nutrients, scaleNutrients, sumNutrients } from '../foods';
import { FAT_ENERGY_RATIO, KCAL_PER_GRAM } from '../profile';
import { calculateProteinGoal, SLOT_ENERGY_FRACTIONS } from './budgets';
import type { Candidate, PlannerContext } from './candidates';
import type { MealPosition } from './meal';
import type { MealGroup } from './mealGroups';

/** On the same scale as the costs in `recipeCost.ts`. Each applies to a fraction of a day's goal. */
const COSTS = {
  perSquaredProteinShortfall: 140,
  perProteinExcess: 0.8,
  perSquaredFatDeviation: 9,
  perSquaredSodiumExcess: 8,
  perFiberExcess: 2,
} as const;

const MAX_PROTEIN_GOAL_FRACTION = 1.2;
/** The adult limit of the Dietary Guidelines for Americans, which does not grow with energy. */
const SODIUM_LIMIT_MG = 2300;
/** The same guidelines recommend 14 g per 1,000 kcal; far above that, a day is mostly pulses. */
const FIBER_LIMIT_G_PER_KCAL = 0.018;

/** A dish and the positions that it fills. */
export interface Selection {
  group: MealGroup;
  candidate: Candidate;
  /** The nutrients of a meal whose servings are fixed. */
  fixedNutrients?: Nutrients;
}

type DayGoals = Required<
  Pick<Nutrients, 'kcal' | 'protein' | 'fat' | 'carbs' | 'sodiumMg' | 'fiber'>
>;

/** Carbohydrate has no cost of its own: it is the energy that protein and fat leave. */
function calculateDayGoals(targets: PlannerContext['targets']): DayGoals {
  return {
    kcal: targets.kcalTarget,
    protein: Math.max(1, calculateProteinGoal(targets)),
    fat: (targets.kcalTarget * FAT_ENERGY_RATIO) / KCAL_PER_GRAM.fat,
    carbs: 0,
    sodiumMg: SODIUM_LIMIT_MG,
    fiber: targets.kcalTarget * FIBER_LIMIT_G_PER_KCAL,
  };
}

/** Returns the factor that portions `candidate` to `kcal`. */
function calculateScale({ nutrients }: Candidate, kcal: number): number {
  return nutrients.kcal > 0 ? kcal / nutrients.kcal : 0;
}

/** Returns the day's nutrients without `position`, assuming that unfilled slots meet their part. */
function estimateOtherNutrients(
  position: MealPosition,
  selections: readonly Selection[],
  goals: DayGoals,
): Nutrients {
  const parts: Nutrients[] = [];
  let unfilledFraction = 1 - SLOT_ENERGY_FRACTIONS[position.slot];
  for (const { group, candidate, fixedNutrients } of selections) {
    for (const { date, slot } of group) {
      if (date !== position.date) continue;
      const fraction = SLOT_ENERGY_FRACTIONS[slot];
      const scale = calculateScale(candidate, fraction * goals.kcal);
      parts.push(fixedNutrients ?? scaleNutrients(candidate.nutrients, scale));
      unfilledFraction -= fraction;
    }
  }
  return sumNutrients([...parts, scaleNutrients(goals, unfilledFraction)]);
}

function calculateProteinCost(goalFraction: number): number {
  return goalFraction < 1
    ? COSTS.perSquaredProteinShortfall * (1 - goalFraction) ** 2
    : COSTS.perProteinExcess * Math.max(0, goalFraction - MAX_PROTEIN_GOAL_FRACTION);
}

/**
 * Returns a function that calculates how far a candidate for `position` takes its day from the
 * protein, fat, sodium and fibre goals.
 */
export function createDayCostFunction(
  position: MealPosition,
  selections: readonly Selection[],
  targets: PlannerContext['targets'],
): (candidate: Candidate) => number {
  const goals = calculateDayGoals(targets);
  const other = estimateOtherNutrients(position, selections, goals);
  const slotKcal = SLOT_ENERGY_FRACTIONS[position.slot] * goals.kcal;
  return (candidate) => {
    const { protein, fat, sodiumMg = 0, fiber = 0 } = candidate.nutrients;
    const scale = calculateScale(candidate, slotKcal);
    const fatFraction = (other.fat + fat * scale) / goals.fat;
    const sodiumFraction = ((other.sodiumMg ?? 0) + sodiumMg * scale) / goals.sodiumMg;
    const fiberFraction = ((other.fiber ?? 0) + fiber * scale) / goals.fiber;
    return (
      calculateProteinCost((other.protein + protein * scale) / goals.protein) +
      COSTS.perSquaredFatDeviation * (fatFraction - 1) ** 2 +
      COSTS.perSquaredSodiumExcess * Math.max(0, sodiumFraction - 1) ** 2 +
      COSTS.perFiberExcess * Math.max(0, fiberFraction - 1)
    );
  };
}
