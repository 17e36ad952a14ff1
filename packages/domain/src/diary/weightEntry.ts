import { z } from 'zod';

import { localDateSchema } from '../dates';
import { weightKgSchema } from '../profile';

/** The record id is `date`, so that a date has one weight on every device. */
export const weightEntrySchema = z.object({
  date: localDateSchema,
  kg: weightKgSchema,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;
