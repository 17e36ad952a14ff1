import { z } from 'zod';

import { localDateSchema } from '../dates';
import { CUISINES, cuisineSchema, RESTRICTIONS, restrictionSchema } from '../diet';
import { unitPreferencesSchema } from '../units';

export const HEIGHT_CM_LIMITS = { min: 100, max: 250 } as const;
export const WEIGHT_KG_LIMITS = { min: 30, max: 300 } as const;
export const WEEKLY_RATE_KG_LIMITS = { min: 0.25, max: 1 } as const;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_PHONE_LENGTH = 25;

export const sexSchema = z.enum(['female', 'male']);
export type Sex = z.infer<typeof sexSchema>;

export const activityLevelSchema = z.enum(['sedentary', 'light', 'moderate', 'active']);
export type ActivityLevel = z.infer<typeof activityLevelSchema>;

export const goalSchema = z.enum(['lose', 'keep', 'gain']);
export type Goal = z.infer<typeof goalSchema>;

export const weightKgSchema = z.number().min(WEIGHT_KG_LIMITS.min).max(WEIGHT_KG_LIMITS.max);
export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

/** 6 to 15 digits (the E.164 maximum) with an optional leading plus and common punctuation. */
export const phoneSchema = z
  .string()
  .trim()
  .max(MAX_PHONE_LENGTH)
  .regex(/^\(?\+?(?:[ ().\-/]*\d){6,15}$/);

/** The member's answers. Targets are not part of it, because they have a dated history. */
export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  phone: phoneSchema.optional(),
  sex: sexSchema,
  birthDate: localDateSchema,
  heightCm: z.number().min(HEIGHT_CM_LIMITS.min).max(HEIGHT_CM_LIMITS.max),
  /** The weight that the member last confirmed for target calculation. */
  weightKg: weightKgSchema,
  activity: activityLevelSchema,
  goal: goalSchema,
  /** Equals `weightKg` when `goal` is `keep`. */
  targetWeightKg: weightKgSchema,
  /** Ignored when `goal` is `keep`. */
  weeklyRateKg: z.number().min(WEEKLY_RATE_KG_LIMITS.min).max(WEEKLY_RATE_KG_LIMITS.max),
  cuisines: z.array(cuisineSchema).max(CUISINES.length),
  restrictions: z.array(restrictionSchema).max(RESTRICTIONS.length),
  units: unitPreferencesSchema,
  /** Epoch milliseconds. */
  termsAcceptedAt: z.number().int().nonnegative(),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
