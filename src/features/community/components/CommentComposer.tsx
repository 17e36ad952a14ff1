import { MAX_COMMENT_LENGTH } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Composer, FailureBanner } from '@/components';
import { SuspensionBanner, useIsSuspended } from '@/components/safety';

import { useCommentDraft } from '../hooks/useCommentDraft';

interface CommentComposerProps {
  recipeId: string;
  onSent: () => void;
}

export function CommentComposer({ recipeId, onSent }: CommentComposerProps): ReactElement {
  const { t } = useTranslation('community');
  const draft = useCommentDraft(recipeId, onSent);
  if (useIsSuspended()) return <SuspensionBanner />;
  return (
    <>
      <FailureBanner error={draft.error} />
      {draft.blockedWordMessage !== undefined && (
        <Banner tone="warning" message={draft.blockedWordMessage} />
      )}
      <Composer
        label={t('comments.input')}
        sendLabel={t('comments.send')}
        maxLength={MAX_COMMENT_LENGTH}
        value={draft.text}
        onChangeText={draft.setText}
        canSend={draft.canSend}
        onSend={draft.sendDraft}
      />
    </>
  );
}
