import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryPlaceholder, Screen } from '@/components';

import { SubscriptionCard } from '../components/SubscriptionCard';
import { useRestorePurchases } from '../hooks/useEntitlements';
import { useFindCoachAction } from '../hooks/useFindCoachAction';
import { useSubscriptions } from '../hooks/useSubscriptions';

export function SubscriptionsScreen(): ReactElement {
  const { t } = useTranslation('coaching');
  const query = useSubscriptions();
  const restorePurchases = useRestorePurchases();
  const findCoachAction = useFindCoachAction();
  const threads = query.data;
  return (
    <Screen title={t('subscriptions.title')}>
      {!threads && <QueryPlaceholder query={query} rowCount={2} />}
      {threads?.length === 0 && (
        <EmptyState
          icon={HeartHandshake}
          title={t('subscriptions.emptyTitle')}
          message={t('subscriptions.emptyMessage')}
          action={findCoachAction}
        />
      )}
      {threads?.map((thread) => (
        <SubscriptionCard key={thread.id} thread={thread} />
      ))}
      <Button variant="plain" label={t('purchase.restore')} onPress={restorePurchases} />
    </Screen>
  );
}
