import { type ChatThread, isThreadOpen } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SectionLabel } from '@/components';

import { useCachedThreads } from '../hooks/useChatCache';
import { useSubscriptions } from '../hooks/useSubscriptions';
import { ThreadCard } from './ThreadCard';

function CoachThreads(props: { threads: readonly ChatThread[] }): ReactElement | null {
  const { t } = useTranslation('coaching');
  const threads = props.threads.filter(
    (thread) => thread.side === 'member' && isThreadOpen(thread),
  );
  if (threads.length === 0) return null;
  return (
    <Column>
      <SectionLabel title={t('today.title', { count: threads.length })} />
      {threads.map((thread) => (
        <ThreadCard key={thread.id} thread={thread} />
      ))}
    </Column>
  );
}

/** A component of its own, so that Today does not render again at each change of the cache. */
function CachedCoachThreads(): ReactElement {
  return <CoachThreads threads={useCachedThreads()} />;
}

export function TodayCoachCard(): ReactElement | null {
  const { data, error } = useSubscriptions();
  if (data) return <CoachThreads threads={data} />;
  return error ? <CachedCoachThreads /> : null;
}
