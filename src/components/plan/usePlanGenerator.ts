import {
  generateMealPlan,
  hasCuisineShortfall,
  listPlanDays,
  type LocalDate,
  type MealPlan,
  type PlannerContext,
} from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic } from '@/components';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that replans the days of `plan` from `startDate` on. */
export function usePlanGenerator(
  plan: MealPlan,
  context: PlannerContext,
  onChange: (plan: MealPlan, message: string) => void,
): (startDate: LocalDate) => void {
  const { t } = useTranslation('plan');
  const { clock } = useServices();
  return (startDate) => {
    const dates = listPlanDays(plan)
      .map(({ date }) => date)
      .filter((date) => date >= startDate);
    const nextPlan = generateMealPlan(plan, context, { seed: clock.now(), dates });
    const hasOtherCuisines = hasCuisineShortfall(nextPlan, context, startDate);
    onChange(nextPlan, t(hasOtherCuisines ? 'changes.generatedMixed' : 'changes.generated'));
    playImpactHaptic();
  };
}
