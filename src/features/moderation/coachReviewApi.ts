import { callPagedProcedure, callProcedure, serverApi } from '@/store';

export const {
  useListCoachAccountsInfiniteQuery,
  useCountPendingCoachesQuery,
  useDecideCoachMutation,
} = serverApi.enhanceEndpoints({ addTagTypes: ['CoachReview', 'Directory'] }).injectEndpoints({
  endpoints: (build) => ({
    listCoachAccounts: build.infiniteQuery({
      ...callPagedProcedure((api) => api.coachReview.list.query),
      providesTags: ['CoachReview'],
    }),
    countPendingCoaches: build.query({
      ...callProcedure((api) => api.coachReview.countPending.query),
      providesTags: ['CoachReview'],
    }),
    decideCoach: build.mutation({
      ...callProcedure((api) => api.coachReview.decide.mutate),
      invalidatesTags: ['CoachReview', 'Directory'],
    }),
  }),
});
