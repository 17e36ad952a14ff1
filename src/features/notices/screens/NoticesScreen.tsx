import { type NoticeContent, type NotificationTarget, toLocalDate } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, ListGroup, ListRow, PagedList, Row, Screen, Text } from '@/components';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { useCurrentDate } from '@/store';
import { spacing, type Tone } from '@/theme';

import { useListNoticesInfiniteQuery, useMarkNoticesReadMutation } from '../noticesApi';

const TILE_BY_CATEGORY: Record<NoticeContent['category'], { icon: LucideIcon; tone: Tone }> = {
  class: { icon: CalendarClock, tone: 'accent' },
  coaching: { icon: HeartHandshake, tone: 'primary' },
  community: { icon: Users, tone: 'protein' },
  account: { icon: ShieldCheck, tone: 'neutral' },
};

export function NoticesScreen({
  onOpenTarget,
}: {
  onOpenTarget: (target: NotificationTarget) => void;
}): ReactElement {
  const { t } = useTranslation('notices');
  const currentDate = useCurrentDate();
  const query = useListNoticesInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  const [markNoticesRead] = useMarkNoticesReadMutation();
  const hasUnreadNotice = query.currentData?.pages[0]?.items.some(({ isRead }) => !isRead);
  const shouldMarkRead = hasUnreadNotice && !query.isFetching;
  useEffect(() => {
    if (shouldMarkRead) void markNoticesRead();
  }, [shouldMarkRead, markNoticesRead]);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />
        }
        renderItem={({ item: { content, createdAt, isRead } }) => {
          const { category, title, body, target } = content;
          return (
            <ListGroup>
              <ListRow
                {...TILE_BY_CATEGORY[category]}
                title={title}
                subtitle={body}
                onPress={target && (() => onOpenTarget(target))}
              >
                <Row style={{ marginTop: spacing.xs }}>
                  {!isRead && <Badge tone="accent" label={t('unread')} />}
                  <Text variant="caption" color="textSecondary">
                    {formatRelativeDate(toLocalDate(createdAt), currentDate, 'short')} ·{' '}
                    {formatTime(createdAt)}
                  </Text>
                </Row>
              </ListRow>
            </ListGroup>
          );
        }}
      />
    </Screen>
  );
}
