import { z } from 'zod';

import { cuisineSchema, RESTRICTIONS, restrictionSchema } from '../diet';
import { nutrientsSchema } from '../foods';
import { type Recipe, recipeSchema } from '../recipes';

export const FEED_PAGE_SIZE = 15;
export const MAX_PUBLISHED_RECIPE_COUNT = 100;
/** Begins the `Recipe.id` of a published recipe, and of every copy that a member saves. */
export const COMMUNITY_RECIPE_ID_PREFIX = 'community:';

export const FEED_SORTS = ['newest', 'most_liked'] as const;
export type FeedSort = (typeof FEED_SORTS)[number];

export const feedFilterSchema = z.object({
  sort: z.enum(FEED_SORTS),
  cuisine: cuisineSchema.optional(),
  restrictions: z.array(restrictionSchema).max(RESTRICTIONS.length).optional(),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

/** Other members have to be able to cook a published recipe, so it needs a step. */
export const publishableRecipeSchema = recipeSchema.extend({
  steps: recipeSchema.shape.steps.min(1),
});

/** All that other members learn about an account. */
export const personSchema = z.object({ id: z.string(), name: z.string() });
export type Person = z.infer<typeof personSchema>;

/** Only the author receives a recipe whose status is not `clear`. */
export const moderationStatusSchema = z.enum(['clear', 'under_review', 'removed']);
export type ModerationStatus = z.infer<typeof moderationStatusSchema>;

/** The feed carries whole recipes, so that one opens at once and is readable offline. */
export const publishedRecipeSchema = z.object({
  id: z.string(),
  author: personSchema,
  recipe: recipeSchema,
  photoId: z.string().optional(),
  /** Nutrients of one serving. */
  nutrients: nutrientsSchema,
  /** True when the catalog lacks an ingredient, whose nutrients are then the author's own. */
  hasAuthorNutrients: z.boolean(),
  publishedAt: z.number(),
  likeCount: z.number(),
  commentCount: z.number(),
  isLiked: z.boolean(),
  moderationStatus: moderationStatusSchema,
  /** The id of the private recipe; only its author receives it. */
  sourceRecipeId: z.string().optional(),
});
export type PublishedRecipe = z.infer<typeof publishedRecipeSchema>;

export interface OwnRecipeSummary
  extends
    Pick<PublishedRecipe, 'id' | 'photoId' | 'likeCount' | 'commentCount' | 'moderationStatus'>,
    Pick<Recipe, 'title' | 'illustration'> {
  sourceRecipeId: string;
  updatedAt: number;
}

/** A post is saved, or refused with the word that the filter matched so the author can edit it. */
export type PostResult<Post> = { post: Post } | { blockedWord: string };
