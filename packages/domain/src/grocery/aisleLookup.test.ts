import { createTestIngredient } from '../../../../test/support/recipeFixtures';
import type { Aisle } from '../recipes';
import { createAisleLookup } from './aisleLookup';

const aisleByName: Record<string, Aisle> = {
  Tomatoes: 'produce',
  'Whole milk': 'dairy_eggs',
  'Soy milk': 'dairy_eggs',
  'Coconut milk': 'canned',
  'Green beans': 'produce',
  'Black beans': 'canned',
};
const findAisle = createAisleLookup(
  Object.entries(aisleByName).map(([name, aisle]) => ({
    name,
    food: createTestIngredient(name, 100, { aisle }).food!,
  })),
);

test.each<[string, Aisle]>([
  [' TOMATO ', 'produce'],
  ['coconut milk', 'canned'],
  ['oat milk', 'dairy_eggs'],
  ['coffee beans', 'other'],
  ['kitchen roll', 'other'],
  ['', 'other'],
])('assigns "%s" to %s', (name, expectedAisle) => {
  expect(findAisle(name)).toBe(expectedAisle);
});
