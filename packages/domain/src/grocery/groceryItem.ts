import { z } from 'zod';

import { localDateSchema } from '../dates';
import { MAX_FOOD_NAME_LENGTH } from '../foods';
import { type Aisle, AISLES, aisleSchema } from '../recipes';
import { compareText } from '../search';
import { roundToDigits } from '../units';
import { convertToBaseUnit, type ShoppingAmount, shoppingAmountSchema } from './shoppingAmount';

export const groceryItemSchema = z.object({
  /** The Monday of the list's week. */
  date: localDateSchema,
  name: z.string().trim().min(1).max(MAX_FOOD_NAME_LENGTH),
  aisle: aisleSchema,
  /** Absent on an item that was added by hand without an amount. */
  amount: shoppingAmountSchema.optional(),
  /** What the plan required at the last generation; absent on an item that was added by hand. */
  plannedAmount: shoppingAmountSchema.optional(),
  isChecked: z.boolean(),
  /** `amount` at the time the item was checked. */
  checkedAmount: shoppingAmountSchema.optional(),
  /** A generated item that the member deleted. Its record stays, so that regeneration omits it. */
  isDismissed: z.boolean().optional(),
});
export type GroceryItem = z.infer<typeof groceryItemSchema>;

export function isManualGroceryItem(item: GroceryItem): boolean {
  return item.plannedAmount === undefined;
}

export function setGroceryItemChecked(item: GroceryItem, isChecked: boolean): GroceryItem {
  const { checkedAmount: _checkedAmount, ...fields } = item;
  return { ...fields, isChecked, ...(isChecked && item.amount && { checkedAmount: item.amount }) };
}

export function dismissGroceryItem(item: GroceryItem): GroceryItem {
  return { ...setGroceryItemChecked(item, false), isDismissed: true };
}

/** Returns how much the amount of a checked item has grown since it was checked. */
export function calculateAdditionalAmount({
  amount,
  checkedAmount,
}: GroceryItem): ShoppingAmount | undefined {
  if (!amount || !checkedAmount) return undefined;
  const required = convertToBaseUnit(amount);
  const bought = convertToBaseUnit(checkedAmount);
  const quantity = roundToDigits(required.quantity - bought.quantity, 2);
  return required.unit === bought.unit && quantity > 0
    ? { quantity, unit: required.unit }
    : undefined;
}

/** Returns the non-empty aisles in shop order, each sorted by name. */
export function groupGroceryItems<Entry extends { data: GroceryItem }>(
  entries: readonly Entry[],
): { aisle: Aisle; entries: Entry[] }[] {
  return AISLES.map((aisle) => ({
    aisle,
    entries: entries
      .filter(({ data }) => data.aisle === aisle)
      .sort((first, second) => compareText(first.data.name, second.data.name)),
  })).filter((group) => group.entries.length > 0);
}
