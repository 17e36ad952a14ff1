import { foodServingSchema, localDateSchema, type MealSlot, mealSlotSchema } from '@sorrel/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import { defineDeviceState, useDeviceState } from '@/store';

import { toMealItems } from './draftReducer';
import type { TypedMealDraft } from './useMealDraft';

const storedDraftSchema = z.object({
  date: localDateSchema,
  slot: mealSlotSchema,
  items: z.array(foodServingSchema),
});
const storedDraftState = defineDeviceState('mealDraft', storedDraftSchema.nullable(), null);

/**
 * Keeps a copy of the open draft, so that it outlives the app's process. The copy returns when Add
 * Food next opens for the same date, and is deleted when the sheet closes.
 */
export function useStoredDraft(
  { date, slot, addedItems, typedItems, addItem }: TypedMealDraft,
  isOpen: boolean,
  onRestoreSlot: (slot: MealSlot) => void,
): void {
  const [storedDraft, setStoredDraft, isLoaded] = useDeviceState(storedDraftState);
  const isRestoredRef = useRef(false);

  const restoreDraft = useEffectEvent(() => {
    if (storedDraft?.date !== date) return;
    storedDraft.items.forEach((item) => addItem(item));
    onRestoreSlot(storedDraft.slot);
  });

  useEffect(() => {
    if (!isLoaded) return;
    if (!isRestoredRef.current) {
      isRestoredRef.current = true;
      restoreDraft();
    }
    const items = isOpen ? toMealItems([...addedItems, ...typedItems]) : [];
    setStoredDraft((previous) => {
      if (items.length > 0) return { date, slot, items };
      return previous?.date === date ? null : previous;
    });
  }, [isLoaded, isOpen, date, slot, addedItems, typedItems, setStoredDraft]);
}
