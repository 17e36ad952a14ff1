import {
  calculateGrams,
  type Food,
  FOOD_GRAMS_LIMITS,
  type FoodAmount,
  foodAmountSchema,
  GRAMS_PER_OUNCE,
  type Portion,
  REFERENCE_GRAMS,
  roundToDigits,
  SERVING_LIMITS,
} from '@sorrel/domain';

/** A `FoodAmount` without its quantity. */
export type Measure = { unit: 'g' | 'oz' | 'serving' } | { unit: 'portion'; portion: Portion };

/** An amount as it is being typed: `quantity` is `null` when blank and `NaN` when not a number. */
export interface AmountDraft {
  measure: Measure;
  quantity: number | null;
}

export const QUANTITY_RULES = {
  g: { ...FOOD_GRAMS_LIMITS, step: 10 },
  oz: {
    min: Math.ceil((FOOD_GRAMS_LIMITS.min / GRAMS_PER_OUNCE) * 100) / 100,
    max: Math.floor((FOOD_GRAMS_LIMITS.max / GRAMS_PER_OUNCE) * 100) / 100,
    step: 0.5,
  },
  serving: { ...SERVING_LIMITS, step: 0.5 },
  portion: { ...SERVING_LIMITS, step: 0.5 },
} as const;

export function getMeasureKey(measure: Measure): string {
  return measure.unit === 'portion'
    ? `${measure.portion.label}:${measure.portion.grams}`
    : measure.unit;
}

export function toDraft({ quantity, ...measure }: FoodAmount): AmountDraft {
  return { measure, quantity };
}

/** Returns `null` when the quantity is blank or outside the limits of its unit. */
export function toAmount({ measure, quantity }: AmountDraft): FoodAmount | null {
  return foodAmountSchema.safeParse({ ...measure, quantity }).data ?? null;
}

/** Returns the measures in which `food` can be entered, always including that of `amount`. */
export function listMeasures(food: Food, amount: FoodAmount): Measure[] {
  if (food.servingG === undefined) return [{ unit: 'serving' }];
  // For a food from a composition table, a serving is only the reference quantity of 100 g.
  const hasOwnServing =
    food.servingG !== REFERENCE_GRAMS &&
    !food.portions.some((portion) => portion.grams === food.servingG);
  const measures: Measure[] = [
    ...food.portions.map((portion) => ({ unit: 'portion', portion }) as const),
    ...(hasOwnServing ? [{ unit: 'serving' } as const] : []),
    { unit: 'g' },
    ...(food.basis === 'ml' ? [] : [{ unit: 'oz' } as const]),
    toDraft(amount).measure,
  ];
  return [...new Map(measures.map((measure) => [getMeasureKey(measure), measure])).values()];
}

/**
 * A weight unit keeps the weight, and a household measure starts at one. A quantity that was out
 * of range is kept, because it was typed for the new unit: "150", then "g".
 */
export function changeMeasure(food: Food, draft: AmountDraft, measure: Measure): AmountDraft {
  if (getMeasureKey(measure) === getMeasureKey(draft.measure)) return draft;
  const amount = toAmount(draft);
  if (!amount && toAmount({ ...draft, measure })) return { ...draft, measure };
  const grams = (amount && calculateGrams(food, amount)) ?? REFERENCE_GRAMS;
  if (measure.unit === 'g') return { measure, quantity: roundToDigits(grams, 1) };
  if (measure.unit === 'oz') {
    const ounces = grams / GRAMS_PER_OUNCE;
    return { measure, quantity: roundToDigits(ounces, ounces < 1 ? 2 : 1) };
  }
  return { measure, quantity: 1 };
}

/** Moves to the next multiple of the unit's step in `direction`, within the unit's limits. */
export function stepQuantity(draft: AmountDraft, direction: 1 | -1): AmountDraft {
  const { step, max } = QUANTITY_RULES[draft.measure.unit];
  const stepCount = (draft.quantity || 0) / step;
  const quantity = (direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * step;
  return quantity < step ? draft : { ...draft, quantity: Math.min(quantity, max) };
}
