import { type CatalogSource, REFERENCE_GRAMS, selectIllustration } from '@sorrel/domain';

import type { ContentFood } from '../contentFood';
import { loadDishes } from '../dishes/loadDishes';
import { loadEverydayFoods } from '../everyday-foods/loadEverydayFoods';
import type { Source, TableFood } from '../sources/sourceTypes';
import {
  type CatalogPart,
  createTableFiles,
  GENERIC_TABLE_FORMAT,
  type IndexedFood,
} from './catalogPart';
import { collapseDuplicates } from './collapseDuplicates';
import { formatGenericName } from './displayNames';
import { createPortions } from './portions';

/** The boost falls from `first` to `last` along a list that starts with the most common food. */
const EVERYDAY_BOOSTS = { first: 0.6, last: 0.48 };
const DISH_BOOSTS = { first: 0.47, last: 0.42 };

/** Each rule that a table's food meets adds its value to the boost. */
const TABLE_BOOST_RULES: [value: number, isMet: (row: TableFood) => boolean][] = [
  [0.05, (row) => row.measures.length > 0],
  [0.08, (row) => row.serving !== undefined],
  [0.05, (row) => Boolean(row.category)],
  // The table's own default for a food that was reported without details.
  [0.04, (row) => /\b(NFS|NS as to|average)\b/.test(row.name)],
  // Forms that are rarely eaten as they are.
  [-0.1, (row) => /\b(dry|dried|dehydrated|powder|mix|uncooked|unprepared)\b/i.test(row.name)],
  [-0.1, (row) => /\braw\b/.test(row.name) && row.nutrientsPer100G.protein > 6],
  [-0.25, (row) => /\b(baby ?food|baby|infant|toddler)\b/i.test(row.name)],
  // SR28 writes brands in upper case.
  [-0.08, (row) => /\b[A-Z]{5,}\b/.test(row.name)],
];

function indexContentFoods(
  contentFoods: readonly ContentFood[],
  { first, last }: typeof EVERYDAY_BOOSTS,
): IndexedFood[] {
  return contentFoods.map(({ food, synonyms, keywords }, rank) => ({
    food,
    document: {
      name: food.name,
      synonyms,
      keywords,
      boost: first + ((last - first) * rank) / contentFoods.length,
    },
  }));
}

function indexTableFood(sourceId: string, row: TableFood): IndexedFood {
  const name = formatGenericName(row.name);
  return {
    food: {
      id: `${sourceId}:${row.sourceId}`,
      name,
      source: 'generic',
      nutrients: row.nutrientsPer100G,
      servingG: REFERENCE_GRAMS,
      basis: row.isLiquid ? 'ml' : undefined,
      portions: createPortions(row.serving, row.measures),
      illustration: selectIllustration(name, `${row.name} ${row.category ?? ''}`),
    },
    document: {
      name,
      keywords: `${row.name} ${row.synonyms ?? ''}`,
      boost: TABLE_BOOST_RULES.reduce((sum, [value, isMet]) => sum + (isMet(row) ? value : 0), 0),
    },
  };
}

function compareTableFoods(first: IndexedFood, second: IndexedFood): number {
  return (
    second.document.boost - first.document.boost || first.food.name.length - second.food.name.length
  );
}

/** Builds the generic foods that the phone downloads: the project's own first, then the tables. */
export async function buildFoods(tables: readonly Source<TableFood>[]): Promise<CatalogPart> {
  const everydayFoods = loadEverydayFoods();
  const dishes = loadDishes();
  const sources: CatalogSource[] = [];
  const tableFoods: IndexedFood[][] = [];
  for (const { description, readRows } of tables) {
    const rows = await readRows();
    tableFoods.push(rows.map((row) => indexTableFood(description.id, row)));
    sources.push({ ...description, foodCount: rows.length });
  }

  const rows = [
    ...indexContentFoods(everydayFoods, EVERYDAY_BOOSTS),
    ...indexContentFoods(dishes, DISH_BOOSTS),
    ...collapseDuplicates([...everydayFoods, ...dishes], tableFoods.flat().sort(compareTableFoods)),
  ];
  return { files: createTableFiles(rows, GENERIC_TABLE_FORMAT), sources };
}
