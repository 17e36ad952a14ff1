import type { StaticScreenProps } from '@react-navigation/native';
import { isThreadOpen } from '@sorrel/domain';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, formatFailure, QueryPlaceholder, Screen } from '@/components';
import { CoachAvatar } from '@/components/coaching';

import { ChatComposer } from '../components/ChatComposer';
import { ChatMenu } from '../components/ChatMenu';
import { MessageList } from '../components/MessageList';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { ReadOnlyFooter } from '../components/ReadOnlyFooter';
import { useChat } from '../hooks/useChat';
import { useChatNotifications } from '../hooks/useChatNotifications';
import { getThreadPeer } from '../threadPeer';

function ChatView({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation('coaching');
  const chat = useChat(threadId);
  const [isRenewing, setIsRenewing] = useState(false);
  const { thread, query, isRefused } = chat;
  const canWrite = thread !== undefined && isThreadOpen(thread);
  useChatNotifications(threadId, canWrite);

  if (!thread || isRefused) {
    return (
      <Screen title={t('chats.title')}>
        {isRefused ? (
          <EmptyState
            icon={MessageCircleOff}
            tone="neutral"
            title={t('chat.refusedTitle')}
            message={formatFailure(query.error)}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }
  const { side, coach, subscription } = thread;
  const peer = getThreadPeer(thread);
  const peerRole = side === 'member' ? t(`kinds.${coach.kind}`) : t('chat.client');
  return (
    <Screen
      isScrollable={false}
      title={peer.name}
      subtitle={query.error ? t('chat.reconnecting') : peerRole}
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

/** A notification can replace the thread, and the diary choice must not carry over to another coach. */
export function ChatScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactElement {
  return <ChatView key={route.params.threadId} threadId={route.params.threadId} />;
}
