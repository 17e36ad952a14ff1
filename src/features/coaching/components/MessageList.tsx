import { type ChatThread, isThreadOpen } from '@sorrel/domain';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, Column, Text, useFailureToast } from '@/components';
import { SafetyMenu } from '@/components/safety';
import { formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';
import { spacing } from '@/theme';

import type { ChatRow } from '../chatRows';
import type { Chat } from '../hooks/useChat';
import { getThreadPeer } from '../threadPeer';
import { EmptyChat } from './EmptyChat';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

/** A new message scrolls into view unless the reader has scrolled further back than this. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({
  chat,
  thread,
}: {
  chat: Chat;
  thread: ChatThread;
}): ReactElement | null {
  const { t } = useTranslation('coaching');
  const currentDate = useCurrentDate();
  const reportFailure = useFailureToast();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const [menuMessageId, setMenuMessageId] = useState<string>();
  const peer = getThreadPeer(thread);
  const { rows, loadEarlier, isLoadingEarlier } = chat;

  const newestUnsentId = rows[0]?.type === 'outbox' ? rows[0].id : undefined;
  useEffect(() => {
    if (newestUnsentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentId]);

  if (rows.length === 0) {
    return isThreadOpen(thread) ? <EmptyChat thread={thread} /> : null;
  }
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        initialNumToRender={16}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={() => isLoadingEarlier || loadEarlier?.()}
        ListFooterComponent={
          loadEarlier && (
            <Button
              variant="plain"
              label={t('chat.showEarlier')}
              isLoading={isLoadingEarlier}
              onPress={() => reportFailure(loadEarlier())}
            />
          )
        }
        renderItem={({ item, index }) => (
          <Column style={styles.row}>
            {item.startsDay && (
              <Text variant="label" role="heading" align="center" style={styles.day}>
                {formatRelativeDate(item.date, currentDate, 'full')}
              </Text>
            )}
            {item.type === 'stored' ? (
              <StoredMessage
                message={item.message}
                thread={thread}
                isNewest={index === 0}
                onMenuRequest={setMenuMessageId}
              />
            ) : (
              <UnsentMessage message={item.message} />
            )}
          </Column>
        )}
      />
      <SafetyMenu
        isOpen={menuMessageId !== undefined}
        onClose={() => setMenuMessageId(undefined)}
        title={peer.name}
        person={peer}
        post={
          menuMessageId === undefined
            ? undefined
            : { type: 'message', id: menuMessageId, threadId: thread.id }
        }
        hasCoachingPlan={thread.subscription.status !== 'expired'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short chat at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  row: { paddingVertical: spacing.xs },
  day: { marginTop: spacing.md },
});
