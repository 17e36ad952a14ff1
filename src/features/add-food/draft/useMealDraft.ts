import { type MealSlot, sumServingNutrients } from '@sorrel/domain';
import { useMemo, useReducer, useRef } from 'react';
import { v7 as createUuid } from 'uuid';

import { type DraftItem, type MealDraft, useLogMeal } from '@/components/food';
import { useRecordsOnDate, useSelectedDate, useTargets } from '@/store';

import { EMPTY_DRAFT, reduceDraft, toMealItems, type TypedItem } from './draftReducer';

/** The draft as the Search tab sees it: some of its items follow the text. */
export interface TypedMealDraft extends MealDraft {
  addedItems: DraftItem[];
  typedItems: DraftItem[];
  setTypedItems: (items: readonly TypedItem[]) => void;
  keepTypedItems: () => void;
}

export function useMealDraft(slot: MealSlot, onLogged: () => void): TypedMealDraft {
  const date = useSelectedDate();
  const logMeal = useLogMeal();
  const { kcalTarget } = useTargets(date);
  const { records } = useRecordsOnDate('foodEntry', date);
  const [{ addedItems, typedItems }, dispatch] = useReducer(reduceDraft, EMPTY_DRAFT);
  // The button stays on screen while the sheet closes, so a second tap can still arrive.
  const logPromiseRef = useRef<Promise<unknown>>(null);

  const actions = useMemo(
    () =>
      ({
        addItem(item) {
          const id = createUuid();
          dispatch({ type: 'add', item: { ...item, id } });
          return id;
        },
        updateItem: (id, changes) => dispatch({ type: 'update', id, changes }),
        removeItem: (id) => dispatch({ type: 'remove', id }),
        setTypedItems: (items) => dispatch({ type: 'setTyped', items }),
        keepTypedItems: () => dispatch({ type: 'keepTyped', idPrefix: createUuid() }),
      }) satisfies Partial<TypedMealDraft>,
    [],
  );

  const items = [...addedItems, ...typedItems];
  const mealItems = toMealItems(items);
  const { kcal } = sumServingNutrients([...records.map(({ data }) => data), ...mealItems]);

  return {
    ...actions,
    date,
    slot,
    items,
    addedItems,
    typedItems,
    remainingKcal: kcalTarget - Math.round(kcal),
    async log(extraItems = []) {
      logPromiseRef.current ??= logMeal({ date, slot, items: [...mealItems, ...extraItems] });
      if (await logPromiseRef.current) onLogged();
      else logPromiseRef.current = null;
    },
  };
}
