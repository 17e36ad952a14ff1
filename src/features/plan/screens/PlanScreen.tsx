import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getWeekStart, type LocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Screen,
  ScreenBody,
  SegmentedControl,
  SkeletonList,
  useDoubleTapGuard,
} from '@/components';
import { formatWeekRange, formatWeekTitle, usePlanWriter, WeekButtons } from '@/components/plan';
import { useCurrentDate, useRefetchOnScreenFocus } from '@/store';
import { useFollowedPlan } from '@/store/plans';

import { MealsPane } from '../components/MealsPane';
import { PlanSourcePicker } from '../components/PlanSourcePicker';
import { PrepPane } from '../components/PrepPane';
import { GroceryActions } from '../grocery/GroceryActions';
import { GroceryPane } from '../grocery/GroceryPane';

const PANE_IDS = ['meals', 'prep', 'grocery'] as const;

type PlanParams = {
  pane?: (typeof PANE_IDS)[number];
  /** Defaults to the current week. */
  weekStart?: LocalDate;
};

export function PlanScreen({ route }: StaticScreenProps<PlanParams | undefined>): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const currentWeekStart = getWeekStart(currentDate);
  const { pane = 'meals', weekStart = currentWeekStart } = route.params ?? {};
  const week = useFollowedPlan(weekStart);
  const { plan, isLoading, savePlan } = week;
  useRefetchOnScreenFocus(week.refetchAssignedPlans);
  const writePlan = usePlanWriter(savePlan);
  // Generating puts a grocery row or another button where the pressed button was.
  const { isBlocked, blockTaps } = useDoubleTapGuard();

  function setParams(params: PlanParams): void {
    navigation.dispatch(CommonActions.setParams(params));
  }

  function selectWeek(nextWeekStart: LocalDate): void {
    // Without the parameter, the screen follows the calendar into the next week.
    setParams({ weekStart: nextWeekStart === currentWeekStart ? undefined : nextWeekStart });
  }

  function renderPane(): ReactElement {
    const openMeals = (): void => setParams({ pane: 'meals' });
    if (isLoading) {
      return (
        <ScreenBody>
          <SkeletonList />
        </ScreenBody>
      );
    }
    if (pane === 'prep') return <PrepPane plan={plan} onOpenMeals={openMeals} />;
    if (pane === 'grocery') {
      return <GroceryPane plan={plan} onGenerate={blockTaps} onOpenMeals={openMeals} />;
    }
    return (
      <MealsPane
        plan={plan}
        isReadOnly={week.coachId !== undefined}
        onChange={writePlan}
        onSelectWeek={selectWeek}
        onGenerate={blockTaps}
        onOpenGrocery={() => setParams({ pane: 'grocery' })}
      />
    );
  }

  return (
    <Screen
      title={formatWeekTitle(weekStart, currentDate)}
      subtitle={formatWeekRange(weekStart)}
      headerActions={
        pane === 'grocery' ? (
          <GroceryActions plan={plan} />
        ) : (
          <WeekButtons weekStart={weekStart} onChange={selectWeek} />
        )
      }
      toolbar={
        <>
          <SegmentedControl
            options={PANE_IDS.map((paneId) => ({ value: paneId, label: t(`panes.${paneId}`) }))}
            value={pane}
            onChange={(paneId) => setParams({ pane: paneId })}
          />
          <PlanSourcePicker week={week} />
        </>
      }
      isScrollable={false}
    >
      <View aria-hidden={isBlocked} style={{ flex: 1, pointerEvents: isBlocked ? 'none' : 'auto' }}>
        {renderPane()}
      </View>
    </Screen>
  );
}
