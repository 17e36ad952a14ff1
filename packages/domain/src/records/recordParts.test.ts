import { createSampleProfile } from '../../../../dev/seed/sampleMember';
import type { ProfileFields } from '../profile';
import { copyRecordParts, listChangedPartNames } from './recordParts';

const profile = createSampleProfile('2026-04-20', { restrictions: ['vegetarian'] });

/** Applies the parts that `laterChanges` edit to the profile that has `earlierChanges`. */
function mergeProfileChanges(
  earlierChanges: Partial<ProfileFields>,
  laterChanges: Partial<ProfileFields>,
) {
  const laterProfile = { ...profile, ...laterChanges };
  const partNames = listChangedPartNames('profile', profile, laterProfile)!;
  return copyRecordParts('profile', partNames, laterProfile, { ...profile, ...earlierChanges });
}

test('a new restriction survives a later change of the name', () => {
  expect(mergeProfileChanges({ restrictions: ['vegan'] }, { displayName: 'Asha' })).toEqual({
    ...profile,
    displayName: 'Asha',
    restrictions: ['vegan'],
  });
});

test('restrictions that each phone added are both kept', () => {
  const mergedProfile = mergeProfileChanges(
    { restrictions: ['vegetarian', 'halal'] },
    { restrictions: ['vegetarian', 'kosher'] },
  );
  expect(mergedProfile?.restrictions).toEqual(['vegetarian', 'halal', 'kosher']);
});

test('a goal is not combined with the body measurements of another edit', () => {
  expect(mergeProfileChanges({ targetWeightKg: 55 }, { heightCm: 190 })).toEqual({
    ...profile,
    heightCm: 190,
  });
});
