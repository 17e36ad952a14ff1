import {
  addLocalDays,
  type Food,
  type FoodAmount,
  type FoodEntry,
  type FoodServing,
  getDefaultAmount,
  listRecentServings,
  refreshCustomFoods,
  USUAL_HISTORY_DAY_COUNT,
} from '@sorrel/domain';
import { useMemo, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useCurrentDate } from '../calendar/calendarHooks';
import { useRecords, useRecordsInRange } from '../records/recordHooks';

export interface MemberFoods {
  isLoading: boolean;
  customFoods: Food[];
  favorites: FoodServing[];
  /** Leaves out what was logged since mount, so that logging never reorders a visible list. */
  recentEntries: FoodEntry[];
  recentServings: FoodServing[];
  /** Recent, favourite and custom foods, for `useFoodSearch`. */
  searchableFoods: Food[];
  findLastAmount: (food: Food) => FoodAmount | undefined;
  /** Returns the amount last logged, else the food's default. */
  getUsualAmount: (food: Food) => FoodAmount;
}

/** Returns `undefined` while loading. */
function useEntriesBeforeMount(): FoodEntry[] | undefined {
  const { clock } = useServices();
  const [mountedAt] = useState(() => clock.now());
  const currentDate = useCurrentDate();
  const startDate = addLocalDays(currentDate, 1 - USUAL_HISTORY_DAY_COUNT);
  const { records, isLoading } = useRecordsInRange('foodEntry', startDate, currentDate);
  return useMemo(() => {
    if (isLoading) return undefined;
    return records.map(({ data }) => data).filter(({ loggedAt }) => loggedAt < mountedAt);
  }, [records, isLoading, mountedAt]);
}

export function useMemberFoods(): MemberFoods {
  const entries = useEntriesBeforeMount();
  const customFoodResult = useRecords('customFood');
  const favoriteResult = useRecords('favoriteFood');

  return useMemo(() => {
    const customFoods = customFoodResult.records.map(({ data }) => data);
    const favorites = refreshCustomFoods(
      favoriteResult.records.map(({ data }) => data),
      customFoods,
    );
    const recentEntries = refreshCustomFoods(entries ?? [], customFoods);
    const recentServings = listRecentServings(recentEntries);
    const knownServings = [...recentServings, ...favorites];
    const foods = [...knownServings.map(({ food }) => food), ...customFoods];
    const findLastAmount: MemberFoods['findLastAmount'] = ({ id }) =>
      knownServings.find(({ food }) => food.id === id)?.amount;
    return {
      isLoading: !entries || customFoodResult.isLoading || favoriteResult.isLoading,
      customFoods,
      favorites,
      recentEntries,
      recentServings,
      searchableFoods: [...new Map(foods.map((food) => [food.id, food])).values()],
      findLastAmount,
      getUsualAmount: (food) => findLastAmount(food) ?? getDefaultAmount(food),
    };
  }, [entries, customFoodResult, favoriteResult]);
}
