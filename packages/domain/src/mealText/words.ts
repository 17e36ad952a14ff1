import { FOOD_EMOJI_PATTERN } from '../search';
import { normalizeDigits } from '../units';

/** A number that describes a food and is not its amount: "2%", "12 inch", "100 calorie". */
const ATTRIBUTE = String.raw`\d+(?:[.,]\d+)?[ -]?(?:%|(?:inch(?:es)?|cm|mg|k?cals?|calories?)\b)`;
const NUMBER = String.raw`\d+\/\d+|\d+(?:[.,]\d+)*|\.\d+`;
/** "m&m's" and "pb&j". */
const INITIALS = String.raw`\p{L}{1,2}&\p{L}['’]?s?\b`;
const WORD = String.raw`[\p{L}\p{M}][\p{L}\p{M}'’]*`;
/** "150g" is two words. */
const WORD_PATTERN = new RegExp(
  [ATTRIBUTE, NUMBER, INITIALS, WORD, FOOD_EMOJI_PATTERN.source, '[,;+&\\n]'].join('|'),
  'gu',
);

const EMOJI_VARIATION_SELECTOR = /\ufe0f/g;

/** Meat is sold by its shares of lean and fat: "93/7" is "93%", not a fraction. */
function replaceLeanRatio(ratio: string, lean: string, fat: string): string {
  return Number(lean) + Number(fat) === 100 ? `${lean}%` : ratio;
}

/** Makes digits, fractions and punctuation ASCII. */
export function normalizeMealText(text: string): string {
  // Without the space, NFKC turns "1½" into "11⁄2".
  return normalizeDigits(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/\u2044/g, '/')
    .replace(/[、،]/g, ',')
    .replace(/[×*]/g, ' x ')
    .replace(EMOJI_VARIATION_SELECTOR, '');
}

export function splitWords(text: string): string[] {
  const lowerCaseText = normalizeMealText(text)
    .toLowerCase()
    .replace(/(\d) ?["”]/g, '$1 inch ')
    .replace(/\b(\d\d)\/(\d\d?)\b/g, replaceLeanRatio)
    .replace(/\bw\/o\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\b(?:fl\.?|fluid) ?(?:oz|ounces?)\b/g, ' floz ')
    .replace(/(\d) ?(克|毫升|グラム)/g, '$1 $2 ')
    .replace(/(\d)fl\.? ?oz\b/g, '$1 floz')
    .replace(/(\d) ?[-–] ?(?=\d+(?![\d/]))/g, '$1 to ')
    .replace(/\b(extra|table|tea)[ -](large|spoon)/g, '$1$2');
  return lowerCaseText.match(WORD_PATTERN) ?? [];
}
