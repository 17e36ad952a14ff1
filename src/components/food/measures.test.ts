import { TEST_FOOD } from '../../../test/support/sync/syncFixtures';
import { changeMeasure, getMeasureKey, listMeasures, stepQuantity, toAmount } from './measures';

const CUP = { unit: 'portion', portion: { label: 'cup', grams: 158 } } as const;
const GRAMS = { unit: 'g' } as const;

test('a food without a weight can be entered in servings only', () => {
  const food = { ...TEST_FOOD, servingG: undefined, portions: [] };
  expect(listMeasures(food, { unit: 'serving', quantity: 1 })).toEqual([{ unit: 'serving' }]);
});

test('a drink measured in millilitres offers no ounces', () => {
  const measures = listMeasures({ ...TEST_FOOD, basis: 'ml' }, { ...GRAMS, quantity: 1 });
  expect(measures.map(getMeasureKey)).toEqual(['cup:158', 'g']);
});

test('changing to grams keeps the weight', () => {
  expect(changeMeasure(TEST_FOOD, { measure: CUP, quantity: 2 }, GRAMS).quantity).toBe(316);
});

test('a quantity typed before its unit is kept', () => {
  expect(changeMeasure(TEST_FOOD, { measure: CUP, quantity: 150 }, GRAMS).quantity).toBe(150);
});

test.each([
  [158, 1, 160],
  [158, -1, 150],
  [10, -1, 10],
  [5000, 1, 5000],
  [null, 1, 10],
] as const)('a step from %s g in direction %i gives %i g', (quantity, direction, expected) => {
  expect(stepQuantity({ measure: GRAMS, quantity }, direction).quantity).toBe(expected);
});

test.each([null, NaN, 0.05, 21])('%s portions is not an amount', (quantity) => {
  expect(toAmount({ measure: CUP, quantity })).toBeNull();
});
