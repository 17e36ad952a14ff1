import type { LocalDate, MealSlot } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic, useToast } from '@/components';
import type { MealItem } from './addFoodTab';
import { useServices } from '@/services/ServicesContext';
import { useRecordActions } from '@/store';

interface Meal {
  date: LocalDate;
  slot: MealSlot;
  items: readonly MealItem[];
  /** Called after the member undoes the save. */
  onUndo?: () => void;
}

/** Returns a function that saves a meal, offers Undo, and resolves to whether it was saved. */
export function useLogMeal(): (meal: Meal) => Promise<boolean> {
  const { t } = useTranslation(['addFood', 'common']);
  const { clock, crashReporter } = useServices();
  const actions = useRecordActions();
  const showToast = useToast();

  return async ({ date, slot, items, onUndo }) => {
    const now = clock.now();
    const [firstItem] = items;
    const slotName = t(`common:slots.${slot}`);
    try {
      const undo = await actions.writeRecords(
        items.map((item, index) => ({
          type: 'foodEntry',
          data: { ...item, date, slot, loggedAt: now + index },
        })),
      );
      playImpactHaptic();
      showToast({
        message:
          firstItem && items.length === 1
            ? t('logged.food', { name: firstItem.food.name, slot: slotName })
            : t('logged.foods', { count: items.length, slot: slotName }),
        onUndo: () => undo().then(onUndo),
      });
      return true;
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ message: t('logged.failed') });
      return false;
    }
  };
}
