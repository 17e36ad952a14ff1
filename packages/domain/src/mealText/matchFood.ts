import { extractTerms, type FoodMatch, type FoodSearcher } from '../search';
import { findUnit } from './units';

/** The member's foods come first in a result list, so the best match can be far down. */
const CANDIDATE_COUNT = 20;
/** The query is a whole name or synonym of an everyday food, a dish or a member's food. */
const MIN_COMMON_NAME_SCORE = 2.3;
/** The query is nearly the whole name of any food. */
const MIN_WHOLE_NAME_SCORE = 1.85;
const CONJUNCTION_PATTERN = /\b(and|with|on|n)\b|&/i;

export function matchFood(searcher: FoodSearcher, words: readonly string[]): FoodMatch | undefined {
  let bestMatch: FoodMatch | undefined;
  for (const match of searcher.search(words.join(' '), CANDIDATE_COUNT)) {
    if (!bestMatch || match.score > bestMatch.score) bestMatch = match;
  }
  return bestMatch;
}

/** True when exactly these words are a food's name: "pot roast", but not "2 eggs". */
export function isFoodName(searcher: FoodSearcher, words: readonly string[]): boolean {
  const terms = extractTerms(words.join(' '));
  if (terms.length < 2 || words[0] === 'a' || words[0] === 'an' || words[1] === 'of') return false;
  const match = matchFood(searcher, words);
  if (!match || match.isPartial) return false;
  // "2 milk" is a count of milk, not "2% milk".
  const nameParts = (match.synonym ?? match.catalogName).replace(/%/g, 'percent').split(',');
  // A later part can be the name ("Beef, pot roast") but also an amount ("Omelet, 2 eggs").
  const candidates = findUnit(words[0]) ? nameParts : nameParts.slice(0, 1);
  return candidates.some((part) => extractTerms(part).join('') === terms.join(''));
}

/** True when `words` with their conjunction name one food, as "macaroni and cheese" does. */
export function isCompoundFoodName(searcher: FoodSearcher, words: readonly string[]): boolean {
  const match = matchFood(searcher, words);
  if (!match || match.isPartial) return false;
  const terms = extractTerms(words.join(' '));
  const nameTerms = extractTerms(match.catalogName);
  // In "ham and cheese sandwich" the last word governs both parts, whatever the food is called.
  const sharesHeadNoun = words.includes('and') && words.indexOf('and') < words.length - 2;
  if (!CONJUNCTION_PATTERN.test(match.catalogName)) {
    return sharesHeadNoun && match.score >= MIN_COMMON_NAME_SCORE && endsAlike(terms, nameTerms);
  }
  const lastTermIndex = nameTerms.lastIndexOf(terms[terms.length - 1] ?? '');
  const isReversed = lastTermIndex >= 0 && lastTermIndex < nameTerms.indexOf(terms[0] ?? '');
  const minScore = sharesHeadNoun ? MIN_WHOLE_NAME_SCORE : MIN_COMMON_NAME_SCORE;
  return !isReversed && match.score >= minScore;
}

function endsAlike(terms: readonly string[], nameTerms: readonly string[]): boolean {
  return terms[terms.length - 1] === nameTerms[nameTerms.length - 1];
}

export function isCommonFoodName(searcher: FoodSearcher, words: readonly string[]): boolean {
  return (matchFood(searcher, words)?.score ?? 0) >= MIN_COMMON_NAME_SCORE;
}

/** Returns where "idli sambar" divides into two common foods, when it names no single food. */
export function findFoodBoundary(
  searcher: FoodSearcher,
  words: readonly string[],
): number | undefined {
  if (words.length < 2 || matchFood(searcher, words)?.isPartial === false) return undefined;
  const boundary = words.findIndex(
    (_, index) =>
      isCommonFoodName(searcher, words.slice(0, index)) &&
      isCommonFoodName(searcher, words.slice(index)),
  );
  return boundary < 0 ? undefined : boundary;
}
