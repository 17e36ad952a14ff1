import { z } from 'zod';

import { recipeSchema } from './recipe';

/** A recipe that the member wrote. The record id is the recipe id. */
export const ownRecipeSchema = recipeSchema.extend({
  photoFileName: z.string().min(1).max(200).optional(),
});
export type OwnRecipe = z.infer<typeof ownRecipeSchema>;

/** A snapshot of a favourite starter or community recipe. The record id is the recipe id. */
export const savedRecipeSchema = z.object({ recipe: recipeSchema });
export type SavedRecipe = z.infer<typeof savedRecipeSchema>;
