import {
  calculateRecipeNutrients,
  cuisineSchema,
  type Recipe,
  recipeSchema,
  REFERENCE_GRAMS,
  scaleNutrients,
} from '@sorrel/domain';
import { z } from 'zod';

import { contentEntrySchema, type ContentFood, mergeByPopularity } from '../contentFood';
import {
  ingredientGramsSchema,
  type IngredientTable,
  loadIngredients,
  resolveIngredients,
} from '../ingredients/loadIngredients';
import { readYamlDirectory } from '../readYamlDirectory';

const entrySchema = contentEntrySchema.extend({
  /** Weight of all `ingredients` after cooking. */
  cookedWeightG: z.number().positive(),
  /** Frying oil is the absorbed amount only. Meat and fish are weighed without bones. */
  ingredients: ingredientGramsSchema,
});
type DishEntry = z.infer<typeof entrySchema> & Pick<Recipe, 'cuisine'>;

const fileSchema = z
  .strictObject({ cuisine: cuisineSchema.optional(), dishes: z.array(entrySchema) })
  .transform(({ cuisine, dishes }) => dishes.map((dish) => ({ ...dish, cuisine })));

interface Dish extends ContentFood {
  recipe: Recipe;
}

function createDish(entry: DishEntry, table: IngredientTable): Dish {
  const { name, synonyms, portions, illustration, cuisine, cookedWeightG } = entry;
  const recipe = recipeSchema.parse({
    id: `dish:${entry.id}`,
    title: name,
    cuisine,
    servings: 1,
    cookedWeightG,
    ingredients: resolveIngredients(entry.ingredients, table),
    steps: [],
    slots: [],
  });
  return {
    food: {
      id: recipe.id,
      name,
      source: 'dish',
      nutrients: scaleNutrients(calculateRecipeNutrients(recipe), REFERENCE_GRAMS / cookedWeightG),
      servingG: REFERENCE_GRAMS,
      portions,
      illustration,
    },
    synonyms,
    recipe,
  };
}

/** Returns the dishes of every YAML file in this directory, the best known first. */
export function loadDishes(): Dish[] {
  const table = loadIngredients();
  const entries = mergeByPopularity(readYamlDirectory(__dirname, fileSchema));
  return entries.map((entry) => createDish(entry, table));
}
