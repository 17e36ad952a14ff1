import { type Cuisine, CUISINES, MEAL_SLOTS, type MealSlot } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import type { Option } from './option';

export function useSlotOptions(): Option<MealSlot>[] {
  const { t } = useTranslation();
  return MEAL_SLOTS.map((value) => ({ value, label: t(`slots.${value}`) }));
}

export function useCuisineOptions(): Option<Cuisine>[] {
  const { t } = useTranslation();
  return CUISINES.map((value) => ({ value, label: t(`cuisines.${value}`) }));
}
