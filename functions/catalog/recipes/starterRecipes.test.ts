import {
  calculateRecipeNutrients,
  CUISINES,
  isSuitable,
  MEAL_SLOTS,
  type Recipe,
  RESTRICTIONS,
} from '@sorrel/domain';

import { loadStarterRecipes } from './loadStarterRecipes';

const recipes = loadStarterRecipes();
const dishes = recipes.filter(({ slots }) => slots.some((slot) => slot !== 'snack'));

function listTitles(entries: Recipe[], predicate: (recipe: Recipe) => boolean): string[] {
  return entries.filter(predicate).map(({ title }) => title);
}

test('has at least 240 dishes besides sides and snacks', () => {
  expect(dishes.length).toBeGreaterThanOrEqual(240);
});

describe.each(CUISINES)('the cuisine %s', (cuisine) => {
  const cuisineDishes = dishes.filter((recipe) => recipe.cuisine === cuisine);

  test('has at least 16 dishes', () => {
    expect(cuisineDishes.length).toBeGreaterThanOrEqual(16);
  });

  test.each([
    [3, 'breakfast'],
    [9, 'lunch'],
    [9, 'dinner'],
  ] as const)('has at least %d dishes for %s', (minCount, slot) => {
    const slotDishes = cuisineDishes.filter(({ slots }) => slots.includes(slot));
    expect(slotDishes.length).toBeGreaterThanOrEqual(minCount);
  });
});

test.each(MEAL_SLOTS)('has a choice for %s under all restrictions at once', (slot) => {
  const titles = listTitles(
    recipes,
    ({ slots, ingredients }) => slots.includes(slot) && isSuitable(ingredients, RESTRICTIONS),
  );
  expect(titles.length).toBeGreaterThanOrEqual(slot === 'lunch' || slot === 'dinner' ? 9 : 3);
});

test('has unique ids', () => {
  expect(new Set(recipes.map(({ id }) => id)).size).toBe(recipes.length);
});

test('refers only to sides that exist', () => {
  const ids = new Set(recipes.map(({ id }) => id));
  expect(recipes.flatMap(({ sideIds = [] }) => sideIds).filter((id) => !ids.has(id))).toEqual([]);
});

test('has a cooked weight for every staple', () => {
  expect(
    listTitles(recipes, ({ isStaple = false, cookedWeightG }) => isStaple && !cookedWeightG),
  ).toEqual([]);
});

test('has three to five steps in every recipe', () => {
  expect(listTitles(recipes, ({ steps }) => steps.length < 3 || steps.length > 5)).toEqual([]);
});

test('has no step twice', () => {
  const steps = recipes.flatMap((recipe) => recipe.steps);
  expect(steps.filter((step, index) => steps.indexOf(step) !== index)).toEqual([]);
});

test('has between 180 and 700 kcal in a serving of every dish', () => {
  const titles = listTitles(dishes, (recipe) => {
    const { kcal } = calculateRecipeNutrients(recipe);
    return kcal < 180 || kcal > 700;
  });
  expect(titles).toEqual([]);
});
