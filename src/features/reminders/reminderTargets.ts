import type { NotificationTarget, ReminderTopic } from '@sorrel/domain';

/** What a reminder opens, from a notification or from its banner. */
export const REMINDER_TARGETS: Record<ReminderTopic, NotificationTarget> = {
  water: { screen: 'Today' },
  breakfast: { screen: 'AddFood', params: { slot: 'breakfast' } },
  lunch: { screen: 'AddFood', params: { slot: 'lunch' } },
  dinner: { screen: 'AddFood', params: { slot: 'dinner' } },
  steps: { screen: 'Steps' },
  workout: { screen: 'WorkoutEntry' },
};
