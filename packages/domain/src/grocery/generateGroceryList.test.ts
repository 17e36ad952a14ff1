import fc from 'fast-check';

import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
  TEST_WEEK_START,
} from '../../../../test/support/recipeFixtures';
import { listLocalDates } from '../dates';
import type { MealPlan } from '../planner';
import type { Ingredient } from '../recipes';
import {
  generateGroceryList,
  type GroceryEntry,
  listItemRecipeTitles,
} from './generateGroceryList';
import {
  calculateAdditionalAmount,
  dismissGroceryItem,
  type GroceryItem,
  groupGroceryItems,
  setGroceryItemChecked,
} from './groceryItem';

const WEEK_DATES = listLocalDates(TEST_WEEK_START, 7);
const onion = createTestIngredient('Onions', 110, { unit: { name: 'piece', grams: 110 } });
const rice = createTestIngredient('Rice', 100, { aisle: 'grains_pulses' });

function createPlan(ingredients: Ingredient[], dayCount = 1): MealPlan {
  const recipe = createTestRecipe({ ingredients });
  return createTestPlan(
    WEEK_DATES.slice(0, dayCount).map((date) => createTestMeal({ date, recipe })),
  );
}

function regenerateList(plan: MealPlan, entries: GroceryEntry[] = []): GroceryEntry[] {
  const { entriesToSave, entriesToRemove } = generateGroceryList(plan, entries);
  const changedIds = new Set([...entriesToSave, ...entriesToRemove].map(({ id }) => id));
  return [...entries.filter(({ id }) => !changedIds.has(id)), ...entriesToSave];
}

function updateItems(entries: GroceryEntry[], update: (item: GroceryItem) => GroceryItem) {
  return entries.map(({ id, data }) => ({ id, data: update(data) }));
}

const checkItem = (item: GroceryItem) => setGroceryItemChecked(item, true);

describe('generation', () => {
  test('lists a one-onion recipe on seven days as one row of seven onions', () => {
    expect(regenerateList(createPlan([onion], 7))).toMatchObject([
      { data: { name: 'Onions', amount: { quantity: 7, unit: 'piece' } } },
    ]);
  });

  test('joins a typed name with the known ingredient', () => {
    expect(regenerateList(createPlan([{ name: 'onion', grams: 110 }, onion]))).toMatchObject([
      { data: { name: 'Onions', aisle: 'produce', amount: { quantity: 2, unit: 'piece' } } },
    ]);
  });

  test('keeps names in other scripts apart', () => {
    const plan = createPlan([
      { name: '豆腐', grams: 100 },
      { name: 'पनीर', grams: 100 },
    ]);
    expect(new Set(regenerateList(plan).map(({ id }) => id)).size).toBe(2);
  });

  test('omits tap water', () => {
    const plan = createPlan([
      createTestIngredient('Ice', 50, { aisle: undefined }),
      { name: 'Tap Water', grams: 200 },
    ]);
    expect(regenerateList(plan)).toEqual([]);
  });

  test('gives an ingredient the same id on every phone', () => {
    const [entry] = regenerateList(createPlan([onion]));
    expect(regenerateList(createPlan([rice, onion], 3))[1]?.id).toBe(entry?.id);
  });

  test('groups items in aisle order', () => {
    const groups = groupGroceryItems(regenerateList(createPlan([rice, onion])));
    expect(groups.map(({ aisle }) => aisle)).toEqual(['produce', 'grains_pulses']);
  });

  test('covers the sum of every ingredient with less than one rounding step to spare', () => {
    const names = ['Rice', 'Beans', 'Spinach'];
    const mealArbitrary = fc.record({
      amounts: fc.array(fc.tuple(fc.constantFrom(...names), fc.integer({ min: 1, max: 900 })), {
        minLength: 1,
      }),
      recipeServings: fc.integer({ min: 1, max: 8 }),
      servings: fc.integer({ min: 2, max: 10 }).map((quarterCount) => quarterCount / 4),
    });
    const property = fc.property(
      fc.array(mealArbitrary, { maxLength: 7 }),
      fc.integer({ min: 1, max: 12 }),
      (samples, householdSize) => {
        const expectedGrams = new Map<string, number>();
        const meals = samples.map(({ amounts, recipeServings, servings }, dayIndex) => {
          for (const [name, grams] of amounts) {
            const scaledGrams = (grams / recipeServings) * servings * householdSize;
            expectedGrams.set(name, (expectedGrams.get(name) ?? 0) + scaledGrams);
          }
          const ingredients = amounts.map(([name, grams]) => createTestIngredient(name, grams));
          const recipe = createTestRecipe({ ingredients, servings: recipeServings });
          return createTestMeal({ date: WEEK_DATES[dayIndex], recipe, servings });
        });

        const items = regenerateList(createTestPlan(meals, householdSize)).map(({ data }) => data);

        expect(items.map(({ name }) => name)).toEqual([...expectedGrams.keys()]);
        for (const { name, amount } of items) {
          const grams = expectedGrams.get(name) ?? NaN;
          expect(amount?.quantity).toBeGreaterThan(grams - 0.001);
          expect(amount?.quantity).toBeLessThan(grams + Math.min(100, 5 + grams / 5));
        }
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('regeneration', () => {
  const initialEntries = regenerateList(createPlan([rice], 2));

  test('writes nothing when the plan is unchanged', () => {
    const entries = updateItems(initialEntries, checkItem);
    expect(generateGroceryList(createPlan([rice], 2), entries)).toEqual({
      entriesToSave: [],
      entriesToRemove: [],
    });
  });

  test('keeps a tick and reports how much the amount grew', () => {
    const entries = regenerateList(createPlan([rice], 5), updateItems(initialEntries, checkItem));
    expect(entries).toMatchObject([{ data: { isChecked: true, amount: { quantity: 500 } } }]);
    expect(entries.map(({ data }) => calculateAdditionalAmount(data))).toEqual([
      { quantity: 300, unit: 'g' },
    ]);
  });

  test('reports growth beyond an amount that was typed in another unit', () => {
    const checkedEntries = updateItems(initialEntries, (item) =>
      checkItem({ ...item, amount: { quantity: 0.5, unit: 'kg' } }),
    );
    const entries = regenerateList(createPlan([rice], 7), checkedEntries);
    expect(entries.map(({ data }) => calculateAdditionalAmount(data))).toEqual([
      { quantity: 200, unit: 'g' },
    ]);
  });

  test('reports no growth after the item is unchecked', () => {
    const entries = regenerateList(createPlan([rice], 5), updateItems(initialEntries, checkItem));
    const items = entries.map(({ data }) => setGroceryItemChecked(data, false));
    expect(items.map(calculateAdditionalAmount)).toEqual([undefined]);
  });

  test('keeps a manual item beside a generated item of the same name', () => {
    const data: GroceryItem = {
      date: TEST_WEEK_START,
      name: 'Rice',
      aisle: 'other',
      isChecked: false,
    };
    const entries = regenerateList(createPlan([rice]), [{ id: 'manual', data }]);
    expect(entries).toMatchObject([{ id: 'manual', data }, { data: { aisle: 'grains_pulses' } }]);
  });

  test('keeps an edited amount until the planned amount changes', () => {
    const entries = updateItems(initialEntries, (item) => ({
      ...item,
      amount: { quantity: 1, unit: 'pack' },
    }));
    expect(regenerateList(createPlan([rice], 2), entries)).toEqual(entries);
    expect(regenerateList(createPlan([rice], 3), entries)[0]?.data.amount).toEqual({
      quantity: 300,
      unit: 'g',
    });
  });

  test('removes an item that the plan no longer needs unless it is checked', () => {
    const checkedEntries = updateItems(initialEntries, checkItem);
    expect(regenerateList(createTestPlan([]), initialEntries)).toEqual([]);
    expect(regenerateList(createTestPlan([]), checkedEntries)).toEqual(checkedEntries);
  });
});

describe('a deleted item', () => {
  const entries = updateItems(regenerateList(createPlan([rice, onion], 2)), (item) =>
    item.name === 'Rice' ? dismissGroceryItem(item) : item,
  );
  const listVisibleNames = (listEntries: GroceryEntry[]) =>
    listEntries.filter(({ data }) => !data.isDismissed).map(({ data }) => data.name);

  test.each([1, 2])('stays deleted when the plan needs it on %d of the 2 days', (dayCount) => {
    const plan = createPlan([rice, onion], dayCount);
    expect(listVisibleNames(regenerateList(plan, entries))).toEqual(['Onions']);
  });

  test('returns when the plan needs more of it', () => {
    const plan = createPlan([rice, onion], 3);
    expect(listVisibleNames(regenerateList(plan, entries))).toEqual(['Rice', 'Onions']);
  });

  test('returns when every item was deleted', () => {
    const plan = createPlan([rice, onion], 2);
    const nextEntries = regenerateList(plan, updateItems(entries, dismissGroceryItem));
    expect(listVisibleNames(nextEntries)).toEqual(['Rice', 'Onions']);
  });
});

test('lists each planned recipe that uses an item once', () => {
  const soup = createTestRecipe({ title: 'Soup', ingredients: [{ name: 'lentil', grams: 80 }] });
  const toast = createTestRecipe({ title: 'Toast', ingredients: [{ name: 'Bread', grams: 60 }] });
  const plan = createTestPlan([
    createTestMeal({ slot: 'breakfast', recipe: toast }),
    createTestMeal({ slot: 'lunch', recipe: soup }),
    createTestMeal({ slot: 'dinner' }),
    createTestMeal({ slot: 'snack' }),
  ]);
  const lentils = generateGroceryList(plan, []).entriesToSave.find(
    ({ data }) => data.name === 'Lentils',
  );
  expect(listItemRecipeTitles(plan, lentils!.id)).toEqual(['Soup', 'Stew']);
});
