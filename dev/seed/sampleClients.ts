import type { MealSlot, ProfileFields } from '@sorrel/domain';

type SampleMessage = [hoursAgo: number, sender: 'member' | 'coach', text: string];

export interface SampleSubscription {
  startedDaysAgo: number;
  isCancelled?: boolean;
  isDiaryPrivate?: boolean;
  messages?: SampleMessage[];
}

export interface SampleClient extends SampleSubscription {
  profile: Partial<ProfileFields> & { displayName: string };
  daysWithoutLogs?: number;
  slots?: readonly MealSlot[];
  weeklyLossKg?: number;
}

/** One client for each reason that the console gives, and some with no reason. All are model-written. */
export const SAMPLE_CLIENTS: SampleClient[] = [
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

export const ACTIVE_SUBSCRIPTION: SampleSubscription = {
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

export const EXPIRED_SUBSCRIPTION: SampleSubscription = {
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
