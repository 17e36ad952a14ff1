import type { Food } from '../foods';
import { queryFoodIndex } from './queryFoodIndex';
import type { SearchHit } from './queryIndex';
import { buildSearchIndex, type SearchIndex } from './searchIndex';
import { extractTerms, tokenize } from './tokenize';

export interface FoodMatch extends Omit<SearchHit, 'documentIndex'> {
  food: Food;
}

export interface FoodSearcher {
  /** Returns at most `limit` foods, best first. */
  search(query: string, limit: number): FoodMatch[];
}

/** Above every catalog boost, so that the member's food wins between equal matches. */
const MEMBER_FOOD_BOOST = 0.9;

export function createFoodSearcher(
  index: SearchIndex,
  getFood: (documentIndex: number) => Food,
): FoodSearcher {
  return {
    search: (query, limit) =>
      queryFoodIndex(index, query, limit).map(({ documentIndex, ...hit }) => ({
        ...hit,
        food: getFood(documentIndex),
      })),
  };
}

function getSearchName({ name, brand }: Food): string {
  return brand ? `${name}, ${brand}` : name;
}

function containsQuery(name: string, query: string): boolean {
  const nameTokens = [...tokenize(name), ...extractTerms(name)];
  return extractTerms(query).every((term) => nameTokens.some((token) => token.startsWith(term)));
}

/** Searches the member's custom and recent foods first, then `catalogSearcher` if it is loaded. */
export function createMemberFoodSearcher(
  memberFoods: readonly Food[],
  catalogSearcher: FoodSearcher | undefined,
): FoodSearcher {
  let memberSearcher: FoodSearcher | undefined;

  return {
    search(query, limit) {
      if (query.trim() === '') return [];
      memberSearcher ??= createFoodSearcher(
        buildSearchIndex(
          memberFoods.map((food) => ({ name: getSearchName(food), boost: MEMBER_FOOD_BOOST })),
        ),
        (documentIndex) => memberFoods[documentIndex]!,
      );
      const memberMatches = memberSearcher.search(query, limit);
      const catalogMatches = catalogSearcher?.search(query, limit) ?? [];
      const rankedMatches = [...memberMatches, ...catalogMatches].sort(
        (first, second) => second.score - first.score,
      );
      const completeMatches = rankedMatches.filter((match) => !match.isPartial);
      const matches = [
        // A correction of the query ("beer" to "beef") competes by score instead.
        ...memberMatches.filter(({ food }) => containsQuery(getSearchName(food), query)),
        ...(completeMatches.length > 0 ? completeMatches : rankedMatches),
      ];

      const matchesById = new Map<string, FoodMatch>();
      for (const match of matches) {
        const earlierMatch = matchesById.get(match.food.id);
        // The member's copy of a food has no synonyms, so the catalog's match can be the better one.
        if (!earlierMatch || match.score > earlierMatch.score) {
          matchesById.set(match.food.id, { ...match, food: earlierMatch?.food ?? match.food });
        }
      }
      return [...matchesById.values()].slice(0, limit);
    },
  };
}
