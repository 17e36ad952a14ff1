import { z } from 'zod';

import { localDateSchema } from '../dates';

export const WATER_ENTRY_ML_LIMITS = { min: 50, max: 1000 } as const;
export const DEFAULT_WATER_ENTRY_ML = 250;

export const waterEntrySchema = z.object({
  date: localDateSchema,
  ml: z.int().min(WATER_ENTRY_ML_LIMITS.min).max(WATER_ENTRY_ML_LIMITS.max),
  /** Epoch milliseconds. */
  loggedAt: z.int().nonnegative(),
});
export type WaterEntry = z.infer<typeof waterEntrySchema>;
