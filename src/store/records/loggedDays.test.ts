import { addLocalDays, listLocalDates, type LocalDate } from '@sorrel/domain';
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

function calculateStreak(dates: LocalDate[], currentDate: LocalDate) {
  return countStreakDays(createMasks(dates), currentDate);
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
      const lastDate = dates.includes(currentDate) ? currentDate : addLocalDays(currentDate, -1);
      let expectedDays = 0;
      while (dates.includes(addLocalDays(lastDate, -expectedDays))) expectedDays += 1;
      expect(calculateStreak(dates, currentDate)).toBe(expectedDays);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('countStreakDays', () => {
  const datesWithGap = ['2027-01-01', '2027-01-02', '2027-01-04', '2027-01-05'];

  test('is 0 without logs', () => {
    expect(calculateStreak([], '2027-01-05')).toBe(0);
  });

  test('stops at an unlogged day', () => {
    expect(calculateStreak(datesWithGap, '2027-01-05')).toBe(2);
  });

  test('is 5 once day 3 is filled in', () => {
    expect(calculateStreak([...datesWithGap, '2027-01-03'], '2027-01-05')).toBe(5);
  });

  test('holds until the end of a day that has no log yet', () => {
    expect(calculateStreak(datesWithGap, '2027-01-06')).toBe(2);
  });

  test('ends after a whole unlogged day', () => {
    expect(calculateStreak(datesWithGap, '2027-01-07')).toBe(0);
  });

  test('ignores duplicates and future dates', () => {
    expect(calculateStreak([...datesWithGap, '2027-01-01'], '2027-01-02')).toBe(2);
  });

  test('crosses leap days and daylight-saving changes', () => {
    expect(calculateStreak(listLocalDates('2028-01-01', 366), '2028-12-31')).toBe(366);
  });
});
