import { callProcedure, serverApi } from './serverApi';

/** The member's role, suspension and address verification. The server enforces each of them. */
export const accountStatusApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['AccountStatus'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccountStatus: build.query({
        ...callProcedure((api) => api.accountStatus.get.query),
        providesTags: ['AccountStatus'],
      }),
    }),
  });

export const { useGetAccountStatusQuery } = accountStatusApi;
