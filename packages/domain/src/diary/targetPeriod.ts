import { z } from 'zod';

import { type LocalDate, localDateSchema } from '../dates';
import { dailyTargetsSchema } from '../profile';

/** The targets from `effectiveDate` until the next period. The record id is `effectiveDate`. */
export const targetPeriodSchema = dailyTargetsSchema.extend({
  effectiveDate: localDateSchema,
  waterMl: z.int().positive().max(20_000),
});
export type TargetPeriod = z.infer<typeof targetPeriodSchema>;

/**
 * Returns the period in force on `date`; a date before the first period uses the first.
 * `history` must be in ascending order of `effectiveDate`.
 */
export function findTargetPeriod(
  history: readonly TargetPeriod[],
  date: LocalDate,
): TargetPeriod | undefined {
  return history.findLast((period) => period.effectiveDate <= date) ?? history[0];
}
