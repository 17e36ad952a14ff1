import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
} from '../../../../test/support/recipeFixtures';
import { MEAL_SLOTS } from '../diet';
import { findMeal, removeMeal, setMeal, swapMeals } from './editMealPlan';
import { listMealFoods } from './meal';
import { listMeals, mealPlanSchema } from './mealPlan';
import {
  findOffTargetKcal,
  findProteinShortfall,
  listMealWarnings,
  listPlanDays,
} from './planSummary';

const stew = createTestMeal();
const soup = createTestMeal({
  date: '2027-01-06',
  slot: 'lunch',
  recipe: createTestRecipe({ id: 'soup', title: 'Soup' }),
  servings: 1.5,
});
const rice = createTestRecipe({
  id: 'rice',
  ingredients: [createTestIngredient('Rice', 400)],
  servings: 2,
  cookedWeightG: 340,
  isStaple: true,
});

describe('editing', () => {
  test('swaps two meals with their servings', () => {
    const plan = swapMeals(createTestPlan([stew, soup]), stew, soup);
    expect(findMeal(plan, stew)).toMatchObject({ recipe: soup.recipe, servings: 1.5 });
    expect(findMeal(plan, soup)).toMatchObject({ recipe: stew.recipe, servings: 1 });
  });

  test('moves a meal to an empty position', () => {
    const plan = swapMeals(createTestPlan([stew]), stew, soup);
    expect(listMeals(plan)).toEqual([{ ...stew, date: soup.date, slot: soup.slot }]);
  });

  test('drops the snapshot of a removed meal', () => {
    expect(removeMeal(createTestPlan([stew, soup]), stew).recipes).toEqual([soup.recipe]);
  });

  test('stores a repeated recipe once', () => {
    expect(setMeal(createTestPlan([stew]), createTestMeal({ slot: 'lunch' })).recipes).toHaveLength(
      1,
    );
  });

  test('keeps the earlier snapshot when an edited recipe is planned again', () => {
    const recipe = createTestRecipe({ title: 'Richer stew' });
    const plan = setMeal(createTestPlan([stew]), { ...soup, recipe });
    expect(listMeals(plan).map((meal) => meal.recipe.title)).toEqual(['Stew', 'Richer stew']);
  });
});

describe('schema', () => {
  const plan = createTestPlan([stew, soup]);

  test('accepts a plan', () => {
    expect(mealPlanSchema.parse(plan)).toEqual(plan);
  });

  test.each([
    ['a missing snapshot', { ...plan, recipes: [] }],
    ['two meals at one position', createTestPlan([stew, stew])],
    ['a meal in another week', createTestPlan([{ ...stew, date: '2027-01-11' }])],
    ['an invalid date', createTestPlan([{ ...stew, date: 'Monday' }])],
    ['a week that starts on Tuesday', { ...createTestPlan([]), date: '2027-01-05' }],
  ])('rejects %s', (_, invalidPlan) => {
    expect(mealPlanSchema.safeParse(invalidPlan).success).toBe(false);
  });
});

describe('summary', () => {
  const fullDay = createTestPlan(MEAL_SLOTS.map((slot) => createTestMeal({ slot })));

  test('totals each day for one person, sides included', () => {
    const plan = createTestPlan([{ ...stew, side: { recipe: rice, servings: 0.5 } }, soup], 3);
    const dailyKcal = listPlanDays(plan).map(({ nutrients }) => nutrients.kcal);
    expect(dailyKcal).toEqual([600, 0, 750, 0, 0, 0, 0]);
  });

  test('logs a dish in servings and a staple in grams', () => {
    const foods = listMealFoods({ ...stew, side: { recipe: rice, servings: 120 / 170 } });
    expect(foods.map(({ amount }) => amount)).toEqual([
      { unit: 'serving', quantity: 1 },
      { unit: 'g', quantity: 120 },
    ]);
  });

  test('reports calories more than 10% from the target', () => {
    const plannedKcal = Math.max(...listPlanDays(fullDay).map((day) => day.nutrients.kcal));
    expect(findOffTargetKcal(fullDay, plannedKcal * 1.2, fullDay.date)).toBe(plannedKcal);
    expect(findOffTargetKcal(fullDay, plannedKcal * 0.8, fullDay.date)).toBe(plannedKcal);
    expect(findOffTargetKcal(fullDay, plannedKcal * 1.05, fullDay.date)).toBeUndefined();
  });

  test('does not report the calories of days before startDate', () => {
    expect(findOffTargetKcal(fullDay, 10_000, '2099-01-01')).toBeUndefined();
  });

  test('reports protein below 90% of the target', () => {
    expect(findProteinShortfall(fullDay, 230)).toEqual({
      plannedProteinG: 200,
      targetProteinG: 230,
    });
    expect(findProteinShortfall(fullDay, 220)).toBeUndefined();
  });

  test('does not report protein for partly planned days', () => {
    expect(findProteinShortfall(createTestPlan([stew]), 230)).toBeUndefined();
  });

  test('warns a kosher member about a meat dish with a dairy side', () => {
    const meal = createTestMeal({
      recipe: createTestRecipe({
        ingredients: [createTestIngredient('Lamb', 150, { dietTags: ['lamb_or_goat'] })],
      }),
      side: {
        recipe: createTestRecipe({
          ingredients: [createTestIngredient('Yogurt', 100, { dietTags: ['dairy'] })],
        }),
        servings: 1,
      },
    });
    expect(listMealWarnings(meal, ['kosher'])).toMatchObject([{ reason: 'meat_with_dairy' }]);
  });
});
