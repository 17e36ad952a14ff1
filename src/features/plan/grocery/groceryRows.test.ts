import { generateGroceryList, setGroceryItemChecked } from '@sorrel/domain';

import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
  TEST_WEEK_START,
} from '../../../../test/support/recipeFixtures';
import { countBasketItems, listGroceryRows } from './groceryRows';

const ingredients = [
  createTestIngredient('Cumin', 5, { aisle: 'spices' }),
  createTestIngredient('Tea', 50, { aisle: 'drinks' }),
];
const entries = generateGroceryList(
  createTestPlan([createTestMeal({ recipe: createTestRecipe({ ingredients }) })]),
  [],
).entriesToSave;

function listLabels(...parameters: Parameters<typeof listGroceryRows>) {
  return listGroceryRows(...parameters).flatMap((row) => {
    if (row.kind === 'aisle') return [];
    return row.kind === 'item' ? row.entry.data.name : 'pantry';
  });
}

test('pantry staples collapse into the last row', () => {
  expect(listLabels(entries, false)).toEqual(['Tea', 'pantry']);
});

test('expanded pantry staples follow every other aisle', () => {
  expect(listLabels(entries, true)).toEqual(['Tea', 'pantry', 'Cumin']);
});

test('a spice that was added by hand is never collapsed', () => {
  const data = {
    date: TEST_WEEK_START,
    name: 'Saffron',
    aisle: 'spices',
    isChecked: false,
  } as const;
  expect(listLabels([{ id: 'saffron', data }], false)).toEqual(['Saffron']);
});

test('a checked item whose amount grew counts as checked and as increased', () => {
  const grownEntries = entries.map(({ data }) => ({
    data: { ...setGroceryItemChecked(data, true), amount: { quantity: 500, unit: 'g' as const } },
  }));
  expect(countBasketItems(grownEntries)).toEqual({
    itemCount: 1,
    checkedCount: 1,
    increasedCount: 1,
  });
});

test('pantry staples are counted when the list has nothing else', () => {
  const spiceEntries = entries.filter(({ data }) => data.aisle === 'spices');
  expect(countBasketItems(spiceEntries)).toMatchObject({ itemCount: 1, checkedCount: 0 });
});
