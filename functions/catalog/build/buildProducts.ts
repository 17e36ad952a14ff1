import {
  type CatalogSource,
  type Food,
  MAX_BRAND_LENGTH,
  scaleNutrients,
  type SearchDocument,
  selectIllustration,
} from '@sorrel/domain';

import { BRANDED_ROWS_PER_SHARD, SHARD_BARCODES_FILE_NAME } from '../../src/catalog/layout';
import type { Source, TableFood } from '../sources/sourceTypes';
import {
  BRANDED_TABLE_FORMAT,
  type CatalogPart,
  createTableFiles,
  type IndexedFood,
} from './catalogPart';
import { convertUpperCaseWords, formatBrandedName } from './displayNames';
import { createPortions } from './portions';

const TABLE_BASIS_AMOUNT = 100;
/**
 * The tables have no sales figures. These multiply the logarithms of two signs of popularity: a
 * brand's number of products and a product's number of package sizes.
 */
const BRAND_SIZE_BOOST = 0.04;
const PACKAGE_COUNT_BOOST = 0.1;
/** The products that a search for only the brand's name returns first. */
const FLAGSHIP_PRODUCT_COUNT = 3;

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

function groupFoods(foods: readonly Food[], getKey: (food: Food) => string): Food[][] {
  const groups = new Map<string, Food[]>();
  for (const food of foods) {
    const key = getKey(food).toLowerCase();
    const group = groups.get(key) ?? [];
    group.push(food);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Package sizes of one product share a name. Only the first is indexed; all can be scanned. */
function indexProducts(foods: readonly Food[]): IndexedFood[] {
  const documents = new Map<Food | undefined, SearchDocument>();
  for (const brandFoods of groupFoods(foods, ({ brand = '' }) => brand)) {
    const brand = brandFoods[0]?.brand;
    const brandBoost = brand ? BRAND_SIZE_BOOST * Math.log10(brandFoods.length) : 0;
    groupFoods(brandFoods, ({ name }) => name)
      .sort((first, second) => second.length - first.length)
      .forEach(([food, ...otherPackages], rank) => {
        const isFlagship = rank < FLAGSHIP_PRODUCT_COUNT && otherPackages.length > 0;
        documents.set(food, {
          name: `${food?.name}, ${brand ?? ''}`,
          synonyms: brand && isFlagship ? [brand] : [],
          boost: brandBoost + PACKAGE_COUNT_BOOST * Math.log10(otherPackages.length + 1),
        });
      });
  }
  return foods.map((food) => ({ food, document: documents.get(food) ?? { name: '', boost: 0 } }));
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
  const files = createTableFiles(indexProducts(foods), BRANDED_TABLE_FORMAT);
  const shardBarcodes = barcodes.filter((_, index) => index % BRANDED_ROWS_PER_SHARD === 0);
  files.set(SHARD_BARCODES_FILE_NAME, JSON.stringify(shardBarcodes));
  return { files, sources };
}
