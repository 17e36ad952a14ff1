import {
  calculateEntryNutrients,
  calculateGrams,
  type FoodEntry,
  MEAL_SLOTS,
  type MealSlot,
  roundToDigits,
} from '@sorrel/domain';
// The package's main entry needs Node's Buffer, which Hermes lacks. This build includes its own.
import { stringify } from 'csv-stringify/browser/esm/sync';

const COLUMNS = [
  'date',
  'meal',
  'food',
  'brand',
  'amount',
  'unit',
  'grams',
  'milliliters',
  'kcal',
  'protein',
  'carbs',
  'fat',
  'fiber',
  'sugars',
  'saturatedFat',
  'sodiumMg',
  'note',
] as const;
type Column = (typeof COLUMNS)[number];

export interface DiaryCsvLabels {
  columns: Record<Column, string>;
  slots: Record<MealSlot, string>;
  serving: string;
  photoEstimate: string;
}

/** `escape_formulas` keeps a food named `=1+1` as text in a spreadsheet. */
const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  escape_formulas: true,
} as const;

/**
 * Excel in a region that separates with semicolons starts a cell inside a name, and a community
 * recipe's name comes from another member.
 */
const INNER_FORMULA_PATTERN = /[;\t\r\n](?="*[=+\-@])/g;

function getUnitLabel({ food, amount }: FoodEntry, labels: DiaryCsvLabels): string {
  if (amount.unit === 'portion') return amount.portion.label;
  if (amount.unit === 'serving') return labels.serving;
  return amount.unit === 'g' ? (food.basis ?? 'g') : amount.unit;
}

/** An unknown value stays an empty cell, because it is not zero. */
function toRow(entry: FoodEntry, labels: DiaryCsvLabels): (string | number | undefined)[] {
  const { date, slot, food, amount, aiConfidence } = entry;
  const cells: Partial<Record<Column, string | number>> = {
    date,
    meal: labels.slots[slot],
    food: food.name,
    brand: food.brand,
    amount: amount.quantity,
    unit: getUnitLabel(entry, labels),
    [food.basis === 'ml' ? 'milliliters' : 'grams']: calculateGrams(food, amount),
    ...calculateEntryNutrients(entry),
    note: aiConfidence === undefined ? undefined : labels.photoEstimate,
  };
  return COLUMNS.map((column) => {
    const cell = cells[column];
    if (typeof cell === 'number') return roundToDigits(cell, column === 'amount' ? 2 : 1);
    return cell?.replace(INNER_FORMULA_PATTERN, "$&'");
  });
}

function compareEntries(left: FoodEntry, right: FoodEntry): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  const slotOrder = MEAL_SLOTS.indexOf(left.slot) - MEAL_SLOTS.indexOf(right.slot);
  return slotOrder || left.loggedAt - right.loggedAt;
}

/** Begins with a byte order mark, without which Excel does not read accents as UTF-8. */
export function formatCsvHeader({ columns }: DiaryCsvLabels): string {
  return stringify([COLUMNS.map((column) => columns[column])], { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRows(entries: readonly FoodEntry[], labels: DiaryCsvLabels): string {
  const rows = [...entries].sort(compareEntries).map((entry) => toRow(entry, labels));
  return stringify(rows, CSV_OPTIONS);
}
