import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Screen, Text } from '@/components';
import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

const CONSEQUENCES = [
  { id: 'immediate', icon: LogOut },
  { id: 'removed', icon: Eraser },
  { id: 'coach', icon: Users },
  { id: 'billing', icon: CreditCard },
  { id: 'kept', icon: Archive },
] as const;

/** Explains the deletion and offers the export. The next screens confirm identity and intent. */
export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const isCoach = useGetAccountStatusQuery().data?.role === 'coach';
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('common:actions.continue')}
          onPress={() => navigation.navigate('ConfirmIdentity', { nextScreen: 'ConfirmDeletion' })}
        />
      }
    >
      <Text color="textSecondary">{t('deletion.introduction')}</Text>
      <ListGroup>
        <ListRow
          icon={Download}
          title={t('deletion.exportTitle')}
          subtitle={t('deletion.exportSubtitle')}
          onPress={() => navigation.navigate('Export', { type: 'json' })}
        />
      </ListGroup>
      <ListGroup title={t('deletion.consequencesTitle')}>
        {CONSEQUENCES.filter(({ id }) => id !== 'coach' || isCoach).map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            tone="neutral"
            title={t(`deletion.consequences.${id}.title`)}
            subtitle={t(`deletion.consequences.${id}.body`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
