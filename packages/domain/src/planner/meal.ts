import type { LocalDate } from '../dates';
import { MEAL_SLOTS, type MealSlot } from '../diet';
import { type Food, type FoodAmount, type Nutrients, scaleNutrients, sumNutrients } from '../foods';
import {
  calculateRecipeNutrients,
  calculateServingGrams,
  convertRecipeToFood,
  type Ingredient,
  type Recipe,
  scaleIngredients,
} from '../recipes';

export const PLANNED_SERVINGS = { min: 0.5, max: 2.5, step: 0.25 } as const;
export const STAPLE_GRAMS = { min: 60, max: 400, step: 10 } as const;

export interface MealPosition {
  date: LocalDate;
  slot: MealSlot;
}

/** An amount of one recipe, for one person. */
export interface MealComponent {
  recipe: Recipe;
  servings: number;
}

export interface Meal extends MealPosition, MealComponent {
  side?: MealComponent;
  /** Regeneration keeps a locked meal and its servings. */
  isLocked?: boolean;
}

export function isSamePosition(first: MealPosition, second: MealPosition): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function isMainMeal({ slot }: MealPosition): boolean {
  return slot === 'lunch' || slot === 'dinner';
}

export function compareMealPositions(first: MealPosition, second: MealPosition): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return MEAL_SLOTS.indexOf(first.slot) - MEAL_SLOTS.indexOf(second.slot);
}

/** Returns the dish, then its side if it has one. */
export function listMealComponents({ recipe, servings, side }: Meal): MealComponent[] {
  return side ? [{ recipe, servings }, side] : [{ recipe, servings }];
}

export function calculateMealNutrients(meal: Meal): Nutrients {
  return sumNutrients(
    listMealComponents(meal).map(({ recipe, servings }) =>
      scaleNutrients(calculateRecipeNutrients(recipe), servings),
    ),
  );
}

/** Returns the ingredients of the dish and its side, scaled to the planned servings. */
export function listMealIngredients(meal: Meal): Ingredient[] {
  return listMealComponents(meal).flatMap(({ recipe, servings }) =>
    scaleIngredients(recipe, servings),
  );
}

/** Returns the cooked weight of one serving of a staple, and `undefined` for any other recipe. */
export function getStapleServingGrams(recipe: Recipe): number | undefined {
  return recipe.isStaple ? calculateServingGrams(recipe) : undefined;
}

/** Returns cooked grams for a staple and servings for any other recipe. */
export function getComponentAmount({ recipe, servings }: MealComponent): FoodAmount {
  const servingGrams = getStapleServingGrams(recipe);
  return servingGrams === undefined
    ? { unit: 'serving', quantity: servings }
    : { unit: 'g', quantity: Math.round(servings * servingGrams) };
}

/** Returns the content of one diary entry for the dish and one for its side. */
export function listMealFoods(meal: Meal): { food: Food; amount: FoodAmount }[] {
  return listMealComponents(meal).map((component) => ({
    food: convertRecipeToFood(component.recipe),
    amount: getComponentAmount(component),
  }));
}
