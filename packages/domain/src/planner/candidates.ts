import type { Cuisine, Restriction } from '../diet';
import { type Nutrients, sumNutrients } from '../foods';
import type { DailyTargets } from '../profile';
import { calculateRecipeNutrients, type Ingredient, isSuitable, type Recipe } from '../recipes';

export interface PlannerContext {
  /** Starter recipes with their sides, and the member's saved and own recipes. */
  recipes: readonly Recipe[];
  /** Ids of the saved and own recipes, which are preferred. */
  favoriteRecipeIds?: readonly string[];
  targets: Pick<DailyTargets, 'kcalTarget' | 'proteinG'>;
  cuisines: readonly Cuisine[];
  restrictions: readonly Restriction[];
}

/** A dish with at most one side, and the values that selection reads repeatedly. */
export interface Candidate {
  recipe: Recipe;
  side: Recipe | undefined;
  dishNutrients: Nutrients;
  sideNutrients: Nutrients | undefined;
  /** One serving of the dish plus one serving of the side. */
  nutrients: Nutrients;
  /** The kind of ingredient that supplies the most protein: "poultry", "grains_pulses". */
  proteinSource: string;
  /** Names of the ingredients that add a line to the grocery list, spices excluded. */
  groceryNames: string[];
}

function getProteinSource({ ingredients }: Recipe): string {
  const calculateProtein = ({ food, grams }: Ingredient): number =>
    (food?.per100G.protein ?? 0) * grams;
  const source = ingredients.reduce((best, ingredient) =>
    calculateProtein(ingredient) > calculateProtein(best) ? ingredient : best,
  );
  return source.food?.dietTags?.[0] ?? source.food?.aisle ?? source.name;
}

function listGroceryNames({ ingredients }: Recipe): string[] {
  return ingredients
    .filter(({ food }) => food?.aisle !== undefined && food.aisle !== 'spices')
    .map(({ name }) => name);
}

export function createCandidate(recipe: Recipe): Candidate {
  const nutrients = calculateRecipeNutrients(recipe);
  return {
    recipe,
    side: undefined,
    dishNutrients: nutrients,
    sideNutrients: undefined,
    nutrients,
    proteinSource: getProteinSource(recipe),
    groceryNames: listGroceryNames(recipe),
  };
}

export function addSide(dish: Candidate, side: Candidate): Candidate {
  return {
    ...dish,
    side: side.recipe,
    sideNutrients: side.nutrients,
    nutrients: sumNutrients([dish.nutrients, side.nutrients]),
    groceryNames: [...dish.groceryNames, ...side.groceryNames],
  };
}

/** Returns every suitable pair of dish and side. A dish without a suitable side is served alone. */
export function listCandidates({ recipes, restrictions }: PlannerContext): Candidate[] {
  const suitableById = new Map<string, Candidate>();
  for (const recipe of new Map(recipes.map((entry) => [entry.id, entry])).values()) {
    if (recipe.steps.length === 0 || !isSuitable(recipe.ingredients, restrictions)) continue;
    const candidate = createCandidate(recipe);
    if (candidate.nutrients.kcal > 0) suitableById.set(recipe.id, candidate);
  }
  return [...suitableById.values()].flatMap((dish) => {
    const { ingredients, sideIds = [] } = dish.recipe;
    const sides = sideIds
      .flatMap((sideId) => suitableById.get(sideId) ?? [])
      .filter((side) => isSuitable([...ingredients, ...side.recipe.ingredients], restrictions));
    return sides.length > 0 ? sides.map((side) => addSide(dish, side)) : [dish];
  });
}
