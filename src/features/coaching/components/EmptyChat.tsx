import { type ChatThread, isThreadOpen } from '@sorrel/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, EmptyState, Row, ScreenBody, Text } from '@/components';

import { useChatDraft } from '../hooks/useChatDraft';
import { getThreadPeer } from '../threadPeer';

const STARTER_IDS = ['usualDay', 'mealPlan', 'goal'] as const;

/** Offered only while the draft is empty, so that a tap replaces nothing that was typed. */
function MessageStarters({ threadId }: { threadId: string }): ReactElement | null {
  const { t } = useTranslation('coaching');
  const { text, setText } = useChatDraft(threadId);
  if (text !== '') return null;
  return (
    <Row wrap justify="center">
      {STARTER_IDS.map((id) => (
        <Chip
          key={id}
          label={t(`chat.starters.${id}.label`)}
          onPress={() => setText(t(`chat.starters.${id}.text`))}
        />
      ))}
    </Row>
  );
}

export function EmptyChat({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation('coaching');
  const isMember = thread.side === 'member';
  return (
    <ScreenBody>
      <EmptyState
        icon={MessagesSquare}
        title={t('chat.emptyTitle', { name: getThreadPeer(thread).name })}
        message={t(isMember ? 'chat.emptyMember' : 'chat.emptyCoach')}
      />
      {isMember && (
        <>
          {isThreadOpen(thread) && <MessageStarters threadId={thread.id} />}
          <Text variant="supporting" align="center">
            {t('chat.notForEmergencies')}
          </Text>
        </>
      )}
    </ScreenBody>
  );
}
