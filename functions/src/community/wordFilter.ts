import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Foods and kitchen terms that contain one of the library's patterns. */
const FOOD_TERMS = [
  'arroz negro',
  'black cock',
  'chili negro',
  'chile negro',
  'cock-a-leekie',
  'cock a leekie',
  'cumin',
  'cumquat',
  'cum cum',
  'dickinson',
  'fagioli',
  'fagiolini',
  'fagottini',
  'fage',
  'frijol negro',
  'frijoles negros',
  'fu fu',
  'fu yung',
  'fu yong',
  'fukujinzuke',
  'mole negro',
  'pissaladi',
  'rapeseed',
  'rape seed',
  'retarder',
  'retarding',
  'retard the dough',
  'shiitake',
  'shito',
  'spotted dick',
  'sticky rice bich',
];

/** The matcher reads digits as letters, so it would take "455 g" for a word. */
const QUANTITY_PATTERN = /\b\d+(?:[.,]\d+)?(?:k?g|ml|l|oz|[cfs])?\b/gi;
const WORD_CHARACTER_PATTERN = /[^\s.,;:?"()]/;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...FOOD_TERMS],
  ...englishRecommendedTransformers,
});

/** Returns the first word of `texts` that the filter refuses, as its author typed it. */
export function findBlockedWord(texts: readonly string[]): string | undefined {
  const text = texts.join('. ').replace(QUANTITY_PATTERN, '#');
  const [match] = matcher.getAllMatches(text, true);
  if (!match) return undefined;
  let { startIndex, endIndex } = match;
  while (WORD_CHARACTER_PATTERN.test(text.charAt(startIndex - 1))) startIndex--;
  while (WORD_CHARACTER_PATTERN.test(text.charAt(endIndex + 1))) endIndex++;
  return text.slice(startIndex, endIndex + 1);
}
