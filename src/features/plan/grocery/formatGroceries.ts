import {
  calculateAdditionalAmount,
  convertAmountForDisplay,
  type GroceryItem,
  groupGroceryItems,
  type ShoppingAmount,
  type UnitSystem,
} from '@sorrel/domain';

import { formatShoppingAmount } from '@/components/recipes';
import { i18n } from '@/locales/i18n';

/** An amount that the member typed keeps its unit; only the plan's amounts are converted. */
export function getDisplayAmount(
  { amount, plannedAmount }: GroceryItem,
  unitSystem: UnitSystem,
): ShoppingAmount | undefined {
  const isPlanned =
    amount?.unit === plannedAmount?.unit && amount?.quantity === plannedAmount?.quantity;
  return amount && isPlanned ? convertAmountForDisplay(amount, unitSystem) : amount;
}

export function formatItemAmount(item: GroceryItem, unitSystem: UnitSystem): string | undefined {
  const amount = getDisplayAmount(item, unitSystem);
  return amount && formatShoppingAmount(amount);
}

/** Returns "300 g more" for a ticked item whose amount has grown. */
export function formatAdditionalAmount(
  item: GroceryItem,
  unitSystem: UnitSystem,
): string | undefined {
  const amount = calculateAdditionalAmount(item);
  return (
    amount &&
    i18n.t('grocery:more', {
      amount: formatShoppingAmount(convertAmountForDisplay(amount, unitSystem)),
    })
  );
}

/** Returns the list as plain text, by aisle. A ticked item that needs more is shown as open. */
export function formatGroceryText(
  title: string,
  entries: readonly { data: GroceryItem }[],
  unitSystem: UnitSystem,
): string {
  function formatLine({ data }: { data: GroceryItem }): string {
    const additionalText = formatAdditionalAmount(data, unitSystem);
    const amountText = additionalText ?? formatItemAmount(data, unitSystem);
    const mark = data.isChecked && additionalText === undefined ? '☑' : '☐';
    return `${mark} ${[data.name, amountText].filter(Boolean).join(', ')}`;
  }
  const sections = groupGroceryItems(entries).map((group) =>
    [i18n.t(`grocery:aisles.${group.aisle}`), ...group.entries.map(formatLine)].join('\n'),
  );
  return [title, ...sections].join('\n\n');
}
