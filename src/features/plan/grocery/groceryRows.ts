import {
  type Aisle,
  calculateAdditionalAmount,
  groupGroceryItems,
  type GroceryItem,
  isManualGroceryItem,
} from '@sorrel/domain';

/** Most kitchens stock these, so the plan's items of these aisles are listed last and collapsed. */
const PANTRY_AISLES: readonly Aisle[] = ['oils_sauces', 'baking', 'spices'];

export type GroceryListRow<Entry> =
  | { kind: 'aisle'; key: string; aisle: Aisle }
  | { kind: 'item'; key: string; entry: Entry; isFirst: boolean; isLast: boolean }
  | { kind: 'pantry'; key: string; itemCount: number; checkedCount: number };

function isPantryItem(item: GroceryItem): boolean {
  return PANTRY_AISLES.includes(item.aisle) && !isManualGroceryItem(item);
}

/** Pantry items are counted only in a list that has no others. */
export function countBasketItems(entries: readonly { data: GroceryItem }[]): {
  itemCount: number;
  checkedCount: number;
  /** The checked items whose amount has grown since they were checked. */
  increasedCount: number;
} {
  const allItems = entries.map(({ data }) => data);
  const shopItems = allItems.filter((item) => !isPantryItem(item));
  const items = shopItems.length > 0 ? shopItems : allItems;
  return {
    itemCount: items.length,
    checkedCount: items.filter(({ isChecked }) => isChecked).length,
    increasedCount: items.filter(calculateAdditionalAmount).length,
  };
}

function listAisleRows<Entry extends { id: string; data: GroceryItem }>(
  entries: readonly Entry[],
  sectionKey: string,
): GroceryListRow<Entry>[] {
  return groupGroceryItems(entries).flatMap(({ aisle, entries: aisleEntries }) => [
    { kind: 'aisle' as const, key: `${sectionKey}-${aisle}`, aisle },
    ...aisleEntries.map((entry, index) => ({
      kind: 'item' as const,
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === aisleEntries.length - 1,
    })),
  ]);
}

/** Flattens the list for virtualisation. A ticked item keeps its row, so nothing moves under a thumb. */
export function listGroceryRows<Entry extends { id: string; data: GroceryItem }>(
  entries: readonly Entry[],
  isPantryExpanded: boolean,
): GroceryListRow<Entry>[] {
  const pantryEntries = entries.filter(({ data }) => isPantryItem(data));
  const shopRows = listAisleRows(
    entries.filter(({ data }) => !isPantryItem(data)),
    'shop',
  );
  if (pantryEntries.length === 0) return shopRows;
  const checkedCount = pantryEntries.filter(({ data }) => data.isChecked).length;
  return [
    ...shopRows,
    { kind: 'pantry', key: 'pantry', itemCount: pantryEntries.length, checkedCount },
    ...(isPantryExpanded ? listAisleRows(pantryEntries, 'pantry') : []),
  ];
}
