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

import { useCurrentDate } from '../calendar/calendarHooks';
import { useRecords, useRecordsInRange } from '../records/recordHooks';

export interface MemberFoods {
  isLoading: boolean;
  customFoods: Food[];
  favorites: FoodServing[];
  /** The recent diary as it was at mount, so that logging never moves a row under the thumb. */
  recentEntries: FoodEntry[];
  recentServings: FoodServing[];
  /** Recent, favourite and custom foods, for `useFoodSearch`. */
  searchableFoods: Food[];
  findLastAmount: (food: Food) => FoodAmount | undefined;
  /** Returns the amount last logged, else the food's default. */
  getUsualAmount: (food: Food) => FoodAmount;
}

function useRecentEntriesAtMount(): FoodEntry[] | undefined {
  const currentDate = useCurrentDate();
  const startDate = addLocalDays(currentDate, 1 - USUAL_HISTORY_DAY_COUNT);
  const { records, isLoading } = useRecordsInRange('foodEntry', startDate, currentDate);
  const [entries, setEntries] = useState<FoodEntry[]>();
  if (!entries && !isLoading) setEntries(records.map(({ data }) => data));
  return entries;
}

export function useMemberFoods(): MemberFoods {
  const entries = useRecentEntriesAtMount();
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
