import type { TermMatches } from './matchTerms';
import { HEAD_NOUN_FLAG, MAX_WEIGHT, POSTING_SHIFT, type SearchIndex } from './searchIndex';

/** Separates "chocolate milk" from "milk chocolate": English ends on the head noun. */
const HEAD_NOUN_BONUS = 0.08;
/** The score of every entry before the first token. Only an entry above 0 is still a candidate. */
const INITIAL_SCORE = 1e-6;

/** Reused between queries: allocating them costs more than a query on the product index. */
const buffersByIndex = new WeakMap<SearchIndex, [Float32Array, Float32Array]>();

function getBuffers(index: SearchIndex): [Float32Array, Float32Array] {
  const entryCount = index.boosts.length;
  const buffers = buffersByIndex.get(index) ?? [
    new Float32Array(entryCount),
    new Float32Array(entryCount),
  ];
  buffersByIndex.set(index, buffers);
  return buffers;
}

/** Returns the score of a perfect term match for each value of a posting's flag and weight bits. */
function createPostingScores(tokenCount: number, isLastToken: boolean): number[] {
  const postingScores: number[] = [];
  for (let bits = 0; bits < 1 << POSTING_SHIFT; bits++) {
    const bonus = isLastToken && bits & HEAD_NOUN_FLAG ? HEAD_NOUN_BONUS : 0;
    postingScores.push(1 / tokenCount + (bits & MAX_WEIGHT) / MAX_WEIGHT + bonus);
  }
  return postingScores;
}

/** Adds one token's best match to each candidate, and returns the entries that it matched. */
function scoreToken(
  index: SearchIndex,
  matches: TermMatches,
  postingScores: readonly number[],
  previousScores: Float32Array,
  scores: Float32Array,
): number[] {
  const shift = POSTING_SHIFT;
  const bitMask = postingScores.length - 1;
  const entryIndexes: number[] = [];
  for (const [termIndex, quality] of matches) {
    const postings = index.postings[termIndex]!;
    let entryIndex = 0;
    // An indexed loop: iterators cost several times more in an interpreter such as Hermes.
    for (let offset = 0; offset < postings.length; offset++) {
      const posting = postings[offset]!;
      entryIndex += posting >> shift;
      const previousScore = previousScores[entryIndex]!;
      if (previousScore === 0) continue;
      const score = previousScore + quality * postingScores[posting & bitMask]!;
      if (scores[entryIndex] === 0) entryIndexes.push(entryIndex);
      if (score > scores[entryIndex]!) scores[entryIndex] = score;
    }
  }
  return entryIndexes;
}

/** Scores the entries that match every token. `scores` is valid until the next call. */
export function scoreEntries(
  index: SearchIndex,
  tokenMatches: readonly TermMatches[],
): { entryIndexes: number[]; scores: Float32Array } {
  let [scores, previousScores] = getBuffers(index);
  if (tokenMatches.some((matches) => matches.size === 0)) return { entryIndexes: [], scores };
  scores.fill(INITIAL_SCORE);
  let entryIndexes: number[] = [];
  for (const [position, matches] of tokenMatches.entries()) {
    [scores, previousScores] = [previousScores.fill(0), scores];
    const postingScores = createPostingScores(
      tokenMatches.length,
      position === tokenMatches.length - 1,
    );
    entryIndexes = scoreToken(index, matches, postingScores, previousScores, scores);
    if (entryIndexes.length === 0) break;
  }
  return { entryIndexes, scores };
}
