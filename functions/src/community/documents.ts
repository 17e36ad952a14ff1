import {
  type Cuisine,
  type ModerationStatus,
  type Nutrients,
  type Recipe,
  type Restriction,
} from '@sorrel/domain';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { isBlockedBetween } from '../blocks/blockedMembers';
import { ApiError } from '../shared/ApiError';
import { hashParts } from '../shared/hashParts';

/** An unpublished recipe keeps its document, so that publishing it again keeps its moderation. */
export interface RecipeDocument {
  authorId: string;
  authorName: string;
  sourceRecipeId: string;
  recipe: Recipe;
  photoId?: string;
  nutrients: Nutrients;
  hasAuthorNutrients: boolean;
  cuisine?: Cuisine;
  /** One field for each restriction that the recipe meets, so that the feed can filter by several. */
  suitability: Partial<Record<Restriction, true>>;
  isPublished: boolean;
  isAuthorSuspended: boolean;
  moderationStatus: ModerationStatus;
  /** Derived from the three fields above by `writeRecipe`. */
  isListed: boolean;
  publishedAt: number;
  updatedAt: number;
  likeCount: number;
  commentCount: number;
}

export interface LikeDocument {
  recipeId: string;
  memberId: string;
  likedAt: number;
}

export interface CommentDocument {
  recipeId: string;
  authorId: string;
  authorName: string;
  text: string;
  createdAt: number;
}

export function getRecipes(firestore: Firestore): CollectionReference<RecipeDocument> {
  return firestore.collection('recipes') as CollectionReference<RecipeDocument>;
}

export function getLikes(firestore: Firestore): CollectionReference<LikeDocument> {
  return firestore.collection('recipeLikes') as CollectionReference<LikeDocument>;
}

export function getComments(firestore: Firestore): CollectionReference<CommentDocument> {
  return firestore.collection('recipeComments') as CollectionReference<CommentDocument>;
}

/** The id derives from the author, so no request can address another member's recipe for writing. */
export function getPublishedRecipeId(authorId: string, sourceRecipeId: string): string {
  return hashParts(authorId, sourceRecipeId);
}

export function queryPublishedRecipes(
  firestore: Firestore,
  authorId: string,
): Query<RecipeDocument> {
  return getRecipes(firestore).where('authorId', '==', authorId).where('isPublished', '==', true);
}

export function writeRecipe(
  transaction: Transaction,
  reference: DocumentReference<RecipeDocument>,
  recipe: Omit<RecipeDocument, 'isListed'>,
): void {
  const { isPublished, isAuthorSuspended, moderationStatus } = recipe;
  const isListed = isPublished && !isAuthorSuspended && moderationStatus === 'clear';
  transaction.set(reference, { ...recipe, isListed });
}

export function createRecipeUnavailableError(recipeId: string): ApiError {
  return new ApiError('NOT_FOUND', 'recipe_unavailable', `no visible recipe has id ${recipeId}`);
}

/** Throws `recipe_unavailable` unless the recipe is listed for `uid` or is their own. */
export async function readVisibleRecipe(
  firestore: Firestore,
  uid: string,
  recipeId: string,
): Promise<RecipeDocument> {
  const recipe = (await getRecipes(firestore).doc(recipeId).get()).data();
  if (recipe?.isPublished && recipe.authorId === uid) return recipe;
  if (recipe?.isListed && !(await isBlockedBetween(firestore, uid, recipe.authorId))) return recipe;
  throw createRecipeUnavailableError(recipeId);
}

/** As `readVisibleRecipe`, for a like or a comment, which not even the author adds to a hidden one. */
export async function readListedRecipe(
  firestore: Firestore,
  uid: string,
  recipeId: string,
): Promise<RecipeDocument> {
  const recipe = await readVisibleRecipe(firestore, uid, recipeId);
  if (!recipe.isListed) throw createRecipeUnavailableError(recipeId);
  return recipe;
}
