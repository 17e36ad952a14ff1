import { calculatePrefixDistances } from './editDistance';
import type { SearchIndex } from './searchIndex';
import { stemToken } from './tokenize';
import { getEquivalentTerms } from './vocabulary';

/** Match quality from 0 to 1, by term index. */
export type TermMatches = Map<number, number>;

const EQUIVALENT_QUALITY = 0.93;
const PREFIX_BASE_QUALITY = 0.72;
/** Small, so that "sa" finds the common "salmon" before the short synonym "saba". */
const PREFIX_LENGTH_QUALITY = 0.08;
const TYPO_BASE_QUALITY = 0.9;
const TYPO_EDIT_PENALTY = 0.12;
const TYPO_PREFIX_PENALTY = 0.15;
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 7;
/** Tables contain misspellings and other languages, so a token this rare may still be a typo. */
const RARE_POSTING_COUNT = 3;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

function findLowerBound(terms: readonly string[], term: string): number {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (terms[middle]! < term) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findPrefixRange(terms: readonly string[], prefix: string): [number, number] {
  return [findLowerBound(terms, prefix), findLowerBound(terms, `${prefix}\uffff`)];
}

export function findTermIndex({ terms }: SearchIndex, term: string): number | undefined {
  const termIndex = findLowerBound(terms, term);
  return terms[termIndex] === term ? termIndex : undefined;
}

function addMatch(matches: TermMatches, termIndex: number | undefined, quality: number): void {
  if (termIndex !== undefined && quality > (matches.get(termIndex) ?? 0)) {
    matches.set(termIndex, quality);
  }
}

function addPrefixMatches({ terms }: SearchIndex, token: string, matches: TermMatches): void {
  const [start, end] = findPrefixRange(terms, token);
  for (let termIndex = start; termIndex < end; termIndex++) {
    const typedShare = token.length / terms[termIndex]!.length;
    addMatch(matches, termIndex, PREFIX_BASE_QUALITY + PREFIX_LENGTH_QUALITY * typedShare);
  }
}

/** Counts the letters of `token` that `term` lacks: a cheap lower bound of the edit distance. */
function countMissingLetters(token: string, term: string, maxCount: number): number {
  let count = 0;
  for (let position = 1; position < token.length && count <= maxCount; position++) {
    if (!term.includes(token[position]!)) count++;
  }
  return count;
}

function addTypoMatches(index: SearchIndex, stem: string, matches: TermMatches): void {
  const maxDistance = stem.length >= MIN_TWO_TYPO_LENGTH ? 2 : 1;
  const [start, end] = findPrefixRange(index.terms, stem.charAt(0));
  for (let termIndex = start; termIndex < end; termIndex++) {
    const term = index.terms[termIndex]!;
    if (term.length < stem.length - maxDistance) continue;
    if (countMissingLetters(stem, term, maxDistance) > maxDistance) continue;
    const distances = calculatePrefixDistances(stem, term, maxDistance);
    if (!distances) continue;
    const wholeDistance = distances[term.length] ?? Infinity;
    if (wholeDistance <= maxDistance) {
      addMatch(matches, termIndex, TYPO_BASE_QUALITY - TYPO_EDIT_PENALTY * wholeDistance);
    } else if (stem.length > MIN_TYPO_LENGTH && Math.min(...distances) <= 1) {
      addMatch(matches, termIndex, TYPO_BASE_QUALITY - TYPO_EDIT_PENALTY - TYPO_PREFIX_PENALTY);
    }
  }
}

/** Looks up each edit of the first letter, which `addTypoMatches` assumes to be correct. */
function addFirstLetterTypoMatches(index: SearchIndex, stem: string, matches: TermMatches): void {
  const stemSuffix = stem.slice(1);
  const candidates = [
    stemSuffix,
    stemSuffix.charAt(0) + stem.charAt(0) + stemSuffix.slice(1),
    ...LETTERS.flatMap((letter) => [letter + stemSuffix, letter + stem]),
  ];
  for (const candidate of candidates) {
    addMatch(matches, findTermIndex(index, candidate), TYPO_BASE_QUALITY - 2 * TYPO_EDIT_PENALTY);
  }
}

export function countPostings(index: SearchIndex, matches: TermMatches): number {
  let postingCount = 0;
  for (const termIndex of matches.keys()) postingCount += index.postings[termIndex]!.length;
  return postingCount;
}

/** Finds the terms that `token` equals or is another word for. */
export function matchWholeWord(index: SearchIndex, token: string): TermMatches {
  const matches: TermMatches = new Map();
  const stem = stemToken(token);
  // A single Latin letter is the start of a word, not the "C" of "vitamin C".
  if (!/^[a-z]$/.test(token)) addMatch(matches, findTermIndex(index, stem), 1);
  for (const term of getEquivalentTerms(stem)) {
    addMatch(matches, findTermIndex(index, term), EQUIVALENT_QUALITY);
  }
  return matches;
}

/** Finds the terms that `token` equals, starts, is another word for, or misspells. */
export function matchTerms(index: SearchIndex, token: string): TermMatches {
  const matches = matchWholeWord(index, token);
  addPrefixMatches(index, token, matches);
  const canBeTypo = token.length >= MIN_TYPO_LENGTH && !/\d/.test(token);
  if (canBeTypo && countPostings(index, matches) <= RARE_POSTING_COUNT) {
    const stem = stemToken(token);
    addTypoMatches(index, stem, matches);
    if (stem.length > MIN_TYPO_LENGTH) addFirstLetterTypoMatches(index, stem, matches);
  }
  return matches;
}
