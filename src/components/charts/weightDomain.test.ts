import { calculateWeightDomain } from './weightDomain';

test('gives a single reading room on both sides', () => {
  const [minKg, maxKg] = calculateWeightDomain([70], undefined);
  expect(minKg).toBeLessThan(69);
  expect(maxKg).toBeGreaterThan(71);
});

test('includes a near goal', () => {
  expect(calculateWeightDomain([70, 68], 67)[0]).toBeLessThan(67);
});

test('leaves out a goal that would flatten the trend', () => {
  expect(calculateWeightDomain([100, 98], 70)[0]).toBeGreaterThan(97);
});
