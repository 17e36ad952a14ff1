import { useIsFocused } from '@react-navigation/native';
import {
  FEED_PAGE_SIZE,
  type FeedFilter,
  feedFilterSchema,
  type PublishedRecipe,
  publishedRecipeSchema,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import type { PagedQuery } from '@/components';
import { defineDeviceState, useDeviceState, useProfile, useRefetchOnScreenFocus } from '@/store';

import { useListFeedInfiniteQuery } from '../communityApi';

/** A page of longer recipes would exceed the limit of a device state. */
const MAX_SAVED_RECIPE_LENGTH = 280_000 / FEED_PAGE_SIZE;
const FEED_MAX_AGE_SECONDS = 60;
/** Long enough that going back from a recipe rarely reorders the feed. */
const MIN_REFETCH_INTERVAL_MS = 30 * millisecondsInMinute;

const selectionSchema = feedFilterSchema
  .pick({ sort: true, cuisine: true })
  .extend({ fitsDiet: z.boolean().optional() });
export type FeedSelection = z.infer<typeof selectionSchema>;

const selectionState = defineDeviceState('feedSelection', selectionSchema, { sort: 'newest' });
const savedPageState = defineDeviceState(
  'feedPage',
  z.object({ filterKey: z.string(), items: z.array(publishedRecipeSchema) }).nullable(),
  null,
);

interface Feed {
  /** Until the server's pages arrive, its data is the first page as this phone last saw it. */
  query: PagedQuery<PublishedRecipe>;
  selection: FeedSelection;
  setSelection: (selection: FeedSelection) => void;
}

export function useFeed(): Feed {
  const { restrictions } = useProfile();
  const [storedSelection, setSelection, isSelectionLoaded] = useDeviceState(selectionState);
  const [savedPage, setSavedPage] = useDeviceState(savedPageState);
  const { sort, cuisine } = storedSelection;
  // The member can remove every restriction after selecting the diet filter.
  const fitsDiet = restrictions.length > 0 && storedSelection.fitsDiet;
  const selection = { sort, cuisine, fitsDiet };
  const filter: FeedFilter = { sort, cuisine, restrictions: fitsDiet ? restrictions : [] };
  const filterKey = JSON.stringify(filter);
  const query = useListFeedInfiniteQuery(filter, {
    skip: !isSelectionLoaded,
    refetchOnMountOrArgChange: FEED_MAX_AGE_SECONDS,
    // The tab stays mounted, and would reload every page at each return to the foreground.
    refetchOnFocus: useIsFocused(),
  });
  useRefetchOnScreenFocus(query.refetch, MIN_REFETCH_INTERVAL_MS);
  const { currentData } = query;
  const firstItems = currentData?.pages[0]?.items;

  useEffect(() => {
    if (!firstItems) return;
    const items = firstItems.filter(
      (item) => JSON.stringify(item).length <= MAX_SAVED_RECIPE_LENGTH,
    );
    setSavedPage({ filterKey, items });
  }, [filterKey, firstItems, setSavedPage]);

  const savedData = useMemo(
    () =>
      savedPage?.filterKey === filterKey && savedPage.items.length > 0
        ? { pages: [savedPage] }
        : undefined,
    [savedPage, filterKey],
  );
  return { query: { ...query, currentData: currentData ?? savedData }, selection, setSelection };
}
