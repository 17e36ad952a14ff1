import { callPagedProcedure, callProcedure, serverApi } from '@/store';

const providesClasses = { providesTags: ['Class'] } as const;
const invalidatesClasses = { invalidatesTags: ['Class'] } as const;
/** The room invalidates `Class` itself when it sees a new status. */
const invalidatesRoom = { invalidatesTags: ['ClassRoom'] } as const;

export const classesApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['Class', 'ClassRoom'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listClasses: build.infiniteQuery({
        ...callPagedProcedure((api) => api.classes.list.query),
        ...providesClasses,
      }),
      listGoingClasses: build.query({
        ...callProcedure((api) => api.classes.listGoing.query),
        ...providesClasses,
      }),
      getClass: build.query({
        ...callProcedure((api) => api.classes.get.query),
        ...providesClasses,
      }),
      enterClassRoom: build.query({
        ...callProcedure((api) => api.classes.enterRoom.mutate),
        providesTags: ['ClassRoom'],
        // A stream URL must not outlive the visit that was admitted to it.
        keepUnusedDataFor: 0,
      }),
      setClassRsvp: build.mutation({
        ...callProcedure((api) => api.classes.setRsvp.mutate),
        ...invalidatesClasses,
      }),
      listHostedClasses: build.query({
        ...callProcedure((api) => api.classHosting.list.query),
        ...providesClasses,
      }),
      saveClass: build.mutation({
        ...callProcedure((api) => api.classHosting.save.mutate),
        ...invalidatesClasses,
      }),
      cancelClass: build.mutation({
        ...callProcedure((api) => api.classHosting.cancel.mutate),
        ...invalidatesClasses,
      }),
      startClass: build.mutation({
        ...callProcedure((api) => api.classHosting.start.mutate),
        ...invalidatesRoom,
      }),
      endClass: build.mutation({
        ...callProcedure((api) => api.classHosting.end.mutate),
        ...invalidatesRoom,
      }),
      sendClassCue: build.mutation({
        ...callProcedure((api) => api.classHosting.sendCue.mutate),
        ...invalidatesRoom,
      }),
    }),
  });

export const {
  useListClassesInfiniteQuery,
  useListGoingClassesQuery,
  useGetClassQuery,
  useEnterClassRoomQuery,
  useSetClassRsvpMutation,
  useListHostedClassesQuery,
  useSaveClassMutation,
  useCancelClassMutation,
  useStartClassMutation,
  useEndClassMutation,
  useSendClassCueMutation,
} = classesApi;
