import { type Food, type FoodServing, isSameFood } from '@sorrel/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { playSelectionHaptic } from '@/components';
import type { DraftItem } from '@/components/food';

import type { ServingActions } from '../components/AddableFoodRow';
import type { FoodDetails } from '../components/FoodDetailsSheet';
import type { TypedMealDraft } from './useMealDraft';

/** Connects a list of foods to the draft. Opening a food that is in the draft edits that item. */
export function useServingActions(
  draft: TypedMealDraft,
  onAdded: () => void,
): { actions: ServingActions; details: FoodDetails } {
  const [editor, setEditor] = useState<{ serving: FoodServing; itemId?: string }>();
  const itemId = editor?.itemId;
  const closeEditor = (): void => setEditor(undefined);
  const findItem = (food: Food): DraftItem | undefined =>
    draft.addedItems.find((item) => isSameFood(item.food, food));

  function addServing(serving: FoodServing): void {
    playSelectionHaptic();
    draft.addItem(serving);
    onAdded();
  }

  function openEditor({ food, amount }: FoodServing): void {
    const item = findItem(food);
    Keyboard.dismiss();
    setEditor({ serving: { food, amount: item?.amount ?? amount }, itemId: item?.id });
  }

  function removeItem(id: string): void {
    closeEditor();
    draft.removeItem(id);
  }

  return {
    actions: {
      onOpen: openEditor,
      onAdd: addServing,
      isAdded: (food) => findItem(food) !== undefined,
    },
    details: {
      serving: editor?.serving ?? null,
      onClose: closeEditor,
      onConfirm: (serving) => (itemId ? draft.updateItem(itemId, serving) : addServing(serving)),
      onRemove: itemId ? () => removeItem(itemId) : undefined,
    },
  };
}
