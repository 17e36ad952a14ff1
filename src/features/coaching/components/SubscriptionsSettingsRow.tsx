import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

export function SubscriptionsSettingsRow(): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={HeartHandshake}
      tone="accent"
      title={t('subscriptions.settingsTitle')}
      subtitle={t('subscriptions.settingsSubtitle')}
      onPress={() => navigation.navigate('Subscriptions')}
    />
  );
}
