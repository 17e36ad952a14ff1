import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CaptureShortcuts } from '@/features/add-food/camera/CaptureShortcuts';
import { CopyMenu } from '@/features/add-food/copy/CopyMenu';
import { useMealPhotoPaths } from '@/features/add-food/photo/mealPhotoPaths';
import { PendingPhotoCards } from '@/features/add-food/photo/pending/PendingPhotoCards';
import { UsualShortcuts } from '@/features/add-food/usual/UsualShortcuts';
import { NextClassCard } from '@/features/classes/components/NextClassCard';
import { TodayCoachCard } from '@/features/coaching/components/TodayCoachCard';
import { HabitCard } from '@/features/habits/components/HabitCard';
import { NoticesButton } from '@/features/notices/components/NoticesButton';
import { PlannedMeal } from '@/features/plan/components/PlannedMeal';
import { StreakBadge } from '@/features/progress/components/StreakBadge';
import { DueReminderBanner } from '@/features/reminders/components/DueReminderBanner';
import { StepsCard } from '@/features/steps/components/StepsCard';
import { TodayScreen } from '@/features/today/screens/TodayScreen';

import { useOpenAddFood } from './addFoodRequest';
import { RoleCard } from './RoleCard';
import { useOpenTarget } from './useOpenTarget';

/** Composes Today with what other features add to it; see `TodaySlots`. */
export function TodayTab(): ReactElement {
  const navigation = useNavigation();
  const openAddFood = useOpenAddFood();
  const openTarget = useOpenTarget();
  const { getPhotoPath } = useMealPhotoPaths();
  return (
    <TodayScreen
      onAddFood={(slot) => openAddFood({ slot })}
      onOpenSettings={() => navigation.navigate('Settings')}
      headerAccessory={
        <>
          <StreakBadge />
          <NoticesButton />
        </>
      }
      topCards={
        <>
          <RoleCard />
          <PendingPhotoCards />
          <DueReminderBanner onOpen={openTarget} />
        </>
      }
      MealActions={CopyMenu}
      mealShortcuts={<CaptureShortcuts onOpenTab={(tab) => openAddFood({ tab })} />}
      getPhotoPath={getPhotoPath}
      stepsCard={<StepsCard />}
      MealAccessory={PlannedMeal}
      habitCard={<HabitCard />}
      usualFoods={<UsualShortcuts />}
      bottomCards={
        <>
          <NextClassCard />
          <TodayCoachCard />
        </>
      }
    />
  );
}
