import { getEnergyConclusion } from './energyConclusion';

test.each([
  [-0.4, -450, 'losing'],
  [0.3, 300, 'gaining'],
  [0, 40, 'steady'],
  [0.3, -450, 'uncertain'],
  [0, -450, 'uncertain'],
])('maps %d kg a week and a surplus of %d kcal to %s', (changeKg, surplusKcal, expected) => {
  expect(getEnergyConclusion(changeKg, surplusKcal)).toBe(expected);
});
