import fc from 'fast-check';

import { CUISINES } from '../diet';
import { COACH_KINDS, COACH_LANGUAGES } from './coach';
import { PRICE_TIERS_USD } from './coachPlan';
import {
  calculateRankScore,
  getDirectoryKey,
  listDirectoryKeys,
  MAX_PRICE_FILTERS_USD,
} from './directory';

const createOptional = <Value>(values: readonly Value[]) => fc.constantFrom(undefined, ...values);

test("a coach's keys contain exactly the filters that the coach matches", () => {
  const coachArbitrary = fc.record({
    kind: fc.constantFrom(...COACH_KINDS),
    cuisines: fc.subarray([...CUISINES], { minLength: 1, maxLength: 5 }),
    languages: fc.subarray([...COACH_LANGUAGES], { minLength: 1, maxLength: 4 }),
    priceUsd: fc.constantFrom(...PRICE_TIERS_USD),
  });
  const filterArbitrary = fc.record({
    kind: createOptional(COACH_KINDS),
    cuisine: createOptional(CUISINES),
    language: createOptional(COACH_LANGUAGES.slice(0, 2)),
    maxPriceUsd: createOptional(MAX_PRICE_FILTERS_USD),
  });

  fc.assert(
    fc.property(coachArbitrary, filterArbitrary, (coach, filter) => {
      const isExpected =
        (!filter.kind || filter.kind === coach.kind) &&
        (!filter.cuisine || coach.cuisines.includes(filter.cuisine)) &&
        (!filter.language || coach.languages.includes(filter.language)) &&
        coach.priceUsd <= (filter.maxPriceUsd ?? Infinity);
      const keys = listDirectoryKeys(coach, coach.priceUsd);
      expect(keys.includes(getDirectoryKey(filter))).toBe(isExpected);
    }),
    { seed: 6, numRuns: 1000 },
  );
});

test('many good ratings outrank a single perfect one', () => {
  expect(calculateRankScore(480, 100)).toBeGreaterThan(calculateRankScore(5, 1));
});
