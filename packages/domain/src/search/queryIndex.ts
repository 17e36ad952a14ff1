import { findTermIndex, matchTerms, type TermMatches } from './matchTerms';
import {
  BOOST_SCALE,
  HEAD_NOUN_FLAG,
  MAX_WEIGHT,
  POSTING_SHIFT,
  type SearchIndex,
} from './searchIndex';
import { isStopWord, stemToken, tokenize } from './tokenize';

export const MAX_SEARCH_QUERY_LENGTH = 200;

export interface SearchHit {
  documentIndex: number;
  /** About 2 when the query is the whole name, plus the document's boost. */
  score: number;
  /** True when one word of the query had to be ignored. */
  isPartial: boolean;
}

const MAX_TOKEN_COUNT = 10;
const MAX_PARTIAL_TOKEN_COUNT = 5;
const MIN_COMPOUND_PART_LENGTH = 3;
/** Separates "chocolate milk" from "milk chocolate": English ends on the head noun. */
const HEAD_NOUN_BONUS = 0.08;
const RESPACED_FACTOR = 0.97;
const PARTIAL_FACTOR = 0.7;
/** A document can occupy several of the best entries through its synonyms. */
const ENTRIES_PER_HIT = 2;

function parseQuery(query: string): string[] {
  const tokens = tokenize(query.slice(0, MAX_SEARCH_QUERY_LENGTH));
  // A short final stop word may be a prefix: "red on" while the member types "red onion".
  const isPrefix = (token: string, position: number): boolean =>
    position === tokens.length - 1 && (token.length <= 2 || position === 0);
  return tokens
    .filter((token, position) => !isStopWord(token) || isPrefix(token, position))
    .slice(0, MAX_TOKEN_COUNT);
}

/** Returns `tokens` with two of them joined ("chick peas") or one split ("icecream"). */
function listRespacedQueries(index: SearchIndex, tokens: readonly string[]): string[][] {
  const isTerm = (token: string): boolean => findTermIndex(index, stemToken(token)) !== undefined;
  const queries: string[][] = [];
  tokens.forEach((token, position) => {
    const before = tokens.slice(0, position);
    const next = tokens[position + 1];
    if (next && isTerm(token + next)) {
      queries.push([...before, token + next, ...tokens.slice(position + 2)]);
    }
    const lastOffset = token.length - MIN_COMPOUND_PART_LENGTH;
    for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= lastOffset; offset++) {
      const parts = [token.slice(0, offset), token.slice(offset)];
      if (parts.every(isTerm)) queries.push([...before, ...parts, ...tokens.slice(position + 1)]);
    }
  });
  return queries;
}

/** Scores the entries that match every token. `scores` is indexed by entry. */
function scoreEntries(
  index: SearchIndex,
  tokenMatches: readonly TermMatches[],
): { entryIndexes: number[]; scores: Float32Array } {
  const entryCount = index.boosts.length;
  const tokenShare = 1 / tokenMatches.length;
  let previousScores: Float32Array | undefined;
  let scores = new Float32Array(0);
  let entryIndexes: number[] = [];

  for (const [position, matches] of tokenMatches.entries()) {
    const headNounBonus = position === tokenMatches.length - 1 ? HEAD_NOUN_BONUS : 0;
    scores = new Float32Array(entryCount);
    entryIndexes = [];
    for (const [termIndex, quality] of matches) {
      const postings = index.postings[termIndex]!;
      let entryIndex = 0;
      // An indexed loop: iterators cost several times more in an interpreter such as Hermes.
      for (let offset = 0; offset < postings.length; offset++) {
        const posting = postings[offset]!;
        entryIndex += posting >> POSTING_SHIFT;
        const previousScore = previousScores ? previousScores[entryIndex]! : 0;
        if (previousScores && previousScore === 0) continue;
        const bonus = posting & HEAD_NOUN_FLAG ? headNounBonus : 0;
        const score =
          previousScore + quality * (tokenShare + (posting & MAX_WEIGHT) / MAX_WEIGHT + bonus);
        if (scores[entryIndex] === 0) entryIndexes.push(entryIndex);
        if (score > scores[entryIndex]!) scores[entryIndex] = score;
      }
    }
    if (entryIndexes.length === 0) break;
    previousScores = scores;
  }
  return { entryIndexes, scores };
}

function compareHits(first: SearchHit, second: SearchHit): number {
  return second.score - first.score || first.documentIndex - second.documentIndex;
}

/** Returns at least the `limit` best entries without sorting every match. */
function findBestEntries(
  index: SearchIndex,
  tokenMatches: readonly TermMatches[],
  factor: number,
  limit: number,
): SearchHit[] {
  const { entryIndexes, scores } = scoreEntries(index, tokenMatches);
  const hits: SearchHit[] = [];
  let minScore = -Infinity;
  for (let offset = 0; offset < entryIndexes.length; offset++) {
    const entryIndex = entryIndexes[offset]!;
    const score = scores[entryIndex]! * factor + index.boosts[entryIndex]! / BOOST_SCALE;
    if (score <= minScore) continue;
    const documentIndex = index.documentIndexes[entryIndex]!;
    hits.push({ documentIndex, score, isPartial: factor === PARTIAL_FACTOR });
    if (hits.length === 2 * limit) {
      hits.sort(compareHits).splice(limit);
      minScore = hits[limit - 1]!.score;
    }
  }
  return hits;
}

/** Returns the `limit` best documents for `query`, best first. */
export function queryIndex(index: SearchIndex, query: string, limit: number): SearchHit[] {
  const tokens = parseQuery(query);
  if (tokens.length === 0) return [];
  const entryLimit = limit * ENTRIES_PER_HIT;
  const tokenMatches = tokens.map((token) => matchTerms(index, token));
  const hits = findBestEntries(index, tokenMatches, 1, entryLimit);

  for (const respacedTokens of listRespacedQueries(index, tokens)) {
    const matches = respacedTokens.map(
      (token) => tokenMatches[tokens.indexOf(token)] ?? matchTerms(index, token),
    );
    hits.push(...findBestEntries(index, matches, RESPACED_FACTOR, entryLimit));
  }

  if (hits.length === 0 && tokens.length > 1 && tokens.length <= MAX_PARTIAL_TOKEN_COUNT) {
    for (const ignoredMatches of tokenMatches) {
      const matches = tokenMatches.filter((other) => other !== ignoredMatches);
      hits.push(...findBestEntries(index, matches, PARTIAL_FACTOR, entryLimit));
    }
  }

  const bestHits = new Map<number, SearchHit>();
  for (const hit of hits.sort(compareHits)) {
    if (bestHits.size === limit) break;
    if (!bestHits.has(hit.documentIndex)) bestHits.set(hit.documentIndex, hit);
  }
  return [...bestHits.values()];
}
