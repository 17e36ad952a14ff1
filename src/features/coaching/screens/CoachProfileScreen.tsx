import { useNavigation } from '@react-navigation/native';
import { type CoachDetail, findLowestPricedPlan } from '@sorrel/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, type ReactNode, useState } from 'react';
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
import { CoachAvatar, CoachBackground, useStorePrices } from '@/components/coaching';
import { getApiFailure } from '@/store';

import { useGetCoachQuery } from '../coachingApi';
import { CoachMenu } from '../components/CoachMenu';
import { CoachPlans } from '../components/CoachPlans';
import { PurchaseSheet } from '../components/PurchaseSheet';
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
  const { formatPrice } = useStorePrices();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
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

  const hasCoachingPlan = thread !== undefined && thread.subscription.status !== 'expired';
  const suggestedPlan =
    coach.plans.find(({ id }) => id === thread?.subscription.planId) ??
    findLowestPricedPlan(coach.plans);

  function renderMainAction(): ReactElement | undefined {
    if (suggestedPlan && !hasCoachingPlan) {
      const { id, weeks } = suggestedPlan;
      const price = t('price.forWeeks', { price: formatPrice(suggestedPlan), weeks });
      const label = t(thread ? 'chat.renew' : 'profile.start', { price });
      return <Button label={label} onPress={() => setSelectedPlanId(id)} />;
    }
    if (!thread) return undefined;
    const openChat = (): void =>
      navigation.navigate('Chat', { threadId: thread.id }, { pop: true });
    return <Button icon={MessageCircle} label={t('profile.message')} onPress={openChat} />;
  }

  return (
    <Screen
      key={coachId}
      headerActions={<CoachMenu coach={coach} hasCoachingPlan={hasCoachingPlan} />}
      footer={renderMainAction()}
    >
      <CoachIntroduction coach={coach} />
      <CoachBackground coach={coach} />
      <CoachPlans coach={coach} subscription={thread?.subscription} onChoose={setSelectedPlanId} />
      {classesSection}
      {thread && <RatingCard thread={thread} />}
      <PurchaseSheet
        coach={coach}
        plan={coach.plans.find(({ id }) => id === selectedPlanId)}
        wasSharingDiary={thread?.subscription.sharesDiary ?? false}
        onClose={() => setSelectedPlanId(undefined)}
      />
    </Screen>
  );
}
