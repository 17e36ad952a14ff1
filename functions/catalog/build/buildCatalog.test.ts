import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  calculateNutrients,
  decodeFoodRow,
  type FoodSearcher,
  foodSchema,
  getDefaultAmount,
  loadGenericFoodSearcher,
} from '@sorrel/domain';

import { buildCatalog } from './buildCatalog';
import { getSr28Food } from '../sources/sr28';
import { type Catalog, openCatalog } from '../../src/catalog/catalog';
import type { StoredManifest } from '../../src/catalog/layout';
import { createTemporaryDirectory } from '../../../test/support/temporaryFiles';

const BUILD_TIMEOUT_MS = 120_000;
const FOODS_HEADER =
  'source_id,name,brand,gtin14,basis,energy_kcal,protein_g,fat_g,carbohydrate_g,serving_amount,serving_description';

function createSourceFile(format: string, kind: string): string {
  const credit = { name: kind, release: '1', license: 'CC0-1.0', attribution: `By ${kind}` };
  return JSON.stringify({ format, kind, ...credit });
}

/** Returns 600 valid GTINs, which fill three shards. */
function createBarcodes(): string[] {
  return Array.from({ length: 600 }, (_, index) => {
    const body = String(200_000_000_000 + index).padStart(13, '0');
    const sum = [...body].reduce(
      (total, digit, digitIndex) => total + Number(digit) * (digitIndex % 2 ? 1 : 3),
      0,
    );
    return body + ((10 - (sum % 10)) % 10);
  });
}

const barcodes = createBarcodes();
const sourceDirectory = createTemporaryDirectory({
  'generic/source.json': createSourceFile('food-table', 'generic'),
  'generic/foods.csv': [
    FOODS_HEADER,
    '1,"Zarvel root, raw",,,g,40,1,0,9,,',
    '2,"Zarvel roots, fresh, raw",,,g,42,1,0,9,,',
    '3,"Zarvel root, fried",,,g,200,1,17,9,,',
  ].join('\n'),
  'menus/source.json': createSourceFile('menustat', 'restaurant'),
  'menus/menu_items.csv': [
    'Menu_Item_ID,Year,restaurant,Item_Name,Food_Category,Calories,Total_Fat,Carbohydrates,Protein',
    "1,2018,McDonald's,Big Mac,Burgers,540,28,46,25",
  ].join('\n'),
  'products/source.json': createSourceFile('food-table', 'barcode'),
  'products/foods.csv': [
    FOODS_HEADER,
    '0,Sandwich Cookies,Oreo,00044000032029,g,471,3,21,74,34,3 cookies',
    ...barcodes.map((barcode) => `${barcode},Crackers,,${barcode},g,400,9,10,70,,`),
  ].join('\n'),
});
const outputDirectory = createTemporaryDirectory();

let manifest: StoredManifest;
let catalog: Catalog;
let searcher: FoodSearcher;

function readPartFile(partName: keyof StoredManifest['directoryNames'], fileName: string): string {
  const partDirectory = path.join(outputDirectory, manifest.directoryNames[partName]);
  return readFileSync(path.join(partDirectory, fileName), 'utf8');
}

beforeAll(async () => {
  manifest = await buildCatalog({ sourceDirectory, outputDirectory });
  catalog = openCatalog(outputDirectory);
  searcher = await loadGenericFoodSearcher(manifest.downloads.foods.fileNames, async (fileName) =>
    readPartFile('foods', fileName),
  );
}, BUILD_TIMEOUT_MS);

describe('reference values', () => {
  test('has 89 kcal in 100 g of banana', () => {
    expect(getSr28Food('09040').nutrientsPer100G.kcal).toBe(89);
    expect(searcher.search('banana', 1)[0]?.food.nutrients.kcal).toBe(89);
  });

  test("takes the Big Mac from the chain's newest menu, without a weight", async () => {
    const { restaurantFoods } = await catalog.searchBrandedFoods('big mac');
    expect(restaurantFoods).toHaveLength(1);
    expect(restaurantFoods[0]?.nutrients).toEqual({ kcal: 540, protein: 25, fat: 28, carbs: 46 });
    expect(restaurantFoods[0]?.servingG).toBeUndefined();
  });

  test('has 160 kcal in a 34 g serving of Oreo', async () => {
    const food = (await catalog.findProduct('00044000032029'))!;
    expect(food.servingG).toBe(34);
    expect(calculateNutrients(food, getDefaultAmount(food)).kcal).toBeCloseTo(160, 0);
  });
});

describe('output', () => {
  test.each(['foods', 'restaurants', 'products'] as const)('has only loggable %s', (partName) => {
    const invalidFoods = readdirSync(path.join(outputDirectory, manifest.directoryNames[partName]))
      .filter((fileName) => fileName.endsWith('.ndjson'))
      .flatMap((fileName) => readPartFile(partName, fileName).split('\n').map(decodeFoodRow))
      .filter((food) => !foodSchema.safeParse(food).success);
    expect(invalidFoods).toEqual([]);
  });

  test('collapses near-duplicates and keeps other preparations', () => {
    const names = searcher.search('zarvel', 5).map(({ food }) => food.name);
    expect(names).toEqual(['Zarvel root, raw', 'Zarvel root, fried']);
  });

  test('finds every barcode, at the edges of shards too', async () => {
    const foods = await Promise.all(barcodes.map((barcode) => catalog.findProduct(barcode)));
    expect(foods.map((food) => food?.barcode)).toEqual(barcodes);
  });

  test.each(['00000000000017', '00050000000005', '09999999999994'])(
    'returns null for the unknown barcode %s',
    async (barcode) => {
      expect(await catalog.findProduct(barcode)).toBeNull();
    },
  );

  test('lists the package sizes of a product once in search', async () => {
    expect((await catalog.searchBrandedFoods('crackers')).packagedFoods).toHaveLength(1);
  });

  test('credits each source', () => {
    expect(manifest.sources).toContainEqual(
      expect.objectContaining({ id: 'products', attribution: 'By barcode', foodCount: 601 }),
    );
  });
});

describe('generic match', () => {
  test.each([
    ['white rice', /^rice/i],
    ['grilled chicken breast', /^chicken breast/i],
    ['steamed broccoli', /^broccoli/i],
  ])('matches "%s"', async (name, expectedName) => {
    expect((await catalog.matchGenericFood(name))?.name).toMatch(expectedName);
  });

  test.each(['mystery casserole', 'pe', 'green'])('returns null for "%s"', async (name) => {
    expect(await catalog.matchGenericFood(name)).toBeNull();
  });
});

test('rebuilds only the part whose source changed', async () => {
  appendFileSync(
    path.join(sourceDirectory, 'menus/menu_items.csv'),
    '\n2,2018,A,Tea,Drinks,0,0,0,0',
  );
  const builtParts: string[] = [];
  await buildCatalog({
    sourceDirectory,
    outputDirectory,
    onPartBuild: (partName) => builtParts.push(partName),
  });
  expect(builtParts).toEqual(['restaurants']);
});

test('stops at an invalid source.json and names it', async () => {
  const invalidDirectory = createTemporaryDirectory({ 'table/source.json': '{"format":"xlsx"}' });
  await expect(
    buildCatalog({ sourceDirectory: invalidDirectory, outputDirectory }),
  ).rejects.toThrow(/table.source\.json/);
});

test(
  'stops at a source without rows',
  async () => {
    const emptyDirectory = createTemporaryDirectory({
      'products/source.json': createSourceFile('food-table', 'barcode'),
      'products/foods.csv': FOODS_HEADER,
    });
    await expect(
      buildCatalog({ sourceDirectory: emptyDirectory, outputDirectory }),
    ).rejects.toThrow('products has no row');
  },
  BUILD_TIMEOUT_MS,
);
