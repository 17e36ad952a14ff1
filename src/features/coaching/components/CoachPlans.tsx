import { canStartPlan, type CoachDetail, type Subscription } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Button, Card, Column, Row, SectionLabel, Text } from '@/components';
import { formatTerm, useStorePrices } from '@/components/coaching';
import { useServices } from '@/services/ServicesContext';

interface CoachPlansProps {
  coach: CoachDetail;
  subscription: Subscription | undefined;
  onChoose: (planId: string) => void;
}

export function CoachPlans({ coach, subscription, onChoose }: CoachPlansProps): ReactElement {
  const { t } = useTranslation('coaching');
  const { clock } = useServices();
  const { formatPrice } = useStorePrices();
  const current = subscription?.status === 'expired' ? undefined : subscription;

  return (
    <Column>
      <SectionLabel title={t('profile.plans')} />
      {coach.plans.length === 0 && <Banner message={t('profile.noPlans')} />}
      {coach.plans.map((plan) => (
        <Card key={plan.id}>
          <Row align="flex-start" gap="md">
            <Column flex={1} gap="none">
              <Text variant="heading">{plan.title}</Text>
              <Text variant="supporting">{t('price.weeks', { weeks: plan.weeks })}</Text>
            </Column>
            <Text variant="heading">{formatPrice(plan)}</Text>
          </Row>
          <Text color="textSecondary">{plan.description}</Text>
          {current?.planId === plan.id && (
            <Badge label={`${t('profile.currentPlan')} · ${formatTerm(current)}`} />
          )}
          {canStartPlan(plan, subscription, clock.now()) && (
            <Button
              variant="tinted"
              size="small"
              label={t(
                subscription?.planId === plan.id ? 'profile.renewPlan' : 'profile.choosePlan',
              )}
              accessibilityLabel={t('profile.choosePlanLabel', { title: plan.title })}
              onPress={() => onChoose(plan.id)}
            />
          )}
        </Card>
      ))}
    </Column>
  );
}
