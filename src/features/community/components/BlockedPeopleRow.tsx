import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

export function BlockedPeopleRow(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Ban}
      tone="neutral"
      title={t('blocked.title')}
      subtitle={t('blocked.rowSubtitle')}
      onPress={() => navigation.navigate('BlockedPeople')}
    />
  );
}
