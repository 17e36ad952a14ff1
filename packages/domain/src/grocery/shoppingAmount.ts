import { z } from 'zod';

import { GRAMS_PER_OUNCE, OUNCES_PER_POUND } from '../foods';
import { type Ingredient, type IngredientFood, SHOPPING_UNITS } from '../recipes';
import { ML_PER_FLUID_OUNCE, roundToDigits } from '../units';

export const GROCERY_UNITS = [
  ...SHOPPING_UNITS,
  'kg',
  'l',
  'oz',
  'lb',
  'fl_oz',
  'tbsp',
  'cup',
  'pack',
] as const;
export type GroceryUnit = (typeof GROCERY_UNITS)[number];

export type UnitSystem = 'metric' | 'imperial';

export const MAX_GROCERY_QUANTITY = 1_000_000;

export const shoppingAmountSchema = z.object({
  quantity: z.number().positive().max(MAX_GROCERY_QUANTITY),
  unit: z.enum(GROCERY_UNITS),
});
export type ShoppingAmount = z.infer<typeof shoppingAmountSchema>;

const TEASPOONS_PER_TABLESPOON = 3;
const MIN_TEASPOONS_AS_TABLESPOONS = 6;
const MILLILITERS_PER_TEASPOON = 5;
const MILLILITERS_PER_CUP = 240;
/** Four tablespoons. */
const MAX_SPOON_MILLILITERS = 60;
const MIN_OUNCES_AS_POUNDS = 2 * OUNCES_PER_POUND;
/** From this quantity on, a quarter of a unit is too small to measure. */
const MIN_WHOLE_QUANTITY = 8;
/** 7.1 onions are bought as 7; 7.2 as 8. */
const COUNT_TOLERANCE = 0.15;
const FLOATING_POINT_TOLERANCE = 1e-9;

/** The units that only a member types, in the units of generated amounts. */
const BASE_AMOUNTS: Partial<Record<GroceryUnit, ShoppingAmount>> = {
  kg: { quantity: 1000, unit: 'g' },
  oz: { quantity: GRAMS_PER_OUNCE, unit: 'g' },
  lb: { quantity: GRAMS_PER_OUNCE * OUNCES_PER_POUND, unit: 'g' },
  l: { quantity: 1000, unit: 'ml' },
  fl_oz: { quantity: ML_PER_FLUID_OUNCE, unit: 'ml' },
  cup: { quantity: MILLILITERS_PER_CUP, unit: 'ml' },
  tbsp: { quantity: TEASPOONS_PER_TABLESPOON, unit: 'tsp' },
};

export function convertToBaseUnit(amount: ShoppingAmount): ShoppingAmount {
  const base = BASE_AMOUNTS[amount.unit];
  return base ? { quantity: Math.round(amount.quantity * base.quantity), unit: base.unit } : amount;
}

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
  unitSystem: UnitSystem,
): ShoppingAmount {
  const { quantity, unit } = amount;
  if (unit === 'tsp' && quantity >= MIN_TEASPOONS_AS_TABLESPOONS) {
    return { quantity: roundUp(quantity / TEASPOONS_PER_TABLESPOON, 1), unit: 'tbsp' };
  }
  if (unit !== 'g' && unit !== 'ml') return amount;
  if (unitSystem === 'metric') {
    return quantity < 1000
      ? amount
      : { quantity: quantity / 1000, unit: unit === 'g' ? 'kg' : 'l' };
  }
  if (unit === 'ml') {
    return { quantity: roundUp(quantity / ML_PER_FLUID_OUNCE, 0.5), unit: 'fl_oz' };
  }
  const ounces = quantity / GRAMS_PER_OUNCE;
  return ounces < OUNCES_PER_POUND
    ? { quantity: roundUp(ounces, ounces < 4 ? 0.5 : 1), unit: 'oz' }
    : { quantity: roundUp(ounces / OUNCES_PER_POUND, 0.25), unit: 'lb' };
}

/** Returns the unit that a cook would measure `quantity` of `unit` in. */
function convertToKitchenUnit(
  { quantity, unit }: ShoppingAmount,
  unitSystem: UnitSystem,
): ShoppingAmount {
  if (unit === 'ml' && quantity < MAX_SPOON_MILLILITERS) {
    return convertToKitchenUnit(
      { quantity: quantity / MILLILITERS_PER_TEASPOON, unit: 'tsp' },
      unitSystem,
    );
  }
  if (unit === 'tsp' && quantity >= MIN_TEASPOONS_AS_TABLESPOONS) {
    return { quantity: quantity / TEASPOONS_PER_TABLESPOON, unit: 'tbsp' };
  }
  if (unitSystem === 'metric') return { quantity, unit };
  if (unit === 'ml') return { quantity: quantity / MILLILITERS_PER_CUP, unit: 'cup' };
  if (unit !== 'g') return { quantity, unit };
  const ounces = quantity / GRAMS_PER_OUNCE;
  return ounces < MIN_OUNCES_AS_POUNDS
    ? { quantity: ounces, unit: 'oz' }
    : { quantity: ounces / OUNCES_PER_POUND, unit: 'lb' };
}

function getKitchenStep({ quantity, unit }: ShoppingAmount): number {
  if (unit === 'ml') return MILLILITERS_PER_TEASPOON;
  return quantity < MIN_WHOLE_QUANTITY ? 0.25 : 1;
}

/**
 * Returns the household measure of a recipe ingredient, rounded as a cook would (1.5 onions), or
 * `undefined` when it is weighed in grams or less than a quarter of a unit.
 */
export function calculateHouseholdAmount(
  { grams, food }: Ingredient,
  unitSystem: UnitSystem,
): ShoppingAmount | undefined {
  const amount = { quantity: grams / (food?.unit?.grams ?? 1), unit: food?.unit?.name ?? 'g' };
  const { quantity, unit } = convertToKitchenUnit(amount, unitSystem);
  const step = getKitchenStep({ quantity, unit });
  const roundedQuantity = Math.round(quantity / step) * step;
  return unit !== 'g' && roundedQuantity > 0 ? { quantity: roundedQuantity, unit } : undefined;
}
