import { calculateNutrients, type FoodServing } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';

import { formatFoodAmount, formatKcal } from '@/locales/format';

import { FoodTile } from '../content/FoodTile';
import { ListRow } from '../content/ListRow';
import { describeFoodOrigin } from './describeFood';

interface FoodRowProps extends FoodServing {
  /** Replaces the brand or source; `null` hides it. */
  origin?: string | null;
  /** The other name that a search matched, which explains the result: "Arugula (rocket)". */
  synonym?: string;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function FoodRow({
  food,
  amount,
  origin = describeFoodOrigin(food),
  synonym,
  ...rowProps
}: FoodRowProps): ReactElement {
  const kcalText = formatKcal(calculateNutrients(food, amount).kcal);
  const details = [formatFoodAmount(amount, food.basis), kcalText, origin].filter(Boolean);
  return (
    <ListRow
      aria-label={[food.name, ...details].join(', ')}
      leading={<FoodTile illustration={food.illustration} />}
      title={synonym ? `${food.name} (${synonym})` : food.name}
      subtitle={details.join(' · ')}
      {...rowProps}
    />
  );
}
