import { calculateNutrients, type FoodServing } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';

import { formatFoodAmount, formatKcal } from '@/locales/format';

import { FoodTile } from '../content/FoodTile';
import { ListRow } from '../content/ListRow';
import { describeFoodOrigin } from './describeFood';

interface FoodRowProps extends FoodServing {
  /** Replaces the brand or source; `null` hides it. */
  origin?: string | null;
  onPress: () => void;
  trailing?: ReactNode;
}

export function FoodRow({
  food,
  amount,
  origin = describeFoodOrigin(food),
  ...rowProps
}: FoodRowProps): ReactElement {
  const kcalText = formatKcal(calculateNutrients(food, amount).kcal);
  const details = [formatFoodAmount(amount, food.basis), kcalText, origin].filter(Boolean);
  return (
    <ListRow
      aria-label={[food.name, ...details].join(', ')}
      leading={<FoodTile illustration={food.illustration} />}
      title={food.name}
      subtitle={details.join(' · ')}
      {...rowProps}
    />
  );
}
