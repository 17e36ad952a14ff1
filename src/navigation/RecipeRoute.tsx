import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type RecipeParams, RecipeScreen } from '@/features/recipes/screens/RecipeScreen';

export function RecipeRoute({ route }: StaticScreenProps<RecipeParams>): ReactElement {
  const navigation = useNavigation();
  return (
    <RecipeScreen
      {...route.params}
      onShare={(recipeId) => navigation.navigate('ShareRecipe', { recipeId })}
    />
  );
}
