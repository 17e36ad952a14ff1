import { callPagedProcedure, callProcedure, serverApi } from '@/store';

const noticesApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['Notices', 'UnreadNoticeCount'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotices: build.infiniteQuery({
        ...callPagedProcedure((api) => api.notices.list.query),
        providesTags: ['Notices'],
      }),
      countUnreadNotices: build.query({
        ...callProcedure((api) => api.notices.countUnread.query),
        providesTags: ['UnreadNoticeCount'],
      }),
      // The list is not invalidated, so that its rows stay marked as new while it is open.
      markNoticesRead: build.mutation({
        ...callProcedure((api) => api.notices.markRead.mutate),
        invalidatesTags: ['UnreadNoticeCount'],
      }),
    }),
  });

export const {
  useListNoticesInfiniteQuery,
  useCountUnreadNoticesQuery,
  useMarkNoticesReadMutation,
} = noticesApi;
