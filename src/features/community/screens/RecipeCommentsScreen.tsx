import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { PublishedRecipe, RecipeComment } from '@sorrel/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, PagedList, Screen } from '@/components';

import { useListCommentsInfiniteQuery } from '../communityApi';
import { CommentComposer } from '../components/CommentComposer';
import { CommentMenu } from '../components/CommentMenu';
import { CommentRow } from '../components/CommentRow';
import { PublishedRecipeLoader } from '../components/PublishedRecipeLoader';

function RecipeComments({ published }: { published: PublishedRecipe }): ReactElement {
  const { t } = useTranslation('community');
  const { id: recipeId, recipe, author, moderationStatus } = published;
  const query = useListCommentsInfiniteQuery({ recipeId }, { refetchOnMountOrArgChange: true });
  const listRef = useRef<FlashListRef<RecipeComment>>(null);
  const [menuComment, setMenuComment] = useState<RecipeComment>();
  return (
    <Screen
      isScrollable={false}
      title={t('comments.title')}
      subtitle={recipe.title}
      footer={
        moderationStatus === 'clear' ? (
          <CommentComposer recipeId={recipeId} onSent={() => listRef.current?.scrollToTop()} />
        ) : (
          <Banner message={t('comments.closed')} />
        )
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={null}
        renderItem={({ item }) => (
          <CommentRow comment={item} recipeAuthorId={author.id} onMenuPress={setMenuComment} />
        )}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('comments.emptyTitle')}
            message={t('comments.emptyMessage')}
          />
        }
      />
      <CommentMenu comment={menuComment} onClose={() => setMenuComment(undefined)} />
    </Screen>
  );
}

export function RecipeCommentsScreen({
  route,
}: StaticScreenProps<{ recipeId: string }>): ReactElement {
  return <PublishedRecipeLoader recipeId={route.params.recipeId} Content={RecipeComments} />;
}
