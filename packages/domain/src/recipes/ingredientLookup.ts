import { fillUnknownMacros, type Food, scaleNutrients } from '../foods';
import type { Ingredient, IngredientFood } from './ingredient';

/** An ingredient whose diet tags, aisle and shopping unit are curated. */
export interface KnownIngredient {
  name: string;
  food: IngredientFood;
}

const IGNORED_WORDS = new Set(['raw', 'fresh', 'uncooked']);

/** Maps "Tomatoes, raw" and "tomato" to one key, ignoring case, accents, plurals and word order. */
export function normalizeIngredientName(name: string): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,()/-]+/)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word))
    .map((word) => word.replace(/(?:ies|y)$/, 'i').replace(/(?:es|s|e)$/, ''));
  return words.sort().join(' ') || name.trim().toLowerCase();
}

/**
 * Only a generic food with the full name of a known ingredient inherits its diet tags. Partial
 * matches are unsafe ("almond milk" is not "milk"), so every other food stays unverified. A food
 * without `servingG` cannot be weighed and is not counted.
 */
export function createIngredient(
  food: Food,
  grams: number,
  knownIngredients: readonly KnownIngredient[],
): Ingredient {
  if (food.servingG === undefined) return { name: food.name, grams };
  const per100G = scaleNutrients(fillUnknownMacros(food.nutrients), 100 / food.servingG);
  const nameKey = normalizeIngredientName(food.name);
  const match =
    food.source === 'generic'
      ? knownIngredients.find(({ name }) => normalizeIngredientName(name) === nameKey)
      : undefined;
  if (match) return { name: match.name, grams, food: { ...match.food, id: food.id, per100G } };
  return {
    name: food.name,
    grams,
    food: {
      id: food.id,
      per100G,
      aisle: 'other',
      ...(food.basis === 'ml' && { unit: { name: 'ml', grams: 1 } }),
    },
  };
}
