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
  type MealSlot,
  type ProfileFields,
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
import { createMealRecords } from './sampleDiary';
import {
  createProfileRecords,
  createSampleProfile,
  saveMemberRecords,
  type SeedRecord,
} from './sampleMember';
import { TEST_LOGINS } from './testLogins';

type SampleMessage = [hoursAgo: number, sender: 'member' | 'coach', text: string];

interface SampleSubscription {
  startedDaysAgo: number;
  isCancelled?: boolean;
  isDiaryPrivate?: boolean;
  messages?: SampleMessage[];
}

interface SampleClient extends SampleSubscription {
  profile: Partial<ProfileFields> & { displayName: string };
  daysWithoutLogs?: number;
  slots?: readonly MealSlot[];
  weeklyLossKg?: number;
}

const DIARY_DAY_COUNT = 21;

/** One client for each reason that the console gives, and some who need nothing. */
const CLIENTS: SampleClient[] = [
  {
    profile: { displayName: 'Sofia Marin', restrictions: ['vegetarian', 'nut_free'] },
    startedDaysAgo: 12,
    slots: ['breakfast', 'snack'],
    weeklyLossKg: 0.9,
  },
  {
    profile: {
      displayName: 'Daniel Kim',
      sex: 'male',
      heightCm: 180,
      weightKg: 96,
      targetWeightKg: 85,
    },
    startedDaysAgo: 18,
    weeklyLossKg: 1.7,
  },
  {
    profile: { displayName: 'Aisha Bello', restrictions: ['halal'] },
    startedDaysAgo: 6,
    messages: [
      [30, 'coach', 'How did the first week feel?'],
      [3, 'member', 'Good, but I’m hungry by four every day.'],
      [2.9, 'member', 'Could we move a snack there?'],
    ],
  },
  { profile: { displayName: 'Tom Becker', sex: 'male' }, startedDaysAgo: 15, daysWithoutLogs: 5 },
  { profile: { displayName: 'Grace Liu' }, startedDaysAgo: 24, isCancelled: true },
  {
    profile: { displayName: 'Rohan Shah', sex: 'male', restrictions: ['jain'] },
    startedDaysAgo: 9,
  },
  { profile: { displayName: 'Nadia Haddad' }, startedDaysAgo: 3, isDiaryPrivate: true },
];

const ACTIVE_SUBSCRIPTION: SampleSubscription = {
  startedDaysAgo: 8,
  messages: [
    [190, 'coach', 'Welcome, Meera! What does a usual day of eating look like for you?'],
    [189, 'member', 'Dal and roti most days. Evenings are where I graze.'],
    [
      188,
      'coach',
      'That’s a good base. Let’s make lunch a little bigger and see what evenings do.',
    ],
    [26, 'member', 'Wedding on Saturday. Should I skip lunch that day?'],
    [
      25,
      'coach',
      'Please don’t! Have your usual dal and enjoy the evening. One meal never undoes a week.',
    ],
    [24.5, 'member', 'That’s a relief. Thank you!'],
    [1, 'coach', 'Your protein has been spot on this week. How are the evenings feeling?'],
  ],
};

const EXPIRED_SUBSCRIPTION: SampleSubscription = {
  startedDaysAgo: 40,
  isCancelled: true,
  messages: [
    [340, 'member', 'I made the bean stew twice this week. The whole house loved it.'],
    [
      339,
      'coach',
      'That’s what I like to hear. Freeze two portions next time, and Thursday is done.',
    ],
    [300, 'coach', 'You’ve built a real routine this month. Come back whenever you want a hand.'],
    [299, 'member', 'I will. Thank you, Tunde!'],
  ],
};

function setClock(context: ServerContext, time: number): ServerContext {
  return { ...context, services: { ...context.services, clock: { now: () => time } } };
}

/** Goes through the real purchase and chat code, with the clock set back. */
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
  await mirrorEntitlement(setClock(context, startedAt), entitlement, !sample.isDiaryPrivate);
  for (const [hoursAgo, sender, text] of sample.messages ?? []) {
    const senderId = sender === 'member' ? memberId : coachId;
    const draft = {
      threadId,
      messageId: randomUUID(),
      senderId,
      content: { type: 'text', text },
    } as const;
    await sendChatMessage(setClock(context, now - hoursAgo * millisecondsInHour), draft);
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
  const startDate = addLocalDays(currentDate, -DIARY_DAY_COUNT);
  const diary = listLocalDates(startDate, DIARY_DAY_COUNT + 1 - daysWithoutLogs).flatMap(
    (date, dayIndex): SeedRecord[] => {
      const kg = roundToDigits(
        profile.weightKg - (weeklyLossKg * dayIndex) / 7 + 0.2 * Math.sin(dayIndex * 1.7),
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
  for (const [index, client] of CLIENTS.entries()) {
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
