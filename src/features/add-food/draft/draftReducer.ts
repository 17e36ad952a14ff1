import type { DraftItem, MealItem } from '@/components/food';

/** An item that follows the search text. Its id stays the same while its words do. */
export interface TypedItem extends MealItem {
  id: string;
}

export interface DraftState {
  addedItems: DraftItem[];
  typedItems: DraftItem[];
  /** Typed items that the member removed, which must not return with the next keystroke. */
  removedIds: string[];
}

export type DraftAction =
  | { type: 'add'; item: DraftItem }
  | { type: 'update'; id: string; changes: Partial<DraftItem> }
  | { type: 'remove'; id: string }
  | { type: 'setTyped'; items: readonly TypedItem[] }
  /** Detaches the typed items from the text. `idPrefix` keeps their ids unique. */
  | { type: 'keepTyped'; idPrefix: string };

export const EMPTY_DRAFT: DraftState = { addedItems: [], typedItems: [], removedIds: [] };

export function reduceDraft(state: DraftState, action: DraftAction): DraftState {
  const { addedItems, typedItems, removedIds } = state;
  switch (action.type) {
    case 'add':
      return { ...state, addedItems: [...addedItems, action.item] };
    case 'update': {
      const applyChanges = (item: DraftItem): DraftItem =>
        item.id === action.id ? { ...item, ...action.changes } : item;
      return {
        ...state,
        addedItems: addedItems.map(applyChanges),
        typedItems: typedItems.map(applyChanges),
      };
    }
    case 'remove':
      return {
        addedItems: addedItems.filter(({ id }) => id !== action.id),
        typedItems: typedItems.filter(({ id }) => id !== action.id),
        removedIds: [...removedIds, action.id],
      };
    case 'setTyped':
      if (action.items.length + typedItems.length + removedIds.length === 0) return state;
      return {
        addedItems,
        typedItems: action.items
          .filter(({ id }) => !removedIds.includes(id))
          .map((item) => typedItems.find(({ id }) => id === item.id) ?? item),
        removedIds: removedIds.filter((id) => action.items.some((item) => item.id === id)),
      };
    case 'keepTyped': {
      const keptItems = typedItems.map((item) => ({ ...item, id: action.idPrefix + item.id }));
      return { ...EMPTY_DRAFT, addedItems: [...addedItems, ...keptItems] };
    }
  }
}

/** Returns the items whose amount is valid. */
export function toMealItems(items: readonly DraftItem[]): MealItem[] {
  return items.flatMap(({ food, amount, photoFileName, aiConfidence }) =>
    amount ? [{ food, amount, photoFileName, aiConfidence }] : [],
  );
}
