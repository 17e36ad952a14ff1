import { isClassOpen, type LiveClass } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { readBlockedUids } from '../blocks/blockedMembers';
import type { ServerContext } from '../context';
import { documentIdSchema } from '../shared/documentId';
import { pageCursorSchema, readPage } from '../shared/paging';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { activeProcedure, createRouter, memberProcedure } from '../trpc';
import { removeRsvp, saveRsvp } from './classAdmission';
import { type ClassDocument, queryOpenClasses, readClass, toLiveClass } from './classDocument';
import { countAttendees, enterRoom } from './classRoom';

const PAGE_SIZE = 20;
const RSVP_RATE_LIMIT = { name: 'classRsvp', maxCount: 60, windowMs: millisecondsInHour };

const classIdSchema = z.object({ classId: documentIdSchema });

async function addAttendeeCount(context: ServerContext, liveClass: LiveClass): Promise<LiveClass> {
  if (liveClass.status !== 'live') return liveClass;
  return { ...liveClass, attendeeCount: await countAttendees(context, liveClass.id) };
}

export const classesRouter = createRouter({
  /** Live and upcoming classes, soonest first. */
  list: memberProcedure
    .input(z.object({ coachId: documentIdSchema.optional(), cursor: pageCursorSchema.optional() }))
    .query(async ({ ctx, input: { coachId, cursor } }) => {
      const openClasses = queryOpenClasses(ctx.firestore);
      const query = coachId ? openClasses.where('coachId', '==', coachId) : openClasses;
      const [page, blockedUids] = await Promise.all([
        readPage(query, { sortField: 'startsAt', direction: 'asc', pageSize: PAGE_SIZE, cursor }),
        readBlockedUids(ctx.firestore, ctx.caller.uid),
      ]);
      const liveClasses = page.items
        .map((snapshot) => toLiveClass(ctx, snapshot.data() as ClassDocument, ctx.caller.uid))
        .filter(
          (liveClass) => isClassOpen(liveClass.status) && !blockedUids.includes(liveClass.coachId),
        );
      const items = await Promise.all(
        liveClasses.map((liveClass) => addAttendeeCount(ctx, liveClass)),
      );
      return { items, nextCursor: page.nextCursor };
    }),

  /** The next classes in which the caller has saved a spot. */
  listGoing: memberProcedure.query(async ({ ctx }) => {
    const goingClasses = queryOpenClasses(ctx.firestore).where(
      'rsvpUids',
      'array-contains',
      ctx.caller.uid,
    );
    const { docs } = await goingClasses.orderBy('startsAt').limit(PAGE_SIZE).get();
    return docs
      .map((snapshot) => toLiveClass(ctx, snapshot.data(), ctx.caller.uid))
      .filter(({ status }) => isClassOpen(status));
  }),

  get: memberProcedure.input(classIdSchema).query(async ({ ctx, input }) => {
    const document = await readClass(ctx.firestore, input.classId);
    return addAttendeeCount(ctx, toLiveClass(ctx, document, ctx.caller.uid));
  }),

  setRsvp: activeProcedure
    .input(classIdSchema.extend({ isGoing: z.boolean() }))
    .mutation(async ({ ctx, input: { classId, isGoing } }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, RSVP_RATE_LIMIT);
      await (isGoing ? saveRsvp : removeRsvp)(ctx, classId, ctx.caller.uid);
    }),

  /** Polled while the room is open. It is a mutation because it records the caller's presence. */
  enterRoom: activeProcedure
    .input(classIdSchema)
    .mutation(({ ctx, input }) => enterRoom(ctx, input.classId, ctx.caller.uid)),
});
