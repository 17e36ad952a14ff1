import { z } from 'zod';

import { GRAMS_PER_OUNCE } from '../foods';
import { type Ingredient, type IngredientFood, SHOPPING_UNITS } from '../recipes';
import { roundToDigits } from '../units';

export const GROCERY_UNITS = [
  ...SHOPPING_UNITS,
  'kg',
  'l',
  'oz',
  'lb',
  'fl_oz',
  'tbsp',
  'pack',
] as const;
export type GroceryUnit = (typeof GROCERY_UNITS)[number];

export const MAX_GROCERY_QUANTITY = 1_000_000;

export const shoppingAmountSchema = z.object({
  quantity: z.number().positive().max(MAX_GROCERY_QUANTITY),
  unit: z.enum(GROCERY_UNITS),
});
export type ShoppingAmount = z.infer<typeof shoppingAmountSchema>;

const OUNCES_PER_POUND = 16;
const MILLILITERS_PER_FLUID_OUNCE = 29.5735;
const TEASPOONS_PER_TABLESPOON = 3;
/** 7.1 onions are bought as 7; 7.2 as 8. */
const COUNT_TOLERANCE = 0.15;
const FLOATING_POINT_TOLERANCE = 1e-9;

function roundUp(value: number, step: number): number {
  const stepCount = Math.max(1, Math.ceil(value / step - FLOATING_POINT_TOLERANCE));
  return roundToDigits(stepCount * step, 2);
}

function getMeasureStep(quantity: number): number {
  if (quantity <= 50) return 5;
  if (quantity <= 300) return 10;
  return quantity <= 1000 ? 50 : 100;
}

/** Rounds `grams` up to an amount that a shop sells. */
export function calculateShoppingAmount(
  grams: number,
  unit: IngredientFood['unit'] = { name: 'g', grams: 1 },
): ShoppingAmount {
  const quantity = Math.min(grams / unit.grams, MAX_GROCERY_QUANTITY);
  switch (unit.name) {
    case 'g':
    case 'ml':
      return { quantity: roundUp(quantity, getMeasureStep(quantity)), unit: unit.name };
    case 'tsp':
      return { quantity: roundUp(quantity, quantity < 1 ? 0.5 : 1), unit: unit.name };
    default:
      return { quantity: roundUp(quantity - COUNT_TOLERANCE, 1), unit: unit.name };
  }
}

/** Converts grams, millilitres and teaspoons to the unit that reads best: 1200 g is 1.2 kg. */
export function convertAmountForDisplay(
  amount: ShoppingAmount,
  unitSystem: 'metric' | 'imperial',
): ShoppingAmount {
  const { quantity, unit } = amount;
  if (unit === 'tsp' && quantity >= 2 * TEASPOONS_PER_TABLESPOON) {
    return { quantity: roundUp(quantity / TEASPOONS_PER_TABLESPOON, 1), unit: 'tbsp' };
  }
  if (unit !== 'g' && unit !== 'ml') return amount;
  if (unitSystem === 'metric') {
    return quantity < 1000
      ? amount
      : { quantity: quantity / 1000, unit: unit === 'g' ? 'kg' : 'l' };
  }
  if (unit === 'ml') {
    return { quantity: roundUp(quantity / MILLILITERS_PER_FLUID_OUNCE, 0.5), unit: 'fl_oz' };
  }
  const ounces = quantity / GRAMS_PER_OUNCE;
  return ounces < OUNCES_PER_POUND
    ? { quantity: roundUp(ounces, ounces < 4 ? 0.5 : 1), unit: 'oz' }
    : { quantity: roundUp(ounces / OUNCES_PER_POUND, 0.25), unit: 'lb' };
}

/**
 * Returns the household measure of a recipe ingredient to the nearest quarter (1.5 onions), or
 * `undefined` when it is weighed or less than a quarter of a unit.
 */
export function calculateHouseholdAmount({ grams, food }: Ingredient): ShoppingAmount | undefined {
  if (!food?.unit) return undefined;
  const step = food.unit.name === 'ml' ? 1 : 0.25;
  const quantity = Math.round(grams / food.unit.grams / step) * step;
  return quantity > 0 ? { quantity, unit: food.unit.name } : undefined;
}
