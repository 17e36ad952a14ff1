import { createFoodEntry, TEST_FOOD } from '../../../../test/support/sync/syncFixtures';
import { addLocalDays } from '../dates';
import type { FoodEntry } from '../diary';
import {
  findUsualFoods,
  findUsualMeals,
  isSameFood,
  listRecentServings,
  refreshCustomFoods,
  type UsualChoice,
} from './usualFoods';

const CURRENT_DATE = '2027-01-14';

function createEntry(id: string, daysAgo: number, overrides: Partial<FoodEntry> = {}) {
  const date = addLocalDays(CURRENT_DATE, -daysAgo);
  return createFoodEntry({ date, slot: 'dinner', food: { ...TEST_FOOD, id }, ...overrides });
}

function listFoodIds(choices: UsualChoice[]) {
  return choices.map(({ servings }) => servings.map(({ food }) => food.id).join('+'));
}

function rankDinnerFoods(entries: FoodEntry[]) {
  return listFoodIds(findUsualFoods(entries, 'dinner', CURRENT_DATE));
}

test('a frequent food ranks above one that was eaten once, more recently', () => {
  const entries = [createEntry('pizza', 1), createEntry('dal', 2), createEntry('dal', 4)];
  expect(rankDinnerFoods(entries)).toEqual(['dal', 'pizza']);
});

test('a current habit ranks above an old one', () => {
  const oldEntries = [25, 26, 27].map((daysAgo) => createEntry('soup', daysAgo));
  expect(rankDinnerFoods([...oldEntries, createEntry('dal', 1)])).toEqual(['dal', 'soup']);
});

test('foods of other slots are not usual', () => {
  expect(rankDinnerFoods([createEntry('oats', 1, { slot: 'breakfast' })])).toEqual([]);
});

test('a usual food has the amount of its latest date, even if an older one was logged later', () => {
  const amount = { unit: 'g', quantity: 220 } as const;
  const entries = [
    createEntry('dal', 1, { amount, loggedAt: 1 }),
    createEntry('dal', 3, { loggedAt: 2 }),
  ];
  expect(findUsualFoods(entries, 'dinner', CURRENT_DATE)[0]?.servings[0]?.amount).toEqual(amount);
});

test('the same foods in another order are one meal, and a single food is none', () => {
  const entries = [
    createEntry('dal', 5),
    createEntry('rice', 5),
    createEntry('rice', 2),
    createEntry('dal', 2),
    createEntry('pizza', 1),
  ];
  expect(listFoodIds(findUsualMeals(entries, 'dinner', CURRENT_DATE))).toEqual(['rice+dal']);
});

test('recent foods are listed once, newest first, without quick adds', () => {
  const quickAdd = createEntry('quick', 0, { food: { ...TEST_FOOD, source: 'quick' } });
  const entries = [createEntry('dal', 3), createEntry('rice', 2), createEntry('dal', 1), quickAdd];
  expect(listRecentServings(entries).map(({ food }) => food.id)).toEqual(['dal', 'rice']);
});

describe('a logged custom food', () => {
  const food = { ...TEST_FOOD, source: 'custom' } as const;
  const serving = { food, amount: { unit: 'g', quantity: 80 } } as const;

  test('is offered in its current version, in servings once it has no weight', () => {
    const editedFood = { ...food, servingG: undefined, portions: [] };
    expect(refreshCustomFoods([serving], [editedFood])).toEqual([
      { food: editedFood, amount: { unit: 'serving', quantity: 1 } },
    ]);
  });

  test('is not offered after its deletion', () => {
    expect(refreshCustomFoods([serving], [])).toEqual([]);
  });
});

test('two quick adds that share an id are different foods when their names differ', () => {
  const latte = { ...TEST_FOOD, id: 'quick:150', source: 'quick', name: 'Latte' } as const;

  expect(isSameFood(latte, { ...latte, name: 'Toast' })).toBe(false);
  expect(isSameFood(latte, { ...latte, name: 'latte' })).toBe(true);
});
