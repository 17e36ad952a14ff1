import type { RecipeComment } from '@sorrel/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFailure, type MenuAction, useConfirm, useToast } from '@/components';
import { SafetyMenu } from '@/components/safety';
import { useAccountId } from '@/store';

import { useDeleteCommentMutation } from '../communityApi';

interface CommentMenuProps {
  /** The menu is open while this is defined. */
  comment: RecipeComment | undefined;
  onClose: () => void;
}

export function CommentMenu({ comment, onClose }: CommentMenuProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const accountId = useAccountId();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteComment] = useDeleteCommentMutation();

  function createDeleteAction(commentId: string): MenuAction {
    return {
      label: t('comments.delete'),
      icon: Trash2,
      isDestructive: true,
      async onPress() {
        const isConfirmed = await confirm({
          title: t('comments.deleteTitle'),
          message: t('comments.deleteMessage'),
          confirmLabel: t('common:actions.delete'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
        const { error } = await deleteComment({ commentId });
        showToast({ message: error ? formatFailure(error) : t('comments.deleted') });
      },
    };
  }

  return (
    <SafetyMenu
      isOpen={comment !== undefined}
      onClose={onClose}
      title={comment ? t('comments.menuTitle', { name: comment.author.name }) : ''}
      person={comment?.author}
      post={comment && { type: 'comment', id: comment.id }}
      actions={comment?.author.id === accountId ? [createDeleteAction(comment.id)] : []}
    />
  );
}
