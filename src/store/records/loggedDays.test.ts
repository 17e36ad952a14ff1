import { addLocalDays, calculateStreak, listLocalDates, type LocalDate } from '@sorrel/domain';
import fc from 'fast-check';

import { countStreakDays, createDayMask, isDateLogged } from './loggedDays';
import { getMonth } from './partitionKeys';

const DATES = listLocalDates('2023-12-20', 110);

function createMasks(dates: LocalDate[]) {
  const months = new Set(dates.map(getMonth));
  return Object.fromEntries(
    [...months].map((month) => [
      month,
      createDayMask(dates.filter((date) => date.startsWith(month))),
    ]),
  );
}

const loggedDatesArbitrary = fc
  .subarray(DATES, { maxLength: 4 })
  .map((unloggedDates) => DATES.filter((date) => !unloggedDates.includes(date)));

test('the masks hold exactly the logged dates', () => {
  fc.assert(
    fc.property(loggedDatesArbitrary, (dates) => {
      const masks = createMasks(dates);
      expect(DATES.filter((date) => isDateLogged(masks, date))).toEqual(dates);
    }),
    { seed: 1 },
  );
});

test('the streak from the masks equals the streak from the dates', () => {
  fc.assert(
    fc.property(loggedDatesArbitrary, fc.nat(115), (dates, dayOffset) => {
      const currentDate = addLocalDays('2023-12-20', dayOffset);
      expect(countStreakDays(createMasks(dates), currentDate)).toBe(
        calculateStreak(dates, currentDate),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
