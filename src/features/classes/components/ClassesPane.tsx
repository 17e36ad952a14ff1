import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroup, PagedList } from '@/components';
import { formatRelativeDate } from '@/locales/format';
import { useCurrentDate, useRefetchOnScreenFocus } from '@/store';

import { useListClassesInfiniteQuery } from '../classesApi';
import { useClassTime } from '../hooks/useClassTime';
import { groupSchedule, type ScheduleSection } from '../scheduleSections';
import { ClassHero } from './ClassHero';
import { ClassRow } from './ClassRow';
import { JoinButton } from './JoinButton';

function ScheduleSectionView({
  section,
  now,
}: {
  section: ScheduleSection;
  now: number;
}): ReactElement {
  const { t } = useTranslation('classes');
  const currentDate = useCurrentDate();
  if (section.type === 'live') {
    return (
      <ClassHero liveClass={section.liveClass}>
        <JoinButton liveClass={section.liveClass} now={now} variant="inverse" />
      </ClassHero>
    );
  }
  return (
    <ListGroup
      title={
        section.id === currentDate
          ? t('laterToday')
          : formatRelativeDate(section.id, currentDate, 'full')
      }
    >
      {section.classes.map((liveClass) => (
        <ClassRow key={liveClass.id} liveClass={liveClass} now={now} />
      ))}
    </ListGroup>
  );
}

export function ClassesPane(): ReactElement {
  const { t } = useTranslation('classes');
  const now = useClassTime();
  const isFocused = useIsFocused();
  const query = useListClassesInfiniteQuery(
    {},
    {
      refetchOnMountOrArgChange: true,
      refetchOnFocus: isFocused,
      pollingInterval: isFocused ? millisecondsInMinute : 0,
      skipPollingIfUnfocused: true,
    },
  );
  useRefetchOnScreenFocus(query.refetch);
  // One day can span two pages, so the pages are joined before they are grouped.
  const classes = query.currentData?.pages.flatMap((page) => page.items);
  const currentData = classes && { pages: [{ items: groupSchedule(classes, now) }] };

  return (
    <PagedList
      query={{ ...query, currentData }}
      getItemType={(section) => section.type}
      renderItem={({ item }) => <ScheduleSectionView section={item} now={now} />}
      emptyState={
        <EmptyState icon={CalendarDays} title={t('empty.title')} message={t('empty.message')} />
      }
    />
  );
}
