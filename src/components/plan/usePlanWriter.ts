import type { MealPlan } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import type { Undo } from '@/store';

import { useToast } from '../overlays/ToastProvider';

/** Wraps `savePlan`: shows `message` with Undo, or reports a plan above the record size limit. */
export function usePlanWriter(
  savePlan: (plan: MealPlan) => Promise<Undo>,
): (plan: MealPlan, message?: string) => void {
  const { t } = useTranslation('plan');
  const { crashReporter } = useServices();
  const showToast = useToast();
  return (plan, message) => {
    savePlan(plan).then(
      (onUndo) => message !== undefined && showToast({ message, onUndo }),
      (error: unknown) => {
        crashReporter.recordError(error);
        showToast({ message: t('saveFailed') });
      },
    );
  };
}
