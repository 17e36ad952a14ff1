import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, formatFailure, MenuSheet, Text } from '@/components';
import { useIsOnline } from '@/services/network/useIsOnline';
import { useDeviceState } from '@/store';

import {
  chatOutbox,
  type OutboxMessage,
  removeOutboxMessage,
  setFailureReason,
} from '../chatOutbox';
import { MessageBubble } from './MessageBubble';

export function UnsentMessage({ message }: { message: OutboxMessage }): ReactElement {
  const { t } = useTranslation(['coaching', 'common']);
  const isOnline = useIsOnline();
  const [, setOutbox] = useDeviceState(chatOutbox);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, text, failureReason } = message;
  const isFailed = failureReason !== undefined;
  const pendingCaption = t(isOnline ? 'chat.sending' : 'chat.waiting');

  return (
    <Column gap="xs">
      <MessageBubble isOwn isFilled={!isFailed} onPress={() => setIsMenuOpen(isFailed)}>
        <Text color={isFailed ? 'text' : 'onPrimary'}>{text}</Text>
      </MessageBubble>
      <Text
        variant="caption"
        weight="regular"
        color={isFailed ? 'danger' : 'textSecondary'}
        align="right"
      >
        {isFailed ? t('chat.notSent') : pendingCaption}
      </Text>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('chat.notSentTitle')}
        subtitle={formatFailure({ kind: 'final', reason: failureReason })}
        actions={[
          {
            label: t('common:actions.retry'),
            icon: RotateCw,
            onPress: () => setOutbox((outbox) => setFailureReason(outbox, id, undefined)),
          },
          {
            label: t('common:actions.delete'),
            icon: Trash2,
            isDestructive: true,
            onPress: () => setOutbox((outbox) => removeOutboxMessage(outbox, id)),
          },
        ]}
      />
    </Column>
  );
}
