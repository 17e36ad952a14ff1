import { removeDescriptors, removeMinorQualifiers } from './optionalWords';
import {
  findCompleteHits,
  MAX_SEARCH_QUERY_LENGTH,
  queryIndex,
  type SearchHit,
  selectBestHits,
} from './queryIndex';
import type { SearchIndex } from './searchIndex';
import { tokenize } from './tokenize';

/** Ranks the everyday "Tomato" above a table's food that has both words of "sliced tomato". */
const WITHOUT_DESCRIPTORS_FACTOR = 0.85;
/** Ranks "French fries" above a food that only mentions "McDonald's fries", not above its name. */
const WITHOUT_QUALIFIERS_FACTOR = 0.6;

function scaleSimilarity(hit: SearchHit, factor: number): SearchHit {
  const similarity = hit.similarity * factor;
  return { ...hit, similarity, score: hit.score - hit.similarity + similarity };
}

/** Returns the hits for `text`, merged with those for `essentialText`, which lacks its descriptors. */
function findDescribedHits(
  index: SearchIndex,
  text: string,
  essentialText: string,
  limit: number,
): SearchHit[] {
  const essentialHits = findCompleteHits(index, essentialText, limit).map((hit) =>
    scaleSimilarity(hit, WITHOUT_DESCRIPTORS_FACTOR),
  );
  if (essentialHits.length === 0) return queryIndex(index, text, limit);
  return selectBestHits([...findCompleteHits(index, text, limit), ...essentialHits], limit);
}

/**
 * Like `queryIndex`, and also searches without the words that a generic food's name leaves out.
 * Hits that ignore a minor qualifier are partial, and replace the others if they score higher.
 */
export function queryFoodIndex(index: SearchIndex, query: string, limit: number): SearchHit[] {
  const text = tokenize(query.slice(0, MAX_SEARCH_QUERY_LENGTH)).join(' ');
  const essentialText = removeDescriptors(text);
  const hits =
    essentialText === text
      ? queryIndex(index, query, limit)
      : findDescribedHits(index, text, essentialText, limit);

  const genericText = removeMinorQualifiers(essentialText);
  if (genericText === essentialText) return hits;
  const genericHits = findCompleteHits(index, genericText, limit).map((hit) => ({
    ...scaleSimilarity(hit, WITHOUT_QUALIFIERS_FACTOR),
    isPartial: true,
  }));
  const [bestHit] = hits;
  const [bestGenericHit] = genericHits;
  if (!bestGenericHit) return hits;
  return bestHit && !bestHit.isPartial && bestHit.score >= bestGenericHit.score
    ? hits
    : genericHits;
}
