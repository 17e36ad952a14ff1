import { formatWeightChange } from './weightChange';

test.each([
  [0.3, 'kg', '+0.3 kg'],
  [-0.5, 'lb', '−1.1 lb'],
  [-0.04, 'kg', '0 kg'],
] as const)('formats a change of %d kg in %s as "%s"', (changeKg, unit, expectedText) => {
  expect(formatWeightChange(changeKg, unit).replace(/\s/, ' ')).toBe(expectedText);
});
