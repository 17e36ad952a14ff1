import { v5 as createNameBasedUuid } from 'uuid';

import { listMealComponents, listMealIngredients, listMeals, type MealPlan } from '../planner';
import { type Aisle, type IngredientFood, normalizeIngredientName } from '../recipes';
import { type GroceryItem, isManualGroceryItem } from './groceryItem';
import { calculateShoppingAmount, type ShoppingAmount } from './shoppingAmount';

const GROCERY_ID_NAMESPACE = '5b0e7f0c-3d52-4c1b-9a47-6f1d2c8e90a3';
/** Covers water that a member typed as free text or picked from the catalog. */
const TAP_WATER_KEYS = new Set(
  ['water', 'tap water', 'hot water', 'cold water', 'warm water', 'boiling water'].map(
    normalizeIngredientName,
  ),
);

export interface GroceryEntry {
  id: string;
  data: GroceryItem;
}

interface IngredientTotal {
  name: string;
  grams: number;
  aisle: Aisle;
  unit: IngredientFood['unit'];
}

function createItemId(plan: MealPlan, nameKey: string): string {
  return createNameBasedUuid(`${plan.date} ${nameKey}`, GROCERY_ID_NAMESPACE);
}

/** Every ingredient has grams, so "onion" typed by hand joins "Onions" and takes its unit. */
function sumIngredients(plan: MealPlan): Map<string, IngredientTotal> {
  const totals = new Map<string, IngredientTotal>();
  for (const { name, grams, food } of listMeals(plan).flatMap(listMealIngredients)) {
    const key = normalizeIngredientName(name);
    if (TAP_WATER_KEYS.has(key) || (food && !food.aisle)) continue;
    const previous = totals.get(key);
    const details =
      previous && previous.aisle !== 'other'
        ? previous
        : { name, aisle: food?.aisle ?? 'other', unit: food?.unit };
    totals.set(key, { ...details, grams: (previous?.grams ?? 0) + grams * plan.householdSize });
  }
  return totals;
}

/** An edited amount is kept until the planned amount changes, and a dismissal until it grows. */
function isCurrent({ plannedAmount, isDismissed }: GroceryItem, amount: ShoppingAmount): boolean {
  if (plannedAmount?.unit !== amount.unit) return false;
  return isDismissed
    ? plannedAmount.quantity >= amount.quantity
    : plannedAmount.quantity === amount.quantity;
}

/**
 * Returns the writes that bring `currentEntries`, the week's list, up to date with `plan`. Manual
 * items and checked items are never removed. Unchanged items are not written, so they cannot
 * overwrite a tick from another phone. A list whose items are all dismissed starts again.
 */
export function generateGroceryList<Entry extends GroceryEntry>(
  plan: MealPlan,
  currentEntries: readonly Entry[],
): { entriesToSave: GroceryEntry[]; entriesToRemove: Entry[] } {
  const unmatchedById = new Map(currentEntries.map((entry) => [entry.id, entry]));
  const isListEmpty = currentEntries.every(({ data }) => data.isDismissed);
  const entriesToSave: GroceryEntry[] = [];
  for (const [key, { name, grams, aisle, unit }] of sumIngredients(plan)) {
    const id = createItemId(plan, key);
    const amount = calculateShoppingAmount(grams, unit);
    const item: GroceryItem = unmatchedById.get(id)?.data ?? {
      date: plan.date,
      name,
      aisle,
      isChecked: false,
    };
    unmatchedById.delete(id);
    if (isListEmpty || !isCurrent(item, amount)) {
      const { isDismissed: _isDismissed, ...fields } = item;
      entriesToSave.push({ id, data: { ...fields, amount, plannedAmount: amount } });
    }
  }
  const entriesToRemove = [...unmatchedById.values()].filter(
    ({ data }) => !isManualGroceryItem(data) && !data.isChecked,
  );
  return { entriesToSave, entriesToRemove };
}

/** Returns the titles of the planned dishes and sides that use the item, even a renamed one. */
export function listItemRecipeTitles(plan: MealPlan, itemId: string): string[] {
  const recipes = new Set(
    listMeals(plan)
      .flatMap(listMealComponents)
      .map(({ recipe }) => recipe),
  );
  const nameKey = [...sumIngredients(plan).keys()].find(
    (key) => createItemId(plan, key) === itemId,
  );
  const titles = [...recipes]
    .filter(({ ingredients }) =>
      ingredients.some(({ name }) => normalizeIngredientName(name) === nameKey),
    )
    .map(({ title }) => title);
  return [...new Set(titles)];
}
