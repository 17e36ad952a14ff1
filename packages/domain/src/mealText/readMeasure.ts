import { OUNCES_PER_POUND } from '../foods';
import { readAddedFraction, readQuantity } from './readQuantity';
import { findSize, findUnit, isExactUnit, type Size, type Unit } from './units';

/** An amount as it was typed, before a food gives it a weight. */
export interface TypedMeasure {
  count?: number;
  size?: Size;
  unit?: Unit;
  /** The index of the first word after the measure. */
  endIndex: number;
}

/** True at the "bottle" of "500 ml bottle coke", but not at the "pot" of "200 g pot roast". */
function isContainerAt(
  words: readonly string[],
  index: number,
  isFoodName: (index: number) => boolean,
): boolean {
  const unit = findUnit(words[index]);
  const nextWord = words[index + 1];
  if (!unit || nextWord === undefined) return false;
  return nextWord === 'of' || (unit.kind === 'container' && !isFoodName(index));
}

/**
 * Reads "2 large bowls of" or "a 330 ml can of" at `startIndex`. `isFoodName(index)` is true when
 * the words from `index` name a food, which protects "pot roast" and "three bean salad".
 */
export function readMeasure(
  words: readonly string[],
  startIndex: number,
  locale: string,
  isFoodName: (index: number) => boolean,
): TypedMeasure {
  const quantityIndex = words[startIndex] === 'x' ? startIndex + 1 : startIndex;
  const quantity = readQuantity(words, quantityIndex, locale, isFoodName);
  const measure: TypedMeasure = {
    count: quantity?.value,
    endIndex: quantity?.endIndex ?? startIndex,
  };
  if (quantity && words[measure.endIndex] === 'x') measure.endIndex++;

  const size = findSize(words[measure.endIndex]);
  if (size && !isFoodName(measure.endIndex)) {
    measure.size = size;
    measure.endIndex++;
  }

  const unit = findUnit(words[measure.endIndex]);
  const isUnit = isExactUnit(unit) ? quantity !== undefined : unit && !isFoodName(measure.endIndex);
  if (isUnit) {
    measure.unit = unit;
    measure.endIndex++;
    const fraction = readAddedFraction(words, measure.endIndex, locale);
    if (fraction) {
      measure.count = (measure.count ?? 1) + fraction.value;
      measure.endIndex = fraction.endIndex;
    }
    // The "4 oz" of "1 lb 4 oz".
    const minorQuantity =
      unit?.name === 'lb' && readQuantity(words, measure.endIndex, locale, isFoodName);
    if (minorQuantity && findUnit(words[minorQuantity.endIndex])?.name === 'oz') {
      measure.count = (measure.count ?? 1) + minorQuantity.value / OUNCES_PER_POUND;
      measure.endIndex = minorQuantity.endIndex + 1;
    }
    if (isExactUnit(unit) && isContainerAt(words, measure.endIndex, isFoodName)) measure.endIndex++;
  }

  if (measure.endIndex > startIndex && words[measure.endIndex] === 'of') measure.endIndex++;
  return measure;
}
