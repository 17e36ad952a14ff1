import { type Restriction, RESTRICTIONS } from '../diet';
import { createFieldParts, type DataPart, type PartLayout } from '../merge';
import { type ProfileFields, profileFieldsSchema } from './profile';

/** Each restriction is a part, so that no other edit removes an allergy. */
function createRestrictionPart(restriction: Restriction): DataPart<ProfileFields> {
  return {
    name: `restriction:${restriction}`,
    read: ({ restrictions }) => restrictions.includes(restriction),
    copy: (source, target) => ({
      ...target,
      restrictions: [
        ...target.restrictions.filter((other) => other !== restriction),
        ...(source.restrictions.includes(restriction) ? [restriction] : []),
      ],
    }),
  };
}

export const profileLayout: PartLayout<ProfileFields> = {
  parts: [
    ...createFieldParts<ProfileFields>(
      profileFieldsSchema.keyof().exclude(['restrictions']).options,
      {
        // These fields are validated against each other, so they form one part.
        targetInputs: [
          'sex',
          'birthDate',
          'heightCm',
          'weightKg',
          'activity',
          'goal',
          'targetWeightKg',
          'weeklyRateKg',
        ],
      },
    ),
    ...RESTRICTIONS.map(createRestrictionPart),
  ],
};
