import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen } from '@/components';
import { useRefetchOnScreenFocus } from '@/store';

import { useListThreadsInfiniteQuery } from '../coachingApi';
import { ThreadCard } from '../components/ThreadCard';
import { useCachedThreads } from '../hooks/useChatCache';
import { useFindCoachAction } from '../hooks/useFindCoachAction';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation('coaching');
  const query = useListThreadsInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  useRefetchOnScreenFocus(query.refetch);
  const cachedThreads = useCachedThreads();
  const cachedData = cachedThreads.length > 0 ? { pages: [{ items: cachedThreads }] } : undefined;
  const currentData = query.currentData ?? (query.error ? cachedData : undefined);
  const findCoachAction = useFindCoachAction();
  return (
    <Screen title={t('chats.title')} isScrollable={false}>
      <PagedList
        query={{ ...query, currentData }}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t('chats.emptyTitle')}
            message={t('chats.emptyMessage')}
            action={findCoachAction}
          />
        }
      />
    </Screen>
  );
}
