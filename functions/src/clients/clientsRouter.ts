import {
  addLocalDays,
  type ClientDetail,
  clientNoteSchema,
  findTargetPeriod,
  type LocalDate,
  localDateSchema,
} from '@sorrel/domain';
import { z } from 'zod';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { documentIdSchema } from '../shared/documentId';
import { readMemberProfile, readMemberRecords } from '../sync';
import { coachProcedure, createRouter } from '../trpc';
import { readActiveClient } from './activeClient';
import { getNoteReference } from './clientDocuments';
import { listClients, readSharedActivity, toClientSummary } from './clientSummaries';

const WEIGHT_HISTORY_DAYS = 90;
const MAX_DIARY_ENTRY_COUNT = 300;

const clientInputSchema = z.object({ memberId: documentIdSchema });

async function readClientDetail(
  context: ServerContext,
  coachId: string,
  memberId: string,
  today: LocalDate,
): Promise<ClientDetail> {
  const { firestore, services } = context;
  const subscription = await readActiveClient(context, coachId, memberId);
  // The member's date can be one day ahead of the coach's.
  const latestDate = addLocalDays(today, 1);
  const weightRange = { startDate: addLocalDays(today, -WEIGHT_HISTORY_DAYS), endDate: latestDate };
  const [profile, targetRecords, note, activityByMemberId, weightRecords] = await Promise.all([
    readMemberProfile(firestore, memberId),
    readMemberRecords(firestore, memberId, 'targetPeriod'),
    getNoteReference(firestore, coachId, memberId).get(),
    readSharedActivity(firestore, [subscription]),
    subscription.sharesDiary
      ? readMemberRecords(firestore, memberId, 'weightEntry', weightRange)
      : [],
  ]);
  const activity = activityByMemberId.get(memberId);
  const targetHistory = targetRecords
    .map(({ data }) => data)
    .sort((left, right) => left.effectiveDate.localeCompare(right.effectiveDate));

  return {
    ...toClientSummary(subscription, activity, today, services.clock.now()),
    goal: profile?.goal,
    cuisines: profile?.cuisines ?? [],
    restrictions: profile?.restrictions ?? [],
    targets: findTargetPeriod(targetHistory, latestDate),
    note: (note.get('text') as string | undefined) ?? '',
    diary: activity && {
      lastLoggedDate: activity.lastLoggedDate ?? undefined,
      days: activity.recentDays.map(({ date, kcal }) => ({ date, kcal })),
      weights: weightRecords.map(({ data }) => data),
      targetWeightKg: profile?.targetWeightKg,
    },
  };
}

export const clientsRouter = createRouter({
  /** `today` is the coach's local date. */
  list: coachProcedure
    .input(z.object({ today: localDateSchema, changedAfter: z.int().nonnegative().optional() }))
    .query(({ ctx, input }) => listClients(ctx, ctx.caller.uid, input)),

  get: coachProcedure
    .input(clientInputSchema.extend({ today: localDateSchema }))
    .query(({ ctx, input }) => readClientDetail(ctx, ctx.caller.uid, input.memberId, input.today)),

  getDiaryDay: coachProcedure
    .input(clientInputSchema.extend({ date: localDateSchema }))
    .query(async ({ ctx, input: { memberId, date } }) => {
      const { sharesDiary } = await readActiveClient(ctx, ctx.caller.uid, memberId);
      if (!sharesDiary) {
        throw new ApiError('FORBIDDEN', 'diary_not_shared', 'subscription.sharesDiary is false');
      }
      const range = { startDate: date, endDate: date, limit: MAX_DIARY_ENTRY_COUNT };
      const records = await readMemberRecords(ctx.firestore, memberId, 'foodEntry', range);
      return records
        .map(({ id, data }) => ({ id, ...data }))
        .sort((left, right) => left.loggedAt - right.loggedAt);
    }),

  saveNote: coachProcedure
    .input(clientInputSchema.extend({ text: clientNoteSchema }))
    .mutation(async ({ ctx, input: { memberId, text } }) => {
      await readActiveClient(ctx, ctx.caller.uid, memberId);
      await getNoteReference(ctx.firestore, ctx.caller.uid, memberId).set({ text });
    }),
});
