import type { OwnRecipe, Recipe } from '@sorrel/domain';
import { useMemo } from 'react';

import { useRecords } from '@/store';
import { type CatalogAvailability, useStarterRecipes } from '@/store/catalog';

export interface RecipeLibrary extends Pick<CatalogAvailability, 'status' | 'retryDownload'> {
  /** Own, saved and starter recipes in that order, with distinct ids. */
  recipes: OwnRecipe[];
  ownRecipes: OwnRecipe[];
  savedRecipes: Recipe[];
}

/** `status` is that of the starter recipes; the member's recipes are listed in every status. */
export function useRecipeLibrary(): RecipeLibrary {
  const { recipes: starterRecipes, status, retryDownload } = useStarterRecipes();
  const ownRecords = useRecords('ownRecipe').records;
  const savedRecords = useRecords('savedRecipe').records;
  const lists = useMemo(() => {
    const ownRecipes = ownRecords.map(({ data }) => data);
    const savedRecipes = savedRecords.map(({ data }) => data.recipe);
    // A repeated key keeps its first position and its last value, so a saved starter recipe is
    // listed early and in its current version.
    const recipesById = new Map(
      [...ownRecipes, ...savedRecipes, ...starterRecipes].map((recipe) => [recipe.id, recipe]),
    );
    return { ownRecipes, savedRecipes, recipes: [...recipesById.values()] };
  }, [ownRecords, savedRecords, starterRecipes]);
  return { ...lists, status, retryDownload };
}
