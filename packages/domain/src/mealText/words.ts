import { normalizeDigits } from '../units';

/** A percentage, a number or fraction, a word, or a separator. "150g" is two words. */
const WORD_PATTERN =
  /\d+(?:[.,]\d+)? ?%|\d+\/\d+|\d+(?:[.,]\d+)*|\.\d+|[\p{L}\p{M}][\p{L}\p{M}'’]*|[,;+&\n]/gu;

/** Makes digits, fractions and punctuation ASCII. */
export function normalizeMealText(text: string): string {
  // Without the space, NFKC turns "1½" into "11⁄2".
  return normalizeDigits(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/\u2044/g, '/')
    .replace(/[、،]/g, ',')
    .replace(/[×*]/g, ' x ');
}

export function splitWords(text: string): string[] {
  const lowerCaseText = normalizeMealText(text)
    .toLowerCase()
    .replace(/\bw\/o\b/g, ' without ')
    .replace(/\bw\//g, ' with ')
    .replace(/\b(?:fl\.?|fluid) ?(?:oz|ounces?)\b/g, ' floz ')
    .replace(/(\d)fl\.? ?oz\b/g, '$1 floz')
    .replace(/(\d) ?[-–] ?(?=\d+(?![\d/]))/g, '$1 to ')
    .replace(/\b(extra|table|tea)[ -](large|spoon)/g, '$1$2');
  return lowerCaseText.match(WORD_PATTERN) ?? [];
}
