import type { WeightUnit } from '@sorrel/domain';

import { formatWeight } from '@/locales/format';
import { i18n } from '@/locales/i18n';

const STEADY_LIMIT_KG = 0.05;

export function getTrendDirection(weeklyChangeKg: number): 'losing' | 'steady' | 'gaining' {
  if (Math.abs(weeklyChangeKg) < STEADY_LIMIT_KG) return 'steady';
  return weeklyChangeKg < 0 ? 'losing' : 'gaining';
}

/** Returns "Down 0.4 kg a week", "Up 0.2 kg a week" or "Holding steady". */
export function formatWeeklyChange(weeklyChangeKg: number, unit: WeightUnit): string {
  return i18n.t(`progress:weight.directions.${getTrendDirection(weeklyChangeKg)}`, {
    weight: formatWeight(Math.abs(weeklyChangeKg), unit),
  });
}
