import { classInputSchema, cueTextSchema, isClassOpen } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { assertAcceptableText } from '../coaches/assertAcceptableText';
import { documentIdSchema } from '../shared/documentId';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { coachProcedure, createRouter } from '../trpc';
import { assertJoinOpen } from './classAdmission';
import { cancelClass } from './classChanges';
import { assertHost, queryOpenClasses, readClass, toLiveClass, updateClass } from './classDocument';
import { MAX_OPEN_CLASS_COUNT, saveClass } from './saveClass';

const MAX_STORED_CUE_COUNT = 20;
const SAVE_RATE_LIMIT = { name: 'classSave', maxCount: 60, windowMs: millisecondsInHour };
const HOST_RATE_LIMIT = { name: 'classHost', maxCount: 600, windowMs: millisecondsInHour };

/** An action of a coach on one of their own classes. */
const hostProcedure = coachProcedure
  .input(z.object({ classId: documentIdSchema }))
  .use(async ({ ctx, input, next }) => {
    assertHost(await readClass(ctx.firestore, input.classId), ctx.caller.uid);
    await enforceMemberRateLimit(ctx, ctx.caller.uid, HOST_RATE_LIMIT);
    return next();
  });

export const classHostingRouter = createRouter({
  list: coachProcedure.query(async ({ ctx }) => {
    const ownClasses = queryOpenClasses(ctx.firestore).where('coachId', '==', ctx.caller.uid);
    const { docs } = await ownClasses.orderBy('startsAt').limit(MAX_OPEN_CLASS_COUNT).get();
    return docs
      .map((snapshot) => snapshot.data())
      .map((document) => ({
        ...toLiveClass(ctx, document, ctx.caller.uid),
        streamUrl: document.streamUrl,
      }))
      .filter(({ status }) => isClassOpen(status));
  }),

  save: coachProcedure
    .input(z.object({ classId: z.uuid(), details: classInputSchema }))
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, SAVE_RATE_LIMIT);
      assertAcceptableText([input.details.title, input.details.description]);
      await saveClass(ctx, ctx.caller.uid, input.classId, input.details);
    }),

  cancel: hostProcedure.mutation(({ ctx, input }) => cancelClass(ctx, input.classId)),

  start: hostProcedure.mutation(async ({ ctx, input }) => {
    await updateClass(ctx.firestore, input.classId, (document) => {
      assertJoinOpen(document, ctx.services.clock.now());
      return { status: 'live' };
    });
  }),

  /** Ends a live class. One that has not started is cancelled instead, which tells its members. */
  end: hostProcedure.mutation(async ({ ctx, input }) => {
    await updateClass(ctx.firestore, input.classId, ({ status }) =>
      status === 'live' ? { status: 'ended' } : {},
    );
  }),

  /** The app chooses `cueId`, so a repeated request adds one cue. */
  sendCue: hostProcedure
    .input(z.object({ cueId: z.uuid(), text: cueTextSchema }))
    .mutation(async ({ ctx, input: { classId, cueId, text } }) => {
      assertAcceptableText([text]);
      const now = ctx.services.clock.now();
      await updateClass(ctx.firestore, classId, (document) => {
        assertJoinOpen(document, now);
        const otherCues = document.cues.filter(({ id }) => id !== cueId);
        return { cues: [...otherCues, { id: cueId, text, at: now }].slice(-MAX_STORED_CUE_COUNT) };
      });
    }),
});
