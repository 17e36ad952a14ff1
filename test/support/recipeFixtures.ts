import {
  createMealPlan,
  type Ingredient,
  type IngredientFood,
  type Meal,
  type MealPlan,
  type Recipe,
  replaceMeals,
} from '@sorrel/domain';

/** A Monday. */
export const TEST_WEEK_START = '2027-01-04';

export function createTestIngredient(
  name: string,
  grams: number,
  food: Partial<IngredientFood> = {},
): Ingredient {
  const per100G = { kcal: 100, protein: 10, fat: 2, carbs: 10 };
  return { name, grams, food: { id: name, per100G, dietTags: [], aisle: 'produce', ...food } };
}

export function createTestRecipe(fields: Partial<Recipe> = {}): Recipe {
  return {
    id: 'stew',
    title: 'Stew',
    servings: 1,
    ingredients: [createTestIngredient('Lentils', 500)],
    steps: ['Simmer for 20 minutes.'],
    slots: ['lunch', 'dinner'],
    ...fields,
  };
}

export function createTestMeal(fields: Partial<Meal> = {}): Meal {
  const recipe = createTestRecipe();
  return { date: TEST_WEEK_START, slot: 'dinner', recipe, servings: 1, ...fields };
}

export function createTestPlan(meals: Meal[], householdSize = 1): MealPlan {
  return replaceMeals(createMealPlan(TEST_WEEK_START, householdSize), meals);
}
