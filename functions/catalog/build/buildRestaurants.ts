import {
  type CatalogSource,
  type Food,
  type RestaurantMenu,
  selectIllustration,
  tokenize,
} from '@sorrel/domain';

import { CHAINS_FILE_NAME, getMenuFileName } from '../../src/catalog/layout';
import type { MenuItem, Source } from '../sources/sourceTypes';
import {
  BRANDED_TABLE_FORMAT,
  type CatalogPart,
  createTableFiles,
  type IndexedFood,
} from './catalogPart';
import { formatBrandedName } from './displayNames';
import { createPortions } from './portions';

/** Main dishes first. A category that is not listed comes after these. */
const CATEGORY_ORDER = [
  'Burgers',
  'Sandwiches',
  'Pizza',
  'Entrees',
  'Salads',
  'Soup',
  'Appetizers & Sides',
  'Fried Potatoes',
  'Baked Goods',
  'Desserts',
  'Beverages',
];
const LISTED_CATEGORY_BOOST = 0.1;

interface ChainItems {
  sourceId: string;
  chainName: string;
  menuYear: number;
  items: MenuItem[];
}

function getCategoryRank(category: string): number {
  return CATEGORY_ORDER.includes(category) ? CATEGORY_ORDER.indexOf(category) : Infinity;
}

function convertToFood(sourceId: string, item: MenuItem): Food {
  const name = formatBrandedName(item.name);
  const portions = item.servingG
    ? createPortions({ description: '', grams: item.servingG }, [])
    : [];
  const servingG = portions[0]?.grams;
  return {
    id: `${sourceId}:${item.sourceId}`,
    name,
    source: 'restaurant',
    brand: item.chainName,
    nutrients: item.nutrientsPerServing,
    servingG,
    basis: servingG && item.isLiquid ? 'ml' : undefined,
    portions,
    illustration: selectIllustration(item.category) ?? selectIllustration(name),
  };
}

function createMenu(id: string, chainItems: ChainItems): RestaurantMenu {
  const { sourceId, chainName, menuYear, items } = chainItems;
  const categories = [...new Set(items.map(({ category }) => category))]
    .sort((first, second) => getCategoryRank(first) - getCategoryRank(second) || 0)
    .map((name) => ({
      name,
      foods: items
        .filter(({ category }) => category === name)
        .map((item) => convertToFood(sourceId, item))
        .sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true })),
    }));
  return { chain: { id, name: chainName, menuYear, itemCount: items.length }, categories };
}

function indexMenu({ chain, categories }: RestaurantMenu): IndexedFood[] {
  return categories.flatMap(({ name, foods }) => {
    const boost = CATEGORY_ORDER.includes(name) ? LISTED_CATEGORY_BOOST : 0;
    return foods.map((food) => ({
      food,
      document: { name: food.name, keywords: `${chain.name} ${name}`, boost },
    }));
  });
}

/** Builds the chains' menus. Where sources share a chain, its newest menu replaces the others. */
export async function buildRestaurants(tables: readonly Source<MenuItem>[]): Promise<CatalogPart> {
  const chains = new Map<string, ChainItems>();
  for (const { description, readRows } of tables) {
    for (const item of await readRows()) {
      const { chainName, menuYear } = item;
      const chainId = tokenize(chainName).join('-');
      if (menuYear > (chains.get(chainId)?.menuYear ?? 0)) {
        chains.set(chainId, { sourceId: description.id, chainName, menuYear, items: [] });
      }
      const chain = chains.get(chainId);
      if (chain?.sourceId === description.id) chain.items.push(item);
    }
  }

  const menus = [...chains]
    .map(([chainId, chainItems]) => createMenu(chainId, chainItems))
    .sort((first, second) => first.chain.name.localeCompare(second.chain.name, 'en'));
  const files = createTableFiles(menus.flatMap(indexMenu), BRANDED_TABLE_FORMAT);
  files.set(CHAINS_FILE_NAME, JSON.stringify(menus.map(({ chain }) => chain)));
  for (const menu of menus) files.set(getMenuFileName(menu.chain.id), JSON.stringify(menu));

  const sources = tables.map(({ description }): CatalogSource => {
    const sourceChains = [...chains.values()].filter(({ sourceId }) => sourceId === description.id);
    return { ...description, foodCount: sourceChains.flatMap(({ items }) => items).length };
  });
  return { files, sources };
}
