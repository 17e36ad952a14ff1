import { useNavigation } from '@react-navigation/native';
import { findLowestPricedPlan } from '@sorrel/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryPlaceholder, Screen } from '@/components';
import { CoachBackground, useStorePrices } from '@/components/coaching';
import { getApiFailure } from '@/store';

import { useGetCoachQuery } from '../coachingApi';
import { CoachHero } from '../components/CoachHero';
import { CoachMenu } from '../components/CoachMenu';
import { CoachPlans } from '../components/CoachPlans';
import { PurchaseSheet } from '../components/PurchaseSheet';
import { RatingCard } from '../components/RatingCard';
import { useFindCoachAction } from '../hooks/useFindCoachAction';
import { useSubscriptions } from '../hooks/useSubscriptions';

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
      title={t('profile.title')}
      headerActions={<CoachMenu coach={coach} hasCoachingPlan={hasCoachingPlan} />}
      footer={renderMainAction()}
    >
      <CoachHero coach={coach} />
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
