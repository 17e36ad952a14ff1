import {
  addLocalDays,
  calculateDailyTargets,
  createMealPlan,
  DAYS_PER_WEEK,
  generateMealPlan,
  getProductId,
  getThreadId,
  listLocalDates,
  type LocalDate,
  MEAL_SLOTS,
  roundToDigits,
  toLocalDate,
} from '@sorrel/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import { loadStarterRecipes } from '../../functions/catalog/recipes/loadStarterRecipes';
import { sendChatMessage } from '../../functions/src/chat/chatMessages';
import { assignMealPlan } from '../../functions/src/clients/assignedPlansRouter';
import { getCoachPlan, readCoach } from '../../functions/src/coaches/coachDocument';
import type { ServerContext } from '../../functions/src/context';
import { mirrorEntitlement } from '../../functions/src/subscriptions/mirrorEntitlement';
import { getSubscriptions } from '../../functions/src/subscriptions/subscriptionDocument';
import { ensureAccount } from './accounts';
import { FIRST_PLAN_ID, getSampleCoachUid } from './coaches';
import { createContextAt } from './createContextAt';
import {
  ACTIVE_SUBSCRIPTION,
  EXPIRED_SUBSCRIPTION,
  SAMPLE_CLIENTS,
  type SampleClient,
  type SampleSubscription,
} from './sampleClients';
import { createMealRecords } from './sampleDiary';
import {
  createProfileRecords,
  createSampleProfile,
  saveMemberRecords,
  type SeedRecord,
} from './sampleMember';
import { TEST_LOGINS } from './testLogins';

const CLIENT_DIARY_DAY_COUNT = 21;

/** Calls the production purchase and chat code, at the times in `sample`. */
async function createSubscription(
  context: ServerContext,
  memberId: string,
  coachId: string,
  sample: SampleSubscription,
): Promise<void> {
  const now = context.services.clock.now();
  const threadId = getThreadId(memberId, coachId);
  const plan = getCoachPlan(await readCoach(context.firestore, coachId), FIRST_PLAN_ID);
  const startedAt = now - sample.startedDaysAgo * millisecondsInDay;
  const entitlement = {
    transactionId: randomUUID(),
    memberId,
    coachId,
    planId: plan.id,
    productId: getProductId(plan),
    originalPurchaseAt: startedAt,
    expiresAt: startedAt + plan.weeks * millisecondsInWeek,
    autoRenews: !sample.isCancelled,
    signedAt: startedAt,
  };
  await mirrorEntitlement(createContextAt(context, startedAt), entitlement, !sample.isDiaryPrivate);
  for (const [hoursAgo, sender, text] of sample.messages ?? []) {
    const senderId = sender === 'member' ? memberId : coachId;
    const draft = {
      threadId,
      messageId: randomUUID(),
      senderId,
      content: { type: 'text', text },
    } as const;
    await sendChatMessage(createContextAt(context, now - hoursAgo * millisecondsInHour), draft);
  }
}

async function hasSubscription(
  { firestore }: ServerContext,
  memberId: string,
  coachId: string,
): Promise<boolean> {
  return (await getSubscriptions(firestore).doc(getThreadId(memberId, coachId)).get()).exists;
}

function createClientRecords(client: SampleClient, currentDate: LocalDate): SeedRecord[] {
  const { daysWithoutLogs = 1, slots = MEAL_SLOTS, weeklyLossKg = 0.4 } = client;
  const profile = createSampleProfile(currentDate, client.profile);
  const startDate = addLocalDays(currentDate, -CLIENT_DIARY_DAY_COUNT);
  const diary = listLocalDates(startDate, CLIENT_DIARY_DAY_COUNT + 1 - daysWithoutLogs).flatMap(
    (date, dayIndex): SeedRecord[] => {
      const kg = roundToDigits(
        profile.weightKg -
          (weeklyLossKg * dayIndex) / DAYS_PER_WEEK +
          0.2 * Math.sin(dayIndex * 1.7),
        1,
      );
      return [
        ...slots.flatMap((slot) => createMealRecords(date, slot)),
        { type: 'weightEntry', id: date, data: { date, kg } },
      ];
    },
  );
  return [...createProfileRecords(profile, currentDate, startDate), ...diary];
}

/** The current week is left to the member's own plan. */
function assignNextWeek(context: ServerContext, currentDate: LocalDate): Promise<void> {
  const profile = createSampleProfile(currentDate);
  const plan = generateMealPlan(
    createMealPlan(addLocalDays(currentDate, DAYS_PER_WEEK)),
    {
      ...profile,
      targets: calculateDailyTargets(profile, currentDate),
      recipes: loadStarterRecipes(),
    },
    { seed: 1 },
  );
  const assignment = { memberId: TEST_LOGINS.member.uid, messageId: randomUUID(), plan };
  return assignMealPlan(context, TEST_LOGINS.coach.uid, assignment);
}

export async function seedClients(context: ServerContext): Promise<void> {
  const { member, coach } = TEST_LOGINS;
  const currentDate = toLocalDate(context.services.clock.now());
  for (const [index, client] of SAMPLE_CLIENTS.entries()) {
    const uid = `demo-client-${index}`;
    if (await hasSubscription(context, uid, coach.uid)) continue;
    await ensureAccount(context.auth, {
      uid,
      email: `client${index}@example.com`,
      role: 'member',
    });
    await saveMemberRecords(context, uid, createClientRecords(client, currentDate));
    await createSubscription(context, uid, coach.uid, client);
  }

  const formerCoachId = getSampleCoachUid('tunde');
  if (await hasSubscription(context, member.uid, formerCoachId)) return;
  await createSubscription(context, member.uid, formerCoachId, EXPIRED_SUBSCRIPTION);
  await createSubscription(context, member.uid, coach.uid, ACTIVE_SUBSCRIPTION);
  await assignNextWeek(context, currentDate);
}
