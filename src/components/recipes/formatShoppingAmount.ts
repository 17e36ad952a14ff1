import type { GroceryUnit, ShoppingAmount } from '@sorrel/domain';

import { formatNumber } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export function formatShoppingUnit(unit: GroceryUnit, quantity: number): string {
  // Half a can takes the singular.
  return i18n.t(`grocery:units.${unit}`, { count: Math.max(1, quantity) });
}

/** Returns "1.2 kg" or "2 cans". Pieces are a bare number, because the name follows or precedes it. */
export function formatShoppingAmount({ quantity, unit }: ShoppingAmount): string {
  const quantityText = formatNumber(quantity, 2);
  return unit === 'piece' ? quantityText : `${quantityText} ${formatShoppingUnit(unit, quantity)}`;
}
