import { useNavigation } from '@react-navigation/native';
import { calculateRecipeNutrients, type OwnRecipeSummary } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  EmptyState,
  FoodTile,
  ListRow,
  QueryPlaceholder,
  Screen,
  ScreenBody,
  ScreenCardList,
} from '@/components';
import { formatKcal } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import { type MemberRecord, useRecords } from '@/store';
import { useRecipePhotoUri } from '@/store/plans';

import { useListOwnRecipesQuery } from '../communityApi';

interface SharedRecipeRowProps {
  summary: OwnRecipeSummary;
  source: MemberRecord<'ownRecipe'> | undefined;
}

function SharedRecipeRow({ summary, source }: SharedRecipeRowProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { photoHost } = useServices();
  const { id, title, illustration, photoId, likeCount, commentCount, moderationStatus } = summary;
  const isOutdated = source !== undefined && source.updatedAt > summary.updatedAt;
  return (
    <ListRow
      leading={
        <FoodTile
          illustration={illustration}
          photoUri={photoId && photoHost.getPhotoUri(photoId, 'thumbnail')}
        />
      }
      title={title}
      subtitle={`${t('card.likes', { count: likeCount })} · ${t('card.comments', { count: commentCount })}`}
      onPress={() => navigation.navigate('CommunityRecipe', { recipeId: id })}
    >
      {moderationStatus === 'clear' ? (
        isOutdated && <Badge tone="neutral" label={t('status.outdated')} />
      ) : (
        <Badge
          tone={moderationStatus === 'removed' ? 'danger' : 'warning'}
          label={t(`status.${moderationStatus}.label`)}
        />
      )}
    </ListRow>
  );
}

function PrivateRecipeRow({
  record: { id, data },
}: {
  record: MemberRecord<'ownRecipe'>;
}): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const photoUri = useRecipePhotoUri(data);
  return (
    <ListRow
      leading={<FoodTile illustration={data.illustration} photoUri={photoUri} />}
      title={data.title}
      subtitle={t('own.kcalPerServing', { kcal: formatKcal(calculateRecipeNutrients(data).kcal) })}
      accessory={<Badge label={t('own.share')} />}
      onPress={() => navigation.navigate('ShareRecipe', { recipeId: id })}
    />
  );
}

function OwnRecipes({ summaries }: { summaries: OwnRecipeSummary[] }): ReactElement | null {
  const { t } = useTranslation('community');
  const { records, isLoading } = useRecords('ownRecipe');
  const privateRecords = records
    .filter(({ id }) => !summaries.some(({ sourceRecipeId }) => sourceRecipeId === id))
    .sort((first, second) => second.updatedAt - first.updatedAt);
  if (isLoading) return null;
  if (summaries.length + records.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="cooking"
          title={t('own.emptyTitle')}
          message={t('own.emptyMessage')}
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenCardList<OwnRecipeSummary | MemberRecord<'ownRecipe'>>
      sections={[
        { title: t('own.shared'), items: summaries },
        { title: t('own.private'), items: privateRecords },
      ]}
      getKey={({ id }) => id}
      renderItem={(item) =>
        'data' in item ? (
          <PrivateRecipeRow record={item} />
        ) : (
          <SharedRecipeRow
            summary={item}
            source={records.find(({ id }) => id === item.sourceRecipeId)}
          />
        )
      }
    />
  );
}

export function SharedRecipesScreen(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const query = useListOwnRecipesQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      title={t('yourRecipes')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('own.write')}
          onPress={() => navigation.navigate('RecipeEditor', { isForSharing: true })}
        />
      }
    >
      {query.data ? (
        <OwnRecipes summaries={query.data} />
      ) : (
        <ScreenBody>
          <QueryPlaceholder query={query} />
        </ScreenBody>
      )}
    </Screen>
  );
}
