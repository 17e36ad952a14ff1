import { useNavigation } from '@react-navigation/native';
import { type ChatThread, isFreePlan } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, ListGroup, ListRow, Row, SwitchRow, useFailureToast } from '@/components';
import { CoachAvatar, formatTerm, useStorePrices } from '@/components/coaching';
import { spacing } from '@/theme';

import { useSetDiarySharingMutation } from '../coachingApi';
import { useCancellation } from '../hooks/useCancellation';

const STATUS_TONES = { active: 'primary', cancelled: 'warning', expired: 'neutral' } as const;

export function SubscriptionCard({ thread }: { thread: ChatThread }): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const { formatPrice } = useStorePrices();
  const reportFailure = useFailureToast();
  const toggleCancellation = useCancellation(thread);
  const [setDiarySharing, sharingRequest] = useSetDiarySharingMutation();
  const { coach, subscription } = thread;
  const { status, sharesDiary, planTitle, weeks } = subscription;
  const price = t('price.forWeeks', { price: formatPrice(subscription), weeks });
  const isExpired = status === 'expired';
  const canManage = status === 'active' || (status === 'cancelled' && !isFreePlan(subscription));

  return (
    <ListGroup>
      <ListRow
        leading={<CoachAvatar coach={coach} size={48} />}
        title={coach.name}
        subtitle={`${planTitle}\n${price}`}
        onPress={() => navigation.navigate('CoachProfile', { coachId: coach.id })}
      >
        <Row style={{ marginTop: spacing.xs }}>
          <Badge tone={STATUS_TONES[status]} label={formatTerm(subscription)} />
        </Row>
      </ListRow>
      {!isExpired && (
        <SwitchRow
          title={t('purchase.shareDiary')}
          accessibilityLabel={t('subscriptions.shareDiary', { name: coach.name })}
          subtitle={t(sharesDiary ? 'subscriptions.sharingOn' : 'subscriptions.sharingOff')}
          isOn={sharesDiary}
          isDisabled={sharingRequest.isLoading}
          onChange={(isOn) =>
            void reportFailure(setDiarySharing({ coachId: coach.id, sharesDiary: isOn }))
          }
        />
      )}
      {canManage && (
        <Button
          variant="plain"
          label={t(status === 'active' ? 'subscriptions.cancel' : 'subscriptions.resume')}
          onPress={toggleCancellation}
        />
      )}
    </ListGroup>
  );
}
