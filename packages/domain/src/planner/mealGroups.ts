import type { LocalDate } from '../dates';
import type { MealSlot } from '../diet';
import { isSamePosition, type Meal, type MealPosition } from './meal';

/** Chronological positions that receive the same dish. */
export type MealGroup = [MealPosition, ...MealPosition[]];

/**
 * Day indexes of each group. Five of the nine main dishes are cooked once and eaten again at a
 * lunch one or two days later; three breakfasts and three snacks alternate. Main dishes come first
 * because they are selected in this order.
 */
const WEEK_PATTERN: readonly Partial<Record<MealSlot, number[]>>[] = [
  { dinner: [0], lunch: [1] },
  { dinner: [1], lunch: [3] },
  { dinner: [2], lunch: [4] },
  { dinner: [3], lunch: [5] },
  { lunch: [0, 2] },
  { dinner: [4] },
  { dinner: [5] },
  { lunch: [6] },
  { dinner: [6] },
  { breakfast: [0, 2] },
  { breakfast: [1, 3, 4] },
  { breakfast: [5, 6] },
  { snack: [0, 1, 3] },
  { snack: [2, 5] },
  { snack: [4, 6] },
];

/** Groups every position of `dates` that is not in `occupiedPositions`. */
export function listMealGroups(
  dates: readonly LocalDate[],
  occupiedPositions: readonly MealPosition[],
): MealGroup[] {
  return WEEK_PATTERN.flatMap((dayIndexesBySlot) => {
    const [first, ...others] = Object.entries(dayIndexesBySlot)
      .flatMap(([slot, dayIndexes]) =>
        dates
          .filter((_, dayIndex) => dayIndexes.includes(dayIndex))
          .map((date) => ({ date, slot: slot as MealSlot })),
      )
      .filter((position) => !occupiedPositions.some((other) => isSamePosition(other, position)));
    return first ? [[first, ...others] satisfies MealGroup] : [];
  });
}

/** Groups the positions of chronological `meals` that share a dish. */
export function groupMealsByDish(meals: readonly Meal[]): MealGroup[] {
  const groupsById = new Map<string, MealGroup>();
  for (const { recipe, date, slot } of meals) {
    const group = groupsById.get(recipe.id);
    if (group) group.push({ date, slot });
    else groupsById.set(recipe.id, [{ date, slot }]);
  }
  return [...groupsById.values()];
}
