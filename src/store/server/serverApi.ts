import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type ApiFailure, getApiFailure } from '@/services/api/apiFailure';
import type { ApiClient } from '@/services/api/createApiClient';
import type { Clock } from '@/services/clock/Clock';
import type { FileStorage } from '@/services/fileStorage/FileStorage';

export interface ThunkExtra {
  api: ApiClient;
  clock: Clock;
  fileStorage: FileStorage;
}

/** The cache of server-first data. Each feature injects its own endpoints. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

type ProcedureSelector<Input, Output> = (
  api: ApiClient,
  fileStorage: FileStorage,
) => (input: Input) => Promise<Output>;
type QueryFunction<Argument, Output> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Output } | { error: ApiFailure }>;

/** tRPC types the result of a void procedure as `never`, which RTK Query's types reject. */
type ProcedureResult<Output> = [Output] extends [never] ? null : Output;

/** Returns the part of a query or mutation definition that calls one tRPC procedure. */
export function callProcedure<Input, Output>(
  selectProcedure: ProcedureSelector<Input, Output>,
): { queryFn: QueryFunction<Input, ProcedureResult<Output>> } {
  return {
    async queryFn(input, { extra }) {
      try {
        const { api, fileStorage } = extra as ThunkExtra;
        const output = await selectProcedure(api, fileStorage)(input);
        // RTK Query reports `data: undefined`, the result of a void procedure, as a mistake.
        return { data: (output ?? null) as ProcedureResult<Output> };
      } catch (error) {
        return { error: getApiFailure(error) };
      }
    },
  };
}

interface Page {
  nextCursor: string | null;
}

interface PagedDefinition<Input, Output> {
  infiniteQueryOptions: {
    initialPageParam: string | null;
    getNextPageParam: (lastPage: Output) => string | null;
  };
  queryFn: QueryFunction<{ queryArg: Omit<Input, 'cursor'>; pageParam: string | null }, Output>;
}

/** Returns an infinite query definition for a procedure that takes `cursor`. */
export function callPagedProcedure<Input extends { cursor?: string | null }, Output extends Page>(
  selectProcedure: ProcedureSelector<Input, Output>,
): PagedDefinition<Input, Output> {
  const queryFn = callProcedure(selectProcedure).queryFn as QueryFunction<Input, Output>;
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    queryFn: ({ queryArg, pageParam }, queryApi) =>
      queryFn({ ...queryArg, cursor: pageParam ?? undefined } as Input, queryApi),
  };
}
