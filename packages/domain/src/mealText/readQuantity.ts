import { parseDecimal } from '../units';

const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const NUMBERS_BY_WORD = new Map([
  ...CARDINALS.split(' ').map((word, value) => [word, value] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
  ...Object.entries({
    a: 1,
    an: 1,
    single: 1,
    couple: 2,
    pair: 2,
    few: 3,
    dozen: 12,
    hundred: 100,
  }),
  ...Object.entries({ half: 1 / 2, third: 1 / 3, thirds: 1 / 3, quarter: 1 / 4, quarters: 1 / 4 }),
]);
/** Words between the factors of one quantity: "half of a", "2 x 150". */
const LINK_WORDS = ['of', 'x'];
const RANGE_WORDS = ['to', 'or'];

export interface Quantity {
  value: number;
  /** The index of the first word after the quantity. */
  endIndex: number;
}

export function isNumeral(word: string | undefined): boolean {
  return word !== undefined && /^[\d.][\d.,/]*$/.test(word);
}

export function isNumberWord(word: string | undefined): boolean {
  return NUMBERS_BY_WORD.has(word ?? '');
}

/** An invalid numeral such as "1/0" is NaN, which no amount accepts. */
function parseNumber(word: string | undefined, locale: string): number | undefined {
  if (word === undefined) return undefined;
  return isNumeral(word) ? (parseDecimal(word, locale) ?? NaN) : NUMBERS_BY_WORD.get(word);
}

/** Reads "and a half" or "and 1/2" at `startIndex`. */
export function readAddedFraction(
  words: readonly string[],
  startIndex: number,
  locale: string,
): Quantity | undefined {
  if (words[startIndex] !== 'and') return undefined;
  const fractionIndex = startIndex + (words[startIndex + 1] === 'a' ? 2 : 1);
  const value = parseNumber(words[fractionIndex], locale);
  return value !== undefined && value < 1 ? { value, endIndex: fractionIndex + 1 } : undefined;
}

/** True for the second part of "1 1/2", "twenty five" and "two hundred fifty". */
function isAddend(total: number, word: string, value: number): boolean {
  if (word.includes('/')) return value < 1 && total >= 1;
  if (isNumeral(word) || value < 1) return false;
  return (total % 10 === 0 && total >= 20 && value < 10) || (total % 100 === 0 && value < 100);
}

/** Reads "2", "1 1/2", "half a dozen", "one and a half", "2 x 150" or "2 to 3" (its midpoint). */
export function readQuantity(
  words: readonly string[],
  startIndex: number,
  locale: string,
  isFoodName: (index: number) => boolean,
): Quantity | undefined {
  let total = parseNumber(words[startIndex], locale);
  if (total === undefined || isFoodName(startIndex)) return undefined;

  let endIndex = startIndex + 1;
  for (;;) {
    const fraction = readAddedFraction(words, endIndex, locale);
    if (fraction) return { value: total + fraction.value, endIndex: fraction.endIndex };

    const conjunction = words[endIndex] ?? '';
    const isRange = RANGE_WORDS.includes(conjunction);
    const isJoined = isRange || LINK_WORDS.includes(conjunction) || conjunction === 'and';
    const numberIndex = isJoined ? endIndex + 1 : endIndex;
    const value = parseNumber(words[numberIndex], locale);
    if (value === undefined || isFoodName(numberIndex)) return { value: total, endIndex };

    const isAfterArticle = words[endIndex - 1] === 'a';
    if (isRange) total = (total + value) / 2;
    else if (!isAfterArticle && isAddend(total, words[numberIndex] ?? '', value)) total += value;
    else total *= value;
    endIndex = numberIndex + 1;
  }
}
