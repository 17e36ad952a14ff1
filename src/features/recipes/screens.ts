import { RecipeEditorScreen } from './screens/RecipeEditorScreen';
import { RecipesScreen } from './screens/RecipesScreen';

export const recipeScreens = { Recipes: RecipesScreen, RecipeEditor: RecipeEditorScreen };
