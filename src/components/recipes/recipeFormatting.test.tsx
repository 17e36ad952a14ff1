import { type GroceryUnit, listRestrictionWarnings } from '@sorrel/domain';

import { createTestIngredient } from '../../../test/support/recipeFixtures';
import { formatShoppingAmount } from './formatShoppingAmount';
import { formatWarnings } from './formatWarnings';

test.each<[number, GroceryUnit, string]>([
  [0.5, 'can', '½\u00a0can'],
  [1.25, 'cup', '1¼\u00a0cups'],
  [1.5, 'piece', '1½'],
  [1.5, 'kg', '1.5\u00a0kg'],
  [1.2, 'lb', '1.2\u00a0lb'],
])('formats %d %s as %s', (quantity, unit, expectedText) => {
  expect(formatShoppingAmount({ quantity, unit })).toBe(expectedText);
});

test('names an unverified ingredient once for several restrictions', () => {
  const warnings = listRestrictionWarnings(
    [{ name: 'Nani’s masala', grams: 10 }],
    ['vegan', 'nut_free'],
  );
  expect(formatWarnings(warnings)).toBe(
    'We don’t know what’s in “Nani’s masala”, so check its label first.',
  );
});

test('lists the excluded ingredients in one sentence', () => {
  const ingredients = ['Paneer', 'Ghee', 'Nonfat Greek yogurt'].map((name) =>
    createTestIngredient(name, 50, { dietTags: ['dairy'] }),
  );
  expect(formatWarnings(listRestrictionWarnings(ingredients, ['vegan']))).toBe(
    'Doesn’t suit “Vegan”, because it has paneer, ghee and nonfat Greek yogurt.',
  );
});
