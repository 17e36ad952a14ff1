import {
  countDaysBetween,
  type Food,
  getRangeStart,
  listLocalDates,
  type LocalDate,
  MEAL_SLOTS,
  type MealSlot,
  parseLocalDate,
  roundToDigits,
} from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';

import { loadDishes } from '../../functions/catalog/dishes/loadDishes';
import { loadEverydayFoods } from '../../functions/catalog/everyday-foods/loadEverydayFoods';
import type { SeedRecord } from './sampleMember';

/** The number of default portions by catalog id. The meals are model-written. */
type Meal = Record<string, number>;

const MEALS: Record<MealSlot, Meal[]> = {
  breakfast: [
    { 'everyday:blueberries': 0.5, 'everyday:greek-yogurt-low-fat': 1, 'everyday:granola': 1 },
    { 'everyday:egg': 2, 'everyday:toast-whole-wheat': 2, 'everyday:orange': 1 },
    { 'everyday:oatmeal-cooked': 1, 'everyday:banana': 1, 'everyday:peanut-butter': 1 },
  ],
  lunch: [
    { 'dish:dal': 2, 'everyday:roti': 2 },
    { 'everyday:falafel': 4, 'everyday:pita-whole-wheat': 1, 'everyday:hummus': 2 },
    { 'dish:rajma': 1.5, 'everyday:rice-cooked': 1 },
    { 'everyday:quinoa-cooked': 1, 'everyday:chickpeas-cooked': 1, 'everyday:feta': 1 },
  ],
  dinner: [
    { 'everyday:salmon-cooked': 1, 'everyday:brown-rice-cooked': 1 },
    { 'dish:palak-paneer': 1.5, 'everyday:roti': 2 },
    { 'dish:chana-masala': 1.5, 'everyday:rice-cooked': 1, 'everyday:yogurt-plain': 0.5 },
    { 'everyday:pasta-cooked': 1.5, 'everyday:shrimp-cooked': 1, 'everyday:parmesan': 2 },
    { 'everyday:tofu-firm': 2, 'everyday:soba-noodles-cooked': 2, 'everyday:edamame': 1 },
  ],
  snack: [
    { 'everyday:apple': 1, 'everyday:almonds': 1 },
    { 'everyday:mango': 1, 'everyday:cottage-cheese': 1 },
  ],
};

const SLOT_HOURS: Record<MealSlot, number> = { breakfast: 8, lunch: 13, snack: 16, dinner: 19 };
const GLASS_ML = 250;
const CURRENT_WEIGHT_KG = 68;
const DAILY_LOSS_KG = 0.05;

let foodsById: Map<string, Food> | undefined;

function getCatalogFood(id: string): Food {
  foodsById ??= new Map(
    [...loadEverydayFoods(), ...loadDishes()].map(({ food }) => [food.id, food]),
  );
  const food = foodsById.get(id);
  if (!food) throw new Error(`the catalog has no food with id "${id}"`);
  return food;
}

/** Depends on the date alone, so that seeding on a later day repeats the same records. */
export function getDayNumber(date: LocalDate): number {
  return countDaysBetween('2000-01-01', date);
}

function getTime(date: LocalDate, hour: number): number {
  return parseLocalDate(date).getTime() + Math.round(hour * millisecondsInHour);
}

export function createMealRecords(date: LocalDate, slot: MealSlot): SeedRecord[] {
  const meal = MEALS[slot][getDayNumber(date) % MEALS[slot].length] ?? {};
  return Object.entries(meal).flatMap(([foodId, quantity], index) => {
    const food = getCatalogFood(foodId);
    const loggedAt = getTime(date, SLOT_HOURS[slot]) + index;
    return food.portions.slice(0, 1).map((portion) => ({
      type: 'foodEntry',
      id: `${date}-${slot}-${index}`,
      data: { date, slot, food, amount: { unit: 'portion', quantity, portion }, loggedAt },
    }));
  });
}

export function createWaterRecords(date: LocalDate, glassCount: number): SeedRecord[] {
  return Array.from({ length: glassCount }, (_, index) => ({
    type: 'waterEntry',
    id: `glass-${index}`,
    data: { date, ml: GLASS_ML, loggedAt: getTime(date, 8 + 1.5 * index) },
  }));
}

function createWeightRecord(date: LocalDate, daysAgo: number): SeedRecord {
  const fluctuationKg = 0.3 * Math.sin(getDayNumber(date) * 1.7);
  const kg = roundToDigits(CURRENT_WEIGHT_KG + DAILY_LOSS_KG * daysAgo + fluctuationKg, 1);
  return { type: 'weightEntry', id: date, data: { date, kg } };
}

/** Returns `dayCount` days of meals, water and weights, with a streak of 12 and today half logged. */
export function createSampleDiary(currentDate: LocalDate, dayCount: number): SeedRecord[] {
  return listLocalDates(getRangeStart(currentDate, dayCount), dayCount).flatMap((date) => {
    const daysAgo = countDaysBetween(date, currentDate);
    if (daysAgo % 13 === 12) return [];
    const slots: readonly MealSlot[] = daysAgo === 0 ? ['breakfast', 'lunch'] : MEAL_SLOTS;
    return [
      ...slots.flatMap((slot) => createMealRecords(date, slot)),
      ...createWaterRecords(date, daysAgo === 0 ? 3 : 6 + (getDayNumber(date) % 4)),
      ...(getDayNumber(date) % 4 === 0 ? [] : [createWeightRecord(date, daysAgo)]),
    ];
  });
}
