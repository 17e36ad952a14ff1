import type { ClientSummary } from '@sorrel/domain';

import { useCurrentDate, useRefetchOnScreenFocus } from '@/store';

import { useListClientsQuery } from '../coachConsoleApi';

interface ClientsQuery {
  data?: ClientSummary[];
  isError: boolean;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export function useClients(): ClientsQuery {
  const query = useListClientsQuery(
    { today: useCurrentDate() },
    { refetchOnMountOrArgChange: true },
  );
  useRefetchOnScreenFocus(query.refetch);
  return query;
}
