import type { FoodServing } from '@sorrel/domain';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { playSelectionHaptic } from '@/components';

import type { ServingActions } from '../components/AddableFoodRow';
import type { TypedMealDraft } from '../draft/useMealDraft';

interface ServingActionsResult {
  actions: ServingActions;
  /** The props of a `FoodDetailsSheet`. */
  details: { serving: FoodServing | null; onClose: () => void; onAdd: ServingActions['onAdd'] };
}

/** Connects a list of foods to the draft. `onAdded` must be referentially stable. */
export function useServingActions(
  { addItem, addedItems }: TypedMealDraft,
  onAdded: () => void,
): ServingActionsResult {
  const [openServing, setOpenServing] = useState<FoodServing | null>(null);
  const actions = useMemo<ServingActions>(
    () => ({
      onOpen(serving) {
        Keyboard.dismiss();
        setOpenServing(serving);
      },
      onAdd(serving) {
        playSelectionHaptic();
        addItem(serving);
        onAdded();
      },
      isAdded: ({ id }) => addedItems.some(({ food }) => food.id === id),
    }),
    [addItem, addedItems, onAdded],
  );
  return {
    actions,
    details: { serving: openServing, onClose: () => setOpenServing(null), onAdd: actions.onAdd },
  };
}
