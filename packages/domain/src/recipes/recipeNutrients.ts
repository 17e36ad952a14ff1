import { type Food, type Nutrients, scaleNutrients, sumNutrients } from '../foods';
import { calculateServingGrams, type Recipe } from './recipe';

/** Returns the nutrients of one serving. An ingredient without a food is not counted. */
export function calculateRecipeNutrients({
  ingredients,
  servings,
}: Pick<Recipe, 'ingredients' | 'servings'>): Nutrients {
  return sumNutrients(
    ingredients.flatMap(({ food, grams }) =>
      food ? [scaleNutrients(food.per100G, grams / 100 / servings)] : [],
    ),
  );
}

/** Returns a loggable snapshot whose serving is one serving of `recipe`. */
export function convertRecipeToFood(recipe: Recipe, source: 'recipe' | 'dish' = 'recipe'): Food {
  const servingG = calculateServingGrams(recipe);
  return {
    id: recipe.id,
    name: recipe.title,
    source,
    nutrients: calculateRecipeNutrients(recipe),
    portions: servingG === undefined ? [] : (recipe.portions ?? []),
    ...(servingG !== undefined && { servingG }),
    ...(recipe.illustration !== undefined && { illustration: recipe.illustration }),
  };
}
