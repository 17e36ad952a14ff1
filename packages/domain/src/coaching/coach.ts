import { z } from 'zod';

import { cuisineSchema, restrictionSchema } from '../diet';
import type { CoachPlan, PlanPrice } from './coachPlan';

export const COACH_KINDS = ['nutritionist', 'trainer', 'dietitian', 'yoga'] as const;
export const coachKindSchema = z.enum(COACH_KINDS);
export type CoachKind = z.infer<typeof coachKindSchema>;

/** ISO 639-1 codes. */
export const COACH_LANGUAGES = [
  'en',
  'ar',
  'bn',
  'zh',
  'fr',
  'de',
  'el',
  'hi',
  'id',
  'it',
  'ja',
  'ko',
  'pt',
  'es',
  'sw',
  'tl',
  'ta',
  'th',
  'tr',
  'ur',
  'vi',
  'yo',
] as const;
export const coachLanguageSchema = z.enum(COACH_LANGUAGES);
export type CoachLanguage = z.infer<typeof coachLanguageSchema>;

export const COACH_STATUSES = ['pending', 'approved', 'suspended', 'declined'] as const;
export const coachStatusSchema = z.enum(COACH_STATUSES);
export type CoachStatus = z.infer<typeof coachStatusSchema>;

export const COACH_LIMITS = {
  name: { min: 2, max: 40 },
  headline: { min: 10, max: 100 },
  bio: { min: 40, max: 1200 },
  credentials: { min: 10, max: 600 },
  cuisines: { min: 1, max: 5 },
  languages: { min: 1, max: 4 },
  specialties: { min: 0, max: 4 },
  decisionReason: { min: 5, max: 300 },
} as const;

interface Range {
  min: number;
  max: number;
}

function createTextSchema({ min, max }: Range): z.ZodString {
  return z.string().trim().min(min).max(max);
}

function createSetSchema<Item extends z.ZodType>(item: Item, range: Range): z.ZodArray<Item> {
  return z
    .array(item)
    .min(range.min)
    .max(range.max)
    .overwrite((items) => [...new Set(items)]);
}

/** The fields that an approved coach may edit without another review. */
export const coachProfileSchema = z.object({
  name: createTextSchema(COACH_LIMITS.name),
  headline: createTextSchema(COACH_LIMITS.headline),
  bio: createTextSchema(COACH_LIMITS.bio),
  cuisines: createSetSchema(cuisineSchema, COACH_LIMITS.cuisines),
  languages: createSetSchema(coachLanguageSchema, COACH_LIMITS.languages),
  specialties: createSetSchema(restrictionSchema, COACH_LIMITS.specialties),
});
export type CoachProfile = z.infer<typeof coachProfileSchema>;

/** A moderator verifies `kind` and `credentials`, so approval makes both read-only. */
export const coachApplicationSchema = coachProfileSchema.extend({
  kind: coachKindSchema,
  /** One credential a line. */
  credentials: createTextSchema(COACH_LIMITS.credentials),
});
export type CoachApplication = z.infer<typeof coachApplicationSchema>;

/** The applicant or coach is shown this text. */
export const decisionReasonSchema = createTextSchema(COACH_LIMITS.decisionReason);

export const coachDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved') }),
  z.object({ status: z.enum(['declined', 'suspended']), reason: decisionReasonSchema }),
]);
export type CoachDecision = z.infer<typeof coachDecisionSchema>;

export const MAX_RATING = 5;
export const ratingSchema = z.number().int().min(1).max(MAX_RATING);

export interface CoachSummary extends Omit<CoachProfile, 'bio'> {
  id: string;
  kind: CoachKind;
  photoId?: string;
  /** The mean rating; absent until the first one. */
  rating?: number;
  ratingCount: number;
  /** Absent when the coach has no active plan. */
  lowestPrice?: PlanPrice;
}

export interface CoachDetail extends CoachSummary, CoachApplication {
  plans: CoachPlan[];
}

/** What a coach and the moderators see: `plans` includes retired ones. */
export interface CoachAccount extends CoachDetail {
  status: CoachStatus;
  statusChangedAt: number;
  decisionReason?: string;
}
