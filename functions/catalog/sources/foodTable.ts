import { normalizeBarcode } from '@sorrel/domain';

import { type CsvRow, findCsvFile, readCsv } from './readCsv';
import type { TableFood } from './sourceTypes';

const FOOD_COLUMNS = [
  'source_id',
  'name',
  'basis',
  'energy_kcal',
  'protein_g',
  'fat_g',
  'carbohydrate_g',
];
const PORTION_COLUMNS = ['source_id', 'description', 'amount'];

/** Spreadsheets drop leading zeros, so they are restored before the check digit is verified. */
export function parseGtin(text: string): string | null {
  return normalizeBarcode(text.replace(/[\s-]/g, '').padStart(14, '0'));
}

function parseBarcode(row: CsvRow): string {
  const text = row.getRequiredText('gtin14');
  const barcode = parseGtin(text);
  if (!barcode)
    throw new Error(`gtin14 must be digits with a valid check digit, received "${text}"`);
  return barcode;
}

function parseFood(row: CsvRow, hasBarcodes: boolean): TableFood {
  const basis = row.getText('basis').toLowerCase();
  if (basis !== 'g' && basis !== 'ml')
    throw new Error(`basis must be g or ml, received "${basis}"`);
  const servingAmount = row.getNumber('serving_amount');
  return {
    sourceId: row.getRequiredText('source_id'),
    name: row.getRequiredText('name'),
    synonyms: row.getText('synonyms'),
    category: row.getText('category'),
    brand: row.getText('brand'),
    barcode: hasBarcodes ? parseBarcode(row) : undefined,
    isLiquid: basis === 'ml',
    nutrientsPer100G: {
      kcal: row.getRequiredNumber('energy_kcal'),
      protein: row.getRequiredNumber('protein_g'),
      fat: row.getRequiredNumber('fat_g'),
      carbs: row.getRequiredNumber('carbohydrate_g'),
      fiber: row.getNumber('fiber_g'),
      sugars: row.getNumber('sugars_g'),
      saturatedFat: row.getNumber('saturated_fat_g'),
      sodiumMg: row.getNumber('sodium_mg'),
    },
    serving: servingAmount
      ? { description: row.getText('serving_description'), grams: servingAmount }
      : undefined,
    measures: [],
  };
}

/** Reads the `food-table` format: `foods.csv` and an optional `portions.csv`. */
export async function readFoodTable(directory: string, hasBarcodes: boolean): Promise<TableFood[]> {
  const foods = new Map<string, TableFood>();
  await readCsv(directory, 'foods.csv', FOOD_COLUMNS, (row) => {
    const food = parseFood(row, hasBarcodes);
    if (foods.has(food.sourceId)) {
      throw new Error(`source_id must be unique, received "${food.sourceId}" twice`);
    }
    foods.set(food.sourceId, food);
  });

  if (findCsvFile(directory, 'portions.csv')) {
    await readCsv(directory, 'portions.csv', PORTION_COLUMNS, (row) => {
      const sourceId = row.getRequiredText('source_id');
      const food = foods.get(sourceId);
      if (!food) throw new Error(`source_id must be in foods.csv, received "${sourceId}"`);
      food.measures.push({
        description: row.getRequiredText('description'),
        grams: row.getRequiredNumber('amount'),
      });
    });
  }
  return [...foods.values()];
}
