import { loadStarterRecipes } from '../../../../functions/catalog/recipes/loadStarterRecipes';
import { TEST_WEEK_START } from '../../../../test/support/recipeFixtures';
import { CUISINES, RESTRICTIONS } from '../diet';
import type { PlannerContext } from './candidates';
import { generateMealPlan } from './generateMealPlan';
import { createMealPlan, type MealPlan } from './mealPlan';
import {
  findKcalShortfall,
  findOffTargetKcal,
  findProteinShortfall,
  hasCuisineShortfall,
  listPlanDays,
} from './planSummary';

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

test.each([1900, 5000, 5200, 5400, 5600, 6000, 7000])(
  'reports every day that is more than 3%% short of %d kcal',
  (kcalTarget) => {
    const plan = generateWeek({ targets: { kcalTarget, proteinG: 150 } });
    const shortDays = listPlanDays(plan).filter((day) => day.nutrients.kcal < kcalTarget * 0.97);
    const shortfall = findKcalShortfall(plan, kcalTarget, TEST_WEEK_START);
    expect(shortfall?.dayCount ?? 0).toBe(shortDays.length);
  },
);

test('does not report a target beyond the largest servings as a reason to replan', () => {
  const plan = generateWeek({ targets: { kcalTarget: 7000, proteinG: 150 } });
  expect(findOffTargetKcal(plan, 7000, TEST_WEEK_START)).toBeUndefined();
});
