import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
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
  refetch: () => PromiseLike<unknown>;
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
  const { currentData, isFetching, hasNextPage, refetch, fetchNextPage } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => {
    // An item whose sort value changed between two requests can be on both pages.
    const pageItems = currentData?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(pageItems.map((item) => [item.id, item])).values()];
  }, [currentData]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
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
        currentData ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        hasNextPage && currentData ? (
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
