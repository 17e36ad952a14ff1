import {
  addLocalDays,
  createMealFromRecipe,
  DAYS_PER_WEEK,
  getWeekStart,
  type MealPosition,
  type Recipe,
  setMeal,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, playImpactHaptic, SegmentedControl, SkeletonList } from '@/components';
import { useCurrentDate } from '@/store';
import { useFollowedPlan, usePlannerContext, useWeekPlan } from '@/store/plans';

import { formatPosition } from '../plan/formatMeal';
import { PositionPicker } from '../plan/sheets/PositionPicker';
import { usePlanWriter } from '../plan/usePlanWriter';

interface AddToPlanFormProps {
  recipe: Recipe;
  onDone: () => void;
}

export function AddToPlanForm({ recipe, onDone }: AddToPlanFormProps): ReactElement {
  const { t } = useTranslation('plan');
  const currentDate = useCurrentDate();
  const currentWeekStart = getWeekStart(currentDate);
  const [weekStart, setWeekStart] = useState(currentWeekStart);
  const { plan, isLoading, savePlan } = useWeekPlan(weekStart);
  const writePlan = usePlanWriter(savePlan);
  const context = usePlannerContext();
  const { assignedPlans, coachId } = useFollowedPlan(weekStart);
  const coachName = assignedPlans.find((assigned) => assigned.coachId === coachId)?.coachName;

  function planRecipe(position: MealPosition): void {
    // The member chose this meal, so regenerating the week must not replace it.
    const meal = { ...createMealFromRecipe(plan, position, recipe, context), isLocked: true };
    writePlan(setMeal(plan, meal), t('changes.planned', { position: formatPosition(position) }));
    playImpactHaptic();
    onDone();
  }

  return (
    <>
      <SegmentedControl
        role="radio"
        options={[
          { value: currentWeekStart, label: t('weeks.current') },
          { value: addLocalDays(currentWeekStart, DAYS_PER_WEEK), label: t('weeks.next') },
        ]}
        value={weekStart}
        onChange={setWeekStart}
      />
      {coachName !== undefined && <Banner message={t('add.followsCoach', { name: coachName })} />}
      {isLoading ? (
        <SkeletonList rowCount={DAYS_PER_WEEK} />
      ) : (
        <PositionPicker
          plan={plan}
          initialSlot={recipe.slots.at(-1) ?? 'dinner'}
          isExcluded={({ date }) => date < currentDate}
          onPick={planRecipe}
        />
      )}
    </>
  );
}
