import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../base/Stack';
import { Button } from '../buttons/Button';
import { QueryPlaceholder } from '../feedback/QueryPlaceholder';
import { ScreenList } from './ScreenList';

/** The result of an RTK Query infinite query hook. */
export interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  isFetching: boolean;
  isError: boolean;
  hasNextPage: boolean;
  refetch: (options?: { refetchCachedPages?: boolean }) => PromiseLike<unknown>;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  /** Replaces the default skeleton of rows. */
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A server list with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { currentData, isFetching, isError, hasNextPage, refetch, fetchNextPage } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => {
    // An item whose sort value changed between two requests can be on both pages.
    const pageItems = currentData?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(pageItems.map((item) => [item.id, item])).values()];
  }, [currentData]);

  // The server omits blocked authors, so a page can be empty although more pages follow.
  const needsNextPage = hasNextPage && currentData?.pages.at(-1)?.items.length === 0;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    // The list is at its top, and the default would request every loaded page in sequence.
    await refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={() => void refreshList()}
      onEndReachedThreshold={1}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListEmptyComponent={
        currentData && !hasNextPage ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={
        hasNextPage && items.length > 0 ? (
          <Column align="center">
            <Button
              variant="plain"
              label={t('actions.showMore')}
              isLoading={isFetching}
              onPress={fetchNextPage}
            />
          </Column>
        ) : null
      }
      {...listProps}
    />
  );
}
