import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { EndpointDefinitions, RootState } from '@reduxjs/toolkit/query/react';
import type { PublishedRecipe } from '@sorrel/domain';

import { callPagedProcedure, callProcedure, getApiFailure } from '@/store';
import { safetyApi } from '@/store/server/safetyApi';

type CacheState = RootState<EndpointDefinitions, string, 'serverApi'>;

interface CacheStore {
  dispatch: ThunkDispatch<CacheState, unknown, UnknownAction>;
  getState: () => CacheState;
}

export const communityApi = safetyApi
  .enhanceEndpoints({ addTagTypes: ['PublishedRecipe', 'OwnRecipes', 'Comments'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listFeed: build.infiniteQuery({
        ...callPagedProcedure((api) => api.community.listFeed.query),
        providesTags: ['Feed', 'Blocks'],
      }),
      getPublishedRecipe: build.query({
        ...callProcedure((api) => api.community.getRecipe.query),
        providesTags: ['PublishedRecipe', 'Blocks'],
        // The feed follows the recipe's page without reading each of its pages again.
        async onQueryStarted({ recipeId }, store): Promise<void> {
          try {
            const { data } = await store.queryFulfilled;
            updateFeeds(store, recipeId, () => (data.moderationStatus === 'clear' ? [data] : []));
          } catch (rejection) {
            const { reason } = getApiFailure((rejection as { error: unknown }).error);
            if (reason === 'recipe_unavailable') updateFeeds(store, recipeId, () => []);
          }
        },
      }),
      listOwnRecipes: build.query({
        ...callProcedure((api) => api.community.listOwnRecipes.query),
        providesTags: ['OwnRecipes'],
      }),
      publishRecipe: build.mutation({
        ...callProcedure((api) => api.community.publish.mutate),
        invalidatesTags: ['Feed', 'PublishedRecipe', 'OwnRecipes'],
      }),
      unpublishRecipe: build.mutation({
        ...callProcedure((api) => api.community.unpublish.mutate),
        invalidatesTags: ['Feed', 'PublishedRecipe', 'OwnRecipes'],
      }),
      setLike: build.mutation({
        ...callProcedure((api) => api.community.setLike.mutate),
        async onQueryStarted({ recipeId, isLiked }, store): Promise<void> {
          const result = await store.queryFulfilled.catch(() => undefined);
          if (!result) return;
          updateFeeds(store, recipeId, (recipe) => [applyLike(recipe, isLiked)]);
          store.dispatch(
            communityApi.util.updateQueryData('getPublishedRecipe', { recipeId }, (recipe) =>
              applyLike(recipe, isLiked),
            ),
          );
        },
      }),
      listComments: build.infiniteQuery({
        ...callPagedProcedure((api) => api.community.listComments.query),
        providesTags: ['Comments', 'Blocks'],
      }),
      addComment: build.mutation({
        ...callProcedure((api) => api.community.addComment.mutate),
        invalidatesTags: (result) =>
          result && 'post' in result ? ['Comments', 'PublishedRecipe', 'OwnRecipes'] : [],
      }),
      deleteComment: build.mutation({
        ...callProcedure((api) => api.community.deleteComment.mutate),
        invalidatesTags: ['Comments', 'PublishedRecipe', 'OwnRecipes'],
      }),
    }),
  });

export function applyLike(recipe: PublishedRecipe, isLiked: boolean): PublishedRecipe {
  const likeCount = recipe.likeCount + Number(isLiked) - Number(recipe.isLiked);
  return { ...recipe, isLiked, likeCount };
}

/** Replaces a recipe with the result of `getReplacements` in the cached feed of every filter. */
function updateFeeds(
  { dispatch, getState }: CacheStore,
  recipeId: string,
  getReplacements: (recipe: PublishedRecipe) => PublishedRecipe[],
): void {
  for (const filter of communityApi.util.selectCachedArgsForQuery(getState(), 'listFeed')) {
    dispatch(
      communityApi.util.updateQueryData('listFeed', filter, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.flatMap((item) =>
            item.id === recipeId ? getReplacements(item) : item,
          );
        }
      }),
    );
  }
}

export const {
  useAddCommentMutation,
  useDeleteCommentMutation,
  useGetPublishedRecipeQuery,
  useListCommentsInfiniteQuery,
  useListFeedInfiniteQuery,
  useListOwnRecipesQuery,
  usePublishRecipeMutation,
  useSetLikeMutation,
  useUnpublishRecipeMutation,
} = communityApi;
