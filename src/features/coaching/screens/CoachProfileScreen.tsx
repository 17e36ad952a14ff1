import { useNavigation } from '@react-navigation/native';
import type { CoachDetail } from '@sorrel/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Column,
  EmptyState,
  QueryPlaceholder,
  Row,
  Screen,
  Text,
} from '@/components';
import { CoachAvatar, CoachBackground } from '@/components/coaching';
import { getApiFailure } from '@/store';

import { useGetCoachQuery } from '../api';
import { CoachMenu } from '../components/CoachMenu';
import { CoachPlans } from '../components/CoachPlans';
import { RatingCard } from '../components/RatingCard';
import { formatRating } from '../formatRating';
import { useFindCoachAction } from '../hooks/useFindCoachAction';
import { useSubscriptions } from '../hooks/useSubscriptions';

function CoachIntroduction({ coach }: { coach: CoachDetail }): ReactElement {
  const { t } = useTranslation('coaching');
  const { rating, ratingCount: count } = coach;
  return (
    <Column align="center">
      <CoachAvatar coach={coach} size={88} />
      <Column gap="none">
        <Text variant="title" role="heading" align="center">
          {coach.name}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`kinds.${coach.kind}`)}
        </Text>
      </Column>
      <Row wrap justify="center">
        {rating === undefined ? (
          <Badge tone="accent" label={t('directory.isNew')} />
        ) : (
          <Badge
            tone="fat"
            icon={Star}
            label={t('profile.ratingCount', { rating: formatRating(rating), count })}
          />
        )}
        <Badge icon={BadgeCheck} label={t('directory.verified')} />
      </Row>
      <Text align="center">{coach.headline}</Text>
    </Column>
  );
}

interface CoachProfileScreenProps {
  coachId: string;
  /** The coach's upcoming classes. */
  classesSection?: ReactNode;
}

export function CoachProfileScreen({
  coachId,
  classesSection,
}: CoachProfileScreenProps): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const findCoachAction = useFindCoachAction();
  const query = useGetCoachQuery({ coachId }, { refetchOnMountOrArgChange: true });
  const thread = useSubscriptions().data?.find(({ coach }) => coach.id === coachId);
  const coach = query.currentData;

  if (getApiFailure(query.error).reason === 'coach_unavailable') {
    return (
      <Screen title={t('profile.title')}>
        <EmptyState
          icon={UserSearch}
          title={t('profile.unavailableTitle')}
          message={t('profile.unavailableMessage')}
          action={findCoachAction}
        />
      </Screen>
    );
  }
  if (!coach) {
    return (
      <Screen title={t('profile.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      headerActions={
        <CoachMenu
          coach={coach}
          hasCoachingPlan={thread && thread.subscription.status !== 'expired'}
        />
      }
      footer={
        thread && (
          <Button
            icon={MessageCircle}
            label={t('profile.message')}
            onPress={() => navigation.navigate('Chat', { threadId: thread.id }, { pop: true })}
          />
        )
      }
    >
      <CoachIntroduction coach={coach} />
      <CoachBackground coach={coach} />
      <CoachPlans coach={coach} subscription={thread?.subscription} />
      {classesSection}
      {thread && <RatingCard thread={thread} />}
    </Screen>
  );
}
