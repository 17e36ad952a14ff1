import { listLocalDates } from '../dates';
import { listNewBadges } from './badges';
import { calculateStreak } from './streaks';

describe('calculateStreak', () => {
  const datesWithGap = ['2027-01-01', '2027-01-02', '2027-01-04', '2027-01-05'];

  it('is 0 without logs', () => {
    expect(calculateStreak([], '2027-01-05')).toBe(0);
  });

  it('stops at an unlogged day', () => {
    expect(calculateStreak(datesWithGap, '2027-01-05')).toBe(2);
  });

  it('is 5 once day 3 is filled in', () => {
    expect(calculateStreak([...datesWithGap, '2027-01-03'], '2027-01-05')).toBe(5);
  });

  it('holds until the end of a day that has no log yet', () => {
    expect(calculateStreak(datesWithGap, '2027-01-06')).toBe(2);
  });

  it('ends after a whole unlogged day', () => {
    expect(calculateStreak(datesWithGap, '2027-01-07')).toBe(0);
  });

  it('ignores duplicates and future dates', () => {
    expect(calculateStreak([...datesWithGap, '2027-01-01'], '2027-01-02')).toBe(2);
  });

  it('crosses leap days and daylight-saving changes', () => {
    expect(calculateStreak(listLocalDates('2028-01-01', 366), '2028-12-31')).toBe(366);
  });
});

describe('listNewBadges', () => {
  it('awards every streak length that has been reached', () => {
    expect(listNewBadges({ streakDays: 7, isGoalReached: false }, [])).toEqual([
      'streak_3',
      'streak_7',
    ]);
  });

  it('awards no badge twice', () => {
    expect(listNewBadges({ streakDays: 3, isGoalReached: true }, ['streak_3'])).toEqual([
      'goal_weight',
    ]);
  });
});
