import { replaceFoodEmoji } from './foodEmoji';
import { findTermIndex, matchTerms, matchWholeWord, type TermMatches } from './matchTerms';
import { scoreEntries } from './scoreEntries';
import { BOOST_SCALE, type SearchIndex } from './searchIndex';
import { isStopWord, stemToken, tokenize } from './tokenize';

export const MAX_SEARCH_QUERY_LENGTH = 200;

export interface SearchHit {
  documentIndex: number;
  /** About 2 when the query is the whole name, 1.5 for half of it, and less for a correction. */
  similarity: number;
  /** The similarity plus the document's boost. */
  score: number;
  /** True when one word of the query had to be ignored. */
  isPartial: boolean;
  /** The synonym that matched, when the document's name does not contain it. */
  synonym: string | undefined;
}

const MAX_TOKEN_COUNT = 10;
const MAX_PARTIAL_TOKEN_COUNT = 5;
const MIN_COMPOUND_PART_LENGTH = 3;
const RESPACED_FACTOR = 0.97;
const PARTIAL_FACTOR = 0.7;
/** English ends on the head noun: an egg biryani is a biryani, not an egg. */
const WITHOUT_HEAD_NOUN_FACTOR = 0.55;

function parseQuery(query: string): string[] {
  const text = query.slice(0, MAX_SEARCH_QUERY_LENGTH);
  // Beside a word an emoji is decoration: "latte ☕".
  const tokens = tokenize(/\p{L}/u.test(text) ? text : replaceFoodEmoji(text));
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
    const precedingTokens = tokens.slice(0, position);
    const next = tokens[position + 1];
    if (next && isTerm(token + next)) {
      queries.push([...precedingTokens, token + next, ...tokens.slice(position + 2)]);
    }
    const lastOffset = token.length - MIN_COMPOUND_PART_LENGTH;
    for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= lastOffset; offset++) {
      const parts = [token.slice(0, offset), token.slice(offset)];
      if (parts.every(isTerm))
        queries.push([...precedingTokens, ...parts, ...tokens.slice(position + 1)]);
    }
  });
  return queries;
}

/** Returns the `limit` best hits, one a document: its synonyms are separate entries. */
export function selectBestHits(hits: SearchHit[], limit: number): SearchHit[] {
  hits.sort(
    (first, second) => second.score - first.score || first.documentIndex - second.documentIndex,
  );
  const bestHits = new Map<number, SearchHit>();
  for (const hit of hits) {
    if (bestHits.size === limit) break;
    if (!bestHits.has(hit.documentIndex)) bestHits.set(hit.documentIndex, hit);
  }
  return [...bestHits.values()];
}

/** Returns at least the `limit` best documents without sorting every match. */
function findCandidateHits(
  index: SearchIndex,
  tokenMatches: readonly TermMatches[],
  factor: number,
  limit: number,
): SearchHit[] {
  const { entryIndexes, scores } = scoreEntries(index, tokenMatches);
  let hits: SearchHit[] = [];
  let minScore = -Infinity;
  for (let offset = 0; offset < entryIndexes.length; offset++) {
    const entryIndex = entryIndexes[offset]!;
    const similarity = scores[entryIndex]! * factor;
    const score = similarity + index.boosts[entryIndex]! / BOOST_SCALE;
    if (score <= minScore) continue;
    hits.push({
      documentIndex: index.documentIndexes[entryIndex]!,
      similarity,
      score,
      isPartial: factor <= PARTIAL_FACTOR,
      synonym: index.synonyms[entryIndex],
    });
    if (hits.length === 2 * limit) {
      hits = selectBestHits(hits, limit);
      minScore = hits[limit - 1]?.score ?? minScore;
    }
  }
  return hits;
}

/** Returns the `limit` best documents that match every word of `query`, best first. */
export function findCompleteHits(index: SearchIndex, query: string, limit: number): SearchHit[] {
  const tokens = parseQuery(query);
  if (tokens.length === 0) return [];
  // A repeated word counts once, or "taco bell taco" would cover all of "Taco sauce".
  const uniqueTokens = tokens.filter((token, position) => tokens.lastIndexOf(token) === position);
  const tokenMatches = uniqueTokens.map((token) => matchTerms(index, token));
  const hits = findCandidateHits(index, tokenMatches, 1, limit);

  for (const respacedTokens of listRespacedQueries(index, tokens)) {
    const matches = respacedTokens.map(
      (token) => tokenMatches[uniqueTokens.indexOf(token)] ?? matchTerms(index, token),
    );
    hits.push(...findCandidateHits(index, matches, RESPACED_FACTOR, limit));
  }
  return selectBestHits(hits, limit);
}

function findPartialHits(index: SearchIndex, query: string, limit: number): SearchHit[] {
  const tokens = parseQuery(query);
  if (tokens.length < 2 || tokens.length > MAX_PARTIAL_TOKEN_COUNT) return [];
  // A guess at the remaining words as well would turn "ben and jerry's" into "benachin".
  const tokenMatches = tokens.map((token) => matchWholeWord(index, token));
  const hits = tokenMatches.flatMap((ignoredMatches) => {
    const matches = tokenMatches.filter((other) => other !== ignoredMatches);
    const factor =
      ignoredMatches === tokenMatches.at(-1) ? WITHOUT_HEAD_NOUN_FACTOR : PARTIAL_FACTOR;
    return findCandidateHits(index, matches, factor, limit);
  });
  return selectBestHits(hits, limit);
}

/** Returns the `limit` best documents for `query`. Ignores one word if nothing matches them all. */
export function queryIndex(index: SearchIndex, query: string, limit: number): SearchHit[] {
  const hits = findCompleteHits(index, query, limit);
  return hits.length > 0 ? hits : findPartialHits(index, query, limit);
}
