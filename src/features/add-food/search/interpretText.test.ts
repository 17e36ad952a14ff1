import { createMemberFoodSearcher, type Food } from '@sorrel/domain';

import { TEST_FOOD } from '../../../../test/support/sync/syncFixtures';
import { interpretText } from './interpretText';

const FOOD_NAMES = ['Rice', 'Brown rice', 'Brownie', 'Macaroni', 'Apple', 'Quarter Pounder'];
const FOODS = FOOD_NAMES.map((name): Food => ({ ...TEST_FOOD, id: name, name }));
const CONTEXT: Parameters<typeof interpretText>[1] = {
  searcher: createMemberFoodSearcher(FOODS, undefined),
  isCatalogReady: true,
  locale: 'en-US',
  quickAddName: 'Quick add',
  findLastAmount: () => undefined,
};

test.each([
  ['150 g rice', ['Rice']],
  ['an apple', ['Apple']],
  ['two apples', ['Apple']],
  ['rice, apple', ['Rice', 'Apple']],
  ['450 kcal', ['Quick add']],
  ['lunch out 450 kcal 30p', ['Lunch out']],
])('"%s" adds %j to the draft', (text, expectedNames) => {
  expect(interpretText(text, CONTEXT).items.map(({ food }) => food.name)).toEqual(expectedNames);
});

test.each(['rice', 'big mac', 'quarter pounder', 'rice, brown'])(
  '"%s" is a plain search',
  (text) => {
    expect(interpretText(text, CONTEXT)).toMatchObject({ items: [], query: text });
  },
);

test('a count before a brand name is kept for the results', () => {
  expect(interpretText('2 big macs', CONTEXT)).toMatchObject({
    items: [],
    query: 'big macs',
    measure: { count: 2 },
  });
});

test('a food typed without an amount gets the one last logged', () => {
  const amount = { unit: 'g', quantity: 220 } as const;
  const { items } = interpretText('rice, 90 g apple', { ...CONTEXT, findLastAmount: () => amount });
  expect(items.map((item) => item.amount.quantity)).toEqual([220, 90]);
});

test('a negation is left out of a search', () => {
  expect(interpretText('rice no salt', CONTEXT).query).toBe('rice');
});

test('an unknown word is reported, not dropped', () => {
  expect(interpretText('1 apple, 2 qwxzv', CONTEXT).unresolvedItems).toMatchObject([
    { query: 'qwxzv' },
  ]);
});

test('a quick add above the limit adds nothing', () => {
  expect(interpretText('45000 kcal', CONTEXT)).toMatchObject({
    items: [],
    isQuickAddOutOfRange: true,
  });
});

test('no meal is read before the catalog is ready', () => {
  expect(interpretText('150 g rice', { ...CONTEXT, isCatalogReady: false }).items).toEqual([]);
});
