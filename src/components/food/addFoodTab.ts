import type { FoodAmount, FoodEntry, LocalDate, MealSlot } from '@sorrel/domain';

export type AddFoodTabId = 'photo' | 'search' | 'restaurants' | 'barcode' | 'recipes';

/** A diary entry without its date, slot and time. */
export type MealItem = Omit<FoodEntry, 'date' | 'slot' | 'loggedAt'>;

export interface DraftItem extends Omit<MealItem, 'amount'> {
  id: string;
  /** `null` while the typed amount is invalid, which prevents logging. */
  amount: FoodAmount | null;
}

/** The unsaved meal that all tabs of Add Food share. */
export interface MealDraft {
  date: LocalDate;
  slot: MealSlot;
  items: DraftItem[];
  /** The day's target minus its entries and this draft; negative when over. */
  remainingKcal: number;
  /** Returns the id of the new item. */
  addItem: (item: MealItem) => string;
  updateItem: (id: string, changes: Partial<Omit<DraftItem, 'id'>>) => void;
  removeItem: (id: string) => void;
  /** Saves the draft with `extraItems`, offers Undo and closes the sheet. */
  log: (extraItems?: readonly MealItem[]) => Promise<void>;
}

export interface AddFoodTabProps {
  draft: MealDraft;
  onSelectTab: (tabId: AddFoodTabId) => void;
  /** Closes the sheet and discards the draft without asking. */
  onClose: () => void;
}
