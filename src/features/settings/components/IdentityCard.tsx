import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, Icon, Row, Text } from '@/components';
import { useSession } from '@/services/auth/useSession';
import { useProfile } from '@/store';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const session = useSession();
  return (
    <Card
      accessibilityLabel={`${t('about.title')}, ${displayName}`}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Row gap="md">
        <Avatar name={displayName} size={56} tone="primary" />
        <Column flex={1} gap="none">
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="supporting" numberOfLines={1}>
            {session?.email}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}
