import { useNavigation } from '@react-navigation/native';
import type { PublishedRecipe } from '@sorrel/domain';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryPlaceholder, Screen } from '@/components';
import { getApiFailure } from '@/store';

import { useGetPublishedRecipeQuery } from '../communityApi';

interface PublishedRecipeLoaderProps {
  recipeId: string;
  Content: ComponentType<{ published: PublishedRecipe }>;
}

/** Renders the screen `Content`, or a screen for a recipe that is loading, failed or gone. */
export function PublishedRecipeLoader({
  recipeId,
  Content,
}: PublishedRecipeLoaderProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const query = useGetPublishedRecipeQuery({ recipeId }, { refetchOnMountOrArgChange: true });
  const isUnavailable = getApiFailure(query.error).reason === 'recipe_unavailable';
  if (query.currentData && !isUnavailable) return <Content published={query.currentData} />;

  const openFeed = (): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'Connect', params: { pane: 'community' } },
      { pop: true },
    );
  return (
    <Screen title={t('recipe.title')}>
      {isUnavailable ? (
        <EmptyState
          illustration="fork_and_knife_with_plate"
          title={t('recipe.unavailableTitle')}
          message={t('recipe.unavailableMessage')}
          action={{ label: t('recipe.browse'), onPress: openFeed }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
