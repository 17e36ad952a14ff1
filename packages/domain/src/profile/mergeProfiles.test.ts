import { createSampleProfile } from '../../../../dev/seed/sampleMember';
import { mergeProfiles } from './mergeProfiles';
import type { ProfileFields } from './profile';

const base = createSampleProfile('2026-04-20', { restrictions: ['vegetarian'] });

function mergeChanges(earlier: Partial<ProfileFields>, later: Partial<ProfileFields>) {
  return mergeProfiles({ base, earlier: { ...base, ...earlier }, later: { ...base, ...later } });
}

test('a new restriction survives a later change of the name', () => {
  expect(mergeChanges({ restrictions: ['vegan'] }, { displayName: 'Asha' })).toEqual({
    ...base,
    displayName: 'Asha',
    restrictions: ['vegan'],
  });
});

test('restrictions that each phone added are both kept', () => {
  const { restrictions } = mergeChanges(
    { restrictions: ['vegetarian', 'halal'] },
    { restrictions: ['vegetarian', 'kosher'] },
  );
  expect(restrictions.sort()).toEqual(['halal', 'kosher', 'vegetarian']);
});

test('a goal is not combined with the body measurements of another edit', () => {
  expect(mergeChanges({ targetWeightKg: 55 }, { heightCm: 190 })).toEqual({
    ...base,
    heightCm: 190,
  });
});
