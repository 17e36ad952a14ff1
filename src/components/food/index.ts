export type * from './addFoodTab';
export { AmountSheet } from './AmountSheet';
export { CatalogNotice } from './CatalogNotice';
export { FavoriteButton } from './FavoriteButton';
export { FoodPickerSheet } from './FoodPickerSheet';
export { FoodRow } from './FoodRow';
export { FoodSearchPane, type FoodSearchResult } from './FoodSearchPane';
export { SheetScrollView, useSheetContentStyle } from './SheetScrollView';
export { useLogMeal } from './useLogMeal';
