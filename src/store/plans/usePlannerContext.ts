import type { PlannerContext } from '@sorrel/domain';
import { useMemo } from 'react';

import { useCurrentDate, useProfile, useTargets } from '@/store';

import { useRecipeLibrary } from './useRecipeLibrary';

/** Returns the member's planner input, with the targets that are in force today. */
export function usePlannerContext(): PlannerContext {
  const targets = useTargets(useCurrentDate());
  const { cuisines, restrictions } = useProfile();
  const { recipes, ownRecipes, savedRecipes } = useRecipeLibrary();
  return useMemo(
    () => ({
      recipes,
      favoriteRecipeIds: [...ownRecipes, ...savedRecipes].map(({ id }) => id),
      targets,
      cuisines,
      restrictions,
    }),
    [recipes, ownRecipes, savedRecipes, targets, cuisines, restrictions],
  );
}
