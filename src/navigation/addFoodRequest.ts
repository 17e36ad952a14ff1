import type { MealSlot } from '@sorrel/domain';
import { createContext, use } from 'react';

export interface AddFoodRequest {
  /** When absent, the sheet chooses a slot from the time of day. */
  slot?: MealSlot;
}

type OpenAddFood = (request: AddFoodRequest) => void;

export const OpenAddFoodContext = createContext<OpenAddFood | null>(null);

export function useOpenAddFood(): OpenAddFood {
  const openAddFood = use(OpenAddFoodContext);
  if (!openAddFood) throw new Error('useOpenAddFood requires a MemberShell');
  return openAddFood;
}
