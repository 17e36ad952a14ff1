import type { Food, Portion } from '../foods';
import { extractTerms } from '../search';
import { findUnit, type Size, type Unit } from './units';

/** Labels of one whole item, best first. */
const ITEM_LABELS = ['medium', 'whole', 'piece', 'large', 'small'];
/** Grams per millilitre of chopped or loose food, for a food without a measured volume. */
const LOOSE_FOOD_DENSITY = 0.75;

/** Returns "cup" for "cup, sliced", and "whole" for "whole avocado". */
function getBaseLabel({ label }: Portion): string {
  return label.startsWith('whole') ? 'whole' : label.replace(/\s*[,(].*/, '');
}

function findPortion(food: Food, label: string): Portion | undefined {
  return (
    food.portions.find((portion) => getBaseLabel(portion) === label) ??
    food.portions.find((portion) => getBaseLabel(portion).endsWith(` ${label}`))
  );
}

function findFirstPortion(food: Food, labels: readonly string[]): Portion | undefined {
  return labels.map((label) => findPortion(food, label)).find(Boolean);
}

export function findWholePortion(food: Food): Portion | undefined {
  return food.portions.find((portion) => getBaseLabel(portion) === 'whole');
}

/** Returns grams per millilitre, or `undefined` when no portion of `food` is a known volume. */
export function findDensity(food: Food): number | undefined {
  if (food.basis === 'ml') return 1;
  for (const label of ['cup', 'tbsp', 'tsp', 'fl oz', 'decilitre']) {
    const portion = food.portions.find((candidate) => getBaseLabel(candidate) === label);
    const sizeMl = findUnit(label)?.size;
    if (portion && sizeMl) return portion.grams / sizeMl;
  }
  return undefined;
}

/** True for a portion that holds many items, such as a cup, bowl or handful. */
export function isBulkPortion(portion: Portion): boolean {
  const unit = getBaseLabel(portion).split(' ').map(findUnit).find(Boolean);
  return unit !== undefined && (unit.kind !== 'piece' || unit.name === 'handful');
}

/**
 * Returns what a bare count refers to: "10 almonds" are nuts, although the default is a handful,
 * and "2 pizzas" are whole, although the default is a slice.
 */
function selectCountedPortion(food: Food, count: number): Portion | undefined {
  const [defaultPortion] = food.portions;
  const wholePortion = findWholePortion(food);
  const isDefaultPart = /^(slice|half|wedge|piece|spear)/.test(defaultPortion?.label ?? '');
  if (wholePortion && isDefaultPart) return wholePortion;
  if (!defaultPortion || !isBulkPortion(defaultPortion)) return defaultPortion;
  // "2 sugars" are teaspoons, although sugar also has a cube.
  return findItemPortion(food, count > 1 && defaultPortion.label !== 'tsp') ?? defaultPortion;
}

function findItemPortion(food: Food, acceptsAnyItem: boolean): Portion | undefined {
  const nameTerms = extractTerms(food.name);
  const items = food.portions.filter((portion) => !isBulkPortion(portion));
  return (
    items.find(({ label }) => nameTerms.includes(extractTerms(label).join(' '))) ??
    findFirstPortion({ ...food, portions: items }, ITEM_LABELS) ??
    (acceptsAnyItem ? items[0] : undefined)
  );
}

function selectUnitPortion(food: Food, unit: Unit): Portion | undefined {
  const portion = findFirstPortion(food, [unit.name, ...(unit.alternatives ?? [])]);
  if (portion) return portion;
  if (unit.size === undefined) {
    const [defaultPortion] = food.portions;
    const isBulk = defaultPortion !== undefined && isBulkPortion(defaultPortion);
    // A pack of cookies holds an unknown number of them.
    if (unit.name === 'bag' && !isBulk) return undefined;
    const needsItem = unit.kind === 'piece' && isBulk;
    return (needsItem ? findItemPortion(food, true) : undefined) ?? defaultPortion;
  }
  const density = unit.kind === 'piece' ? 1 : (findDensity(food) ?? LOOSE_FOOD_DENSITY);
  return { label: unit.name, grams: unit.size * density };
}

function applySize(food: Food, portion: Portion, size: Size, hasUnit: boolean): Portion {
  const label = getBaseLabel(portion);
  const sizedLabels = [`${size.name} ${label}`, ...(hasUnit ? [] : [size.name])];
  const sizedPortion = food.portions.find((other) => sizedLabels.includes(getBaseLabel(other)));
  if (sizedPortion) return sizedPortion;
  if (size.factor === 1 || label.startsWith(size.name)) return portion;
  return {
    label: ITEM_LABELS.includes(label) ? size.name : `${size.name} ${label}`,
    grams: portion.grams * size.factor,
  };
}

/** Returns the food's own portion for a household unit and size, or else a typical one. */
export function selectPortion(
  food: Food,
  count: number,
  unit: Unit | undefined,
  size: Size | undefined,
): Portion | undefined {
  const portion = unit ? selectUnitPortion(food, unit) : selectCountedPortion(food, count);
  return portion && size ? applySize(food, portion, size, unit !== undefined) : portion;
}
