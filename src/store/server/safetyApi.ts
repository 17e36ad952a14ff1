import { callProcedure, serverApi } from './serverApi';

/** A query whose result depends on who is blocked provides the tag `Blocks`. */
export const safetyApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['Blocks', 'Feed'] })
  .injectEndpoints({
    endpoints: (build) => ({
      createReport: build.mutation({
        ...callProcedure((api) => api.reports.create.mutate),
        // The report may be the one that hides the recipe.
        invalidatesTags: (_, error, { target }) =>
          !error && target.type === 'recipe' ? ['Feed'] : [],
      }),
      listBlockedPeople: build.query({
        ...callProcedure((api) => api.blocks.list.query),
        providesTags: ['Blocks'],
      }),
      blockPerson: build.mutation({
        ...callProcedure((api) => api.blocks.add.mutate),
        invalidatesTags: ['Blocks'],
      }),
      unblockPerson: build.mutation({
        ...callProcedure((api) => api.blocks.remove.mutate),
        invalidatesTags: ['Blocks'],
      }),
    }),
  });

export const {
  useBlockPersonMutation,
  useCreateReportMutation,
  useListBlockedPeopleQuery,
  useUnblockPersonMutation,
} = safetyApi;
