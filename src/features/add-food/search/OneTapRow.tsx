import { type FoodServing, type LocalDate, sumServingNutrients } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodTile, ListRow } from '@/components';
import { FoodRow, type MealDraft } from '@/components/food';
import { formatKcal, formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';

import type { ServingActions } from '../components/AddableFoodRow';
import { AddButton } from '../components/AddButton';
import { formatMealName } from '../formatMealName';
import { useLogMeal } from '@/components/food';

interface OneTapRowProps {
  /** One food, or the foods of a meal. */
  servings: readonly FoodServing[];
  /** When a meal was last eaten. */
  lastDate?: LocalDate;
  draft: Pick<MealDraft, 'date' | 'slot'>;
  actions: ServingActions;
}

/** The plus logs at once, with Undo. The row itself leads to the draft, to change amounts. */
export function OneTapRow({
  servings,
  lastDate,
  draft,
  actions,
}: OneTapRowProps): ReactElement | null {
  const { t } = useTranslation('addFood');
  const currentDate = useCurrentDate();
  const logMeal = useLogMeal();
  const [isLogged, setIsLogged] = useState(false);
  const [firstServing] = servings;
  if (!firstServing) return null;

  const isMeal = servings.length > 1;
  const name = isMeal ? formatMealName(servings) : firstServing.food.name;

  async function logServings(): Promise<void> {
    const { date, slot } = draft;
    setIsLogged(await logMeal({ date, slot, items: servings, onUndo: () => setIsLogged(false) }));
  }

  const logButton = (
    <AddButton
      label={t('usual.log', { name })}
      doneLabel={t('usual.logged', { name })}
      isDone={isLogged}
      onPress={logServings}
    />
  );
  if (!isMeal) {
    return (
      <FoodRow
        {...firstServing}
        origin={firstServing.food.brand ?? null}
        onPress={() => actions.onOpen(firstServing)}
        trailing={logButton}
      />
    );
  }
  const kcalText = formatKcal(sumServingNutrients(servings).kcal);
  const dateText = lastDate && formatRelativeDate(lastDate, currentDate);
  return (
    <ListRow
      accessibilityHint={t('usual.adjustHint')}
      leading={<FoodTile illustration={firstServing.food.illustration} />}
      title={name}
      subtitle={[dateText, kcalText].filter(Boolean).join(' · ')}
      onPress={() => servings.filter(({ food }) => !actions.isAdded(food)).forEach(actions.onAdd)}
      trailing={logButton}
    />
  );
}
