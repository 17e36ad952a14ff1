import { convertFromKg, roundToDigits, type WeightUnit } from '@sorrel/domain';

import { formatWeight } from '@/locales/format';
import { i18n } from '@/locales/i18n';

const STEADY_LIMIT_KG = 0.05;

export function getTrendDirection(weeklyChangeKg: number): 'losing' | 'steady' | 'gaining' {
  if (Math.abs(weeklyChangeKg) < STEADY_LIMIT_KG) return 'steady';
  return weeklyChangeKg < 0 ? 'losing' : 'gaining';
}

/** Returns "+0.3 kg", "−0.4 kg" or, for a change that rounds to zero, "0 kg". */
export function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  const weightText = formatWeight(Math.abs(changeKg), unit);
  if (roundToDigits(convertFromKg(Math.abs(changeKg), unit), 1) === 0) return weightText;
  return `${changeKg < 0 ? '−' : '+'}${weightText}`;
}

/** Returns "Down 0.4 kg a week", "Up 0.2 kg a week" or "Holding steady". */
export function formatWeeklyChange(weeklyChangeKg: number, unit: WeightUnit): string {
  return i18n.t(`progress:weight.directions.${getTrendDirection(weeklyChangeKg)}`, {
    weight: formatWeight(Math.abs(weeklyChangeKg), unit),
  });
}
