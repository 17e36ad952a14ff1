import { calculateGrams, getDefaultAmount } from '../foods';
import {
  containsEveryTerm,
  extractTerms,
  type FoodMatch,
  type FoodSearcher,
  isDescriptor,
  tokenize,
} from '../search';
import { findWholePortion } from './selectPortion';
import { findUnit } from './units';

/** The member's foods come first in a result list, so the best match can be far down. */
const CANDIDATE_COUNT = 20;
/** The query is a whole name or synonym of an everyday food, a dish or a member's food. */
const MIN_COMMON_NAME_SCORE = 2.3;
/** The query is nearly the whole name of any food. */
const MIN_WHOLE_NAME_SCORE = 1.85;
/** Below this the words are a detail of a long name: "green apple" in that of a tropical juice. */
const MIN_SIMILARITY = 1.3;
const MAX_NAME_WORD_COUNT = 3;
const CONJUNCTION_PATTERN = /\b(and|with|on|n)\b|&/i;
/** A food with a smaller default amount flavours the next word: "vinegar crisps", "honey ham". */
const MIN_SEPARATE_FOOD_GRAMS = 25;
/** Like descriptors, these words can be dropped when no name has them. */
const STATE_WORDS = new Set(
  'baked boiled chilled cold cooked fresh frozen green grilled hot mashed melted plain poached raw red roast roasted sauteed seared steamed toasted warm whole'.split(
    ' ',
  ),
);
const AIR_FRIED_PATTERN = /\bair fr(ied|yer)\b/;

function findBestMatch(searcher: FoodSearcher, words: readonly string[]): FoodMatch | undefined {
  let bestMatch: FoodMatch | undefined;
  for (const match of searcher.search(words.join(' '), CANDIDATE_COUNT)) {
    if (!bestMatch || match.score > bestMatch.score) bestMatch = match;
  }
  return bestMatch;
}

/**
 * Returns the best match only if it accounts for every word. A typed meal is logged without a
 * choice among results, so "ben" must not become the dish "benachin".
 */
function matchWords(searcher: FoodSearcher, words: readonly string[]): FoodMatch | undefined {
  const match = findBestMatch(searcher, words);
  if (!match || match.isPartial || match.similarity < MIN_SIMILARITY) return undefined;
  const names = [match.food.name, match.food.brand, match.synonym].join(' ');
  return containsEveryTerm(names, words.join(' ')) ? match : undefined;
}

export function matchFood(searcher: FoodSearcher, words: readonly string[]): FoodMatch | undefined {
  const essentialWords = words
    .join(' ')
    .replace(AIR_FRIED_PATTERN, '')
    .split(' ')
    .filter((word) => word !== '' && !isDescriptor(word) && !STATE_WORDS.has(word));
  if (essentialWords.length === 0) return undefined;
  const match = matchWords(searcher, words);
  return (
    match ??
    (essentialWords.length < words.length ? matchWords(searcher, essentialWords) : undefined)
  );
}

/** True when exactly these words are a food's name: "pot roast", but not "2 eggs". */
export function isFoodName(searcher: FoodSearcher, words: readonly string[]): boolean {
  const terms = extractTerms(words.join(' '));
  if (terms.length < 2 || words[0] === 'a' || words[0] === 'an' || words[1] === 'of') return false;
  const match = matchWords(searcher, words);
  if (!match) return false;
  // "2 milk" is a count of milk, not "2% milk".
  const nameParts = (match.synonym ?? match.food.name).replace(/%/g, 'percent').split(/[,(]/);
  // A later part can be the name ("Beef, pot roast") but also an amount ("Omelet, 2 eggs").
  const candidates = findUnit(words[0]) ? nameParts : nameParts.slice(0, 1);
  return candidates.some((part) => extractTerms(part).join('') === terms.join(''));
}

/** In "ham and cheese sandwich" the last word governs both parts. */
function hasSharedHeadNoun(words: readonly string[]): boolean {
  return words.includes('and') && words.indexOf('and') < words.length - 2;
}

/** True when the name has the words around the only conjunction, as "Pie, steak and kidney" does. */
function containsConjoinedPair({ food, synonym }: FoodMatch, words: readonly string[]): boolean {
  if (words.filter((word) => CONJUNCTION_PATTERN.test(word)).length > 1) return false;
  const index = words.indexOf('and');
  const pair = tokenize(words.slice(index - 1, index + 2).join(' ')).join(' ');
  const names = `${food.name}, ${synonym ?? ''}`.replace(/&/g, ' and ');
  return tokenize(names).join(' ').includes(pair);
}

/** True when some food has every word, although its name may be too long to count as a match. */
export function hasCompleteMatch(searcher: FoodSearcher, words: readonly string[]): boolean {
  return findBestMatch(searcher, words)?.isPartial === false;
}

/** True when `words` with their conjunction name one food, as "macaroni and cheese" does. */
export function isCompoundFoodName(searcher: FoodSearcher, words: readonly string[]): boolean {
  const match = matchWords(searcher, words);
  if (!match) return false;
  const sharesHeadNoun = hasSharedHeadNoun(words);
  if (sharesHeadNoun && containsConjoinedPair(match, words)) return true;
  const terms = extractTerms(words.join(' '));
  const nameTerms = extractTerms(match.food.name);
  if (!CONJUNCTION_PATTERN.test(match.food.name)) {
    return (
      sharesHeadNoun && match.score >= MIN_COMMON_NAME_SCORE && hasSameLastTerm(terms, nameTerms)
    );
  }
  const lastTermIndex = nameTerms.lastIndexOf(terms[terms.length - 1] ?? '');
  const isReversed = lastTermIndex >= 0 && lastTermIndex < nameTerms.indexOf(terms[0] ?? '');
  const minScore = sharesHeadNoun ? MIN_WHOLE_NAME_SCORE : MIN_COMMON_NAME_SCORE;
  return !isReversed && match.score >= minScore;
}

function hasSameLastTerm(terms: readonly string[], nameTerms: readonly string[]): boolean {
  return terms[terms.length - 1] === nameTerms[nameTerms.length - 1];
}

/** True for "whole pizza", where "whole" is an amount, and false for "whole milk". */
export function isWholeItem(
  searcher: FoodSearcher,
  [word, ...nameWords]: readonly string[],
): boolean {
  const food = word === 'whole' ? matchFood(searcher, nameWords)?.food : undefined;
  return food !== undefined && findWholePortion(food) !== undefined;
}

export function isCommonFoodName(searcher: FoodSearcher, words: readonly string[]): boolean {
  return (matchFood(searcher, words)?.score ?? 0) >= MIN_COMMON_NAME_SCORE;
}

function isSeparateFood(searcher: FoodSearcher, words: readonly string[]): boolean {
  const match = matchFood(searcher, words);
  if (!match || match.score < MIN_COMMON_NAME_SCORE) return false;
  const grams = calculateGrams(match.food, getDefaultAmount(match.food));
  return (grams ?? Infinity) >= MIN_SEPARATE_FOOD_GRAMS;
}

/** Divides "idli sambar chutney" into common foods. Other words are returned as one name. */
export function splitFoodNames(
  searcher: FoodSearcher,
  words: readonly string[],
): (readonly string[])[] {
  const hasRepeatedWord = new Set(words).size < words.length;
  if (words.length < 2 || hasRepeatedWord || matchFood(searcher, words)) return [words];
  const longestIndex = Math.min(words.length - 1, MAX_NAME_WORD_COUNT);
  for (let index = longestIndex; index > 0; index--) {
    if (!isSeparateFood(searcher, words.slice(0, index))) continue;
    const otherNames = splitFoodNames(searcher, words.slice(index));
    const isSplit = otherNames.every((name) => isCommonFoodName(searcher, name));
    return isSplit ? [words.slice(0, index), ...otherNames] : [words];
  }
  return [words];
}
