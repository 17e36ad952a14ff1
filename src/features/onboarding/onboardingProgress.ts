import { METRIC_UNITS, type ProfileDraft, profileFieldsSchema, US_UNITS } from '@sorrel/domain';
import { z } from 'zod';

import { usesUsUnits } from '@/locales/deviceLocale';
import { defineDeviceState } from '@/store';

import { ONBOARDING_STEPS } from './steps';

/** Holds unfinished input too, so its fields are validated by each step's form. */
const draftSchema: z.ZodType<ProfileDraft> = z.record(z.string(), z.unknown());

/** Stored on each change, so that onboarding resumes after the app is killed. */
export const onboardingProgress = defineDeviceState(
  'onboardingProgress',
  z
    .object({ step: z.enum(ONBOARDING_STEPS), draft: draftSchema })
    .refine(
      ({ step, draft }) => step !== 'targets' || profileFieldsSchema.safeParse(draft).success,
    ),
  {
    step: 'about',
    draft: {
      units: usesUsUnits ? US_UNITS : METRIC_UNITS,
      weeklyRateKg: 0.5,
      cuisines: [],
      restrictions: [],
    },
  },
);
