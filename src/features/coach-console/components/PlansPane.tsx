import { useNavigation } from '@react-navigation/native';
import type { CoachPlan } from '@sorrel/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, ListGroup, ListRow, ScreenBody } from '@/components';
import { formatListPrice } from '@/components/coaching';

import { useClients } from '../hooks/useClients';

export function PlansPane({ plans }: { plans: CoachPlan[] }): ReactElement {
  const { t } = useTranslation(['coachConsole', 'coaching']);
  const navigation = useNavigation();
  const clients = useClients().data;
  const offeredPlans = plans.filter(({ active }) => active);
  const retiredPlans = plans.filter(({ active }) => !active);

  function formatPlanSummary(plan: CoachPlan): string {
    const price = t('coaching:price.forWeeks', { price: formatListPrice(plan), weeks: plan.weeks });
    const count = clients?.filter(({ subscription }) => subscription.planId === plan.id).length;
    return count ? `${price} · ${t('plans.clientCount', { count })}` : price;
  }

  const renderPlan = (plan: CoachPlan): ReactElement => (
    <ListRow
      key={plan.id}
      icon={ClipboardList}
      tone={plan.active ? 'primary' : 'neutral'}
      title={plan.title}
      subtitle={formatPlanSummary(plan)}
      onPress={() => navigation.navigate('CoachPlanEditor', { plan })}
    />
  );

  return (
    <ScreenBody
      footer={
        <Button
          icon={Plus}
          label={t('plans.create')}
          onPress={() => navigation.navigate('CoachPlanEditor', {})}
        />
      }
    >
      {plans.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('plans.emptyTitle')}
          message={t('plans.emptyMessage')}
        />
      )}
      {plans.length > 0 && offeredPlans.length === 0 && (
        <Banner tone="warning" message={t('plans.unlisted')} />
      )}
      {offeredPlans.length > 0 && (
        <ListGroup title={t('plans.offered')}>{offeredPlans.map(renderPlan)}</ListGroup>
      )}
      {retiredPlans.length > 0 && (
        <ListGroup title={t('plans.retired')} footnote={t('plans.retiredFootnote')}>
          {retiredPlans.map(renderPlan)}
        </ListGroup>
      )}
    </ScreenBody>
  );
}
