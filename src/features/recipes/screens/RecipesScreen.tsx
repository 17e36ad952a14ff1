import { useNavigation } from '@react-navigation/native';
import { MAX_SEARCH_QUERY_LENGTH, type OwnRecipe } from '@sorrel/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Screen, SearchField, SegmentedControl } from '@/components';
import { isDownloadBlocked, RecipeDownloadBanner } from '@/components/recipes';
import { useProfile } from '@/store';
import { useRecipeLibrary } from '@/store/plans';

import { RecipeFilterBar } from '../components/RecipeFilterBar';
import { RecipeGrid } from '../components/RecipeGrid';
import { filterRecipes, type RecipeFilters } from '../filterRecipes';
import { useRankedRecipes } from '../hooks/useRankedRecipes';

const COLLECTION_IDS = ['all', 'saved', 'own'] as const;

export function RecipesScreen(): ReactElement {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { restrictions } = useProfile();
  const { ownRecipes, savedRecipes, status, retryDownload } = useRecipeLibrary();
  const rankedRecipes = useRankedRecipes();
  const [collectionId, setCollectionId] = useState<(typeof COLLECTION_IDS)[number]>('all');
  const [filters, setFilters] = useState<RecipeFilters>({ query: '', restrictions });
  const deferredFilters = useDeferredValue(filters);
  const collection = { all: rankedRecipes, saved: savedRecipes, own: ownRecipes }[collectionId];
  const recipes = useMemo(
    () => filterRecipes<OwnRecipe>(collection, deferredFilters),
    [collection, deferredFilters],
  );
  const createAction = {
    label: t('library.create'),
    onPress: () => navigation.navigate('RecipeEditor'),
  };

  function selectCollection(nextCollectionId: typeof collectionId): void {
    setCollectionId(nextCollectionId);
    // A filter that is on by default must not hide a recipe that the member saved or wrote.
    setFilters({
      query: filters.query,
      restrictions: nextCollectionId === 'all' ? restrictions : undefined,
    });
  }

  function renderEmptyState(): ReactElement | null {
    if (collection.length > 0) {
      return (
        <EmptyState
          illustration="carrot"
          title={t('library.noMatchTitle')}
          message={t('library.noMatchMessage')}
          action={{ label: t('library.clearFilters'), onPress: () => setFilters({ query: '' }) }}
        />
      );
    }
    if (collectionId === 'saved')
      return (
        <EmptyState
          icon={Bookmark}
          title={t('library.savedTitle')}
          message={t('library.savedMessage')}
        />
      );
    if (collectionId === 'own')
      return (
        <EmptyState
          illustration="pot_of_food"
          title={t('library.ownTitle')}
          message={t('library.ownMessage')}
          action={createAction}
        />
      );
    return null;
  }

  return (
    <Screen
      title={t('title')}
      headerActions={<IconButton variant="tinted" icon={Plus} {...createAction} />}
      toolbar={
        <>
          <SearchField
            label={t('library.search')}
            value={filters.query}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            onChangeText={(query) => setFilters({ ...filters, query })}
          />
          <SegmentedControl
            options={COLLECTION_IDS.map((id) => ({
              value: id,
              label: t(`library.collections.${id}`),
            }))}
            value={collectionId}
            onChange={selectCollection}
          />
        </>
      }
      isScrollable={false}
    >
      <RecipeFilterBar filters={filters} onChange={setFilters} />
      <RecipeGrid
        // A new result starts at its first row.
        key={JSON.stringify([collectionId, deferredFilters])}
        recipes={recipes}
        savedRecipes={savedRecipes}
        header={
          collectionId === 'all' ? (
            <RecipeDownloadBanner status={status} retryDownload={retryDownload} />
          ) : null
        }
        isLoading={collectionId === 'all' && status !== 'ready' && !isDownloadBlocked(status)}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
