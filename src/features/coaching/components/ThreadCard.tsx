import { useNavigation } from '@react-navigation/native';
import { type ChatThread, toLocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Row, Text } from '@/components';
import { CoachAvatar } from '@/components/coaching';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { useCurrentDate } from '@/store';

import { getThreadPeer } from '../threadPeer';
import { UnreadBadge } from './UnreadBadge';

export function ThreadCard({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { lastMessage, unreadCount } = thread;
  const peer = getThreadPeer(thread);

  function getPreview(): string {
    if (!lastMessage) return t('chats.noMessages');
    const { content, senderId } = lastMessage;
    const text = content.type === 'text' ? content.text : t('chat.mealPlanPreview');
    return senderId === peer.id ? text : t('chats.ownMessage', { text });
  }

  function formatMessageTime(at: number): string {
    const date = toLocalDate(at);
    return date === currentDate ? formatTime(at) : formatRelativeDate(date, currentDate, 'short');
  }

  return (
    <Card onPress={() => navigation.navigate('Chat', { threadId: thread.id })}>
      <Row gap="md">
        <CoachAvatar coach={peer} size={48} />
        <Column flex={1} gap="xs">
          <Row>
            <Text variant="rowTitle" numberOfLines={1} style={styles.fill}>
              {peer.name}
            </Text>
            {lastMessage && <Text variant="supporting">{formatMessageTime(lastMessage.at)}</Text>}
          </Row>
          <Row>
            <Text
              variant="supporting"
              color={unreadCount > 0 ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={styles.fill}
            >
              {getPreview()}
            </Text>
            <UnreadBadge count={unreadCount} />
          </Row>
          {thread.subscription.status === 'expired' && (
            <Row>
              <Badge tone="neutral" label={t('chats.planEnded')} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
