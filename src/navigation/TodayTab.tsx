import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TodayScreen } from '@/features/today/screens/TodayScreen';

import { useOpenAddFood } from './addFoodRequest';

/** Composes Today with what other features add to it; see `TodaySlots`. */
export function TodayTab(): ReactElement {
  const navigation = useNavigation();
  const openAddFood = useOpenAddFood();
  return (
    <TodayScreen
      onAddFood={(slot) => openAddFood({ slot })}
      onOpenSettings={() => navigation.dispatch(CommonActions.navigate('Settings'))}
    />
  );
}
