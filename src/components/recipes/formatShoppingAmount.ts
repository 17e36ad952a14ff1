import type { GroceryUnit, ShoppingAmount } from '@sorrel/domain';

import { formatNumber, joinQuantity } from '@/locales/format';
import { i18n } from '@/locales/i18n';

const METRIC_UNITS: readonly GroceryUnit[] = ['g', 'kg', 'ml', 'l'];
const FRACTION_GLYPHS: Partial<Record<number, string>> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Spoons, cups and pieces are measured in fractions, and metric amounts in decimals. */
function formatShoppingQuantity({ quantity, unit }: ShoppingAmount): string {
  const glyph = METRIC_UNITS.includes(unit) ? undefined : FRACTION_GLYPHS[quantity % 1];
  if (glyph === undefined) return formatNumber(quantity, 2);
  return quantity < 1 ? glyph : formatNumber(Math.floor(quantity)) + glyph;
}

export function formatShoppingUnit(unit: GroceryUnit, quantity: number): string {
  // Half a can takes the singular.
  return i18n.t(`grocery:units.${unit}`, { count: Math.max(1, quantity) });
}

/** Returns "1.2 kg" or "1½ cans". Pieces are a bare number, because the name follows or precedes it. */
export function formatShoppingAmount({ quantity, unit }: ShoppingAmount): string {
  const quantityText = formatShoppingQuantity({ quantity, unit });
  return unit === 'piece'
    ? quantityText
    : joinQuantity(quantityText, formatShoppingUnit(unit, quantity));
}
