import { z } from 'zod';

export const BADGE_CODES = ['streak_3', 'streak_7', 'streak_30', 'goal_weight'] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const BADGE_STREAK_DAYS = { streak_3: 3, streak_7: 7, streak_30: 30 } as const;

export const badgeFieldsSchema = z.object({
  code: z.enum(BADGE_CODES),
  /** Epoch milliseconds. */
  earnedAt: z.number().int().nonnegative(),
});

/** Returns the badges whose condition holds and that are not in `earnedCodes`. */
export function listNewBadges(
  { streakDays, isGoalReached }: { streakDays: number; isGoalReached: boolean },
  earnedCodes: readonly BadgeCode[],
): BadgeCode[] {
  return BADGE_CODES.filter((code) =>
    code === 'goal_weight' ? isGoalReached : streakDays >= BADGE_STREAK_DAYS[code],
  ).filter((code) => !earnedCodes.includes(code));
}
