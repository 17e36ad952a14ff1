import type { Food } from '../foods';
import { queryIndex, type SearchHit } from './queryIndex';
import { buildSearchIndex, type SearchIndex } from './searchIndex';

export interface FoodMatch extends Omit<SearchHit, 'documentIndex'> {
  /** Its name ends with the matched synonym, which explains the result: "Arugula (rocket)". */
  food: Food;
  /** The name without the synonym. */
  catalogName: string;
}

export interface FoodSearcher {
  /** Returns at most `limit` foods, best first. */
  search(query: string, limit: number): FoodMatch[];
}

/** Above every catalog boost, so that the member's food wins between equal matches. */
const MEMBER_FOOD_BOOST = 0.9;
/** A small index has no better word to offer, so its matches of misspellings are often wrong. */
const MIN_PREFERRED_SCORE = MEMBER_FOOD_BOOST + 0.7;

export function createFoodSearcher(
  index: SearchIndex,
  getFood: (documentIndex: number) => Food,
): FoodSearcher {
  return {
    search: (query, limit) =>
      queryIndex(index, query, limit).map(({ documentIndex, ...hit }) => {
        const food = getFood(documentIndex);
        const name = hit.synonym ? `${food.name} (${hit.synonym})` : food.name;
        return { ...hit, food: hit.synonym ? { ...food, name } : food, catalogName: food.name };
      }),
  };
}

/** Searches the member's custom and recent foods first, then `catalogSearcher` if it is loaded. */
export function createMemberFoodSearcher(
  memberFoods: readonly Food[],
  catalogSearcher: FoodSearcher | undefined,
): FoodSearcher {
  let memberSearcher: FoodSearcher | undefined;
  const isPreferred = (match: FoodMatch): boolean =>
    !match.isPartial && match.score >= MIN_PREFERRED_SCORE;

  return {
    search(query, limit) {
      if (query.trim() === '') return [];
      memberSearcher ??= createFoodSearcher(
        buildSearchIndex(
          memberFoods.map(({ name, brand }) => ({
            name: brand ? `${name}, ${brand}` : name,
            boost: MEMBER_FOOD_BOOST,
          })),
        ),
        (documentIndex) => memberFoods[documentIndex]!,
      );
      const memberMatches = memberSearcher.search(query, limit);
      const catalogMatches = catalogSearcher?.search(query, limit) ?? [];
      const matches = [
        ...memberMatches.filter(isPreferred),
        ...catalogMatches.filter((match) => !match.isPartial),
        ...memberMatches.filter((match) => !match.isPartial),
      ];
      if (matches.length === 0) matches.push(...catalogMatches, ...memberMatches);

      const matchesById = new Map<string, FoodMatch>();
      for (const match of matches) {
        if (!matchesById.has(match.food.id)) matchesById.set(match.food.id, match);
      }
      return [...matchesById.values()].slice(0, limit);
    },
  };
}
