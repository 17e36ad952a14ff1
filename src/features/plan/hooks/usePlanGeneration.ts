import { getWeekStart, type MealPlan, type PlannerContext } from '@sorrel/domain';

import { usePlanGenerator } from '@/components/plan';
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
  const currentDate = useCurrentDate();
  const generateFrom = usePlanGenerator(plan, context, onChange);
  const isMidweek = getWeekStart(currentDate) === plan.date && currentDate > plan.date;
  return {
    generateWeek: () => generateFrom(plan.date),
    generateRemainingDays: isMidweek ? () => generateFrom(currentDate) : undefined,
  };
}
