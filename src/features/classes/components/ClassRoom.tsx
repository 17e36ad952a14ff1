import { useNavigation } from '@react-navigation/native';
import { type ClassCue, isClassOpen, type LiveClass } from '@sorrel/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Button, EmptyState, Row, Screen } from '@/components';
import { formatTime } from '@/locales/format';
import { useAccountId } from '@/store';

import { formatHostLine } from '../classText';
import { useClassTime } from '../hooks/useClassTime';
import { useClassWorkout } from '../hooks/useClassWorkout';
import { ClassProgress } from './ClassProgress';
import { LiveStage, WaitingStage } from './ClassStage';
import { CueList } from './CueList';
import { EndClassButton, HostFooter } from './HostControls';

interface ClassRoomProps {
  liveClass: LiveClass;
  cues: readonly ClassCue[];
  streamUrl?: string;
  /** True while the server's answers are not arriving. */
  isStale: boolean;
}

export function ClassRoom({ liveClass, cues, streamUrl, isStale }: ClassRoomProps): ReactElement {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const isHost = useAccountId() === liveClass.coachId;
  const now = useClassTime();
  const workoutOffer = useClassWorkout(liveClass, now, isHost);
  const { id, title, description, status, coachName, startsAt, attendeeCount = 0 } = liveClass;
  const header = { title, subtitle: formatHostLine(liveClass) };

  if (!isClassOpen(status)) {
    const content =
      status === 'cancelled'
        ? { icon: CalendarX, title: t('detail.cancelled'), message: t('room.cancelledMessage') }
        : {
            illustration: 'sunflower' as const,
            title: t('room.endedTitle'),
            message: t('room.endedMessage'),
          };
    return (
      <Screen
        {...header}
        footer={
          workoutOffer && (
            <Button
              label={t('room.logWorkout', { minutes: workoutOffer.minutes })}
              onPress={workoutOffer.logWorkout}
            />
          )
        }
      >
        <EmptyState
          {...content}
          action={{ label: t('room.leave'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const waitingText = isHost
    ? { title: t('room.hostWaitingTitle'), message: t('room.hostWaitingMessage') }
    : {
        title: t('room.waitingTitle'),
        message: t('room.waitingMessage', { coachName, time: formatTime(startsAt) }),
      };
  return (
    <Screen
      {...header}
      headerActions={isHost && status === 'live' && <EndClassButton classId={id} />}
      footer={isHost && <HostFooter liveClass={liveClass} />}
    >
      {streamUrl ? (
        <LiveStage streamUrl={streamUrl} isHost={isHost} />
      ) : (
        <WaitingStage {...waitingText} />
      )}
      {status === 'live' && <ClassProgress liveClass={liveClass} now={now} />}
      <Row wrap>
        {status === 'live' && <Badge tone="accent" icon={Radio} label={t('liveNow')} />}
        <Badge tone="neutral" icon={Users} label={t('attendeeCount', { count: attendeeCount })} />
        {isStale && <Badge tone="warning" label={t('room.reconnecting')} />}
      </Row>
      {status === 'scheduled' && !isHost && description !== '' && (
        <Banner tone="primary" title={t('room.preparation')} message={description} />
      )}
      <CueList cues={cues} isHost={isHost} />
    </Screen>
  );
}
