import {
  createQuickAddServing,
  extractTerms,
  type FoodAmount,
  type FoodSearcher,
  type MealTextItem,
  parseMealText,
  parseQuickAdd,
  type QuickAdd,
  quickAddFieldsSchema,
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
  /** The words for the server. A brand name can begin with a measure, as "Big Mac" does. */
  brandedQuery: string;
  /** The amount typed for a single food, which its alternatives take over. */
  amount?: FoodAmount;
}

interface InterpretationContext extends Pick<MemberFoods, 'findLastAmount'> {
  searcher: FoodSearcher;
  /** Without the catalog, "paneer" would resolve to the member's "Palak paneer". */
  isCatalogReady: boolean;
  locale: string;
  quickAddName: string;
}

const NAME_CANDIDATE_COUNT = 5;
/** A number that does not end a word, as the one in "V8" does. */
const NUMERAL_PATTERN = /(^|[\s,(x])\p{N}/u;
const ARTICLE_PATTERN = /^an? /i;
/** A count before or after the name: "2 ", "2x ", " x 2". */
const COUNT_PATTERN = /^[\p{N}.,/]+\s*(x\s)?|\s(x\s*)?[\p{N}.,/]+$/iu;

function createSearch(query: string): Interpretation {
  return {
    items: [],
    unresolvedItems: [],
    isQuickAddOutOfRange: false,
    query,
    brandedQuery: query,
  };
}

function containsWords(name: string, words: string): boolean {
  const nameTerms = extractTerms(name);
  return extractTerms(words).every((term) => nameTerms.includes(term));
}

/** True when the item's food was found only by a prefix or a misspelling, or not at all. */
function isLooseMatch({ food, query }: MealTextItem): boolean {
  return !food || !containsWords(food.name, query);
}

/** True when the text reads as a meal only by accident: "five guys", "rice, brown". */
function isProbablyOneName(
  text: string,
  items: readonly MealTextItem[],
  searcher: FoodSearcher,
): boolean {
  if (NUMERAL_PATTERN.test(text)) return false;
  if (items.every(isLooseMatch)) return true;
  const isInDoubt = items.length === 1 ? !ARTICLE_PATTERN.test(text) : items.some(isLooseMatch);
  return (
    isInDoubt &&
    searcher.search(text, NAME_CANDIDATE_COUNT).some(({ food }) => containsWords(food.name, text))
  );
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
  const measuredItem = parsedItems
    .filter((item) => item.food !== null)
    .find((item) => item.hasAmount);
  const unresolvedItems = parsedItems.filter((item) => item.food === null);
  const items = parsedItems.flatMap((item, index) => {
    if (!item.food) return [];
    const amount = item.hasAmount ? item.amount : (findLastAmount(item.food) ?? item.amount);
    return [{ id: `${index}:${item.text}:${item.food.id}`, food: item.food, amount }];
  });

  if (items.length === 0) {
    const amountProblems = unresolvedItems.filter(({ problem }) => problem !== 'no_match');
    return { ...createSearch(text), unresolvedItems: amountProblems };
  }
  const isSingle = parsedItems.length === 1;
  if ((isSingle && !measuredItem) || isProbablyOneName(text, parsedItems, searcher)) {
    return createSearch(text);
  }
  if (isSingle && measuredItem) {
    const { query, amount } = measuredItem;
    const isWeight = amount.unit === 'g' || amount.unit === 'oz';
    const brandedQuery = isWeight ? query : text.replace(COUNT_PATTERN, '').trim();
    const hasMeasureWord = !containsWords(query, brandedQuery);
    if (hasMeasureWord && isLooseMatch(measuredItem))
      return { ...createSearch(brandedQuery), amount };
    return { ...createSearch(query), items, amount, brandedQuery };
  }
  // Without any amount the text may still be one name, such as "ben and jerry's".
  return { ...createSearch(measuredItem ? '' : text), items, unresolvedItems };
}
