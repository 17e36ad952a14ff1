import { type CatalogSource, type Food, MAX_BRAND_LENGTH, scaleNutrients } from '@sorrel/domain';

import { BRANDED_ROWS_PER_SHARD, SHARD_BARCODES_FILE_NAME } from '../../src/catalog/layout';
import type { Source, TableFood } from '../sources/sourceTypes';
import { type CatalogPart, createTableFiles, type IndexedFood } from './catalogPart';
import { convertUpperCaseWords, formatBrandedName } from './displayNames';
import { selectIllustration } from './illustrations';
import { createPortions } from './portions';

const TABLE_BASIS_AMOUNT = 100;
/** Multiplies the logarithm of a brand's product count, the only available sign of popularity. */
const BRAND_SIZE_BOOST = 0.05;

function convertToFood(barcode: string, row: TableFood): Food {
  const name = formatBrandedName(row.name);
  const portions = createPortions(row.serving, row.measures);
  const servingG = portions[0]?.grams ?? TABLE_BASIS_AMOUNT;
  return {
    id: `gtin:${barcode}`,
    name,
    source: 'barcode',
    brand: row.brand ? convertUpperCaseWords(row.brand).slice(0, MAX_BRAND_LENGTH) : undefined,
    barcode,
    nutrients: scaleNutrients(row.nutrientsPer100G, servingG / TABLE_BASIS_AMOUNT),
    servingG,
    basis: row.isLiquid ? 'ml' : undefined,
    portions,
    illustration: selectIllustration(name, row.category),
  };
}

/** Package sizes of one product share a name. Only the first is indexed; all can be scanned. */
function indexProducts(foods: readonly Food[]): IndexedFood[] {
  const productCounts = new Map<string, number>();
  for (const { brand } of foods) {
    if (brand) productCounts.set(brand, (productCounts.get(brand) ?? 0) + 1);
  }
  const indexedNames = new Set<string>();
  return foods.map((food) => {
    const { brand = '' } = food;
    const name = `${food.name}, ${brand}`.toLowerCase();
    const isIndexed = indexedNames.has(name);
    indexedNames.add(name);
    const boost = BRAND_SIZE_BOOST * Math.log10(productCounts.get(brand) ?? 1);
    return { food, document: { name: isIndexed ? '' : name, boost } };
  });
}

/** Builds the packaged foods, sorted by barcode. A later source replaces an earlier one's product. */
export async function buildProducts(tables: readonly Source<TableFood>[]): Promise<CatalogPart> {
  const foodsByBarcode = new Map<string, Food>();
  const sources: CatalogSource[] = [];
  for (const { description, readRows } of tables) {
    const rows = await readRows();
    for (const row of rows) {
      if (row.barcode) foodsByBarcode.set(row.barcode, convertToFood(row.barcode, row));
    }
    sources.push({ ...description, foodCount: rows.length });
  }

  const barcodes = [...foodsByBarcode.keys()].sort();
  const foods = barcodes.flatMap((barcode) => foodsByBarcode.get(barcode) ?? []);
  const files = createTableFiles(indexProducts(foods), BRANDED_ROWS_PER_SHARD);
  const shardBarcodes = barcodes.filter((_, index) => index % BRANDED_ROWS_PER_SHARD === 0);
  files.set(SHARD_BARCODES_FILE_NAME, JSON.stringify(shardBarcodes));
  return { files, sources };
}
