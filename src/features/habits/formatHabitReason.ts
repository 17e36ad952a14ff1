import type { HabitFields, HabitKind, VolumeUnit } from '@sorrel/domain';

import { formatGrams, formatKcal, formatNumber, formatVolume } from '@/locales/format';
import { i18n } from '@/locales/i18n';

const FIGURE_FORMATTERS: Record<HabitKind, (value: number, unit: VolumeUnit) => string> = {
  protein: formatGrams,
  fiber: formatGrams,
  water: formatVolume,
  regularity: (mealCount) => formatNumber(mealCount, 1),
  steps: (stepCount) => formatNumber(stepCount),
  mindful: formatKcal,
};

export function formatHabitReason(
  { kind, reason }: Pick<HabitFields, 'kind' | 'reason'>,
  volumeUnit: VolumeUnit,
): string {
  const formatFigure = FIGURE_FORMATTERS[kind];
  return i18n.t(`habits:reasons.${kind}.${reason.status}`, {
    value: formatFigure(reason.value, volumeUnit),
    goal: formatFigure(reason.goal, volumeUnit),
  });
}
