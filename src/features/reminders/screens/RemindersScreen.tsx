import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Screen, Text } from '@/components';

import { DeliveryBanner } from '../components/DeliveryBanner';
import { ReminderEditor } from '../components/ReminderEditor';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Screen title={t('title')}>
      <Text color="textSecondary">{t('intro')}</Text>
      <DeliveryBanner />
      <ListGroup>
        <ReminderEditor topic="water" />
      </ListGroup>
      <ListGroup title={t('groups.meals')} footnote={t('mealsFooter')}>
        <ReminderEditor topic="breakfast" />
        <ReminderEditor topic="lunch" />
        <ReminderEditor topic="dinner" />
      </ListGroup>
      <ListGroup title={t('groups.movement')}>
        <ReminderEditor topic="steps" />
        <ReminderEditor topic="workout" />
      </ListGroup>
    </Screen>
  );
}
