export { deleteCommunityData } from './deleteCommunityData';
export { unpublishRecipes } from './publishRecipe';
