import { scaleNutrients } from '@sorrel/domain';

import type { MenuItem, Source, TableFood } from './sourceTypes';
import { loadSr28Foods, type Sr28Food } from './sr28';

const SR28_DESCRIPTION = {
  name: 'USDA SR28',
  release: '2015',
  license: 'Public domain',
  attribution:
    'U.S. Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. ' +
    'USDA National Nutrient Database for Standard Reference, Release 28.',
};

/** Chain names by the prefix of SR28's descriptions. */
const CHAIN_NAMES: Record<string, string> = {
  "APPLEBEE'S": "Applebee's",
  "ARBY'S": "Arby's",
  'BURGER KING': 'Burger King',
  "CARRABBA'S ITALIAN GRILL": "Carrabba's Italian Grill",
  'CHICK-FIL-A': 'Chick-fil-A',
  'CRACKER BARREL': 'Cracker Barrel',
  "DENNY'S": "Denny's",
  "DOMINO'S": "Domino's",
  KFC: 'KFC',
  'LITTLE CAESARS': 'Little Caesars',
  "McDONALD'S": "McDonald's",
  'OLIVE GARDEN': 'Olive Garden',
  'ON THE BORDER': 'On the Border',
  "PAPA JOHN'S": "Papa John's",
  'PIZZA HUT': 'Pizza Hut',
  POPEYES: 'Popeyes',
  SUBWAY: 'Subway',
  "T.G.I. FRIDAY'S": 'TGI Fridays',
  'TACO BELL': 'Taco Bell',
  "WEND'YS": "Wendy's",
  "WENDY'S": "Wendy's",
};

/** SR28 has no menu categories. These use MenuStat's names; the first match wins. */
const MENU_CATEGORY_PATTERNS: [category: string, pattern: RegExp][] = [
  ['Pizza', /pizza/i],
  ['Burgers', /burger|big mac|whopper|quarter pounder|stack|classic (single|double)/i],
  ['Sandwiches', /sandwich|\bsub\b|wrap|mcmuffin|mcgriddles|mcchicken|filet-o|'wich/i],
  ['Salads', /salad/i],
  ['Fried Potatoes', /french fries|steak fries|hash brown/i],
  ['Desserts', /sundae|shake|mcflurry|frosty|parfait|\bpie\b|ice cream|cookie/i],
  ['Appetizers & Sides', /slaw|sticks|rings|rice|beans|biscuit$/i],
];

function findChain({ description }: Sr28Food): [prefix: string, name: string] | undefined {
  return Object.entries(CHAIN_NAMES).find(([prefix]) => description.startsWith(prefix));
}

function convertToTableFood(food: Sr28Food): TableFood {
  return {
    sourceId: food.ndbNumber,
    name: food.description,
    synonyms: food.commonNames,
    nutrientsPer100G: food.nutrientsPer100G,
    measures: food.measures,
  };
}

/** Returns no item for a food without a chain or without the weight of a serving. */
function convertToMenuItems(food: Sr28Food): MenuItem[] {
  const chain = findChain(food);
  const [serving] = food.measures;
  if (!chain || !serving) return [];
  const [prefix, chainName] = chain;
  const name = food.description.slice(prefix.length).replace(/^[, ]+/, '');
  const servingSuffix = /^1 (item|serving|sandwich|sub|each)\b/.test(serving.description)
    ? ''
    : `, ${serving.description}`;
  return [
    {
      sourceId: food.ndbNumber,
      chainName,
      menuYear: Number(SR28_DESCRIPTION.release),
      name: name + servingSuffix,
      category: MENU_CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'Entrees',
      nutrientsPerServing: scaleNutrients(food.nutrientsPer100G, serving.grams / 100),
      servingG: serving.grams,
    },
  ];
}

export const SR28_GENERIC_SOURCE: Source<TableFood> = {
  description: { ...SR28_DESCRIPTION, id: 'sr28', kind: 'generic' },
  readRows: async () =>
    [...loadSr28Foods().values()].filter((food) => !findChain(food)).map(convertToTableFood),
};

export const SR28_RESTAURANT_SOURCE: Source<MenuItem> = {
  description: {
    ...SR28_DESCRIPTION,
    id: 'sr28-restaurants',
    name: 'USDA SR28 restaurant foods',
    kind: 'restaurant',
  },
  readRows: async () => [...loadSr28Foods().values()].flatMap(convertToMenuItems),
};
