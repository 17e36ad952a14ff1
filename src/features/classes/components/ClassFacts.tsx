import { useNavigation } from '@react-navigation/native';
import {
  countFreeSpots,
  getClassEndsAt,
  isClassOpen,
  JOIN_LEAD_MINUTES,
  type LiveClass,
  toLocalDate,
} from '@sorrel/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListGroup, ListRow } from '@/components';
import { formatRelativeDate, formatTime } from '@/locales/format';
import { useAccountId, useCurrentDate } from '@/store';

export function ClassFacts({ liveClass }: { liveClass: LiveClass }): ReactElement {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { startsAt, coachId, coachName, rsvpCount, isFree } = liveClass;
  const isHost = useAccountId() === coachId;
  const joinNote = t(isHost ? 'detail.hostNote' : 'detail.joinNote', {
    minutes: JOIN_LEAD_MINUTES,
  });
  const isOpen = isClassOpen(liveClass.status);
  const freeSpotCount = countFreeSpots(liveClass);
  const attendance: string[] = [t('rsvpCount', { count: rsvpCount })];
  if (freeSpotCount !== undefined) attendance.push(t('spotsLeft', { count: freeSpotCount }));

  return (
    <ListGroup footnote={isOpen ? joinNote : undefined}>
      <ListRow
        icon={Calendar}
        title={formatRelativeDate(toLocalDate(startsAt), currentDate, 'full')}
        subtitle={t('detail.timeRange', {
          start: formatTime(startsAt),
          end: formatTime(getClassEndsAt(liveClass)),
        })}
      />
      {isOpen && (
        <ListRow
          icon={Users}
          tone="water"
          title={attendance.join(' · ')}
          subtitle={t(isFree ? 'detail.freeAccess' : 'detail.planAccess')}
        />
      )}
      {!isHost && (
        <ListRow
          leading={<Avatar name={coachName} size={40} />}
          title={coachName}
          subtitle={t('detail.coach')}
          onPress={() => navigation.navigate('CoachProfile', { coachId })}
        />
      )}
    </ListGroup>
  );
}
