import { type ConcurrentEdits, mergePart } from '../merge';
import type { GroceryItem } from './groceryItem';

/** Returns `item` as list generation created it, before a tick, a dismissal or a new amount. */
function toGeneratedItem({ date, name, aisle, plannedAmount }: GroceryItem): GroceryItem {
  return { date, name, aisle, amount: plannedAmount, plannedAmount, isChecked: false };
}

/** Merges the name, the aisle, the amount, the tick and the dismissal each on its own. */
export function mergeGroceryItems({
  base,
  earlier,
  later,
}: ConcurrentEdits<GroceryItem>): GroceryItem {
  const edits = { base: base ?? toGeneratedItem(earlier), earlier, later };
  return {
    date: later.date,
    name: mergePart(edits, ({ name }) => name),
    aisle: mergePart(edits, ({ aisle }) => aisle),
    ...mergePart(edits, ({ amount, plannedAmount }) => ({ amount, plannedAmount })),
    ...mergePart(edits, ({ isChecked, checkedAmount }) => ({ isChecked, checkedAmount })),
    isDismissed: mergePart(edits, ({ isDismissed }) => isDismissed),
  };
}
