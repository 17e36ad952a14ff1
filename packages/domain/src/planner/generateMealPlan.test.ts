import fc from 'fast-check';

import { loadStarterRecipes } from '../../../../functions/catalog/recipes/loadStarterRecipes';
import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
  TEST_WEEK_START,
} from '../../../../test/support/recipeFixtures';
import { CUISINES, RESTRICTIONS } from '../diet';
import { listLeftoverPositions } from '../prep';
import type { PlannerContext } from './candidates';
import { findMeal, setMeal } from './editMealPlan';
import { generateMealPlan, replaceUnsuitableMeals } from './generateMealPlan';
import { getComponentAmount, isMainMeal, type Meal } from './meal';
import { createMealPlan, listMeals, type MealPlan, mealPlanSchema } from './mealPlan';
import { findProteinShortfall, listMealWarnings, listPlanDays } from './planSummary';
import { createMealFromRecipe, suggestMeals } from './suggestMeals';

const WEDNESDAY = '2027-01-06';
const context: PlannerContext = {
  recipes: loadStarterRecipes(),
  targets: { kcalTarget: 1900, proteinG: 115 },
  cuisines: ['indian', 'mexican'],
  restrictions: [],
};

function generateWeek(overrides: Partial<PlannerContext> = {}, seed = 1): MealPlan {
  return generateMealPlan(createMealPlan(TEST_WEEK_START), { ...context, ...overrides }, { seed });
}

function listMainMeals(plan: MealPlan): Meal[] {
  return listMeals(plan).filter(isMainMeal);
}

function calculateMaxKcalError(plan: MealPlan, kcalTarget = context.targets.kcalTarget): number {
  return Math.max(
    ...listPlanDays(plan).map(({ nutrients }) => Math.abs(nutrients.kcal / kcalTarget - 1)),
  );
}

const week = generateWeek();

describe('for any member', () => {
  const samples = fc
    .sample(
      fc.record({
        targets: fc.record({
          kcalTarget: fc.integer({ min: 1200, max: 3800 }),
          proteinG: fc.integer({ min: 60, max: 200 }),
        }),
        cuisines: fc.subarray([...CUISINES], { maxLength: 3 }),
        restrictions: fc.oneof(
          fc.subarray([...RESTRICTIONS], { maxLength: 2 }),
          fc.subarray([...RESTRICTIONS]),
        ),
      }),
      { numRuns: 60, seed: 1 },
    )
    .map((member, seed) => ({ ...member, plan: generateWeek(member, seed) }));

  test('fills 28 meals and breaks no restriction', () => {
    for (const { plan, restrictions } of samples) {
      expect(listMeals(plan)).toHaveLength(28);
      expect(listMeals(plan).flatMap((meal) => listMealWarnings(meal, restrictions))).toEqual([]);
    }
  });

  test('keeps every day within 3% of the calorie target', () => {
    const errors = samples.map(({ plan, targets }) =>
      calculateMaxKcalError(plan, targets.kcalTarget),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.03);
  });

  test('limits sodium and fat on nine days in ten, with up to two restrictions', () => {
    const days = samples
      .filter(({ restrictions }) => restrictions.length <= 2)
      .flatMap(({ plan }) => listPlanDays(plan).map((day) => day.nutrients));
    const sodiumDays = days.filter(({ sodiumMg = 0 }) => sodiumMg < 3300);
    const fatDays = days.filter(({ fat, kcal }) => Math.abs((9 * fat) / kcal - 0.25) < 0.08);
    expect(sodiumDays.length / days.length).toBeGreaterThan(0.9);
    expect(fatDays.length / days.length).toBeGreaterThan(0.9);
  });

  test('plans at least seven different main dishes', () => {
    const counts = samples.map(
      ({ plan }) => new Set(listMainMeals(plan).map(({ recipe }) => recipe.id)).size,
    );
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(7);
  });

  test('serves dishes in quarters from 0.5 to 2.5', () => {
    const servings = new Set(
      samples.flatMap(({ plan }) => listMeals(plan).map((meal) => meal.servings)),
    );
    expect([0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.25, 2.5]).toEqual(
      expect.arrayContaining([...servings]),
    );
  });

  test('serves only sides that belong with the dish, and staples in 10 g steps', () => {
    for (const { recipe, side } of samples.flatMap(({ plan }) => listMeals(plan))) {
      if (!side) continue;
      expect(recipe.sideIds).toContain(side.recipe.id);
      expect(getComponentAmount(side).quantity % (side.recipe.isStaple ? 10 : 0.5)).toBe(0);
    }
  });

  test('produces a valid record of less than 60,000 characters', () => {
    for (const { plan } of samples) {
      expect(JSON.stringify(mealPlanSchema.parse(plan)).length).toBeLessThan(60_000);
    }
  });
});

describe('a generated week', () => {
  test('is equal for an equal seed', () => {
    expect(generateWeek()).toEqual(week);
  });

  test('takes most main meals from the chosen cuisines', () => {
    const meals = listMainMeals(week).filter(({ recipe }) =>
      context.cuisines.some((id) => id === recipe.cuisine),
    );
    expect(meals.length).toBeGreaterThanOrEqual(9);
  });

  test('plans leftovers for five lunches', () => {
    expect(listLeftoverPositions(week).map(({ slot }) => slot)).toEqual(Array(5).fill('lunch'));
  });

  test('reaches a usual protein target', () => {
    expect(findProteinShortfall(week, context.targets.proteinG)).toBeUndefined();
  });

  test('reports a protein target that is out of reach', () => {
    const plan = generateWeek({
      targets: { kcalTarget: 1200, proteinG: 150 },
      restrictions: ['vegan'],
    });
    expect(findProteinShortfall(plan, 150)?.plannedProteinG).toBeLessThan(135);
  });

  test('leaves slots empty when no recipe is suitable', () => {
    const recipes = [
      createTestRecipe({
        ingredients: [createTestIngredient('Paste', 500, { dietTags: undefined })],
      }),
    ];
    expect(generateWeek({ recipes, restrictions: ['nut_free'] }).meals).toEqual([]);
  });

  test('does not plan a recipe without steps', () => {
    expect(generateWeek({ recipes: [createTestRecipe({ steps: [] })] }).meals).toEqual([]);
  });

  test("includes the member's own recipe in most weeks", () => {
    const ingredients = [
      createTestIngredient('Lentils', 500, {
        per100G: { kcal: 110, protein: 7, fat: 3, carbs: 14 },
      }),
    ];
    const overrides = {
      recipes: [...context.recipes, createTestRecipe({ ingredients })],
      favoriteRecipeIds: ['stew'],
    };
    const weeks = Array.from({ length: 10 }, (_, seed) => generateWeek(overrides, seed));
    expect(
      weeks.filter(({ recipes }) => recipes.some(({ id }) => id === 'stew')).length,
    ).toBeGreaterThan(6);
  });
});

describe('regeneration', () => {
  test('replaces most main dishes', () => {
    const previousIds = week.recipes.map(({ id }) => id);
    const meals = listMainMeals(generateMealPlan(week, context, { seed: 2 }));
    expect(meals.filter(({ recipe }) => previousIds.includes(recipe.id)).length).toBeLessThan(4);
  });

  test('keeps a locked meal and balances its day around it', () => {
    const lockedMeal = createTestMeal({ date: WEDNESDAY, servings: 1.75, isLocked: true });
    const plan = generateMealPlan(setMeal(week, lockedMeal), context, { seed: 2 });
    expect(findMeal(plan, lockedMeal)).toEqual(lockedMeal);
    expect(calculateMaxKcalError(plan)).toBeLessThan(0.03);
  });

  test('still fills a day whose locked meal exceeds the target', () => {
    const lockedMeal = createTestMeal({ servings: 5, isLocked: true });
    expect(generateMealPlan(createTestPlan([lockedMeal]), context, { seed: 2 }).meals).toHaveLength(
      28,
    );
  });

  test('changes only the requested day', () => {
    const plan = generateMealPlan(week, context, { seed: 2, dates: [WEDNESDAY] });
    const previousDays = listPlanDays(week).map((day) => JSON.stringify(day));
    const changedDays = listPlanDays(plan).filter(
      (day) => !previousDays.includes(JSON.stringify(day)),
    );
    expect(changedDays).toMatchObject([{ date: WEDNESDAY, meals: { length: 4 } }]);
    expect(calculateMaxKcalError(plan)).toBeLessThan(0.03);
  });
});

describe('after the restrictions change', () => {
  const restrictions = ['vegan'] as const;
  const isUnsuitable = (meal: Meal) => listMealWarnings(meal, restrictions).length > 0;
  const replaceInPlan = (plan: MealPlan) =>
    replaceUnsuitableMeals(plan, { ...context, restrictions }, 2);
  const unsuitableMeal = listMeals(week).find(isUnsuitable)!;
  const plan = replaceInPlan(week);

  test('replaces every unsuitable meal', () => {
    expect(findMeal(plan, unsuitableMeal)).not.toEqual(unsuitableMeal);
    expect(listMeals(plan).filter((meal) => !isUnsuitable(meal))).toHaveLength(28);
  });

  test('keeps the suitable meals and their servings', () => {
    const suitableMeals = listMeals(week).filter((meal) => !isUnsuitable(meal));
    expect(listMeals(plan)).toEqual(expect.arrayContaining(suitableMeals));
  });

  test('keeps the leftovers and the calorie target', () => {
    expect(listLeftoverPositions(plan)).toEqual(listLeftoverPositions(week));
    expect(calculateMaxKcalError(plan)).toBeLessThan(0.03);
  });

  test('keeps a locked meal', () => {
    const lockedMeal = { ...unsuitableMeal, isLocked: true };
    expect(findMeal(replaceInPlan(setMeal(week, lockedMeal)), lockedMeal)).toEqual(lockedMeal);
  });
});

describe('replacing one meal', () => {
  const position = { date: WEDNESDAY, slot: 'dinner' } as const;

  test('suggests distinct dishes that are not in the week yet', () => {
    const ids = suggestMeals(week, position, context, 8).map(({ recipe }) => recipe.id);
    expect(new Set(ids).size).toBe(8);
    expect(week.recipes.filter(({ id }) => ids.includes(id))).toEqual([]);
  });

  test('sizes each suggestion for the day', () => {
    const errors = suggestMeals(week, position, context, 8).map((meal) =>
      calculateMaxKcalError(setMeal(week, meal)),
    );
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  test('suggests only suitable meals', () => {
    const restrictions = ['kosher', 'gluten_free'] as const;
    const meals = suggestMeals(week, position, { ...context, restrictions }, 200);
    expect(meals.length).toBeGreaterThan(8);
    expect(meals.flatMap((meal) => listMealWarnings(meal, restrictions))).toEqual([]);
  });

  test('serves a chosen recipe with its first suitable side', () => {
    const recipe = createTestRecipe({ sideIds: ['starter:roti', 'starter:basmati-rice'] });
    const meal = createMealFromRecipe(week, position, recipe, {
      ...context,
      restrictions: ['gluten_free'],
    });
    expect(meal).toMatchObject({
      ...position,
      recipe,
      side: { recipe: { title: 'Basmati rice' } },
    });
  });
});
