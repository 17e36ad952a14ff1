import { createTestIngredient } from '../../../../test/support/recipeFixtures';
import {
  calculateHouseholdAmount,
  calculateShoppingAmount,
  convertAmountForDisplay,
  type GroceryUnit,
  type UnitSystem,
} from './shoppingAmount';

const ONION_UNIT = { name: 'piece', grams: 110 } as const;

test.each([
  [2, 5],
  [121, 130],
  [300.0000000001, 300],
  [410, 450],
  [1130, 1200],
])('rounds %d g up to %d g', (grams, quantity) => {
  expect(calculateShoppingAmount(grams)).toEqual({ quantity, unit: 'g' });
});

test.each([
  [5, 1],
  [115, 1],
  [150, 2],
])('buys %d g of onion as %d whole', (grams, quantity) => {
  expect(calculateShoppingAmount(grams, ONION_UNIT)).toEqual({ quantity, unit: 'piece' });
});

test.each<[number, GroceryUnit, UnitSystem, number, GroceryUnit]>([
  [1200, 'g', 'metric', 1.2, 'kg'],
  [950, 'ml', 'metric', 950, 'ml'],
  [7, 'tsp', 'metric', 3, 'tbsp'],
  [300, 'g', 'imperial', 11, 'oz'],
  [1200, 'g', 'imperial', 2.75, 'lb'],
  [250, 'ml', 'imperial', 8.5, 'fl_oz'],
  [7, 'piece', 'imperial', 7, 'piece'],
])('shows %d %s in %s as %d %s', (quantity, unit, unitSystem, expectedQuantity, expectedUnit) => {
  expect(convertAmountForDisplay({ quantity, unit }, unitSystem)).toEqual({
    quantity: expectedQuantity,
    unit: expectedUnit,
  });
});

test('measures a recipe ingredient in quarters', () => {
  const ingredient = createTestIngredient('Onions', 160, { unit: ONION_UNIT });
  expect(calculateHouseholdAmount(ingredient, 'metric')).toEqual({ quantity: 1.5, unit: 'piece' });
});

test.each<[number, UnitSystem, number, GroceryUnit]>([
  [10, 'metric', 2, 'tsp'],
  [30, 'imperial', 2, 'tbsp'],
  [358, 'metric', 360, 'ml'],
  [358, 'imperial', 1.5, 'cup'],
])('measures %d ml in %s as %d %s', (grams, unitSystem, quantity, unit) => {
  const ingredient = createTestIngredient('Milk', grams, { unit: { name: 'ml', grams: 1 } });
  expect(calculateHouseholdAmount(ingredient, unitSystem)).toEqual({ quantity, unit });
});

test('gives ounces for a weighed ingredient only in imperial', () => {
  const ingredient = createTestIngredient('Rice', 170);
  expect(calculateHouseholdAmount(ingredient, 'imperial')).toEqual({ quantity: 6, unit: 'oz' });
  expect(calculateHouseholdAmount(ingredient, 'metric')).toBeUndefined();
});

test.each<[number, number, GroceryUnit]>([
  [480, 17, 'oz'],
  [957, 2, 'lb'],
])('measures %d g in imperial as %d %s', (grams, quantity, unit) => {
  const ingredient = createTestIngredient('Flour', grams);
  expect(calculateHouseholdAmount(ingredient, 'imperial')).toEqual({ quantity, unit });
});
