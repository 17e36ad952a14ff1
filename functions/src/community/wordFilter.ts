import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** Foods and kitchen terms that contain one of the library's patterns. */
const FOOD_TERMS = [
  'ajo negro',
  'arroz negro',
  'assort',
  'bastard halibut',
  'broccoli rape',
  'chile negro',
  'chinkapin',
  'chinkiang',
  'cock-a-leekie',
  'cock a leekie',
  'cumi',
  'cummin',
  'cumquat',
  'fage',
  'fagiol',
  'fagottini',
  'frijol negro',
  'frijoles negros',
  'fu fu',
  'fu-fu',
  'fu ru',
  'fu yong',
  'fu yung',
  'fuki',
  'fukujin',
  'fukuoka',
  'mole negro',
  'pan negro',
  'pissaladi',
  'pissenlit',
  'rapeseed',
  'rape seed',
  'retard the dough',
  'schinken',
  'shiitake',
  'shitaki',
  'shito',
  'shittake',
  'spotted dick',
  'turdal',
];
/** Personal names that contain a pattern. A refused display name is replaced without notice. */
const NAME_TERMS = ['analia', 'analise', 'dickinson', 'dickson', 'dikshit', 'fagan', 'shital'];
/** A cooking verb far more often than an insult. */
const ALLOWED_WORD = 'prick';

/** The matcher reads digits as letters, so it would take "455 g" for a word. */
const QUANTITY_PATTERN = /\b\d+(?:[.,]\d+)?(?:k?g|ml|l|oz|[cfs])?\b/gi;
const WORD_CHARACTER_PATTERN = /[^\s.,;:?"()]/;

const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => metadata?.originalWord === ALLOWED_WORD)
  .build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...FOOD_TERMS, ...NAME_TERMS],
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
