import {
  assignablePlanSchema,
  type AssignedMealPlan,
  calculateAverageDailyKcal,
  getThreadId,
  type LocalDate,
  localDateSchema,
  type MealPlan,
} from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { sendChatMessage } from '../chat/chatMessages';
import { readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { documentIdSchema } from '../shared/documentId';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { queryActiveSubscriptions } from '../subscriptions/subscriptionDocument';
import { coachProcedure, createRouter, memberProcedure } from '../trpc';
import { readActiveClient } from './activeClient';
import { type AssignedPlanDocument, getAssignedPlans } from './clientDocuments';

const ASSIGN_RATE_LIMIT = { name: 'assignPlan', maxCount: 120, windowMs: millisecondsInHour };

function getPlanReference(
  firestore: Firestore,
  threadId: string,
  weekStart: LocalDate,
): DocumentReference {
  return getAssignedPlans(firestore, threadId).doc(weekStart);
}

async function readAssignedPlan(
  firestore: Firestore,
  memberId: string,
  coachId: string,
  weekStart: LocalDate,
): Promise<AssignedMealPlan | null> {
  const snapshot = await getPlanReference(
    firestore,
    getThreadId(memberId, coachId),
    weekStart,
  ).get();
  if (!snapshot.exists) return null;
  const { planJson, assignedAt } = snapshot.data() as AssignedPlanDocument;
  const coach = await readCoach(firestore, coachId);
  if (coach.status !== 'approved') return null;
  return { coachId, coachName: coach.name, assignedAt, plan: JSON.parse(planJson) as MealPlan };
}

/** Replaces the coach's plan for that week and announces it in the chat, once per `messageId`. */
export async function assignMealPlan(
  context: ServerContext,
  coachId: string,
  { memberId, messageId, plan }: { memberId: string; messageId: string; plan: MealPlan },
): Promise<void> {
  const threadId = getThreadId(memberId, coachId);
  const averageKcal = calculateAverageDailyKcal(plan);
  const content = { type: 'mealPlan', weekStart: plan.date, averageKcal } as const;
  const document: AssignedPlanDocument = {
    planJson: JSON.stringify(plan),
    assignedAt: context.services.clock.now(),
  };
  await sendChatMessage(
    context,
    { threadId, messageId, senderId: coachId, content },
    (transaction) => {
      transaction.set(getPlanReference(context.firestore, threadId, plan.date), document);
    },
  );
}

/** An assigned plan is stored apart from the member's records, so it never replaces their own. */
export const assignedPlansRouter = createRouter({
  /** The week's plans from the caller's current coaches, newest first, each with its end of access. */
  list: memberProcedure
    .input(z.object({ weekStart: localDateSchema }))
    .query(async ({ ctx: { firestore, caller, services }, input }) => {
      const active = queryActiveSubscriptions(
        firestore,
        'memberId',
        caller.uid,
        services.clock.now(),
      );
      const subscriptions = (await active.get()).docs.map((snapshot) => snapshot.data());
      const plans = await Promise.all(
        subscriptions.map(async ({ coachId, expiresAt }) => {
          const assigned = await readAssignedPlan(firestore, caller.uid, coachId, input.weekStart);
          return assigned ? [{ ...assigned, expiresAt }] : [];
        }),
      );
      return plans.flat().sort((left, right) => right.assignedAt - left.assignedAt);
    }),

  getForClient: coachProcedure
    .input(z.object({ memberId: documentIdSchema, weekStart: localDateSchema }))
    .query(async ({ ctx, input: { memberId, weekStart } }) => {
      await readActiveClient(ctx, ctx.caller.uid, memberId);
      return readAssignedPlan(ctx.firestore, memberId, ctx.caller.uid, weekStart);
    }),

  assign: coachProcedure
    .input(
      z.object({ memberId: documentIdSchema, messageId: z.uuid(), plan: assignablePlanSchema }),
    )
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, ASSIGN_RATE_LIMIT);
      await assignMealPlan(ctx, ctx.caller.uid, input);
    }),
});
