import type { PublishedRecipe } from '@sorrel/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  Column,
  IconButton,
  MacroChips,
  RecipeArtwork,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '@/components';
import { formatQuantity } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import { sizes, spacing } from '@/theme';

import type { RecipeScreenName } from '../hooks/useOpenRecipe';
import { RecipeReactions } from './RecipeReactions';
import { SaveToggle } from './SaveToggle';

const AVATAR_SIZE = 28;

interface FeedCardProps {
  published: PublishedRecipe;
  onOpen: (published: PublishedRecipe, screen: RecipeScreenName) => void;
  onMenuPress: (published: PublishedRecipe) => void;
}

export const FeedCard = memo(function FeedCard({
  published,
  onOpen,
  onMenuPress,
}: FeedCardProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { photoHost } = useServices();
  const { id, author, recipe, photoId, nutrients } = published;
  const facts = [
    recipe.cuisine && t(`common:cuisines.${recipe.cuisine}`),
    recipe.minutes && formatQuantity(recipe.minutes, 'min'),
  ].filter(Boolean);
  const openRecipe = (): void => onOpen(published, 'CommunityRecipe');
  return (
    <Card isFlush>
      {/* The title is the accessible control for the same action. */}
      <Touchable aria-hidden accessible={false} onPress={openRecipe}>
        <RecipeArtwork
          recipe={recipe}
          photoUri={photoId && photoHost.getPhotoUri(photoId, 'full')}
        />
      </Touchable>
      <Column gap="xs" style={styles.body}>
        <Row gap="none" align="flex-start">
          <Touchable onPress={openRecipe} style={styles.summary}>
            <View>
              <Text variant="heading" numberOfLines={2}>
                {recipe.title}
              </Text>
              {facts.length > 0 && <Text variant="supporting">{facts.join(' · ')}</Text>}
            </View>
            <MacroChips nutrients={nutrients} showsKcal />
          </Touchable>
          <View style={styles.menu}>
            <IconButton
              variant="plain"
              icon={Ellipsis}
              label={t('card.options', { title: recipe.title })}
              onPress={() => onMenuPress(published)}
            />
          </View>
        </Row>
        <Row>
          <Avatar name={author.name} size={AVATAR_SIZE} />
          <Text color="textSecondary" numberOfLines={1} style={styles.byline}>
            {author.name}
          </Text>
          {/* The list recycles cards, and a pending like belongs to one recipe. */}
          <RecipeReactions
            key={id}
            published={published}
            onCommentsPress={() => onOpen(published, 'RecipeComments')}
          />
        </Row>
      </Column>
      {published.sourceRecipeId === undefined && <SaveToggle recipe={recipe} />}
    </Card>
  );
});

export function FeedSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible aria-busy aria-label={t('states.loading')}>
      {[0, 1].map((index) => (
        <Card key={index} isFlush>
          <Skeleton height={184} borderRadius={0} />
          <Column style={styles.skeletonBody}>
            <Skeleton width="60%" height={20} />
            <Skeleton width="75%" height={22} />
            <Skeleton width="40%" />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xs },
  summary: { flex: 1, gap: spacing.sm, minHeight: sizes.touchTarget, paddingTop: 10 },
  menu: { marginRight: -spacing.md },
  byline: { flex: 1, fontSize: 14 },
  skeletonBody: { padding: spacing.lg },
});
