import { listNewBadges } from './badges';

describe('listNewBadges', () => {
  test('awards every streak length that has been reached', () => {
    expect(listNewBadges({ streakDays: 7, isGoalReached: false }, [])).toEqual([
      'streak_3',
      'streak_7',
    ]);
  });

  test('awards no badge twice', () => {
    expect(listNewBadges({ streakDays: 3, isGoalReached: true }, ['streak_3'])).toEqual([
      'goal_weight',
    ]);
  });
});
