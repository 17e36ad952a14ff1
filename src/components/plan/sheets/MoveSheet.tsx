import { isSamePosition, type Meal, type MealPlan, type MealPosition } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components';

import { PositionPicker } from './PositionPicker';

interface MoveSheetProps {
  /** `undefined` closes the sheet. */
  meal: Meal | undefined;
  plan: MealPlan;
  onClose: () => void;
  onMove: (source: MealPosition, destination: MealPosition) => void;
}

/** The alternative to dragging, for screen readers and switch control. */
export function MoveSheet({ meal, plan, onClose, onMove }: MoveSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Sheet
      isOpen={meal !== undefined}
      onClose={onClose}
      title={t('move.title', { title: meal?.recipe.title ?? '' })}
      subtitle={t('move.hint')}
    >
      {meal && (
        <PositionPicker
          plan={plan}
          initialSlot={meal.slot}
          isExcluded={(position) => isSamePosition(position, meal)}
          onPick={(destination) => onMove(meal, destination)}
        />
      )}
    </Sheet>
  );
}
