import { generateMealPlan, listPlanDays, type MealPlan, type PlannerContext } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate } from '@/store';

export interface PlanGeneration {
  generateWeek: () => void;
  /** Keeps the days before today. Absent unless the week has both past and remaining days. */
  generateRemainingDays: (() => void) | undefined;
}

export function usePlanGeneration(
  plan: MealPlan,
  context: PlannerContext,
  onChange: (plan: MealPlan, message: string) => void,
): PlanGeneration {
  const { t } = useTranslation('plan');
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const weekDates = listPlanDays(plan).map(({ date }) => date);
  const currentIndex = weekDates.indexOf(currentDate);

  function generateFrom(dayIndex: number): void {
    const options = { seed: clock.now(), dates: weekDates.slice(dayIndex) };
    onChange(generateMealPlan(plan, context, options), t('changes.generated'));
    playImpactHaptic();
  }

  return {
    generateWeek: () => generateFrom(0),
    generateRemainingDays: currentIndex > 0 ? () => generateFrom(currentIndex) : undefined,
  };
}
