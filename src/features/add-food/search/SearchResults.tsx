import {
  containsEveryTerm,
  capitalizeName,
  type Food,
  type FoodServing,
  MAX_FOOD_NAME_LENGTH,
} from '@sorrel/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, ListGroup, ListRow, SkeletonList } from '@/components';
import { useRestaurantChainsQuery } from '@/store/catalog';

import type { ServingActions } from '../components/AddableFoodRow';
import { ResultGroup } from './ResultGroup';
import { useBrandedSearch } from './useBrandedSearch';
import type { TextSearch } from './useTextSearch';

/** Partial matches must not push an exact restaurant or packaged food off the screen. */
const PARTIAL_ROW_COUNT = 2;

interface SearchResultsProps {
  search: TextSearch;
  actions: ServingActions;
  onCreateFood: (name: string) => void;
}

/** Foods on the phone, then restaurant and packaged foods from the server. */
export function SearchResults({ search, actions, onCreateFood }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { query, toServing, items, results, isPartial, catalog } = search;
  const branded = useBrandedSearch(query);
  const { restaurantFoods, packagedFoods } = branded;
  const { data: chains } = useRestaurantChainsQuery(undefined, {
    skip: restaurantFoods.length === 0,
  });
  const isLoading = branded.status === 'loading' || catalog.status === 'loading';
  const isEmpty = [items, results, restaurantFoods, packagedFoods].every(
    ({ length }) => length === 0,
  );
  const hasExactBrandedFood = [...restaurantFoods, ...packagedFoods].some(({ name, brand = '' }) =>
    containsEveryTerm(`${name} ${brand}`, query),
  );
  const createFood = (): void => onCreateFood(capitalizeName(query.slice(0, MAX_FOOD_NAME_LENGTH)));

  function toServings(foods: readonly Food[]): FoodServing[] {
    return foods
      .filter(({ id }) => [...items, ...results].every(({ food }) => food.id !== id))
      .map(toServing);
  }

  function describeMenu({ brand }: Food): string | undefined {
    const chain = chains?.find(({ name }) => name === brand);
    return chain && t('restaurants.itemOrigin', { brand: chain.name, year: chain.menuYear });
  }

  const resultsTitleKey = isPartial ? 'search.similarResults' : 'search.results';
  const groupProps = { query, actions };
  return (
    <>
      <ResultGroup
        {...groupProps}
        title={t(items.length > 0 ? 'search.otherResults' : resultsTitleKey)}
        collapsedRowCount={isPartial ? PARTIAL_ROW_COUNT : undefined}
        servings={isPartial && hasExactBrandedFood ? [] : results}
      />
      <ResultGroup
        {...groupProps}
        title={t('search.restaurantResults')}
        servings={toServings(restaurantFoods)}
        describeOrigin={describeMenu}
      />
      <ResultGroup
        {...groupProps}
        title={t('search.packagedResults')}
        servings={toServings(packagedFoods)}
      />
      {isLoading && <SkeletonList rowCount={isEmpty ? 3 : 1} />}
      {!isLoading && isEmpty && (
        <EmptyState
          illustration="bowl_with_spoon"
          title={t('search.noResultsTitle', { query })}
          message={t('search.noResultsMessage')}
          action={{ label: t('custom.create'), onPress: createFood }}
        />
      )}
      {branded.status === 'offline' && (
        <Banner icon={CloudOff} message={t('search.brandedOffline')} />
      )}
      {branded.status === 'failed' && (
        <Banner
          icon={CloudAlert}
          message={t('search.brandedFailed')}
          action={{ label: t('common:actions.retry'), onPress: branded.retrySearch }}
        />
      )}
      {!isLoading && !isEmpty && (
        <ListGroup>
          <ListRow
            icon={PencilLine}
            title={t('custom.create')}
            subtitle={t('search.createHint')}
            onPress={createFood}
          />
        </ListGroup>
      )}
    </>
  );
}
