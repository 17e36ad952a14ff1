import {
  calculateMealNutrients,
  type LocalDate,
  type PlanDay,
  type PlannerContext,
} from '@sorrel/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FoodTile, ListGroup, ListRow, NutrientTiles, Sheet } from '@/components';
import { formatDate, formatGrams, formatKcal } from '@/locales/format';

import { formatMealTitle } from '../formatMeal';

interface DaySheetProps {
  /** `undefined` closes the sheet. */
  day: PlanDay | undefined;
  targets: PlannerContext['targets'];
  onClose: () => void;
  onRegenerate?: (date: LocalDate) => void;
}

export function DaySheet({ day, targets, onClose, onRegenerate }: DaySheetProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  return (
    <Sheet
      isOpen={day !== undefined}
      onClose={onClose}
      title={day ? formatDate(day.date, 'full') : ''}
      subtitle={t('day.targets', {
        kcal: formatKcal(targets.kcalTarget),
        protein: formatGrams(targets.proteinG),
      })}
      footer={
        day &&
        onRegenerate && (
          <Button
            icon={RefreshCw}
            label={t('day.regenerate')}
            onPress={() => onRegenerate(day.date)}
          />
        )
      }
    >
      <NutrientTiles nutrients={day?.nutrients ?? null} />
      {day && day.meals.length > 0 && (
        <ListGroup
          footnote={
            onRegenerate && day.meals.some(({ isLocked }) => isLocked)
              ? t('day.keepsLocked')
              : undefined
          }
        >
          {day.meals.map((meal) => (
            <ListRow
              key={meal.slot}
              leading={<FoodTile illustration={meal.recipe.illustration} />}
              title={formatMealTitle(meal)}
              subtitle={`${t(`common:slots.${meal.slot}`)} · ${formatKcal(calculateMealNutrients(meal).kcal)}`}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
