import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Text } from '@/components';
import { useSession } from '@/services/auth/useSession';
import { useProfile } from '@/store';

export function IdentityRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const session = useSession();
  return (
    <ListRow
      aria-label={`${t('about.title')}, ${displayName}`}
      leading={<Avatar name={displayName} size={56} tone="primary" />}
      onPress={() => navigation.navigate('EditProfile')}
      title={displayName}
    >
      <Text variant="supporting" numberOfLines={1} ellipsizeMode="middle">
        {session?.email}
      </Text>
    </ListRow>
  );
}
