import type { MealSlot } from '@sorrel/domain';
import { createContext, use } from 'react';

import type { AddFoodTabId } from '@/components/food';

export interface AddFoodRequest {
  /** When absent, the sheet chooses a slot from the time of day. */
  slot?: MealSlot;
  /** Defaults to Search. */
  tab?: AddFoodTabId;
}

type OpenAddFood = (request: AddFoodRequest) => void;

export const OpenAddFoodContext = createContext<OpenAddFood | null>(null);

export function useOpenAddFood(): OpenAddFood {
  const openAddFood = use(OpenAddFoodContext);
  if (!openAddFood) throw new Error('useOpenAddFood requires a MemberShell');
  return openAddFood;
}
