import { z } from 'zod';

import { type LocalDate, localDateSchema } from '../dates';
import { sumNutrients } from '../foods';
import { calculateEntryNutrients, type FoodEntry } from './foodEntry';

export const dailyTotalSchema = z.object({
  date: localDateSchema,
  kcal: z.number(),
  protein: z.number(),
  fat: z.number(),
  carbs: z.number(),
  fiber: z.number().optional(),
  entryCount: z.int(),
  /** Number of meal slots that have an entry. */
  slotCount: z.int(),
});
export type DailyTotal = z.infer<typeof dailyTotalSchema>;

/** Returns one total for each date that has an entry, in ascending order of date. */
export function calculateDailyTotals(entries: readonly FoodEntry[]): DailyTotal[] {
  const dates: LocalDate[] = [...new Set(entries.map((entry) => entry.date))].sort();
  return dates.map((date) => {
    const dayEntries = entries.filter((entry) => entry.date === date);
    const { kcal, protein, fat, carbs, fiber } = sumNutrients(
      dayEntries.map(calculateEntryNutrients),
    );
    const slotCount = new Set(dayEntries.map((entry) => entry.slot)).size;
    return { date, kcal, protein, fat, carbs, fiber, entryCount: dayEntries.length, slotCount };
  });
}
