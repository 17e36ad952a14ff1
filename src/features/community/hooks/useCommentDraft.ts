import { commentTextSchema } from '@sorrel/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useDiscardGuard } from '@/components';
import { useVerifiedEmailCheck } from '@/components/safety';

import { useAddCommentMutation } from '../communityApi';

interface CommentDraft {
  text: string;
  setText: (text: string) => void;
  canSend: boolean;
  sendDraft: () => Promise<void>;
  blockedWordMessage?: string;
  error: unknown;
}

export function useCommentDraft(recipeId: string, onSent: () => void): CommentDraft {
  const { t } = useTranslation('safety');
  const checkVerifiedEmail = useVerifiedEmailCheck();
  const [addComment, { data, error, reset, isLoading }] = useAddCommentMutation();
  const [text, setText] = useState('');
  const lastAttemptRef = useRef<{ text: string; commentId: string }>(undefined);
  const canSend = commentTextSchema.safeParse(text).success;
  useDiscardGuard(canSend);

  async function sendDraft(): Promise<void> {
    if (!checkVerifiedEmail()) return;
    // A retry of the same text keeps its id, in case the first request did arrive.
    if (lastAttemptRef.current?.text !== text) {
      lastAttemptRef.current = { text, commentId: createUuid() };
    }
    const result = await addComment({ recipeId, ...lastAttemptRef.current });
    if (!result.data || 'blockedWord' in result.data) return;
    lastAttemptRef.current = undefined;
    // Whatever was typed while the request ran stays in the field.
    setText((currentText) => currentText.replace(text, '').trimStart());
    onSent();
  }

  return {
    text,
    setText: (newText) => {
      setText(newText);
      if (!isLoading) reset();
    },
    canSend,
    sendDraft,
    blockedWordMessage:
      data && 'blockedWord' in data ? t('blockedWord', { word: data.blockedWord }) : undefined,
    error,
  };
}
