import { callPagedProcedure, callProcedure, serverApi } from '@/store';

/** A decision also changes what the moderator sees as a member. */
const DECISION_TAGS = ['Cases', 'Suspensions', 'Feed', 'Comments', 'Directory'] as const;

export const {
  useCountOpenCasesQuery,
  useDecideCaseMutation,
  useGetCaseQuery,
  useListCasesInfiniteQuery,
  useListDecisionsInfiniteQuery,
  useListSuspensionsInfiniteQuery,
  useReinstateAccountMutation,
} = serverApi.enhanceEndpoints({ addTagTypes: [...DECISION_TAGS, 'Case'] }).injectEndpoints({
  endpoints: (build) => ({
    listCases: build.infiniteQuery({
      ...callPagedProcedure((api) => api.moderation.listCases.query),
      providesTags: ['Cases'],
    }),
    countOpenCases: build.query({
      ...callProcedure((api) => api.moderation.countOpenCases.query),
      providesTags: ['Cases'],
    }),
    getCase: build.query({
      ...callProcedure((api) => api.moderation.getCase.query),
      providesTags: ['Case'],
      keepUnusedDataFor: 0,
    }),
    decideCase: build.mutation({
      ...callProcedure((api) => api.moderation.decide.mutate),
      // After a refusal the case may have changed; after a success its screen closes.
      invalidatesTags: (_, error) => (error ? ['Case', 'Cases'] : DECISION_TAGS),
    }),
    listSuspensions: build.infiniteQuery({
      ...callPagedProcedure((api) => api.moderation.listSuspensions.query),
      providesTags: ['Suspensions'],
    }),
    reinstateAccount: build.mutation({
      ...callProcedure((api) => api.moderation.reinstate.mutate),
      invalidatesTags: DECISION_TAGS,
    }),
    listDecisions: build.infiniteQuery(
      callPagedProcedure((api) => api.moderation.listDecisions.query),
    ),
  }),
});
