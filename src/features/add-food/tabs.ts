import type { FunctionComponent } from 'react';

import type { AddFoodTabId, AddFoodTabProps } from '@/components/food';

import { BarcodeTab } from './barcode/BarcodeTab';
import type { TypedMealDraft } from './draft/useMealDraft';
import { PhotoTab } from './photo/capture/PhotoTab';
import { RestaurantsTab } from './restaurants/RestaurantsTab';
import { SearchTab } from './search/SearchTab';

export type TabComponents = Partial<
  Record<AddFoodTabId, FunctionComponent<AddFoodTabProps & { draft: TypedMealDraft }>>
>;

/** The tabs of this feature. Navigation passes in Recipes; `TabRow` decides the order. */
export const OWN_TABS: TabComponents = {
  photo: PhotoTab,
  search: SearchTab,
  restaurants: RestaurantsTab,
  barcode: BarcodeTab,
};
