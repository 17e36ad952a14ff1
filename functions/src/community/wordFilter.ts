import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import {
  ABUSIVE_FRAGMENTS,
  ABUSIVE_WORDS,
  FOOD_TERMS,
  FOOD_WORDS,
  PERSONAL_NAMES,
} from './wordLists';

/** The matcher reads digits as letters, so it would take "455 g" for a word. */
const QUANTITY_PATTERN = /\b\d+(?:[.,]\d+)?(?:k?g|ml|l|oz|[cfs])?\b/gi;
/** It also reads "!" as "i", which would hide the end of a word. */
const EXCLAMATION_PATTERN = /!(?!\p{L})/gu;
const LETTER = String.raw`[\p{L}\p{M}]`;
const LETTER_PATTERN = new RegExp(LETTER, 'u');
const ACCENTED_LETTER_PATTERN = /(?![a-z])\p{L}/iu;
const ABUSE_PATTERN = new RegExp(
  `(?<!${LETTER})(?:${ABUSIVE_WORDS.join('|')})(?!${LETTER})|${ABUSIVE_FRAGMENTS.join('|')}`,
  'iu',
);
const ENGLISH_PREFIX_PATTERN = /^(?:bull|dip|dumb|horse|mother)?$/i;
/** The optional consonant is a doubled one, as in "shitty". */
const ENGLISH_SUFFIX_PATTERN =
  /^(?:[gmt]?(?:d|ed|er|ing|y|ie|ot)|g|ate|ation|ity|bag|face|head|hole|sucker)?(?:e?s)?$/i;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...FOOD_TERMS],
  ...englishRecommendedTransformers,
});

/** A match and the letters that adjoin it. */
type WordParts = [prefix: string, stem: string, suffix: string];

function splitWord(text: string, stemStart: number, stemEnd: number): WordParts {
  let [wordStart, wordEnd] = [stemStart, stemEnd];
  while (LETTER_PATTERN.test(text.charAt(wordStart - 1))) wordStart--;
  while (LETTER_PATTERN.test(text.charAt(wordEnd))) wordEnd++;
  return [
    text.slice(wordStart, stemStart),
    text.slice(stemStart, stemEnd),
    text.slice(stemEnd, wordEnd),
  ];
}

/** The library also matches inside words of any language, such as "artisanal" and "Tanushree". */
function isEnglishObscenity([prefix, stem, suffix]: WordParts): boolean {
  const word = prefix + stem + suffix;
  return (
    ENGLISH_PREFIX_PATTERN.test(prefix) &&
    ENGLISH_SUFFIX_PATTERN.test(suffix) &&
    !ACCENTED_LETTER_PATTERN.test(stem) &&
    !FOOD_WORDS.has(word.toLowerCase()) &&
    !PERSONAL_NAMES.has(word)
  );
}

/** Returns a word of `texts` that the filter refuses, as its author typed it. */
export function findBlockedWord(texts: readonly string[]): string | undefined {
  const text = texts
    .join('. ')
    .normalize('NFKC')
    .replace(QUANTITY_PATTERN, '#')
    .replace(EXCLAMATION_PATTERN, '.');
  const abuse = ABUSE_PATTERN.exec(text);
  if (abuse) return splitWord(text, abuse.index, abuse.index + abuse[0].length).join('');
  return matcher
    .getAllMatches(text, true)
    .map(({ startIndex, endIndex }) => splitWord(text, startIndex, endIndex + 1))
    .find(isEnglishObscenity)
    ?.join('');
}
