import {
  addLocalDays,
  findUsualFoods,
  findUsualMeals,
  getRangeStart,
  type LocalDate,
  type MealSlot,
  refreshCustomFoods,
  USUAL_HISTORY_DAY_COUNT,
  type UsualChoice,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useRecords, useRecordsInRange } from '@/store';

const MAX_MEAL_COUNT = 1;
const MAX_FOOD_COUNT = 6;

/**
 * Returns the usual meal and foods of `slot`, and none while loading. It reads only the days before
 * `date`, so that logging to `date` neither reorders nor recomputes them.
 */
export function useUsualChoices(date: LocalDate, slot: MealSlot): UsualChoice[] {
  const startDate = getRangeStart(date, USUAL_HISTORY_DAY_COUNT);
  const history = useRecordsInRange('foodEntry', startDate, addLocalDays(date, -1));
  const customFoods = useRecords('customFood');
  return useMemo(() => {
    if (history.isLoading || customFoods.isLoading) return [];
    const entries = refreshCustomFoods(
      history.records.map(({ data }) => data),
      customFoods.records.map(({ data }) => data),
    );
    return [
      ...findUsualMeals(entries, slot, date).slice(0, MAX_MEAL_COUNT),
      ...findUsualFoods(entries, slot, date).slice(0, MAX_FOOD_COUNT),
    ];
  }, [history, customFoods, slot, date]);
}
