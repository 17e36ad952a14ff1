import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

/** The Settings row that opens the list. */
export function NoticesRow(): ReactElement {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Inbox}
      tone="water"
      title={t('title')}
      subtitle={t('rowSubtitle')}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
