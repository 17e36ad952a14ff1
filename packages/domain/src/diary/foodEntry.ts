import { z } from 'zod';

import { localDateSchema } from '../dates';
import { mealSlotSchema } from '../diet';
import { calculateNutrients, foodAmountSchema, type FoodNutrients, foodSchema } from '../foods';

/** `food` is a snapshot, so that editing or deleting the food never changes the diary. */
export const foodEntrySchema = z
  .object({
    date: localDateSchema,
    slot: mealSlotSchema,
    food: foodSchema,
    amount: foodAmountSchema,
    /** Epoch milliseconds. Orders the entries of a slot. */
    loggedAt: z.int().nonnegative(),
    /** A name, not a path: the document directory of an iOS app changes with each update. */
    photoFileName: z
      .string()
      .regex(/^\w[\w.-]{0,99}$/)
      .optional(),
    aiConfidence: z.number().min(0).max(1).optional(),
  })
  .refine(({ food, amount }) => amount.unit === 'serving' || food.servingG !== undefined, {
    path: ['amount', 'unit'],
    error: 'amount.unit must be "serving" for a food without servingG',
  });
export type FoodEntry = z.infer<typeof foodEntrySchema>;

export function calculateEntryNutrients({ food, amount }: FoodEntry): FoodNutrients {
  return calculateNutrients(food, amount);
}
