import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { calculateRecipeNutrients, type OwnRecipe, publishableRecipeSchema } from '@sorrel/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  FailureBanner,
  IconButton,
  ListGroup,
  ListRow,
  MacroChips,
  RecipeArtwork,
  Screen,
  Text,
} from '@/components';
import { SuspensionBanner, useIsSuspended } from '@/components/safety';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/store';
import { useRecipePhotoUri } from '@/store/plans';
import { spacing } from '@/theme';

import { useListOwnRecipesQuery } from '../communityApi';
import { ModerationBanner } from '../components/ModerationBanner';
import { usePublishRecipe } from '../hooks/usePublishRecipe';

function SharingFacts({ hasPhoto }: { hasPhoto: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={UserRound}
        title={t('publish.nameTitle')}
        subtitle={t('publish.nameMessage')}
      />
      <ListRow
        icon={Calculator}
        title={t('publish.nutritionTitle')}
        subtitle={t('publish.nutritionMessage')}
      />
      {hasPhoto && (
        <ListRow
          icon={MapPinOff}
          title={t('publish.photoTitle')}
          subtitle={t('publish.photoMessage')}
        />
      )}
      <ListRow
        icon={HeartHandshake}
        title={t('publish.rules')}
        subtitle={t('publish.rulesMessage')}
        onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
      />
    </ListGroup>
  );
}

function ShareRecipe({ recipe }: { recipe: OwnRecipe }): ReactElement {
  const { t } = useTranslation(['community', 'safety']);
  const { data: summaries } = useListOwnRecipesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const navigation = useNavigation();
  const { photoHost } = useServices();
  const isSuspended = useIsSuspended();
  const localPhotoUri = useRecipePhotoUri(recipe);
  const { publishRecipe, blockedWord, error } = usePublishRecipe();
  const summary = summaries?.find(({ sourceRecipeId }) => sourceRecipeId === recipe.id);
  const keptPhotoId = recipe.photoFileName && summary?.photoId;
  const photoUri = localPhotoUri ?? (keptPhotoId && photoHost.getPhotoUri(keptPhotoId, 'full'));
  const isPublishable = publishableRecipeSchema.safeParse(recipe).success;
  const editAction = {
    label: t('publish.edit'),
    onPress: () => navigation.navigate('RecipeEditor', { recipe }),
  };
  return (
    <Screen
      title={t(summary ? 'publish.updateTitle' : 'publish.title')}
      headerActions={<IconButton icon={Pencil} {...editAction} />}
      footer={
        <>
          {!isPublishable && (
            <Banner tone="warning" message={t('publish.needsStep')} action={editAction} />
          )}
          {blockedWord !== undefined && (
            <Banner
              tone="warning"
              message={t('safety:blockedWord', { word: blockedWord })}
              action={editAction}
            />
          )}
          <FailureBanner error={error} />
          <Button
            label={t(summary ? 'publish.updateAction' : 'publish.action')}
            isDisabled={!isPublishable || isSuspended || summary?.moderationStatus === 'removed'}
            onPress={() => publishRecipe(recipe, summary !== undefined)}
          />
        </>
      }
    >
      <SuspensionBanner />
      {summary && <ModerationBanner status={summary.moderationStatus} />}
      <Card isFlush>
        <RecipeArtwork recipe={recipe} photoUri={photoUri} />
        <Column gap="sm" style={styles.preview}>
          <Text variant="heading">{recipe.title}</Text>
          <MacroChips nutrients={calculateRecipeNutrients(recipe)} showsKcal />
        </Column>
      </Card>
      <SharingFacts hasPhoto={photoUri !== undefined} />
    </Screen>
  );
}

export function ShareRecipeScreen({
  route,
}: StaticScreenProps<{ recipeId: string }>): ReactElement {
  const { t } = useTranslation('community');
  const { records, isLoading } = useRecords('ownRecipe');
  const record = records.find(({ id }) => id === route.params.recipeId);
  // The key clears the refusal of an earlier version after an edit.
  if (record) return <ShareRecipe key={record.updatedAt} recipe={record.data} />;
  return (
    <Screen title={t('publish.title')}>
      {!isLoading && (
        <EmptyState
          illustration="cooking"
          title={t('publish.missingTitle')}
          message={t('publish.missingMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { padding: spacing.lg } });
