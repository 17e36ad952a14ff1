import { isThreadOpen } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SectionLabel } from '@/components';

import { useSubscriptions } from '../hooks/useSubscriptions';
import { ThreadCard } from './ThreadCard';

export function TodayCoachCard(): ReactElement | null {
  const { t } = useTranslation('coaching');
  const threads = (useSubscriptions().data ?? []).filter(isThreadOpen);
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
