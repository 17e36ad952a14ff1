import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useDeviceState, useRecords } from '@/store';
import { useAccount } from '@/store/account/AccountContext';

import { reminderDeliveryState, scheduleReminders } from '../scheduleReminders';

/** Explains why an enabled reminder will not arrive as a notification. */
export function DeliveryBanner(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const account = useAccount();
  const services = useServices();
  const [delivery] = useDeviceState(reminderDeliveryState);
  const hasReminder = useRecords('reminder').records.some(({ data }) => data.enabled);
  if (!hasReminder || delivery === 'granted') return null;

  async function retryScheduling(): Promise<void> {
    await services.push.requestPermission();
    await scheduleReminders(account, services);
  }

  if (delivery === 'failed') {
    const action = { label: t('common:actions.retry'), onPress: retryScheduling };
    return <Banner tone="warning" icon={BellOff} message={t('scheduleError')} action={action} />;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('permission.title')}
      message={t('permission.message')}
      action={
        delivery === 'denied'
          ? { label: t('common:actions.openSettings'), onPress: () => Linking.openSettings() }
          : { label: t('permission.allow'), onPress: retryScheduling }
      }
    />
  );
}
