import { type Nutrients, nutrientsSchema } from '@sorrel/domain';

import { parseGtin } from './foodTable';
import { type CsvRow, readCsv } from './readCsv';
import type { TableFood } from './sourceTypes';

/** Foods by `fdc_id`, while the download's files are joined. */
type FoodDrafts = Map<
  number,
  Omit<TableFood, 'nutrientsPer100G'> & { nutrientsPer100G: Partial<Nutrients> }
>;

/** `nutrient_id` holds the nutrient's id, but its legacy number in the Survey download. */
const NUTRIENT_KEYS: Record<number, keyof Nutrients> = {
  1008: 'kcal',
  208: 'kcal',
  1003: 'protein',
  203: 'protein',
  1004: 'fat',
  204: 'fat',
  1005: 'carbs',
  205: 'carbs',
  1079: 'fiber',
  291: 'fiber',
  2000: 'sugars',
  269: 'sugars',
  1258: 'saturatedFat',
  606: 'saturatedFat',
  1093: 'sodiumMg',
  307: 'sodiumMg',
};
const SOLID_UNITS = ['g', 'gm', 'grm'];
const LIQUID_UNITS = ['ml', 'mlt'];
const BRANDED_COLUMNS = ['fdc_id', 'brand_owner', 'gtin_upc', 'serving_size', 'serving_size_unit'];
const DEFAULT_PORTION_DESCRIPTION = 'Quantity not specified';
/** Pure fat has 900 kcal per 100 g, and rounding on a small serving's label adds to that. */
const MAX_KCAL_PER_100_G = 1000;

function parseBrandedFood(row: CsvRow, barcode: string): Omit<TableFood, 'nutrientsPer100G'> {
  const unit = row.getText('serving_size_unit').toLowerCase();
  const isLiquid = LIQUID_UNITS.includes(unit);
  const grams = isLiquid || SOLID_UNITS.includes(unit) ? row.getNumber('serving_size') : undefined;
  return {
    sourceId: barcode,
    name: '',
    brand: row.getText('brand_name') || row.getText('brand_owner'),
    category: row.getText('branded_food_category'),
    barcode,
    isLiquid,
    serving: grams ? { description: row.getText('household_serving_fulltext'), grams } : undefined,
    measures: [],
  };
}

/** Adds names and nutrients, and returns the foods that have a name, energy and all three macros. */
async function completeFoods(directory: string, drafts: FoodDrafts): Promise<TableFood[]> {
  await readCsv(directory, 'food.csv', ['fdc_id', 'description'], (row) => {
    const draft = drafts.get(row.getRequiredNumber('fdc_id'));
    if (draft) draft.name = row.getText('description');
  });
  await readCsv(directory, 'food_nutrient.csv', ['fdc_id', 'nutrient_id', 'amount'], (row) => {
    const key = NUTRIENT_KEYS[row.getRequiredNumber('nutrient_id')];
    const draft = key && drafts.get(row.getRequiredNumber('fdc_id'));
    if (key && draft) draft.nutrientsPer100G[key] = row.getSignedNumber('amount');
  });
  return [...drafts.values()].flatMap((draft) => {
    const { data: nutrientsPer100G } = nutrientsSchema.safeParse(draft.nutrientsPer100G);
    if (!draft.name || !nutrientsPer100G || nutrientsPer100G.kcal > MAX_KCAL_PER_100_G) return [];
    return [{ ...draft, nutrientsPer100G }];
  });
}

/** Reads the Branded foods of a FoodData Central CSV download: the newest row of each barcode. */
export async function readBrandedFoods(directory: string): Promise<TableFood[]> {
  const drafts: FoodDrafts = new Map();
  const fdcIdsByBarcode = new Map<string, number>();
  await readCsv(directory, 'branded_food.csv', BRANDED_COLUMNS, (row) => {
    const fdcId = row.getRequiredNumber('fdc_id');
    const barcode = parseGtin(row.getText('gtin_upc'));
    if (!barcode) return;
    const previousFdcId = fdcIdsByBarcode.get(barcode) ?? 0;
    if (fdcId < previousFdcId) return;
    drafts.delete(previousFdcId);
    drafts.set(fdcId, { ...parseBrandedFood(row, barcode), nutrientsPer100G: {} });
    fdcIdsByBarcode.set(barcode, fdcId);
  });
  return completeFoods(directory, drafts);
}

async function readSurveyCategories(directory: string): Promise<Map<string, string>> {
  const categories = new Map<string, string>();
  const columns = ['wweia_food_category', 'wweia_food_category_description'] as const;
  await readCsv(directory, 'wweia_food_category.csv', columns, (row) => {
    categories.set(row.getText(columns[0]), row.getText(columns[1]));
  });
  return categories;
}

/** Reads the Survey (FNDDS) foods of a FoodData Central CSV download, with their portions. */
export async function readSurveyFoods(directory: string): Promise<TableFood[]> {
  const categories = await readSurveyCategories(directory);
  const drafts: FoodDrafts = new Map();
  await readCsv(directory, 'survey_fndds_food.csv', ['fdc_id', 'food_code'], (row) => {
    // The column's name differs between releases.
    const categoryId = row.getText('wweia_category_number') || row.getText('wweia_category_code');
    drafts.set(row.getRequiredNumber('fdc_id'), {
      sourceId: row.getRequiredText('food_code'),
      name: '',
      category: categories.get(categoryId),
      nutrientsPer100G: {},
      measures: [],
    });
  });

  const portionColumns = ['fdc_id', 'portion_description', 'gram_weight'];
  await readCsv(directory, 'food_portion.csv', portionColumns, (row) => {
    const draft = drafts.get(row.getRequiredNumber('fdc_id'));
    const grams = draft && row.getNumber('gram_weight');
    if (!draft || !grams) return;
    const description = row.getText('portion_description');
    if (description === DEFAULT_PORTION_DESCRIPTION) draft.serving = { description: '', grams };
    else draft.measures.push({ description, grams });
  });
  return completeFoods(directory, drafts);
}
