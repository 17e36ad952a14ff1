import { useNavigation } from '@react-navigation/native';
import type { PublishedRecipe } from '@sorrel/domain';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { communityApi } from '../communityApi';

export type RecipeScreenName = 'CommunityRecipe' | 'RecipeComments';

/** Opens a recipe of the feed from the feed's own copy, which needs no connection. */
export function useOpenRecipe(): (published: PublishedRecipe, screen: RecipeScreenName) => void {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return useCallback(
    (published, screen) => {
      const params = { recipeId: published.id };
      dispatch(
        communityApi.util.upsertQueryEntries([
          { endpointName: 'getPublishedRecipe', arg: params, value: published },
        ]),
      );
      navigation.navigate(screen, params);
    },
    [dispatch, navigation],
  );
}
