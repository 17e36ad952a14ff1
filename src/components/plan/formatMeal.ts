import type { Meal, MealPosition } from '@sorrel/domain';

import { formatDate } from '@/locales/format';
import { i18n } from '@/locales/i18n';

/** Returns "Monday lunch". */
export function formatPosition(
  { date, slot }: MealPosition,
  dateStyle: 'weekday' | 'weekdayShort' = 'weekday',
): string {
  return i18n.t('plan:position', {
    day: formatDate(date, dateStyle),
    slot: i18n.t(`plan:slotNames.${slot}`),
  });
}

/** Returns the title of the dish, followed by that of its side. */
export function formatMealTitle({ recipe, side }: Meal): string {
  return side ? `${recipe.title} + ${side.recipe.title}` : recipe.title;
}
