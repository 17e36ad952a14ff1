import { millisecondsInMinute } from 'date-fns/constants';

import { createFoodEntry } from '../../../../test/support/sync/syncFixtures';
import { isMealInProgress } from './mealProgress';

const NOW = Date.UTC(2027, 0, 14, 8, 30);

test.each([
  [[], true],
  [[14, 0], true],
  [[15, 0], false],
  [[-60], false],
])('a meal with entries %j minutes old is in progress: %s', (agesInMinutes, expected) => {
  const entries = agesInMinutes.map((age) =>
    createFoodEntry({ loggedAt: NOW - age * millisecondsInMinute }),
  );

  expect(isMealInProgress(entries, NOW)).toBe(expected);
});
