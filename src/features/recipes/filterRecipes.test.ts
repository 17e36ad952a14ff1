import { createTestIngredient, createTestRecipe } from '../../../test/support/recipeFixtures';
import { filterRecipes, type RecipeFilters, sortByRelevance } from './filterRecipes';

const recipes = [
  createTestRecipe({ id: 'rice', title: 'Boiled rice', slots: [] }),
  createTestRecipe({
    id: 'omelette',
    title: 'Omelette',
    slots: ['breakfast'],
    minutes: 10,
    ingredients: [
      createTestIngredient('Eggs', 100, { dietTags: ['egg'] }),
      createTestIngredient('Spinach', 30),
    ],
  }),
  createTestRecipe({ id: 'dal', title: 'Spinach dal', cuisine: 'indian', minutes: 40 }),
  createTestRecipe(),
];

test.each<[Partial<RecipeFilters>, string[]]>([
  [{ query: ' SPINACH ' }, ['dal', 'omelette']],
  [{ slot: 'breakfast' }, ['omelette']],
  [{ cuisine: 'indian' }, ['dal']],
  [{ isQuick: true }, ['omelette']],
  [{ query: 'spinach', restrictions: ['vegan'] }, ['dal']],
])('the filters %j match %j', (filters, expectedIds) => {
  expect(filterRecipes(recipes, { query: '', ...filters }).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('favourites come first, then the chosen cuisines, and sides last', () => {
  expect(sortByRelevance(recipes, ['stew'], ['indian']).map(({ id }) => id)).toEqual([
    'stew',
    'dal',
    'omelette',
    'rice',
  ]);
});
