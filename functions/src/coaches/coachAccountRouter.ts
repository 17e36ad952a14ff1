import {
  type CoachApplication,
  coachApplicationSchema,
  coachPlanInputSchema,
  coachProfileSchema,
  photoUploadSchema,
} from '@sorrel/domain';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { updateClassCoachName } from '../classes/classChanges';
import { updateAuthorName } from '../community/updateAuthorName';
import type { ServerContext } from '../context';
import { getPhotoReference, savePhoto } from '../photos/photoStore';
import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { coachProcedure, createRouter, memberProcedure, verifiedProcedure } from '../trpc';
import { assertAcceptableText } from './assertAcceptableText';
import { addQueryFields, getCoaches, updateCoach } from './coachDocument';
import { setPlanActive, upsertPlan } from './coachPlans';
import { toCoachAccount } from './coachViews';

const APPLICATION_RATE_LIMIT = { name: 'coachApply', maxCount: 5, windowMs: millisecondsInDay };
const EDIT_RATE_LIMIT = { name: 'coachEdit', maxCount: 120, windowMs: millisecondsInHour };

const editProcedure = coachProcedure.use(async ({ ctx, next }) => {
  await enforceMemberRateLimit(ctx, ctx.caller.uid, EDIT_RATE_LIMIT);
  return next();
});

function submitApplication(
  { firestore, services }: ServerContext,
  userId: string,
  application: CoachApplication,
): Promise<void> {
  const reference = getCoaches(firestore).doc(userId);
  return firestore.runTransaction(async (transaction) => {
    // A pending application is frozen, so a moderator approves exactly the text that they read.
    const status = (await transaction.get(reference)).data()?.status;
    if (status !== undefined && status !== 'declined') {
      throw new ApiError('CONFLICT', 'already_applied', `application status is "${status}"`);
    }
    transaction.set(
      reference,
      addQueryFields({
        ...application,
        userId,
        status: 'pending',
        statusChangedAt: services.clock.now(),
        plans: [],
        ratingSum: 0,
        ratingCount: 0,
      }),
    );
  });
}

/** The caller's own application, coach profile and plans. */
export const coachAccountRouter = createRouter({
  get: memberProcedure.query(async ({ ctx }) => {
    const coach = (await getCoaches(ctx.firestore).doc(ctx.caller.uid).get()).data();
    return coach ? toCoachAccount(coach) : null;
  }),

  submitApplication: verifiedProcedure
    .input(coachApplicationSchema)
    .mutation(async ({ ctx, input }) => {
      if (ctx.caller.role === 'moderator') {
        throw new ApiError('FORBIDDEN', 'moderator_cannot_coach', 'an account has only one role');
      }
      await enforceMemberRateLimit(ctx, ctx.caller.uid, APPLICATION_RATE_LIMIT);
      await submitApplication(ctx, ctx.caller.uid, input);
    }),

  updateProfile: editProcedure.input(coachProfileSchema).mutation(async ({ ctx, input }) => {
    assertAcceptableText([input.headline, input.bio]);
    await updateCoach(ctx.firestore, ctx.caller.uid, ({ name }) => {
      // A moderator approved the current name, which may be a real one that the filter matches.
      if (input.name !== name) assertAcceptableText([input.name]);
      return input;
    });
    await updateAuthorName(ctx, ctx.caller.uid);
    await updateClassCoachName(ctx, ctx.caller.uid, input.name);
  }),

  /** A `null` photo removes the current one. */
  setPhoto: editProcedure
    .input(z.object({ photo: photoUploadSchema.nullable() }))
    .mutation(async ({ ctx, input }) => {
      const photoId = input.photo ? await savePhoto(ctx, ctx.caller.uid, input.photo) : undefined;
      await updateCoach(ctx.firestore, ctx.caller.uid, (coach, transaction) => {
        if (coach.photoId) transaction.delete(getPhotoReference(ctx.firestore, coach.photoId));
        return { photoId };
      });
    }),

  /** The app chooses `planId`, so a repeated request creates one plan. */
  savePlan: editProcedure
    .input(z.object({ planId: documentIdSchema.max(64), plan: coachPlanInputSchema }))
    .mutation(async ({ ctx, input }) => {
      assertAcceptableText([input.plan.title, input.plan.description]);
      await updateCoach(ctx.firestore, ctx.caller.uid, (coach) => ({
        plans: upsertPlan(coach, input.planId, input.plan, ctx.services.clock.now()),
      }));
    }),

  setPlanActive: editProcedure
    .input(z.object({ planId: documentIdSchema, active: z.boolean() }))
    .mutation(async ({ ctx, input }) => {
      await updateCoach(ctx.firestore, ctx.caller.uid, (coach) => ({
        plans: setPlanActive(coach, input.planId, input.active),
      }));
    }),
});
