import { extractTerms, type Food, isNeutralTerm } from '@sorrel/domain';

const ENERGY_TOLERANCE_RATIO = 0.15;
const ENERGY_TOLERANCE_KCAL = 12;

function hasSimilarEnergy(firstKcal: number, secondKcal: number): boolean {
  const tolerance = Math.max(ENERGY_TOLERANCE_KCAL, firstKcal * ENERGY_TOLERANCE_RATIO);
  return Math.abs(firstKcal - secondKcal) <= tolerance;
}

/**
 * Returns the `candidates` that add something to `keptFoods` and to earlier candidates. A food is
 * a duplicate when it has the same name, or the same significant words and similar energy.
 */
export function collapseDuplicates<Candidate extends { food: Food }>(
  keptFoods: readonly { food: Food; synonyms: readonly string[] }[],
  candidates: readonly Candidate[],
): Candidate[] {
  const names = new Set<string>();
  const energiesByWords = new Map<string, number[]>();

  /** Returns false for a duplicate. */
  function addName(name: string, kcal: number): boolean {
    const terms = extractTerms(name);
    const significantTerms = new Set(terms.filter((term) => !isNeutralTerm(term)));
    const words = [...significantTerms].sort().join(' ');
    const energies = energiesByWords.get(words) ?? [];
    const isDuplicate =
      names.has(terms.join(' ')) || energies.some((other) => hasSimilarEnergy(other, kcal));
    names.add(terms.join(' '));
    if (!isDuplicate) energiesByWords.set(words, [...energies, kcal]);
    return !isDuplicate;
  }

  for (const { food, synonyms } of keptFoods) {
    for (const name of [food.name, ...synonyms]) addName(name, food.nutrients.kcal);
  }
  return candidates.filter(({ food }) => addName(food.name, food.nutrients.kcal));
}
