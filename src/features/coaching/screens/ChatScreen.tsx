import type { StaticScreenProps } from '@react-navigation/native';
import { isThreadOpen } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureBanner, QueryPlaceholder, Screen } from '@/components';
import { CoachAvatar } from '@/components/coaching';
import { getApiFailure } from '@/store';

import { ChatComposer } from '../components/ChatComposer';
import { ChatMenu } from '../components/ChatMenu';
import { MessageList } from '../components/MessageList';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { ReadOnlyFooter } from '../components/ReadOnlyFooter';
import { useChat } from '../hooks/useChat';
import { useChatNotifications } from '../hooks/useChatNotifications';
import { getThreadPeer } from '../threadPeer';

export function ChatScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactElement {
  const { t } = useTranslation('coaching');
  const chat = useChat(route.params.threadId);
  const [isRenewing, setIsRenewing] = useState(false);
  const { thread, query } = chat;
  const { kind, code } = getApiFailure(query.error);
  const isRefused = kind === 'final' && code !== 'UNAUTHORIZED';
  const canWrite = thread !== undefined && isThreadOpen(thread);
  useChatNotifications(route.params.threadId, canWrite);

  if (!thread || isRefused) {
    return (
      <Screen title={t('chats.title')}>
        {isRefused ? <FailureBanner error={query.error} /> : <QueryPlaceholder query={query} />}
      </Screen>
    );
  }
  const { side, coach, subscription } = thread;
  const peer = getThreadPeer(thread);
  return (
    <Screen
      isScrollable={false}
      title={peer.name}
      subtitle={side === 'member' ? t(`kinds.${coach.kind}`) : t('chat.client')}
      headerLeading={<CoachAvatar coach={peer} size={40} />}
      headerActions={<ChatMenu thread={thread} />}
      footer={
        canWrite ? (
          <ChatComposer threadId={thread.id} />
        ) : (
          <ReadOnlyFooter thread={thread} onRenew={() => setIsRenewing(true)} />
        )
      }
    >
      <MessageList chat={chat} thread={thread} />
      <PurchaseSheet
        coach={coach}
        plan={isRenewing ? thread.renewalPlan : undefined}
        wasSharingDiary={subscription.sharesDiary}
        onClose={() => setIsRenewing(false)}
      />
    </Screen>
  );
}
