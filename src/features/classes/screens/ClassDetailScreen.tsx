import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getClassStatus, isClassOpen, type LiveClass } from '@sorrel/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  EmptyState,
  formatFailure,
  IconButton,
  QueryPlaceholder,
  Screen,
  Text,
} from '@/components';
import { getApiFailure } from '@/store';

import { useGetClassQuery } from '../classesApi';
import { formatClassSummary, getCountdownMinutes } from '../classText';
import { ClassFacts } from '../components/ClassFacts';
import { ClassHero } from '../components/ClassHero';
import { JoinButton } from '../components/JoinButton';
import { useClassActions } from '../hooks/useClassActions';
import { useClassTime } from '../hooks/useClassTime';

function ClassDetail({ liveClass }: { liveClass: LiveClass }): ReactElement {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const now = useClassTime();
  const { isHost, isFull, toggleSpot } = useClassActions(liveClass, now);
  const status = getClassStatus(liveClass, now);
  const isOpen = isClassOpen(status);
  const isSoon = getCountdownMinutes(liveClass, now) !== undefined;
  const showsJoin = isSoon || isHost || isFull || liveClass.isGoing;
  const spotButton = (
    <Button
      variant={showsJoin ? 'plain' : 'filled'}
      label={t(liveClass.isGoing ? 'actions.giveUpSpot' : 'actions.saveSpot')}
      onPress={toggleSpot}
    />
  );
  const openClassButton = showsJoin ? <JoinButton liveClass={liveClass} now={now} /> : spotButton;
  const scheduleButton = (
    <Button
      label={t('detail.seeSchedule')}
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Connect', params: { pane: 'classes' } },
          { pop: true },
        )
      }
    />
  );

  return (
    <Screen
      title={t('detail.title')}
      headerActions={
        isHost &&
        isOpen && (
          <IconButton
            icon={Pencil}
            label={t('editor.editTitle')}
            onPress={() => navigation.navigate('ClassEditor', { classId: liveClass.id })}
          />
        )
      }
      footer={isOpen ? openClassButton : !isHost && scheduleButton}
    >
      <ClassHero liveClass={{ ...liveClass, status }} />
      {!isOpen && (
        <Banner message={t(status === 'cancelled' ? 'detail.cancelled' : 'detail.ended')} />
      )}
      {status === 'scheduled' && isSoon && (
        <Banner tone="primary" message={formatClassSummary(liveClass, now, isHost)} />
      )}
      {isOpen && !isSoon && liveClass.isGoing && (
        <Banner tone="primary" icon={Check} message={t('spotSaved')} />
      )}
      {liveClass.description !== '' && <Text>{liveClass.description}</Text>}
      <ClassFacts liveClass={{ ...liveClass, status }} />
      {isOpen && showsJoin && !isHost && !isFull && spotButton}
      {isOpen && isHost && (
        <Button
          variant="tinted"
          icon={Repeat}
          label={t('hosting.repeat')}
          onPress={() => navigation.navigate('ClassEditor', { templateId: liveClass.id })}
        />
      )}
    </Screen>
  );
}

export function ClassDetailScreen({ route }: StaticScreenProps<{ classId: string }>): ReactElement {
  const { t } = useTranslation('classes');
  const query = useGetClassQuery(route.params, { refetchOnMountOrArgChange: true });
  const isDeleted = query.isError && getApiFailure(query.error).reason === 'class_not_found';
  if (query.currentData && !isDeleted) return <ClassDetail liveClass={query.currentData} />;
  return (
    <Screen title={t('detail.title')}>
      {isDeleted ? (
        <EmptyState icon={CalendarX} tone="neutral" title={formatFailure(query.error)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
