import type { Food } from '../foods';
import { createIngredient, type KnownIngredient } from './ingredientLookup';

const nutrients = { kcal: 20, protein: 1, fat: 0, carbs: 4 };
const knownIngredients: KnownIngredient[] = [
  { name: 'Tomatoes', food: { id: 'tomato', per100G: nutrients, dietTags: [], aisle: 'produce' } },
];

function createFood(fields: Partial<Food>): Food {
  return {
    id: 'food',
    name: 'Tomato',
    source: 'generic',
    nutrients,
    servingG: 100,
    portions: [],
    ...fields,
  };
}

test.each(['tomato', 'Tomatoes, raw', ' FRESH  Tomatoes'])('gives "%s" the known tags', (name) => {
  expect(createIngredient(createFood({ name }), 50, knownIngredients)).toMatchObject({
    name: 'Tomatoes',
    food: { dietTags: [], aisle: 'produce' },
  });
});

test.each<[string, Partial<Food>]>([
  ['a partial name match', { name: 'Tomato soup' }],
  ['a packaged product with a known name', { source: 'barcode' }],
])('leaves the tags of %s unknown', (_, fields) => {
  const { food } = createIngredient(createFood(fields), 50, knownIngredients);
  expect(food?.aisle).toBe('other');
  expect(food?.dietTags).toBeUndefined();
});

test('converts nutrients per serving to nutrients per 100 g', () => {
  const { food } = createIngredient(createFood({ servingG: 25 }), 50, knownIngredients);
  expect(food?.per100G.kcal).toBe(80);
});

test('does not count a food without a serving weight', () => {
  const food = createFood({ name: 'Side salad', servingG: undefined });
  expect(createIngredient(food, 50, knownIngredients)).toEqual({ name: 'Side salad', grams: 50 });
});
