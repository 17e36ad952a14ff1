import {
  createQuickAddServing,
  type FoodAmount,
  type FoodSearcher,
  type MealTextItem,
  parseMealText,
  parseQuickAdd,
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
  /** The amount typed for a single food, which its alternatives take over. */
  amount?: FoodAmount;
}

interface InterpretationContext extends Pick<MemberFoods, 'findLastAmount'> {
  searcher: FoodSearcher;
  locale: string;
  quickAddName: string;
}

const NO_MEAL: Interpretation = {
  items: [],
  unresolvedItems: [],
  isQuickAddOutOfRange: false,
  query: '',
};

/** Decides whether `text` is a quick add, a meal with amounts, or a plain search. */
export function interpretText(text: string, context: InterpretationContext): Interpretation {
  const { searcher, locale, quickAddName, findLastAmount } = context;
  const quickAdd = parseQuickAdd(text, locale);
  if (quickAdd) {
    const fields = quickAddFieldsSchema.safeParse({ name: quickAdd.name, ...quickAdd.nutrients });
    if (!fields.success) return { ...NO_MEAL, isQuickAddOutOfRange: true };
    const item = { ...createQuickAddServing(fields.data, quickAddName), id: `quick:${text}` };
    return { ...NO_MEAL, items: [item] };
  }

  const parsedItems = parseMealText(text, searcher, locale);
  const items = parsedItems.flatMap((item, index) => {
    if (!item.food) return [];
    const amount = item.hasAmount ? item.amount : (findLastAmount(item.food) ?? item.amount);
    return [{ id: `${index}:${item.text}:${item.food.id}`, food: item.food, amount }];
  });
  const unresolvedItems = parsedItems.filter((item) => item.food === null);
  const [firstItem] = parsedItems;

  if (parsedItems.length > 1 && items.length > 0) {
    // With an unknown word, the text may be one name, such as "ben and jerry's".
    const hasAmount = parsedItems.some((item) => item.food && item.hasAmount);
    const query = unresolvedItems.length > 0 && !hasAmount ? text : '';
    return { ...NO_MEAL, items, unresolvedItems, query };
  }
  if (parsedItems.length === 1 && firstItem?.food && firstItem.hasAmount) {
    return { ...NO_MEAL, items, query: firstItem.query, amount: firstItem.amount };
  }
  return {
    ...NO_MEAL,
    unresolvedItems: unresolvedItems.filter(({ problem }) => problem !== 'no_match'),
    query: text,
  };
}
