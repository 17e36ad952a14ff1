import { pushTokenSchema } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { registerPushToken, unregisterPushToken } from '../push/pushTokens';
import { pageCursorSchema, readPage } from '../shared/paging';
import { enforceMemberRateLimit, type RateLimit } from '../shared/rateLimit';
import { createRouter, memberProcedure } from '../trpc';
import { getNoticeCollection, type NoticeDocument } from './notifyMembers';

const PAGE_SIZE = 30;
const MAX_UNREAD_COUNT = 100;
const REGISTRATION_LIMIT: RateLimit = {
  name: 'pushRegistration',
  maxCount: 30,
  windowMs: millisecondsInHour,
};

const unreadNoticesProcedure = memberProcedure.use(({ ctx, next }) => {
  const notices = getNoticeCollection(ctx.firestore, ctx.caller.uid);
  return next({
    ctx: { unreadNotices: notices.where('isRead', '==', false).limit(MAX_UNREAD_COUNT) },
  });
});

export const noticesRouter = createRouter({
  list: memberProcedure
    .input(z.object({ cursor: pageCursorSchema.optional() }))
    .query(async ({ ctx, input }) => {
      const { items, nextCursor } = await readPage(
        getNoticeCollection(ctx.firestore, ctx.caller.uid),
        {
          sortField: 'createdAt',
          direction: 'desc',
          pageSize: PAGE_SIZE,
          cursor: input.cursor,
        },
      );
      const notices = items.map((snapshot) => {
        const { content, createdAt, isRead } = snapshot.data() as NoticeDocument;
        return { id: snapshot.id, content, createdAt, isRead };
      });
      return { items: notices, nextCursor };
    }),

  countUnread: unreadNoticesProcedure.query(
    async ({ ctx }) => (await ctx.unreadNotices.count().get()).data().count,
  ),

  markRead: unreadNoticesProcedure.mutation(async ({ ctx }) => {
    const batch = ctx.firestore.batch();
    (await ctx.unreadNotices.get()).forEach(({ ref }) => batch.update(ref, { isRead: true }));
    await batch.commit();
  }),

  registerDevice: memberProcedure.input(pushTokenSchema).mutation(async ({ ctx, input }) => {
    await enforceMemberRateLimit(ctx, ctx.caller.uid, REGISTRATION_LIMIT);
    await registerPushToken(ctx, ctx.caller.uid, input);
  }),

  unregisterDevice: memberProcedure
    .input(pushTokenSchema)
    .mutation(({ ctx, input }) => unregisterPushToken(ctx.firestore, ctx.caller.uid, input)),
});
