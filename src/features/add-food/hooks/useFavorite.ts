import { type Food, type FoodAmount, getFavoriteRecordId } from '@sorrel/domain';

import { playSelectionHaptic } from '@/components';
import { useRecordActions, useRecords } from '@/store';

interface Favorite {
  isFavorite: boolean;
  /** A new favourite remembers `amount`. */
  toggleFavorite: (amount: FoodAmount) => Promise<unknown>;
}

export function useFavorite(food: Food): Favorite {
  const actions = useRecordActions();
  const record = useRecords('favoriteFood').records.find(({ data }) => data.food.id === food.id);
  return {
    isFavorite: record !== undefined,
    toggleFavorite(amount) {
      playSelectionHaptic();
      if (record) return actions.deleteRecord(record);
      return actions.saveRecord('favoriteFood', { food, amount }, getFavoriteRecordId(food));
    },
  };
}
