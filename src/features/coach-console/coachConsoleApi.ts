import type { ClientSummary, LocalDate } from '@sorrel/domain';

import { callProcedure, serverApi } from '@/store';
import type { ThunkExtra } from '@/store/server/serverApi';

import { fetchClients } from './fetchClients';

/** The directory and the public profile show the coach's own edits too. */
const PROFILE_TAGS = ['CoachAccount', 'Coach', 'Directory'] as const;

const coachConsoleApi = serverApi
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
      listClients: build.query<ClientSummary[], { today: LocalDate }>({
        queryFn({ today }, queryApi) {
          const { clock } = queryApi.extra as ThunkExtra;
          const cachedClients = selectCachedClients(queryApi.getState(), today);
          const { queryFn } = callProcedure(
            (api) => () =>
              fetchClients(api.clients.list.query, { today, now: clock.now(), cachedClients }),
          );
          return queryFn(undefined, queryApi);
        },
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

function selectCachedClients(state: unknown, today: LocalDate): ClientSummary[] | undefined {
  const selectResult = coachConsoleApi.endpoints.listClients.select({ today });
  return selectResult(state as Parameters<typeof selectResult>[0]).data;
}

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
} = coachConsoleApi;
