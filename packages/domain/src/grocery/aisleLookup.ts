import { type Aisle, type KnownIngredient, normalizeIngredientName } from '../recipes';

function getLastWordKey(name: string): string {
  return normalizeIngredientName(name.trim().split(/\s+/).at(-1) ?? '');
}

/**
 * Returns a function that guesses the aisle of a typed item from the known ingredient of that name,
 * else from most of those that end in the same word: "oat milk" is placed with the other milks.
 */
export function createAisleLookup(
  knownIngredients: readonly KnownIngredient[],
): (name: string) => Aisle {
  const aisleByName = new Map<string, Aisle>();
  const aislesByLastWord = new Map<string, Aisle[]>();
  for (const { name, food } of knownIngredients) {
    if (!food.aisle) continue;
    const wordKey = getLastWordKey(name);
    aisleByName.set(normalizeIngredientName(name), food.aisle);
    aislesByLastWord.set(wordKey, [...(aislesByLastWord.get(wordKey) ?? []), food.aisle]);
  }
  return (name) => {
    const aisles = aislesByLastWord.get(getLastWordKey(name)) ?? [];
    const majorityAisle = aisles.find(
      (aisle) => aisles.filter((other) => other === aisle).length > aisles.length / 2,
    );
    return aisleByName.get(normalizeIngredientName(name)) ?? majorityAisle ?? 'other';
  };
}
