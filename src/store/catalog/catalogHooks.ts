import {
  createMemberFoodSearcher,
  type Food,
  type FoodSearcher,
  type StarterRecipes,
} from '@sorrel/domain';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/services/network/useIsOnline';

import type { CatalogResource, CatalogStatus } from './CatalogResource';
import { useCatalogResources } from './catalogResources';

export interface CatalogAvailability {
  status: CatalogStatus;
  /** The downloaded share, from 0 to 1. */
  progress: number;
  retryDownload: () => void;
}

/** Lets Today render and the first sync finish before the download uses the connection. */
const UPDATE_DELAY_MS = 3000;
const SEARCH_RESULT_COUNT = 30;
const NO_STARTER_RECIPES: StarterRecipes = { recipes: [], ingredients: [] };

function useResource<Value>(
  resource: CatalogResource<Value>,
): CatalogAvailability & { value: Value | undefined } {
  const state = useSyncExternalStore(resource.subscribe, resource.getState);
  const isOnline = useIsOnline();
  const retryDownload = useCallback(() => void resource.load(), [resource]);
  useEffect(retryDownload, [retryDownload, isOnline]);
  return { ...state, retryDownload };
}

/** Keeps the stored catalog current. It parses nothing, so it costs Today no time. */
export function useCatalogDownload(): void {
  const { foods, recipes } = useCatalogResources();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(
      () => void foods.update().then(() => recipes.update()),
      UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [foods, recipes, isOnline]);
}

/** `memberFoods` (memoized, most relevant first) rank first and are searchable in every status. */
export function useFoodSearcher(
  memberFoods: readonly Food[],
): CatalogAvailability & { searcher: FoodSearcher } {
  const { value: catalogSearcher, ...availability } = useResource(useCatalogResources().foods);
  const searcher = useMemo(
    () => createMemberFoodSearcher(memberFoods, catalogSearcher),
    [memberFoods, catalogSearcher],
  );
  return { ...availability, searcher };
}

export function useFoodSearch(
  query: string,
  memberFoods: readonly Food[],
): CatalogAvailability & { searcher: FoodSearcher; foods: Food[] } {
  const { searcher, ...availability } = useFoodSearcher(memberFoods);
  const foods = useMemo(
    () => searcher.search(query, SEARCH_RESULT_COUNT).map(({ food }) => food),
    [searcher, query],
  );
  return { ...availability, searcher, foods };
}

/** The lists are empty until `status` is `ready`. */
export function useStarterRecipes(): CatalogAvailability & StarterRecipes {
  const { value, ...availability } = useResource(useCatalogResources().recipes);
  return { ...availability, ...(value ?? NO_STARTER_RECIPES) };
}
