import { useNavigation } from '@react-navigation/native';
import type { PublishedRecipe } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, EmptyState, PagedList } from '@/components';
import { SuspensionBanner, useIsSuspended } from '@/components/safety';
import { useIsOnline } from '@/services/network/useIsOnline';
import { spacing } from '@/theme';

import { useFeed } from '../hooks/useFeed';
import { useOpenRecipe } from '../hooks/useOpenRecipe';
import { FeedCard, FeedSkeleton } from './FeedCard';
import { FeedFilters } from './FeedFilters';
import { RecipeMenu } from './RecipeMenu';

export function ShareRecipeButton(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      size="small"
      icon={Plus}
      label={t('share')}
      onPress={() => navigation.navigate('SharedRecipes')}
    />
  );
}

function EmptyFeed({ onClearFilters }: { onClearFilters?: () => void }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const shareAction = { label: t('share'), onPress: () => navigation.navigate('SharedRecipes') };
  return (
    <EmptyState
      illustration="shallow_pan_of_food"
      title={t(onClearFilters ? 'feed.noMatchTitle' : 'feed.emptyTitle')}
      message={t(onClearFilters ? 'feed.noMatchMessage' : 'feed.emptyMessage')}
      action={
        onClearFilters ? { label: t('feed.clearFilters'), onPress: onClearFilters } : shareAction
      }
      secondaryAction={onClearFilters && shareAction}
    />
  );
}

export function CommunityFeed(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { query, selection, setSelection } = useFeed();
  const openRecipe = useOpenRecipe();
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const [menuRecipe, setMenuRecipe] = useState<PublishedRecipe>();
  const { sort, cuisine, fitsDiet } = selection;
  const isFiltered = cuisine !== undefined || fitsDiet;
  const isStale = isOnline && query.isError && !query.isFetching && query.currentData !== undefined;
  const retryAction = { label: t('common:actions.retry'), onPress: query.refetch };

  return (
    <>
      <FeedFilters selection={selection} onChange={setSelection} />
      <PagedList
        // Another filter starts at the top.
        key={JSON.stringify(selection)}
        query={query}
        renderItem={({ item }) => (
          <FeedCard published={item} onOpen={openRecipe} onMenuPress={setMenuRecipe} />
        )}
        skeleton={<FeedSkeleton />}
        emptyState={
          <EmptyFeed onClearFilters={isFiltered ? () => setSelection({ sort }) : undefined} />
        }
        ListHeaderComponent={
          isStale || isSuspended ? (
            <Column style={styles.banners}>
              <SuspensionBanner />
              {isStale && <Banner message={t('feed.refreshFailed')} action={retryAction} />}
            </Column>
          ) : null
        }
      />
      <RecipeMenu published={menuRecipe} onClose={() => setMenuRecipe(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({ banners: { marginBottom: spacing.md } });
