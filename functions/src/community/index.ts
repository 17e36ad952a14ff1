export { deleteCommunityData } from './deleteCommunityData';
export { exportCommunityData } from './exportCommunityData';
export { unpublishRecipes } from './publishRecipe';
