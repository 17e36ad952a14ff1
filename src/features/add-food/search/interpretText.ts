import {
  createQuickAddServing,
  extractTerms,
  type FoodSearcher,
  type MealTextItem,
  parseMealText,
  parseQuickAdd,
  type QuickAdd,
  quickAddFieldsSchema,
  type TypedMeasure,
} from '@sorrel/domain';

import type { MemberFoods } from '@/store/foods';

import type { TypedItem } from '../draft/draftReducer';

export type UnresolvedItem = Extract<MealTextItem, { food: null }>;

export interface Interpretation {
  /** What the text adds to the draft. Empty for a plain search. */
  items: TypedItem[];
  unresolvedItems: UnresolvedItem[];
  isQuickAddOutOfRange: boolean;
  /** The words to list foods for; blank when a list would not help. */
  query: string;
  /** The amount typed for a single food, which its alternatives take over. */
  measure?: TypedMeasure;
}

interface InterpretationContext extends Pick<MemberFoods, 'findLastAmount'> {
  searcher: FoodSearcher;
  /** Without the catalog, "paneer" would resolve to the member's "Palak paneer". */
  isCatalogReady: boolean;
  locale: string;
  quickAddName: string;
}

const NEGATION_PATTERN = /\b(no|without)\b/i;

function createSearch(query: string): Interpretation {
  return {
    items: [],
    unresolvedItems: [],
    isQuickAddOutOfRange: false,
    query,
  };
}

/** True when commas only order the words of one name, as in "rice, brown". */
function isInvertedName(
  text: string,
  items: readonly MealTextItem[],
  searcher: FoodSearcher,
): boolean {
  if (items.some(({ measure }) => measure) || !text.includes(',')) return false;
  const sortTerms = (name: string): string => extractTerms(name).sort().join(' ');
  const name = searcher.search(text, 1)[0]?.food.name.split(',')[0] ?? '';
  return sortTerms(name) === sortTerms(text) && !/\b(and|with)\b/i.test(name);
}

function interpretQuickAdd(text: string, quickAdd: QuickAdd, defaultName: string): Interpretation {
  const fields = quickAddFieldsSchema.safeParse({ name: quickAdd.name, ...quickAdd.nutrients });
  if (!fields.success) return { ...createSearch(''), isQuickAddOutOfRange: true };
  const item = { ...createQuickAddServing(fields.data, defaultName), id: `quick:${text}` };
  return { ...createSearch(''), items: [item] };
}

/** Decides whether `text` is a quick add, a meal with amounts, or a plain search. */
export function interpretText(text: string, context: InterpretationContext): Interpretation {
  const { searcher, isCatalogReady, locale, quickAddName, findLastAmount } = context;
  const quickAdd = parseQuickAdd(text, locale);
  if (quickAdd) return interpretQuickAdd(text, quickAdd, quickAddName);
  if (!isCatalogReady) return createSearch(text);

  const parsedItems = parseMealText(text, searcher, locale);
  const unresolvedItems = parsedItems.filter((item) => item.food === null);
  const items = parsedItems.flatMap((item, index) => {
    if (!item.food) return [];
    const amount = item.measure ? item.amount : (findLastAmount(item.food) ?? item.amount);
    return [{ id: `${index}:${item.text}:${item.food.id}`, food: item.food, amount }];
  });
  const amountProblems = unresolvedItems.filter(({ problem }) => problem !== 'no_match');

  const [firstItem] = parsedItems;
  if (firstItem && parsedItems.length === 1) {
    const { food, query, measure } = firstItem;
    if (measure && query) {
      return { ...createSearch(query), items, unresolvedItems: amountProblems, measure };
    }
    // The parser has dropped "no sugar", which a search would look for.
    return createSearch(food && NEGATION_PATTERN.test(text) ? query : text);
  }
  if (items.length === 0 || isInvertedName(text, parsedItems, searcher)) {
    return { ...createSearch(text), unresolvedItems: amountProblems };
  }
  // Without any amount the text may still be one name, such as "salt and vinegar crisps".
  const hasAmount = parsedItems.some(({ measure }) => measure);
  return { ...createSearch(hasAmount ? '' : text), items, unresolvedItems };
}
