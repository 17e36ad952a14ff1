import { calculatePrefixDistances } from './editDistance';
import { extractTerms } from './tokenize';
import { getEquivalentTerms } from './vocabulary';

/** A shorter word is one edit away from too many others: "pan" and "pani", "quest" and "queso". */
const MIN_TYPO_LENGTH = 6;
const MIN_TWO_TYPO_LENGTH = 9;

function isMisspelling(term: string, nameTerm: string): boolean {
  if (Math.max(term.length, nameTerm.length) < MIN_TYPO_LENGTH) return false;
  if (term[0] !== nameTerm[0] || /\d/.test(term)) return false;
  const maxDistance = term.length >= MIN_TWO_TYPO_LENGTH ? 2 : 1;
  const distances = calculatePrefixDistances(term, nameTerm, maxDistance);
  return (distances?.[nameTerm.length] ?? Infinity) <= maxDistance;
}

function joinAdjacentTerms(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]}${term}`);
}

/**
 * True when each word of `query` is a whole word of `name`, its equivalent or a slight misspelling.
 * Stricter than a search, which also accepts prefixes and can ignore a word.
 */
export function containsEveryTerm(name: string, query: string): boolean {
  const nameTerms = extractTerms(name);
  const candidates = [...nameTerms, ...joinAdjacentTerms(nameTerms)];
  const terms = extractTerms(query);
  const joinedTerms = joinAdjacentTerms(terms);
  return terms.every((term, index) => {
    // The first word of "cream ice cream" belongs to something else.
    if (terms.indexOf(term) < index - 1)
      return nameTerms.indexOf(term) < nameTerms.lastIndexOf(term);
    // An abbreviation needs another word: "mac and cheese" is macaroni, and "big mac" is not.
    const equivalents = getEquivalentTerms(term).filter(
      (equivalent) => terms.length > 1 || !equivalent.startsWith(term),
    );
    const spellings = [term, joinedTerms[index - 1], joinedTerms[index], ...equivalents];
    return candidates.some(
      (candidate) => spellings.includes(candidate) || isMisspelling(term, candidate),
    );
  });
}
