import { countPostings, type TermMatches } from './matchTerms';
import { HEAD_NOUN_FLAG, MAX_WEIGHT, POSTING_SHIFT, type SearchIndex } from './searchIndex';

/** Separates "chocolate milk" from "milk chocolate": English ends on the head noun. */
const HEAD_NOUN_BONUS = 0.08;

/** Each has one element per entry. A score is meaningful only for an entry that matched its token. */
interface ScoreBuffers {
  /** One byte an entry: most postings read nothing else, and it stays in the CPU cache. */
  matchedTokenCounts: Uint8Array;
  scores: Float32Array;
  previousScores: Float32Array;
}

/** Reused between queries: allocating them costs more than a query on the product index. */
const buffersByIndex = new WeakMap<SearchIndex, ScoreBuffers>();

function getBuffers(index: SearchIndex): ScoreBuffers {
  const entryCount = index.boosts.length;
  const buffers = buffersByIndex.get(index) ?? {
    matchedTokenCounts: new Uint8Array(entryCount),
    scores: new Float32Array(entryCount),
    previousScores: new Float32Array(entryCount),
  };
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

/** Adds a token's best match to the entries that matched every earlier token, and returns them. */
function scoreToken(
  index: SearchIndex,
  matches: TermMatches,
  postingScores: readonly number[],
  earlierTokenCount: number,
  { matchedTokenCounts, scores, previousScores }: ScoreBuffers,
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
      const matchedTokenCount = matchedTokenCounts[entryIndex]!;
      if (matchedTokenCount < earlierTokenCount) continue;
      const previousScore = earlierTokenCount === 0 ? 0 : previousScores[entryIndex]!;
      const score = previousScore + quality * postingScores[posting & bitMask]!;
      if (matchedTokenCount === earlierTokenCount) {
        matchedTokenCounts[entryIndex] = earlierTokenCount + 1;
        entryIndexes.push(entryIndex);
        scores[entryIndex] = score;
      } else if (score > scores[entryIndex]!) {
        scores[entryIndex] = score;
      }
    }
  }
  return entryIndexes;
}

/** Scores the entries that match every token. `scores` is valid until the next call. */
export function scoreEntries(
  index: SearchIndex,
  tokenMatches: readonly TermMatches[],
): { entryIndexes: number[]; scores: Float32Array } {
  // The rarest token goes first, so that the others skip most of their postings.
  const tokens = tokenMatches
    .map((matches, position) => ({
      matches,
      isLast: position === tokenMatches.length - 1,
      postingCount: countPostings(index, matches),
    }))
    .sort((first, second) => first.postingCount - second.postingCount);
  const buffers = getBuffers(index);
  buffers.matchedTokenCounts.fill(0);
  let entryIndexes: number[] = [];
  for (const [earlierTokenCount, { matches, isLast }] of tokens.entries()) {
    [buffers.scores, buffers.previousScores] = [buffers.previousScores, buffers.scores];
    const postingScores = createPostingScores(tokens.length, isLast);
    entryIndexes = scoreToken(index, matches, postingScores, earlierTokenCount, buffers);
    if (entryIndexes.length === 0) break;
  }
  return { entryIndexes, scores: buffers.scores };
}
