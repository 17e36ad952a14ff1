import { type ClientDetail, listMeals, listMealWarnings, type MealPlan } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';

/** Returns a function that resolves to true at once, unless a meal may break a restriction. */
export function useAssignConfirmation({
  name,
  restrictions,
}: ClientDetail): (plan: MealPlan) => Promise<boolean> {
  const { t } = useTranslation(['coachConsole', 'common']);
  const confirm = useConfirm();
  return async (plan) => {
    const warningsByMeal = listMeals(plan)
      .map((meal) => listMealWarnings(meal, restrictions))
      .filter((warnings) => warnings.length > 0);
    if (warningsByMeal.length === 0) return true;
    const labels = warningsByMeal
      .flat()
      .map(({ restriction }) => t(`common:restrictions.${restriction}`));
    return confirm({
      title: t('mealPlan.warningTitle', { count: warningsByMeal.length, name }),
      message: t('mealPlan.warningMessage', { restrictions: [...new Set(labels)].join(', ') }),
      confirmLabel: t('mealPlan.assignAnyway'),
      cancelLabel: t('mealPlan.keepEditing'),
    });
  };
}
