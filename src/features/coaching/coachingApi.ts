import { callPagedProcedure, callProcedure, serverApi } from '@/store';

/** `AssignedPlans` belongs to the store: it is listed because a subscription unlocks those plans. */
const SUBSCRIPTION_TAGS = ['Threads', 'Chat', 'Coach', 'AssignedPlans'] as const;

export const coachingApi = serverApi
  .enhanceEndpoints({ addTagTypes: [...SUBSCRIPTION_TAGS, 'Directory'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listCoaches: build.infiniteQuery({
        ...callPagedProcedure((api) => api.coaches.list.query),
        providesTags: ['Directory'],
      }),
      getCoach: build.query({
        ...callProcedure((api) => api.coaches.get.query),
        providesTags: ['Coach'],
      }),
      rateCoach: build.mutation({
        ...callProcedure((api) => api.coaches.rate.mutate),
        invalidatesTags: ['Coach', 'Directory', 'Threads'],
      }),
      listSubscriptions: build.query({
        ...callProcedure((api) => api.subscriptions.list.query),
        providesTags: ['Threads'],
      }),
      listThreads: build.infiniteQuery({
        ...callPagedProcedure((api) => api.chat.listThreads.query),
        providesTags: ['Threads'],
      }),
      checkPurchase: build.mutation({
        ...callProcedure((api) => api.subscriptions.checkPurchase.query),
        invalidatesTags: (_, error) => (error?.kind === 'final' ? SUBSCRIPTION_TAGS : []),
      }),
      startFreePlan: build.mutation({
        ...callProcedure((api) => api.subscriptions.startFreePlan.mutate),
        invalidatesTags: SUBSCRIPTION_TAGS,
      }),
      mirrorEntitlement: build.mutation({
        ...callProcedure((api) => api.subscriptions.mirrorEntitlement.mutate),
        invalidatesTags: SUBSCRIPTION_TAGS,
      }),
      cancelFreePlan: build.mutation({
        ...callProcedure((api) => api.subscriptions.cancelFreePlan.mutate),
        invalidatesTags: ['Threads'],
      }),
      setDiarySharing: build.mutation({
        ...callProcedure((api) => api.subscriptions.setDiarySharing.mutate),
        invalidatesTags: ['Threads'],
      }),
    }),
  });

export const {
  useListCoachesInfiniteQuery,
  useGetCoachQuery,
  useRateCoachMutation,
  useListSubscriptionsQuery,
  useListThreadsInfiniteQuery,
  useCheckPurchaseMutation,
  useStartFreePlanMutation,
  useMirrorEntitlementMutation,
  useCancelFreePlanMutation,
  useSetDiarySharingMutation,
} = coachingApi;
