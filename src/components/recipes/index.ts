export { formatShoppingAmount, formatShoppingUnit } from './formatShoppingAmount';
export { RecipeActions } from './RecipeActions';
export { RecipeBody } from './RecipeBody';
export { isDownloadBlocked, RecipeDownloadBanner } from './RecipeDownloadBanner';
export { RecipeHero } from './RecipeHero';
export { SaveRecipeButton, useSaveRecipeAction } from './SaveRecipeButton';
export { useUnitSystem } from './useUnitSystem';
