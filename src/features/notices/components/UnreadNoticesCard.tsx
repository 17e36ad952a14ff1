import { useNavigation } from '@react-navigation/native';
import BellDot from 'lucide-react-native/icons/bell-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useRefetchOnScreenFocus } from '@/store';

import { useCountUnreadNoticesQuery } from '../noticesApi';

/** Shown on Today while there is an unread notice. */
export function UnreadNoticesCard(): ReactElement | null {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const { data: count, refetch } = useCountUnreadNoticesQuery();
  useRefetchOnScreenFocus(refetch);
  if (!count) return null;
  return (
    <ListGroup>
      <ListRow
        icon={BellDot}
        tone="accent"
        title={t('unreadCount', { count })}
        onPress={() => navigation.navigate('Notices')}
      />
    </ListGroup>
  );
}
