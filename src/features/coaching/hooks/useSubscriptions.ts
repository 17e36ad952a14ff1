import type { ChatThread } from '@sorrel/domain';

import { useRefetchOnScreenFocus } from '@/store';

import { useListSubscriptionsQuery } from '../coachingApi';

interface SubscriptionsQuery {
  data?: ChatThread[];
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The member's subscriptions with their unread counts, refreshed whenever the screen is shown. */
export function useSubscriptions(): SubscriptionsQuery {
  const query = useListSubscriptionsQuery(undefined, { refetchOnMountOrArgChange: true });
  useRefetchOnScreenFocus(query.refetch);
  return query;
}
