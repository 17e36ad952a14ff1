import type { PublishedRecipe, RecipeComment } from '@sorrel/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

import { useListCommentsInfiniteQuery } from '../communityApi';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';

const PREVIEW_COUNT = 3;

interface LatestCommentsProps {
  published: PublishedRecipe;
  onOpenAll: () => void;
}

export function LatestComments({ published, onOpenAll }: LatestCommentsProps): ReactElement {
  const { t } = useTranslation('community');
  const { id: recipeId, author, commentCount } = published;
  const { currentData } = useListCommentsInfiniteQuery(
    { recipeId },
    { refetchOnMountOrArgChange: true },
  );
  const [menuComment, setMenuComment] = useState<RecipeComment>();
  const comments = currentData?.pages[0]?.items.slice(0, PREVIEW_COUNT) ?? [];
  return (
    <>
      <ListGroup title={t('comments.title')}>
        {comments.map((comment) => (
          <CommentRow
            key={comment.id}
            comment={comment}
            recipeAuthorId={author.id}
            onMenuPress={setMenuComment}
          />
        ))}
        <ListRow
          icon={MessageCircle}
          title={t(commentCount > 0 ? 'comments.seeAll' : 'comments.write')}
          subtitle={
            commentCount > 0
              ? t('card.comments', { count: commentCount })
              : t('comments.emptyTitle')
          }
          onPress={onOpenAll}
        />
      </ListGroup>
      <CommentMenu comment={menuComment} onClose={() => setMenuComment(undefined)} />
    </>
  );
}
