import type { Recipe, ReportReason, ReportTarget } from '@sorrel/domain';
import { randomInt, randomUUID } from 'node:crypto';

import {
  loadIngredients,
  resolveIngredients,
} from '../../functions/catalog/ingredients/loadIngredients';
import type { TestBackend, TestUser } from './backend';

const ingredientTable = loadIngredients();

export function createCatalogIngredients(
  gramsByKey: Record<string, number>,
): Recipe['ingredients'] {
  return resolveIngredients(gramsByKey, ingredientTable);
}

/** Test files share one feed. */
export function createUniqueTitle(): string {
  return `Stew ${randomInt(1e8, 1e9)}`;
}

/** Returns a vegan recipe. Its steps name its title, so that recipes with two titles are no copies. */
export function createPublishableRecipe(overrides: Partial<Recipe> = {}): Recipe {
  const id = randomUUID();
  const { title = 'Weeknight chickpeas' } = overrides;
  return {
    id,
    title,
    cuisine: 'middle_eastern',
    servings: 2,
    minutes: 25,
    ingredients: createCatalogIngredients({ chickpeas: 400, onion: 110, olive_oil: 12 }),
    steps: [`Soften the onion for the ${title}.`, 'Add the chickpeas and simmer.'],
    slots: ['dinner'],
    ...overrides,
  };
}

/** Returns the id of the published recipe. */
export async function publishTestRecipe(
  author: TestUser,
  recipe: Recipe = createPublishableRecipe(),
  photo?: string | null,
): Promise<string> {
  const result = await author.api.community.publish({ recipe, photo });
  if ('blockedWord' in result) throw new Error(`recipe has the word "${result.blockedWord}"`);
  return result.post.id;
}

/** Returns the id of the comment. */
export async function addTestComment(
  author: TestUser,
  recipeId: string,
  text = 'Made this tonight.',
): Promise<string> {
  const commentId = randomUUID();
  await author.api.community.addComment({ recipeId, commentId, text });
  return commentId;
}

/** Files one report from each of `reporterCount` new accounts, and returns the accounts. */
export async function reportAsNewMembers(
  backend: TestBackend,
  target: ReportTarget,
  reporterCount: number,
  reason: ReportReason = 'spam',
): Promise<TestUser[]> {
  const reporters = await Promise.all(
    Array.from({ length: reporterCount }, () => backend.createTestUser()),
  );
  for (const { api } of reporters) await api.reports.create({ target, reason });
  return reporters;
}

export async function listFeedTitles(reader: TestUser): Promise<string[]> {
  const { items } = await reader.api.community.listFeed({ sort: 'newest' });
  return items.map(({ recipe }) => recipe.title);
}
