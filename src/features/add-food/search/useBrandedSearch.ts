import {
  type BrandedSearchResults,
  MAX_SEARCH_QUERY_LENGTH,
  MIN_BRANDED_QUERY_LENGTH,
} from '@sorrel/domain';
import { skipToken } from '@reduxjs/toolkit/query';

import { useDebouncedValue } from '@/components/base/useDebouncedValue';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useBrandedSearchQuery } from '@/store/catalog';

const NO_RESULTS: BrandedSearchResults = { restaurantFoods: [], packagedFoods: [] };

export interface BrandedSearch extends BrandedSearchResults {
  status: 'loading' | 'ready' | 'offline' | 'failed';
  retrySearch: () => unknown;
}

/** Searches restaurant and packaged foods on the server, once typing has paused. */
export function useBrandedSearch(query: string): BrandedSearch {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query);

  const isSearchable =
    query.length >= MIN_BRANDED_QUERY_LENGTH && query.length <= MAX_SEARCH_QUERY_LENGTH;
  const { currentData, isError, isFetching, refetch } = useBrandedSearchQuery(
    isSearchable && isOnline && query === debouncedQuery ? query : skipToken,
  );

  function getStatus(): BrandedSearch['status'] {
    if (!isSearchable || currentData) return 'ready';
    if (!isOnline) return 'offline';
    return isError && !isFetching ? 'failed' : 'loading';
  }

  return { ...(currentData ?? NO_RESULTS), status: getStatus(), retrySearch: refetch };
}
