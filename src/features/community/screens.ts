import { BlockedPeopleScreen } from './screens/BlockedPeopleScreen';
import { CommunityRecipeScreen } from './screens/CommunityRecipeScreen';
import { RecipeCommentsScreen } from './screens/RecipeCommentsScreen';
import { SharedRecipesScreen } from './screens/SharedRecipesScreen';
import { ShareRecipeScreen } from './screens/ShareRecipeScreen';

export const communityScreens = {
  BlockedPeople: BlockedPeopleScreen,
  CommunityRecipe: CommunityRecipeScreen,
  RecipeComments: RecipeCommentsScreen,
  SharedRecipes: SharedRecipesScreen,
  ShareRecipe: ShareRecipeScreen,
};
