import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type BrandedSearchResults,
  type CatalogDownloadName,
  type CatalogManifest,
  decodeFoodRow,
  type Food,
  getShardFileName,
  type KnownIngredient,
  loadGenericFoodSearcher,
  type RestaurantChain,
  type RestaurantMenu,
  type SearchHit,
  STARTER_RECIPES_FILE_NAME,
  type StarterRecipes,
} from '@sorrel/domain';

import { openBrandedTable } from './brandedTable';
import {
  type CatalogPartName,
  CHAINS_FILE_NAME,
  getMenuFileName,
  MANIFEST_FILE_NAME,
  SHARD_BARCODES_FILE_NAME,
  type StoredManifest,
} from './layout';
import { memoizeAsync } from './memoizeAsync';

export interface Catalog {
  getManifest(): Promise<CatalogManifest>;
  /** Returns `null` unless `fileName` belongs to the current `version` of the download. */
  readDownloadFile(
    downloadName: CatalogDownloadName,
    version: string,
    fileName: string,
  ): Promise<string | null>;
  findProduct(gtin14: string): Promise<Food | null>;
  listChains(): Promise<RestaurantChain[]>;
  findMenu(chainId: string): Promise<RestaurantMenu | null>;
  searchBrandedFoods(query: string): Promise<BrandedSearchResults>;
  /** Returns the generic food that `name` names, per 100 g, or `null` without a close match. */
  matchGenericFood(name: string): Promise<Food | null>;
  findGenericFood(foodId: string): Promise<Food | null>;
  listKnownIngredients(): Promise<KnownIngredient[]>;
}

const BRANDED_RESULT_COUNT = 12;
/** Hides one table's loose matches, such as misspellings, when the other has the exact food. */
const MAX_BRANDED_SCORE_GAP = 0.6;
/** Reached when every word of the query matches and they are most of the food's name. */
const MIN_GENERIC_MATCH_SIMILARITY = 1.7;

/** Opens the output of `npm run catalog`. Each file is read when a request first needs it. */
export function openCatalog(directory: string): Catalog {
  const getStoredManifest = memoizeAsync(
    async () =>
      JSON.parse(await readFile(join(directory, MANIFEST_FILE_NAME), 'utf8')) as StoredManifest,
  );

  async function readPartBytes(partName: CatalogPartName, fileName: string): Promise<Buffer> {
    const { directoryNames } = await getStoredManifest();
    return readFile(join(directory, directoryNames[partName], fileName));
  }

  async function readPartFile(partName: CatalogPartName, fileName: string): Promise<string> {
    return (await readPartBytes(partName, fileName)).toString();
  }

  const restaurants = openBrandedTable((fileName) => readPartBytes('restaurants', fileName));
  const products = openBrandedTable((fileName) => readPartBytes('products', fileName));
  const listChains = memoizeAsync(
    async () =>
      JSON.parse(await readPartFile('restaurants', CHAINS_FILE_NAME)) as RestaurantChain[],
  );
  const getShardBarcodes = memoizeAsync(
    async () => JSON.parse(await readPartFile('products', SHARD_BARCODES_FILE_NAME)) as string[],
  );
  const getGenericSearcher = memoizeAsync(async () => {
    const { fileNames } = (await getStoredManifest()).downloads.foods;
    return loadGenericFoodSearcher(fileNames, (fileName) => readPartFile('foods', fileName));
  });
  const getGenericFoodsById = memoizeAsync(async () => {
    const { fileNames } = (await getStoredManifest()).downloads.foods;
    const foodsById = new Map<string, Food>();
    for (let shardIndex = 0; fileNames.includes(getShardFileName(shardIndex)); shardIndex++) {
      const lines = (await readPartFile('foods', getShardFileName(shardIndex))).split('\n');
      for (const food of lines.map(decodeFoodRow)) foodsById.set(food.id, food);
    }
    return foodsById;
  });
  const listKnownIngredients = memoizeAsync(async () => {
    const text = await readPartFile('recipes', STARTER_RECIPES_FILE_NAME);
    return (JSON.parse(text) as StarterRecipes).ingredients;
  });

  return {
    listChains,
    listKnownIngredients,

    async findGenericFood(foodId) {
      return (await getGenericFoodsById()).get(foodId) ?? null;
    },

    async getManifest() {
      const { tier, sources, downloads } = await getStoredManifest();
      return { tier, sources, downloads };
    },

    async readDownloadFile(downloadName, version, fileName) {
      const download = (await getStoredManifest()).downloads[downloadName];
      if (download.version !== version || !download.fileNames.includes(fileName)) return null;
      return readPartFile(downloadName, fileName);
    },

    async findProduct(gtin14) {
      const shardIndex = (await getShardBarcodes()).findLastIndex((barcode) => barcode <= gtin14);
      if (shardIndex < 0) return null;
      const lines = (await products.readShard(shardIndex)).filter((line) => line.includes(gtin14));
      return lines.map(decodeFoodRow).find((food) => food.barcode === gtin14) ?? null;
    },

    async findMenu(chainId) {
      if (!(await listChains()).some(({ id }) => id === chainId)) return null;
      const text = await readPartFile('restaurants', getMenuFileName(chainId));
      return JSON.parse(text) as RestaurantMenu;
    },

    async searchBrandedFoods(query) {
      const [restaurantHits, productHits] = await Promise.all([
        restaurants.search(query, BRANDED_RESULT_COUNT),
        products.search(query, BRANDED_RESULT_COUNT),
      ]);
      const bestScore = Math.max(restaurantHits[0]?.score ?? 0, productHits[0]?.score ?? 0);
      const isRelevant = ({ score }: SearchHit): boolean =>
        score >= bestScore - MAX_BRANDED_SCORE_GAP;
      const [restaurantFoods, packagedFoods] = await Promise.all([
        restaurants.readFoods(restaurantHits.filter(isRelevant)),
        products.readFoods(productHits.filter(isRelevant)),
      ]);
      return { restaurantFoods, packagedFoods };
    },

    async matchGenericFood(name) {
      const [match] = (await getGenericSearcher()).search(name, 1);
      return match && match.similarity >= MIN_GENERIC_MATCH_SIMILARITY ? match.food : null;
    },
  };
}
