import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useRecords } from '@/store';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const enabledCount = useRecords('reminder').records.filter(({ data }) => data.enabled).length;
  return (
    <ListRow
      icon={Bell}
      tone="fat"
      title={t('title')}
      subtitle={t('settingsSubtitle', { count: enabledCount })}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
