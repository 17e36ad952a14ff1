import { mealSlotSchema, type NotificationTarget } from '@sorrel/domain';

import { useCurrentDate, useSelectDate } from '@/store';

import { useOpenAddFood } from './addFoodRequest';
import { useOpenScreen } from './useOpenScreen';

/** Opens a notification's target: a tab, the `AddFood` sheet or a route of the root stack. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const openScreen = useOpenScreen();
  const openAddFood = useOpenAddFood();
  const selectDate = useSelectDate();
  const currentDate = useCurrentDate();

  return ({ screen, params }) => {
    // A reminder is about today, whichever date was being viewed.
    if (screen === 'AddFood' || screen === 'Today') selectDate(currentDate);
    if (screen === 'AddFood') {
      openScreen({ screen: 'Today' });
      openAddFood({ slot: mealSlotSchema.safeParse(params?.slot).data });
    } else {
      openScreen({ screen, params });
    }
  };
}
