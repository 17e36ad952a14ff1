import { callProcedure, serverApi } from '@/store';

/** The directory and the public profile show the coach's own edits too. */
const PROFILE_TAGS = ['CoachAccount', 'Coach', 'Directory'] as const;

export const {
  useGetCoachAccountQuery,
  useSubmitApplicationMutation,
  useUpdateCoachProfileMutation,
  useSetCoachPhotoMutation,
  useSaveCoachPlanMutation,
  useSetCoachPlanActiveMutation,
  useListClientsQuery,
  useGetClientQuery,
  useGetClientDiaryDayQuery,
  useSaveClientNoteMutation,
  useGetClientMealPlanQuery,
  useAssignMealPlanMutation,
} = serverApi
  .enhanceEndpoints({
    addTagTypes: [...PROFILE_TAGS, 'Client', 'Clients', 'ClientMealPlan', 'Threads'],
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getCoachAccount: build.query({
        ...callProcedure((api) => api.coachAccount.get.query),
        providesTags: ['CoachAccount'],
      }),
      submitApplication: build.mutation({
        ...callProcedure((api) => api.coachAccount.submitApplication.mutate),
        invalidatesTags: ['CoachAccount'],
      }),
      updateCoachProfile: build.mutation({
        ...callProcedure((api) => api.coachAccount.updateProfile.mutate),
        invalidatesTags: PROFILE_TAGS,
      }),
      setCoachPhoto: build.mutation({
        ...callProcedure((api) => api.coachAccount.setPhoto.mutate),
        invalidatesTags: PROFILE_TAGS,
      }),
      saveCoachPlan: build.mutation({
        ...callProcedure((api) => api.coachAccount.savePlan.mutate),
        invalidatesTags: PROFILE_TAGS,
      }),
      setCoachPlanActive: build.mutation({
        ...callProcedure((api) => api.coachAccount.setPlanActive.mutate),
        invalidatesTags: PROFILE_TAGS,
      }),
      listClients: build.query({
        ...callProcedure((api) => api.clients.list.query),
        providesTags: ['Clients'],
      }),
      // A client's data is dropped with its screen, because the member can revoke access.
      getClient: build.query({
        ...callProcedure((api) => api.clients.get.query),
        providesTags: ['Client'],
        keepUnusedDataFor: 0,
      }),
      getClientDiaryDay: build.query({
        ...callProcedure((api) => api.clients.getDiaryDay.query),
        keepUnusedDataFor: 0,
      }),
      saveClientNote: build.mutation({
        ...callProcedure((api) => api.clients.saveNote.mutate),
        invalidatesTags: ['Client'],
      }),
      getClientMealPlan: build.query({
        ...callProcedure((api) => api.assignedPlans.getForClient.query),
        providesTags: ['ClientMealPlan'],
      }),
      assignMealPlan: build.mutation({
        ...callProcedure((api) => api.assignedPlans.assign.mutate),
        invalidatesTags: ['ClientMealPlan', 'Threads'],
      }),
    }),
  });
