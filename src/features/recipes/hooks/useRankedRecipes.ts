import type { OwnRecipe } from '@sorrel/domain';
import { useMemo } from 'react';

import { usePlannerContext } from '@/store/plans';

import { sortByRelevance } from '../filterRecipes';

export function useRankedRecipes(): OwnRecipe[] {
  const { recipes, favoriteRecipeIds, cuisines } = usePlannerContext();
  return useMemo(
    () => sortByRelevance(recipes, favoriteRecipeIds ?? [], cuisines),
    [recipes, favoriteRecipeIds, cuisines],
  );
}
