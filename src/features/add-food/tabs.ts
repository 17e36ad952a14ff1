import type { FunctionComponent } from 'react';

import type { AddFoodTabId, AddFoodTabProps } from '@/components/food';

import type { TypedMealDraft } from './draft/useMealDraft';
import { RestaurantsTab } from './restaurants/RestaurantsTab';
import { SearchTab } from './search/SearchTab';

export type TabComponents = Partial<
  Record<AddFoodTabId, FunctionComponent<AddFoodTabProps & { draft: TypedMealDraft }>>
>;

/** The tabs of this feature. Navigation passes in Recipes; `TabRow` decides the order. */
export const OWN_TABS: TabComponents = {
  search: SearchTab,
  restaurants: RestaurantsTab,
};
