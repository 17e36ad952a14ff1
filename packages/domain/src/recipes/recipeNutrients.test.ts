import { createTestIngredient, createTestRecipe } from '../../../../test/support/recipeFixtures';
import { calculateNutrients, foodSchema } from '../foods';
import { calculateRecipeNutrients, convertRecipeToFood } from './recipeNutrients';

test('divides the ingredients by the serving count', () => {
  const ingredients = [createTestIngredient('Lentils', 300), createTestIngredient('Peas', 100)];
  const nutrients = calculateRecipeNutrients({ ingredients, servings: 4 });
  expect(nutrients).toEqual({ kcal: 100, protein: 10, fat: 2, carbs: 10 });
});

test('does not count an ingredient without a food', () => {
  const ingredients = [createTestIngredient('Lentils', 300), { name: 'Chutney', grams: 50 }];
  expect(calculateRecipeNutrients({ ingredients, servings: 1 }).kcal).toBe(300);
});

test('converts a recipe with a cooked weight to a food that can be weighed', () => {
  const food = convertRecipeToFood(createTestRecipe({ servings: 2, cookedWeightG: 1000 }));
  expect(calculateNutrients(foodSchema.parse(food), { unit: 'g', quantity: 100 }).kcal).toBe(50);
});

test('omits portions from the food when the cooked weight is unknown', () => {
  const food = convertRecipeToFood(createTestRecipe({ portions: [{ label: 'cup', grams: 240 }] }));
  expect(food.portions).toEqual([]);
  expect(food.servingG).toBeUndefined();
});
