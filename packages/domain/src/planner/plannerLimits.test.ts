import { loadStarterRecipes } from '../../../../functions/catalog/recipes/loadStarterRecipes';
import { TEST_WEEK_START } from '../../../../test/support/recipeFixtures';
import { CUISINES, RESTRICTIONS } from '../diet';
import type { PlannerContext } from './candidates';
import { generateMealPlan } from './generateMealPlan';
import { createMealPlan, type MealPlan } from './mealPlan';
import { findProteinShortfall, hasCuisineShortfall, isAtServingLimit } from './planSummary';

const context: PlannerContext = {
  recipes: loadStarterRecipes(),
  targets: { kcalTarget: 2000, proteinG: 90 },
  cuisines: [],
  restrictions: [],
};

function generateWeek(overrides: Partial<PlannerContext>): MealPlan {
  return generateMealPlan(
    createMealPlan(TEST_WEEK_START),
    { ...context, ...overrides },
    { seed: 1 },
  );
}

test('reaches a protein target of 28% of calories under all restrictions at once', () => {
  const targets = { kcalTarget: 2000, proteinG: 140 };
  const plan = generateWeek({ targets, restrictions: RESTRICTIONS });
  expect(findProteinShortfall(plan, targets.proteinG)).toBeUndefined();
});

test.each(CUISINES)('plans mostly %s dishes under all restrictions at once', (cuisine) => {
  const member = {
    cuisines: [cuisine],
    restrictions: RESTRICTIONS,
  };
  expect(hasCuisineShortfall(generateWeek(member), member, TEST_WEEK_START)).toBe(false);
});

test('reports a chosen cuisine that has no suitable dishes', () => {
  const member = {
    recipes: context.recipes.filter(({ cuisine }) => cuisine !== 'korean'),
    cuisines: ['korean' as const],
  };
  expect(hasCuisineShortfall(generateWeek(member), member, TEST_WEEK_START)).toBe(true);
});

test.each([
  [1900, false],
  [7000, true],
])('reports whether %d kcal needs the largest servings', (kcalTarget, isExpected) => {
  const plan = generateWeek({ targets: { kcalTarget, proteinG: 150 } });
  expect(isAtServingLimit(plan, TEST_WEEK_START)).toBe(isExpected);
});
