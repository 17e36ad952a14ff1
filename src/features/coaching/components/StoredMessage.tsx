import { useNavigation } from '@react-navigation/native';
import { type ChatMessage, type ChatThread, isThreadOpen, type LocalDate } from '@sorrel/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Icon, IconTile, Row, Text, useIsCompact } from '@/components';
import { formatDate, formatKcal, formatTime } from '@/locales/format';
import { usePlanChoice } from '@/store/plans';

import { getThreadPeer } from '../threadPeer';
import { MessageBubble } from './MessageBubble';

interface MealPlanBubbleProps {
  thread: ChatThread;
  weekStart: LocalDate;
  averageKcal: number;
  sentAt: number;
}

function MealPlanBubble({
  thread,
  weekStart,
  averageKcal,
  sentAt,
}: MealPlanBubbleProps): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const [, setPlanChoice] = usePlanChoice(weekStart);
  const isOwn = thread.side === 'coach';
  const canOpen = isThreadOpen(thread);
  const isCompact = useIsCompact();

  function openPlan(): void {
    if (isOwn) {
      navigation.navigate('ClientMealPlan', { memberId: thread.member.id, weekStart });
      return;
    }
    setPlanChoice({ coachId: thread.coach.id, seenUntil: sentAt });
    navigation.navigate(
      'Tabs',
      { screen: 'Plan', params: { pane: 'meals', weekStart } },
      { pop: true },
    );
  }

  return (
    <MessageBubble isOwn={isOwn} isFilled={false} onPress={canOpen ? openPlan : undefined}>
      <Row gap="md">
        {!isCompact && <IconTile icon={CalendarDays} />}
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text variant="rowTitle">{t(isOwn ? 'chat.mealPlanCoach' : 'chat.mealPlanMember')}</Text>
          <Text variant="supporting">
            {t('chat.mealPlanWeek', { date: formatDate(weekStart, 'short') })}
          </Text>
          <Text variant="supporting">
            {t('chat.mealPlanDetail', { kcal: formatKcal(averageKcal) })}
          </Text>
        </Column>
        {canOpen && <Icon icon={ChevronRight} size={18} />}
      </Row>
    </MessageBubble>
  );
}

interface StoredMessageProps {
  message: ChatMessage;
  thread: ChatThread;
  /** The newest message always shows its time or receipt; the others show the time on a tap. */
  isNewest: boolean;
  /** Opens the report menu for a text of the other participant. */
  onMenuRequest: (messageId: string) => void;
}

export function StoredMessage({
  message,
  thread,
  isNewest,
  onMenuRequest,
}: StoredMessageProps): ReactElement {
  const { t } = useTranslation('coaching');
  const [isTimeShown, setIsTimeShown] = useState(false);
  const { content } = message;
  const { peerReadReceipt } = thread;
  const peer = getThreadPeer(thread);
  const isOwn = message.senderId !== peer.id;
  const time = formatTime(message.at);

  function getCaption(): string {
    if (!isOwn || !isNewest) return time;
    if (peerReadReceipt.sequence < message.sequence) return t('chat.sent', { time });
    return t('chat.read', { time: formatTime(peerReadReceipt.at) });
  }

  return (
    <Column gap="xs">
      {content.type === 'mealPlan' ? (
        <MealPlanBubble
          thread={thread}
          weekStart={content.weekStart}
          averageKcal={content.averageKcal}
          sentAt={message.at}
        />
      ) : (
        <MessageBubble
          isOwn={isOwn}
          isFilled={isOwn}
          accessibilityLabel={t('chat.messageLabel', {
            name: isOwn ? t('chat.you') : peer.name,
            time,
            text: content.text,
          })}
          onPress={() => setIsTimeShown(!isTimeShown)}
          onLongPress={isOwn ? undefined : () => onMenuRequest(message.id)}
        >
          <Text color={isOwn ? 'onPrimary' : 'text'}>{content.text}</Text>
        </MessageBubble>
      )}
      {(isNewest || isTimeShown) && (
        <Text
          variant="caption"
          weight="regular"
          color="textSecondary"
          align={isOwn ? 'right' : undefined}
        >
          {getCaption()}
        </Text>
      )}
      {isTimeShown && !isOwn && (
        <Row>
          <Button
            variant="neutral"
            size="small"
            label={t('chat.reportOrBlock')}
            onPress={() => onMenuRequest(message.id)}
          />
        </Row>
      )}
    </Column>
  );
}
