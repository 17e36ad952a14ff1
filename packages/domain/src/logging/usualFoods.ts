import { countDaysBetween, type LocalDate } from '../dates';
import type { FoodEntry } from '../diary';
import type { MealSlot } from '../diet';
import type { Food } from '../foods';
import { adaptAmount, type FoodServing } from './foodServing';

/** Only these days are read, so that the cost does not grow with the age of the diary. */
export const USUAL_HISTORY_DAY_COUNT = 28;

/** A day this old counts half as much as today. */
const HALF_LIFE_DAYS = 10;

/** One food, or several that were eaten together, with the amounts last logged. */
export interface UsualChoice {
  key: string;
  servings: FoodServing[];
  lastDate: LocalDate;
}

/** Sorts by diary date, because an entry can be logged to a past date. */
function sortOldestFirst(entries: readonly FoodEntry[]): FoodEntry[] {
  return [...entries].sort((left, right) => {
    if (left.date === right.date) return left.loggedAt - right.loggedAt;
    return left.date < right.date ? -1 : 1;
  });
}

/** Identifies photo estimates and quick adds by name: quick adds of equal energy share an id. */
function getFoodKey({ id, source, name, nutrients }: Food): string {
  if (source === 'quick') return `quick:${name.toLowerCase()}:${nutrients.kcal}`;
  return source === 'ai' ? `ai:${name.toLowerCase()}` : id;
}

export function isSameFood(left: Food, right: Food): boolean {
  return getFoodKey(left) === getFoodKey(right);
}

function keepLastOfEachFood(servings: readonly FoodServing[]): FoodServing[] {
  return [...new Map(servings.map((serving) => [getFoodKey(serving.food), serving])).values()];
}

/** Returns each date's servings in `slot`, oldest date first. */
function groupSlotByDate(
  entries: readonly FoodEntry[],
  slot: MealSlot,
): [LocalDate, FoodServing[]][] {
  const servingsByDate = new Map<LocalDate, FoodServing[]>();
  for (const { date, food, amount } of sortOldestFirst(
    entries.filter((entry) => entry.slot === slot),
  )) {
    servingsByDate.set(date, [...(servingsByDate.get(date) ?? []), { food, amount }]);
  }
  return [...servingsByDate];
}

/** Merges occurrences (oldest first) of the same foods, and ranks by frequency and recency. */
function rankOccurrences(
  occurrences: readonly [LocalDate, FoodServing[]][],
  currentDate: LocalDate,
): UsualChoice[] {
  const choices = new Map<string, { choice: UsualChoice; score: number }>();
  for (const [lastDate, servings] of occurrences) {
    const key = servings
      .map(({ food }) => getFoodKey(food))
      .sort()
      .join('+');
    const weight = 0.5 ** (countDaysBetween(lastDate, currentDate) / HALF_LIFE_DAYS);
    const score = (choices.get(key)?.score ?? 0) + weight;
    choices.set(key, { choice: { key, servings, lastDate }, score });
  }
  return [...choices.values()]
    .sort((left, right) => right.score - left.score)
    .map(({ choice }) => choice);
}

export function findUsualFoods(
  entries: readonly FoodEntry[],
  slot: MealSlot,
  currentDate: LocalDate,
): UsualChoice[] {
  const occurrences = groupSlotByDate(entries, slot).flatMap(([date, servings]) =>
    keepLastOfEachFood(servings).map((serving): [LocalDate, FoodServing[]] => [date, [serving]]),
  );
  return rankOccurrences(occurrences, currentDate);
}

/** A meal is two or more entries of one slot and date. */
export function findUsualMeals(
  entries: readonly FoodEntry[],
  slot: MealSlot,
  currentDate: LocalDate,
): UsualChoice[] {
  const meals = groupSlotByDate(entries, slot).filter(([, servings]) => servings.length > 1);
  return rankOccurrences(meals, currentDate);
}

/** Returns each food once with its last amount, most recent first. Quick adds are left out. */
export function listRecentServings(entries: readonly FoodEntry[]): FoodServing[] {
  const servingsByKey = new Map<string, FoodServing>();
  for (const { food, amount } of sortOldestFirst(entries).reverse()) {
    const key = getFoodKey(food);
    if (food.source !== 'quick' && !servingsByKey.has(key))
      servingsByKey.set(key, { food, amount });
  }
  return [...servingsByKey.values()];
}

/** Replaces each snapshot of a custom food with its current version, and drops deleted ones. */
export function refreshCustomFoods<Serving extends FoodServing>(
  servings: readonly Serving[],
  customFoods: readonly Food[],
): Serving[] {
  const foodsById = new Map(customFoods.map((food) => [food.id, food]));
  return servings.flatMap((serving) => {
    if (serving.food.source !== 'custom') return [serving];
    const food = foodsById.get(serving.food.id);
    return food ? [{ ...serving, food, amount: adaptAmount(food, serving.amount) }] : [];
  });
}
