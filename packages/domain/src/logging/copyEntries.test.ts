import { createFoodEntry } from '../../../../test/support/sync/syncFixtures';
import { copyEntries, getDefaultCopyLocation } from './copyEntries';

const TARGET = { date: '2027-02-01' };

test('a copied day keeps its slots and order', () => {
  const entries = [
    createFoodEntry({ slot: 'dinner', loggedAt: 2 }),
    createFoodEntry({ slot: 'breakfast', loggedAt: 1 }),
  ];

  expect(copyEntries(entries, TARGET, 100)).toEqual([
    createFoodEntry({ ...TARGET, slot: 'breakfast', loggedAt: 100 }),
    createFoodEntry({ ...TARGET, slot: 'dinner', loggedAt: 101 }),
  ]);
});

test('a copy has no photo', () => {
  const [copy] = copyEntries([createFoodEntry({ photoFileName: 'dal.jpg' })], TARGET, 100);

  expect(copy).toEqual(createFoodEntry({ ...TARGET, loggedAt: 100 }));
});

test.each([
  ['meal', 'to', '2027-02-01', { date: '2027-02-01', slot: 'dinner' }],
  ['meal', 'to', '2027-01-20', { date: '2027-02-01', slot: 'lunch' }],
  ['meal', 'from', '2027-02-01', { date: '2027-01-31', slot: 'lunch' }],
  ['day', 'to', '2027-02-01', { date: '2027-01-31', slot: 'lunch' }],
] as const)(
  'copying a %s "%s" at lunch on %s defaults to %j',
  (scope, direction, date, expected) => {
    const origin = { date, slot: 'lunch' } as const;

    expect(getDefaultCopyLocation(origin, { scope, direction }, '2027-02-01')).toEqual(expected);
  },
);
