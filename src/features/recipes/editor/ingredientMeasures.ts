import { type Food, GRAMS_PER_OUNCE, type Ingredient } from '@sorrel/domain';

import { formatShoppingUnit } from '@/components/recipes';

export type Measure = Food['portions'][number];

export function listMeasures(
  { food }: Ingredient,
  portions: Measure[] = [],
): [Measure, ...Measure[]] {
  const unit = food?.unit;
  const shoppingMeasures =
    unit && unit.name !== 'g'
      ? [{ label: formatShoppingUnit(unit.name, 1), grams: unit.grams }]
      : [];
  return [
    { label: formatShoppingUnit('g', 1), grams: 1 },
    { label: formatShoppingUnit('oz', 1), grams: GRAMS_PER_OUNCE },
    ...shoppingMeasures,
    ...portions,
  ];
}

/** Prefers the shopping unit when the amount is a whole number of quarters of it: 1.5 onions. */
export function selectInitialMeasure(
  measures: [Measure, ...Measure[]],
  { grams, food }: Ingredient,
): Measure {
  const unitMeasure = measures.find((measure) => measure.grams === food?.unit?.grams);
  return unitMeasure && Number.isInteger((grams / unitMeasure.grams) * 4)
    ? unitMeasure
    : measures[0];
}
