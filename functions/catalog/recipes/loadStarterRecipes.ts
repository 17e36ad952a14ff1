import { cuisineSchema, illustrationIdSchema, type Recipe, recipeSchema } from '@sorrel/domain';
import { z } from 'zod';

import {
  ingredientGramsSchema,
  type IngredientTable,
  loadIngredients,
  resolveIngredients,
} from '../ingredients/loadIngredients';
import { readYamlDirectory } from '../readYamlDirectory';

const ID_PREFIX = 'starter:';

const entrySchema = z.strictObject({
  ...recipeSchema.omit({ cuisine: true }).required({ minutes: true }).shape,
  illustration: illustrationIdSchema,
  ingredients: ingredientGramsSchema,
});

const fileSchema = z.strictObject({
  cuisine: cuisineSchema.optional(),
  recipes: z.array(entrySchema),
});

/** Returns the recipes of every YAML file in this directory. */
export function loadStarterRecipes(table: IngredientTable = loadIngredients()): Recipe[] {
  return readYamlDirectory(__dirname, fileSchema).flatMap(({ cuisine, recipes }) =>
    recipes.map(({ id, ingredients, sideIds, ...fields }) =>
      recipeSchema.parse({
        ...fields,
        id: ID_PREFIX + id,
        ingredients: resolveIngredients(ingredients, table),
        ...(cuisine && { cuisine }),
        ...(sideIds && { sideIds: sideIds.map((sideId) => ID_PREFIX + sideId) }),
      }),
    ),
  );
}
