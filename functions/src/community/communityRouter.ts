import {
  commentTextSchema,
  feedFilterSchema,
  photoUploadSchema,
  publishableRecipeSchema,
  recipeIdSchema,
} from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { documentIdSchema } from '../shared/documentId';
import { pageCursorSchema } from '../shared/paging';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { activeProcedure, createRouter, memberProcedure, verifiedProcedure } from '../trpc';
import { addComment, deleteComment, readCommentPage } from './comments';
import { readListedRecipe } from './documents';
import { readFeedPage, readOwnRecipes, readPublishedRecipe } from './feed';
import { setLike } from './likes';
import { publishRecipe, unpublishRecipes } from './publishRecipe';

export const PUBLISH_RATE_LIMIT = { name: 'publish', maxCount: 15, windowMs: millisecondsInHour };
export const COMMENT_RATE_LIMIT = { name: 'comment', maxCount: 30, windowMs: millisecondsInHour };
const LIKE_RATE_LIMIT = { name: 'like', maxCount: 600, windowMs: millisecondsInHour };

const recipeInputSchema = z.object({ recipeId: documentIdSchema });
const pageInputShape = { cursor: pageCursorSchema.optional() };

export const communityRouter = createRouter({
  listFeed: memberProcedure
    .input(feedFilterSchema.extend(pageInputShape))
    .query(({ ctx, input }) => readFeedPage(ctx.firestore, ctx.caller.uid, input, input.cursor)),

  getRecipe: memberProcedure
    .input(recipeInputSchema)
    .query(({ ctx, input }) => readPublishedRecipe(ctx.firestore, ctx.caller.uid, input.recipeId)),

  listOwnRecipes: memberProcedure.query(({ ctx }) => readOwnRecipes(ctx.firestore, ctx.caller.uid)),

  publish: verifiedProcedure
    .input(z.object({ recipe: publishableRecipeSchema, photo: photoUploadSchema.nullish() }))
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, PUBLISH_RATE_LIMIT);
      return publishRecipe(ctx, ctx.caller.uid, input);
    }),

  unpublish: memberProcedure
    .input(z.object({ sourceRecipeId: recipeIdSchema }))
    .mutation(({ ctx, input }) =>
      unpublishRecipes(ctx.firestore, ctx.caller.uid, input.sourceRecipeId),
    ),

  setLike: activeProcedure
    .input(recipeInputSchema.extend({ isLiked: z.boolean() }))
    .mutation(async ({ ctx, input: { recipeId, isLiked } }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, LIKE_RATE_LIMIT);
      if (isLiked) await readListedRecipe(ctx.firestore, ctx.caller.uid, recipeId);
      await setLike(ctx, ctx.caller.uid, recipeId, isLiked);
    }),

  listComments: memberProcedure
    .input(recipeInputSchema.extend(pageInputShape))
    .query(({ ctx, input }) =>
      readCommentPage(ctx.firestore, ctx.caller.uid, input.recipeId, input.cursor),
    ),

  addComment: verifiedProcedure
    .input(recipeInputSchema.extend({ commentId: z.uuid(), text: commentTextSchema }))
    .mutation(async ({ ctx, input }) => {
      await enforceMemberRateLimit(ctx, ctx.caller.uid, COMMENT_RATE_LIMIT);
      return addComment(ctx, ctx.caller.uid, input);
    }),

  deleteComment: memberProcedure
    .input(z.object({ commentId: z.uuid() }))
    .mutation(({ ctx: { firestore, caller }, input }) =>
      firestore.runTransaction((transaction) =>
        deleteComment(firestore, transaction, input.commentId, caller.uid),
      ),
    ),
});
