import { z } from 'zod';

import { cuisineSchema } from '../diet';
import { COACH_LIMITS, type CoachApplication, coachKindSchema, coachLanguageSchema } from './coach';

export const MAX_PRICE_FILTERS_USD = [0, 15, 30, 50] as const;

export const directoryFilterSchema = z.object({
  kind: coachKindSchema.optional(),
  cuisine: cuisineSchema.optional(),
  language: coachLanguageSchema.optional(),
  maxPriceUsd: z.literal(MAX_PRICE_FILTERS_USD).optional(),
});
export type DirectoryFilter = z.infer<typeof directoryFilterSchema>;

export const namePrefixSchema = z.string().trim().max(COACH_LIMITS.name.max);

export function getDirectoryKey(filter: DirectoryFilter): string {
  return [filter.kind, filter.cuisine, filter.language, filter.maxPriceUsd].join('|');
}

/**
 * Returns the key of every filter that the coach matches. Storing them turns any combination of
 * filters into one `array-contains` query on one index, which reads no document that it discards.
 */
export function listDirectoryKeys(
  coach: Pick<CoachApplication, 'kind' | 'cuisines' | 'languages'>,
  lowestPriceUsd: number,
): string[] {
  const priceFilters = MAX_PRICE_FILTERS_USD.filter((maxPrice) => lowestPriceUsd <= maxPrice);
  const keys: string[] = [];
  for (const kind of [undefined, coach.kind]) {
    for (const cuisine of [undefined, ...coach.cuisines]) {
      for (const language of [undefined, ...coach.languages]) {
        for (const maxPriceUsd of [undefined, ...priceFilters]) {
          keys.push(getDirectoryKey({ kind, cuisine, language, maxPriceUsd }));
        }
      }
    }
  }
  return keys;
}

const PRIOR_RATING = 4.2;
const PRIOR_RATING_COUNT = 5;

/** A Bayesian average, so that one five-star rating does not outrank a hundred at 4.8. */
export function calculateRankScore(ratingSum: number, ratingCount: number): number {
  return (ratingSum + PRIOR_RATING * PRIOR_RATING_COUNT) / (ratingCount + PRIOR_RATING_COUNT);
}
