import { createIngredient, type Food, type Ingredient, type Nutrients } from '@sorrel/domain';

import type { Catalog } from '../catalog/catalog';

const PRODUCT_ID_PATTERN = /^gtin:(\d{14})$/;
/** Pure fat, with a margin for the rounding of a label. */
const MAX_KCAL_PER_100_G = 950;
const MAX_MACRO_GRAMS_PER_100_G = 110;

interface VerifiedIngredients {
  ingredients: Ingredient[];
  hasAuthorNutrients: boolean;
}

function findCatalogFood(catalog: Catalog, foodId: string): Promise<Food | null> {
  const gtin14 = PRODUCT_ID_PATTERN.exec(foodId)?.[1];
  return gtin14 ? catalog.findProduct(gtin14) : catalog.findGenericFood(foodId);
}

/** The name is the catalog's too: otherwise "Bacon" could carry the diet tags of tofu. */
async function findCatalogIngredient(
  catalog: Catalog,
  { food, grams }: Ingredient,
): Promise<Ingredient | undefined> {
  if (!food) return undefined;
  const knownIngredients = await catalog.listKnownIngredients();
  const knownIngredient = knownIngredients.find((known) => known.food.id === food.id);
  if (knownIngredient) return { ...knownIngredient, grams };
  const catalogFood = await findCatalogFood(catalog, food.id);
  return catalogFood ? createIngredient(catalogFood, grams, knownIngredients) : undefined;
}

function isPlausible({ kcal, protein, fat, carbs }: Nutrients): boolean {
  return kcal <= MAX_KCAL_PER_100_G && protein + fat + carbs <= MAX_MACRO_GRAMS_PER_100_G;
}

/** Keeps plausible nutrients but no diet tags, so that the recipe meets no restriction. */
function toUnverifiedIngredient({ name, grams, food }: Ingredient): Ingredient {
  if (!food || !isPlausible(food.per100G)) return { name, grams };
  return { name, grams, food: { id: 'unverified', per100G: food.per100G, aisle: 'other' } };
}

/** Replaces the client's nutrients and diet tags with the catalog's, by food id. */
export async function verifyIngredients(
  catalog: Catalog,
  clientIngredients: readonly Ingredient[],
): Promise<VerifiedIngredients> {
  const verified: VerifiedIngredients = { ingredients: [], hasAuthorNutrients: false };
  for (const clientIngredient of clientIngredients) {
    const catalogIngredient = await findCatalogIngredient(catalog, clientIngredient);
    const ingredient = catalogIngredient ?? toUnverifiedIngredient(clientIngredient);
    verified.ingredients.push(ingredient);
    if (!catalogIngredient && ingredient.food) verified.hasAuthorNutrients = true;
  }
  return verified;
}
