import { createTestIngredient } from '../../../../test/support/recipeFixtures';
import { type Restriction, RESTRICTIONS } from '../diet';
import type { DietTag } from './ingredient';
import { isSuitable, listRestrictionWarnings, listSuitableRestrictions } from './suitability';

const createTaggedIngredient = (tag: DietTag) =>
  createTestIngredient(tag, 100, { dietTags: [tag] });

test.each<[DietTag, Restriction[]]>([
  ['beef', ['vegetarian', 'vegan', 'pescatarian', 'jain', 'no_beef']],
  ['pork', ['vegetarian', 'vegan', 'pescatarian', 'halal', 'kosher', 'jain', 'no_pork']],
  ['lamb_or_goat', ['vegetarian', 'vegan', 'pescatarian', 'jain']],
  ['poultry', ['vegetarian', 'vegan', 'pescatarian', 'jain']],
  ['fish', ['vegetarian', 'vegan', 'jain']],
  ['scaleless_fish', ['vegetarian', 'vegan', 'kosher', 'jain']],
  ['shellfish', ['vegetarian', 'vegan', 'kosher', 'jain', 'shellfish_free']],
  [
    'gelatin',
    ['vegetarian', 'vegan', 'pescatarian', 'halal', 'kosher', 'jain', 'no_beef', 'no_pork'],
  ],
  ['animal_rennet', ['vegetarian', 'vegan', 'kosher', 'jain']],
  ['dairy', ['vegan', 'dairy_free']],
  ['egg', ['vegan', 'jain', 'egg_free']],
  ['honey', ['vegan', 'jain']],
  ['alcohol', ['halal', 'jain']],
  ['gluten', ['gluten_free']],
  ['soy', ['soy_free']],
  ['peanut', ['nut_free']],
  ['tree_nut', ['nut_free']],
  ['allium', ['jain']],
  ['root_vegetable', ['jain']],
  ['mushroom', ['jain']],
])('%s breaks exactly %j', (tag, expectedRestrictions) => {
  const ingredients = [createTaggedIngredient(tag)];
  const violatedRestrictions = RESTRICTIONS.filter(
    (restriction) => !isSuitable(ingredients, [restriction]),
  );
  expect(violatedRestrictions).toEqual(expectedRestrictions);
});

test('reports meat with dairy as not kosher', () => {
  const ingredients = [createTaggedIngredient('poultry'), createTaggedIngredient('dairy')];
  expect(listRestrictionWarnings(ingredients, ['kosher'])).toEqual([
    { restriction: 'kosher', reason: 'meat_with_dairy', ingredientNames: ['poultry', 'dairy'] },
  ]);
});

test('accepts fish with dairy as kosher', () => {
  const ingredients = [createTaggedIngredient('fish'), createTaggedIngredient('dairy')];
  expect(isSuitable(ingredients, ['kosher'])).toBe(true);
});

test.each([
  ['free text', { name: 'Secret sauce', grams: 20 }],
  ['a food without tags', createTestIngredient('Secret sauce', 20, { dietTags: undefined })],
])('never reports %s as suitable', (_, ingredient) => {
  expect(listSuitableRestrictions([ingredient])).toEqual([]);
  expect(listRestrictionWarnings([ingredient], ['vegan'])).toEqual([
    { restriction: 'vegan', reason: 'unverified', ingredientNames: ['Secret sauce'] },
  ]);
});
