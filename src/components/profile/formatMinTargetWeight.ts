import { calculateMinTargetWeightKg, convertFromKg, type WeightUnit } from '@sorrel/domain';

import { formatQuantity } from '@/locales/format';

/** Rounds up, so that the displayed minimum is itself accepted. */
export function formatMinTargetWeight(heightCm: number, unit: WeightUnit): string {
  const minWeight = convertFromKg(calculateMinTargetWeightKg(heightCm), unit);
  return formatQuantity(Math.ceil(minWeight * 10 + 0.05) / 10, unit, 1);
}
