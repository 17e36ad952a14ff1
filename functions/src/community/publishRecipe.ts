import {
  calculateRecipeNutrients,
  COMMUNITY_RECIPE_ID_PREFIX,
  listSuitableRestrictions,
  MAX_PUBLISHED_RECIPE_COUNT,
  type ModerationStatus,
  type PostResult,
  type Recipe,
} from '@sorrel/domain';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { deletePhoto, getPhotoReference, savePhoto } from '../photos/photoStore';
import { ApiError } from '../shared/ApiError';
import {
  getPublishedRecipeId,
  getRecipes,
  queryPublishedRecipes,
  type RecipeDocument,
  writeRecipe,
} from './documents';
import { readPublicName } from './publicName';
import { verifyIngredients } from './verifyIngredients';
import { findBlockedWord } from './wordFilter';

interface Publication {
  recipe: Recipe;
  /** Base64 replaces the published photo, `null` removes it and `undefined` keeps it. */
  photo?: string | null;
}

type RecipeContent = Pick<
  RecipeDocument,
  'recipe' | 'nutrients' | 'hasAuthorNutrients' | 'cuisine' | 'suitability'
>;

/** Returns what is public of `source`, with every derived value calculated from the catalog. */
export async function createRecipeContent(
  { services }: ServerContext,
  recipeId: string,
  source: Recipe,
): Promise<RecipeContent> {
  const { ingredients, hasAuthorNutrients } = await verifyIngredients(
    services.catalog,
    source.ingredients,
  );
  // `sideIds` can refer to the author's private recipes.
  const id = COMMUNITY_RECIPE_ID_PREFIX + recipeId;
  const recipe = { ...source, id, ingredients, sideIds: undefined };
  return {
    recipe,
    nutrients: calculateRecipeNutrients(recipe),
    hasAuthorNutrients,
    cuisine: recipe.cuisine,
    suitability: Object.fromEntries(
      listSuitableRestrictions(ingredients).map((restriction) => [restriction, true]),
    ),
  };
}

function listAuthoredTexts({ title, steps, ingredients, portions = [] }: Recipe): string[] {
  const unverifiedIngredients = ingredients.filter(({ food }) => !food?.dietTags);
  return [
    title,
    ...steps,
    ...unverifiedIngredients.map(({ name }) => name),
    ...portions.map(({ label }) => label),
  ];
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
}

function isCopyOf(first: Recipe, second: Recipe): boolean {
  return (
    normalizeText(first.title) === normalizeText(second.title) ||
    normalizeText(first.steps.join('')) === normalizeText(second.steps.join(''))
  );
}

function createModerationError(status: ModerationStatus): ApiError {
  return new ApiError('FORBIDDEN', `recipe_${status}`, `recipe has moderationStatus "${status}"`);
}

/** A copy under a new id would otherwise put a hidden or removed recipe back in the feed. */
async function assertNotCopyOfHiddenRecipe(
  firestore: Firestore,
  authorId: string,
  recipe: Recipe,
): Promise<void> {
  const { docs } = await getRecipes(firestore)
    .where('authorId', '==', authorId)
    .where('moderationStatus', 'in', ['under_review', 'removed'])
    .limit(MAX_PUBLISHED_RECIPE_COUNT)
    .get();
  const original = docs
    .map((snapshot) => snapshot.data())
    .find((hidden) => hidden.recipe.id !== recipe.id && isCopyOf(hidden.recipe, recipe));
  if (original) throw createModerationError(original.moderationStatus);
}

async function assertBelowRecipeLimit(
  firestore: Firestore,
  transaction: Transaction,
  authorId: string,
): Promise<void> {
  const snapshot = await transaction.get(queryPublishedRecipes(firestore, authorId).count());
  const { count } = snapshot.data();
  if (count < MAX_PUBLISHED_RECIPE_COUNT) return;
  throw new ApiError('CONFLICT', 'too_many_recipes', `caller has ${count} published recipes`);
}

/** Publishes or updates a recipe. Likes, comments and moderation carry over. */
export async function publishRecipe(
  context: ServerContext,
  authorId: string,
  { recipe: source, photo }: Publication,
): Promise<PostResult<{ id: string; moderationStatus: ModerationStatus }>> {
  const { firestore, services } = context;
  const reference = getRecipes(firestore).doc(getPublishedRecipeId(authorId, source.id));
  const content = await createRecipeContent(context, reference.id, source);
  const blockedWord = findBlockedWord(listAuthoredTexts(content.recipe));
  if (blockedWord) return { blockedWord };
  await assertNotCopyOfHiddenRecipe(firestore, authorId, content.recipe);
  const authorName = await readPublicName(firestore, authorId);
  const newPhotoId = photo ? await savePhoto(context, authorId, photo) : undefined;

  try {
    const moderationStatus = await firestore.runTransaction(async (transaction) => {
      const current = (await transaction.get(reference)).data();
      if (current?.moderationStatus === 'removed') throw createModerationError('removed');
      if (!current?.isPublished) await assertBelowRecipeLimit(firestore, transaction, authorId);
      const photoId = photo === undefined ? current?.photoId : newPhotoId;
      if (current?.photoId && current.photoId !== photoId) {
        transaction.delete(getPhotoReference(firestore, current.photoId));
      }
      const now = services.clock.now();
      writeRecipe(transaction, reference, {
        moderationStatus: 'clear',
        publishedAt: now,
        likeCount: 0,
        commentCount: 0,
        ...current,
        ...content,
        authorId,
        authorName,
        sourceRecipeId: source.id,
        photoId,
        isPublished: true,
        isAuthorSuspended: false,
        updatedAt: now,
      });
      return current?.moderationStatus ?? 'clear';
    });
    return { post: { id: reference.id, moderationStatus } };
  } catch (error) {
    if (newPhotoId && error instanceof ApiError) await deletePhoto(firestore, newPhotoId);
    throw error;
  }
}

/** Applies `changes` and deletes the photo, which anyone who has its URL could otherwise load. */
export function withdrawRecipe(
  transaction: Transaction,
  snapshot: DocumentSnapshot<RecipeDocument>,
  changes: { isPublished: false } | { moderationStatus: 'removed' },
): void {
  const recipe = snapshot.data();
  if (!recipe) return;
  if (recipe.photoId) transaction.delete(getPhotoReference(snapshot.ref.firestore, recipe.photoId));
  writeRecipe(transaction, snapshot.ref, { ...recipe, ...changes, photoId: undefined });
}

/** Unpublishes one recipe of `authorId`, or all of them without `sourceRecipeId`. */
export function unpublishRecipes(
  firestore: Firestore,
  authorId: string,
  sourceRecipeId?: string,
): Promise<void> {
  const published = queryPublishedRecipes(firestore, authorId).limit(MAX_PUBLISHED_RECIPE_COUNT);
  const query =
    sourceRecipeId === undefined
      ? published
      : published.where('sourceRecipeId', '==', sourceRecipeId);
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    for (const snapshot of docs) withdrawRecipe(transaction, snapshot, { isPublished: false });
  });
}

/** Takes the recipes of a suspended author out of the feed, or puts them back. */
export function setAuthorSuspension(
  firestore: Firestore,
  authorId: string,
  isAuthorSuspended: boolean,
): Promise<void> {
  const published = queryPublishedRecipes(firestore, authorId).limit(MAX_PUBLISHED_RECIPE_COUNT);
  return firestore.runTransaction(async (transaction) => {
    for (const snapshot of (await transaction.get(published)).docs) {
      writeRecipe(transaction, snapshot.ref, { ...snapshot.data(), isAuthorSuspended });
    }
  });
}
