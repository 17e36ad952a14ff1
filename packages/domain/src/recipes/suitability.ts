import { type Restriction, RESTRICTIONS } from '../diet';
import type { DietTag, Ingredient } from './ingredient';

const MEAT_TAGS: readonly DietTag[] = ['beef', 'pork', 'lamb_or_goat', 'poultry', 'gelatin'];
const NON_VEGETARIAN_TAGS: readonly DietTag[] = [
  ...MEAT_TAGS,
  'fish',
  'scaleless_fish',
  'shellfish',
  'animal_rennet',
];

// Gelatin is made from pork or beef, and labels rarely state which.
const EXCLUDED_TAGS: Record<Restriction, readonly DietTag[]> = {
  vegetarian: NON_VEGETARIAN_TAGS,
  vegan: [...NON_VEGETARIAN_TAGS, 'dairy', 'egg', 'honey'],
  pescatarian: MEAT_TAGS,
  halal: ['pork', 'gelatin', 'alcohol'],
  kosher: ['pork', 'gelatin', 'shellfish', 'scaleless_fish', 'animal_rennet'],
  jain: [...NON_VEGETARIAN_TAGS, 'egg', 'honey', 'alcohol', 'allium', 'root_vegetable', 'mushroom'],
  no_beef: ['beef', 'gelatin'],
  no_pork: ['pork', 'gelatin'],
  gluten_free: ['gluten'],
  dairy_free: ['dairy'],
  nut_free: ['peanut', 'tree_nut'],
  egg_free: ['egg'],
  shellfish_free: ['shellfish'],
  soy_free: ['soy'],
};

export interface RestrictionWarning {
  restriction: Restriction;
  /** `unverified`: no known ingredient conflicts, but the named ones have unknown contents. */
  reason: 'excluded_ingredient' | 'meat_with_dairy' | 'unverified';
  ingredientNames: string[];
}

function listNamesWithTags(ingredients: readonly Ingredient[], tags: readonly DietTag[]): string[] {
  return ingredients
    .filter(({ food }) => food?.dietTags?.some((tag) => tags.includes(tag)))
    .map(({ name }) => name);
}

function checkRestriction(
  ingredients: readonly Ingredient[],
  restriction: Restriction,
): RestrictionWarning | undefined {
  const createWarning = (
    reason: RestrictionWarning['reason'],
    names: string[],
  ): RestrictionWarning => ({ restriction, reason, ingredientNames: [...new Set(names)] });

  const excludedNames = listNamesWithTags(ingredients, EXCLUDED_TAGS[restriction]);
  if (excludedNames.length > 0) return createWarning('excluded_ingredient', excludedNames);

  if (restriction === 'kosher') {
    const meatNames = listNamesWithTags(ingredients, MEAT_TAGS);
    const dairyNames = listNamesWithTags(ingredients, ['dairy']);
    if (meatNames.length > 0 && dairyNames.length > 0) {
      return createWarning('meat_with_dairy', [...meatNames, ...dairyNames]);
    }
  }

  const unknownNames = ingredients.filter(({ food }) => !food?.dietTags).map(({ name }) => name);
  return unknownNames.length > 0 ? createWarning('unverified', unknownNames) : undefined;
}

/** `ingredients` is everything eaten in one meal: a dish together with its side. */
export function listRestrictionWarnings(
  ingredients: readonly Ingredient[],
  restrictions: readonly Restriction[],
): RestrictionWarning[] {
  return restrictions.flatMap((restriction) => checkRestriction(ingredients, restriction) ?? []);
}

/** An ingredient with unknown contents is not suitable for any restriction. */
export function isSuitable(
  ingredients: readonly Ingredient[],
  restrictions: readonly Restriction[],
): boolean {
  return restrictions.every((restriction) => !checkRestriction(ingredients, restriction));
}

export function listSuitableRestrictions(ingredients: readonly Ingredient[]): Restriction[] {
  return RESTRICTIONS.filter((restriction) => isSuitable(ingredients, [restriction]));
}
