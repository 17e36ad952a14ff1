import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { mealSlotSchema, type NotificationTarget } from '@sorrel/domain';

import { useCurrentDate, useSelectDate } from '@/store';

import { useOpenAddFood } from './addFoodRequest';

const TAB_NAMES = ['Today', 'Plan', 'Progress', 'Connect'];

/** Opens a notification's target: a tab, the `AddFood` sheet or a route of the root stack. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const openAddFood = useOpenAddFood();
  const selectDate = useSelectDate();
  const currentDate = useCurrentDate();

  return ({ screen, params }) => {
    // A reminder is about today, whichever date was being viewed.
    if (screen === 'AddFood' || screen === 'Today') selectDate(currentDate);
    if (screen === 'AddFood') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
      openAddFood({ slot: mealSlotSchema.safeParse(params?.slot).data });
    } else if (TAB_NAMES.includes(screen)) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
    } else {
      navigation.dispatch(CommonActions.navigate(screen, params));
    }
  };
}
