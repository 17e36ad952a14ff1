import { RESTRICTIONS } from '../diet';
import { type ConcurrentEdits, mergePart } from '../merge';
import type { ProfileFields } from './profile';

/** These fields are validated against each other, so they form one part. */
function selectTargetInputs(profile: ProfileFields): Partial<ProfileFields> {
  const { sex, birthDate, heightCm, weightKg, activity } = profile;
  const { goal, targetWeightKg, weeklyRateKg } = profile;
  return { sex, birthDate, heightCm, weightKg, activity, goal, targetWeightKg, weeklyRateKg };
}

/** Merges each restriction on its own, so that no other edit removes an allergy. */
export function mergeProfiles({
  base,
  earlier,
  later,
}: ConcurrentEdits<ProfileFields>): ProfileFields {
  if (!base) return later;
  const edits = { base, earlier, later };
  return {
    ...later,
    ...mergePart(edits, selectTargetInputs),
    displayName: mergePart(edits, ({ displayName }) => displayName),
    phone: mergePart(edits, ({ phone }) => phone),
    cuisines: mergePart(edits, ({ cuisines }) => cuisines),
    units: mergePart(edits, ({ units }) => units),
    restrictions: RESTRICTIONS.filter((restriction) =>
      mergePart(edits, ({ restrictions }) => restrictions.includes(restriction)),
    ),
  };
}
