import { listPlanDays, type MealPlan, type MealPosition, type MealSlot } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodTile, IconTile, ListGroup, ListRow, SlotPicker } from '@/components';
import { formatDate } from '@/locales/format';

import { formatPosition } from '../formatMeal';

const TILE_SIZE = 40;

interface PositionPickerProps {
  plan: MealPlan;
  initialSlot: MealSlot;
  isExcluded: (position: MealPosition) => boolean;
  onPick: (position: MealPosition) => void;
}

/** Lists the days of `plan` with the meal that each has in the chosen slot. */
export function PositionPicker({
  plan,
  initialSlot,
  isExcluded,
  onPick,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation('plan');
  const [slot, setSlot] = useState(initialSlot);
  return (
    <>
      <SlotPicker value={slot} onChange={setSlot} />
      <ListGroup>
        {listPlanDays(plan).map(({ date, meals }) => {
          const position = { date, slot };
          if (isExcluded(position)) return null;
          const recipe = meals.find((meal) => meal.slot === slot)?.recipe;
          const subtitle = recipe?.title ?? t('move.open');
          return (
            <ListRow
              key={date}
              aria-label={`${formatPosition(position)}, ${subtitle}`}
              leading={
                recipe ? (
                  <FoodTile illustration={recipe.illustration} size={TILE_SIZE} />
                ) : (
                  <IconTile icon={Plus} tone="neutral" size={TILE_SIZE} />
                )
              }
              title={formatDate(date, 'weekday')}
              subtitle={subtitle}
              onPress={() => onPick(position)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
