import {
  calculateBatchServings,
  findMeal,
  generateMealPlan,
  listPlanDays,
  type LocalDate,
  type Meal,
  type MealPlan,
  type MealPosition,
  type PlannerContext,
  type Recipe,
  removeMeal,
  replaceUnsuitableMeals,
  setMeal,
  swapMeals,
} from '@sorrel/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic } from '@/components';
import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';

import { formatPosition } from './formatMeal';
import { MealGrid } from './grid/MealGrid';
import { listPlanCells } from './grid/planCells';
import { PlanNotices } from './PlanNotices';
import { DaySheet } from './sheets/DaySheet';
import { MealSheet } from './sheets/MealSheet';
import { MoveSheet } from './sheets/MoveSheet';
import { ReplaceSheet } from './sheets/ReplaceSheet';
import { usePlanGenerator } from './usePlanGenerator';

type OpenSheet =
  { name: 'meal' | 'replace' | 'move'; position: MealPosition } | { name: 'day'; date: LocalDate };

interface MealPlanEditorProps {
  plan: MealPlan;
  context: PlannerContext;
  currentDate: LocalDate;
  /** `message` describes a change that deserves an Undo toast. */
  onChange: (plan: MealPlan, message?: string) => void;
  /** `servings` is how much the household cooks of `recipe` at once. */
  onOpenRecipe?: (recipe: Recipe, servings: number) => void;
  isReadOnly?: boolean;
}

/** A controlled editor of one week. It fills its parent and reads no member record. */
export function MealPlanEditor({
  plan,
  context,
  currentDate,
  onChange,
  onOpenRecipe,
  isReadOnly = false,
}: MealPlanEditorProps): ReactElement {
  const { t } = useTranslation('plan');
  const { clock } = useServices();
  const generateFrom = usePlanGenerator(plan, context, onChange);
  const [sheet, setSheet] = useState<OpenSheet>();
  const days = useMemo(() => listPlanDays(plan), [plan]);
  const cells = useMemo(
    () => listPlanCells(plan, context.restrictions),
    [plan, context.restrictions],
  );
  const position = sheet && sheet.name !== 'day' ? sheet.position : undefined;
  const meal = position && findMeal(plan, position);
  const day = days.find(
    ({ date }) => date === (sheet?.name === 'day' ? sheet.date : position?.date),
  );
  // Without recipes, generation would only remove meals.
  const canGenerate = !isReadOnly && context.recipes.length > 0;

  function closeSheet(): void {
    setSheet(undefined);
  }

  function commitChange(nextPlan: MealPlan, message: string): void {
    playImpactHaptic();
    closeSheet();
    onChange(nextPlan, message);
  }

  function moveMeal(source: MealPosition, destination: MealPosition): void {
    commitChange(
      swapMeals(plan, source, destination),
      t('changes.moved', { position: formatPosition(destination) }),
    );
  }

  function replaceMeal(nextMeal: Meal): void {
    commitChange(
      setMeal(plan, nextMeal),
      t('changes.planned', { position: formatPosition(nextMeal) }),
    );
  }

  function deleteMeal(removedMeal: Meal): void {
    commitChange(
      removeMeal(plan, removedMeal),
      t('changes.removed', { title: removedMeal.recipe.title }),
    );
  }

  function regenerateDay(date: LocalDate): void {
    commitChange(
      generateMealPlan(plan, context, { seed: clock.now(), dates: [date] }),
      t('changes.dayGenerated', { day: formatDate(date, 'weekday') }),
    );
  }

  function replaceMarkedMeals(): void {
    commitChange(replaceUnsuitableMeals(plan, context, clock.now()), t('changes.replaced'));
  }

  return (
    <>
      <MealGrid
        // Each week starts with its own scroll offset and notices.
        key={plan.date}
        days={days}
        cells={cells}
        currentDate={currentDate}
        isReadOnly={isReadOnly}
        header={
          <PlanNotices
            plan={plan}
            context={context}
            currentDate={currentDate}
            onRegenerateRemaining={canGenerate ? () => generateFrom(currentDate) : undefined}
            onReplaceUnsuitable={canGenerate ? replaceMarkedMeals : undefined}
          />
        }
        onPressCell={(cell) =>
          setSheet({ name: cell.meal ? 'meal' : 'replace', position: cell.position })
        }
        onPressDay={(date) => setSheet({ name: 'day', date })}
        onSwap={moveMeal}
      />
      <MealSheet
        meal={sheet?.name === 'meal' ? meal : undefined}
        dayKcal={day?.nutrients.kcal ?? 0}
        context={context}
        isReadOnly={isReadOnly}
        onClose={closeSheet}
        onChange={(nextMeal) => onChange(setMeal(plan, nextMeal))}
        onOpenSheet={(name, mealPosition) => setSheet({ name, position: mealPosition })}
        onRemove={deleteMeal}
        onOpenRecipe={
          position &&
          onOpenRecipe &&
          ((recipe) => onOpenRecipe(recipe, calculateBatchServings(plan, position, recipe)))
        }
      />
      <ReplaceSheet
        position={sheet?.name === 'replace' ? position : undefined}
        plan={plan}
        context={context}
        onClose={closeSheet}
        onChoose={replaceMeal}
      />
      <MoveSheet
        meal={sheet?.name === 'move' ? meal : undefined}
        plan={plan}
        onClose={closeSheet}
        onMove={moveMeal}
      />
      <DaySheet
        day={sheet?.name === 'day' ? day : undefined}
        targets={context.targets}
        onClose={closeSheet}
        onRegenerate={canGenerate ? regenerateDay : undefined}
      />
    </>
  );
}
