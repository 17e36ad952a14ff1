import { z } from 'zod';

import { type LocalDate, localDateSchema } from '../dates';
import { normalizeNumberText } from '../units';
import { AGE_LIMITS, calculateAge, findGoalIssue } from './eligibility';
import { phoneSchema, type ProfileFields, profileFieldsSchema, weightKgSchema } from './profile';

export type ProfileDraft = Partial<ProfileFields>;

/** Validates one part of a draft, and yields that part's fields. */
export type ProfileSectionSchema = z.ZodType<ProfileDraft, ProfileDraft>;

const phoneInputSchema = z
  .string()
  .optional()
  .transform((text) => normalizeNumberText(text ?? '') || undefined)
  .pipe(phoneSchema.optional());

export function createAboutSectionSchema(currentDate: LocalDate): ProfileSectionSchema {
  return profileFieldsSchema.pick({ displayName: true, sex: true, termsAcceptedAt: true }).extend({
    phone: phoneInputSchema,
    birthDate: localDateSchema.refine((birthDate) => {
      const age = calculateAge(birthDate, currentDate);
      return age >= AGE_LIMITS.min && age <= AGE_LIMITS.max;
    }),
  });
}

export const bodySectionSchema: ProfileSectionSchema = profileFieldsSchema.pick({
  units: true,
  heightCm: true,
  weightKg: true,
  activity: true,
});

/** Ignores any `targetWeightKg` when `goal` is `keep`. Goal issues use `GoalIssue` as message. */
export const goalSectionSchema: ProfileSectionSchema = profileFieldsSchema
  .pick({ goal: true, heightCm: true, weightKg: true, weeklyRateKg: true })
  .extend({ targetWeightKg: z.number().catch(NaN) })
  .transform((fields) => ({
    ...fields,
    targetWeightKg: fields.goal === 'keep' ? fields.weightKg : fields.targetWeightKg,
  }))
  .superRefine((fields, context) => {
    const { success: isInRange } = weightKgSchema.safeParse(fields.targetWeightKg);
    const message = isInRange ? findGoalIssue(fields) : 'target_out_of_range';
    if (message) context.addIssue({ code: 'custom', path: ['targetWeightKg'], message });
  });

export const foodSectionSchema: ProfileSectionSchema = profileFieldsSchema.pick({
  cuisines: true,
  restrictions: true,
});
