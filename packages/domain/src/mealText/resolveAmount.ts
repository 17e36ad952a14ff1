import {
  calculateGrams,
  type Food,
  FOOD_GRAMS_LIMITS,
  type FoodAmount,
  foodAmountSchema,
  getDefaultAmount,
  SERVING_LIMITS,
} from '../foods';
import { roundToDigits } from '../units';
import type { TypedMeasure } from './readMeasure';
import { findDensity, isBulkPortion, selectPortion } from './selectPortion';
import { isExactUnit } from './units';

export type AmountProblem = 'amount_out_of_range' | 'unknown_weight';

/** Nobody counts more than 20 of anything heavier. */
const MAX_COUNTED_ITEM_GRAMS = 40;
const MIN_BARE_WEIGHT_GRAMS = 50;

function createGramAmount(grams: number): FoodAmount {
  return { unit: 'g', quantity: roundToDigits(grams, 1) };
}

function convertMeasure(food: Food, { count, unit, size }: TypedMeasure): FoodAmount | undefined {
  if (count === undefined && !unit && !size) return getDefaultAmount(food);
  const quantity = count ?? 1;
  if (unit?.name === 'oz') return { unit: 'oz', quantity };
  if (unit?.size !== undefined && isExactUnit(unit)) {
    const density = unit.kind === 'volume' ? (findDensity(food) ?? 1) : 1;
    return createGramAmount(quantity * unit.size * density);
  }

  const portion =
    food.servingG === undefined ? undefined : selectPortion(food, quantity, unit, size);
  const exceedsCountLimit = quantity > SERVING_LIMITS.max;
  // "rice 150" is a weight, and "30 grapes" is a count.
  const isBareWeight = !unit && exceedsCountLimit && (!portion || isBulkPortion(portion));
  if (isBareWeight) return createGramAmount(quantity);
  if (!portion) return { unit: 'serving', quantity: roundToDigits(quantity, 2) };
  if (exceedsCountLimit && !unit && portion.grams > MAX_COUNTED_ITEM_GRAMS) {
    // "chicken 150" is a weight; "25 fries" is neither that nor 25 servings.
    return quantity >= MIN_BARE_WEIGHT_GRAMS ? createGramAmount(quantity) : undefined;
  }
  if (exceedsCountLimit) return createGramAmount(quantity * portion.grams);
  return {
    unit: 'portion',
    quantity: roundToDigits(quantity, 2),
    portion: { label: portion.label, grams: roundToDigits(portion.grams, 1) },
  };
}

/** Converts a typed measure to an amount of `food` that can be logged, or names the problem. */
export function resolveAmount(food: Food, measure: TypedMeasure): FoodAmount | AmountProblem {
  const needsWeight = isExactUnit(measure.unit) || measure.unit?.kind === 'measure';
  if (needsWeight && food.servingG === undefined) return 'unknown_weight';
  const amount = convertMeasure(food, measure);
  if (!amount || (calculateGrams(food, amount) ?? 0) > FOOD_GRAMS_LIMITS.max) {
    return 'amount_out_of_range';
  }
  // The 100 g of a food table is a reference quantity, not the weight of "1 Mars bar".
  if (amount.unit === 'serving' && food.source === 'generic' && food.servingG !== undefined)
    return 'unknown_weight';
  const isLoggable = amount.unit === 'serving' || food.servingG !== undefined;
  return isLoggable && foodAmountSchema.safeParse(amount).success ? amount : 'amount_out_of_range';
}
