import { getTrendDirection } from './weightChange';

const STEADY_LIMIT_KCAL = 100;

/**
 * Returns the trend's direction when the estimate agrees with it. With little data the estimate
 * stays near the formula, and can point the other way. `surplusKcal` is intake minus the estimate.
 */
export function getEnergyConclusion(
  weeklyChangeKg: number,
  surplusKcal: number,
): ReturnType<typeof getTrendDirection> | 'uncertain' {
  const direction = getTrendDirection(weeklyChangeKg);
  const isConsistent =
    direction === 'steady'
      ? Math.abs(surplusKcal) < STEADY_LIMIT_KCAL
      : Math.sign(surplusKcal) === Math.sign(weeklyChangeKg);
  return isConsistent ? direction : 'uncertain';
}
