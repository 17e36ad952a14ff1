import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type PublishedRecipe, toLocalDate } from '@sorrel/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, IconButton, Row, Screen, Text } from '@/components';
import { RecipeActions, RecipeBody, RecipeHero, SaveRecipeButton } from '@/components/recipes';
import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';

import { LatestComments } from '../components/LatestComments';
import { ModerationBanner } from '../components/ModerationBanner';
import { PublishedRecipeLoader } from '../components/PublishedRecipeLoader';
import { RecipeMenu } from '../components/RecipeMenu';
import { RecipeReactions } from '../components/RecipeReactions';

function CommunityRecipe({ published }: { published: PublishedRecipe }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { photoHost } = useServices();
  const { id: recipeId, author, recipe, photoId, publishedAt } = published;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwn = published.sourceRecipeId !== undefined;
  const openComments = (): void => navigation.navigate('RecipeComments', { recipeId });

  return (
    <Screen
      headerActions={
        <>
          {!isOwn && <SaveRecipeButton recipe={recipe} />}
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      footer={<RecipeActions recipe={recipe} />}
    >
      <ModerationBanner status={published.moderationStatus} />
      <RecipeHero recipe={recipe} photoUri={photoId && photoHost.getPhotoUri(photoId, 'full')} />
      <Row gap="md">
        <Avatar name={author.name} size={36} />
        <Column flex={1} gap="none">
          <Text variant="rowTitle" numberOfLines={1}>
            {author.name}
          </Text>
          <Text variant="supporting">
            {t('recipe.sharedOn', { date: formatDate(toLocalDate(publishedAt), 'short') })}
          </Text>
        </Column>
        <RecipeReactions published={published} onCommentsPress={openComments} />
      </Row>
      <RecipeBody recipe={recipe} />
      {published.hasAuthorNutrients && (
        <Text variant="supporting">{t('recipe.authorNutrients')}</Text>
      )}
      <LatestComments published={published} onOpenAll={openComments} />
      <RecipeMenu
        published={isMenuOpen ? published : undefined}
        onClose={() => setIsMenuOpen(false)}
        onUnavailable={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}

export function CommunityRecipeScreen({
  route,
}: StaticScreenProps<{ recipeId: string }>): ReactElement {
  return <PublishedRecipeLoader recipeId={route.params.recipeId} Content={CommunityRecipe} />;
}
