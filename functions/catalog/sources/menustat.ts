import {
  calculateMacroKcal,
  GRAMS_PER_OUNCE,
  ML_PER_FLUID_OUNCE,
  type Nutrients,
} from '@sorrel/domain';

import { type CsvRow, readCsv } from './readCsv';
import type { MenuItem } from './sourceTypes';

const COLUMNS = [
  'menu_item_id',
  'year',
  'restaurant',
  'item_name',
  'food_category',
  'calories',
  'protein',
  'total_fat',
  'carbohydrates',
];
const SERVING_UNITS: Record<string, { size: number; isLiquid: boolean }> = {
  g: { size: 1, isLiquid: false },
  oz: { size: GRAMS_PER_OUNCE, isLiquid: false },
  ml: { size: 1, isLiquid: true },
  'fl oz': { size: ML_PER_FLUID_OUNCE, isLiquid: true },
};
const CHAIN_NAME_CORRECTIONS: Record<string, string> = {
  '7 Eleven': '7-Eleven',
  "Checker's Drive-In/Rallys": "Checkers and Rally's",
  'Chick-Fil-A': 'Chick-fil-A',
  "Ci Ci's Pizza": 'Cicis Pizza',
  Dominos: "Domino's",
  "PF Chang's": "P.F. Chang's",
  "TGI Friday's": 'TGI Fridays',
};
/** Labels round and count fibre at less than 4 kcal, so only a large excess is an error. */
const MAX_MACRO_EXCESS = { share: 0.2, kcal: 20 };
/** A larger shortfall means a missing macro, except in a drink, whose alcohol has energy too. */
const MAX_MACRO_SHORTFALL = { share: 0.5, kcal: 50 };
const DRINK_CATEGORY = 'Beverages';

function isPlausibleEnergy(kcal: number, macroKcal: number, isDrink: boolean): boolean {
  const limit = macroKcal > kcal ? MAX_MACRO_EXCESS : MAX_MACRO_SHORTFALL;
  if (isDrink && macroKcal < kcal) return true;
  return Math.abs(macroKcal - kcal) <= Math.max(limit.kcal, limit.share * kcal);
}

function parseNutrients(row: CsvRow): Nutrients | undefined {
  const kcal = row.getNumber('calories');
  const protein = row.getNumber('protein');
  const fat = row.getNumber('total_fat');
  const carbs = row.getNumber('carbohydrates');
  if (kcal === undefined || protein === undefined || fat === undefined || carbs === undefined) {
    return undefined;
  }
  const macroKcal = calculateMacroKcal({ protein, fat, carbs });
  const isDrink = row.getText('food_category') === DRINK_CATEGORY;
  if (!isPlausibleEnergy(kcal, macroKcal, isDrink)) return undefined;
  return {
    kcal,
    protein,
    fat,
    carbs,
    fiber: row.getNumber('dietary_fiber'),
    sugars: row.getNumber('sugar'),
    saturatedFat: row.getNumber('saturated_fat'),
    sodiumMg: row.getNumber('sodium'),
  };
}

/** A size smaller than the item's macros is a publisher's error, and is left unknown. */
function parseServing(row: CsvRow, nutrients: Nutrients): Pick<MenuItem, 'servingG' | 'isLiquid'> {
  const unit = SERVING_UNITS[row.getText('serving_size_unit').toLowerCase()];
  const servingG = unit ? (row.getNumber('serving_size') ?? 0) * unit.size : 0;
  const isPlausible =
    servingG > 0 && servingG >= nutrients.protein + nutrients.fat + nutrients.carbs;
  return isPlausible ? { servingG, isLiquid: unit?.isLiquid } : {};
}

/** The export has U+FFFD where the menu had a degree or trademark sign. */
function repairName(name: string): string {
  return name.replace(/(\d)\ufffd/g, '$1°').replaceAll('\ufffd', '');
}

/** Reads NYC Open Data's MenuStat export and returns the complete items of its newest year. */
export async function readMenuStat(directory: string): Promise<MenuItem[]> {
  const items = new Map<string, MenuItem>();
  let newestYear = 0;
  await readCsv(directory, 'menu_items.csv', COLUMNS, (row) => {
    const menuYear = row.getRequiredNumber('year');
    if (menuYear < newestYear) return;
    if (menuYear > newestYear) items.clear();
    newestYear = menuYear;

    const nutrients = parseNutrients(row);
    if (!nutrients) return;
    const sourceId = String(row.getRequiredNumber('menu_item_id'));
    const chainName = row.getRequiredText('restaurant');
    items.set(sourceId, {
      sourceId,
      chainName: CHAIN_NAME_CORRECTIONS[chainName] ?? chainName,
      menuYear,
      name: repairName(row.getRequiredText('item_name')),
      category: row.getRequiredText('food_category'),
      nutrientsPerServing: nutrients,
      ...parseServing(row, nutrients),
    });
  });
  return [...items.values()];
}
