import { useNavigation } from '@react-navigation/native';
import type { ChatThread } from '@sorrel/domain';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, TextField } from '@/components';
import { useStorePrices } from '@/components/coaching';

interface ReadOnlyFooterProps {
  thread: ChatThread;
  onRenew: () => void;
}

/** Replaces the composer after the plan has ended or the coach has been suspended. */
export function ReadOnlyFooter({ thread, onRenew }: ReadOnlyFooterProps): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const { formatPrice } = useStorePrices();
  const { side, member, coach, renewalPlan, subscription } = thread;
  const canRenew = side === 'member' && coach.isAvailable;
  const isStillBilled =
    side === 'member' && subscription.status === 'active' && subscription.autoRenews;
  const memberMessage = t(isStillBilled ? 'chat.stillRenews' : 'chat.endedMessage');

  function getTitle(): string {
    if (side === 'coach') return t('chat.clientEndedTitle', { name: member.name });
    return canRenew ? t('chat.endedTitle') : t('chat.unavailableTitle', { name: coach.name });
  }

  return (
    <>
      <ListRow
        icon={Clock}
        tone="accent"
        title={getTitle()}
        subtitle={side === 'coach' ? t('chat.clientEndedMessage') : memberMessage}
      />
      {canRenew && renewalPlan && (
        <Button
          label={t('chat.renew', {
            price: t('price.forWeeks', {
              price: formatPrice(renewalPlan),
              weeks: renewalPlan.weeks,
            }),
          })}
          onPress={onRenew}
        />
      )}
      {canRenew && !renewalPlan && (
        <Button
          label={t('chat.seePlans')}
          onPress={() => navigation.navigate('CoachProfile', { coachId: coach.id }, { pop: true })}
        />
      )}
      {isStillBilled && (
        <Button label={t('chat.managePlan')} onPress={() => navigation.navigate('Subscriptions')} />
      )}
      <TextField
        isLabelHidden
        editable={false}
        icon={Lock}
        label={t('chat.input')}
        placeholder={t(canRenew ? 'chat.renewToSend' : 'chat.readOnly')}
      />
    </>
  );
}
