import type { LocalDate, MealSlot } from '@sorrel/domain';
import type { ComponentType, ReactNode } from 'react';

export interface MealSlotProps {
  date: LocalDate;
  slot: MealSlot;
  hasEntries: boolean;
}

/** What other features add to the meal list. */
export interface MealListSlots {
  /** Beside the "Meals" heading, such as the camera and barcode buttons. */
  mealShortcuts?: ReactNode;
  /** Beside a meal's add button, such as a menu that copies the meal. */
  MealActions?: ComponentType<MealSlotProps>;
  /** Below a meal's entries, such as the planned meal. */
  MealAccessory?: ComponentType<MealSlotProps>;
  /** Returns the `FileStorage` path of an entry's `photoFileName`. */
  getPhotoPath?: (fileName: string) => string;
}

/** What other features add to Today. Each reads its date with `useSelectedDate`. */
export interface TodaySlots extends MealListSlots {
  /** Beside the avatar, such as the streak and the bell. */
  headerAccessory?: ReactNode;
  /** Above the calorie ring. */
  topCards?: ReactNode;
  /** A card beside the water card. */
  stepsCard?: ReactNode;
  /** Between the water card and the meals. */
  habitCard?: ReactNode;
  /** Above the meals. */
  usualFoods?: ReactNode;
  bottomCards?: ReactNode;
}
