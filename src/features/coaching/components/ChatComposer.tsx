import { MAX_MESSAGE_LENGTH } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components';

import { useChatDraft } from '../hooks/useChatDraft';

export function ChatComposer({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('coaching');
  const { text, setText, canSend, sendDraft, isOutboxFull } = useChatDraft(threadId);
  return (
    <Composer
      label={t('chat.input')}
      sendLabel={t('chat.send')}
      hint={isOutboxFull ? t('chat.outboxFull') : undefined}
      maxLength={MAX_MESSAGE_LENGTH}
      value={text}
      onChangeText={setText}
      canSend={canSend}
      onSend={sendDraft}
    />
  );
}
